package service

import (
	"context"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"baton/server/internal/model"
)

// SetPassword sets the password and ends the user's other sessions.
func (s *Accounts) SetPassword(ctx context.Context, command Command, password, currentPassword string) (model.User, error) {
	return runCommand(ctx, s.deps, command, command.Session.UserID, readProfile, func(tx *transaction) (model.User, error) {
		user, err := tx.lockAccount(command.Session)
		if err != nil {
			return user, err
		}
		if user.PasswordHash != "" && !command.Session.CanResetPassword(tx.now) {
			if err := s.checkCurrentPassword(ctx, user, currentPassword); err != nil {
				return user, err
			}
		}
		if user.PasswordHash, err = s.hashPassword(password); err != nil {
			return user, err
		}
		if err := tx.endUserSessions(user.ID, command.Session.ID); err != nil {
			return user, err
		}
		return tx.saveProfile(user)
	})
}

func (s *Accounts) checkCurrentPassword(ctx context.Context, user model.User, password string) error {
	limitKey := "password:" + user.ID.String()
	if err := s.deps.checkRateLimit(ctx, limitKey, s.deps.AddressLimit); err != nil {
		return err
	}
	if !matchesPassword(user, password) {
		return model.NewFieldError(model.CodeWrongPassword, "currentPassword", "currentPassword does not match")
	}
	s.deps.RateLimiter.ResetBucket(ctx, limitKey)
	return nil
}

func (s *Accounts) hashPassword(password string) (string, error) {
	if err := model.ValidatePassword(password); err != nil {
		return "", err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.deps.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func matchesPassword(user model.User, password string) bool {
	return len(password) <= model.MaxPasswordBytes &&
		bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(password)) == nil
}
