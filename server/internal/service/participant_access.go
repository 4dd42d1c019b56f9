package service

import (
	"time"

	"github.com/google/uuid"

	"baton/server/internal/store"
)

// requireParticipant is requireConversation for a read that needs no list of participants, which
// can have 500 rows. It returns the conversation's changedAt.
func requireParticipant(db *store.Store, userID, conversationID uuid.UUID) (time.Time, error) {
	conversation, err := db.GetConversationForUser(conversationID, userID)
	if err != nil {
		return time.Time{}, err
	}
	return conversation.ChangedAt, conversation.CheckParticipant(userID)
}
