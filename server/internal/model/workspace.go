package model

import (
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
)

const minWorkspaceNameLength = 2

// Workspace is a team.
type Workspace struct {
	ID        uuid.UUID
	Name      string
	CreatedBy uuid.UUID
	CreatedAt time.Time
}

// NormalizeWorkspaceName returns name as one trimmed line of sufficient length.
func NormalizeWorkspaceName(name string) (string, error) {
	name, err := NormalizeLine("name", name)
	if err != nil {
		return "", err
	}
	if utf8.RuneCountInString(name) < minWorkspaceNameLength {
		return "", NewFieldError(CodeTextTooShort, "name", "name must have at least %d characters", minWorkspaceNameLength)
	}
	return name, nil
}

// WorkspaceSummary is one member's view of a workspace.
type WorkspaceSummary struct {
	Workspace
	Role        Role
	MemberCount int
	UnreadCount int
}

// WorkspaceDirectory is what the workspace picker shows.
type WorkspaceDirectory struct {
	Workspaces []WorkspaceSummary
	// Invitations is empty until the user's address is verified.
	Invitations     []ReceivedInvitation
	InvitationCount int
}

// Role is a member's permission level in a workspace.
type Role string

// The roles.
const (
	RoleAdmin  Role = "admin"
	RoleMember Role = "member"
)

// MembershipStatus is the state of a row in memberships.
type MembershipStatus string

// The membership statuses.
const (
	MembershipInvited MembershipStatus = "invited"
	MembershipActive  MembershipStatus = "active"
	MembershipRemoved MembershipStatus = "removed"
)

// Membership is an active or removed row of memberships.
type Membership struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	UserID      uuid.UUID
	Role        Role
	Status      MembershipStatus
	// UpdatedAt also advances when the user's profile changes.
	UpdatedAt time.Time
	User      User
}

// IsActive reports whether the user is currently a member.
func (m Membership) IsActive() bool {
	return m.Status == MembershipActive
}

// Invitation is a row of memberships that has an address instead of a user.
type Invitation struct {
	ID           uuid.UUID
	WorkspaceID  uuid.UUID
	InvitedEmail string
	InviterID    uuid.UUID
	Role         Role
	Status       MembershipStatus
	SentAt       time.Time `gorm:"column:updated_at"`
	// IsEmailRejected is set if the mail server rejected InvitedEmail at SentAt.
	IsEmailRejected bool
}

// TableName implements GORM's Tabler.
func (Invitation) TableName() string {
	return "memberships"
}

// NewInvitation returns a pending invitation to join as a member.
func NewInvitation(workspaceID, inviterID uuid.UUID, email string, now time.Time) Invitation {
	return Invitation{
		ID:           NewID(),
		WorkspaceID:  workspaceID,
		InvitedEmail: email,
		InviterID:    inviterID,
		Role:         RoleMember,
		Status:       MembershipInvited,
		SentAt:       now,
	}
}

// ReceivedInvitation is the invitee's view of an invitation.
type ReceivedInvitation struct {
	ID            uuid.UUID
	InviterName   string
	WorkspaceName string
}

// InvitationResult is the outcome of inviting several addresses.
type InvitationResult struct {
	Invitations []Invitation
	// MemberEmails were skipped, because they belong to active members.
	MemberEmails []string
}

// Counts holds the numbers on one member's filters and tab badges.
type Counts struct {
	Tasks           TaskCounts
	Chats           ChatCounts
	UnreadFeedItems int
}

// MaxFinishedTaskCount bounds the counts that grow with a workspace's history. The app shows "99+".
const MaxFinishedTaskCount = 200

// TaskCounts holds one count per TaskFilter.
type TaskCounts struct {
	Sent, Received, InProgress, Completed, Canceled, Watching, ToRate int
}

// ChatCounts holds the counts of the ConversationFilter values that show one.
type ChatCounts struct {
	Unread, Groups, Archived int
}
