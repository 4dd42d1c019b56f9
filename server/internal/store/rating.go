package store

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"baton/server/internal/model"
)

const isCompletedByUser = isAssignee + " AND " + isCompleted

var ratingConditions = map[model.RatingDirection]string{
	model.RatingsReceived: isCompletedByUser + " AND rated_at IS NOT NULL",
	model.RatingsGiven:    isCreator + " AND rated_at IS NOT NULL",
}

// CreateRating inserts rating.
func (s *Store) CreateRating(rating model.Rating) error {
	return errors.Join(s.insert(&rating), s.refreshTaskEntries(rating.TaskID))
}

// ListRatedTasks returns a page of the tasks for which a user received or gave a rating, newest rating first.
func (s *Store) ListRatedTasks(workspaceID, userID uuid.UUID, direction model.RatingDirection, page model.PageRequest) (model.Page[model.Task], error) {
	query := preloadTaskDetails(s.queryWorkspaceTasks(workspaceID, userID)).Where(ratingConditions[direction])
	query = orderNewestFirst(query, "rated_at", "task_entries.task_id", page.After)
	return findPage(query, page.Limit, func(task model.Task) model.Cursor {
		return model.Cursor{Time: task.Rating.CreatedAt, ID: task.ID}
	})
}

// GroupCompletedTasks counts the tasks that a user completed, by the fields of model.CompletedTaskGroup.
func (s *Store) GroupCompletedTasks(workspaceID, userID uuid.UUID, monthStarts []time.Time) ([]model.CompletedTaskGroup, error) {
	thresholds := clause.Expr{SQL: "(SELECT CAST(ARRAY[?] AS timestamptz[]))", Vars: []any{monthStarts}, WithoutParentheses: true}
	return findRows[model.CompletedTaskGroup](s.queryTaskEntries(workspaceID, userID).Where(isCompletedByUser).
		Select("is_on_time, stars, width_bucket(rated_at, ?) - 1 AS month_index, count(*) AS task_count", thresholds).
		Group("is_on_time, stars, month_index"))
}
