package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// ProfileUpdate holds the profile fields to change; nil leaves a field as it is.
type ProfileUpdate struct {
	DisplayName          *string
	AvatarKey            *uuid.UUID
	RemoveAvatar         bool
	Timezone             *string
	IsTimezoneAutomatic  *bool
	NotificationSettings *model.NotificationSettings
}

// GetProfile returns a user's own account.
func (s *Accounts) GetProfile(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return s.deps.Database.WithContext(ctx).GetUser(userID)
}

// UpdateProfile changes the fields that update holds.
func (s *Accounts) UpdateProfile(ctx context.Context, command Command, update ProfileUpdate) (model.User, error) {
	return runCommand(ctx, s.deps, command, command.Session.UserID, readProfile, func(tx *transaction) (model.User, error) {
		previous, err := tx.lockAccount(command.Session)
		if err != nil {
			return previous, err
		}
		user, err := applyProfileUpdate(previous, update)
		if err != nil {
			return user, err
		}
		isAvatarChanged := update.AvatarKey != nil || update.RemoveAvatar
		if isAvatarChanged {
			user.AvatarKey = update.AvatarKey
			if err := tx.replaceAvatar(previous.AvatarKey, user.AvatarKey); err != nil {
				return user, err
			}
		}
		if user, err = tx.saveProfile(user); err != nil {
			return user, err
		}
		if user.DisplayName == previous.DisplayName && user.Timezone == previous.Timezone && !isAvatarChanged {
			return user, nil
		}
		return user, tx.publishUserToMembers(user.ID)
	})
}

// DeleteAccount leaves every workspace, erases the personal data and ends every session.
func (s *Accounts) DeleteAccount(ctx context.Context, command Command) error {
	return runCommandWithoutResult(ctx, s.deps, command, command.Session.UserID, func(tx *transaction) error {
		user, err := tx.lockAccount(command.Session)
		if err != nil {
			return err
		}
		if err := tx.store.DeleteMagicLinksByEmail(user.Email); err != nil {
			return err
		}
		if err := tx.deleteAttachment(user.AvatarKey); err != nil {
			return err
		}
		user.Erase(tx.now)
		if _, err := tx.saveProfile(user); err != nil {
			return err
		}
		if err := tx.leaveAllWorkspaces(); err != nil {
			return err
		}
		return tx.endUserSessions(user.ID)
	})
}

func applyProfileUpdate(user model.User, update ProfileUpdate) (model.User, error) {
	if update.DisplayName != nil {
		displayName, err := model.NormalizeLine("displayName", *update.DisplayName)
		if err != nil {
			return user, err
		}
		user.SetDisplayName(displayName)
	}
	if update.Timezone != nil {
		if err := model.ValidateTimezone("timezone", *update.Timezone); err != nil {
			return user, err
		}
		user.Timezone = *update.Timezone
	}
	if update.IsTimezoneAutomatic != nil {
		user.IsTimezoneAutomatic = *update.IsTimezoneAutomatic
	}
	if update.NotificationSettings != nil {
		user.NotificationSettings = *update.NotificationSettings
	}
	return user, nil
}

func readProfile(db *store.Store, userID, _ uuid.UUID) (model.User, error) {
	return db.GetUser(userID)
}

// saveProfile writes a locked user and informs their devices.
func (tx *transaction) saveProfile(user model.User) (model.User, error) {
	user.UpdatedAt = model.AdvanceTimestamp(user.UpdatedAt, tx.now)
	tx.publishEvent(model.EventProfileUpdated, model.IDList{user.ID}, user)
	return user, tx.store.UpdateUser(user)
}

// publishUserToMembers announces a saved profile in each workspace of which the user is or was a member.
func (tx *transaction) publishUserToMembers(userID uuid.UUID) error {
	memberships, err := tx.store.ListUserMemberships(userID)
	if err != nil {
		return err
	}
	for _, membership := range memberships {
		if err := tx.advanceMember(membership.WorkspaceID, userID); err != nil {
			return err
		}
	}
	return nil
}

// leaveAllWorkspaces ends the actor's memberships, and announces their saved profile in the
// workspaces that they left earlier. It proceeds in workspace order, like publishUserToMembers.
func (tx *transaction) leaveAllWorkspaces() error {
	memberships, err := tx.store.ListUserMemberships(tx.actorID)
	if err != nil {
		return err
	}
	for _, membership := range memberships {
		err := tx.removeMember(membership.WorkspaceID, tx.actorID)
		if model.HasCode(err, model.CodeNotMember) {
			err = tx.advanceMember(membership.WorkspaceID, tx.actorID)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (tx *transaction) advanceMember(workspaceID, userID uuid.UUID) error {
	if err := tx.store.AdvanceMembership(workspaceID, userID, tx.now); err != nil {
		return err
	}
	membership, err := tx.store.GetMembership(workspaceID, userID)
	if err != nil {
		return err
	}
	return tx.publishToMembers(workspaceID, model.EventMemberUpdated, membership)
}
