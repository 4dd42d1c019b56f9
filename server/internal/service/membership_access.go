package service

import (
	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

var (
	errNotMember = model.NewError(model.CodeNotMember, "user is not an active member of the workspace")
	errNotAdmin  = model.NewError(model.CodeNotAdmin, "user is not an admin of the workspace")
)

// requireMember returns the membership of userID, or refuses one that is missing or removed.
func requireMember(db *store.Store, userID, workspaceID uuid.UUID) (model.Membership, error) {
	membership, err := db.GetMembership(workspaceID, userID)
	if err == nil && !membership.IsActive() {
		return membership, errNotMember
	}
	return membership, replaceNotFound(err, errNotMember)
}

// requireAdmin is requireMember for admins.
func requireAdmin(db *store.Store, userID, workspaceID uuid.UUID) (model.Membership, error) {
	membership, err := requireMember(db, userID, workspaceID)
	if err == nil && membership.Role != model.RoleAdmin {
		return membership, errNotAdmin
	}
	return membership, err
}

// lockActiveMembers refuses unless the actor and userIDs are active members, and keeps them so
// until the commit. Call it before locking a conversation to which they are given access.
func (tx *transaction) lockActiveMembers(workspaceID uuid.UUID, userIDs ...uuid.UUID) error {
	activeIDs, err := tx.store.LockActiveMembers(workspaceID, append(model.IDList{tx.actorID}, userIDs...))
	if err != nil {
		return err
	}
	if !activeIDs.Contains(tx.actorID) {
		return errNotMember
	}
	if inactiveIDs := model.IDList(userIDs).Exclude(activeIDs...); len(inactiveIDs) > 0 {
		return newUserNotMemberError(inactiveIDs[0])
	}
	return nil
}

// lockMemberships serializes the transaction with every other change to the workspace's members
// and invitations, and locks the memberships of the actor and userIDs for a change.
func (tx *transaction) lockMemberships(workspaceID uuid.UUID, userIDs ...uuid.UUID) error {
	return tx.store.LockMembershipsWithAdmins(workspaceID, append(model.IDList{tx.actorID}, userIDs...))
}

// lockAsAdmin is lockMemberships for a write that only an admin may make. It returns the actor's membership.
func (tx *transaction) lockAsAdmin(workspaceID uuid.UUID, userIDs ...uuid.UUID) (model.Membership, error) {
	if err := tx.lockMemberships(workspaceID, userIDs...); err != nil {
		return model.Membership{}, err
	}
	return requireAdmin(tx.store, tx.actorID, workspaceID)
}

func newUserNotMemberError(userID uuid.UUID) error {
	return model.NewError(model.CodeUserNotMember, "user is not an active member of the workspace: userId=%s", userID)
}
