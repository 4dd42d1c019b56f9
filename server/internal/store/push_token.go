package store

import (
	"gorm.io/gorm/clause"

	"baton/server/internal/model"
)

// SavePushToken inserts token, or replaces the one of its session.
func (s *Store) SavePushToken(token model.PushToken) error {
	return s.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error
}
