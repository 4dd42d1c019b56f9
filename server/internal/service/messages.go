package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// Messages holds the use cases of sending, changing and reading messages.
type Messages struct {
	deps    *Dependencies
	batcher *messageBatcher
}

// SendMessageInput is a message to send.
type SendMessageInput struct {
	ID               uuid.UUID
	Body             string
	AttachmentID     *uuid.UUID
	Doc              *model.Doc
	ReplyToMessageID *uuid.UUID
}

// SendMessage posts a message to a conversation of the actor. Concurrent calls share a commit.
// If that fails, each call repeats alone, so that none gets the refusal of another. Both ways
// check the session, because it can come from Accounts.IdentifySender.
func (s *Messages) SendMessage(ctx context.Context, command Command, conversationID uuid.UUID, input SendMessageInput) (model.Message, error) {
	if err := s.deps.checkWriteLimit(ctx, command.Session.UserID); err != nil {
		return model.Message{}, err
	}
	if tx, err := s.batcher.submitMessage(command, conversationID, input); err == nil {
		return tx.postedMessages[0], s.deps.performEffects(context.WithoutCancel(ctx), tx)
	}
	if _, err := s.deps.Database.LookUpSession(command.Session.TokenHash); err != nil {
		return model.Message{}, replaceNotFound(err, errUnauthenticated)
	}
	return runAdmittedCommand(ctx, s.deps, command, input.ID, readMessage, func(tx *transaction) (model.Message, error) {
		conversation, err := tx.lockConversationForMessage(conversationID)
		if err != nil {
			return model.Message{}, err
		}
		message, err := tx.buildMessage(conversation, input)
		if err != nil {
			return message, err
		}
		return tx.postMessage(conversation, message)
	})
}

// buildMessage returns the message that input describes, for a locked conversation.
func (tx *transaction) buildMessage(conversation *model.Conversation, input SendMessageInput) (model.Message, error) {
	message := model.Message{ID: input.ID, Kind: model.MessageText, ReplyToMessageID: input.ReplyToMessageID}
	if err := tx.setMessageContent(&message, conversation, input); err != nil {
		return message, err
	}
	// A reply to a deleted message is accepted, because it may have been queued before the deletion.
	if input.ReplyToMessageID != nil {
		quoted, err := tx.store.GetConversationMessage(conversation.ID, *input.ReplyToMessageID)
		if err != nil {
			return message, err
		}
		message.ReplyToMessage = &quoted
	}
	return message, nil
}

// setMessageContent gives message the one kind of content that input holds.
func (tx *transaction) setMessageContent(message *model.Message, conversation *model.Conversation, input SendMessageInput) error {
	switch {
	case input.AttachmentID != nil && input.Body != "", input.Doc != nil && (input.AttachmentID != nil || input.Body != ""):
		return model.NewError(model.CodeInvalidRequest, "at most one of body, attachmentId and doc is allowed")
	case input.Doc != nil:
		return tx.attachDoc(message, conversation, *input.Doc)
	case input.AttachmentID != nil:
		attachment, err := tx.claimAttachment(*input.AttachmentID, conversation.ID, model.AttachmentVoice, model.AttachmentVideo, model.AttachmentFile)
		message.SetAttachment(attachment)
		return err
	default:
		body, err := model.NormalizeText("body", input.Body)
		message.SetBody(body, conversation.ParticipantIDs())
		return err
	}
}

