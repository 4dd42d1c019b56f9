package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"baton/server/internal/model"
)

// CreateReaction inserts reaction.
func (s *Store) CreateReaction(reaction model.Reaction) error {
	return s.insert(&reaction)
}

// DeleteReaction deletes reaction.
func (s *Store) DeleteReaction(reaction model.Reaction) error {
	return s.db.Delete(&reaction).Error
}

// DeleteReactions deletes every reaction to a message.
func (s *Store) DeleteReactions(messageID uuid.UUID) error {
	return s.db.Where("message_id = ?", messageID).Delete(&model.Reaction{}).Error
}

// ListReactions returns the reactions to a message, oldest first.
func (s *Store) ListReactions(messageID uuid.UUID) ([]model.Reaction, error) {
	return findRows[model.Reaction](orderReactions(s.db.Where("message_id = ?", messageID)))
}

func orderReactions(query *gorm.DB) *gorm.DB {
	return query.Order("created_at")
}
