package ratelimit

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"baton/server/internal/model"
)

const (
	redisTimeout = 250 * time.Millisecond
	// outagePause keeps requests from each waiting for an unreachable Redis.
	outagePause = 5 * time.Second
)

// Redis keeps token buckets that several servers share. While Redis is unreachable, each
// server limits by itself.
type Redis struct {
	shared    *redis_rate.Limiter
	local     *Memory
	keyPrefix string
	logger    *slog.Logger
	// pausedUntil is in Unix nanoseconds.
	pausedUntil atomic.Int64
}

// NewRedis returns a limiter whose keys start with keyPrefix.
func NewRedis(redisClient *redis.Client, keyPrefix string, logger *slog.Logger) *Redis {
	return &Redis{shared: redis_rate.NewLimiter(newPipelinedClient(redisClient)), local: NewMemory(time.Now), keyPrefix: keyPrefix, logger: logger}
}

// TakeToken implements service.RateLimiter.
func (r *Redis) TakeToken(ctx context.Context, key string, limit model.RateLimit) bool {
	var result *redis_rate.Result
	isShared := r.callRedis(ctx, func(ctx context.Context) (err error) {
		result, err = r.shared.Allow(ctx, r.keyPrefix+key, redis_rate.Limit{Rate: limit.Count, Period: limit.Period, Burst: limit.Burst})
		return err
	})
	if !isShared {
		return r.local.TakeToken(ctx, key, limit)
	}
	return result.Allowed > 0
}

// ResetBucket implements service.RateLimiter.
func (r *Redis) ResetBucket(ctx context.Context, key string) {
	r.local.ResetBucket(ctx, key)
	r.callRedis(ctx, func(ctx context.Context) error { return r.shared.Reset(ctx, r.keyPrefix+key) })
}

// callRedis reports whether call ran and succeeded. A canceled request is not an outage.
func (r *Redis) callRedis(ctx context.Context, call func(context.Context) error) bool {
	if time.Now().UnixNano() < r.pausedUntil.Load() {
		return false
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	err := call(ctx)
	if err != nil {
		r.pausedUntil.Store(time.Now().Add(outagePause).UnixNano())
		r.logger.WarnContext(ctx, "rate limit through Redis", "error", err)
	}
	return err == nil
}
