package store

import (
	"github.com/google/uuid"

	"baton/server/internal/model"
)

// LockEmail serializes the transactions that concern an address, which may have no row yet.
func (s *Store) LockEmail(email string) error {
	return s.db.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", email).Error
}

// CreateUserIfAbsent inserts user unless the address has an account, and reports whether it did.
func (s *Store) CreateUserIfAbsent(user model.User) (bool, error) {
	return s.insertIfAbsent(&user)
}

// UpdateUser writes a locked user.
func (s *Store) UpdateUser(user model.User) error {
	return s.update(&user)
}

// GetUser returns a user, deleted or not.
func (s *Store) GetUser(userID uuid.UUID) (model.User, error) {
	return takeRow[model.User](s.db.Where("id = ?", userID))
}

// LockUser returns a user, locked for a change.
func (s *Store) LockUser(userID uuid.UUID) (model.User, error) {
	return takeRow[model.User](s.db.Clauses(forUpdate).Where("id = ?", userID))
}

// GetUserByEmail returns the account of a normalized address.
func (s *Store) GetUserByEmail(email string) (model.User, error) {
	return takeRow[model.User](s.db.Where("email = ? AND deleted_at IS NULL", email))
}

// LockUserByEmail returns the account of a normalized address, locked for a change.
func (s *Store) LockUserByEmail(email string) (model.User, error) {
	return takeRow[model.User](s.db.Clauses(forUpdate).Where("email = ? AND deleted_at IS NULL", email))
}

// ListUserIDsByEmail returns the ids of the accounts that have one of emails.
func (s *Store) ListUserIDsByEmail(emails []string) (model.IDList, error) {
	return pluckIDs(s.db.Model(&model.User{}).Where("email IN ? AND deleted_at IS NULL", emails), "id")
}

// CountUsers counts all accounts, deleted ones included.
func (s *Store) CountUsers() (int, error) {
	return countRows(s.db.Model(&model.User{}))
}
