package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

func TestCreatedTaskHoldsItsNormalizedContent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	content := object{"title": " Draft\nbrief ", "description": " Two pages.\nNo slides. "}

	task := team.ana.createTask(team.ben, content, buildDeadline(time.Hour), buildWatchers(team.ana, team.ben, team.cai, team.cai))

	assert.Equal(t, openapi.Task{
		ID:             task.ID,
		WorkspaceID:    team.ana.workspaceID,
		ConversationID: task.ConversationID,
		Title:          "Draft brief",
		Description:    new("Two pages.\nNo slides."),
		CreatorID:      team.ana.id,
		AssigneeID:     team.ben.id,
		WatcherIDs:     collectUserIDs(team.cai),
		DeadlineUTC:    new(buildTimestamp(time.Hour)),
		DeadlineZone:   new(testTimezone),
		Status:         "open",
		CreatedAt:      buildTimestamp(0),
		UpdatedAt:      buildTimestamp(0),
	}, team.cai.getTask(task))
}

func TestDeadlineWithAnOffsetIsReturnedInUTC(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	response := team.ana.postTask(team.ben, object{"deadline": object{"utc": "2027-01-13T18:00:00+01:00", "zone": testTimezone}})

	assert.Contains(t, response.body, `"deadlineUtc":"2027-01-13T17:00:00.000Z"`)
}

func TestTitleOf140EmojiIsAccepted(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	title := strings.Repeat("🎉", 140)

	assert.Equal(t, title, team.ana.createTask(team.ben, object{"title": title}).Title)
}

func TestInvalidTaskIsRefused(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	eve := team.createAdmin("Eve", "Sales")
	cases := []struct {
		fields       object
		expectedCode openapi.ErrorCode
	}{
		{object{"title": "  "}, "text_required"},
		{object{"title": strings.Repeat("a", 141)}, "text_too_long"},
		{object{"id": uuid.Must(uuid.NewV7())}, "invalid_request"},
		{object{"assigneeId": eve.id}, "user_not_member"},
		{buildWatchers(eve), "user_not_member"},
		{object{"watcherIds": make([]uuid.UUID, 51)}, "too_many_watchers"},
		{buildDeadline(-time.Millisecond), "deadline_in_past"},
		{object{"deadline": object{"utc": "9999-12-31T23:00:00-05:00", "zone": testTimezone}}, "invalid_request"},
		{object{"deadline": object{"utc": startTime, "zone": "Berlin"}}, "invalid_timezone"},
	}
	for _, testCase := range cases {
		team.ana.postTask(team.ben, testCase.fields).requireRefusal(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
	assert.Empty(t, team.ana.listTasks("").Tasks)
}

func TestRepeatedCreationSucceedsAfterTheDeadlineHasPassed(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	path, body := addClientID(team.ana.formatWorkspacePath("/tasks")), buildTask(team.ben, buildDeadline(time.Minute))
	team.ana.post(path, body).requireSuccess()
	team.clock.Advance(time.Hour)

	repeated := decodeTask(team.ana.post(path, body))

	assert.Equal(t, []openapi.Task{repeated}, team.ben.listTasks("").Tasks)
}

func TestExistingTaskOrConversationIDIsAConflict(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	private := team.ben.createTask(team.cai)

	team.ana.postTask(team.dee, object{"id": private.ID}).requireRefusal(http.StatusConflict, "id_conflict")
	team.ana.postTask(team.dee, object{"conversationId": private.ConversationID}).requireRefusal(http.StatusConflict, "id_conflict")
}

func TestUninvolvedAdminHasNoAccessToATask(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	task := team.ben.createTask(team.cai)

	team.ana.requestTask(task).requireRefusal(http.StatusForbidden, "not_participant")
	team.ana.get("/conversations/"+task.ConversationID.String()).requireRefusal(http.StatusForbidden, "not_participant")
	assert.Empty(t, team.ana.listTasks("").Tasks)
}

func TestUnknownTaskIsNotFound(t *testing.T) {
	t.Parallel()

	startTestServer(t).createUser("Ana").get("/tasks/"+uuid.NewString()).requireRefusal(http.StatusNotFound, "not_found")
}

func TestTaskIsPublishedBeforeItsCard(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	socket := team.ben.connectSocket()

	result := decodeBody[openapi.TaskWriteResult](team.ana.postTask(team.ben, buildCard(chatID)))

	assert.Equal(t, []string{"task_assigned", "task_card"}, collectBodies(result.Messages))
	assert.Equal(t, []string{"conversation:updated", "task:updated", "message:new", "feed:new", "message:new"}, socket.takeEventNames())
}

func TestCardShowsItsTaskOnlyToThoseInvolved(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	socket := team.cai.connectSocket()

	task := team.ana.createTask(team.ben, buildCard(groupID), buildDeadline(time.Hour))

	page := team.cai.listMessages(groupID, "")
	assert.Equal(t, &openapi.SystemEvent{Type: "task_card", TaskID: &task.ID, UserIDs: &[]uuid.UUID{team.ben.id}}, page.Messages[1].SystemEvent)
	assert.Empty(t, page.Tasks)
	assert.Equal(t, []string{"message:new"}, socket.takeEventNames())
	assert.Equal(t, []openapi.Task{task}, team.ben.listMessages(groupID, "").Tasks)
}

func TestCardInAForeignConversationRefusesTheWholeTask(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	foreignChatID := team.cai.createDirectChat(team.dee)
	socket := team.ben.connectSocket()

	team.ana.postTask(team.ben, buildCard(foreignChatID)).requireRefusal(http.StatusForbidden, "not_participant")

	assert.Empty(t, team.ben.listTasks("").Tasks)
	assert.Empty(t, socket.takeEvents())
}

func TestChatOfAFinishedTaskStaysOpen(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createCompletedTask(team.ben, buildWatchers(team.cai))
	require.NotNil(t, task.CompletedAt)

	team.cai.postMessage(task.ConversationID, object{"body": "Well done"}).requireSuccess()
}
