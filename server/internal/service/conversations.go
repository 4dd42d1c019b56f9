package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// Conversations holds the use cases of direct chats, groups and a participant's own state.
type Conversations struct {
	deps *Dependencies
}

// GetConversation returns a conversation to a participant.
func (s *Conversations) GetConversation(ctx context.Context, userID, conversationID uuid.UUID) (model.ConversationState, error) {
	return readSnapshot(ctx, s.deps, func(db *store.Store) (model.ConversationState, error) {
		return readConversationState(db, userID, conversationID)
	})
}

// ListDeniedConversations returns those of conversationIDs in which a user is no participant.
// It does not reveal which of them exist.
func (s *Conversations) ListDeniedConversations(ctx context.Context, userID uuid.UUID, conversationIDs model.IDList) (model.IDList, error) {
	return readSnapshot(ctx, s.deps, func(db *store.Store) (model.IDList, error) {
		joinedIDs, err := db.ListJoinedConversationIDs(conversationIDs, userID)
		return conversationIDs.Exclude(joinedIDs...), err
	})
}

// ListConversations returns a page of a user's direct chats and groups, by last message.
func (s *Conversations) ListConversations(
	ctx context.Context, userID, workspaceID uuid.UUID, filter model.ConversationFilter, searchQuery string, page model.PageRequest,
) (model.Page[model.ConversationState], error) {
	return readAsMember(ctx, s.deps, userID, workspaceID, func(db *store.Store) (states model.Page[model.ConversationState], err error) {
		conversationIDs, err := db.ListChatIDs(workspaceID, userID, filter, searchQuery, page)
		if err != nil {
			return states, err
		}
		conversations, err := db.ListConversations(conversationIDs.Items)
		if err != nil {
			return states, err
		}
		summaries, err := db.ListSummaries(conversationIDs.Items, model.IDList{userID})
		if err != nil {
			return states, err
		}
		conversationsByID := make(map[uuid.UUID]model.Conversation, len(conversations))
		for _, conversation := range conversations {
			conversationsByID[conversation.ID] = conversation
		}
		for _, summary := range summaries {
			states.Items = append(states.Items, model.ConversationState{Conversation: conversationsByID[summary.ConversationID], Summary: summary})
		}
		states.NextCursor = conversationIDs.NextCursor
		return states, nil
	})
}

// CreateDirectConversation returns the actor's direct chat with partnerID, creating it if needed.
func (s *Conversations) CreateDirectConversation(ctx context.Context, command Command, workspaceID, partnerID uuid.UUID) (model.ConversationState, error) {
	conversationID, userIDs := model.DeriveDirectConversationID(workspaceID, command.Session.UserID, partnerID)
	return runCommand(ctx, s.deps, command, conversationID, readConversationState, func(tx *transaction) (state model.ConversationState, err error) {
		if partnerID == tx.actorID {
			return state, model.NewFieldError(model.CodeInvalidRequest, "userId", "userId must not be the caller")
		}
		// An existing chat is returned also after the partner's removal.
		conversation, err := tx.lockConversation(conversationID)
		if model.HasCode(err, model.CodeNotFound) {
			conversation, err = tx.createDirectConversation(conversationID, workspaceID, userIDs)
		}
		if err != nil {
			return state, err
		}
		return buildConversationState(tx.store, tx.actorID, conversation)
	})
}

// SetPinnedMessage pins one of the conversation's messages, or removes the pin if messageID is nil.
func (s *Conversations) SetPinnedMessage(ctx context.Context, command Command, conversationID uuid.UUID, messageID *uuid.UUID) (model.ConversationWriteResult, error) {
	return s.runConversationCommand(ctx, command, conversationID, func(tx *transaction) (*model.Conversation, error) {
		conversation, err := tx.lockConversation(conversationID)
		if err != nil {
			return nil, err
		}
		if err := conversation.CheckWritable(); err != nil {
			return nil, err
		}
		if messageID != nil {
			message, err := tx.store.GetConversationMessage(conversationID, *messageID)
			if err != nil {
				return nil, err
			}
			if err := message.CheckNotDeleted(); err != nil {
				return nil, err
			}
		}
		conversation.PinnedMessageID = messageID
		return conversation, tx.saveConversation(conversation)
	})
}

