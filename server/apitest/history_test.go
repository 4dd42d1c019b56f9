package apitest

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

// sendNumberedMessages sends the bodies "0", "1" and so on.
func sendNumberedMessages(sender *testUser, conversationID uuid.UUID, messageCount int) []openapi.Message {
	sender.t.Helper()
	messages := make([]openapi.Message, messageCount)
	for index := range messages {
		messages[index] = sender.sendText(conversationID, strconv.Itoa(index))
	}
	return messages
}

func TestHistoryIsPagedInBothDirections(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	messages := sendNumberedMessages(team.ana, chatID, 8)
	type page struct {
		bodies             string
		hasOlder, hasNewer bool
	}
	cases := map[string]page{
		"limit=3": {"567", true, false},
		"limit=8": {"01234567", false, false},
		"limit=3&before=" + messages[5].ID.String(): {"234", true, true},
		"limit=3&before=" + messages[3].ID.String(): {"012", false, true},
		"limit=3&after=" + messages[0].ID.String():  {"123", true, true},
		"limit=3&after=" + messages[4].ID.String():  {"567", true, false},
		"limit=3&around=" + messages[4].ID.String(): {"345", true, true},
		"limit=3&around=" + messages[0].ID.String(): {"012", false, true},
		"limit=3&around=" + messages[7].ID.String(): {"567", true, false},
		"limit=1&around=" + messages[4].ID.String(): {"4", true, true},
		"around=" + messages[4].ID.String():         {"01234567", false, false},
	}
	for query, expected := range cases {
		actual := team.ben.listMessages(chatID, query)

		assert.Equal(t, expected, page{strings.Join(collectBodies(actual.Messages), ""), actual.HasOlder, actual.HasNewer}, query)
	}
}

func TestHistoryAcceptsOneAnchor(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendText(team.ana.createDirectChat(team.ben), "Hello")

	response := team.ana.get(fmt.Sprintf("/conversations/%s/messages?before=%s&after=%[2]s", message.ConversationID, message.ID))

	response.requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
}

func TestCatchUpReturnsEveryKindOfChange(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai, team.dee)
	messages := sendNumberedMessages(team.ana, groupID, 4)
	syncedAt := team.ben.listMessages(groupID, "").SyncedAt
	expected := []openapi.Message{
		decodeBody[openapi.Message](team.cai.setReaction(messages[2], "👍", true)),
		decodeBody[openapi.Message](team.ana.editMessage(messages[0], "Edited")),
		decodeBody[openapi.Message](team.ana.deleteMessage(messages[1])),
		decodeBody[openapi.ConversationWriteResult](team.ana.removeParticipant(groupID, team.dee)).Messages[0],
		team.ana.sendText(groupID, "New"),
	}
	team.cai.markRead(messages[3])

	changes := team.ben.listChanges(groupID, syncedAt, 100)

	assert.Equal(t, expected, changes.Messages)
	assert.Equal(t, []openapi.Participant{
		{UserID: team.ana.id, LastReadAt: buildTimestamp(0)},
		{UserID: team.ben.id, LastReadAt: buildTimestamp(0)},
		{UserID: team.cai.id, LastReadAt: messages[3].CreatedAt},
	}, changes.State.Conversation.Participants)
}

func TestCatchUpPageNeverSplitsATimestamp(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	task := team.ana.createTask(team.ben)
	team.ana.updateTask(task, object{"title": "Final brief", "description": "Two pages"}, buildDeadline(time.Hour)).requireSuccess()
	team.ana.sendText(task.ConversationID, "Later")

	first := team.ben.listChanges(task.ConversationID, task.CreatedAt, 1)
	second := team.ben.listChanges(task.ConversationID, first.SyncedAt, 1)

	assert.Equal(t, []string{"task_renamed", "task_description_changed", "task_deadline_changed"}, collectBodies(first.Messages))
	assert.True(t, first.HasMore)
	assert.Equal(t, []string{"Later"}, collectBodies(second.Messages))
	assert.False(t, second.HasMore)
}

func TestCatchUpDuringConcurrentSendsReturnsEachMessageOnceInOrder(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	syncedAt := team.ben.listMessages(chatID, "").SyncedAt
	sendMessage := func() testResponse { return team.ana.postMessage(chatID, object{"body": "Hello"}) }
	sent := make(chan []testResponse, 1)
	go func() { sent <- runConcurrently(slices.Repeat([]func() testResponse{sendMessage}, 60)...) }()

	var received []openapi.Message
	for isComplete := false; !isComplete; {
		isSendingComplete := len(sent) > 0
		changes := team.ben.listChanges(chatID, syncedAt, 7)
		received, syncedAt = append(received, changes.Messages...), changes.SyncedAt
		isComplete = isSendingComplete && !changes.HasMore
	}

	assert.Len(t, received, 60)
	assert.Equal(t, team.ben.listMessages(chatID, "limit=100").Messages, received)
}
