package model

import (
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

// Push is one notification for every installation of its recipients.
type Push struct {
	RecipientIDs IDList
	Title        string
	Body         string
	Data         PushTarget
}

// PushTarget is what a tap on a notification opens.
type PushTarget struct {
	ActorID        *uuid.UUID
	ConversationID uuid.UUID
	MessageID      *uuid.UUID
	TaskID         *uuid.UUID
	WorkspaceID    uuid.UUID
}
