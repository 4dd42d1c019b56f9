package store

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm/clause"

	"baton/server/internal/model"
)

const sqlStateForeignKeyViolation = "23503"

// SavePushToken inserts token, or replaces the one of its session. An ended session is not_found.
func (s *Store) SavePushToken(token model.PushToken) error {
	err := s.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == sqlStateForeignKeyViolation {
		return newNotFoundError("sessions")
	}
	return err
}
