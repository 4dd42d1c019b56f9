package apitest

import (
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/openapi"
)

func (u *testUser) formatMention() string {
	return "<@" + u.id.String() + ">"
}

func (u *testUser) postDirectChat(partner *testUser) testResponse {
	u.t.Helper()
	return u.post(u.formatWorkspacePath("/direct-conversations"), object{"userId": partner.id})
}

func (u *testUser) createDirectChat(partner *testUser) uuid.UUID {
	u.t.Helper()
	return decodeBody[openapi.ConversationState](u.postDirectChat(partner)).Conversation.ID
}

func (u *testUser) postGroup(name string, others ...*testUser) testResponse {
	u.t.Helper()
	return u.post(u.formatWorkspacePath("/group-conversations"), object{"id": uuid.New(), "name": name, "userIds": collectUserIDs(others...)})
}

func (u *testUser) createGroup(name string, others ...*testUser) uuid.UUID {
	u.t.Helper()
	return decodeBody[openapi.ConversationWriteResult](u.postGroup(name, others...)).State.Conversation.ID
}

func (u *testUser) addParticipants(groupID uuid.UUID, users ...*testUser) testResponse {
	u.t.Helper()
	return u.post(fmt.Sprintf("/conversations/%s/participants", groupID), object{"userIds": collectUserIDs(users...)})
}

func (u *testUser) removeParticipant(groupID uuid.UUID, participant *testUser) testResponse {
	u.t.Helper()
	return u.delete(fmt.Sprintf("/conversations/%s/participants/%s", groupID, participant.id))
}

func (u *testUser) getConversation(conversationID uuid.UUID) openapi.ConversationState {
	u.t.Helper()
	return decodeBody[openapi.ConversationState](u.get("/conversations/" + conversationID.String()))
}

func (u *testUser) listChatIDs(query string) []uuid.UUID {
	u.t.Helper()
	page := decodeBody[openapi.ConversationPage](u.get(u.formatWorkspacePath("/conversations?%s", query)))
	return mapList(page.Conversations, func(state openapi.ConversationState) uuid.UUID { return state.Conversation.ID })
}

func (u *testUser) updateSettings(conversationID uuid.UUID, settings object) openapi.ConversationSummary {
	u.t.Helper()
	return decodeBody[openapi.ConversationSummary](u.patch(fmt.Sprintf("/conversations/%s/settings", conversationID), settings))
}

func (u *testUser) markRead(message openapi.Message) openapi.ConversationSummary {
	u.t.Helper()
	path := fmt.Sprintf("/conversations/%s/read-state", message.ConversationID)
	return decodeBody[openapi.ConversationSummary](u.put(path, object{"lastReadAt": message.CreatedAt}))
}

func (u *testUser) pinMessage(message openapi.Message) testResponse {
	u.t.Helper()
	return u.put(fmt.Sprintf("/conversations/%s/pin", message.ConversationID), object{"messageId": message.ID})
}

// postMessage sends fields, with a new id unless they have one.
func (u *testUser) postMessage(conversationID uuid.UUID, fields object) testResponse {
	u.t.Helper()
	return u.post(fmt.Sprintf("/conversations/%s/messages", conversationID), mergeObjects(object{"id": uuid.New()}, fields))
}

func (u *testUser) sendText(conversationID uuid.UUID, body string) openapi.Message {
	u.t.Helper()
	return decodeBody[openapi.Message](u.postMessage(conversationID, object{"body": body}))
}

func (u *testUser) editMessage(message openapi.Message, body string) testResponse {
	u.t.Helper()
	return u.patch("/messages/"+message.ID.String(), object{"body": body})
}

func (u *testUser) deleteMessage(message openapi.Message) testResponse {
	u.t.Helper()
	return u.delete("/messages/" + message.ID.String())
}

func (u *testUser) forwardMessage(source openapi.Message, conversationID uuid.UUID) testResponse {
	u.t.Helper()
	return u.post(fmt.Sprintf("/conversations/%s/forwarded-messages", conversationID), object{"id": uuid.New(), "sourceMessageId": source.ID})
}

func (u *testUser) setReaction(message openapi.Message, emoji string, isActive bool) testResponse {
	u.t.Helper()
	return u.put(fmt.Sprintf("/messages/%s/reaction", message.ID), object{"emoji": emoji, "isActive": isActive})
}

func (u *testUser) setSaved(message openapi.Message, isSaved bool) testResponse {
	u.t.Helper()
	return u.put(fmt.Sprintf("/messages/%s/saved-state", message.ID), object{"isSaved": isSaved})
}

func (u *testUser) listMessages(conversationID uuid.UUID, query string) openapi.MessagePage {
	u.t.Helper()
	return decodeBody[openapi.MessagePage](u.get(fmt.Sprintf("/conversations/%s/messages?%s", conversationID, query)))
}

func (u *testUser) listChanges(conversationID uuid.UUID, since openapi.Timestamp, limit int) openapi.ConversationChanges {
	u.t.Helper()
	path := fmt.Sprintf("/conversations/%s/changes?since=%s&limit=%d", conversationID, time.Time(since).Format(time.RFC3339Nano), limit)
	return decodeBody[openapi.ConversationChanges](u.get(path))
}

func (u *testUser) listSavedBodies() []string {
	u.t.Helper()
	return collectBodies(decodeBody[openapi.MessageResultPage](u.get(u.formatWorkspacePath("/saved-messages"))).Messages)
}

func (u *testUser) searchBodies(query string) []string {
	u.t.Helper()
	path := u.formatWorkspacePath("/messages?query=%s", url.QueryEscape(query))
	return collectBodies(decodeBody[openapi.MessageResultPage](u.get(path)).Messages)
}

// collectBodies returns the body of each message, or the event type of a system message.
func collectBodies(messages []openapi.Message) []string {
	return mapList(messages, func(message openapi.Message) string {
		if message.SystemEvent != nil {
			return string(message.SystemEvent.Type)
		}
		return openapi.GetValue(message.Body)
	})
}

func collectParticipantIDs(conversation openapi.Conversation) []uuid.UUID {
	return mapList(conversation.Participants, func(participant openapi.Participant) uuid.UUID { return participant.UserID })
}

func collectSystemEvents(messages []openapi.Message) []openapi.SystemEvent {
	return mapList(messages, func(message openapi.Message) openapi.SystemEvent { return *message.SystemEvent })
}
