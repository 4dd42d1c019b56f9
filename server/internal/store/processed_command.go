package store

import (
	"github.com/google/uuid"

	"baton/server/internal/model"
)

// ClaimCommand records command and reports whether its clientId is new. While another
// transaction holds the same claim, it waits for that transaction's outcome.
func (s *Store) ClaimCommand(command model.ProcessedCommand) (bool, error) {
	return s.insertIfAbsent(&command)
}

// UpdateCommand changes the resource of a claimed command.
func (s *Store) UpdateCommand(command model.ProcessedCommand) error {
	return s.update(&command)
}

// GetCommand returns a recorded command.
func (s *Store) GetCommand(userID, clientID uuid.UUID) (model.ProcessedCommand, error) {
	return takeRow[model.ProcessedCommand](s.db.Where("user_id = ? AND client_id = ?", userID, clientID))
}

// DeleteCommand deletes a recorded command, so that its clientId is new again.
func (s *Store) DeleteCommand(userID, clientID uuid.UUID) error {
	return s.db.Where("user_id = ? AND client_id = ?", userID, clientID).Delete(&model.ProcessedCommand{}).Error
}
