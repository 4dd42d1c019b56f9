package apitest

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/dev/fakes"
	"baton/server/internal/app"
	"baton/server/internal/model"
	"baton/server/internal/openapi"
)

const afterUnreadDelay = 15*time.Minute + time.Second

func sendMention(team testTeam) openapi.Message {
	return team.ana.sendText(team.ana.createDirectChat(team.ben), team.ben.formatMention()+" check this")
}

func TestAssignmentIsEmailedOnceAfter15Minutes(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben)

	team.scanAt(14 * time.Minute)
	assert.Empty(t, team.ben.listNotificationEmails())
	team.scanAt(afterUnreadDelay)
	team.scanAt(time.Hour)

	assert.Equal(t, []string{assignmentPushText}, team.ben.listNotificationSubjects())
}

func TestUnreadItemsShareOneEmail(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben)
	team.clock.Advance(5 * time.Minute)
	sendMention(team)

	team.scanAt(afterUnreadDelay)
	team.scanAt(time.Hour)

	require.Equal(t, []string{"2 updates are waiting in Baton"}, team.ben.listNotificationSubjects())
	assert.Contains(t, team.ben.listNotificationEmails()[0].Text, assignmentPushText+"\n\nAna · Ana mentioned you: @Ben check this")
}

func TestMentionIsNotEmailedAfter(t *testing.T) {
	t.Parallel()
	for name, change := range map[string]func(testTeam, openapi.Message){
		"reading the message":  func(team testTeam, message openapi.Message) { team.ben.markRead(message) },
		"deleting the message": func(team testTeam, message openapi.Message) { team.ana.deleteMessage(message).requireSuccess() },
		"turning mentions off": func(team testTeam, _ openapi.Message) { team.ben.disableNotifications("mentions") },
		"removing the member":  func(team testTeam, _ openapi.Message) { team.ana.removeMember(team.ben).requireSuccess() },
		"reading the feed": func(team testTeam, message openapi.Message) {
			team.ben.post(team.ben.formatWorkspacePath("/feed/read"), object{"createdUntil": message.CreatedAt}).requireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			team := createTestTeam(t)
			change(team, sendMention(team))

			team.scanAt(afterUnreadDelay)

			assert.Empty(t, team.ben.listNotificationEmails())
		})
	}
}

func TestAcceptedAssignmentIsNotEmailed(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ben.performAction(team.ana.createTask(team.ben), "accept").requireSuccess()

	team.scanAt(afterUnreadDelay)

	assert.Empty(t, team.ben.listNotificationEmails())
}

func TestUnverifiedAddressGetsNoEmail(t *testing.T) {
	t.Parallel()
	server := startTestServer(t)
	user := server.createUnverifiedUser("Ada").createWorkspace("Ops")
	user.createTask(user, buildDeadline(2*time.Hour))

	server.scanAt(time.Hour)

	assert.Equal(t, []string{"Due in 1 hour"}, user.listReminderBodies())
	assert.Empty(t, user.listNotificationEmails())
}

type failingMailer struct{}

func (failingMailer) SendEmails(context.Context, []model.Email) error {
	return errors.New("SMTP server is unreachable")
}

func TestFailedEmailIsRetriedWithoutRepeatingThePush(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ben.createTask(team.ben, buildDeadline(2*time.Hour))
	failingServer := team.startSibling(func(options *app.Options) { options.Mailer, options.Jobs = failingMailer{}, &fakes.JobQueue{} })
	failingServer.scanAt(time.Hour)

	team.scanAt(time.Hour + time.Minute)

	assert.Equal(t, []string{"Draft brief · Due in 1 hour"}, team.ben.listNotificationSubjects())
	assert.Equal(t, []string{"Due in 1 hour"}, team.ben.listReminderBodies())
}
