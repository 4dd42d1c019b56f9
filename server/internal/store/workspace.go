package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"baton/server/internal/model"
)

// CreateWorkspace inserts workspace.
func (s *Store) CreateWorkspace(workspace model.Workspace) error {
	return s.insert(&workspace)
}

// RenameWorkspace sets a workspace's name.
func (s *Store) RenameWorkspace(workspaceID uuid.UUID, name string) error {
	return s.db.Model(&model.Workspace{}).Where("id = ?", workspaceID).UpdateColumn("name", name).Error
}

// GetWorkspace returns a workspace.
func (s *Store) GetWorkspace(workspaceID uuid.UUID) (model.Workspace, error) {
	return takeRow[model.Workspace](s.db.Where("id = ?", workspaceID))
}

// GetWorkspaceSummary returns an active member's view of a workspace.
func (s *Store) GetWorkspaceSummary(userID, workspaceID uuid.UUID) (model.WorkspaceSummary, error) {
	return takeRow[model.WorkspaceSummary](s.queryWorkspaceSummaries(userID).Where("workspaces.id = ?", workspaceID))
}

// ListWorkspaceSummaries returns the workspaces of which a user is an active member, oldest first.
func (s *Store) ListWorkspaceSummaries(userID uuid.UUID) ([]model.WorkspaceSummary, error) {
	return findRows[model.WorkspaceSummary](s.queryWorkspaceSummaries(userID).Order("workspaces.id"))
}

func (s *Store) queryWorkspaceSummaries(userID uuid.UUID) *gorm.DB {
	memberCount := s.db.Table("memberships AS members").Select("count(*)").
		Where("members.workspace_id = workspaces.id AND members.status = 'active'")
	unreadFeedItemCount := s.queryUnreadFeedItems(userID).Select("count(*)").
		Where("feed_items.workspace_id = workspaces.id")
	unreadChatCount := s.queryChats(userID).Select("count(*)").
		Where("conversations.workspace_id = workspaces.id").
		Where(chatConditions[model.ConversationFilterUnread])
	return s.db.Table("workspaces").
		Select("workspaces.*, memberships.role, (?) AS member_count, (?) + (?) AS unread_count",
			memberCount, unreadFeedItemCount, unreadChatCount).
		Joins("JOIN memberships ON memberships.workspace_id = workspaces.id").
		Where("memberships.user_id = ? AND memberships.status = 'active'", userID)
}
