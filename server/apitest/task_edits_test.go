package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestEditPostsOneSystemMessagePerChangedField(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)

	result := decodeBody[openapi.TaskWriteResult](team.ana.updateTask(task, object{"title": task.Title, "description": "Two pages"}, buildDeadline(time.Hour)))

	assert.Equal(t, []string{"task_description_changed", "task_deadline_changed"}, collectBodies(result.Messages))
}

func TestRenamingATaskRenamesItsConversation(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)

	team.ana.updateTask(task, object{"title": "Final brief"}).requireSuccess()

	assert.Equal(t, new("Final brief"), team.ben.getConversation(task.ConversationID).Conversation.Name)
}

func TestEditRemovesTheDescriptionAndTheDeadline(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, object{"description": "Two pages"}, buildDeadline(time.Hour))

	team.ana.updateTask(task, object{"description": "", "removeDeadline": true}).requireSuccess()

	task.Description, task.DeadlineUTC, task.DeadlineZone, task.UpdatedAt = nil, nil, nil, buildTimestamp(time.Millisecond)
	assert.Equal(t, task, team.ben.getTask(task))
}

func TestPastDeadlineIsRefusedOnlyIfItChanged(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildDeadline(time.Hour))
	team.clock.Advance(3 * time.Hour)

	team.ana.updateTask(task, object{"title": "Late brief"}, buildDeadline(time.Hour)).requireSuccess()
	team.ana.updateTask(task, buildDeadline(2*time.Hour)).requireRefusal(http.StatusUnprocessableEntity, "deadline_in_past")
}

func TestOnlyTheCreatorEdits(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	team.ben.updateTask(team.ana.createTask(team.ben), object{"title": "Easier"}).requireRefusal(http.StatusForbidden, "not_creator")
}

func TestFinishedTaskCannotBeEdited(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createCompletedTask(team.ben)

	team.ana.updateTask(task, object{"title": "Harder"}).requireRefusal(http.StatusConflict, "invalid_status_change")
}
