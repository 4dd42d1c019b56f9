package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// Invitations holds the use cases of inviting people to a workspace.
type Invitations struct {
	deps *Dependencies
}

// ListInvitations returns a page of pending invitations to an admin.
func (s *Invitations) ListInvitations(ctx context.Context, userID, workspaceID uuid.UUID, page model.PageRequest) (model.Page[model.Invitation], error) {
	return readSnapshot(ctx, s.deps, func(db *store.Store) (model.Page[model.Invitation], error) {
		if _, err := requireAdmin(db, userID, workspaceID); err != nil {
			return model.Page[model.Invitation]{}, err
		}
		return db.ListInvitations(workspaceID, page)
	})
}

// CreateInvitations invites addresses as an admin. A pending invitation is sent again.
func (s *Invitations) CreateInvitations(ctx context.Context, command Command, workspaceID uuid.UUID, addresses []string) (model.InvitationResult, error) {
	emails, err := normalizeEmails(addresses)
	if err != nil {
		return model.InvitationResult{}, err
	}
	readResult := func(db *store.Store, userID, workspaceID uuid.UUID) (result model.InvitationResult, err error) {
		if _, err := requireAdmin(db, userID, workspaceID); err != nil {
			return result, err
		}
		if result.MemberEmails, err = db.ListMemberEmails(workspaceID, emails); err != nil {
			return result, err
		}
		result.Invitations, err = db.ListInvitationsByEmail(workspaceID, emails)
		return result, err
	}
	getWorkspaceID := func(model.InvitationResult) uuid.UUID { return workspaceID }
	return runInvitationCommand(ctx, s.deps, command, workspaceID, readResult, getWorkspaceID, func(tx *transaction) (result model.InvitationResult, err error) {
		admin, err := tx.lockAsAdmin(workspaceID)
		if err != nil {
			return result, err
		}
		if err := tx.sendInvitations(admin, emails, s.deps.PublicURL); err != nil {
			return result, err
		}
		return readResult(tx.store, tx.actorID, workspaceID)
	})
}

// ResendInvitation emails an invitation again as an admin.
func (s *Invitations) ResendInvitation(ctx context.Context, command Command, invitationID uuid.UUID) (model.Invitation, error) {
	getWorkspaceID := func(invitation model.Invitation) uuid.UUID { return invitation.WorkspaceID }
	return runInvitationCommand(ctx, s.deps, command, invitationID, readInvitation, getWorkspaceID, func(tx *transaction) (model.Invitation, error) {
		invitation, err := tx.lockInvitation(invitationID)
		if err != nil {
			return invitation, err
		}
		admin, err := requireAdmin(tx.store, tx.actorID, invitation.WorkspaceID)
		if err != nil {
			return invitation, err
		}
		if err := tx.sendInvitations(admin, []string{invitation.InvitedEmail}, s.deps.PublicURL); err != nil {
			return invitation, err
		}
		return tx.store.GetInvitation(invitationID)
	})
}

// DeleteInvitation declines an invitation as the verified invitee, or revokes it as an admin.
func (s *Invitations) DeleteInvitation(ctx context.Context, command Command, invitationID uuid.UUID) error {
	return runCommandWithoutResult(ctx, s.deps, command, invitationID, func(tx *transaction) error {
		user, err := tx.lockAccount(command.Session)
		if err != nil {
			return err
		}
		invitation, err := tx.lockInvitation(invitationID)
		if err != nil {
			return err
		}
		if invitation.InvitedEmail == user.Email {
			err = checkInvitee(invitation, user)
		} else {
			_, err = requireAdmin(tx.store, user.ID, invitation.WorkspaceID)
		}
		if err != nil {
			return err
		}
		return tx.deleteInvitation(invitation)
	})
}

