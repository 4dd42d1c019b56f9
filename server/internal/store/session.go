package store

import (
	"github.com/google/uuid"

	"baton/server/internal/model"
)

// CreateSession inserts session.
func (s *Store) CreateSession(session model.Session) error {
	return s.insert(&session)
}

// GetSessionByTokenHash returns the session that a token identifies.
func (s *Store) GetSessionByTokenHash(tokenHash string) (model.Session, error) {
	return takeRow[model.Session](s.db.Where("token_hash = ?", tokenHash))
}

// ListSessionIDs returns the ids of a user's sessions.
func (s *Store) ListSessionIDs(userID uuid.UUID) (model.IDList, error) {
	return pluckIDs(s.db.Model(&model.Session{}).Where("user_id = ?", userID), "id")
}

// FilterMissingSessionIDs returns those of sessionIDs that do not exist.
func (s *Store) FilterMissingSessionIDs(sessionIDs model.IDList) (model.IDList, error) {
	return pluckIDs(s.db.Table("unnest(?::uuid[]) AS candidates (id)", sessionIDs).
		Where("NOT EXISTS (SELECT FROM sessions WHERE sessions.id = candidates.id)"), "id")
}

// DeleteSessions deletes sessions by id.
func (s *Store) DeleteSessions(sessionIDs model.IDList) error {
	return s.db.Where("id = ANY(?)", sessionIDs).Delete(&model.Session{}).Error
}
