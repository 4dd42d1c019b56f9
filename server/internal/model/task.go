package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// maxWatcherCount bounds the watchers of one task.
const maxWatcherCount = 50

// TaskStatus is the state of a task's life cycle.
type TaskStatus string

// The task statuses.
const (
	TaskOpen       TaskStatus = "open"
	TaskInProgress TaskStatus = "in_progress"
	TaskCompleted  TaskStatus = "completed"
	TaskCanceled   TaskStatus = "canceled"
	TaskDeclined   TaskStatus = "declined"
)

// IsUnfinished reports whether work on the task is still expected.
func (s TaskStatus) IsUnfinished() bool {
	return s == TaskOpen || s == TaskInProgress
}

// TaskFilter selects tasks. The empty value matches every task in which the user is involved.
type TaskFilter string

// The task filters.
const (
	TaskFilterSent       TaskFilter = "sent"
	TaskFilterReceived   TaskFilter = "received"
	TaskFilterInProgress TaskFilter = "in_progress"
	TaskFilterCompleted  TaskFilter = "completed"
	TaskFilterCanceled   TaskFilter = "canceled"
	TaskFilterWatching   TaskFilter = "watching"
	TaskFilterToRate     TaskFilter = "to_rate"
)

// IsUnfinished reports whether the filter matches only unfinished tasks.
func (f TaskFilter) IsUnfinished() bool {
	return f == TaskFilterSent || f == TaskFilterReceived || f == TaskFilterInProgress || f == TaskFilterWatching
}

// Task is a piece of work with exactly one assignee. Its conversation's participants may open it.
type Task struct {
	ID             uuid.UUID
	WorkspaceID    uuid.UUID
	ConversationID uuid.UUID
	Title          string
	Description    string
	SearchText     string
	CreatorID      uuid.UUID
	AssigneeID     uuid.UUID
	DeadlineUTC    *time.Time
	DeadlineZone   string
	Status         TaskStatus
	Progress       int
	CreatedAt      time.Time
	UpdatedAt      time.Time
	CompletedAt    *time.Time
	Watchers       []TaskWatcher
	Rating         *Rating
}

// TaskWatcher adds a user to a task without responsibility for it.
type TaskWatcher struct {
	TaskID uuid.UUID `gorm:"primaryKey"`
	UserID uuid.UUID `gorm:"primaryKey"`
}

// Deadline is an instant with the timezone in which the creator entered it.
type Deadline struct {
	UTC  time.Time
	Zone string
}

// SetText sets the title, the description and their search text.
func (t *Task) SetText(title, description string) {
	t.Title = title
	t.Description = description
	t.SearchText = FoldSearchText(title + "\n" + description)
}

// SetDeadline sets the deadline. It refuses a past instant unless that is the current deadline.
func (t *Task) SetDeadline(deadline Deadline, now time.Time) error {
	if err := ValidateTimezone("deadline", deadline.Zone); err != nil {
		return err
	}
	instant := TruncateTimestamp(deadline.UTC)
	if instant.Before(now) && !t.hasDeadline(&instant) {
		return NewFieldError(CodeDeadlineInPast, "deadline", "deadline must not be in the past: utc=%s", instant.Format(time.RFC3339))
	}
	t.DeadlineUTC, t.DeadlineZone = &instant, deadline.Zone
	return nil
}

// hasDeadline reports whether the task's deadline equals instant; nil stands for no deadline.
func (t *Task) hasDeadline(instant *time.Time) bool {
	if t.DeadlineUTC == nil || instant == nil {
		return t.DeadlineUTC == instant
	}
	return t.DeadlineUTC.Equal(*instant)
}

// DescribeEdit returns one system event for each editable field that differs from previous.
func (t *Task) DescribeEdit(previous Task) []SystemEvent {
	var events []SystemEvent
	if t.Title != previous.Title {
		events = append(events, SystemEvent{Type: SystemTaskRenamed, Text: t.Title})
	}
	if t.Description != previous.Description {
		events = append(events, SystemEvent{Type: SystemTaskDescriptionChanged})
	}
	if !t.hasDeadline(previous.DeadlineUTC) {
		events = append(events, SystemEvent{Type: SystemTaskDeadlineChanged, DeadlineUTC: t.DeadlineUTC})
	}
	return events
}

// WatcherIDs returns the watchers in id order. A watcher to whom the task was reassigned keeps
// their row and is left out until it is reassigned again.
func (t *Task) WatcherIDs() IDList {
	userIDs := CollectIDs(t.Watchers, func(watcher TaskWatcher) uuid.UUID { return watcher.UserID })
	slices.SortFunc(userIDs, CompareIDs)
	return userIDs.Exclude(t.AssigneeID)
}

// InvolvedIDs returns the creator, the assignee and the watchers.
func (t *Task) InvolvedIDs() IDList {
	return append(IDList{t.CreatorID, t.AssigneeID}, t.WatcherIDs()...).Deduplicate()
}

// AddWatchers adds those of userIDs who are not involved yet, and returns them.
func (t *Task) AddWatchers(userIDs IDList) (IDList, error) {
	addedIDs := userIDs.Deduplicate().Exclude(t.InvolvedIDs()...)
	if count := len(t.Watchers) + len(addedIDs); count > maxWatcherCount {
		return nil, NewError(CodeTooManyWatchers, "task must have at most %d watchers: count=%d", maxWatcherCount, count)
	}
	for _, userID := range addedIDs {
		t.Watchers = append(t.Watchers, TaskWatcher{TaskID: t.ID, UserID: userID})
	}
	return addedIDs, nil
}

// RemoveWatcher removes userID from the watchers.
func (t *Task) RemoveWatcher(userID uuid.UUID) {
	t.Watchers = slices.DeleteFunc(slices.Clone(t.Watchers), func(watcher TaskWatcher) bool { return watcher.UserID == userID })
}

// IsCreatorOrAssignee reports whether userID is one of the task's two parties.
func (t *Task) IsCreatorOrAssignee(userID uuid.UUID) bool {
	return userID == t.CreatorID || userID == t.AssigneeID
}

// RedactFor returns a copy of the task without what viewerID may not see.
func (t *Task) RedactFor(viewerID uuid.UUID) Task {
	redacted := *t
	if !t.IsCreatorOrAssignee(viewerID) {
		redacted.Rating = nil
	}
	return redacted
}

// CheckCreator refuses any user but the creator.
func (t *Task) CheckCreator(userID uuid.UUID) error {
	if userID != t.CreatorID {
		return NewError(CodeNotCreator, "user is not the creator: taskId=%s", t.ID)
	}
	return nil
}

// CheckEditable refuses an edit by anyone but the creator, or of a finished task.
func (t *Task) CheckEditable(userID uuid.UUID) error {
	if err := t.CheckCreator(userID); err != nil {
		return err
	}
	if !t.Status.IsUnfinished() {
		return NewError(CodeInvalidStatusChange, "only an unfinished task can be edited: status=%s", t.Status)
	}
	return nil
}

// TaskPage is a page of tasks with the viewer's summary of each task's conversation.
type TaskPage struct {
	Page[Task]
	Summaries []ConversationSummary
}

// TaskWriteResult is the outcome of a write to a task.
type TaskWriteResult struct {
	// Task is nil when the actor no longer has access.
	Task     *Task
	Messages []Message
}
