package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

func TestTaskFiltersAgreeWithTheirCounts(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	for _, status := range []string{"open", "in_progress", "completed", "canceled", "declined"} {
		createTaskInStatus(team.ana, team.ben, status, object{"title": "sent " + status})
		createTaskInStatus(team.ben, team.ana, status, object{"title": "received " + status})
		createTaskInStatus(team.ben, team.cai, status, object{"title": "watched " + status}, buildWatchers(team.ana))
		createTaskInStatus(team.ben, team.cai, status, object{"title": "unrelated " + status})
	}
	expectedTitles := map[string][]string{
		"sent":        {"sent open", "sent in_progress"},
		"received":    {"received open"},
		"in_progress": {"sent in_progress", "received in_progress"},
		"completed":   {"sent completed", "received completed", "watched completed"},
		"canceled":    {"sent canceled", "received canceled", "watched canceled", "sent declined", "received declined", "watched declined"},
		"watching":    {"watched open", "watched in_progress"},
		"to_rate":     {"sent completed"},
	}

	counts := decodeBody[map[string]int](team.ana.get(team.ana.formatWorkspacePath("/counts")))

	for filter, expected := range expectedTitles {
		assert.ElementsMatch(t, expected, collectTitles(team.ana.listTasks("filter="+filter).Tasks), filter)
		assert.Equal(t, len(expected), counts[filter], filter)
	}
}

func TestOnlyCountsOfFinishedTasksStopAt200(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createAdmin("Ana", "Ops")
	tasks := make([]openapi.Task, 201)
	for index := range tasks {
		tasks[index] = ana.createTask(ana)
	}
	assert.Equal(t, openapi.Counts{Sent: 201, Received: 201}, ana.getCounts())

	for _, task := range tasks {
		ana.performAction(task, "complete").requireSuccess()
	}

	assert.Equal(t, openapi.Counts{Completed: 200}, ana.getCounts())
}

// listTitlesInPagesOfOne follows nextCursor to the end.
func listTitlesInPagesOfOne(user *testUser, path string) []string {
	user.t.Helper()
	page := decodeBody[openapi.TaskPage](user.get(path + "&limit=1"))
	titles := collectTitles(page.Tasks)
	for page.NextCursor != nil {
		page = decodeBody[openapi.TaskPage](user.get(path + "&limit=1&cursor=" + *page.NextCursor))
		titles = append(titles, collectTitles(page.Tasks)...)
	}
	return titles
}

func TestUnfinishedTasksArePagedByDeadlineThenNewest(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	for _, age := range []string{"older", "newer"} {
		team.clock.Advance(time.Minute)
		team.ana.createTask(team.ben, object{"title": "none " + age})
		team.ana.createTask(team.ben, object{"title": "late " + age}, buildDeadline(48*time.Hour))
		team.ana.createTask(team.ben, object{"title": "soon " + age}, buildDeadline(time.Hour))
	}

	titles := listTitlesInPagesOfOne(team.ana, team.ana.formatWorkspacePath("/tasks?filter=sent"))

	assert.Equal(t, []string{"soon newer", "soon older", "late newer", "late older", "none newer", "none older"}, titles)
}

func TestFinishedTasksArePagedByLastChange(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	slow := team.ana.createTask(team.ben, object{"title": "slow"})
	team.clock.Advance(time.Minute)
	team.ana.createCompletedTask(team.ben, object{"title": "quick"})
	team.clock.Advance(time.Minute)
	team.ben.performAction(slow, "complete").requireSuccess()

	titles := listTitlesInPagesOfOne(team.ana, team.ana.formatWorkspacePath("/tasks?filter=completed"))

	assert.Equal(t, []string{"slow", "quick"}, titles)
}

func TestTaskSearchRequiresEveryWordInTitleOrDescription(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben, object{"title": "Book the Café", "description": "For the team lunch"})
	team.ana.createTask(team.ben, object{"title": "Pay the café"})

	assert.Equal(t, []string{"Book the Café"}, collectTitles(team.ana.listTasks("query=LUNCH+cafe").Tasks))
}

func TestTaskListIncludesTheChatsUnreadCount(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)
	team.ben.performAction(task, "accept").requireSuccess()
	team.ben.sendText(task.ConversationID, "On it")

	summaries := team.ana.listTasks("filter=sent").Summaries

	require.Len(t, summaries, 1)
	assert.Equal(t, 1, summaries[0].UnreadCount)
	assert.Nil(t, summaries[0].LastMessage)
}

func TestSharedTasksAreThoseAssignedBetweenTwoMembers(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben, object{"title": "to Ben"})
	team.clock.Advance(time.Minute)
	team.ben.createTask(team.ana, object{"title": "from Ben"})
	team.ana.createTask(team.cai, buildWatchers(team.ben))
	team.cai.createTask(team.ben, buildWatchers(team.ana))
	team.ben.createTask(team.cai)

	page := decodeBody[openapi.TaskPage](team.ana.get(team.ana.formatWorkspacePath("/members/%s/tasks", team.ben.id)))

	assert.Equal(t, []string{"from Ben", "to Ben"}, collectTitles(page.Tasks))
}

func TestReassignedTaskIsSharedWithTheNewAssigneeOnly(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	listSharedTitles := func(partner *testUser) []string {
		return collectTitles(decodeBody[openapi.TaskPage](team.ana.get(team.ana.formatWorkspacePath("/members/%s/tasks", partner.id))).Tasks)
	}

	team.ana.reassignTask(team.ana.createTask(team.ben), team.cai).requireSuccess()

	assert.Empty(t, listSharedTitles(team.ben))
	assert.Equal(t, []string{"Draft brief"}, listSharedTitles(team.cai))
}

func TestTasksFeedAndCountsBelongToOneWorkspace(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ben.createTask(team.ana)
	team.ben.sendText(team.ben.createDirectChat(team.ana), "Hello")

	anaInSales := team.ana.createWorkspace("Sales")

	assert.Empty(t, anaInSales.listTasks("").Tasks)
	assert.Empty(t, anaInSales.listFeedItems())
	assert.Equal(t, openapi.Counts{}, anaInSales.getCounts())
}
