package store

import (
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// CreateMagicLink inserts link.
func (s *Store) CreateMagicLink(link model.MagicLink) error {
	return s.insert(&link)
}

// UpdateMagicLink writes a locked link.
func (s *Store) UpdateMagicLink(link model.MagicLink) error {
	return s.update(&link)
}

// LockMagicLink returns a link, locked for a change.
func (s *Store) LockMagicLink(linkID uuid.UUID) (model.MagicLink, error) {
	return takeRow[model.MagicLink](s.db.Clauses(forUpdate).Where("id = ?", linkID))
}

// GetMagicLinkByToken returns the link that a token identifies.
func (s *Store) GetMagicLinkByToken(tokenHash string) (model.MagicLink, error) {
	return takeRow[model.MagicLink](s.db.Where("token_hash = ?", tokenHash))
}

// GetMagicLinkByCode returns the newest link for email that has a code.
func (s *Store) GetMagicLinkByCode(email, codeHash string) (model.MagicLink, error) {
	return takeRow[model.MagicLink](s.db.Where("email = ? AND code_hash = ?", email, codeHash).Order("id DESC"))
}

// DeleteMagicLinksByEmail deletes every link for an address.
func (s *Store) DeleteMagicLinksByEmail(email string) error {
	return s.db.Where("email = ?", email).Delete(&model.MagicLink{}).Error
}

// DeleteMagicLinksBefore deletes the links that were created before cutoff.
func (s *Store) DeleteMagicLinksBefore(cutoff time.Time) error {
	return s.db.Where("created_at < ?", cutoff).Delete(&model.MagicLink{}).Error
}

// CreateCodeFailure inserts failure.
func (s *Store) CreateCodeFailure(failure model.CodeFailure) error {
	return s.insert(&failure)
}

// CountCodeFailures counts the wrong codes for email after since.
func (s *Store) CountCodeFailures(email string, since time.Time) (int, error) {
	return countRows(s.db.Model(&model.CodeFailure{}).Where("email = ? AND created_at > ?", email, since))
}

// DeleteCodeFailuresBefore deletes the failures that occurred before cutoff.
func (s *Store) DeleteCodeFailuresBefore(cutoff time.Time) error {
	return s.db.Where("created_at < ?", cutoff).Delete(&model.CodeFailure{}).Error
}
