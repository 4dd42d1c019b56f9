package model

import (
	"time"

	"github.com/google/uuid"
)

// EventName is a key of the contract's ServerEvents schema.
type EventName string

// The event names, each with the type of its payload.
const (
	EventMessageNew          EventName = "message:new"          // Message
	EventMessageState        EventName = "message:state"        // Message
	EventTaskUpdated         EventName = "task:updated"         // Task
	EventFeedNew             EventName = "feed:new"             // FeedItem
	EventFeedRead            EventName = "feed:read"            // FeedRead
	EventDocUpdated          EventName = "doc:updated"          // Doc
	EventTyping              EventName = "typing"               // Typing
	EventConversationUpdated EventName = "conversation:updated" // Conversation
	EventConversationRemoved EventName = "conversation:removed" // ConversationReference
	EventSummaryUpdated      EventName = "summary:updated"      // ConversationSummary
	EventParticipantRead     EventName = "participant:read"     // ReadReceipt
	EventMemberUpdated       EventName = "member:updated"       // Membership
	EventProfileUpdated      EventName = "profile:updated"      // User
	EventWorkspaceUpdated    EventName = "workspace:updated"    // WorkspaceReference
	EventWorkspaceRemoved    EventName = "workspace:removed"    // WorkspaceReference
	EventNotificationNew     EventName = "notification:new"     // Push
)

// Event is a realtime message for every connected device of its recipients.
type Event struct {
	Name         EventName
	RecipientIDs IDList
	// RoomID, if set, restricts delivery to the recipients' sockets that joined that conversation.
	RoomID *uuid.UUID
	// SessionIDs, if set, restricts delivery to the recipients' sockets of those sessions.
	SessionIDs IDList
	Payload    any
}

// ConversationReference identifies the conversation that an event concerns.
type ConversationReference struct {
	ConversationID uuid.UUID
}

// WorkspaceReference identifies the workspace that an event concerns.
type WorkspaceReference struct {
	WorkspaceID uuid.UUID
}

// Typing reports that a participant is writing a message.
type Typing struct {
	ConversationID uuid.UUID
	UserID         uuid.UUID
}

// ReadReceipt reports a participant's new lastReadAt.
type ReadReceipt struct {
	ConversationID uuid.UUID
	UserID         uuid.UUID
	LastReadAt     time.Time
}

// FeedRead reports that a user marked feed items as read.
type FeedRead struct {
	FeedSelection
	ReadAt time.Time
}
