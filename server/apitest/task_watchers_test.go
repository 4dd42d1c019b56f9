package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func (u *testUser) addWatchers(task openapi.Task, watchers ...*testUser) testResponse {
	u.t.Helper()
	return u.post(fmt.Sprintf("/tasks/%s/watchers", task.ID), object{"userIds": collectUserIDs(watchers...)})
}

func formatWatcherPath(task openapi.Task, watcher *testUser) string {
	return fmt.Sprintf("/tasks/%s/watchers/%s", task.ID, watcher.id)
}

func TestAssigneeAddsAWatcherWhoReceivesTheTask(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)
	socket := team.cai.connectSocket()

	watched := decodeTask(team.ben.addWatchers(task, team.cai, team.ana))

	assert.Equal(t, collectUserIDs(team.cai), watched.WatcherIDs)
	assert.Equal(t, []openapi.Task{watched}, takePayloads[openapi.Task](socket, "task:updated"))
}

func TestWatcherCannotManageOtherWatchers(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ana, buildWatchers(team.ben, team.cai))

	team.ben.addWatchers(task, team.dee).requireRefusal(http.StatusForbidden, "not_creator")
	team.ben.delete(formatWatcherPath(task, team.cai)).requireRefusal(http.StatusForbidden, "not_creator")
}

func TestRemovedWatcherLosesAccess(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildWatchers(team.cai))
	socket := team.cai.connectSocket()

	team.ana.delete(formatWatcherPath(task, team.cai)).requireSuccess()

	assert.Equal(t, []string{"conversation:removed"}, socket.takeEventNames())
	team.cai.requestTask(task).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestLeavingWatcherGetsNoTaskAlsoOnARetry(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	path := addClientID(formatWatcherPath(team.ana.createTask(team.ben, buildWatchers(team.cai)), team.cai))

	for range 2 {
		assert.Nil(t, decodeBody[openapi.TaskWriteResult](team.cai.delete(path)).Task)
	}
}

func TestCreatorCannotBeRemovedAsAWatcher(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)

	team.ben.delete(formatWatcherPath(task, team.ana)).requireSuccess()

	assert.Equal(t, task, team.ana.getTask(task))
}
