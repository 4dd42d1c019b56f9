package app

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
)

// startBackgroundWork starts the job workers, the periodic work and the relay. stop waits for them.
func (a *App) startBackgroundWork(ctx context.Context) (stop func(), err error) {
	stopWorkers, err := a.options.Jobs.StartWorkers(func(ctx context.Context, userID uuid.UUID) {
		if err := a.Services.Notifications.DeliverDue(ctx, userID); err != nil {
			a.options.Logger.ErrorContext(ctx, "deliver notifications", "user_id", userID, "error", err)
		}
	})
	if err != nil {
		return nil, fmt.Errorf("start job workers: %w", err)
	}

	// Requests that finish during a shutdown still publish events, so only stop ends this context.
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	group.Go(func() {
		a.runPeriodically(ctx, "enqueue due notifications", a.Services.Notifications.EnqueueDueDeliveries)
	})
	group.Go(func() {
		a.runPeriodically(ctx, "delete abandoned uploads", a.Services.Attachments.DeleteAbandonedUploads)
	})
	group.Go(func() { a.runPeriodically(ctx, "merge the search index", a.Services.System.MergeSearchIndex) })
	if a.relay != nil {
		group.Go(func() { a.relay.SendEnvelopes(ctx) })
		group.Go(func() { a.relay.ReceiveEnvelopes(ctx) })
		group.Go(func() { a.runPeriodically(ctx, "disconnect ended sessions", a.DisconnectEndedSessions) })
	}
	return func() {
		stopWorkers()
		cancel()
		group.Wait()
	}, nil
}

func (a *App) runPeriodically(ctx context.Context, description string, run func(context.Context) error) {
	ticker := time.NewTicker(time.Duration(a.options.Config.ScanIntervalSeconds) * time.Second)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := run(ctx); err != nil && ctx.Err() == nil {
				a.options.Logger.ErrorContext(ctx, description, "error", err)
			}
		}
	}
}

// DisconnectEndedSessions closes the sockets whose sessions ended on another server while Redis was unreachable.
func (a *App) DisconnectEndedSessions(ctx context.Context) error {
	endedIDs, err := a.Services.Accounts.FilterEndedSessions(ctx, a.hub.ListSessionIDs())
	a.hub.DisconnectSessions(ctx, endedIDs)
	return err
}