// AcceptInvitation makes the verified invitee a member.
func (s *Invitations) AcceptInvitation(ctx context.Context, command Command, invitationID uuid.UUID) (model.WorkspaceSummary, error) {
	return runCommand(ctx, s.deps, command, invitationID, readWorkspace, func(tx *transaction) (summary model.WorkspaceSummary, err error) {
		user, err := tx.lockAccount(command.Session)
		if err != nil {
			return summary, err
		}
		invitation, err := tx.lockInvitation(invitationID)
		if err != nil {
			return summary, err
		}
		if err := checkInvitee(invitation, user); err != nil {
			return summary, err
		}
		if err := tx.joinWorkspace(invitation.WorkspaceID, user); err != nil {
			return summary, err
		}
		if err := tx.deleteInvitation(invitation); err != nil {
			return summary, err
		}
		// The invitation is gone, so a repeated clientId must lead to the workspace.
		processed := model.ProcessedCommand{UserID: user.ID, ClientID: command.ClientID, ResourceID: invitation.WorkspaceID}
		if err := tx.store.UpdateCommand(processed); err != nil {
			return summary, err
		}
		return readWorkspace(tx.store, user.ID, invitation.WorkspaceID)
	})
}

// normalizeEmails returns each distinct address once, in the order given.
func normalizeEmails(addresses []string) ([]string, error) {
	var emails []string
	for _, address := range addresses {
		email, err := model.NormalizeEmail("emails", address)
		if err != nil {
			return nil, err
		}
		if !slices.Contains(emails, email) {
			emails = append(emails, email)
		}
	}
	return emails, nil
}

func checkInvitee(invitation model.Invitation, user model.User) error {
	if invitation.InvitedEmail != user.Email {
		return model.NewError(model.CodeNotFound, "user has no such invitation: invitationId=%s", invitation.ID)
	}
	if user.EmailVerifiedAt == nil {
		return model.NewError(model.CodeEmailNotVerified, "an invitation requires a verified address")
	}
	return nil
}

func readInvitation(db *store.Store, userID, invitationID uuid.UUID) (model.Invitation, error) {
	invitation, err := db.GetInvitation(invitationID)
	if err != nil {
		return invitation, err
	}
	_, err = requireAdmin(db, userID, invitation.WorkspaceID)
	return invitation, err
}

// lockInvitation locks the memberships of an invitation's workspace and returns its current state.
func (tx *transaction) lockInvitation(invitationID uuid.UUID) (model.Invitation, error) {
	invitation, err := tx.store.GetInvitation(invitationID)
	if err != nil {
		return invitation, err
	}
	if err := tx.lockMemberships(invitation.WorkspaceID); err != nil {
		return invitation, err
	}
	return tx.store.GetInvitation(invitationID)
}

// sendInvitations stores and emails an invitation for each of emails that belongs to no member.
func (tx *transaction) sendInvitations(admin model.Membership, emails []string, publicURL string) error {
	workspace, err := tx.store.GetWorkspace(admin.WorkspaceID)
	if err != nil {
		return err
	}
	memberEmails, err := tx.store.ListMemberEmails(workspace.ID, emails)
	if err != nil {
		return err
	}
	var invitations []model.Invitation
	for _, email := range emails {
		if !slices.Contains(memberEmails, email) {
			invitations = append(invitations, model.NewInvitation(workspace.ID, admin.UserID, email, tx.now))
			tx.emails = append(tx.emails, buildInvitationEmail(email, publicURL, admin.User.DisplayName, workspace.Name))
		}
	}
	if len(invitations) == 0 {
		return nil
	}
	if err := tx.store.UpsertInvitations(invitations); err != nil {
		return err
	}
	return tx.publishInvitationChange(workspace.ID, emails)
}

func (tx *transaction) deleteInvitation(invitation model.Invitation) error {
	if err := tx.store.DeleteInvitation(invitation.ID); err != nil {
		return err
	}
	return tx.publishInvitationChange(invitation.WorkspaceID, []string{invitation.InvitedEmail})
}

// publishInvitationChange informs the admins, and the invitees who have an account.
func (tx *transaction) publishInvitationChange(workspaceID uuid.UUID, emails []string) error {
	adminIDs, err := tx.store.ListAdminIDs(workspaceID)
	if err != nil {
		return err
	}
	inviteeIDs, err := tx.store.ListUserIDsByEmail(emails)
	if err != nil {
		return err
	}
	tx.publishWorkspace(workspaceID, slices.Concat(adminIDs, inviteeIDs).Deduplicate())
	return nil
}
