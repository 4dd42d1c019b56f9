package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

var errCannotManageWatchers = model.NewError(model.CodeNotCreator, "only the creator and the assignee add and remove other watchers")

// AddWatchers adds members to a task as its creator or assignee.
func (s *Tasks) AddWatchers(ctx context.Context, command Command, taskID uuid.UUID, userIDs model.IDList) (model.TaskWriteResult, error) {
	return runTaskCommand(ctx, s.deps, command, taskID, func(tx *transaction) (*lockedTask, error) {
		task, err := tx.lockTask(taskID, userIDs...)
		if err != nil {
			return nil, err
		}
		if !task.IsCreatorOrAssignee(tx.actorID) {
			return nil, errCannotManageWatchers
		}
		addedIDs, err := task.AddWatchers(userIDs)
		if err != nil || len(addedIDs) == 0 {
			return task, err
		}
		if err := tx.store.CreateWatchers(taskID, addedIDs); err != nil {
			return nil, err
		}
		if err := tx.addParticipants(addedIDs, task.conversation); err != nil {
			return nil, err
		}
		if err := tx.publishConversations(task.conversation); err != nil {
			return nil, err
		}
		return task, tx.saveTask(task, model.SystemEvent{Type: model.SystemWatchersAdded, UserIDs: addedIDs})
	})
}

// RemoveWatcher removes a watcher as the creator, the assignee or that watcher.
func (s *Tasks) RemoveWatcher(ctx context.Context, command Command, taskID, userID uuid.UUID) (model.TaskWriteResult, error) {
	return runTaskCommand(ctx, s.deps, command, taskID, func(tx *transaction) (*lockedTask, error) {
		task, err := tx.lockTask(taskID)
		if err != nil {
			return nil, err
		}
		if userID != tx.actorID && !task.IsCreatorOrAssignee(tx.actorID) {
			return nil, errCannotManageWatchers
		}
		if !task.WatcherIDs().Contains(userID) {
			return task, nil
		}
		if err := tx.deleteWatcher(task, userID); err != nil {
			return nil, err
		}
		if err := tx.removeParticipant(userID, task.conversation); err != nil {
			return nil, err
		}
		if err := tx.publishConversations(task.conversation); err != nil {
			return nil, err
		}
		return task, tx.saveTask(task, model.SystemEvent{Type: model.SystemWatcherRemoved, UserIDs: model.IDList{userID}})
	})
}

func (tx *transaction) deleteWatcher(task *lockedTask, userID uuid.UUID) error {
	task.RemoveWatcher(userID)
	return tx.store.DeleteWatcher(task.ID, userID)
}
