package service

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

const (
	codeValueCount    = 1_000_000
	maxCodeFailures   = 10
	codeFailureWindow = 24 * time.Hour
	// magicLinkRetention is how long an old link is reported as expired or used, not as invalid.
	magicLinkRetention = 7 * 24 * time.Hour
)

var errLinkInvalid = model.NewFieldError(model.CodeLinkInvalid, "token", "token does not match a magic link")

// MagicLinkProof is either the Token of a link, or an Email with its Code.
type MagicLinkProof struct {
	Token string
	Email string
	Code  string
}

// RequestMagicLink emails a link and a code, whether or not the address has an account.
func (s *Accounts) RequestMagicLink(ctx context.Context, email string) error {
	email, err := model.NormalizeEmail("email", email)
	if err != nil {
		return err
	}
	if err := s.deps.checkRateLimit(ctx, "magic:"+email, s.deps.AddressLimit); err != nil {
		return err
	}
	codeValue, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	token, code := rand.Text(), fmt.Sprintf("%06d", codeValue)
	return s.deps.runTransaction(ctx, func(tx *transaction) error {
		if err := tx.store.DeleteMagicLinksBefore(tx.now.Add(-magicLinkRetention)); err != nil {
			return err
		}
		if err := tx.store.DeleteCodeFailuresBefore(tx.now.Add(-codeFailureWindow)); err != nil {
			return err
		}
		tx.emails = append(tx.emails, buildMagicLinkEmail(email, s.deps.PublicURL, token, code))
		return tx.store.CreateMagicLink(model.MagicLink{
			ID:        model.NewID(),
			Email:     email,
			TokenHash: hashToken(token),
			CodeHash:  s.hashCode(email, code),
			CreatedAt: tx.now,
		})
	})
}

// VerifyMagicLink consumes a link and creates a session, and an account if the address has none.
func (s *Accounts) VerifyMagicLink(ctx context.Context, proof MagicLinkProof, timezone string) (signIn model.SignIn, err error) {
	if err := model.ValidateTimezone("timezone", timezone); err != nil {
		return signIn, err
	}
	link, err := s.findMagicLink(ctx, proof)
	if err != nil {
		return signIn, err
	}
	err = s.deps.runTransaction(ctx, func(tx *transaction) error {
		isCreated, err := tx.store.CreateUserIfAbsent(model.NewUser(link.Email, model.DeriveDisplayName(link.Email), timezone, tx.now))
		if err != nil {
			return err
		}
		user, err := tx.store.LockUserByEmail(link.Email)
		if err != nil {
			return err
		}
		if user, err = tx.markVerified(user, model.Session{}); err != nil {
			return err
		}
		if err := tx.consumeMagicLink(link.ID); err != nil {
			return err
		}
		signIn, err = tx.createSession(user, model.SignInMagicLink)
		signIn.IsNameDerived = isCreated
		return err
	})
	return signIn, err
}

// VerifyEmail consumes a link for the user's own address, by its token or else its code.
func (s *Accounts) VerifyEmail(ctx context.Context, command Command, token, code string) (model.User, error) {
	profile, err := s.GetProfile(ctx, command.Session.UserID)
	if err != nil {
		return profile, err
	}
	link, err := s.findMagicLink(ctx, MagicLinkProof{Token: token, Email: profile.Email, Code: code})
	if err != nil {
		return profile, err
	}
	if link.Email != profile.Email {
		return profile, errLinkInvalid
	}
	return runCommand(ctx, s.deps, command, profile.ID, readProfile, func(tx *transaction) (model.User, error) {
		user, err := tx.lockAccount(command.Session)
		if err != nil {
			return user, err
		}
		if err := tx.consumeMagicLink(link.ID); err != nil {
			return user, err
		}
		return tx.markVerified(user, command.Session)
	})
}

// markVerified records that a locked user's address was proven in session, which is the zero value
// during a sign-in. Anyone could have registered an unverified account, so unless session did,
// the password and the other sessions are revoked.
func (tx *transaction) markVerified(user model.User, session model.Session) (model.User, error) {
	if user.EmailVerifiedAt != nil {
		return user, nil
	}
	if session.Method != model.SignInSignUp {
		user.PasswordHash = ""
		if err := tx.endUserSessions(user.ID, session.ID); err != nil {
			return user, err
		}
	}
	user.EmailVerifiedAt = new(tx.now)
	return tx.saveProfile(user)
}

func (tx *transaction) consumeMagicLink(linkID uuid.UUID) error {
	link, err := tx.store.LockMagicLink(linkID)
	if err != nil {
		return replaceNotFound(err, errLinkInvalid)
	}
	if err := link.CheckUsable(tx.now); err != nil {
		return err
	}
	link.UsedAt = new(tx.now)
	return tx.store.UpdateMagicLink(link)
}

// findMagicLink returns the link that proof identifies, usable or not.
func (s *Accounts) findMagicLink(ctx context.Context, proof MagicLinkProof) (model.MagicLink, error) {
	if proof.Token != "" {
		link, err := s.deps.Database.WithContext(ctx).GetMagicLinkByToken(hashToken(proof.Token))
		return link, replaceNotFound(err, errLinkInvalid)
	}
	if proof.Code == "" {
		return model.MagicLink{}, model.NewFieldError(model.CodeInvalidRequest, "code", "either token or code is required")
	}
	email, err := model.NormalizeEmail("email", proof.Email)
	if err != nil {
		return model.MagicLink{}, err
	}
	return s.findMagicLinkByCode(ctx, email, proof.Code)
}

// findMagicLinkByCode has its own transaction, because a wrong code must be counted although it is refused.
func (s *Accounts) findMagicLinkByCode(ctx context.Context, email, code string) (link model.MagicLink, err error) {
	var isWrongCode bool
	err = s.deps.runTransaction(ctx, func(tx *transaction) error {
		if err := tx.store.LockEmail(email); err != nil {
			return err
		}
		failureCount, err := tx.store.CountCodeFailures(email, tx.now.Add(-codeFailureWindow))
		if err != nil {
			return err
		}
		if failureCount >= maxCodeFailures {
			return model.NewFieldError(model.CodeCodeAttemptsExceeded, "code", "too many wrong codes: count=%d window=%s", failureCount, codeFailureWindow)
		}
		link, err = tx.store.GetMagicLinkByCode(email, s.hashCode(email, code))
		if isWrongCode = model.HasCode(err, model.CodeNotFound); isWrongCode {
			return tx.store.CreateCodeFailure(model.CodeFailure{ID: model.NewID(), Email: email, CreatedAt: tx.now})
		}
		return err
	})
	if err == nil && isWrongCode {
		return link, model.NewFieldError(model.CodeWrongCode, "code", "code does not match a magic link of the address")
	}
	return link, err
}

// hashCode is keyed, because six digits are trivial to recover from a plain hash. It ignores
// separators and accepts full-width digits.
func (s *Accounts) hashCode(email, code string) string {
	digitGroups := strings.FieldsFunc(model.FoldSearchText(code), func(r rune) bool { return !unicode.IsDigit(r) })
	mac := hmac.New(sha256.New, []byte(s.deps.SecretKey))
	mac.Write([]byte("magic-code:" + email + ":" + strings.Join(digitGroups, "")))
	return hex.EncodeToString(mac.Sum(nil))
}
