package model

import (
	"time"

	"github.com/google/uuid"
)

// MagicLinkLifetime is how long a magic link and its code are valid.
const MagicLinkLifetime = 15 * time.Minute

// passwordResetWindow is how long a session from a magic link may replace an unknown password.
const passwordResetWindow = 15 * time.Minute

// SignInMethod is the proof with which a session was created.
type SignInMethod string

// The sign-in methods.
const (
	SignInSignUp    SignInMethod = "sign_up"
	SignInPassword  SignInMethod = "password"
	SignInMagicLink SignInMethod = "magic_link"
)

// SignIn is a new session with its token, which is not stored.
type SignIn struct {
	Token   string
	Session Session
	User    User
	// IsNameDerived reports that this sign-in created the account, and named it after its address.
	IsNameDerived bool
}

// Session is one signed-in installation.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	TokenHash string
	Method    SignInMethod
	CreatedAt time.Time
}

// CanResetPassword reports whether the session may set a password without the current one.
func (s Session) CanResetPassword(now time.Time) bool {
	return s.Method == SignInMagicLink && now.Sub(s.CreatedAt) < passwordResetWindow
}

// MagicLink is a single-use proof of access to a mailbox, redeemed by its token or its code.
type MagicLink struct {
	ID        uuid.UUID
	Email     string
	TokenHash string
	CodeHash  string
	CreatedAt time.Time
	UsedAt    *time.Time
}

// CheckUsable refuses a link that was consumed or has expired.
func (l MagicLink) CheckUsable(now time.Time) error {
	if l.UsedAt != nil {
		return NewError(CodeLinkUsed, "magic link was already consumed")
	}
	if now.Sub(l.CreatedAt) >= MagicLinkLifetime {
		return NewError(CodeLinkExpired, "magic link has expired: lifetime=%s", MagicLinkLifetime)
	}
	return nil
}

// CodeFailure records one wrong magic-link code for an address.
type CodeFailure struct {
	ID        uuid.UUID
	Email     string
	CreatedAt time.Time
}

// ProcessedCommand records a committed write, so that a repeated clientId is detected.
type ProcessedCommand struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	ClientID   uuid.UUID `gorm:"primaryKey"`
	ResourceID uuid.UUID
}
