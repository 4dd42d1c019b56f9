// Package ratelimit implements service.RateLimiter.
package ratelimit

import (
	"context"
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"baton/server/internal/model"
)

const evictionInterval = time.Minute

// Memory keeps token buckets in this process.
type Memory struct {
	now func() time.Time

	mutex     sync.Mutex
	buckets   map[string]*rate.Limiter
	evictedAt time.Time
}

// NewMemory returns a limiter whose buckets are all full.
func NewMemory(now func() time.Time) *Memory {
	return &Memory{now: now, buckets: map[string]*rate.Limiter{}}
}

// TakeToken implements service.RateLimiter.
func (m *Memory) TakeToken(_ context.Context, key string, limit model.RateLimit) bool {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	now := m.now()
	if now.Sub(m.evictedAt) >= evictionInterval {
		m.evictFullBuckets(now)
	}
	bucket, ok := m.buckets[key]
	if !ok {
		bucket = rate.NewLimiter(rate.Limit(float64(limit.Count)/limit.Period.Seconds()), limit.Burst)
		m.buckets[key] = bucket
	}
	return bucket.AllowN(now, 1)
}

// ResetBucket implements service.RateLimiter.
func (m *Memory) ResetBucket(_ context.Context, key string) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	delete(m.buckets, key)
}

// evictFullBuckets bounds memory use. A full bucket is equivalent to a new one.
func (m *Memory) evictFullBuckets(now time.Time) {
	maps.DeleteFunc(m.buckets, func(_ string, bucket *rate.Limiter) bool { return bucket.TokensAt(now) >= float64(bucket.Burst()) })
	m.evictedAt = now
}
