// Package service holds Baton's use cases and their authorization, one struct per area.
//
// A write passes its logic to runCommand, which owns the transaction, the duplicate check and
// the publication of events. A read that takes several statements passes them to readSnapshot.
package service

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// EventPublisher reaches connected devices. Delivery is best effort: catch-up repairs a lost event.
type EventPublisher interface {
	// PublishEvents delivers events in order.
	PublishEvents(ctx context.Context, events []model.Event)
	// DisconnectSessions closes the sockets of sessions that ended.
	DisconnectSessions(ctx context.Context, sessionIDs model.IDList)
}

// Mailer delivers emails.
type Mailer interface {
	// SendEmails returns a *model.RejectedAddressesError if rejected recipients are the only failure.
	SendEmails(ctx context.Context, emails []model.Email) error
}

// PushGateway delivers notifications to users' installations.
type PushGateway interface {
	Register(ctx context.Context, token model.PushToken) error
	Send(ctx context.Context, pushes []model.Push) error
}

// JobQueue has one of the servers call Notifications.DeliverDue. It may lose or repeat a job.
type JobQueue interface {
	EnqueueDelivery(ctx context.Context, userID uuid.UUID) error
}

// RateLimiter keeps one token bucket per key.
type RateLimiter interface {
	// TakeToken removes a token from the bucket and reports whether it had one.
	TakeToken(ctx context.Context, key string, limit model.RateLimit) bool
	// ResetBucket refills the bucket.
	ResetBucket(ctx context.Context, key string)
}

// Settings holds the configured values that use cases need.
type Settings struct {
	// PublicURL is the server's address in emailed links, without a trailing slash.
	PublicURL  string
	SecretKey  string
	BcryptCost int
	// WriteLimit applies per user, AddressLimit per email address and IPLimit per client IP.
	WriteLimit   model.RateLimit
	AddressLimit model.RateLimit
	IPLimit      model.RateLimit
}

// Dependencies is everything outside the use cases.
type Dependencies struct {
	Settings
	Database    *store.Database
	Events      EventPublisher
	Mailer      Mailer
	Push        PushGateway
	Jobs        JobQueue
	RateLimiter RateLimiter
	Logger      *slog.Logger
	Files       FileStore
	Media       MediaInspector
	Now         func() time.Time
}

// Services holds the use cases by area.
type Services struct {
	System        *System
	Accounts      *Accounts
	Workspaces    *Workspaces
	Invitations   *Invitations
	Tasks         *Tasks
	Ratings       *Ratings
	Feed          *Feed
	Notifications *Notifications
	Conversations *Conversations
	Messages      *Messages
	Attachments   *Attachments
	Docs          *Docs
}

// New returns every use case, bound to deps.
func New(deps Dependencies) *Services {
	return &Services{
		System:        &System{&deps},
		Accounts:      &Accounts{&deps},
		Workspaces:    &Workspaces{&deps},
		Invitations:   &Invitations{&deps},
		Tasks:         &Tasks{&deps},
		Ratings:       &Ratings{&deps},
		Feed:          &Feed{&deps},
		Notifications: &Notifications{&deps},
		Conversations: &Conversations{&deps},
		Messages:      &Messages{&deps, newMessageBatcher(&deps)},
		Attachments:   &Attachments{&deps},
		Docs:          &Docs{&deps},
	}
}

func (d *Dependencies) checkWriteLimit(ctx context.Context, userID uuid.UUID) error {
	return d.checkRateLimit(ctx, "write:"+userID.String(), d.WriteLimit)
}

func (d *Dependencies) checkRateLimit(ctx context.Context, key string, limit model.RateLimit) error {
	if !d.RateLimiter.TakeToken(ctx, key, limit) {
		return model.NewError(model.CodeRateLimited, "rate limit exceeded: count=%d period=%s", limit.Count, limit.Period)
	}
	return nil
}
