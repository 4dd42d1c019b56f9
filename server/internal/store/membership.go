package store

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"baton/server/internal/model"
)

// CreateMembership inserts membership.
func (s *Store) CreateMembership(membership model.Membership) error {
	return s.insert(&membership)
}

// UpdateMembership writes a locked membership.
func (s *Store) UpdateMembership(membership model.Membership) error {
	return s.update(&membership)
}

// LockActiveMembers returns those of userIDs who are active members, and keeps their memberships
// from changing until the transaction ends.
func (s *Store) LockActiveMembers(workspaceID uuid.UUID, userIDs model.IDList) (model.IDList, error) {
	query := s.queryActiveMemberships(workspaceID).Where("user_id = ANY(?)", userIDs)
	return pluckIDs(query.Order("id").Clauses(forShare), "user_id")
}

// LockMembershipsWithAdmins locks for a change the memberships of userIDs and of every admin.
// The admins' rows serialize all changes to a workspace's members and invitations.
func (s *Store) LockMembershipsWithAdmins(workspaceID uuid.UUID, userIDs model.IDList) error {
	query := s.db.Model(&model.Membership{}).
		Where("workspace_id = ?", workspaceID).
		Where("user_id = ANY(?) OR (role = 'admin' AND status = 'active')", userIDs)
	_, err := pluckIDs(query.Order("id").Clauses(forUpdate), "id")
	return err
}

// AdvanceMembership advances the updatedAt of a membership whose user changed.
func (s *Store) AdvanceMembership(workspaceID, userID uuid.UUID, now time.Time) error {
	return s.db.Model(&model.Membership{}).
		Where("workspace_id = ? AND user_id = ?", workspaceID, userID).
		UpdateColumn("updated_at", gorm.Expr("GREATEST(?, updated_at + interval '1 millisecond')", now)).Error
}

// GetMembership returns an active or removed membership with its user.
func (s *Store) GetMembership(workspaceID, userID uuid.UUID) (model.Membership, error) {
	return takeRow[model.Membership](s.db.InnerJoins("User").Where("workspace_id = ? AND user_id = ?", workspaceID, userID))
}

// ListMemberships returns a page of active and removed memberships with their users, by user id.
func (s *Store) ListMemberships(workspaceID uuid.UUID, page model.PageRequest) (model.Page[model.Membership], error) {
	query := orderByID(s.db.InnerJoins("User").Where("workspace_id = ?", workspaceID), "user_id", page.After)
	return findPage(query, page.Limit, func(membership model.Membership) model.Cursor {
		return model.Cursor{ID: membership.UserID}
	})
}

// GetMemberChecksum returns the contract's MemberChecksum of the rows that ListMemberships returns.
func (s *Store) GetMemberChecksum(workspaceID uuid.UUID) (int64, error) {
	var checksum int64
	err := s.db.Model(&model.Membership{}).
		Select("COALESCE(sum((extract(epoch FROM updated_at) * 1000)::bigint % 4294967296), 0)::bigint").
		Where("workspace_id = ? AND user_id IS NOT NULL", workspaceID).
		Scan(&checksum).Error
	return checksum, err
}

// ListUserMemberships returns a user's active and removed memberships, by workspace id.
func (s *Store) ListUserMemberships(userID uuid.UUID) ([]model.Membership, error) {
	return findRows[model.Membership](s.db.Where("user_id = ?", userID).Order("workspace_id"))
}

// ListActiveMemberIDs returns the user ids of a workspace's active members.
func (s *Store) ListActiveMemberIDs(workspaceID uuid.UUID) (model.IDList, error) {
	return pluckIDs(s.queryActiveMemberships(workspaceID), "user_id")
}

// ListAdminIDs returns the user ids of a workspace's active admins.
func (s *Store) ListAdminIDs(workspaceID uuid.UUID) (model.IDList, error) {
	return pluckIDs(s.queryActiveMemberships(workspaceID).Where("role = 'admin'"), "user_id")
}

// ListMemberEmails returns those of emails that belong to active members, sorted.
func (s *Store) ListMemberEmails(workspaceID uuid.UUID, emails []string) ([]string, error) {
	var memberEmails []string
	err := s.queryActiveMemberships(workspaceID).
		Joins("JOIN users ON users.id = memberships.user_id").
		Where("users.email IN ?", emails).
		Order("users.email").
		Pluck("users.email", &memberEmails).Error
	return memberEmails, err
}

func (s *Store) queryActiveMemberships(workspaceID uuid.UUID) *gorm.DB {
	return s.db.Model(&model.Membership{}).Where("workspace_id = ? AND status = 'active'", workspaceID)
}
