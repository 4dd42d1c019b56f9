package apitest

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

const defaultPageSize = 50

// storeMessages stores messageCount messages with body, a minute after the previous ones, and
// updates the table size from which a search chooses its method.
func (u *testUser) storeMessages(conversationID uuid.UUID, body string, messageCount int) {
	u.t.Helper()
	u.server.clock.Advance(time.Minute)
	const columns = "conversation_id, sender_id, kind, body, search_text, mentions, is_forwarded, created_at, updated_at"
	u.server.queryText("INSERT INTO messages (id, "+columns+") SELECT gen_random_uuid(), "+columns+
		" FROM messages, generate_series(2, $2::integer) WHERE id = $1", u.sendText(conversationID, body).ID, messageCount)
	u.server.queryText("ANALYZE messages")
}

func TestSearchForAFrequentWordSkipsWhatTheUserMayNotOpen(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.storeMessages(chatID, "old budget", 100)
	team.ben.storeMessages(team.ben.createDirectChat(team.cai), "private budget", 100)
	team.ana.storeMessages(chatID, "new budget", 1)

	expected := append([]string{"new budget"}, slices.Repeat([]string{"old budget"}, defaultPageSize-1)...)
	assert.Equal(t, expected, team.ana.searchBodies("budget"))
}

func TestSearchFindsAnOldMessageAmongManyOfAnotherWorkspace(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.sendText(chatID, "old budget")
	team.ana.sendText(chatID, "lunch")
	anaInSales := team.ana.createWorkspace("Sales")
	anaInSales.storeMessages(anaInSales.createTask(anaInSales).ConversationID, "sales budget", 2000)

	assert.Equal(t, []string{"old budget"}, team.ana.searchBodies("budget"))
}

func TestSearchForARecentlyFrequentWordReachesItsOldestMatch(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.storeMessages(chatID, "old budget", 1)
	team.ana.storeMessages(chatID, "lunch", 4000)
	team.ana.storeMessages(chatID, "new budget", defaultPageSize)
	path := team.ana.formatWorkspacePath("/messages?query=budget")

	first := decodeBody[openapi.MessageResultPage](team.ana.get(path))
	require.NotNil(t, first.NextCursor)
	second := decodeBody[openapi.MessageResultPage](team.ana.get(path + "&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"old budget"}, collectBodies(second.Messages))
}