// ForwardMessage copies a message that the actor may open into a conversation of the same workspace.
func (s *Messages) ForwardMessage(ctx context.Context, command Command, conversationID, messageID, sourceMessageID uuid.UUID) (model.Message, error) {
	return runCommand(ctx, s.deps, command, messageID, readMessage, func(tx *transaction) (model.Message, error) {
		conversation, err := tx.lockConversationForMessage(conversationID)
		if err != nil {
			return model.Message{}, err
		}
		source, err := tx.readForwardSource(conversation.WorkspaceID, sourceMessageID)
		if err != nil {
			return model.Message{}, err
		}
		message := model.Message{ID: messageID, Kind: source.Kind, IsForwarded: true}
		// The actor did not write the mentions in the body, so they notify nobody.
		message.SetBody(source.Body, nil)
		if source.DocID != nil {
			if err := tx.attachDocCopy(&message, conversation, *source.DocID); err != nil {
				return message, err
			}
		}
		if source.AttachmentID != nil {
			attachment, err := tx.copyAttachment(*source.AttachmentID, conversation.ID)
			if err != nil {
				return message, err
			}
			message.SetAttachment(attachment)
		}
		return tx.postMessage(conversation, message)
	})
}

func (tx *transaction) readForwardSource(workspaceID, messageID uuid.UUID) (model.Message, error) {
	source, err := tx.store.GetMessage(messageID)
	if err != nil {
		return source, err
	}
	conversation, err := requireConversation(tx.store, tx.actorID, source.ConversationID)
	if err != nil {
		return source, err
	}
	if conversation.WorkspaceID != workspaceID || source.Kind == model.MessageSystem {
		return source, model.NewFieldError(model.CodeInvalidRequest, "sourceMessageId", "source must be a user's message in the same workspace")
	}
	return source, source.CheckNotDeleted()
}

func readMessage(db *store.Store, userID, messageID uuid.UUID) (model.Message, error) {
	message, err := db.GetMessage(messageID)
	if err != nil {
		return message, err
	}
	_, err = requireConversation(db, userID, message.ConversationID)
	return message, err
}

// postMessage adds the actor's message to a locked conversation.
func (tx *transaction) postMessage(conversation *model.Conversation, message model.Message) (model.Message, error) {
	message = tx.stampMessage(conversation, message)
	if err := tx.store.CreateMessages(message); err != nil {
		return message, err
	}
	return message, tx.announceMessage(conversation, message)
}

func (tx *transaction) stampMessage(conversation *model.Conversation, message model.Message) model.Message {
	message.ConversationID, message.SenderID = conversation.ID, tx.actorID
	message.CreatedAt, message.UpdatedAt = conversation.ChangedAt, conversation.ChangedAt
	return message
}

// announceMessage informs the participants of the actor's inserted message. Every new message passes through it.
func (tx *transaction) announceMessage(conversation *model.Conversation, message model.Message) error {
	if conversation.LastMessageAt == nil || conversation.LastMessageAt.Before(message.CreatedAt) {
		conversation.LastMessageAt = new(message.CreatedAt)
		if err := tx.store.UpdateConversation(conversation); err != nil {
			return err
		}
	}
	tx.postedMessages = append(tx.postedMessages, message)
	tx.publishEvent(model.EventMessageNew, conversation.ParticipantIDs(), message)
	tx.notifyMessage(conversation, message)
	if err := tx.unarchiveConversation(conversation); err != nil {
		return err
	}
	return tx.addMentionItems(conversation, message, message.Mentions)
}

func (tx *transaction) postSystemMessage(conversation *model.Conversation, messageID uuid.UUID, event model.SystemEvent) (model.Message, error) {
	return tx.postMessage(conversation, model.Message{ID: messageID, Kind: model.MessageSystem, SystemEvent: &event})
}

// unarchiveConversation returns the conversation to the chat list of everyone who has not muted it.
func (tx *transaction) unarchiveConversation(conversation *model.Conversation) error {
	var userIDs model.IDList
	for _, participant := range conversation.Participants {
		if participant.IsArchived && !participant.IsMuted {
			userIDs = append(userIDs, participant.UserID)
		}
	}
	if len(userIDs) == 0 {
		return nil
	}
	if err := tx.store.UnarchiveConversation(conversation.ID, userIDs); err != nil {
		return err
	}
	return tx.publishSummaries(conversation.ID, userIDs)
}
