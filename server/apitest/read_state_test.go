package apitest

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestUnreadCountCoversOtherPeoplesMessagesAndTaskCards(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	first := team.ana.sendText(groupID, team.ben.formatMention())
	team.ana.createTask(team.cai, buildCard(groupID))
	team.ana.addParticipants(groupID, team.dee).requireSuccess()
	own := team.ben.sendText(groupID, "Sent without reading")

	summary := team.ben.getConversation(groupID).Summary

	assert.Equal(t, 2, summary.UnreadCount)
	assert.Equal(t, &first.ID, summary.FirstUnreadMessageID)
	assert.True(t, summary.HasUnreadMention)
	assert.Equal(t, &own, summary.LastMessage)
}

func TestMessageDeletedBeforeItIsReadDoesNotCount(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.sendText(chatID, "First")
	second := team.ana.sendText(chatID, "Second")
	socket := team.ben.connectSocket()

	team.ana.deleteMessage(second).requireSuccess()

	assert.Equal(t, 1, takePayloads[openapi.ConversationSummary](socket, "summary:updated")[0].UnreadCount)
	assert.Equal(t, 0, team.ben.markRead(second).UnreadCount)
}

func TestLastReadAtNeverDecreases(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	first, second := team.ana.sendText(chatID, "First"), team.ana.sendText(chatID, "Second")
	team.ben.markRead(second)

	assert.Equal(t, second.CreatedAt, team.ben.markRead(first).LastReadAt)
}

func TestFutureLastReadAtDoesNotHideLaterMessages(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.ana.sendText(chatID, "First")
	team.ben.put(fmt.Sprintf("/conversations/%s/read-state", chatID), object{"lastReadAt": buildTimestamp(time.Hour)}).requireSuccess()

	team.ana.sendText(chatID, "Second")

	assert.Equal(t, 1, team.ben.getConversation(chatID).Summary.UnreadCount)
}

func TestReadReceiptGoesOnlyToTheSendersOfTheMessagesRead(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	message := team.ana.sendText(groupID, "Read")
	team.cai.sendText(groupID, "Still unread")
	anaSocket, caiSocket := team.ana.connectSocket(), team.cai.connectSocket()

	team.ben.markRead(message)

	expected := openapi.ReadReceiptEvent{ConversationID: groupID, UserID: team.ben.id, LastReadAt: message.CreatedAt}
	assert.Equal(t, []openapi.ReadReceiptEvent{expected}, takePayloads[openapi.ReadReceiptEvent](anaSocket, "participant:read"))
	assert.Empty(t, caiSocket.takeEvents())
}

func TestEveryWriteAdvancesUpdatedAtEvenIfTheClockGoesBack(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	team.clock.Advance(-time.Hour)

	message := team.ana.sendText(chatID, "Hello")
	actual := []openapi.Timestamp{
		message.UpdatedAt,
		team.ben.markRead(message).UpdatedAt,
		team.ben.updateSettings(chatID, object{"isMuted": true}).UpdatedAt,
		decodeBody[openapi.ConversationSummary](team.ben.setSaved(message, true)).UpdatedAt,
	}

	offsets := []time.Duration{time.Millisecond, 2 * time.Millisecond, 3 * time.Millisecond, 4 * time.Millisecond}
	assert.Equal(t, mapList(offsets, buildTimestamp), actual)
}
