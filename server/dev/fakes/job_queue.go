package fakes

import (
	"context"
	"sync"

	"github.com/google/uuid"
)

// JobQueue runs each job in this process, before EnqueueDelivery returns.
type JobQueue struct {
	mutex   sync.Mutex
	deliver func(context.Context, uuid.UUID)
}

// StartWorkers implements app.JobQueue.
func (q *JobQueue) StartWorkers(deliver func(context.Context, uuid.UUID)) (stop func(), err error) {
	q.setWorker(deliver)
	return func() { q.setWorker(nil) }, nil
}

// EnqueueDelivery implements service.JobQueue. Without a worker it drops the job.
func (q *JobQueue) EnqueueDelivery(ctx context.Context, userID uuid.UUID) error {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.deliver != nil {
		q.deliver(ctx, userID)
	}
	return nil
}

func (q *JobQueue) setWorker(deliver func(context.Context, uuid.UUID)) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.deliver = deliver
}
