package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"baton/server/internal/model"
)

var ratingConditions = map[model.RatingDirection]string{
	model.RatingsReceived: isAssignee,
	model.RatingsGiven:    isCreator,
}

// CreateRating inserts rating.
func (s *Store) CreateRating(rating model.Rating) error {
	return s.insert(&rating)
}

// ListRatedTasks returns a page of the tasks for which a user received or gave a rating, newest rating first.
func (s *Store) ListRatedTasks(workspaceID, userID uuid.UUID, direction model.RatingDirection, page model.PageRequest) (model.Page[model.Task], error) {
	query := preloadTaskDetails(s.queryRatedTasks(workspaceID, userID, direction))
	query = orderNewestFirst(query, "ratings.created_at", "tasks.id", page.After)
	return findPage(query, page.Limit, func(task model.Task) model.Cursor {
		return model.Cursor{Time: task.Rating.CreatedAt, ID: task.ID}
	})
}

// ListReceivedStars returns the stars and the createdAt of every rating that a user received.
func (s *Store) ListReceivedStars(workspaceID, userID uuid.UUID) ([]model.Rating, error) {
	return findRows[model.Rating](s.queryRatedTasks(workspaceID, userID, model.RatingsReceived).Select("ratings.stars, ratings.created_at"))
}

// CountDeadlines counts the tasks with a deadline that a user completed, and those completed on time.
func (s *Store) CountDeadlines(workspaceID, userID uuid.UUID) (model.DeadlineCounts, error) {
	return takeRow[model.DeadlineCounts](s.queryWorkspaceTasks(workspaceID, userID).
		Select("count(deadline_utc) AS deadline_task_count, count(*) FILTER (WHERE completed_at <= deadline_utc) AS on_time_task_count").
		Where(isAssignee + " AND tasks.status = 'completed'"))
}

func (s *Store) queryRatedTasks(workspaceID, userID uuid.UUID, direction model.RatingDirection) *gorm.DB {
	return s.queryWorkspaceTasks(workspaceID, userID).
		Joins("JOIN ratings ON ratings.task_id = tasks.id").
		Where(ratingConditions[direction])
}
