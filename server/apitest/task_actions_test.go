package apitest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

// transitionCase is a row of the table that the app's tests also read. An in_progress task starts
// at 25, a decline has a reason, and a reassignment names someone who is not involved.
type transitionCase struct {
	Status   string
	Action   object
	Role     string
	Expected struct {
		Status    openapi.TaskStatus
		Progress  int
		ErrorCode openapi.ErrorCode
	}
}

func createTaskInStatus(creator, assignee *testUser, status string, fields ...object) openapi.Task {
	creator.t.Helper()
	task := creator.createTask(assignee, fields...)
	switch status {
	case "in_progress":
		return decodeTask(assignee.performAction(task, "set_progress", object{"progress": 25}))
	case "completed":
		return decodeTask(assignee.performAction(task, "complete"))
	case "declined":
		return decodeTask(assignee.performAction(task, "decline", object{"reason": "Away"}))
	case "canceled":
		return decodeTask(creator.performAction(task, "cancel"))
	}
	return task
}

func TestEveryCombinationOfStatusActionAndRole(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../test/support/task-transition-cases.json")
	require.NoError(t, err)
	var cases []transitionCase
	require.NoError(t, json.Unmarshal(content, &cases))
	require.Len(t, cases, 5*10*5)
	team := createTestTeam(t)

	for _, testCase := range cases {
		t.Run(fmt.Sprintf("%s %v as %s", testCase.Status, testCase.Action, testCase.Role), func(t *testing.T) {
			users := map[string]*testUser{"creator": team.ana, "self": team.ana, "assignee": team.ben, "watcher": team.cai, "uninvolved": team.dee}
			actor, assignee := users[testCase.Role].bindTo(t), team.ben.bindTo(t)
			if testCase.Role == "self" {
				assignee = actor
			}
			task := createTaskInStatus(team.ana.bindTo(t), assignee, testCase.Status, buildWatchers(team.cai))

			response := actor.performAction(task, "", testCase.Action, object{"reason": "Away", "assigneeId": team.dee.id})

			switch expected := testCase.Expected; expected.ErrorCode {
			case "":
				assert.Equal(t, expected.Status, decodeTask(response).Status)
				assert.Equal(t, expected.Progress, decodeTask(response).Progress)
			case "invalid_status_change":
				response.requireRefusal(http.StatusConflict, expected.ErrorCode)
			default:
				response.requireRefusal(http.StatusForbidden, expected.ErrorCode)
			}
		})
	}
}

func TestExactlyOneOfTwoConflictingActionsSucceeds(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	for range 10 {
		task := team.ana.createTask(team.ben)

		responses := runConcurrently(
			func() testResponse { return team.ana.performAction(task, "cancel") },
			func() testResponse { return team.ben.performAction(task, "complete") },
		)

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, collectStatuses(responses))
	}
}

func TestActionRefusesAnInvalidParameter(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ana)
	cases := []struct {
		action       object
		expectedCode openapi.ErrorCode
	}{
		{object{"type": "set_progress", "progress": 40}, "invalid_request"},
		{object{"type": "set_progress"}, "invalid_request"},
		{object{"type": "decline", "reason": "  "}, "text_required"},
		{object{"type": "reassign"}, "invalid_request"},
		{object{"type": "reassign", "assigneeId": uuid.New()}, "user_not_member"},
		{object{"type": "reopen"}, "invalid_request"},
	}
	for _, testCase := range cases {
		team.ana.performAction(task, "", testCase.action).requireRefusal(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
}

func TestEachActionPostsOneSystemMessage(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)

	team.ben.performAction(task, "accept").requireSuccess()
	team.ben.performAction(task, "set_progress", object{"progress": 50}).requireSuccess()
	team.ben.performAction(task, "set_progress", object{"progress": 0}).requireSuccess()
	team.ben.performAction(task, "decline", object{"reason": " On leave "}).requireSuccess()
	team.ana.reassignTask(task, team.cai).requireSuccess()
	team.cai.performAction(task, "complete").requireSuccess()

	messages := team.ana.listMessages(task.ConversationID, "").Messages
	assert.Equal(t, []openapi.SystemEvent{
		{Type: "task_assigned", UserIDs: &[]uuid.UUID{team.ben.id}},
		{Type: "task_accepted"},
		{Type: "task_progress_changed", Progress: new(50)},
		{Type: "task_progress_changed", Progress: new(0)},
		{Type: "task_declined", Text: new("On leave")},
		{Type: "task_reassigned", UserIDs: &[]uuid.UUID{team.cai.id}},
		{Type: "task_completed"},
	}, collectSystemEvents(messages))
}

func TestActionResponseEqualsTheStoredAndThePublishedTask(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildWatchers(team.dee, team.cai))
	socket := team.cai.connectSocket()

	completed := decodeTask(team.ben.performAction(task, "complete"))

	assert.Equal(t, completed, team.ana.getTask(task))
	assert.Equal(t, []openapi.Task{completed}, takePayloads[openapi.Task](socket, "task:updated"))
}

func TestRepeatedActionReturnsTheCurrentTaskWithoutEffect(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)
	path, action := addClientID(fmt.Sprintf("/tasks/%s/actions", task.ID)), object{"type": "set_progress", "progress": 25}
	team.ben.post(path, action).requireSuccess()
	completed := decodeTask(team.ben.performAction(task, "complete"))

	repeated := decodeBody[openapi.TaskWriteResult](team.ben.post(path, action))

	assert.Equal(t, openapi.TaskWriteResult{Task: &completed, Messages: []openapi.Message{}}, repeated)
}

func TestReassigningEndsTheFormerAssigneesAccess(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)
	socket := team.ben.connectSocket()

	team.ana.reassignTask(task, team.cai).requireSuccess()

	assert.Equal(t, []string{"conversation:removed"}, socket.takeEventNames())
	team.ben.requestTask(task).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestFormerAssigneeWhoWasAWatcherWatchesAgain(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildWatchers(team.cai))
	require.Empty(t, decodeTask(team.ana.reassignTask(task, team.cai)).WatcherIDs)

	team.ana.reassignTask(task, team.dee).requireSuccess()

	assert.Equal(t, collectUserIDs(team.cai), team.cai.getTask(task).WatcherIDs)
}

func TestDeclinedTaskCanReturnToTheSameAssignee(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := createTaskInStatus(team.ana, team.ben, "declined")

	team.ana.reassignTask(task, team.ben).requireSuccess()

	assert.Equal(t, openapi.TaskStatusOpen, team.ben.getTask(task).Status)
}

func TestUnfinishedTaskCannotBeReassignedToItsAssignee(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := createTaskInStatus(team.ana, team.ben, "in_progress")

	team.ana.reassignTask(task, team.ben).requireRefusal(http.StatusConflict, "invalid_status_change")
}
