package openapi

import "baton/server/internal/model"

// ConvertWorkspace returns one member's view of a workspace.
func ConvertWorkspace(summary model.WorkspaceSummary) Workspace {
	return Workspace{
		ID:          summary.ID,
		Name:        summary.Name,
		Role:        Role(summary.Role),
		MemberCount: summary.MemberCount,
		UnreadCount: summary.UnreadCount,
		CreatedBy:   summary.CreatedBy,
		CreatedAt:   Timestamp(summary.CreatedAt),
	}
}

// ConvertWorkspaceDirectory returns a user's workspaces and invitations.
func ConvertWorkspaceDirectory(directory model.WorkspaceDirectory) WorkspaceDirectory {
	return WorkspaceDirectory{
		Workspaces: convertList(directory.Workspaces, ConvertWorkspace),
		Invitations: convertList(directory.Invitations, func(invitation model.ReceivedInvitation) ReceivedInvitation {
			return ReceivedInvitation(invitation)
		}),
		InvitationCount: directory.InvitationCount,
	}
}

// ConvertCounts returns the numbers on the filters and tab badges.
func ConvertCounts(counts model.Counts) Counts {
	return Counts{
		Sent:            counts.Tasks.Sent,
		Received:        counts.Tasks.Received,
		InProgress:      counts.Tasks.InProgress,
		Completed:       counts.Tasks.Completed,
		Canceled:        counts.Tasks.Canceled,
		Watching:        counts.Tasks.Watching,
		ToRate:          counts.Tasks.ToRate,
		UnreadFeedItems: counts.UnreadFeedItems,
		UnreadChats:     counts.Chats.Unread,
		GroupChats:      counts.Chats.Groups,
		ArchivedChats:   counts.Chats.Archived,
	}
}

// ConvertMember returns a member, without the address of one who was removed.
func ConvertMember(membership model.Membership) Member {
	member := Member{
		UserID:      membership.UserID,
		WorkspaceID: membership.WorkspaceID,
		DisplayName: membership.User.DisplayName,
		AvatarKey:   membership.User.AvatarKey,
		Timezone:    membership.User.Timezone,
		Role:        Role(membership.Role),
		IsActive:    membership.IsActive(),
		UpdatedAt:   Timestamp(membership.UpdatedAt),
	}
	if membership.IsActive() {
		member.Email = &membership.User.Email
	}
	return member
}

// ConvertMemberPage returns a page of members.
func ConvertMemberPage(page model.Page[model.Membership]) MemberPage {
	return MemberPage{Members: convertList(page.Items, ConvertMember), NextCursor: encodeCursor(page.NextCursor)}
}

// ConvertInvitation returns an admin's view of an invitation.
func ConvertInvitation(invitation model.Invitation) Invitation {
	return Invitation{ID: invitation.ID, Email: invitation.InvitedEmail, SentAt: Timestamp(invitation.SentAt), IsEmailRejected: invitation.IsEmailRejected}
}

// ConvertInvitationPage returns a page of invitations.
func ConvertInvitationPage(page model.Page[model.Invitation]) InvitationPage {
	return InvitationPage{Invitations: convertList(page.Items, ConvertInvitation), NextCursor: encodeCursor(page.NextCursor)}
}

// ConvertInvitationResult returns the outcome of inviting several addresses.
func ConvertInvitationResult(result model.InvitationResult) InvitationResult {
	return InvitationResult{
		Invitations:  convertList(result.Invitations, ConvertInvitation),
		MemberEmails: append([]string{}, result.MemberEmails...),
	}
}
