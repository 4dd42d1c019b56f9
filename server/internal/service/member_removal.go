package service

import (
	"slices"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// removeMember ends a membership with all its effects. It refuses with not_member, before any
// change, if the actor is not an active member.
func (tx *transaction) removeMember(workspaceID, memberID uuid.UUID) error {
	if err := tx.lockMemberships(workspaceID, memberID); err != nil {
		return err
	}
	actor, err := requireMember(tx.store, tx.actorID, workspaceID)
	if err != nil {
		return err
	}
	if memberID != tx.actorID && actor.Role != model.RoleAdmin {
		return errNotAdmin
	}
	membership, err := tx.store.GetMembership(workspaceID, memberID)
	if err != nil || !membership.IsActive() {
		return err
	}

	membership.Status, membership.Role = model.MembershipRemoved, model.RoleMember
	if err := tx.saveMembership(&membership); err != nil {
		return err
	}
	if err := tx.preventWorkspaceWithoutAdmin(workspaceID); err != nil {
		return err
	}
	tx.publishEvent(model.EventWorkspaceRemoved, model.IDList{memberID}, model.WorkspaceReference{WorkspaceID: workspaceID})
	return tx.removeFromAllConversations(workspaceID, memberID)
}

// preventWorkspaceWithoutAdmin requires an admin while members remain. Once the last member has
// left, it revokes the invitations so that nobody can join.
func (tx *transaction) preventWorkspaceWithoutAdmin(workspaceID uuid.UUID) error {
	memberIDs, err := tx.store.ListActiveMemberIDs(workspaceID)
	if err != nil {
		return err
	}
	if len(memberIDs) == 0 {
		return tx.store.DeleteWorkspaceInvitations(workspaceID)
	}
	return tx.checkAdminRemains(workspaceID)
}

// removeFromAllConversations requires the member's locked membership, which keeps any other write
// from adding them to a conversation meanwhile.
func (tx *transaction) removeFromAllConversations(workspaceID, memberID uuid.UUID) error {
	conversations, err := tx.lockUserConversations(workspaceID, memberID)
	if err != nil {
		return err
	}
	tasks, err := tx.store.ListTasksAffectedByRemoval(workspaceID, memberID)
	if err != nil {
		return err
	}
	if err := tx.removeParticipant(memberID, conversations...); err != nil {
		return err
	}
	if err := tx.publishConversations(conversations...); err != nil {
		return err
	}

	conversationsByID := make(map[uuid.UUID]*model.Conversation, len(conversations))
	for _, conversation := range conversations {
		conversationsByID[conversation.ID] = conversation
		if conversation.Kind != model.ConversationGroup {
			continue
		}
		event := model.SystemEvent{Type: model.SystemParticipantRemoved, UserIDs: model.IDList{memberID}}
		if _, err := tx.postSystemMessage(conversation, model.NewID(), event); err != nil {
			return err
		}
	}
	for _, task := range tasks {
		if err := tx.removeFromTask(newLockedTask(task, conversationsByID[task.ConversationID]), memberID); err != nil {
			return err
		}
	}
	return nil
}

// lockUserConversations locks the workspace's conversations in which a user participates.
func (tx *transaction) lockUserConversations(workspaceID, userID uuid.UUID) ([]*model.Conversation, error) {
	conversationIDs, err := tx.store.ListConversationIDs(workspaceID, userID)
	if err != nil {
		return nil, err
	}
	conversations, err := tx.store.LockConversations(conversationIDs, tx.now)
	// The user can have left one while this transaction waited for its lock.
	return slices.DeleteFunc(conversations, func(conversation *model.Conversation) bool {
		return conversation.FindParticipant(userID) == nil
	}), err
}

// removeFromTask declines a former member's unfinished assignment, and drops them as a watcher.
func (tx *transaction) removeFromTask(task *lockedTask, memberID uuid.UUID) error {
	var events []model.SystemEvent
	switch {
	case task.Status.IsUnfinished() && task.AssigneeID == memberID:
		task.Status = model.TaskDeclined
		events = append(events, model.SystemEvent{Type: model.SystemTaskAssigneeRemoved, UserIDs: model.IDList{memberID}})
	case task.Status.IsUnfinished():
		events = append(events, model.SystemEvent{Type: model.SystemWatcherRemoved, UserIDs: model.IDList{memberID}})
	}
	if err := tx.deleteWatcher(task, memberID); err != nil {
		return err
	}
	return tx.saveTask(task, events...)
}
