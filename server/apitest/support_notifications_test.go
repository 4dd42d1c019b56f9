package apitest

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/dev/fakes"
	"baton/server/internal/app"
	"baton/server/internal/model"
)

const pollInterval = 10 * time.Millisecond

// scanAt sets the clock to offset after startTime and runs the scan for due notifications.
func (s *testServer) scanAt(offset time.Duration) {
	s.t.Helper()
	s.clock.Set(startTime.Add(offset))
	require.NoError(s.t, s.app.Services.Notifications.EnqueueDueDeliveries(s.t.Context()))
}

// listPushTexts returns the pushes that the recording gateway received for the user, as "title · body".
func (u *testUser) listPushTexts() []string {
	return mapList(u.server.pushes.ListPushes(u.id), func(push model.Push) string { return push.Title + " · " + push.Body })
}

func (u *testUser) listReminderBodies() (bodies []string) {
	for _, push := range u.server.pushes.ListPushes(u.id) {
		if push.Data.ActorID == nil {
			bodies = append(bodies, push.Body)
		}
	}
	return bodies
}

func (u *testUser) listNotificationEmails() (emails []fakes.SentEmail) {
	for _, email := range u.server.mailer.ListEmails(u.email) {
		if strings.HasPrefix(email.Text, "Waiting for you") {
			emails = append(emails, email)
		}
	}
	return emails
}

func (u *testUser) listNotificationSubjects() []string {
	return mapList(u.listNotificationEmails(), func(email fakes.SentEmail) string { return email.Subject })
}

func (u *testUser) disableNotifications(toggle string) {
	u.t.Helper()
	settings := object{"taskUpdates": true, "deadlineReminders": true, "mentions": true, "messages": true, toggle: false}
	u.patch("/me", object{"notificationSettings": settings}).requireSuccess()
}

// startRedisServer is startTestServer on the Redis at REDIS_URL, under a prefix of its own.
func startRedisServer(t *testing.T, overrides ...func(*app.Options)) *testServer {
	t.Helper()
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		t.Skip("REDIS_URL is not set")
	}
	return startTestServer(t, append(overrides, func(options *app.Options) {
		options.Config.RedisURL, options.Config.RedisPrefix = redisURL, "baton-test-"+uuid.NewString()
		require.NoError(t, options.UseRedis())
		t.Cleanup(func() { assert.NoError(t, options.Redis.Close()) })
	})...)
}

// startSibling starts another server with the same database, Redis and fakes.
func (s *testServer) startSibling(overrides ...func(*app.Options)) *testServer {
	s.t.Helper()
	sibling := &testServer{
		t: s.t, httpClient: &http.Client{Transport: &http.Transport{}},
		options: s.options, connection: s.connection, clock: s.clock, mailer: s.mailer, pushes: s.pushes,
	}
	for _, override := range overrides {
		override(&sibling.options)
	}
	sibling.startServing()
	return sibling
}

// startSubscribedSibling is startSibling, and returns once both servers listen to Redis.
func (s *testServer) startSubscribedSibling() *testServer {
	s.t.Helper()
	sibling := s.startSibling()
	channel := s.options.Config.RedisPrefix + ":events"
	waitUntil(s.t, func() bool { return s.options.Redis.PubSubNumSub(s.t.Context(), channel).Val()[channel] == 2 })
	return sibling
}

// connectTo returns the same session as a client of server.
func (u *testUser) connectTo(server *testServer) *testUser {
	moved := *u
	moved.server = server
	return &moved
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, socketTimeout, pollInterval)
}

// waitForPayload returns the payload of the next event called name.
func waitForPayload[T any](s *testSocket, name string) T {
	s.t.Helper()
	var payloads []T
	waitUntil(s.t, func() bool {
		payloads = takePayloads[T](s, name)
		return len(payloads) > 0
	})
	return payloads[0]
}
