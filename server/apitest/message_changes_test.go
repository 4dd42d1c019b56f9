package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"baton/server/internal/openapi"
)

func TestEditReachesTheOthersLive(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	expected := team.ana.sendText(team.ana.createDirectChat(team.ben), "Monday")
	socket := team.ben.connectSocket()
	team.clock.Advance(time.Minute)

	team.ana.editMessage(expected, "Tuesday").requireSuccess()

	expected.Body, expected.UpdatedAt, expected.EditedAt = new("Tuesday"), buildTimestamp(time.Minute), new(buildTimestamp(time.Minute))
	assert.Equal(t, []openapi.Message{expected}, takePayloads[openapi.Message](socket, "message:state"))
}

func TestOnlyTheAuthorEditsAndDeletes(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	groupID := team.ana.createGroup("Launch", team.ben, team.cai)
	ownSystemMessage := team.ana.listMessages(groupID, "").Messages[0]

	for _, message := range []openapi.Message{team.ben.sendText(groupID, "Hello"), ownSystemMessage} {
		team.ana.editMessage(message, "Changed").requireRefusal(http.StatusForbidden, "not_sender")
		team.ana.deleteMessage(message).requireRefusal(http.StatusForbidden, "not_sender")
	}
}

func TestDeletedMessageKeepsOnlyItsPosition(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendText(team.ana.createDirectChat(team.ben), team.ben.formatMention())
	team.ben.setReaction(message, "👍", true).requireSuccess()
	team.clock.Advance(time.Minute)

	team.ana.deleteMessage(message).requireSuccess()

	assert.Equal(t, []openapi.Message{{
		ID:             message.ID,
		ConversationID: message.ConversationID,
		SenderID:       team.ana.id,
		Kind:           "text",
		Mentions:       []uuid.UUID{},
		Reactions:      []openapi.Reaction{},
		CreatedAt:      message.CreatedAt,
		UpdatedAt:      buildTimestamp(time.Minute),
		DeletedAt:      new(buildTimestamp(time.Minute)),
	}}, team.ben.listMessages(message.ConversationID, "").Messages)
}

func TestDeletionErasesTheMessageEverywhere(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	message := team.ana.sendText(chatID, team.ben.formatMention()+" secret")
	team.ben.postMessage(chatID, object{"body": "Noted", "replyToMessageId": message.ID}).requireSuccess()
	team.ben.pinMessage(message).requireSuccess()
	team.ben.setSaved(message, true).requireSuccess()

	team.ana.deleteMessage(message).requireSuccess()

	assert.Nil(t, team.ben.listMessages(chatID, "").Messages[1].ReplyTo.Body)
	assert.Nil(t, team.ben.getConversation(chatID).Conversation.PinnedMessage)
	assert.Empty(t, team.ben.searchBodies("secret"))
	assert.Empty(t, team.ben.listFeedItems())
	assert.Empty(t, team.ben.listSavedBodies())
	assert.Empty(t, team.queryText("SELECT body FROM messages WHERE messages::text LIKE '%secret%'"))
}

func TestDeletedMessageAcceptsNoAction(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	ana, chatID := team.ana, team.ana.createDirectChat(team.ben)
	message := decodeBody[openapi.Message](ana.deleteMessage(ana.sendText(chatID, "Hello")))

	for _, response := range []testResponse{
		ana.editMessage(message, "Restored"),
		ana.setReaction(message, "👍", true),
		ana.pinMessage(message),
		ana.setSaved(message, true),
		ana.forwardMessage(message, chatID),
	} {
		response.requireRefusal(http.StatusConflict, "message_deleted")
	}
}

func TestDeletingTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	deleted := decodeBody[openapi.Message](team.ana.deleteMessage(team.ana.sendText(team.ana.createDirectChat(team.ben), "Hello")))

	assert.Equal(t, deleted, decodeBody[openapi.Message](team.ana.deleteMessage(deleted)))
}

