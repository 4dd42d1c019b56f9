package store

import (
	"github.com/google/uuid"

	"baton/server/internal/model"
)

// CreateSavedMessage inserts saved unless it exists.
func (s *Store) CreateSavedMessage(saved model.SavedMessage) error {
	_, err := s.insertIfAbsent(&saved)
	return err
}

// DeleteSavedMessage deletes saved if it exists.
func (s *Store) DeleteSavedMessage(saved model.SavedMessage) error {
	return s.db.Delete(&saved).Error
}

// DeleteSavedMessages removes a message from everyone's saved messages, and returns who had saved it.
func (s *Store) DeleteSavedMessages(messageID uuid.UUID) (model.IDList, error) {
	return pluckIDs(s.db.Raw("DELETE FROM saved_messages WHERE message_id = ? RETURNING user_id", messageID), "user_id")
}

// ListSavedMessages returns a page of the messages that a user saved, newest message first.
func (s *Store) ListSavedMessages(workspaceID, userID uuid.UUID, page model.PageRequest) (model.Page[model.Message], error) {
	saved := s.db.Table("saved_messages").Select("message_id").Where("user_id = ? AND "+isInWorkspace, userID, workspaceID)
	return s.findMessagePageByID(orderNewestFirst(saved, "message_created_at", "message_id", page.After), page)
}
