package model

import (
	"time"

	"github.com/google/uuid"
)

const (
	maxStars        = 5
	trendMonthCount = 6
)

// Rating is the creator's final score for a completed task.
type Rating struct {
	TaskID    uuid.UUID `gorm:"primaryKey"`
	RaterID   uuid.UUID
	Stars     int
	Comment   string
	CreatedAt time.Time
}

// RatingDirection selects the ratings that a user received or gave.
type RatingDirection string

// The rating directions.
const (
	RatingsReceived RatingDirection = "received"
	RatingsGiven    RatingDirection = "given"
)

// CheckRatable refuses a rating unless raterID created the task, someone else completed it and it has none.
func (t *Task) CheckRatable(raterID uuid.UUID) error {
	if err := t.CheckCreator(raterID); err != nil {
		return err
	}
	switch {
	case t.AssigneeID == raterID:
		return NewError(CodeSelfRating, "a self-assigned task cannot be rated: taskId=%s", t.ID)
	case t.Status != TaskCompleted:
		return NewError(CodeInvalidStatusChange, "only a completed task can be rated: status=%s", t.Status)
	case t.Rating != nil:
		return NewError(CodeAlreadyRated, "task is already rated: taskId=%s", t.ID)
	}
	return nil
}

// RatingTotal accumulates ratings.
type RatingTotal struct {
	RatingCount int
	StarCount   int
}

// AverageStars returns the mean score, or nil without ratings.
func (t *RatingTotal) AverageStars() *float64 {
	if t.RatingCount == 0 {
		return nil
	}
	return new(float64(t.StarCount) / float64(t.RatingCount))
}

func (t *RatingTotal) addRatings(group CompletedTaskGroup) {
	t.RatingCount += group.TaskCount
	t.StarCount += group.TaskCount * group.Stars
}

// MonthlyRating is the total of the calendar month that begins at Start.
type MonthlyRating struct {
	RatingTotal
	Start time.Time
}

// CompletedTaskGroup counts those of a user's completed tasks that are alike for the statistics.
type CompletedTaskGroup struct {
	// IsOnTime is nil for tasks without a deadline.
	IsOnTime *bool
	// Stars is 0 for unrated tasks.
	Stars int
	// MonthIndex is the month of the ratings, counted from the first month of the trend. It can be outside the trend.
	MonthIndex int
	TaskCount  int
}

// RatingStatistics summarizes the ratings that one user received.
type RatingStatistics struct {
	RatingTotal
	// DeadlineTaskCount counts the completed tasks that had a deadline, and OnTimeTaskCount those that met it.
	DeadlineTaskCount, OnTimeTaskCount int
	// Distribution holds the count of one-star ratings at index 0.
	Distribution [maxStars]int
	// Months ends with the current month.
	Months [trendMonthCount]MonthlyRating
}

// ListTrendMonthStarts returns the start of each month of the trend and of the following month,
// in the location of now.
func ListTrendMonthStarts(now time.Time) []time.Time {
	starts := make([]time.Time, trendMonthCount+1)
	for index := range starts {
		starts[index] = time.Date(now.Year(), now.Month()-time.Month(trendMonthCount-1-index), 1, 0, 0, 0, 0, now.Location())
	}
	return starts
}

// SummarizeRatings computes the statistics of groups, whose month indexes refer to monthStarts.
func SummarizeRatings(groups []CompletedTaskGroup, monthStarts []time.Time) (statistics RatingStatistics) {
	for index := range statistics.Months {
		statistics.Months[index].Start = monthStarts[index]
	}
	for _, group := range groups {
		if group.IsOnTime != nil {
			statistics.DeadlineTaskCount += group.TaskCount
		}
		if group.IsOnTime != nil && *group.IsOnTime {
			statistics.OnTimeTaskCount += group.TaskCount
		}
		if group.Stars == 0 {
			continue
		}
		statistics.addRatings(group)
		statistics.Distribution[group.Stars-1] += group.TaskCount
		if group.MonthIndex >= 0 && group.MonthIndex < trendMonthCount {
			statistics.Months[group.MonthIndex].addRatings(group)
		}
	}
	return statistics
}
