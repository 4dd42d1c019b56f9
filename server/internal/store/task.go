package store

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"baton/server/internal/model"
)

const (
	isUnfinished = "task_entries.status IN ('open', 'in_progress')"
	isCompleted  = "task_entries.status = 'completed'"
	isCreator    = "task_entries.is_creator"
	isAssignee   = "task_entries.is_assignee"
	isParty      = "(" + isCreator + " OR " + isAssignee + ")"
)

// taskConditions defines each filter for both the lists and the counts.
var taskConditions = map[model.TaskFilter]string{
	model.TaskFilterSent:       isCreator + " AND " + isUnfinished,
	model.TaskFilterReceived:   isAssignee + " AND task_entries.status = 'open'",
	model.TaskFilterInProgress: isParty + " AND task_entries.status = 'in_progress'",
	model.TaskFilterCompleted:  isCompleted,
	model.TaskFilterCanceled:   "task_entries.status IN ('canceled', 'declined')",
	model.TaskFilterWatching:   "NOT " + isParty + " AND " + isUnfinished,
	model.TaskFilterToRate:     isCreator + " AND NOT " + isAssignee + " AND " + isCompleted + " AND task_entries.rated_at IS NULL",
}

// CreateTask inserts task without its watchers. Its participants must exist.
func (s *Store) CreateTask(task model.Task) error {
	return errors.Join(s.insert(&task), s.refreshTaskEntries(task.ID))
}

// UpdateTask writes a task whose conversation is locked, without its watchers and rating.
// Call it also after adding a participant, so that their task lists show the task.
func (s *Store) UpdateTask(task model.Task) error {
	return errors.Join(s.update(&task), s.refreshTaskEntries(task.ID))
}

func (s *Store) refreshTaskEntries(taskID uuid.UUID) error {
	return s.enqueueWrite(s.dryRun.Exec(`
		INSERT INTO task_entries SELECT * FROM derived_task_entries WHERE task_id = ?
		ON CONFLICT (conversation_id, user_id) DO UPDATE SET
			status = excluded.status, updated_at = excluded.updated_at, is_assignee = excluded.is_assignee, partner_id = excluded.partner_id,
			is_on_time = excluded.is_on_time, rated_at = excluded.rated_at, stars = excluded.stars`, taskID))
}

// CreateWatchers adds userIDs to a task's watchers.
func (s *Store) CreateWatchers(taskID uuid.UUID, userIDs model.IDList) error {
	if len(userIDs) == 0 {
		return nil
	}
	watchers := make([]model.TaskWatcher, len(userIDs))
	for index, userID := range userIDs {
		watchers[index] = model.TaskWatcher{TaskID: taskID, UserID: userID}
	}
	return s.insert(&watchers)
}

// DeleteWatcher removes a user from a task's watchers.
func (s *Store) DeleteWatcher(taskID, userID uuid.UUID) error {
	return s.db.Where("task_id = ? AND user_id = ?", taskID, userID).Delete(&model.TaskWatcher{}).Error
}

// GetTask returns a task with its watchers and its rating.
func (s *Store) GetTask(taskID uuid.UUID) (model.Task, error) {
	return takeRow[model.Task](preloadTaskDetails(s.db).Where("id = ?", taskID))
}

// GetTaskParentIDs returns the immutable ids that a write needs in order to lock a task.
func (s *Store) GetTaskParentIDs(taskID uuid.UUID) (workspaceID, conversationID uuid.UUID, err error) {
	task, err := takeRow[model.Task](s.db.Select("workspace_id", "conversation_id").Where("id = ?", taskID))
	return task.WorkspaceID, task.ConversationID, err
}

// ListTasksByID returns those of taskIDs that a user may open.
func (s *Store) ListTasksByID(userID uuid.UUID, taskIDs model.IDList) ([]model.Task, error) {
	if len(taskIDs) == 0 {
		return nil, nil
	}
	query := s.db.Joins("JOIN participants USING (conversation_id)").
		Where("participants.user_id = ? AND tasks.id = ANY(?)", userID, taskIDs).Order("tasks.created_at, tasks.id")
	return findRows[model.Task](preloadTaskDetails(query))
}

