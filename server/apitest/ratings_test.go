package apitest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestRatingReachesTheAssigneeWithoutChangingUpdatedAt(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	expected := team.ana.createCompletedTask(team.ben)
	socket := team.ben.connectSocket()
	team.clock.Advance(time.Hour)

	team.ana.rateTask(expected, 4, object{"comment": " Clear and early "}).requireSuccess()

	expected.Rating = &openapi.Rating{Stars: 4, Comment: new("Clear and early"), RaterID: team.ana.id, CreatedAt: buildTimestamp(time.Hour)}
	assert.Equal(t, expected, team.ben.getTask(expected))
	assert.Equal(t, []openapi.Task{expected}, takePayloads[openapi.Task](socket, "task:updated"))
}

func TestOnlyTheCreatorRates(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.dee.createCompletedTask(team.ben, buildWatchers(team.cai))

	team.ben.rateTask(task, 5).requireRefusal(http.StatusForbidden, "not_creator")
	team.cai.rateTask(task, 5).requireRefusal(http.StatusForbidden, "not_creator")
	team.ana.rateTask(task, 5).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestOnlyACompletedTaskIsRated(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	for _, status := range []string{"open", "in_progress", "canceled", "declined"} {
		team.ana.rateTask(createTaskInStatus(team.ana, team.ben, status), 5).requireRefusal(http.StatusConflict, "invalid_status_change")
	}
}

func TestSecondRatingIsRefused(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createCompletedTask(team.ben)
	team.ana.rateTask(task, 4).requireSuccess()

	team.ana.rateTask(task, 1).requireRefusal(http.StatusConflict, "already_rated")

	assert.Equal(t, 4, team.ana.getTask(task).Rating.Stars)
}

func TestSelfAssignedTaskIsNotRated(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createAdmin("Ana", "Ops")

	ana.rateTask(ana.createCompletedTask(ana), 5).requireRefusal(http.StatusUnprocessableEntity, "self_rating")
}

func TestRatingOutsideItsLimitsIsRefused(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createCompletedTask(team.ben)

	team.ana.rateTask(task, 0).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	team.ana.rateTask(task, 6).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
	team.ana.rateTask(task, 5, object{"comment": strings.Repeat("a", 501)}).requireRefusal(http.StatusUnprocessableEntity, "text_too_long")
}

func TestTwoDevicesRatingAtOnceStoreOneRating(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task, tablet := team.ana.createCompletedTask(team.ben), team.ana.createSession()

	responses := runConcurrently(
		func() testResponse { return team.ana.rateTask(task, 5) },
		func() testResponse { return tablet.rateTask(task, 3) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, collectStatuses(responses))
	assert.Equal(t, []string{"rated", "task_assigned"}, team.ben.listFeedTypes())
}

func TestWatcherReceivesNoEventOfARating(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createCompletedTask(team.ben, buildWatchers(team.cai))
	socket := team.cai.connectSocket()

	team.ana.rateTask(task, 2).requireSuccess()

	assert.Empty(t, socket.takeEvents())
}

func TestLaterTaskEventOmitsTheRatingOnlyForWatchers(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := decodeTask(team.ana.rateTask(team.ana.createCompletedTask(team.ben), 2))
	assigneeSocket, watcherSocket := team.ben.connectSocket(), team.cai.connectSocket()

	team.ana.addWatchers(task, team.cai).requireSuccess()

	assert.Equal(t, task.Rating, takePayloads[openapi.Task](assigneeSocket, "task:updated")[0].Rating)
	assert.Nil(t, takePayloads[openapi.Task](watcherSocket, "task:updated")[0].Rating)
}

func TestWatcherReceivesTheRatingInNoResponse(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID, watcher := team.ana.createGroup("Launch", team.ben, team.cai), team.cai
	task := team.ana.createCompletedTask(team.ben, buildWatchers(watcher), buildCard(groupID))

	team.ana.rateTask(task, 2, object{"comment": "Confidential"}).requireSuccess()

	for _, path := range []string{
		"/tasks/" + task.ID.String(),
		watcher.formatWorkspacePath("/tasks"),
		watcher.formatWorkspacePath("/feed"),
		watcher.formatWorkspacePath("/ratings?direction=received"),
		watcher.formatWorkspacePath("/ratings?direction=given"),
		watcher.formatWorkspacePath("/rating-statistics"),
		watcher.formatWorkspacePath("/members/%s/tasks", team.ben.id),
		fmt.Sprintf("/conversations/%s/messages", task.ConversationID),
		fmt.Sprintf("/conversations/%s/messages", groupID),
		fmt.Sprintf("/conversations/%s/changes?since=2027-01-01T00:00:00.000Z", groupID),
	} {
		response := watcher.get(path)
		response.requireSuccess()
		assert.NotRegexp(t, `(?i)stars|"rating"|rated|confidential`, response.body, path)
	}
}
