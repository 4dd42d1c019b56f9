// Package demo fills an empty database with a sample team. It calls the real use cases, with a
// clock that it sets to the time at which each step is supposed to have happened.
package demo

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"math"
	"os"
	"time"

	"baton/server/dev/fakes"
	"baton/server/internal/app"
	"baton/server/internal/service"
)

const (
	userCount = 5
	// scriptTimezone is the timezone of every wall-clock time in the script.
	scriptTimezone = "Europe/Berlin"
)

// LoadOnce creates the demo content unless the database already has an account. usersPath names a
// JSON file with the logins of Lena, Marcus, Priya, Tom and Yuki, in that order.
func LoadOnce(ctx context.Context, options app.Options, usersPath string) error {
	accountCount, err := options.Database.WithContext(ctx).CountUsers()
	if err != nil || accountCount > 0 {
		return err
	}
	logins, err := readLogins(usersPath)
	if err != nil {
		return err
	}
	s, err := newScript(ctx, options)
	if err != nil {
		return err
	}
	s.loadTeam(logins)
	s.loadTaskHistory()
	s.loadCurrentTasks()
	s.loadDirectChats()
	s.loadGroups()
	s.markOlderFeedItemsRead()
	s.loadOtherWorkspaces()
	return s.err
}

func readLogins(path string) ([]service.SignUpInput, error) {
	content, err := os.ReadFile(path) //nolint:gosec // Callers pass a constant path.
	if err != nil {
		return nil, err
	}
	var logins []service.SignUpInput
	if err := json.Unmarshal(content, &logins); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	if len(logins) != userCount {
		return nil, fmt.Errorf("%s must hold %d users: count=%d", path, userCount, len(logins))
	}
	return logins, nil
}

// newScript wires separate use cases, so that the server's own clock, mailer and limits stay untouched.
func newScript(ctx context.Context, options app.Options) (*script, error) {
	location, err := time.LoadLocation(scriptTimezone)
	if err != nil {
		return nil, err
	}
	now := options.Now().In(location)
	clock, mailer := fakes.NewClock(now), fakes.NewMailer(slog.New(slog.DiscardHandler))
	options.Now, options.Mailer = clock.Now, mailer
	options.Config.RateLimits.WriteBurst = math.MaxInt32
	server, err := app.New(options)
	if err != nil {
		return nil, err
	}
	return &script{ctx: ctx, services: server.Services, clock: clock, mailer: mailer, now: now}, nil
}
