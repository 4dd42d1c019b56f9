package openapi

import "baton/server/internal/model"

// ConvertSummary returns one participant's own view of a conversation.
func ConvertSummary(summary model.ConversationSummary) ConversationSummary {
	return ConversationSummary{
		ConversationID:       summary.ConversationID,
		WorkspaceID:          summary.WorkspaceID,
		Kind:                 ConversationKind(summary.Kind),
		LastMessage:          convertOptional(summary.LastMessage, ConvertMessage),
		LastMessageAt:        (*Timestamp)(summary.LastMessageAt),
		LastReadAt:           Timestamp(summary.LastReadAt),
		UnreadCount:          summary.UnreadCount,
		FirstUnreadMessageID: summary.FirstUnreadMessageID,
		HasUnreadMention:     summary.HasUnreadMention,
		IsMuted:              summary.IsMuted,
		IsArchived:           summary.IsArchived,
		SavedMessageIDs:      convertIDs(summary.SavedMessageIDs),
		UpdatedAt:            Timestamp(summary.ChangedAt),
	}
}

// ConvertConversationState returns a conversation with one participant's summary.
func ConvertConversationState(state model.ConversationState) ConversationState {
	return ConversationState{Conversation: convertConversation(state.Conversation), Summary: ConvertSummary(state.Summary)}
}

// ConvertConversationPage returns a page of the chat list.
func ConvertConversationPage(page model.Page[model.ConversationState]) ConversationPage {
	return ConversationPage{Conversations: convertList(page.Items, ConvertConversationState), NextCursor: encodeCursor(page.NextCursor)}
}

// ConvertConversationWriteResult returns the outcome of a write to a conversation.
func ConvertConversationWriteResult(result model.ConversationWriteResult) ConversationWriteResult {
	return ConversationWriteResult{
		State:    convertOptional(result.State, ConvertConversationState),
		Messages: convertList(result.Messages, ConvertMessage),
	}
}

// ConvertChanges returns one page of catch-up.
func ConvertChanges(changes model.ConversationChanges) ConversationChanges {
	return ConversationChanges{
		State:    ConvertConversationState(changes.State),
		Messages: convertList(changes.Messages, ConvertMessage),
		Tasks:    convertList(changes.Tasks, ConvertTask),
		Docs:     convertList(changes.Docs, ConvertDoc),
		SyncedAt: Timestamp(changes.SyncedAt),
		HasMore:  changes.HasMore,
	}
}

func convertConversation(conversation model.Conversation) Conversation {
	return Conversation{
		ID:            conversation.ID,
		WorkspaceID:   conversation.WorkspaceID,
		Kind:          ConversationKind(conversation.Kind),
		Name:          omitEmptyText(conversation.Name),
		TaskID:        conversation.TaskID,
		DirectUserIDs: omitEmptyIDs(conversation.DirectUserIDs),
		CreatedBy:     conversation.CreatedBy,
		Participants:  convertList(conversation.Participants, convertParticipant),
		PinnedMessage: convertOptional(conversation.PinnedMessage, ConvertMessage),
		CreatedAt:     Timestamp(conversation.CreatedAt),
		UpdatedAt:     Timestamp(conversation.ChangedAt),
	}
}

func convertParticipant(participant model.Participant) Participant {
	return Participant{UserID: participant.UserID, LastReadAt: Timestamp(participant.LastReadAt)}
}
