// Package jobs implements service.JobQueue on asynq.
package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	deliveryTaskType = "notifications:deliver"
	// workerCount bounds the database connections that wait for the mail server.
	workerCount = 3
	// uniquenessPeriod keeps several servers' scans from queuing the same user repeatedly.
	uniquenessPeriod = time.Minute
)

// Queue distributes jobs among the servers that share a Redis and a queue name.
type Queue struct {
	redisClient *redis.Client
	client      *asynq.Client
	name        string
}

// NewQueue returns the queue called name. The caller closes redisClient.
func NewQueue(redisClient *redis.Client, name string) *Queue {
	return &Queue{redisClient: redisClient, client: asynq.NewClientFromRedisClient(redisClient), name: name}
}

// EnqueueDelivery implements service.JobQueue. Jobs are not retried, because the rows in PostgreSQL are.
func (q *Queue) EnqueueDelivery(ctx context.Context, userID uuid.UUID) error {
	task := asynq.NewTask(deliveryTaskType, userID[:])
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.Unique(uniquenessPeriod), asynq.MaxRetry(0))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

// StartWorkers calls deliver for each job until stop is called.
func (q *Queue) StartWorkers(deliver func(ctx context.Context, userID uuid.UUID)) (stop func(), err error) {
	server := asynq.NewServerFromRedisClient(q.redisClient, asynq.Config{
		Concurrency: workerCount,
		Queues:      map[string]int{q.name: 1},
		// An unreachable Redis is logged by the scan that enqueues the jobs.
		LogLevel: asynq.FatalLevel,
	})
	return server.Shutdown, server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		userID, err := uuid.FromBytes(task.Payload())
		if err == nil {
			deliver(ctx, userID)
		}
		return err
	}))
}
