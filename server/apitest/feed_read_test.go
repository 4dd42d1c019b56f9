package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func (u *testUser) markFeedRead(selection object) testResponse {
	u.t.Helper()
	return u.post(u.formatWorkspacePath("/feed/read"), selection)
}

func TestReadingOneItemReachesTheUsersOtherDevices(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben)
	team.ana.createTask(team.ben)
	itemID, socket := team.ben.listFeedItems()[0].ID, team.ben.createSession().connectSocket()

	team.ben.markFeedRead(object{"feedItemId": itemID}).requireSuccess()

	expected := openapi.FeedReadEvent{WorkspaceID: team.ben.workspaceID, FeedItemID: &itemID, ReadAt: buildTimestamp(0)}
	assert.Equal(t, []openapi.FeedReadEvent{expected}, takePayloads[openapi.FeedReadEvent](socket, "feed:read"))
	assert.Equal(t, 1, team.ben.getCounts().UnreadFeedItems)
}

func TestMarkAllReadLeavesLaterItemsUnread(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben)
	team.clock.Advance(time.Minute)
	team.ana.createTask(team.ben)

	team.ben.markFeedRead(object{"createdUntil": startTime}).requireSuccess()

	readTimes := mapList(team.ben.listFeedItems(), func(item openapi.FeedItem) *openapi.Timestamp { return item.ReadAt })
	assert.Equal(t, []*openapi.Timestamp{nil, new(buildTimestamp(time.Minute))}, readTimes)
}

func TestUserCannotMarkAnotherUsersItem(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.createTask(team.ben)

	team.ana.markFeedRead(object{"feedItemId": team.ben.listFeedItems()[0].ID}).requireSuccess()

	assert.Equal(t, 1, team.ben.getCounts().UnreadFeedItems)
}

func TestMarkFeedReadRequiresASelection(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createAdmin("Ana", "Ops")

	ana.markFeedRead(object{}).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
}
