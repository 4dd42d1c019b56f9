package service

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// runInvitationCommand is runCommand for an idempotent write whose invitations are emailed after the
// commit. It marks those whose address the mail server rejects. After any other failure it releases
// the clientId, because a retry would otherwise succeed without sending the emails.
func runInvitationCommand[T any](
	ctx context.Context, deps *Dependencies, command Command, resourceID uuid.UUID,
	readCurrent resourceReader[T], getWorkspaceID func(T) uuid.UUID, apply func(*transaction) (T, error),
) (T, error) {
	userID := command.Session.UserID
	result, err := runCommand(ctx, deps, command, resourceID, readCurrent, apply)
	if rejection, ok := errors.AsType[*model.RejectedAddressesError](err); ok {
		deps.Logger.WarnContext(ctx, "send invitations", "error", err)
		err = deps.runTransaction(ctx, func(tx *transaction) (err error) {
			if err := tx.markEmailsRejected(getWorkspaceID(result), rejection.Addresses); err != nil {
				return err
			}
			result, err = readCurrent(tx.store, userID, resourceID)
			return err
		})
	}
	if _, isRefusal := model.GetRefusal(err); err == nil || isRefusal {
		return result, err
	}
	return result, errors.Join(err, deps.runTransaction(ctx, func(tx *transaction) error {
		return tx.store.DeleteCommand(userID, command.ClientID)
	}))
}

func (tx *transaction) markEmailsRejected(workspaceID uuid.UUID, emails []string) error {
	if err := tx.lockMemberships(workspaceID); err != nil {
		return err
	}
	if err := tx.store.MarkInvitationEmailsRejected(workspaceID, emails); err != nil {
		return err
	}
	return tx.publishInvitationChange(workspaceID, emails)
}
