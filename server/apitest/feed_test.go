package apitest

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

// runTaskLifeCycle causes every type of feed item, with Ana as creator, Ben as assignee and Cai as watcher.
func runTaskLifeCycle(team testTeam) {
	team.t.Helper()
	task := team.ana.createTask(team.ben, buildWatchers(team.cai), buildDeadline(time.Hour))
	team.ben.performAction(task, "set_progress", object{"progress": 50}).requireSuccess()
	team.ana.updateTask(task, object{"description": "Two pages"}, buildDeadline(2*time.Hour)).requireSuccess()
	team.ana.sendText(task.ConversationID, team.ana.formatMention()+" and "+team.ben.formatMention())
	team.ben.performAction(task, "set_progress", object{"progress": 100}).requireSuccess()
	team.ana.rateTask(task, 4).requireSuccess()
}

func TestEachActionMakesOneItemForEveryoneInvolvedButTheActor(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	runTaskLifeCycle(team)

	assert.Equal(t, []string{"status_changed", "progress_changed"}, team.ana.listFeedTypes())
	assert.Equal(t, []string{"rated", "mentioned", "deadline_changed", "task_assigned"}, team.ben.listFeedTypes())
	assert.Equal(t, []string{"status_changed", "deadline_changed", "progress_changed", "watcher_added"}, team.cai.listFeedTypes())
	assert.Empty(t, team.dee.listFeedTypes())
}

func TestFeedItemsHoldWhatChanged(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)

	runTaskLifeCycle(team)

	watcherItems := team.cai.listFeedItems()
	assert.Equal(t, new(openapi.TaskStatusCompleted), watcherItems[0].Status)
	assert.Equal(t, new(buildTimestamp(time.Hour)), watcherItems[1].PreviousDeadlineUTC)
	assert.Equal(t, new(buildTimestamp(2*time.Hour)), watcherItems[1].DeadlineUTC)
	assert.Equal(t, new(50), watcherItems[2].Progress)
	assert.Equal(t, new(4), team.ben.listFeedItems()[0].Stars)
}

func TestLiveFeedItemsEqualTheListedOnes(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	sockets := map[*testUser]*testSocket{team.ben: team.ben.connectSocket(), team.cai: team.cai.connectSocket()}

	runTaskLifeCycle(team)

	for user, socket := range sockets {
		liveItems := takePayloads[openapi.FeedItem](socket, "feed:new")
		slices.Reverse(liveItems)
		assert.Equal(t, user.listFeedItems(), liveItems)
	}
}

func TestMentionItemLeadsToItsMessage(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)

	message := team.ben.sendText(task.ConversationID, team.ana.formatMention()+" check this")

	page := decodeBody[openapi.FeedPage](team.ana.get(team.ana.formatWorkspacePath("/feed")))
	require.Len(t, page.FeedItems, 1)
	assert.Equal(t, openapi.FeedPage{Tasks: []openapi.Task{task}, FeedItems: []openapi.FeedItem{{
		ID:             page.FeedItems[0].ID,
		WorkspaceID:    task.WorkspaceID,
		Type:           "mentioned",
		ActorID:        team.ben.id,
		ConversationID: task.ConversationID,
		TaskID:         &task.ID,
		MessageID:      &message.ID,
		Title:          &task.Title,
		MessageBody:    message.Body,
		CreatedAt:      message.CreatedAt,
	}}}, page)
}

func TestMentionItemShowsTheCurrentNameAndBody(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	message := team.ana.sendText(groupID, team.ben.formatMention()+" Monday?")

	team.ana.editMessage(message, team.ben.formatMention()+" Tuesday?").requireSuccess()
	team.ana.patch("/conversations/"+groupID.String(), object{"name": "Relaunch"}).requireSuccess()

	items := team.ben.listFeedItems()
	require.Len(t, items, 1)
	assert.Equal(t, new("Relaunch"), items[0].Title)
	assert.Equal(t, new(team.ben.formatMention()+" Tuesday?"), items[0].MessageBody)
}

func TestMentionItemsFollowAnEdit(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendText(team.ana.createGroup("Launch", team.ben, team.cai), team.ben.formatMention())

	team.ana.editMessage(message, team.cai.formatMention()).requireSuccess()

	assert.Empty(t, team.ben.listFeedTypes())
	assert.Equal(t, []string{"mentioned"}, team.cai.listFeedTypes())
}

func TestReassigningMovesTheFeedItemsToTheNewAssignee(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)
	team.ana.sendText(task.ConversationID, team.ben.formatMention())

	team.ana.reassignTask(task, team.cai).requireSuccess()

	assert.Empty(t, team.ben.listFeedTypes())
	assert.Zero(t, team.ben.getCounts().UnreadFeedItems)
	assert.Equal(t, []string{"task_assigned"}, team.cai.listFeedTypes())
}

func TestReassigningTellsTheWatchersThatTheTaskIsOpen(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildWatchers(team.cai))

	team.ana.reassignTask(task, team.dee).requireSuccess()

	require.Equal(t, []string{"status_changed", "watcher_added"}, team.cai.listFeedTypes())
	assert.Equal(t, new(openapi.TaskStatusOpen), team.cai.listFeedItems()[0].Status)
}

func TestAddingAWatcherMakesAnItemOnlyForThatWatcher(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben, buildWatchers(team.cai))

	team.ben.addWatchers(task, team.dee).requireSuccess()

	assert.Equal(t, []string{"watcher_added"}, team.dee.listFeedTypes())
	assert.Len(t, team.cai.listFeedItems(), 1)
	assert.Empty(t, team.ana.listFeedItems())
}

func TestSelfAssignedTaskMakesNoFeedItem(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createAdmin("Ana", "Ops")

	ana.createCompletedTask(ana)

	assert.Empty(t, ana.listFeedItems())
}

func TestFeedIsPagedAcrossEqualTimestamps(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	for _, title := range []string{"first", "second", "third"} {
		team.ana.createTask(team.ben, object{"title": title})
	}

	first := decodeBody[openapi.FeedPage](team.ben.get(team.ben.formatWorkspacePath("/feed?limit=2")))
	second := decodeBody[openapi.FeedPage](team.ben.get(team.ben.formatWorkspacePath("/feed?limit=2&cursor=%s", *first.NextCursor)))

	titles := mapList(slices.Concat(first.FeedItems, second.FeedItems), func(item openapi.FeedItem) string { return *item.Title })
	assert.Equal(t, []string{"third", "second", "first"}, titles)
}
