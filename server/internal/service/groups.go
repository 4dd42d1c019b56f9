package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// CreateGroup creates a group of the actor and userIDs.
func (s *Conversations) CreateGroup(ctx context.Context, command Command, workspaceID, conversationID uuid.UUID, name string, userIDs model.IDList) (model.ConversationWriteResult, error) {
	return s.runConversationCommand(ctx, command, conversationID, func(tx *transaction) (*model.Conversation, error) {
		name, err := model.NormalizeLine("name", name)
		if err != nil {
			return nil, err
		}
		participantIDs := append(model.IDList{tx.actorID}, userIDs...).Deduplicate()
		if len(participantIDs) < model.MinGroupSize {
			return nil, model.NewFieldError(model.CodeGroupTooSmall, "userIds",
				"group must have at least %d participants: count=%d", model.MinGroupSize, len(participantIDs))
		}
		if err := checkMaxGroupSize(len(participantIDs)); err != nil {
			return nil, err
		}
		if err := tx.lockActiveMembers(workspaceID, participantIDs...); err != nil {
			return nil, err
		}
		group := model.NewConversation(conversationID, workspaceID, tx.actorID, model.ConversationGroup, tx.now)
		group.SetName(name)
		if err := tx.createConversation(group, participantIDs); err != nil {
			return nil, err
		}
		if _, err := tx.postSystemMessage(group, model.NewID(), model.SystemEvent{Type: model.SystemGroupCreated, Text: name}); err != nil {
			return nil, err
		}
		return group, tx.publishSummaries(group.ID, participantIDs)
	})
}

// RenameGroup renames a group as any of its participants.
func (s *Conversations) RenameGroup(ctx context.Context, command Command, conversationID uuid.UUID, name string) (model.ConversationWriteResult, error) {
	return s.runConversationCommand(ctx, command, conversationID, func(tx *transaction) (*model.Conversation, error) {
		group, err := tx.lockGroup(conversationID)
		if err != nil {
			return nil, err
		}
		name, err := model.NormalizeLine("name", name)
		if err != nil || name == group.Name {
			return group, err
		}
		group.SetName(name)
		if err := tx.saveConversation(group); err != nil {
			return nil, err
		}
		_, err = tx.postSystemMessage(group, model.NewID(), model.SystemEvent{Type: model.SystemGroupRenamed, Text: name})
		return group, err
	})
}

// AddParticipants adds members to a group as any of its participants.
func (s *Conversations) AddParticipants(ctx context.Context, command Command, conversationID uuid.UUID, userIDs model.IDList) (model.ConversationWriteResult, error) {
	return s.runConversationCommand(ctx, command, conversationID, func(tx *transaction) (*model.Conversation, error) {
		group, err := tx.lockGroup(conversationID, userIDs...)
		if err != nil {
			return nil, err
		}
		addedIDs := userIDs.Deduplicate().Exclude(group.ParticipantIDs()...)
		if len(addedIDs) == 0 {
			return group, nil
		}
		if err := checkMaxGroupSize(len(group.Participants) + len(addedIDs)); err != nil {
			return nil, err
		}
		if err := tx.addParticipants(addedIDs, group); err != nil {
			return nil, err
		}
		if err := tx.publishConversations(group); err != nil {
			return nil, err
		}
		if _, err := tx.postSystemMessage(group, model.NewID(), model.SystemEvent{Type: model.SystemParticipantsAdded, UserIDs: addedIDs}); err != nil {
			return nil, err
		}
		return group, tx.publishSummaries(group.ID, addedIDs)
	})
}

// RemoveParticipant leaves a group, or removes someone as its creator or as an admin who is in it.
func (s *Conversations) RemoveParticipant(ctx context.Context, command Command, conversationID, userID uuid.UUID) (model.ConversationWriteResult, error) {
	return s.runConversationCommand(ctx, command, conversationID, func(tx *transaction) (*model.Conversation, error) {
		group, err := tx.lockGroup(conversationID)
		if err != nil {
			return nil, err
		}
		if tx.actorID != userID && tx.actorID != group.CreatedBy {
			if _, err := requireAdmin(tx.store, tx.actorID, group.WorkspaceID); err != nil {
				return nil, err
			}
		}
		if group.FindParticipant(userID) == nil {
			return group, nil
		}
		if err := tx.removeParticipant(userID, group); err != nil {
			return nil, err
		}
		if err := tx.publishConversations(group); err != nil {
			return nil, err
		}
		_, err = tx.postSystemMessage(group, model.NewID(), model.SystemEvent{Type: model.SystemParticipantRemoved, UserIDs: model.IDList{userID}})
		return group, err
	})
}

// lockGroup locks the memberships of the actor and memberIDs, and then a group of the actor.
func (tx *transaction) lockGroup(conversationID uuid.UUID, memberIDs ...uuid.UUID) (*model.Conversation, error) {
	// The workspace and the kind are immutable, so they are read before the locks.
	conversation, err := requireConversation(tx.store, tx.actorID, conversationID)
	if err != nil {
		return nil, err
	}
	if conversation.Kind != model.ConversationGroup {
		return nil, model.NewError(model.CodeInvalidRequest, "conversation must be a group: kind=%s", conversation.Kind)
	}
	if err := tx.lockActiveMembers(conversation.WorkspaceID, memberIDs...); err != nil {
		return nil, err
	}
	return tx.lockConversation(conversationID)
}

func checkMaxGroupSize(participantCount int) error {
	if participantCount > model.MaxGroupSize {
		return model.NewFieldError(model.CodeGroupTooLarge, "userIds",
			"group must have at most %d participants: count=%d", model.MaxGroupSize, participantCount)
	}
	return nil
}
