package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// ConversationSettings holds a participant's settings to change; nil leaves one as it is.
type ConversationSettings struct {
	IsArchived *bool
	IsMuted    *bool
}

// UpdateSettings mutes or archives a conversation for the actor.
func (s *Conversations) UpdateSettings(ctx context.Context, command Command, conversationID uuid.UUID, settings ConversationSettings) (model.ConversationSummary, error) {
	return runCommand(ctx, s.deps, command, conversationID, readSummary, func(tx *transaction) (summary model.ConversationSummary, err error) {
		conversation, err := tx.lockConversation(conversationID)
		if err != nil {
			return summary, err
		}
		participant := conversation.FindParticipant(tx.actorID)
		if settings.IsMuted != nil {
			participant.IsMuted = *settings.IsMuted
		}
		if settings.IsArchived != nil {
			participant.IsArchived = *settings.IsArchived
		}
		if err := tx.store.UpdateParticipant(*participant); err != nil {
			return summary, err
		}
		return tx.publishActorSummary(conversationID)
	})
}

// MarkRead advances the actor's lastReadAt. An earlier value than the stored one is ignored.
func (s *Conversations) MarkRead(ctx context.Context, command Command, conversationID uuid.UUID, lastReadAt time.Time) (model.ConversationSummary, error) {
	return runCommand(ctx, s.deps, command, conversationID, readSummary, func(tx *transaction) (summary model.ConversationSummary, err error) {
		conversation, err := tx.lockConversation(conversationID)
		if err != nil {
			return summary, err
		}
		if err := tx.advanceLastReadAt(conversation, conversation.ClampLastReadAt(lastReadAt)); err != nil {
			return summary, err
		}
		return tx.publishActorSummary(conversationID)
	})
}

// advanceLastReadAt stores a later lastReadAt and informs the senders of the messages that it covers.
func (tx *transaction) advanceLastReadAt(conversation *model.Conversation, lastReadAt time.Time) error {
	participant := conversation.FindParticipant(tx.actorID)
	if !lastReadAt.After(participant.LastReadAt) {
		return nil
	}
	senderIDs, err := tx.store.ListSenderIDs(conversation.ID, participant.LastReadAt, lastReadAt)
	if err != nil {
		return err
	}
	receipt := model.ReadReceipt{ConversationID: conversation.ID, UserID: tx.actorID, LastReadAt: lastReadAt}
	tx.publishEvent(model.EventParticipantRead, conversation.FilterParticipants(senderIDs).Exclude(tx.actorID), receipt)
	participant.LastReadAt = lastReadAt
	return tx.store.UpdateParticipant(*participant)
}
