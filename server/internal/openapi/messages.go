package openapi

import (
	"slices"

	"baton/server/internal/model"
)

// ConvertMessage returns a message, which every participant sees alike.
func ConvertMessage(message model.Message) Message {
	return Message{
		ID:             message.ID,
		ConversationID: message.ConversationID,
		SenderID:       message.SenderID,
		Kind:           MessageKind(message.Kind),
		Body:           omitEmptyText(message.Body),
		Mentions:       convertIDs(message.Mentions),
		Attachment:     convertOptional(message.Attachment, convertAttachment),
		Doc:            convertDocReference(message),
		SystemEvent:    convertOptional(message.SystemEvent, convertSystemEvent),
		ReplyTo:        convertOptional(message.ReplyToMessage, convertQuote),
		Reactions:      groupReactions(message.Reactions),
		IsForwarded:    message.IsForwarded,
		CreatedAt:      Timestamp(message.CreatedAt),
		UpdatedAt:      Timestamp(message.UpdatedAt),
		EditedAt:       (*Timestamp)(message.EditedAt),
		DeletedAt:      (*Timestamp)(message.DeletedAt),
	}
}

// ConvertMessagePage returns a page of a conversation's history.
func ConvertMessagePage(page model.MessagePage) MessagePage {
	return MessagePage{
		Messages: convertList(page.Messages, ConvertMessage),
		Tasks:    convertList(page.Tasks, ConvertTask),
		HasOlder: page.HasOlder,
		HasNewer: page.HasNewer,
		SyncedAt: Timestamp(page.SyncedAt),
	}
}

// ConvertMessageResultPage returns a page of messages with their conversations.
func ConvertMessageResultPage(page model.MessageResultPage) MessageResultPage {
	return MessageResultPage{
		Messages:      convertList(page.Items, ConvertMessage),
		Conversations: convertList(page.Conversations, convertConversation),
		NextCursor:    encodeCursor(page.NextCursor),
	}
}

func convertQuote(message model.Message) MessageQuote {
	return MessageQuote{
		ID:         message.ID,
		SenderID:   message.SenderID,
		Kind:       MessageKind(message.Kind),
		Body:       omitEmptyText(message.Body),
		Attachment: convertOptional(message.Attachment, convertAttachment),
		Doc:        convertDocReference(message),
		UpdatedAt:  Timestamp(message.UpdatedAt),
		DeletedAt:  (*Timestamp)(message.DeletedAt),
	}
}

func convertSystemEvent(event model.SystemEvent) SystemEvent {
	return SystemEvent{
		Type:        SystemEventType(event.Type),
		TaskID:      event.TaskID,
		UserIDs:     omitEmptyIDs(event.UserIDs),
		Progress:    event.Progress,
		Text:        omitEmptyText(event.Text),
		DeadlineUTC: (*Timestamp)(event.DeadlineUTC),
	}
}

// groupReactions returns one entry per emoji, in the order of first use.
func groupReactions(reactions []model.Reaction) []Reaction {
	groups := []Reaction{}
	for _, reaction := range reactions {
		index := slices.IndexFunc(groups, func(group Reaction) bool { return group.Emoji == reaction.Emoji })
		if index < 0 {
			index = len(groups)
			groups = append(groups, Reaction{Emoji: reaction.Emoji})
		}
		groups[index].UserIDs = append(groups[index].UserIDs, reaction.UserID)
	}
	return groups
}