func TestReactionsAreGroupedInOrderOfFirstUse(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendText(team.ana.createDirectChat(team.ben), "Shipped")

	team.ben.setReaction(message, "🚀", true).requireSuccess()
	team.ben.setReaction(message, "🎉", true).requireSuccess()
	team.ana.setReaction(message, "🚀", true).requireSuccess()
	team.ana.setReaction(message, "🚀", true).requireSuccess()

	assert.Equal(t, []openapi.Reaction{
		{Emoji: "🚀", UserIDs: collectUserIDs(team.ben, team.ana)},
		{Emoji: "🎉", UserIDs: collectUserIDs(team.ben)},
	}, team.ana.listMessages(message.ConversationID, "").Messages[0].Reactions)
}

func TestRemovingAReactionLeavesTheOthers(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendText(team.ana.createDirectChat(team.ben), "Shipped")
	team.ana.setReaction(message, "🚀", true).requireSuccess()
	expected := decodeBody[openapi.Message](team.ben.setReaction(message, "🎉", true)).Reactions
	team.ben.setReaction(message, "🚀", true).requireSuccess()

	actual := decodeBody[openapi.Message](team.ben.setReaction(message, "🚀", false)).Reactions

	assert.Equal(t, expected, actual)
}

func TestMessageHasAtMost20DifferentReactions(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendText(team.ana.createDirectChat(team.ben), "Shipped")
	for offset := range rune(20) {
		team.ana.setReaction(message, string('😀'+offset), true).requireSuccess()
	}

	team.ben.setReaction(message, "🚀", true).requireRefusal(http.StatusUnprocessableEntity, "too_many_reactions")
	team.ben.setReaction(message, "😀", true).requireSuccess()
}

func TestNonParticipantCannotActOnAMessage(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	private := team.ben.sendText(team.ben.createDirectChat(team.cai), "Private")

	for _, response := range []testResponse{
		team.ana.setReaction(private, "👀", true),
		team.ana.setSaved(private, true),
		team.ana.pinMessage(private),
		team.ana.editMessage(private, "Changed"),
		team.ana.deleteMessage(private),
	} {
		response.requireRefusal(http.StatusForbidden, "not_participant")
	}
}

func TestSavedMessagesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID := team.ana.createDirectChat(team.ben)
	older, newer := team.ana.sendText(chatID, "Older"), team.ana.sendText(chatID, "Newer")

	team.ben.setSaved(newer, true).requireSuccess()
	team.ben.setSaved(older, true).requireSuccess()

	assert.Equal(t, []string{"Newer", "Older"}, team.ben.listSavedBodies())
}

func TestSavedMessagesArePrivate(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendText(team.ana.createDirectChat(team.ben), "Hello")

	team.ben.setSaved(message, true).requireSuccess()

	assert.Empty(t, team.ana.listSavedBodies())
}

func TestSavedMessagesArePagedWithinOneWorkspace(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	chatID, anaInSales := team.ana.createDirectChat(team.ben), team.ana.createWorkspace("Sales")
	for _, body := range []string{"First", "Second", "Third"} {
		team.ana.setSaved(team.ben.sendText(chatID, body), true).requireSuccess()
	}
	team.ana.setSaved(anaInSales.sendText(anaInSales.createTask(anaInSales).ConversationID, "Sales"), true).requireSuccess()
	path := team.ana.formatWorkspacePath("/saved-messages?limit=2")

	first := decodeBody[openapi.MessageResultPage](team.ana.get(path))
	second := decodeBody[openapi.MessageResultPage](team.ana.get(path + "&cursor=" + *first.NextCursor))

	assert.Equal(t, []string{"Third", "Second"}, collectBodies(first.Messages))
	assert.Equal(t, []string{"First"}, collectBodies(second.Messages))
}

func TestSummaryFollowsTheSavedState(t *testing.T) {
	t.Parallel()
	team := createTestTeam(t)
	message := team.ana.sendText(team.ana.createDirectChat(team.ben), "Hello")

	assert.Equal(t, []uuid.UUID{message.ID}, decodeBody[openapi.ConversationSummary](team.ben.setSaved(message, true)).SavedMessageIDs)
	assert.Empty(t, decodeBody[openapi.ConversationSummary](team.ben.setSaved(message, false)).SavedMessageIDs)
}
