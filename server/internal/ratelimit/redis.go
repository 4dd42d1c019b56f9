package ratelimit

import (
	"cmp"
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/go-redis/redis_rate/v10"
	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/redis/go-redis/v9"

	"baton/server/internal/model"
)

const (
	redisTimeout = 250 * time.Millisecond
	// outageBackoff keeps requests from each waiting for an unreachable Redis.
	outageBackoff = 5 * time.Second

	// A server reserves a twentieth of a bucket at once, and at most maxReservedTokens.
	reservationsPerBurst = 20
	maxReservedTokens    = 10
	maxReservationCount  = 10_000
)

// Redis keeps token buckets that several servers share. A server reserves a few tokens at once, so
// that most requests need no round trip. While Redis is unreachable, each server limits by itself.
type Redis struct {
	shared       *redis_rate.Limiter
	reservations *lru.Cache[string, *reservation]
	local        *Memory
	keyPrefix    string
	logger       *slog.Logger
	timeout      time.Duration
	// pausedUntil is in Unix nanoseconds.
	pausedUntil atomic.Int64
}

// reservation holds the tokens that this server took from a shared bucket and has not used yet.
type reservation struct {
	mutex      sync.Mutex
	tokenCount int
}

// NewRedis returns a limiter whose keys start with keyPrefix.
func NewRedis(redisClient *redis.Client, keyPrefix string, logger *slog.Logger) (*Redis, error) {
	reservations, err := lru.New[string, *reservation](maxReservationCount)
	return &Redis{
		shared: redis_rate.NewLimiter(redisClient), reservations: reservations, local: NewMemory(time.Now),
		keyPrefix: keyPrefix, logger: logger, timeout: redisTimeout,
	}, err
}

// TakeToken implements service.RateLimiter.
func (r *Redis) TakeToken(ctx context.Context, key string, limit model.RateLimit) bool {
	created := &reservation{}
	existing, _, _ := r.reservations.PeekOrAdd(key, created)
	reserved := cmp.Or(existing, created)
	reserved.mutex.Lock()
	defer reserved.mutex.Unlock()
	if reserved.tokenCount > 0 {
		reserved.tokenCount--
		return true
	}

	var tokenCount int
	isShared := r.callRedis(ctx, func(ctx context.Context) (err error) {
		tokenCount, err = r.takeSharedTokens(ctx, key, limit)
		return err
	})
	if !isShared {
		return r.local.TakeToken(ctx, key, limit)
	}
	reserved.tokenCount = max(tokenCount-1, 0)
	return tokenCount > 0
}

// takeSharedTokens takes a whole reservation, or else one token, and returns how many it took.
// AllowAtMost would also consume the bucket's fraction of a token, and so lower the rate.
func (r *Redis) takeSharedTokens(ctx context.Context, key string, limit model.RateLimit) (int, error) {
	sharedLimit := redis_rate.Limit{Rate: limit.Count, Period: limit.Period, Burst: limit.Burst}
	reservationSize := min(max(limit.Burst/reservationsPerBurst, 1), maxReservedTokens)
	result, err := r.shared.AllowN(ctx, r.keyPrefix+key, sharedLimit, reservationSize)
	if err == nil && result.Allowed == 0 {
		result, err = r.shared.Allow(ctx, r.keyPrefix+key, sharedLimit)
	}
	if err != nil {
		return 0, err
	}
	return result.Allowed, nil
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
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), r.timeout)
	defer cancel()
	err := call(ctx)
	if err != nil {
		r.pausedUntil.Store(time.Now().Add(outageBackoff).UnixNano())
		r.logger.WarnContext(ctx, "rate limit through Redis", "error", err)
	}
	return err == nil
}
