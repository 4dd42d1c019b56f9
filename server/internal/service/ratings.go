package service

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// Ratings holds the use cases of rating tasks and of performance feedback.
type Ratings struct {
	deps *Dependencies
}

// RateTask rates a completed task as its creator. Watchers learn nothing of it: it posts no
// message and leaves the task's updatedAt unchanged.
func (s *Ratings) RateTask(ctx context.Context, command Command, taskID uuid.UUID, stars int, comment string) (model.TaskWriteResult, error) {
	return runTaskCommand(ctx, s.deps, command, taskID, func(tx *transaction) (*lockedTask, error) {
		task, err := tx.lockTask(taskID)
		if err != nil {
			return nil, err
		}
		if err := task.CheckRatable(tx.actorID); err != nil {
			return nil, err
		}
		task.Rating = &model.Rating{
			TaskID:    taskID,
			RaterID:   tx.actorID,
			Stars:     stars,
			Comment:   strings.TrimSpace(comment),
			CreatedAt: task.conversation.ChangedAt,
		}
		if err := tx.store.CreateRating(*task.Rating); err != nil {
			return nil, err
		}
		tx.publishTask(task.Task, task.conversation.FilterParticipants(model.IDList{task.CreatorID, task.AssigneeID}))
		item := model.FeedItem{Type: model.FeedRated, ActorID: tx.actorID, Stars: &stars}
		return task, tx.addFeedItems(task.conversation, item, model.IDList{task.AssigneeID})
	})
}

// ListRatedTasks returns a page of the tasks for which a user received or gave a rating.
func (s *Ratings) ListRatedTasks(ctx context.Context, userID, workspaceID uuid.UUID, direction model.RatingDirection, page model.PageRequest) (model.TaskPage, error) {
	return readTaskPage(ctx, s.deps, userID, workspaceID, func(db *store.Store) (model.Page[model.Task], error) {
		return db.ListRatedTasks(workspaceID, userID, direction, page)
	})
}

// GetStatistics summarizes the ratings that a user received, by month in their timezone.
func (s *Ratings) GetStatistics(ctx context.Context, userID, workspaceID uuid.UUID) (model.RatingStatistics, error) {
	return readSnapshot(ctx, s.deps, func(db *store.Store) (statistics model.RatingStatistics, err error) {
		membership, err := requireMember(db, userID, workspaceID)
		if err != nil {
			return statistics, err
		}
		location, err := time.LoadLocation(membership.User.Timezone)
		if err != nil {
			return statistics, fmt.Errorf("load timezone: userId=%s: %w", userID, err)
		}
		monthStarts := model.ListTrendMonthStarts(s.deps.Now().In(location))
		groups, err := db.GroupCompletedTasks(workspaceID, userID, monthStarts)
		return model.SummarizeRatings(groups, monthStarts), err
	})
}
