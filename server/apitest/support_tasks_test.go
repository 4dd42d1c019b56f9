package apitest

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/openapi"
)

// buildTask returns the request for a task titled "Draft brief", with fields overriding the defaults.
func buildTask(assignee *testUser, fields ...object) object {
	defaults := object{"id": uuid.New(), "conversationId": uuid.New(), "title": "Draft brief", "assigneeId": assignee.id}
	return mergeObjects(defaults, fields...)
}

// buildDeadline returns the field for a deadline that is offset away from startTime.
func buildDeadline(offset time.Duration) object {
	return object{"deadline": object{"utc": startTime.Add(offset), "zone": testTimezone}}
}

func buildWatchers(watchers ...*testUser) object {
	return object{"watcherIds": collectUserIDs(watchers...)}
}

func buildCard(conversationID uuid.UUID) object {
	return object{"card": object{"conversationId": conversationID, "messageId": uuid.New()}}
}

func (u *testUser) postTask(assignee *testUser, fields ...object) testResponse {
	u.t.Helper()
	return u.post(u.formatWorkspacePath("/tasks"), buildTask(assignee, fields...))
}

func (u *testUser) createTask(assignee *testUser, fields ...object) openapi.Task {
	u.t.Helper()
	return decodeTask(u.postTask(assignee, fields...))
}

func (u *testUser) createCompletedTask(assignee *testUser, fields ...object) openapi.Task {
	u.t.Helper()
	return decodeTask(assignee.performAction(u.createTask(assignee, fields...), "complete"))
}

func (u *testUser) updateTask(task openapi.Task, fields ...object) testResponse {
	u.t.Helper()
	return u.patch("/tasks/"+task.ID.String(), mergeObjects(object{}, fields...))
}

func (u *testUser) performAction(task openapi.Task, actionType string, fields ...object) testResponse {
	u.t.Helper()
	return u.post(fmt.Sprintf("/tasks/%s/actions", task.ID), mergeObjects(object{"type": actionType}, fields...))
}

func (u *testUser) reassignTask(task openapi.Task, assignee *testUser) testResponse {
	u.t.Helper()
	return u.performAction(task, "reassign", object{"assigneeId": assignee.id})
}

func (u *testUser) rateTask(task openapi.Task, stars int, fields ...object) testResponse {
	u.t.Helper()
	return u.post(fmt.Sprintf("/tasks/%s/rating", task.ID), mergeObjects(object{"stars": stars}, fields...))
}

func (u *testUser) requestTask(task openapi.Task) testResponse {
	u.t.Helper()
	return u.get("/tasks/" + task.ID.String())
}

func (u *testUser) getTask(task openapi.Task) openapi.Task {
	u.t.Helper()
	return decodeBody[openapi.Task](u.requestTask(task))
}

func (u *testUser) listTasks(query string) openapi.TaskPage {
	u.t.Helper()
	return decodeBody[openapi.TaskPage](u.get(u.formatWorkspacePath("/tasks?%s", query)))
}

func (u *testUser) listFeedItems() []openapi.FeedItem {
	u.t.Helper()
	return decodeBody[openapi.FeedPage](u.get(u.formatWorkspacePath("/feed"))).FeedItems
}

func (u *testUser) listFeedTypes() []string {
	u.t.Helper()
	return mapList(u.listFeedItems(), func(item openapi.FeedItem) string { return string(item.Type) })
}

func decodeTask(response testResponse) openapi.Task {
	response.t.Helper()
	return *decodeBody[openapi.TaskWriteResult](response).Task
}

func collectTitles(tasks []openapi.Task) []string {
	return mapList(tasks, func(task openapi.Task) string { return task.Title })
}
