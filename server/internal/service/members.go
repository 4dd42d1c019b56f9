package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// ListMembers returns a page of active and removed members.
func (s *Workspaces) ListMembers(ctx context.Context, userID, workspaceID uuid.UUID, page model.PageRequest) (model.Page[model.Membership], error) {
	return readAsMember(ctx, s.deps, userID, workspaceID, func(db *store.Store) (model.Page[model.Membership], error) {
		return db.ListMemberships(workspaceID, page)
	})
}

// GetMemberChecksum returns a number that changes with every change of a member.
func (s *Workspaces) GetMemberChecksum(ctx context.Context, userID, workspaceID uuid.UUID) (int64, error) {
	return readAsMember(ctx, s.deps, userID, workspaceID, func(db *store.Store) (int64, error) {
		return db.GetMemberChecksum(workspaceID)
	})
}

// SetMemberRole changes a member's role as an admin.
func (s *Workspaces) SetMemberRole(ctx context.Context, command Command, workspaceID, memberID uuid.UUID, role model.Role) (model.Membership, error) {
	readMember := func(db *store.Store, userID, memberID uuid.UUID) (model.Membership, error) {
		if _, err := requireMember(db, userID, workspaceID); err != nil {
			return model.Membership{}, err
		}
		return db.GetMembership(workspaceID, memberID)
	}
	return runCommand(ctx, s.deps, command, memberID, readMember, func(tx *transaction) (membership model.Membership, err error) {
		if _, err := tx.lockAsAdmin(workspaceID, memberID); err != nil {
			return membership, err
		}
		if membership, err = tx.store.GetMembership(workspaceID, memberID); err != nil {
			return membership, err
		}
		if !membership.IsActive() {
			return membership, newUserNotMemberError(memberID)
		}
		membership.Role = role
		if err := tx.saveMembership(&membership); err != nil {
			return membership, err
		}
		tx.publishWorkspace(workspaceID, model.IDList{memberID})
		return membership, tx.checkAdminRemains(workspaceID)
	})
}

// RemoveMember ends a membership: anyone's as an admin, or the actor's own.
func (s *Workspaces) RemoveMember(ctx context.Context, command Command, workspaceID, memberID uuid.UUID) error {
	return runCommandWithoutResult(ctx, s.deps, command, memberID, func(tx *transaction) error {
		return tx.removeMember(workspaceID, memberID)
	})
}

func (tx *transaction) createMembership(workspaceID uuid.UUID, user model.User, role model.Role) error {
	membership := model.Membership{
		ID:          model.NewID(),
		WorkspaceID: workspaceID,
		UserID:      user.ID,
		Role:        role,
		Status:      model.MembershipActive,
		UpdatedAt:   tx.now,
		User:        user,
	}
	if err := tx.store.CreateMembership(membership); err != nil {
		return err
	}
	return tx.publishToMembers(workspaceID, model.EventMemberUpdated, membership)
}

// saveMembership writes a locked membership and informs the workspace's members.
func (tx *transaction) saveMembership(membership *model.Membership) error {
	membership.UpdatedAt = model.AdvanceTimestamp(membership.UpdatedAt, tx.now)
	if err := tx.store.UpdateMembership(*membership); err != nil {
		return err
	}
	return tx.publishToMembers(membership.WorkspaceID, model.EventMemberUpdated, *membership)
}

// joinWorkspace makes a user an active member. A former member regains their direct chats, but no
// task or group.
func (tx *transaction) joinWorkspace(workspaceID uuid.UUID, user model.User) error {
	membership, err := tx.store.GetMembership(workspaceID, user.ID)
	if model.HasCode(err, model.CodeNotFound) {
		return tx.createMembership(workspaceID, user, model.RoleMember)
	}
	if err != nil {
		return err
	}
	membership.Status = model.MembershipActive
	if err := tx.saveMembership(&membership); err != nil {
		return err
	}
	conversationIDs, err := tx.store.ListDirectConversationIDs(workspaceID, user.ID)
	if err != nil {
		return err
	}
	conversations, err := tx.store.LockConversations(conversationIDs, tx.now)
	if err != nil {
		return err
	}
	if err := tx.addParticipants(model.IDList{user.ID}, conversations...); err != nil {
		return err
	}
	return tx.publishConversations(conversations...)
}

// checkAdminRemains refuses a change, already written, that left the workspace without an admin.
func (tx *transaction) checkAdminRemains(workspaceID uuid.UUID) error {
	adminIDs, err := tx.store.ListAdminIDs(workspaceID)
	if err == nil && len(adminIDs) == 0 {
		return model.NewError(model.CodeLastAdmin, "a workspace with members must keep an admin: workspaceId=%s", workspaceID)
	}
	return err
}
