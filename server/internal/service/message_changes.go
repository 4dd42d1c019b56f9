package service

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// EditMessage replaces the body of the actor's text message. Feed items follow the new mentions.
func (s *Messages) EditMessage(ctx context.Context, command Command, messageID uuid.UUID, body string) (model.Message, error) {
	return runCommand(ctx, s.deps, command, messageID, readMessage, func(tx *transaction) (model.Message, error) {
		conversation, message, err := tx.lockMessage(messageID)
		if err != nil {
			return message, err
		}
		if err := cmp.Or(message.CheckSender(tx.actorID), message.CheckEditable(), conversation.CheckWritable()); err != nil {
			return message, err
		}
		body, err := model.NormalizeText("body", body)
		if err != nil || body == message.Body {
			return message, err
		}
		previousMentions := message.Mentions
		message.SetBody(body, conversation.ParticipantIDs())
		message.EditedAt = new(conversation.ChangedAt)
		if err := tx.saveMessage(conversation, &message); err != nil {
			return message, err
		}
		return message, tx.updateMentions(conversation, message, previousMentions)
	})
}

// DeleteMessage erases the actor's message, with its attachment or doc, reactions, mentions, saves and pin.
func (s *Messages) DeleteMessage(ctx context.Context, command Command, messageID uuid.UUID) (model.Message, error) {
	return runCommand(ctx, s.deps, command, messageID, readMessage, func(tx *transaction) (model.Message, error) {
		conversation, message, err := tx.lockMessage(messageID)
		if err != nil {
			return message, err
		}
		if err := message.CheckSender(tx.actorID); err != nil || message.DeletedAt != nil {
			return message, err
		}
		original := message
		message.Erase(conversation.ChangedAt)
		if err := tx.saveMessage(conversation, &message); err != nil {
			return message, err
		}
		return message, tx.deleteMessageReferences(conversation, original)
	})
}

// SetReaction adds or removes one of the actor's reactions to a message.
func (s *Messages) SetReaction(ctx context.Context, command Command, messageID uuid.UUID, emoji string, isActive bool) (model.Message, error) {
	return runCommand(ctx, s.deps, command, messageID, readMessage, func(tx *transaction) (model.Message, error) {
		conversation, message, err := tx.lockMessage(messageID)
		if err != nil {
			return message, err
		}
		if err := cmp.Or(conversation.CheckWritable(), message.CheckNotDeleted(), model.ValidateEmoji(emoji)); err != nil {
			return message, err
		}
		if message.HasReaction(tx.actorID, emoji) == isActive {
			return message, nil
		}
		reaction := model.Reaction{MessageID: messageID, UserID: tx.actorID, Emoji: emoji, CreatedAt: conversation.ChangedAt}
		if err := tx.toggleReaction(message, reaction); err != nil {
			return message, err
		}
		if message.Reactions, err = tx.store.ListReactions(messageID); err != nil {
			return message, err
		}
		err = tx.saveMessage(conversation, &message)
		return message, err
	})
}

// SetMessageSaved adds a message to the actor's saved messages, or removes it.
func (s *Messages) SetMessageSaved(ctx context.Context, command Command, messageID uuid.UUID, isSaved bool) (model.ConversationSummary, error) {
	return runCommand(ctx, s.deps, command, messageID, readSummaryByMessage, func(tx *transaction) (summary model.ConversationSummary, err error) {
		conversation, message, err := tx.lockMessage(messageID)
		if err != nil {
			return summary, err
		}
		if err := message.CheckNotDeleted(); err != nil && isSaved {
			return summary, err
		}
		saved := model.SavedMessage{MessageID: messageID, UserID: tx.actorID, ConversationID: conversation.ID, MessageCreatedAt: message.CreatedAt}
		if isSaved {
			err = tx.store.CreateSavedMessage(saved)
		} else {
			err = tx.store.DeleteSavedMessage(saved)
		}
		if err != nil {
			return summary, err
		}
		return tx.publishActorSummary(conversation.ID)
	})
}

func readSummaryByMessage(db *store.Store, userID, messageID uuid.UUID) (model.ConversationSummary, error) {
	conversationID, err := db.GetMessageConversationID(messageID)
	if err != nil {
		return model.ConversationSummary{}, err
	}
	return readSummary(db, userID, conversationID)
}

// lockMessage locks the conversation of a message that the actor may open, and returns both.
func (tx *transaction) lockMessage(messageID uuid.UUID) (*model.Conversation, model.Message, error) {
	conversationID, err := tx.store.GetMessageConversationID(messageID)
	if err != nil {
		return nil, model.Message{}, err
	}
	conversation, err := tx.lockConversation(conversationID)
	if err != nil {
		return nil, model.Message{}, err
	}
	message, err := tx.store.GetMessage(messageID)
	return conversation, message, err
}

// saveMessage stamps and writes a changed message, and informs the participants.
func (tx *transaction) saveMessage(conversation *model.Conversation, message *model.Message) error {
	message.UpdatedAt = conversation.ChangedAt
	tx.publishEvent(model.EventMessageState, conversation.ParticipantIDs(), *message)
	return tx.store.UpdateMessage(*message)
}

func (tx *transaction) toggleReaction(message model.Message, reaction model.Reaction) error {
	if message.HasReaction(reaction.UserID, reaction.Emoji) {
		return tx.store.DeleteReaction(reaction)
	}
	if err := message.CheckReactionLimit(reaction.Emoji); err != nil {
		return err
	}
	return tx.store.CreateReaction(reaction)
}

// updateMentions adjusts the feeds and summaries of the users whom an edit added or removed.
func (tx *transaction) updateMentions(conversation *model.Conversation, message model.Message, previousMentions model.IDList) error {
	addedIDs, removedIDs := message.Mentions.Exclude(previousMentions...), previousMentions.Exclude(message.Mentions...)
	if err := tx.store.DeleteMentionItems(message, removedIDs); err != nil {
		return err
	}
	if err := tx.addMentionItems(conversation, message, addedIDs); err != nil {
		return err
	}
	return tx.publishSummaries(conversation.ID, slices.Concat(addedIDs, removedIDs))
}

// deleteMessageReferences takes the message as it was before it was erased.
func (tx *transaction) deleteMessageReferences(conversation *model.Conversation, message model.Message) error {
	if err := tx.deleteAttachment(message.AttachmentID); err != nil {
		return err
	}
	if message.DocID != nil {
		if err := tx.store.DeleteDoc(*message.DocID); err != nil {
			return err
		}
	}
	if err := tx.store.DeleteReactions(message.ID); err != nil {
		return err
	}
	if err := tx.store.DeleteMentionItems(message, message.Mentions); err != nil {
		return err
	}
	if conversation.PinnedMessageID != nil && *conversation.PinnedMessageID == message.ID {
		conversation.PinnedMessageID = nil
		if err := tx.saveConversation(conversation); err != nil {
			return err
		}
	}
	// The summary changes for everyone who had saved the message or had not read it.
	affectedIDs, err := tx.store.DeleteSavedMessages(message.ID)
	if err != nil {
		return err
	}
	for _, participant := range conversation.Participants {
		if participant.UserID != message.SenderID && participant.LastReadAt.Before(message.CreatedAt) {
			affectedIDs = append(affectedIDs, participant.UserID)
		}
	}
	return tx.publishSummaries(conversation.ID, affectedIDs)
}