// ListTasks returns a page of a user's tasks that match filter and searchQuery.
func (s *Store) ListTasks(workspaceID, userID uuid.UUID, filter model.TaskFilter, searchQuery string, page model.PageRequest) (model.Page[model.Task], error) {
	query := preloadTaskDetails(s.queryWorkspaceTasks(workspaceID, userID))
	if filter != "" {
		query = query.Where(taskConditions[filter])
	}
	if searchQuery != "" {
		s.forceCustomPlans()
		query = matchWords(query, "tasks.search_text", searchQuery)
	}
	if filter.IsUnfinished() {
		return findTasksByDeadline(query, page)
	}
	return findTasksByUpdate(query, page)
}

// ListSharedTasks returns a page of the tasks that a user and partnerID assigned to each other.
func (s *Store) ListSharedTasks(workspaceID, userID, partnerID uuid.UUID, page model.PageRequest) (model.Page[model.Task], error) {
	query := s.queryWorkspaceTasks(workspaceID, userID).Where("task_entries.partner_id = ?", partnerID)
	return findTasksByUpdate(preloadTaskDetails(query), page)
}

// ListTasksAffectedByRemoval returns the tasks that change when a user leaves a
// workspace: their unfinished assignments and the tasks that they watch.
func (s *Store) ListTasksAffectedByRemoval(workspaceID, userID uuid.UUID) ([]model.Task, error) {
	const isWatcher = "EXISTS (SELECT FROM task_watchers WHERE task_id = tasks.id AND user_id = task_entries.user_id)"
	return findRows[model.Task](preloadTaskDetails(s.queryWorkspaceTasks(workspaceID, userID)).
		Where("(" + isAssignee + " AND " + isUnfinished + ") OR " + isWatcher))
}

// CountTasks counts a user's tasks per filter. A count of finished tasks stops at model.MaxFinishedTaskCount.
func (s *Store) CountTasks(workspaceID, userID uuid.UUID) (model.TaskCounts, error) {
	var columns []string
	var subqueries []any
	for _, filter := range slices.Sorted(maps.Keys(taskConditions)) {
		entries := s.queryTaskEntries(workspaceID, userID).Select("1").Where(taskConditions[filter])
		if !filter.IsUnfinished() {
			entries = entries.Limit(model.MaxFinishedTaskCount)
		}
		columns = append(columns, fmt.Sprintf("(SELECT count(*) FROM (?) AS entries) AS %q", filter))
		subqueries = append(subqueries, entries)
	}
	return takeRow[model.TaskCounts](s.db.Raw("SELECT "+strings.Join(columns, ", "), subqueries...))
}

// queryTaskEntries selects an entry for each task that a user may open. Being the creator or the
// assignee is not sufficient: a member who was removed and invited again is no longer a participant.
func (s *Store) queryTaskEntries(workspaceID, userID uuid.UUID) *gorm.DB {
	return s.db.Table("task_entries").Where("task_entries.user_id = ? AND task_entries.workspace_id = ?", userID, workspaceID)
}

func (s *Store) queryWorkspaceTasks(workspaceID, userID uuid.UUID) *gorm.DB {
	return s.queryTaskEntries(workspaceID, userID).Select("tasks.*").Joins("JOIN tasks USING (conversation_id)")
}

// preloadTaskDetails loads the rating for every viewer; the service applies Task.RedactFor.
func preloadTaskDetails(query *gorm.DB) *gorm.DB {
	return query.Preload("Watchers").Preload("Rating")
}

func findTasksByUpdate(query *gorm.DB, page model.PageRequest) (model.Page[model.Task], error) {
	query = orderNewestFirst(query, "task_entries.updated_at", "task_entries.task_id", page.After)
	return findPage(query, page.Limit, func(task model.Task) model.Cursor {
		return model.Cursor{Time: task.UpdatedAt, ID: task.ID}
	})
}

func findTasksByDeadline(query *gorm.DB, page model.PageRequest) (model.Page[model.Task], error) {
	if after := page.After; after != nil {
		// The deadline ascends and the other two keys descend, so the deadlines swap sides.
		query = query.Where(
			"(coalesce(CAST(? AS timestamptz), 'infinity'), tasks.created_at, tasks.id) < (coalesce(tasks.deadline_utc, 'infinity'), ?, ?)",
			after.Deadline, after.Time, after.ID)
	}
	query = query.Order("tasks.deadline_utc NULLS LAST, tasks.created_at DESC, tasks.id DESC")
	return findPage(query, page.Limit, func(task model.Task) model.Cursor {
		return model.Cursor{Deadline: task.DeadlineUTC, Time: task.CreatedAt, ID: task.ID}
	})
}
