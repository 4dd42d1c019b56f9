package store

import (
	"errors"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// ErrDuplicateCommand fails a transaction that claimed a clientId which is already recorded.
var ErrDuplicateCommand = errors.New("clientId is already recorded")

// ClaimCommands records commands. If a clientId is not new, no later statement runs and the
// transaction fails with ErrDuplicateCommand. While another transaction holds the same claim,
// PostgreSQL waits for that transaction's outcome.
func (s *Store) ClaimCommands(commands ...model.ProcessedCommand) error {
	return s.insert(&commands)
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
