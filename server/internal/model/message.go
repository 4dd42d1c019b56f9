package model

import (
	"regexp"
	"time"

	"github.com/google/uuid"
)

// MessageKind is the type of a message's content.
type MessageKind string

// The message kinds.
const (
	MessageText   MessageKind = "text"
	MessageSystem MessageKind = "system"
)

// Message is one entry of a conversation.
type Message struct {
	ID               uuid.UUID
	ConversationID   uuid.UUID
	SenderID         uuid.UUID
	Kind             MessageKind
	Body             string
	SearchText       string
	Mentions         IDList `gorm:"type:uuid[]"`
	AttachmentID     *uuid.UUID
	DocID            *uuid.UUID
	DocTitle         string
	SystemEvent      *SystemEvent `gorm:"serializer:json"`
	ReplyToMessageID *uuid.UUID
	IsForwarded      bool
	CreatedAt        time.Time
	UpdatedAt        time.Time
	EditedAt         *time.Time
	DeletedAt        *time.Time
	Attachment       *Attachment
	ReplyToMessage   *Message
	Reactions        []Reaction
}

var mentionPattern = regexp.MustCompile(`<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>`)

// SetBody sets the body, its search text and its mentions. Only mentionableIDs count as mentions.
func (m *Message) SetBody(body string, mentionableIDs IDList) {
	m.Body = body
	m.SearchText = FoldSearchText(mentionPattern.ReplaceAllString(body, " "))
	m.Mentions = nil
	for _, match := range mentionPattern.FindAllStringSubmatch(body, -1) {
		userID := uuid.MustParse(match[1])
		if mentionableIDs.Contains(userID) && !m.Mentions.Contains(userID) {
			m.Mentions = append(m.Mentions, userID)
		}
	}
}

// ReplaceMentions returns text with each mention written as "@" and a name.
func ReplaceMentions(text string, users RecipientsByID) string {
	return mentionPattern.ReplaceAllStringFunc(text, func(mention string) string {
		return "@" + users.GetDisplayName(uuid.MustParse(mentionPattern.FindStringSubmatch(mention)[1]))
	})
}

// SetAttachment makes the message a voice, video or file message. Search finds a file by its name.
func (m *Message) SetAttachment(attachment Attachment) {
	m.Kind, m.AttachmentID, m.Attachment = MessageKind(attachment.Kind), &attachment.ID, &attachment
	if attachment.Kind == AttachmentFile {
		m.SearchText = FoldSearchText(attachment.FileName)
	}
}

// Erase removes all content and marks the message as deleted.
func (m *Message) Erase(deletedAt time.Time) {
	*m = Message{
		ID:             m.ID,
		ConversationID: m.ConversationID,
		SenderID:       m.SenderID,
		Kind:           m.Kind,
		CreatedAt:      m.CreatedAt,
		DeletedAt:      &deletedAt,
	}
}

// CheckSender refuses a user who did not write the message. A system message has no author.
func (m *Message) CheckSender(userID uuid.UUID) error {
	if m.SenderID != userID || m.Kind == MessageSystem {
		return NewError(CodeNotSender, "user is not the author of the message: messageId=%s", m.ID)
	}
	return nil
}

// CheckEditable refuses a message that has no body to replace.
func (m *Message) CheckEditable() error {
	if m.Kind != MessageText {
		return NewError(CodeInvalidRequest, "only a text message can be edited: kind=%s", m.Kind)
	}
	return m.CheckNotDeleted()
}

// CheckNotDeleted refuses a deleted message.
func (m *Message) CheckNotDeleted() error {
	if m.DeletedAt != nil {
		return NewError(CodeMessageDeleted, "message is deleted: messageId=%s", m.ID)
	}
	return nil
}

// SavedMessage puts a message on one user's list of saved messages.
type SavedMessage struct {
	MessageID      uuid.UUID `gorm:"primaryKey"`
	UserID         uuid.UUID `gorm:"primaryKey"`
	ConversationID uuid.UUID
	// MessageCreatedAt repeats the message's createdAt, by which the list is indexed.
	MessageCreatedAt time.Time
}

// SystemEventType is what a system message reports.
type SystemEventType string

// The system event types.
const (
	SystemTaskCard               SystemEventType = "task_card"
	SystemTaskAssigned           SystemEventType = "task_assigned"
	SystemTaskAccepted           SystemEventType = "task_accepted"
	SystemTaskProgressChanged    SystemEventType = "task_progress_changed"
	SystemTaskCompleted          SystemEventType = "task_completed"
	SystemTaskDeclined           SystemEventType = "task_declined"
	SystemTaskCanceled           SystemEventType = "task_canceled"
	SystemTaskReassigned         SystemEventType = "task_reassigned"
	SystemTaskRenamed            SystemEventType = "task_renamed"
	SystemTaskDescriptionChanged SystemEventType = "task_description_changed"
	SystemTaskDeadlineChanged    SystemEventType = "task_deadline_changed"
	SystemTaskAssigneeRemoved    SystemEventType = "task_assignee_removed"
	SystemWatchersAdded          SystemEventType = "watchers_added"
	SystemWatcherRemoved         SystemEventType = "watcher_removed"
	SystemGroupCreated           SystemEventType = "group_created"
	SystemGroupRenamed           SystemEventType = "group_renamed"
	SystemParticipantsAdded      SystemEventType = "participants_added"
	SystemParticipantRemoved     SystemEventType = "participant_removed"
)

// SystemEvent is the content of a system message. The app renders it in the viewer's timezone.
type SystemEvent struct {
	Type        SystemEventType `json:"type"`
	TaskID      *uuid.UUID      `json:"taskId,omitempty"`
	UserIDs     IDList          `json:"userIds,omitempty"`
	Progress    *int            `json:"progress,omitempty"`
	Text        string          `json:"text,omitempty"`
	DeadlineUTC *time.Time      `json:"deadlineUtc,omitempty"`
}

// MessagePage is a contiguous range of a conversation's history, oldest first.
type MessagePage struct {
	Messages []Message
	Tasks    []Task
	HasOlder bool
	HasNewer bool
	SyncedAt time.Time
}

// MessageResultPage is a page of messages from any conversations, with those conversations.
type MessageResultPage struct {
	Page[Message]
	Conversations []Conversation
}
