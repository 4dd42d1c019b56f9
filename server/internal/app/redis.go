package app

import (
	"errors"

	"github.com/redis/go-redis/v9"

	"baton/server/internal/jobs"
)

// UseRedis sets Redis and Jobs from Config.RedisURL. It does not connect yet; the caller closes Redis.
func (o *Options) UseRedis() error {
	redisOptions, err := redis.ParseURL(o.Config.RedisURL)
	if err != nil {
		// The parser's error would quote the password.
		return errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	o.Redis = redis.NewClient(redisOptions)
	o.Jobs = jobs.NewQueue(o.Redis, o.Config.RedisPrefix)
	return nil
}
