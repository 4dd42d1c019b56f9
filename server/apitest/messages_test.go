package apitest

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestMessageReachesEveryParticipantsDevices(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	sockets := []*testSocket{team.ana.connectSocket(), team.ben.connectSocket(), team.ben.createSession().connectSocket()}

	message := team.ana.sendText(chatID, "Hello")

	for _, socket := range sockets {
		assert.Equal(t, []openapi.Message{message}, takePayloads[openapi.Message](socket, "message:new"))
	}
}

func TestMessageToOfflineParticipantsReachesNobodyElse(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	adminSocket := team.ana.connectSocket()

	team.ben.sendText(team.ben.createDirectChat(team.cai), "Private")

	assert.Empty(t, adminSocket.takeEvents())
}

func TestNonParticipantCannotSend(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ben.createDirectChat(team.cai)

	team.ana.postMessage(chatID, object{"body": "Hello"}).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestRetryAfterALostResponseStoresOneMessage(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	socket := team.ben.connectSocket()
	path, body := addClientID(fmt.Sprintf("/conversations/%s/messages", chatID)), object{"id": uuid.New(), "body": "Hello"}
	first := decodeBody[openapi.Message](team.ana.post(path, body))

	retried := decodeBody[openapi.Message](team.ana.post(path, body))

	assert.Equal(t, first, retried)
	assert.Equal(t, []openapi.Message{first}, team.ben.listMessages(chatID, "").Messages)
	assert.Equal(t, []string{"message:new"}, socket.takeEventNames())
}

func TestConcurrentRetriesStoreOneMessage(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	path, body := addClientID(fmt.Sprintf("/conversations/%s/messages", chatID)), object{"id": uuid.New(), "body": "Hello"}
	sendMessage := func() testResponse { return team.ana.post(path, body) }

	responses := runConcurrently(sendMessage, sendMessage, sendMessage)

	assert.Equal(t, []int{http.StatusOK, http.StatusOK, http.StatusOK}, collectStatuses(responses))
	assert.Len(t, team.ben.listMessages(chatID, "").Messages, 1)
}

func TestRetryAfterLosingAccessReturnsNoContent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	path, body := addClientID(fmt.Sprintf("/conversations/%s/messages", groupID)), object{"id": uuid.New(), "body": "Hello"}
	team.ben.post(path, body).requireSuccess()
	team.ana.removeParticipant(groupID, team.ben).requireSuccess()

	team.ben.post(path, body).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestRefusedWriteCanBeRetriedUnderTheSameClientID(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	path := addClientID(fmt.Sprintf("/conversations/%s/messages", team.ana.createDirectChat(team.ben)))
	team.ana.post(path, object{"id": uuid.New(), "body": " \n "}).requireRefusal(http.StatusUnprocessableEntity, "text_required")

	message := decodeBody[openapi.Message](team.ana.post(path, object{"id": uuid.New(), "body": "Hello"}))

	assert.Equal(t, new("Hello"), message.Body)
}

func TestExistingMessageIDUnderANewClientIDIsAConflict(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	original := team.ben.sendText(team.ben.createDirectChat(team.cai), "Private")

	response := team.ana.postMessage(team.ana.createDirectChat(team.dee), object{"id": original.ID, "body": "Overwritten"})

	response.requireRefusal(http.StatusConflict, "id_conflict")
	assert.Equal(t, []openapi.Message{original}, team.ben.listMessages(original.ConversationID, "").Messages)
}

func TestMessageLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)

	team.ana.postMessage(chatID, object{"body": strings.Repeat("🎉", 4000)}).requireSuccess()
	refusal := team.ana.postMessage(chatID, object{"body": strings.Repeat("a", 4001)}).requireRefusal(http.StatusUnprocessableEntity, "text_too_long")

	assert.Equal(t, new("body"), refusal.Field)
}

func TestMentionsAreLimitedToParticipants(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	body := strings.Join([]string{team.ben.formatMention(), team.cai.formatMention(), team.ben.formatMention(), "ops@example.com"}, " ")

	message := team.ana.sendText(team.ana.createDirectChat(team.ben), body)

	assert.Equal(t, collectUserIDs(team.ben), message.Mentions)
}

func TestReplyQuotesTheCurrentContent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	question := team.ana.sendText(chatID, "Monday?")
	team.ben.postMessage(chatID, object{"body": "Yes", "replyToMessageId": question.ID}).requireSuccess()

	edited := decodeBody[openapi.Message](team.ana.editMessage(question, "Tuesday?"))

	expected := openapi.MessageQuote{ID: question.ID, SenderID: team.ana.id, Kind: "text", Body: new("Tuesday?"), UpdatedAt: edited.UpdatedAt}
	assert.Equal(t, &expected, team.ben.listMessages(chatID, "").Messages[1].ReplyTo)
}

func TestReplyCannotQuoteAnotherConversation(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	private := team.ben.sendText(team.ben.createDirectChat(team.cai), "Private")

	response := team.ana.postMessage(team.ana.createDirectChat(team.ben), object{"body": "Hello", "replyToMessageId": private.ID})

	response.requireRefusal(http.StatusNotFound, "not_found")
}

func TestForwardCopiesTheBodyWithoutMentioningAnyone(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	source := team.ben.sendText(team.ana.createGroup("Launch", team.ben, team.cai), team.cai.formatMention()+" please check")

	forwarded := decodeBody[openapi.Message](team.ana.forwardMessage(source, team.ana.createDirectChat(team.cai)))

	assert.True(t, forwarded.IsForwarded)
	assert.Equal(t, team.ana.id, forwarded.SenderID)
	assert.Equal(t, source.Body, forwarded.Body)
	assert.Empty(t, forwarded.Mentions)
}

func TestForwardRequiresAccessToTheSource(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	private := team.ben.sendText(team.ben.createDirectChat(team.cai), "Private")

	team.ana.forwardMessage(private, team.ana.createDirectChat(team.dee)).requireRefusal(http.StatusForbidden, "not_participant")
}

func TestForwardStaysWithinTheWorkspace(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	source := team.ana.sendText(team.ana.createDirectChat(team.ben), "Internal")
	anaInSales := team.ana.createWorkspace("Sales")
	salesChatID := anaInSales.createDirectChat(anaInSales.addMember(team.ben))

	team.ana.forwardMessage(source, salesChatID).requireRefusal(http.StatusUnprocessableEntity, "invalid_request")
}

func TestEndedSessionCannotSend(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.post("/auth/logout", nil).requireSuccess()

	response := team.ana.postMessage(chatID, object{"body": "Hello"})

	response.requireRefusal(http.StatusUnauthorized, "unauthenticated")
	assert.Empty(t, team.ben.listMessages(chatID, "").Messages)
}

func TestRetryAfterSignOutReturnsNoContent(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	path := addClientID(fmt.Sprintf("/conversations/%s/messages", team.ana.createDirectChat(team.ben)))
	body := object{"id": uuid.New(), "body": "Hello"}
	team.ana.post(path, body).requireSuccess()
	team.ana.post("/auth/logout", nil).requireSuccess()

	team.ana.post(path, body).requireRefusal(http.StatusUnauthorized, "unauthenticated")
}

func TestSendingTakesTwoRoundTrips(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai, team.dee)

	roundTripCount := team.countRoundTrips(func() { team.ana.sendText(groupID, "Hello") })

	assert.Equal(t, 2, roundTripCount, "BEGIN, session, clientId, lock, participants; INSERT, COMMIT")
}
