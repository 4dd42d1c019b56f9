package store

import (
	"gorm.io/gorm/clause"

	"baton/server/internal/model"
)

// SavePushToken inserts token, or replaces the one of its session.
func (s *Store) SavePushToken(token model.PushToken) error {
	return s.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error
}

// ListPushSessionIDs returns the sessions of userIDs that have registered a push token.
func (s *Store) ListPushSessionIDs(userIDs model.IDList) (model.IDList, error) {
	return pluckIDs(s.db.Model(&model.PushToken{}).Where("user_id = ANY(?)", userIDs), "session_id")
}
