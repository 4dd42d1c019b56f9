package store

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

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

// LookUpSession is Store.GetSessionByTokenHash outside a transaction. Concurrent calls share a query.
func (d *Database) LookUpSession(tokenHash string) (model.Session, error) {
	sessions, err := d.sessionLookups.Submit(tokenHash)
	if err != nil {
		return model.Session{}, err
	}
	index := slices.IndexFunc(sessions, func(session model.Session) bool { return session.TokenHash == tokenHash })
	if index < 0 {
		d.recentSessions.Remove(tokenHash)
		return model.Session{}, newNotFoundError("sessions")
	}
	d.recentSessions.Add(tokenHash, sessions[index])
	return sessions[index], nil
}

// GetRecentSession returns what LookUpSession last found. That session may have ended since.
func (d *Database) GetRecentSession(tokenHash string) (model.Session, bool) {
	return d.recentSessions.Get(tokenHash)
}

// RequireSessions makes the transaction's next query fail with not_found if one of sessionIDs has ended.
func (s *Store) RequireSessions(sessionIDs model.IDList) {
	const query = "SELECT bool_and(EXISTS (SELECT FROM sessions WHERE id = required_id OFFSET 0)) FROM unnest((SELECT $1::uuid[])) AS required_id"
	s.pipeline.batch.Queue(query, sessionIDs).QueryRow(func(row pgx.Row) error {
		var allExist bool
		if err := row.Scan(&allExist); err != nil || allExist {
			return err
		}
		return newNotFoundError("sessions")
	})
}

func (d *Database) listSessionsByTokenHash(ctx context.Context, tokenHashes []string) ([]model.Session, error) {
	// The first subquery hides the number of hashes, for which PostgreSQL would plan each execution anew.
	return findRows[model.Session](d.WithContext(ctx).db.Raw(`
		SELECT sessions.* FROM unnest((SELECT string_to_array(?, ','))) AS hash,
			LATERAL (SELECT * FROM sessions WHERE token_hash = hash LIMIT 1) AS sessions`, strings.Join(tokenHashes, ",")))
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
