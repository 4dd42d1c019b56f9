package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// Workspaces holds the use cases of workspaces and their members.
type Workspaces struct {
	deps *Dependencies
}

// ListWorkspaces returns a user's workspaces and invitations.
func (s *Workspaces) ListWorkspaces(ctx context.Context, userID uuid.UUID) (model.WorkspaceDirectory, error) {
	return readSnapshot(ctx, s.deps, func(db *store.Store) (directory model.WorkspaceDirectory, err error) {
		user, err := db.GetUser(userID)
		if err != nil {
			return directory, err
		}
		invitations, err := db.ListReceivedInvitations(user.Email)
		if err != nil {
			return directory, err
		}
		directory.InvitationCount = len(invitations)
		if user.EmailVerifiedAt != nil {
			directory.Invitations = invitations
		}
		directory.Workspaces, err = db.ListWorkspaceSummaries(userID)
		return directory, err
	})
}

// GetCounts returns the numbers on a member's filters and tab badges.
func (s *Workspaces) GetCounts(ctx context.Context, userID, workspaceID uuid.UUID) (model.Counts, error) {
	return readAsMember(ctx, s.deps, userID, workspaceID, func(db *store.Store) (counts model.Counts, err error) {
		if counts.Tasks, err = db.CountTasks(workspaceID, userID); err != nil {
			return counts, err
		}
		if counts.Chats, err = db.CountChats(workspaceID, userID); err != nil {
			return counts, err
		}
		counts.UnreadFeedItems, err = db.CountUnreadFeedItems(workspaceID, userID)
		return counts, err
	})
}

// CreateWorkspace creates a workspace with the actor as its admin.
func (s *Workspaces) CreateWorkspace(ctx context.Context, command Command, name string) (model.WorkspaceSummary, error) {
	workspaceID := model.NewID()
	return runCommand(ctx, s.deps, command, workspaceID, readWorkspace, func(tx *transaction) (summary model.WorkspaceSummary, err error) {
		name, err := model.NormalizeWorkspaceName(name)
		if err != nil {
			return summary, err
		}
		user, err := tx.lockAccount(command.Session)
		if err != nil {
			return summary, err
		}
		if err := tx.store.CreateWorkspace(model.Workspace{ID: workspaceID, Name: name, CreatedBy: user.ID, CreatedAt: tx.now}); err != nil {
			return summary, err
		}
		if err := tx.createMembership(workspaceID, user, model.RoleAdmin); err != nil {
			return summary, err
		}
		tx.publishWorkspace(workspaceID, model.IDList{user.ID})
		return readWorkspace(tx.store, user.ID, workspaceID)
	})
}

// RenameWorkspace renames a workspace as one of its admins.
func (s *Workspaces) RenameWorkspace(ctx context.Context, command Command, workspaceID uuid.UUID, name string) (model.WorkspaceSummary, error) {
	return runCommand(ctx, s.deps, command, workspaceID, readWorkspace, func(tx *transaction) (summary model.WorkspaceSummary, err error) {
		if _, err := tx.lockAsAdmin(workspaceID); err != nil {
			return summary, err
		}
		name, err := model.NormalizeWorkspaceName(name)
		if err != nil {
			return summary, err
		}
		if err := tx.store.RenameWorkspace(workspaceID, name); err != nil {
			return summary, err
		}
		if err := tx.publishToMembers(workspaceID, model.EventWorkspaceUpdated, model.WorkspaceReference{WorkspaceID: workspaceID}); err != nil {
			return summary, err
		}
		return readWorkspace(tx.store, tx.actorID, workspaceID)
	})
}

func readWorkspace(db *store.Store, userID, workspaceID uuid.UUID) (model.WorkspaceSummary, error) {
	summary, err := db.GetWorkspaceSummary(userID, workspaceID)
	return summary, replaceNotFound(err, errNotMember)
}

// publishWorkspace tells recipientIDs to reload a workspace and its invitations.
func (tx *transaction) publishWorkspace(workspaceID uuid.UUID, recipientIDs model.IDList) {
	tx.publishEvent(model.EventWorkspaceUpdated, recipientIDs, model.WorkspaceReference{WorkspaceID: workspaceID})
}

// publishToMembers sends an event to every active member of a workspace.
func (tx *transaction) publishToMembers(workspaceID uuid.UUID, name model.EventName, payload any) error {
	memberIDs, err := tx.store.ListActiveMemberIDs(workspaceID)
	if err != nil {
		return err
	}
	tx.publishEvent(name, memberIDs, payload)
	return nil
}
