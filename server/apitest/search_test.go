package apitest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"baton/server/internal/openapi"
)

func TestSearchMatchesFoldedSubstrings(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	mention := team.ben.formatMention() + " hello"
	for _, body := range []string{"Lunch at the Café", "Größe prüfen", "明日の会議は東京です", "50% off", "snake_case", mention} {
		team.ana.sendText(chatID, body)
	}
	cases := map[string][]string{
		"CAFE":                   {"Lunch at the Café"},
		"  café   lun ":          {"Lunch at the Café"},
		"lunch dinner":           nil,
		"grosse rufen":           {"Größe prüfen"},
		"会議":                     {"明日の会議は東京です"},
		"東京　明日":                  {"明日の会議は東京です"},
		"%":                      {"50% off"},
		"_":                      {"snake_case"},
		`\`:                      nil,
		"hello":                  {mention},
		team.ben.id.String()[:8]: nil,
	}
	for query, expected := range cases {
		assert.Equal(t, expected, team.ben.searchBodies(query), query)
	}
}

func TestSearchCoversOnlyWhatTheUserMayOpenInTheWorkspace(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ben.sendText(team.ben.createTask(team.ana).ConversationID, "budget in Ana's task")
	team.ben.sendText(team.ben.createDirectChat(team.cai), "budget in a private chat")
	anaInSales := team.ana.createWorkspace("Sales")
	anaInSales.sendText(anaInSales.createTask(anaInSales).ConversationID, "budget in another workspace")

	assert.Equal(t, []string{"budget in Ana's task"}, team.ana.searchBodies("budget"))
}

func TestSearchWithinAConversationIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.sendText(chatID, "budget one")
	team.ana.sendText(chatID, "budget two")
	team.ana.sendText(team.ana.createDirectChat(team.cai), "budget elsewhere")
	path := team.ana.formatWorkspacePath("/messages?query=budget&limit=1&conversationId=%s", chatID)

	first := decodeBody[openapi.MessageResultPage](team.ana.get(path))
	second := decodeBody[openapi.MessageResultPage](team.ana.get(path + "&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"budget two", "budget one"}, collectBodies(slices.Concat(first.Messages, second.Messages)))
	assert.Equal(t, []openapi.Conversation{team.ana.getConversation(chatID).Conversation}, first.Conversations)
	assert.Nil(t, second.NextCursor)
}

func TestSearchFollowsAnEdit(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendText(team.ana.createDirectChat(team.ben), "Monday")

	team.ana.editMessage(message, "Tuesday").requireSuccess()

	assert.Empty(t, team.ben.searchBodies("monday"))
	assert.Equal(t, []string{"Tuesday"}, team.ben.searchBodies("tuesday"))
}

func TestBlankSearchIsRefused(t *testing.T) {
	t.Parallel()
	ana := startTestServer(t).createAdmin("Ana", "Ops")

	ana.get(ana.formatWorkspacePath("/messages?query=+")).requireRefusal(http.StatusUnprocessableEntity, "text_required")
}

func TestSearchFindsAMessageAfterTheIndexIsMerged(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	team.ana.sendText(team.ana.createDirectChat(team.ben), "Quarterly budget")

	require.NoError(t, team.app.Services.System.MergeSearchIndex(t.Context()))

	assert.Equal(t, []string{"Quarterly budget"}, team.ben.searchBodies("budget"))
}
