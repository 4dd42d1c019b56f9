package apitest

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

// burstSize is the number of repetitions at which concurrent messages share commits.
const burstSize = 10

// sendBurst makes every request burstSize times, all at the same moment.
func sendBurst(requests ...func() testResponse) []testResponse {
	return runConcurrently(slices.Repeat(requests, burstSize)...)
}

func (u *testUser) buildSendRequest(conversationID uuid.UUID, body string) func() testResponse {
	return func() testResponse { return u.postMessage(conversationID, object{"body": body}) }
}

// lockConversation holds a conversation's lock, like a slow write, until unlock is called.
func (s *testServer) lockConversation(conversationID uuid.UUID) (unlock func()) {
	s.t.Helper()
	connection, err := pgx.ConnectConfig(s.t.Context(), s.connection)
	require.NoError(s.t, err)
	tx, err := connection.Begin(s.t.Context())
	require.NoError(s.t, err)
	_, err = tx.Exec(s.t.Context(), "SELECT FROM conversations WHERE id = $1 FOR NO KEY UPDATE", conversationID)
	require.NoError(s.t, err)
	return func() { require.NoError(s.t, connection.Close(s.t.Context())) }
}

func (s *testServer) waitUntilBlockedByLock() {
	s.t.Helper()
	const query = "SELECT query FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	require.Eventually(s.t, func() bool { return len(s.queryText(query)) > 0 }, time.Minute, 10*time.Millisecond)
}

func TestConcurrentSendersGetTheirOwnMessages(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)

	responses := sendBurst(team.ana.buildSendRequest(groupID, "One"), team.ben.buildSendRequest(groupID, "Two"))

	actual := mapList(responses, func(response testResponse) []any {
		message := decodeBody[openapi.Message](response)
		return []any{message.SenderID, *message.Body}
	})
	assert.Equal(t, slices.Repeat([][]any{{team.ana.id, "One"}, {team.ben.id, "Two"}}, burstSize), actual)
}

func TestReadingAMessageLeavesItsConcurrentSuccessorsUnread(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	sendBurst(team.ana.buildSendRequest(chatID, "Hello"))

	actual := mapList(team.ben.listMessages(chatID, "").Messages, func(message openapi.Message) int { return team.ben.markRead(message).UnreadCount })

	assert.Equal(t, []int{9, 8, 7, 6, 5, 4, 3, 2, 1, 0}, actual)
}

func TestBatchOfValidMessagesDoesNotFail(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)

	roundTripCount := team.countRoundTrips(func() { sendBurst(team.ana.buildSendRequest(chatID, "Hello")) })

	assert.LessOrEqual(t, roundTripCount, 2*burstSize, "a message that repeats alone takes three more")
}

func TestConcurrentMessagesReachOnlyTheirOwnParticipants(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	privateID := team.ben.createGroupInShardOf(chatID, team.cai, team.dee)
	socket := team.ana.connectSocket()

	sendBurst(team.ben.buildSendRequest(chatID, "Hello"), team.cai.buildSendRequest(privateID, "Private"))

	assert.Equal(t, slices.Repeat([]string{"Hello"}, burstSize), collectBodies(takePayloads[openapi.Message](socket, "message:new")))
}

func TestConcurrentMentionsNameTheirOwnSenders(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)

	sendBurst(team.ana.buildSendRequest(groupID, team.ben.formatMention()), team.ben.buildSendRequest(groupID, team.ana.formatMention()))

	actorIDs := mapList(team.ben.listFeedItems(), func(item openapi.FeedItem) uuid.UUID { return item.ActorID })
	assert.Equal(t, slices.Repeat(collectUserIDs(team.ana), burstSize), actorIDs)
}

func TestRefusalDoesNotAffectConcurrentMessages(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)

	responses := sendBurst(team.ana.buildSendRequest(chatID, "Hello"), team.ben.buildSendRequest(chatID, " "), team.cai.buildSendRequest(chatID, "Denied"))

	expected := []int{http.StatusOK, http.StatusUnprocessableEntity, http.StatusForbidden}
	assert.Equal(t, slices.Repeat(expected, burstSize), collectStatuses(responses))
	assert.Equal(t, slices.Repeat([]string{"Hello"}, burstSize), collectBodies(team.ben.listMessages(chatID, "").Messages))
}

func TestLockedConversationDoesNotBlockMessagesToAnother(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	lockedID := team.ana.createDirectChat(team.ben)
	groupID := team.ben.createGroupInShardOf(lockedID, team.cai, team.dee)
	unlock := team.lockConversation(lockedID)

	responses := runConcurrently(team.ana.buildSendRequest(lockedID, "Waiting"), func() testResponse {
		defer unlock()
		team.waitUntilBlockedByLock()
		return team.cai.postMessage(groupID, object{"body": "Hello"})
	})

	assert.Equal(t, []int{http.StatusOK, http.StatusOK}, collectStatuses(responses))
}

// createGroupInShardOf creates a group whose messages share commits with those of conversationID.
func (u *testUser) createGroupInShardOf(conversationID uuid.UUID, others ...*testUser) uuid.UUID {
	u.t.Helper()
	groupID := uuid.New()
	groupID[0] = conversationID[0]
	u.post(u.formatWorkspacePath("/group-conversations"), object{"id": groupID, "name": "Launch", "userIds": collectUserIDs(others...)}).requireSuccess()
	return groupID
}
