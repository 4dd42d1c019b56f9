package store

import (
	"github.com/google/uuid"

	"baton/server/internal/model"
)

// isInWorkspace tests the conversation_id of the enclosing query. Unlike a join, it cannot make
// PostgreSQL start from a workspace's conversations.
const isInWorkspace = "(SELECT workspace_id FROM conversations WHERE id = conversation_id) = ?"

// GetConversationForUser is GetConversation without the participants other than userID.
func (s *Store) GetConversationForUser(conversationID, userID uuid.UUID) (*model.Conversation, error) {
	var conversation model.Conversation
	err := s.runQueries(
		s.dryRun.Where("id = ?", conversationID).Take(&conversation),
		s.dryRun.Where("conversation_id = ? AND user_id = ?", conversationID, userID).Find(&conversation.Participants))
	return &conversation, err
}
