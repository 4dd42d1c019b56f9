package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"baton/server/internal/model"
)

// UpsertInvitations inserts invitations. One that is already pending keeps its id and takes
// the new inviter, sentAt and isEmailRejected.
func (s *Store) UpsertInvitations(invitations []model.Invitation) error {
	return s.db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "invited_email"}, {Name: "workspace_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"inviter_id", "updated_at", "is_email_rejected"}),
	}).Create(&invitations).Error
}

// MarkInvitationEmailsRejected sets isEmailRejected on a workspace's pending invitations for emails.
func (s *Store) MarkInvitationEmailsRejected(workspaceID uuid.UUID, emails []string) error {
	return s.queryInvitationsByEmail(workspaceID, emails).UpdateColumn("is_email_rejected", true).Error
}

// GetInvitation returns a pending invitation.
func (s *Store) GetInvitation(invitationID uuid.UUID) (model.Invitation, error) {
	return takeRow[model.Invitation](s.queryInvitations().Where("id = ?", invitationID))
}

// ListInvitations returns a page of a workspace's pending invitations, oldest first.
func (s *Store) ListInvitations(workspaceID uuid.UUID, page model.PageRequest) (model.Page[model.Invitation], error) {
	query := orderByID(s.queryInvitations().Where("workspace_id = ?", workspaceID), "id", page.After)
	return findPage(query, page.Limit, func(invitation model.Invitation) model.Cursor {
		return model.Cursor{ID: invitation.ID}
	})
}

// ListInvitationsByEmail returns a workspace's pending invitations for emails, oldest first.
func (s *Store) ListInvitationsByEmail(workspaceID uuid.UUID, emails []string) ([]model.Invitation, error) {
	return findRows[model.Invitation](s.queryInvitationsByEmail(workspaceID, emails).Order("id"))
}

// ListReceivedInvitations returns the pending invitations for an address, oldest first.
func (s *Store) ListReceivedInvitations(email string) ([]model.ReceivedInvitation, error) {
	return findRows[model.ReceivedInvitation](s.queryInvitations().
		Select("memberships.id, workspaces.name AS workspace_name, users.display_name AS inviter_name").
		Joins("JOIN workspaces ON workspaces.id = memberships.workspace_id").
		Joins("JOIN users ON users.id = memberships.inviter_id").
		Where("invited_email = ?", email).
		Order("memberships.id"))
}

// DeleteInvitation deletes a pending invitation.
func (s *Store) DeleteInvitation(invitationID uuid.UUID) error {
	return s.queryInvitations().Where("id = ?", invitationID).Delete(&model.Invitation{}).Error
}

// DeleteWorkspaceInvitations deletes every pending invitation of a workspace.
func (s *Store) DeleteWorkspaceInvitations(workspaceID uuid.UUID) error {
	return s.queryInvitations().Where("workspace_id = ?", workspaceID).Delete(&model.Invitation{}).Error
}

func (s *Store) queryInvitationsByEmail(workspaceID uuid.UUID, emails []string) *gorm.DB {
	return s.queryInvitations().Where("workspace_id = ? AND invited_email IN ?", workspaceID, emails)
}

func (s *Store) queryInvitations() *gorm.DB {
	return s.db.Model(&model.Invitation{}).Where("status = 'invited'")
}
