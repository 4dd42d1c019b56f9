package service

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

const writeTimeout = time.Minute

// Command identifies one authenticated write across its retries.
type Command struct {
	Session  model.Session
	ClientID uuid.UUID
}

func (c Command) buildRecord(resourceID uuid.UUID) model.ProcessedCommand {
	return model.ProcessedCommand{UserID: c.Session.UserID, ClientID: c.ClientID, ResourceID: resourceID}
}

// transaction is one write in progress. It collects the effects that must wait for the commit.
//
// Locks are taken in this order: the user, memberships, conversations. A conversation's lock also
// guards its participants, messages and task. Ending a membership locks all of the member's
// conversations, so a write needs membership locks only if it grants access or depends on a role.
// Attachments are locked after the user or the conversation that refers to them.
type transaction struct {
	store *store.Store
	// actorID is uuid.Nil in a write without a session.
	actorID uuid.UUID
	now     time.Time

	postedMessages  []model.Message
	events          []model.Event
	endedSessionIDs model.IDList
	releasedFiles   []model.ReleasedFile
	emails          []model.Email
	pushes          []pendingPush
	resolvedPushes  []model.Push
	// notifications are inserted together, just before the commit.
	notifications []model.Notification
}

// publishEvent sends an event after the commit. Pass payload by value, in the state to be sent.
func (tx *transaction) publishEvent(name model.EventName, recipientIDs model.IDList, payload any) {
	tx.events = append(tx.events, model.Event{Name: name, RecipientIDs: recipientIDs, Payload: payload})
}

// runTransaction commits apply and then performs the effects that it collected. A client that
// disconnects does not cancel it, because the commit could succeed without its events being sent.
func (d *Dependencies) runTransaction(ctx context.Context, apply func(*transaction) error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), writeTimeout)
	defer cancel()

	var tx *transaction
	err := d.Database.RunTransaction(ctx, func(db *store.Store) error {
		tx = &transaction{store: db, now: model.TruncateTimestamp(d.Now())}
		if err := apply(tx); err != nil {
			return err
		}
		return tx.prepareCommit()
	})
	if err != nil {
		return err
	}
	return d.performEffects(ctx, tx)
}

// prepareCommit runs the statements that the collected effects need.
func (tx *transaction) prepareCommit() (err error) {
	if tx.resolvedPushes, err = tx.resolvePushes(tx.pushes); err != nil {
		return err
	}
	return tx.store.CreateNotifications(tx.notifications)
}

// performEffects sends and erases what a committed transaction collected.
func (d *Dependencies) performEffects(ctx context.Context, tx *transaction) error {
	if len(tx.endedSessionIDs) > 0 {
		d.Events.DisconnectSessions(ctx, tx.endedSessionIDs)
	}
	if len(tx.events) > 0 {
		d.Events.PublishEvents(ctx, tx.events)
	}
	if len(tx.resolvedPushes) > 0 {
		if err := d.Push.Send(ctx, tx.resolvedPushes); err != nil {
			d.Logger.ErrorContext(ctx, "send pushes", "count", len(tx.resolvedPushes), "error", err)
		}
	}
	if len(tx.emails) > 0 {
		if err := d.Mailer.SendEmails(ctx, tx.emails); err != nil {
			return fmt.Errorf("send emails: count=%d: %w", len(tx.emails), err)
		}
	}
	return d.eraseReleasedFiles(ctx, tx.releasedFiles)
}

// resourceReader returns the current state of a resource if userID may see it.
type resourceReader[T any] func(db *store.Store, userID, resourceID uuid.UUID) (T, error)

// runCommand runs an authenticated write at most once per clientId. For a repeated clientId none of
// apply's statements runs and its refusal is ignored; the result is readCurrent of the resourceID
// recorded first. So apply must have no effect outside the database before its first query.
func runCommand[T any](
	ctx context.Context, deps *Dependencies, command Command, resourceID uuid.UUID,
	readCurrent resourceReader[T], apply func(*transaction) (T, error),
) (result T, err error) {
	if err := deps.checkWriteLimit(ctx, command.Session.UserID); err != nil {
		return result, err
	}
	return runAdmittedCommand(ctx, deps, command, resourceID, readCurrent, apply)
}

// runAdmittedCommand is runCommand for a command that has passed the write limit.
func runAdmittedCommand[T any](
	ctx context.Context, deps *Dependencies, command Command, resourceID uuid.UUID,
	readCurrent resourceReader[T], apply func(*transaction) (T, error),
) (T, error) {
	var result T
	userID := command.Session.UserID
	err := deps.runTransaction(ctx, func(tx *transaction) (err error) {
		tx.actorID = userID
		if err := tx.store.ClaimCommands(command.buildRecord(resourceID)); err != nil {
			return err
		}
		result, err = apply(tx)
		return err
	})
	if !errors.Is(err, store.ErrDuplicateCommand) {
		return result, err
	}

	return readSnapshot(ctx, deps, func(db *store.Store) (T, error) {
		processed, err := db.GetCommand(userID, command.ClientID)
		if err != nil {
			return result, err
		}
		return readCurrent(db, userID, processed.ResourceID)
	})
}

// runCommandWithoutResult is runCommand for a write whose response has no content.
func runCommandWithoutResult(ctx context.Context, deps *Dependencies, command Command, resourceID uuid.UUID, apply func(*transaction) error) error {
	readNothing := func(*store.Store, uuid.UUID, uuid.UUID) (struct{}, error) { return struct{}{}, nil }
	_, err := runCommand(ctx, deps, command, resourceID, readNothing, func(tx *transaction) (struct{}, error) {
		return struct{}{}, apply(tx)
	})
	return err
}

// readSnapshot runs read on one consistent snapshot of the database.
func readSnapshot[T any](ctx context.Context, deps *Dependencies, read func(*store.Store) (T, error)) (T, error) {
	var result T
	err := deps.Database.RunSnapshot(ctx, func(db *store.Store) (err error) {
		result, err = read(db)
		return err
	})
	return result, err
}

// readAsMember is readSnapshot for a read that requires an active membership.
func readAsMember[T any](ctx context.Context, deps *Dependencies, userID, workspaceID uuid.UUID, read func(*store.Store) (T, error)) (T, error) {
	return readSnapshot(ctx, deps, func(db *store.Store) (result T, err error) {
		if _, err := requireMember(db, userID, workspaceID); err != nil {
			return result, err
		}
		return read(db)
	})
}

// replaceNotFound returns replacement if err is a not_found refusal, and err otherwise.
func replaceNotFound(err, replacement error) error {
	if model.HasCode(err, model.CodeNotFound) {
		return replacement
	}
	return err
}
