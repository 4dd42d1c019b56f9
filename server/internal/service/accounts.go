package service

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

var (
	errUnauthenticated    = model.NewError(model.CodeUnauthenticated, "session token is missing, unknown or revoked")
	errInvalidCredentials = model.NewError(model.CodeInvalidCredentials, "email and password do not match an account")
)

// Accounts holds the use cases of sessions, magic links and profiles.
type Accounts struct {
	deps *Dependencies
}

// SignUpInput is the content of the sign-up form.
type SignUpInput struct {
	DisplayName string
	Email       string
	Password    string
	Timezone    string
}

// Authenticate returns the session that token identifies.
func (s *Accounts) Authenticate(token string) (model.Session, error) {
	session, err := s.deps.Database.LookUpSession(hashToken(token))
	return session, replaceNotFound(err, errUnauthenticated)
}

// IdentifySender is Authenticate without a query, if this server has seen token recently. The
// session may have ended, so it is only for SendMessage, which checks that in its transaction.
func (s *Accounts) IdentifySender(token string) (model.Session, error) {
	if session, ok := s.deps.Database.GetRecentSession(hashToken(token)); ok {
		return session, nil
	}
	return s.Authenticate(token)
}

// FilterEndedSessions returns those of sessionIDs that have ended.
func (s *Accounts) FilterEndedSessions(ctx context.Context, sessionIDs model.IDList) (model.IDList, error) {
	return s.deps.Database.WithContext(ctx).FilterMissingSessionIDs(sessionIDs)
}

// CheckIPLimit counts one sign-up or sign-in request of clientIP.
func (s *Accounts) CheckIPLimit(ctx context.Context, clientIP string) error {
	return s.deps.checkRateLimit(ctx, "ip:"+clientIP, s.deps.IPLimit)
}

// SignUp creates an unverified account and its first session.
func (s *Accounts) SignUp(ctx context.Context, input SignUpInput) (signIn model.SignIn, err error) {
	displayName, err := model.NormalizeLine("displayName", input.DisplayName)
	if err != nil {
		return signIn, err
	}
	email, err := model.NormalizeEmail("email", input.Email)
	if err != nil {
		return signIn, err
	}
	if err := model.ValidateTimezone("timezone", input.Timezone); err != nil {
		return signIn, err
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return signIn, err
	}
	err = s.deps.runTransaction(ctx, func(tx *transaction) error {
		user := model.NewUser(email, displayName, input.Timezone, tx.now)
		user.PasswordHash = passwordHash
		isCreated, err := tx.store.CreateUserIfAbsent(user)
		if err != nil {
			return err
		}
		if !isCreated {
			return model.NewFieldError(model.CodeEmailTaken, "email", "email already has an account")
		}
		signIn, err = tx.createSession(user, model.SignInSignUp)
		return err
	})
	return signIn, err
}

// LogIn creates a session from a password.
func (s *Accounts) LogIn(ctx context.Context, email, password string) (signIn model.SignIn, err error) {
	email, err = model.NormalizeEmail("email", email)
	if err != nil {
		return signIn, err
	}
	// The attempt is counted before its outcome is known, so parallel attempts cannot exceed the limit.
	limitKey := "login:" + email
	if err := s.deps.checkRateLimit(ctx, limitKey, s.deps.AddressLimit); err != nil {
		return signIn, err
	}
	// bcrypt runs outside the transaction, so that it occupies no connection.
	matchedUser, err := s.deps.Database.WithContext(ctx).GetUserByEmail(email)
	if err != nil {
		return signIn, replaceNotFound(err, errInvalidCredentials)
	}
	if !matchesPassword(matchedUser, password) {
		return signIn, errInvalidCredentials
	}
	s.deps.RateLimiter.ResetBucket(ctx, limitKey)

	err = s.deps.runTransaction(ctx, func(tx *transaction) error {
		user, err := tx.store.LockUser(matchedUser.ID)
		if err != nil {
			return err
		}
		if user.PasswordHash != matchedUser.PasswordHash {
			return errInvalidCredentials
		}
		signIn, err = tx.createSession(user, model.SignInPassword)
		return err
	})
	return signIn, err
}

// LogOut ends the command's session.
func (s *Accounts) LogOut(ctx context.Context, command Command) error {
	return runCommandWithoutResult(ctx, s.deps, command, command.Session.ID, func(tx *transaction) error {
		return tx.endSessions(model.IDList{command.Session.ID})
	})
}

// hashToken returns the stored form of a random token.
func hashToken(token string) string {
	hash := sha256.Sum256([]byte(token))
	return hex.EncodeToString(hash[:])
}

func (tx *transaction) createSession(user model.User, method model.SignInMethod) (model.SignIn, error) {
	token := rand.Text()
	session := model.Session{ID: model.NewID(), UserID: user.ID, TokenHash: hashToken(token), Method: method, CreatedAt: tx.now}
	return model.SignIn{Token: token, Session: session, User: user}, tx.store.CreateSession(session)
}

// lockAccount locks the session's user, and refuses a session that was revoked in the meantime.
func (tx *transaction) lockAccount(session model.Session) (model.User, error) {
	user, err := tx.store.LockUser(session.UserID)
	if err != nil {
		return user, err
	}
	_, err = tx.store.GetSessionByTokenHash(session.TokenHash)
	return user, replaceNotFound(err, errUnauthenticated)
}

// endUserSessions ends every session of a locked user but keptSessionIDs.
func (tx *transaction) endUserSessions(userID uuid.UUID, keptSessionIDs ...uuid.UUID) error {
	sessionIDs, err := tx.store.ListSessionIDs(userID)
	if err != nil {
		return err
	}
	return tx.endSessions(sessionIDs.Exclude(keptSessionIDs...))
}

func (tx *transaction) endSessions(sessionIDs model.IDList) error {
	tx.endedSessionIDs = append(tx.endedSessionIDs, sessionIDs...)
	return tx.store.DeleteSessions(sessionIDs)
}
