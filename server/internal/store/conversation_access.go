package store

import (
	"github.com/google/uuid"

	"baton/server/internal/model"
)

// GetConversationForUser is GetConversation without the participants other than userID.
func (s *Store) GetConversationForUser(conversationID, userID uuid.UUID) (*model.Conversation, error) {
	var conversation model.Conversation
	err := s.runQueries(
		s.dryRun.Where("id = ?", conversationID).Take(&conversation),
		s.dryRun.Where("conversation_id = ? AND user_id = ?", conversationID, userID).Find(&conversation.Participants))
	return &conversation, err
}
