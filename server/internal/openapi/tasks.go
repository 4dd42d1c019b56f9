package openapi

import (
	"time"

	"baton/server/internal/model"
)

// ConvertTask returns a task, which the service has already redacted for its viewer.
func ConvertTask(task model.Task) Task {
	return Task{
		ID:             task.ID,
		WorkspaceID:    task.WorkspaceID,
		ConversationID: task.ConversationID,
		Title:          task.Title,
		Description:    omitEmptyText(task.Description),
		CreatorID:      task.CreatorID,
		AssigneeID:     task.AssigneeID,
		WatcherIDs:     convertIDs(task.WatcherIDs()),
		DeadlineUTC:    (*Timestamp)(task.DeadlineUTC),
		DeadlineZone:   omitEmptyText(task.DeadlineZone),
		Status:         TaskStatus(task.Status),
		Progress:       task.Progress,
		Rating:         convertOptional(task.Rating, convertRating),
		CreatedAt:      Timestamp(task.CreatedAt),
		UpdatedAt:      Timestamp(task.UpdatedAt),
		CompletedAt:    (*Timestamp)(task.CompletedAt),
	}
}

// ConvertTaskPage returns a page of tasks with their conversations' summaries.
func ConvertTaskPage(page model.TaskPage) TaskPage {
	return TaskPage{
		Tasks:      convertList(page.Items, ConvertTask),
		Summaries:  convertList(page.Summaries, ConvertSummary),
		NextCursor: encodeCursor(page.NextCursor),
	}
}

// ConvertTaskWriteResult returns the outcome of a write to a task.
func ConvertTaskWriteResult(result model.TaskWriteResult) TaskWriteResult {
	return TaskWriteResult{Task: convertOptional(result.Task, ConvertTask), Messages: convertList(result.Messages, ConvertMessage)}
}

// ToModel returns nil for an absent deadline.
func (d *Deadline) ToModel() *model.Deadline {
	if d == nil {
		return nil
	}
	return &model.Deadline{UTC: time.Time(d.UTC), Zone: d.Zone}
}

// ConvertRatingStatistics returns the summary of a user's received ratings.
func ConvertRatingStatistics(statistics model.RatingStatistics) RatingStatistics {
	return RatingStatistics{
		RatingCount:       statistics.RatingCount,
		AverageStars:      statistics.AverageStars(),
		Distribution:      statistics.Distribution[:],
		DeadlineTaskCount: statistics.DeadlineTaskCount,
		OnTimeTaskCount:   statistics.OnTimeTaskCount,
		Months:            convertList(statistics.Months[:], convertMonthlyRating),
	}
}

func convertRating(rating model.Rating) Rating {
	return Rating{Stars: rating.Stars, Comment: omitEmptyText(rating.Comment), RaterID: rating.RaterID, CreatedAt: Timestamp(rating.CreatedAt)}
}

func convertMonthlyRating(month model.MonthlyRating) MonthlyRating {
	return MonthlyRating{Month: month.Start.Format("2006-01"), RatingCount: month.RatingCount, AverageStars: month.AverageStars()}
}
