package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// GetTask returns a task to its creator, its assignee or a watcher.
func (s *Tasks) GetTask(ctx context.Context, userID, taskID uuid.UUID) (model.Task, error) {
	return readSnapshot(ctx, s.deps, func(db *store.Store) (model.Task, error) {
		return readTask(db, userID, taskID)
	})
}

// ListTasks returns a page of a user's tasks that match filter and searchQuery.
func (s *Tasks) ListTasks(ctx context.Context, userID, workspaceID uuid.UUID, filter model.TaskFilter, searchQuery string, page model.PageRequest) (model.TaskPage, error) {
	return readTaskPage(ctx, s.deps, userID, workspaceID, func(db *store.Store) (model.Page[model.Task], error) {
		return db.ListTasks(workspaceID, userID, filter, searchQuery, page)
	})
}

// ListSharedTasks returns a page of the tasks that a user and partnerID assigned to each other.
func (s *Tasks) ListSharedTasks(ctx context.Context, userID, workspaceID, partnerID uuid.UUID, page model.PageRequest) (model.TaskPage, error) {
	return readTaskPage(ctx, s.deps, userID, workspaceID, func(db *store.Store) (model.Page[model.Task], error) {
		return db.ListSharedTasks(workspaceID, userID, partnerID, page)
	})
}

// readTaskPage returns what a member may see of the result of listTasks, with the conversations' summaries.
func readTaskPage(
	ctx context.Context, deps *Dependencies, userID, workspaceID uuid.UUID, listTasks func(*store.Store) (model.Page[model.Task], error),
) (model.TaskPage, error) {
	return readAsMember(ctx, deps, userID, workspaceID, func(db *store.Store) (page model.TaskPage, err error) {
		if page.Page, err = listTasks(db); err != nil {
			return page, err
		}
		redactTasks(page.Items, userID)
		conversationIDs := model.CollectIDs(page.Items, func(task model.Task) uuid.UUID { return task.ConversationID })
		page.Summaries, err = db.ListSummaries(conversationIDs, model.IDList{userID})
		return page, err
	})
}
