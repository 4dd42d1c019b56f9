package openapi

import (
	"encoding/json"
	"fmt"

	"baton/server/internal/model"
)

// MarshalEventPayload returns the JSON that the contract's ServerEvents schema specifies for payload.
func MarshalEventPayload(payload any) (json.RawMessage, error) {
	switch payload := payload.(type) {
	case json.RawMessage:
		return payload, nil
	case model.Message:
		return json.Marshal(ConvertMessage(payload))
	case model.Task:
		return json.Marshal(ConvertTask(payload))
	case model.FeedItem:
		return json.Marshal(convertFeedItem(payload))
	case model.FeedRead:
		return json.Marshal(ConvertFeedRead(payload))
	case model.Doc:
		return json.Marshal(ConvertDoc(payload))
	case model.Typing:
		return json.Marshal(TypingEvent(payload))
	case model.Conversation:
		return json.Marshal(convertConversation(payload))
	case model.ConversationReference:
		return json.Marshal(ConversationReference(payload))
	case model.ConversationSummary:
		return json.Marshal(ConvertSummary(payload))
	case model.ReadReceipt:
		return json.Marshal(ReadReceiptEvent{ConversationID: payload.ConversationID, UserID: payload.UserID, LastReadAt: Timestamp(payload.LastReadAt)})
	case model.Membership:
		return json.Marshal(ConvertMember(payload))
	case model.User:
		return json.Marshal(ConvertProfile(payload))
	case model.Push:
		return json.Marshal(Notification{Title: payload.Title, Body: payload.Body, Data: NotificationTarget(payload.Data)})
	case model.WorkspaceReference:
		return json.Marshal(WorkspaceReference(payload))
	}
	return nil, fmt.Errorf("event payload has no conversion: type=%T", payload)
}
