package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestPinIsReplacedAndRemovedLive(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	first, second := team.ana.sendText(chatID, "First"), team.ana.sendText(chatID, "Second")
	socket := team.ana.connectSocket()

	team.ana.pinMessage(first).requireSuccess()
	team.ben.pinMessage(second).requireSuccess()
	team.ben.put(fmt.Sprintf("/conversations/%s/pin", chatID), object{}).requireSuccess()

	conversations := takePayloads[openapi.Conversation](socket, "conversation:updated")
	pins := mapList(conversations, func(conversation openapi.Conversation) *openapi.Message { return conversation.PinnedMessage })
	assert.Equal(t, []*openapi.Message{&first, &second, nil}, pins)
}

func TestMessageOfAnotherConversationCannotBePinned(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	private := team.ben.sendText(team.ben.createDirectChat(team.cai), "Private")

	response := team.ana.put(fmt.Sprintf("/conversations/%s/pin", team.ana.createDirectChat(team.ben)), object{"messageId": private.ID})

	response.requireRefusal(http.StatusNotFound, "not_found")
}
