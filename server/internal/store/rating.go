package store

import (
	"errors"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

var ratingConditions = map[model.RatingDirection]string{
	model.RatingsReceived: isAssignee + " AND rated_at IS NOT NULL",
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

// ListReceivedStars returns the stars and the createdAt of every rating that a user received.
func (s *Store) ListReceivedStars(workspaceID, userID uuid.UUID) ([]model.Rating, error) {
	return findRows[model.Rating](s.queryTaskEntries(workspaceID, userID).Where(ratingConditions[model.RatingsReceived]).Select("stars, rated_at AS created_at"))
}

// CountDeadlines counts the tasks with a deadline that a user completed, and those completed on time.
func (s *Store) CountDeadlines(workspaceID, userID uuid.UUID) (model.DeadlineCounts, error) {
	return takeRow[model.DeadlineCounts](s.queryTaskEntries(workspaceID, userID).
		Select("count(is_on_time) AS deadline_task_count, count(*) FILTER (WHERE is_on_time) AS on_time_task_count").
		Where(isAssignee + " AND " + isCompleted))
}
