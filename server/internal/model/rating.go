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

func (t *RatingTotal) addRating(rating Rating) {
	t.RatingCount++
	t.StarCount += rating.Stars
}

// MonthlyRating is the total of the calendar month whose first date is Start.
type MonthlyRating struct {
	RatingTotal
	Start time.Time
}

// DeadlineCounts counts a user's completed tasks that had a deadline, and those that met it.
type DeadlineCounts struct {
	DeadlineTaskCount int
	OnTimeTaskCount   int
}

// RatingStatistics summarizes the ratings that one user received.
type RatingStatistics struct {
	RatingTotal
	DeadlineCounts
	// Distribution holds the count of one-star ratings at index 0.
	Distribution [maxStars]int
	// Months ends with the current month.
	Months [trendMonthCount]MonthlyRating
}

// SummarizeRatings computes the statistics, with calendar months in the location of now.
func SummarizeRatings(ratings []Rating, deadlineCounts DeadlineCounts, now time.Time) RatingStatistics {
	statistics := RatingStatistics{DeadlineCounts: deadlineCounts}
	for index := range statistics.Months {
		month := now.Month() - time.Month(trendMonthCount-1-index)
		statistics.Months[index].Start = time.Date(now.Year(), month, 1, 0, 0, 0, 0, time.UTC)
	}
	for _, rating := range ratings {
		statistics.addRating(rating)
		statistics.Distribution[rating.Stars-1]++
		year, month, _ := rating.CreatedAt.In(now.Location()).Date()
		for index, total := range statistics.Months {
			if total.Start.Year() == year && total.Start.Month() == month {
				statistics.Months[index].addRating(rating)
			}
		}
	}
	return statistics
}