// SendTyping tells the other participants who joined the conversation's room that a user is typing.
func (s *Conversations) SendTyping(ctx context.Context, userID, conversationID uuid.UUID) error {
	if err := s.deps.checkRateLimit(ctx, "typing:"+userID.String(), s.deps.WriteLimit); err != nil {
		return err
	}
	conversation, err := requireConversation(s.deps.Database.WithContext(ctx), userID, conversationID)
	if err != nil {
		return err
	}
	s.deps.Events.PublishEvents(ctx, []model.Event{{
		Name:         model.EventTyping,
		RecipientIDs: conversation.ParticipantIDs().Exclude(userID),
		RoomID:       &conversationID,
		Payload:      model.Typing{ConversationID: conversationID, UserID: userID},
	}})
	return nil
}

func (tx *transaction) createDirectConversation(conversationID, workspaceID uuid.UUID, userIDs model.IDList) (*model.Conversation, error) {
	if err := tx.lockActiveMembers(workspaceID, userIDs...); err != nil {
		return nil, err
	}
	conversation := model.NewConversation(conversationID, workspaceID, tx.actorID, model.ConversationDirect, tx.now)
	conversation.DirectUserIDs = userIDs
	isCreated, err := tx.store.CreateConversationIfAbsent(conversation)
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return tx.lockConversation(conversationID)
	}
	if err := tx.addParticipants(userIDs, conversation); err != nil {
		return nil, err
	}
	return conversation, tx.publishConversations(conversation)
}

// runConversationCommand is runCommand for a write that returns the conversation that apply changed.
func (s *Conversations) runConversationCommand(
	ctx context.Context, command Command, conversationID uuid.UUID, apply func(*transaction) (*model.Conversation, error),
) (model.ConversationWriteResult, error) {
	readResult := func(db *store.Store, userID, conversationID uuid.UUID) (model.ConversationWriteResult, error) {
		conversation, err := db.GetConversation(conversationID)
		if err != nil {
			return model.ConversationWriteResult{}, err
		}
		return buildConversationWriteResult(db, userID, conversation, nil)
	}
	return runCommand(ctx, s.deps, command, conversationID, readResult, func(tx *transaction) (model.ConversationWriteResult, error) {
		conversation, err := apply(tx)
		if err != nil {
			return model.ConversationWriteResult{}, err
		}
		return buildConversationWriteResult(tx.store, tx.actorID, conversation, tx.postedMessages)
	})
}

func buildConversationWriteResult(db *store.Store, userID uuid.UUID, conversation *model.Conversation, messages []model.Message) (model.ConversationWriteResult, error) {
	if conversation.FindParticipant(userID) == nil {
		return model.ConversationWriteResult{Messages: messages}, nil
	}
	state, err := buildConversationState(db, userID, conversation)
	return model.ConversationWriteResult{State: &state, Messages: messages}, err
}

func readConversationState(db *store.Store, userID, conversationID uuid.UUID) (model.ConversationState, error) {
	conversation, err := requireConversation(db, userID, conversationID)
	if err != nil {
		return model.ConversationState{}, err
	}
	return buildConversationState(db, userID, conversation)
}

func buildConversationState(db *store.Store, userID uuid.UUID, conversation *model.Conversation) (model.ConversationState, error) {
	if err := db.LoadPinnedMessages(conversation); err != nil {
		return model.ConversationState{}, err
	}
	summary, err := readSummary(db, userID, conversation.ID)
	return model.ConversationState{Conversation: *conversation, Summary: summary}, err
}

func readSummary(db *store.Store, userID, conversationID uuid.UUID) (model.ConversationSummary, error) {
	summaries, err := db.ListSummaries(model.IDList{conversationID}, model.IDList{userID})
	if err != nil {
		return model.ConversationSummary{}, err
	}
	if len(summaries) == 0 {
		return model.ConversationSummary{}, model.ErrNotParticipant
	}
	return summaries[0], nil
}
