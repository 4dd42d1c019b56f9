package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/dev/fakes"
	"baton/server/internal/app"
)

func TestRemindersGoToTheAssignee24HoursAnd1HourBeforeTheDeadline(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben, buildDeadline(48*time.Hour))

	team.scanAt(24*time.Hour - time.Second)
	assert.Empty(t, team.ben.listReminderBodies())
	for _, offset := range []time.Duration{24 * time.Hour, 30 * time.Hour, 47 * time.Hour, 49 * time.Hour} {
		team.scanAt(offset)
	}

	assert.Equal(t, []string{"Due in 24 hours", "Due in 1 hour"}, team.ben.listReminderBodies())
	assert.Empty(t, team.ana.listReminderBodies())
}

func TestReminderIsAlsoEmailed(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ben.createTask(team.ben, buildDeadline(3*time.Hour))

	team.scanAt(2 * time.Hour)

	assert.Equal(t, []string{"Draft brief · Due in 1 hour"}, team.ben.listNotificationSubjects())
	assert.Equal(t, publicURL+"/open/tasks/"+task.ID.String(), team.ben.listNotificationEmails()[0].Link)
}

func TestReminderWhoseTimeHadPassedIsSkipped(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben, buildDeadline(30*time.Minute))

	team.scanAt(time.Minute)

	assert.Empty(t, team.ben.listReminderBodies())
}

func TestFinishedTaskGetsNoReminder(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createCompletedTask(team.ben, buildDeadline(2*time.Hour))

	team.scanAt(time.Hour)

	assert.Empty(t, team.ben.listReminderBodies())
}

func TestChangingTheDeadlineMovesTheReminder(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildDeadline(2*time.Hour))
	team.ana.updateTask(task, buildDeadline(5*time.Hour)).requireSuccess()

	team.scanAt(time.Hour)
	assert.Empty(t, team.ben.listReminderBodies())
	team.scanAt(4 * time.Hour)

	assert.Equal(t, []string{"Due in 1 hour"}, team.ben.listReminderBodies())
}

func TestRestoringADeadlineDoesNotDoubleTheReminder(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildDeadline(2*time.Hour))
	team.ana.updateTask(task, buildDeadline(5*time.Hour)).requireSuccess()
	team.ana.updateTask(task, buildDeadline(2*time.Hour)).requireSuccess()

	team.scanAt(time.Hour)
	team.scanAt(4 * time.Hour)

	assert.Equal(t, []string{"Due in 1 hour"}, team.ben.listReminderBodies())
}

func TestReassigningMovesTheReminder(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildDeadline(2*time.Hour))
	team.ana.reassignTask(task, team.cai).requireSuccess()

	team.scanAt(time.Hour)

	assert.Empty(t, team.ben.listReminderBodies())
	assert.Equal(t, []string{"Due in 1 hour"}, team.cai.listReminderBodies())
}

func TestChangeThatKeepsDeadlineAndAssigneePlansNoReminder(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildDeadline(2*time.Hour))
	require.Len(t, team.queryText("DELETE FROM notifications WHERE deadline_utc IS NOT NULL RETURNING channel"), 2)

	team.ana.updateTask(task, object{"title": "Final brief"}).requireSuccess()

	assert.Empty(t, team.queryText("SELECT channel FROM notifications WHERE deadline_utc IS NOT NULL"))
}

func TestReassigningToTheAssigneeWhoDeclinedKeepsTheReminder(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildDeadline(2*time.Hour))
	team.ben.performAction(task, "decline", object{"reason": "Busy"}).requireSuccess()
	team.ana.reassignTask(task, team.ben).requireSuccess()

	team.scanAt(time.Hour)

	assert.Equal(t, []string{"Due in 1 hour"}, team.ben.listReminderBodies())
}

func TestRemindersThatFellDueDuringAnOutageArriveAsOneAfterARestart(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben, buildDeadline(48*time.Hour))

	restarted := team.startSibling(func(options *app.Options) { options.Jobs = &fakes.JobQueue{} })
	restarted.scanAt(47*time.Hour + 30*time.Minute)

	assert.Equal(t, []string{"Due in 30 minutes"}, team.ben.listReminderBodies())
}

func TestReminderIsDeliveredOnceThroughAsynqWithTwoServers(t *testing.T) {
	t.Parallel()
	server := startRedisServer(t)
	sibling := server.startSibling()
	user := server.createAdmin("Ada", "Ops")
	user.createTask(user, buildDeadline(2*time.Hour))

	server.scanAt(time.Hour)
	sibling.scanAt(time.Hour)
	waitUntil(t, func() bool { return len(server.queryText("SELECT id::text FROM notifications")) == 0 })

	assert.Equal(t, []string{"Due in 1 hour"}, user.listReminderBodies())
	assert.Len(t, user.listNotificationEmails(), 1)
}

func TestConcurrentDeliveriesSendAReminderOnce(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben, buildDeadline(2*time.Hour))
	team.clock.Advance(time.Hour)
	deliverDue := func() testResponse {
		assert.NoError(t, team.app.Services.Notifications.DeliverDue(t.Context(), team.ben.id))
		return testResponse{}
	}

	runConcurrently(deliverDue, deliverDue, deliverDue)

	assert.Equal(t, []string{"Due in 1 hour"}, team.ben.listReminderBodies())
}

func TestReminderSurvivesAnEmptiedRedis(t *testing.T) {
	t.Parallel()
	server := startRedisServer(t)
	user := server.createAdmin("Ada", "Ops")
	user.createTask(user, buildDeadline(2*time.Hour))
	redisClient, queueKeyPrefix := server.options.Redis, "asynq:{"+server.options.Config.RedisPrefix+"}:"
	require.NoError(t, redisClient.Set(t.Context(), queueKeyPrefix+"paused", 1, 0).Err())
	server.scanAt(time.Hour)
	require.NoError(t, redisClient.Del(t.Context(), redisClient.Keys(t.Context(), queueKeyPrefix+"*").Val()...).Err())

	server.scanAt(time.Hour)
	waitUntil(t, func() bool { return len(user.listReminderBodies()) > 0 })

	assert.Equal(t, []string{"Due in 1 hour"}, user.listReminderBodies())
}
