package model

import (
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
)

const (
	minPasswordLength    = 8
	maxDisplayNameLength = 60
	// MaxPasswordBytes is the length past which bcrypt ignores its input.
	MaxPasswordBytes = 72
)

// User is an account.
type User struct {
	ID                  uuid.UUID
	Email               string
	DisplayName         string
	SearchText          string
	AvatarKey           *uuid.UUID
	Timezone            string
	IsTimezoneAutomatic bool
	// PasswordHash is empty for an account without a password.
	PasswordHash         string
	EmailVerifiedAt      *time.Time
	NotificationSettings NotificationSettings `gorm:"embedded;embeddedPrefix:notify_"`
	CreatedAt            time.Time
	UpdatedAt            time.Time
	DeletedAt            *time.Time
}

// NotificationSettings holds a user's notification toggles.
type NotificationSettings struct {
	DeadlineReminders bool
	Mentions          bool
	Messages          bool
	TaskUpdates       bool
}

// NewUser returns an unverified account without a password and with every notification on.
func NewUser(email, displayName, timezone string, now time.Time) User {
	user := User{
		ID:                   NewID(),
		Email:                email,
		Timezone:             timezone,
		IsTimezoneAutomatic:  true,
		NotificationSettings: NotificationSettings{DeadlineReminders: true, Mentions: true, Messages: true, TaskUpdates: true},
		CreatedAt:            now,
		UpdatedAt:            now,
	}
	user.SetDisplayName(displayName)
	return user
}

// SetDisplayName sets the name and its search text.
func (u *User) SetDisplayName(displayName string) {
	u.DisplayName = displayName
	u.SearchText = FoldSearchText(displayName)
}

// Erase removes all personal data and marks the account as deleted.
func (u *User) Erase(now time.Time) {
	*u = User{ID: u.ID, Timezone: "UTC", CreatedAt: u.CreatedAt, UpdatedAt: u.UpdatedAt, DeletedAt: &now}
}

// DeriveDisplayName returns the initial name of an account that a magic link creates.
func DeriveDisplayName(email string) string {
	localPart, _, _ := strings.Cut(email, "@")
	return TruncateText(localPart, maxDisplayNameLength)
}

// ValidatePassword refuses a new password of an unsupported length.
func ValidatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return NewFieldError(CodePasswordTooShort, "password", "password must have at least %d characters", minPasswordLength)
	}
	if len(password) > MaxPasswordBytes {
		return NewFieldError(CodePasswordTooLong, "password", "password must have at most %d bytes", MaxPasswordBytes)
	}
	return nil
}
