package service

import "context"

// System holds the use cases that concern the server itself.
type System struct {
	deps *Dependencies
}

// CheckHealth fails if PostgreSQL does not answer.
func (s *System) CheckHealth(ctx context.Context) error {
	return s.deps.Database.Ping(ctx)
}

// MergeSearchIndex does the part of indexing for which a new message does not wait. Search finds
// a message before that too.
func (s *System) MergeSearchIndex(ctx context.Context) error {
	return s.deps.Database.WithContext(ctx).MergeSearchIndex()
}
