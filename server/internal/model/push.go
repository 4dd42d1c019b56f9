package model

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// PushToken identifies the installation behind a session.
type PushToken struct {
	SessionID uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID
	Token     string
	Platform  string
	UpdatedAt time.Time
}

// Recipient is what a notification needs to know about a user whom it addresses or names.
type Recipient struct {
	DisplayName          string
	NotificationSettings NotificationSettings `gorm:"embedded;embeddedPrefix:notify_"`
	// PushSessionIDs holds the user's sessions that have registered a push token.
	PushSessionIDs IDList `gorm:"column:push_session_ids;type:uuid[]"`
}

// RecipientsByID indexes recipients by their user id.
type RecipientsByID map[uuid.UUID]Recipient

// GetDisplayName returns a name that can be shown, also for a deleted or absent user.
func (r RecipientsByID) GetDisplayName(userID uuid.UUID) string {
	return cmp.Or(r[userID].DisplayName, "Teammate")
}

// Push is one notification for every installation of its recipients.
type Push struct {
	RecipientIDs IDList
	// SessionIDs holds the recipients' sessions that have registered a push token.
	SessionIDs IDList
	Title      string
	Body       string
	Data       PushTarget
}

// PushTarget is what a tap on a notification opens.
type PushTarget struct {
	ActorID        *uuid.UUID
	ConversationID uuid.UUID
	MessageID      *uuid.UUID
	TaskID         *uuid.UUID
	WorkspaceID    uuid.UUID
}
