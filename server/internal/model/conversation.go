package model

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
)

// The bounds of a group's participant count, its creator included. The minimum applies at creation only.
const (
	MinGroupSize = 3
	MaxGroupSize = 500
)

// ErrNotParticipant refuses access to a conversation, its messages or its task.
var ErrNotParticipant = NewError(CodeNotParticipant, "user is not a participant of the conversation")

// ConversationKind distinguishes a task's chat, a direct chat and a group.
type ConversationKind string

// The conversation kinds.
const (
	ConversationTask   ConversationKind = "task"
	ConversationDirect ConversationKind = "direct"
	ConversationGroup  ConversationKind = "group"
)

// ConversationFilter selects chats. The empty value matches all of them.
type ConversationFilter string

// The conversation filters.
const (
	ConversationFilterAll      ConversationFilter = "all"
	ConversationFilterUnread   ConversationFilter = "unread"
	ConversationFilterGroups   ConversationFilter = "groups"
	ConversationFilterArchived ConversationFilter = "archived"
)

// Conversation is what every participant sees alike.
type Conversation struct {
	ID          uuid.UUID
	WorkspaceID uuid.UUID
	Kind        ConversationKind
	// Name is the group's name or the task's title, and empty for a direct chat.
	Name            string
	SearchText      string
	TaskID          *uuid.UUID
	DirectUserIDs   IDList `gorm:"column:direct_user_ids;type:uuid[]"`
	PinnedMessageID *uuid.UUID
	CreatedBy       uuid.UUID
	CreatedAt       time.Time
	// ChangedAt increases with every write and stamps what that write creates or changes.
	ChangedAt     time.Time
	LastMessageAt *time.Time
	Participants  []Participant `gorm:"-"`
	PinnedMessage *Message      `gorm:"-"`
	// Recipients is loaded only by a write that is about to notify the participants.
	Recipients RecipientsByID `gorm:"-"`
}

// NewConversation returns a conversation without a name or participants.
func NewConversation(id, workspaceID, creatorID uuid.UUID, kind ConversationKind, now time.Time) *Conversation {
	return &Conversation{ID: id, WorkspaceID: workspaceID, Kind: kind, CreatedBy: creatorID, CreatedAt: now, ChangedAt: now}
}

// DeriveDirectConversationID returns the id of two users' direct chat, which the app derives in
// the same way, and the two user ids in order.
func DeriveDirectConversationID(workspaceID, userID, partnerID uuid.UUID) (uuid.UUID, IDList) {
	userIDs := IDList{userID, partnerID}
	slices.SortFunc(userIDs, CompareIDs)
	return uuid.NewSHA1(workspaceID, []byte(userIDs[0].String()+":"+userIDs[1].String())), userIDs
}

// SetName sets the name and its search text.
func (c *Conversation) SetName(name string) {
	c.Name = name
	c.SearchText = FoldSearchText(name)
}

// ParticipantIDs returns the user ids of the participants.
func (c *Conversation) ParticipantIDs() IDList {
	return CollectIDs(c.Participants, func(participant Participant) uuid.UUID { return participant.UserID })
}

// FindParticipant returns the participant row of userID, or nil.
func (c *Conversation) FindParticipant(userID uuid.UUID) *Participant {
	index := slices.IndexFunc(c.Participants, func(participant Participant) bool { return participant.UserID == userID })
	if index < 0 {
		return nil
	}
	return &c.Participants[index]
}

// FilterParticipants returns those of userIDs who are participants.
func (c *Conversation) FilterParticipants(userIDs IDList) IDList {
	return slices.DeleteFunc(slices.Clone(userIDs), func(userID uuid.UUID) bool { return c.FindParticipant(userID) == nil })
}

// ClampLastReadAt limits lastReadAt to the newest message, so that no later message counts as read.
func (c *Conversation) ClampLastReadAt(lastReadAt time.Time) time.Time {
	switch {
	case c.LastMessageAt == nil:
		return c.CreatedAt
	case lastReadAt.After(*c.LastMessageAt):
		return *c.LastMessageAt
	}
	return TruncateTimestamp(lastReadAt)
}

// CheckParticipant refuses a user without access.
func (c *Conversation) CheckParticipant(userID uuid.UUID) error {
	if c.FindParticipant(userID) == nil {
		return ErrNotParticipant
	}
	return nil
}

// CheckWritable refuses new content in a direct chat whose partner left the workspace.
func (c *Conversation) CheckWritable() error {
	if c.Kind == ConversationDirect && len(c.Participants) < len(c.DirectUserIDs) {
		return NewError(CodeConversationReadOnly, "chat partner is no longer a member: conversationId=%s", c.ID)
	}
	return nil
}

// CheckSender refuses a user who may not post a message.
func (c *Conversation) CheckSender(userID uuid.UUID) error {
	return cmp.Or(c.CheckParticipant(userID), c.CheckWritable())
}

// Participant grants a user access to a conversation, and to its task.
type Participant struct {
	ConversationID uuid.UUID `gorm:"primaryKey"`
	UserID         uuid.UUID `gorm:"primaryKey"`
	LastReadAt     time.Time
	IsMuted        bool
	IsArchived     bool
	// IsTask repeats whether the conversation is a task's, for the index of chat lists.
	IsTask bool
}

// ConversationSummary is one participant's own view of a conversation.
type ConversationSummary struct {
	Participant
	WorkspaceID          uuid.UUID
	Kind                 ConversationKind
	ChangedAt            time.Time
	LastMessageAt        *time.Time
	LastMessageID        *uuid.UUID
	LastMessage          *Message `gorm:"-"`
	UnreadCount          int
	FirstUnreadMessageID *uuid.UUID
	HasUnreadMention     bool
	SavedMessageIDs      IDList `gorm:"column:saved_message_ids;type:uuid[]"`
}

// ConversationState is a conversation with one participant's summary of it.
type ConversationState struct {
	Conversation Conversation
	Summary      ConversationSummary
}

// ConversationWriteResult is the outcome of a write to a conversation.
type ConversationWriteResult struct {
	// State is nil when the actor no longer has access.
	State    *ConversationState
	Messages []Message
}

// ConversationChanges is one page of catch-up.
type ConversationChanges struct {
	State    ConversationState
	Messages []Message
	Tasks    []Task
	Docs     []Doc
	SyncedAt time.Time
	HasMore  bool
}
