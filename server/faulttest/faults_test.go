//go:build faults

package faulttest

import (
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

func TestNoAcknowledgedWriteIsLostOrDuplicated(t *testing.T) {
	d := startDeployment(t)
	servers := []server{d.startServer(), d.startServer()}
	team := d.createTeam(servers[0])
	l, reader := startLoad(t, team, servers), &chatReader{team: team}
	l.waitForCycles()

	for index, target := range servers {
		t.Logf("kill server %d", index)
		l.killProcess(target.process)
		l.waitForCycles()
		target.start()
		reader.catchUp(target)
	}

	t.Log("crash and restart PostgreSQL")
	l.killProcess(d.postgres)
	d.postgres.start()
	l.waitForCycles()
	l.waitForCycles()
	failureCount := l.failureCount.Load()

	t.Log("empty, suspend, kill and restart Redis")
	d.emptyRedis()
	l.waitForCycles()
	d.redis.sendSignal(syscall.SIGSTOP)
	l.waitForCycles()
	d.redis.kill()
	l.waitForCycles()
	reader.catchUp(servers[0])
	d.redis.start()
	l.waitForCycles()
	l.stop()

	assert.Equal(t, failureCount, l.failureCount.Load(), "no write may fail because of Redis")
	l.assertStoredOnce(servers[0], reader)

	t.Log("repeat every acknowledged write")
	writeCount := 0
	for index := range writerCount {
		for _, write := range l.writers[index].acknowledged {
			servers[1].requireSuccess(write)
			writeCount++
		}
	}
	l.assertStoredOnce(servers[1], &chatReader{team: team})
	t.Logf("acknowledgedWrites=%d failedAttempts=%d", writeCount, failureCount)
}

func TestServerStartsAndDeliversToItsOwnSocketsWithoutRedis(t *testing.T) {
	d := startDeployment(t)
	d.redis.kill()
	s := d.startServer()
	team := d.createTeam(s)
	packets := connectSocket(t, s, team.ben)

	s.requireSuccess(team.buildMessage("Hello"))

	waitUntil(t, "the message is delivered", func() bool { return packets.countMatches(`"message:new"`) == 1 })
}

func TestRelayAndRemindersResumeAfterRedisRestartsEmpty(t *testing.T) {
	d := startDeployment(t)
	sendingServer, receivingServer := d.startServer(), d.startServer()
	team := d.createTeam(sendingServer)
	packets := connectSocket(t, receivingServer, team.ben)
	d.redis.kill()
	reminderTime := time.Now().Add(5 * time.Second)
	sendingServer.requireSuccess(buildWrite(team.ana, team.formatWorkspacePath("/tasks"), object{
		"id": uuid.New(), "conversationId": uuid.New(), "title": "Draft brief", "assigneeId": team.ana.Profile.ID,
		"deadline": object{"utc": reminderTime.Add(time.Hour), "zone": "UTC"},
	}))
	waitUntil(t, "the reminder is due", func() bool { return time.Now().After(reminderTime) })

	d.redis.start()

	waitUntil(t, "an event is relayed", func() bool {
		sendingServer.requireSuccess(team.buildMessage("Hello"))
		return packets.countMatches(`"message:new"`) > 0
	})
	waitUntil(t, "the reminder is emailed", func() bool { return d.inbox.countMatches("Open the task: http://") == 1 })
}

func (d *deployment) emptyRedis() {
	d.t.Helper()
	require.NoError(d.t, program{args: []string{"redis-cli", "-e", "-h", loopbackHost, "-p", d.redisPort, "FLUSHALL"}}.runToCompletion())
}

// chatReader follows the direct chat through catch-up, as the app does after a reconnect.
type chatReader struct {
	team     testTeam
	syncedAt time.Time
	bodies   []string
}

func (r *chatReader) catchUp(s server) {
	s.t.Helper()
	for hasMore := true; hasMore; {
		path := r.team.formatChatPath("/changes?since=" + r.syncedAt.Format(time.RFC3339Nano))
		changes := fetchJSON[openapi.ConversationChanges](s, buildRead(r.team.ben, path))
		for _, message := range changes.Messages {
			r.bodies = append(r.bodies, *message.Body)
		}
		r.syncedAt, hasMore = time.Time(changes.SyncedAt), changes.HasMore
	}
}

// assertStoredOnce checks that each cycle left one message, in order, and one task with one effect of each write.
func (l *load) assertStoredOnce(s server, reader *chatReader) {
	l.t.Helper()
	reader.catchUp(s)
	var expectedTitles, actualTitles []string
	for index := range writerCount {
		bodies := slices.DeleteFunc(slices.Clone(reader.bodies), func(body string) bool { return !strings.HasPrefix(body, formatLabelPrefix(index)) })
		assert.Equal(l.t, l.writers[index].labels, bodies)
		expectedTitles = append(expectedTitles, l.writers[index].labels...)
	}
	for _, task := range l.team.listTasks(s) {
		actualTitles = append(actualTitles, task.Title)
		history := fetchJSON[openapi.MessagePage](s, buildRead(l.team.ben, "/conversations/"+task.ConversationID.String()+"/messages"))
		assert.Len(l.t, history.Messages, 2, "system messages of the assignment and the completion: %s", task.Title)
		assert.Equal(l.t, openapi.TaskStatusCompleted, task.Status, task.Title)
		assert.NotNil(l.t, task.Rating, task.Title)
	}
	assert.ElementsMatch(l.t, expectedTitles, actualTitles)
	counts := fetchJSON[openapi.Counts](s, buildRead(l.team.ben, l.team.formatWorkspacePath("/counts")))
	assert.Equal(l.t, 2*len(expectedTitles), counts.UnreadFeedItems, "feed items of each assignment and rating")
}

func (team testTeam) listTasks(s server) (tasks []openapi.Task) {
	s.t.Helper()
	for query := ""; ; {
		page := fetchJSON[openapi.TaskPage](s, buildRead(team.ben, team.formatWorkspacePath("/tasks"+query)))
		tasks = append(tasks, page.Tasks...)
		if page.NextCursor == nil {
			return tasks
		}
		query = "?cursor=" + *page.NextCursor
	}
}
