package ratelimit

import (
	"log/slog"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/model"
)

// slowLimit adds no token during a test. Its burst is not a multiple of a reservation.
var slowLimit = model.RateLimit{Count: 1, Period: time.Hour, Burst: 205}

// createLimiters returns the limiters of two servers.
func createLimiters(t *testing.T) (first, second *Redis) {
	t.Helper()
	if os.Getenv("REDIS_URL") == "" {
		t.Skip("REDIS_URL is not set")
	}
	options, err := redis.ParseURL(os.Getenv("REDIS_URL"))
	require.NoError(t, err)
	client, keyPrefix, logger := redis.NewClient(options), uuid.NewString(), slog.New(slog.NewTextHandler(t.Output(), nil))
	t.Cleanup(func() { assert.NoError(t, client.Close()) })
	require.NoError(t, client.Ping(t.Context()).Err())
	first, err = NewRedis(client, keyPrefix, logger)
	require.NoError(t, err)
	second, err = NewRedis(client, keyPrefix, logger)
	require.NoError(t, err)
	// A busy machine must not count as an outage.
	first.timeout, second.timeout = time.Minute, time.Minute
	return first, second
}

func countAdmittedRequests(t *testing.T, limiter *Redis, requestCount int) int {
	var admittedCount atomic.Int64
	var group sync.WaitGroup
	for range requestCount {
		group.Go(func() {
			if limiter.TakeToken(t.Context(), "user", slowLimit) {
				admittedCount.Add(1)
			}
		})
	}
	group.Wait()
	return int(admittedCount.Load())
}

func TestConcurrentRequestsGetExactlyTheBurst(t *testing.T) {
	limiter, _ := createLimiters(t)

	assert.Equal(t, slowLimit.Burst, countAdmittedRequests(t, limiter, 300))
}

func TestServerCannotUseTheReservationOfAnother(t *testing.T) {
	first, second := createLimiters(t)
	countAdmittedRequests(t, first, 1)

	actual := []int{countAdmittedRequests(t, second, 300), countAdmittedRequests(t, first, 300)}

	assert.Equal(t, []int{195, 9}, actual)
}
