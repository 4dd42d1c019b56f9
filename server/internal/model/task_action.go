package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

const completeProgress = 100

var progressValues = []int{0, 25, 50, 75, completeProgress}

// TaskActionType names a change of a task's status, progress or assignee.
type TaskActionType string

// The task action types.
const (
	ActionAccept      TaskActionType = "accept"
	ActionSetProgress TaskActionType = "set_progress"
	ActionComplete    TaskActionType = "complete"
	ActionDecline     TaskActionType = "decline"
	ActionCancel      TaskActionType = "cancel"
	ActionReassign    TaskActionType = "reassign"
)

// TaskAction is an action with the parameter that its type requires.
type TaskAction struct {
	Type       TaskActionType
	Progress   *int
	Reason     string
	AssigneeID *uuid.UUID
}

// ApplyAction performs action as actorID and returns the system events that report it: one, or
// none if it changed nothing. It checks the role, then the parameters, then the status.
func (t *Task) ApplyAction(actorID uuid.UUID, action TaskAction, now time.Time) ([]SystemEvent, error) {
	if err := t.checkRole(actorID, action.Type); err != nil {
		return nil, err
	}
	action, err := normalizeAction(action)
	if err != nil {
		return nil, err
	}
	if !t.allowsAction(action) {
		return nil, NewError(CodeInvalidStatusChange, "task state does not allow the action: status=%s action=%s", t.Status, action.Type)
	}
	if action.Type == ActionSetProgress && *action.Progress == t.Progress {
		return nil, nil
	}
	return []SystemEvent{t.applyTransition(action, now)}, nil
}

func (t *Task) checkRole(actorID uuid.UUID, actionType TaskActionType) error {
	if actionType == ActionCancel || actionType == ActionReassign {
		return t.CheckCreator(actorID)
	}
	if actorID != t.AssigneeID {
		return NewError(CodeNotAssignee, "user is not the assignee: taskId=%s action=%s", t.ID, actionType)
	}
	return nil
}

// normalizeAction validates the action's parameter and turns progress 100 into ActionComplete.
func normalizeAction(action TaskAction) (TaskAction, error) {
	var err error
	switch {
	case action.Type == ActionSetProgress && action.Progress == nil:
		err = NewFieldError(CodeInvalidRequest, "progress", "progress is required for %s", action.Type)
	case action.Type == ActionSetProgress && !slices.Contains(progressValues, *action.Progress):
		err = NewFieldError(CodeInvalidRequest, "progress", "progress must be one of 0, 25, 50, 75, 100: progress=%d", *action.Progress)
	case action.Type == ActionSetProgress && *action.Progress == completeProgress:
		action.Type = ActionComplete
	case action.Type == ActionDecline:
		action.Reason, err = NormalizeText("reason", action.Reason)
	case action.Type == ActionReassign && action.AssigneeID == nil:
		err = NewFieldError(CodeInvalidRequest, "assigneeId", "assigneeId is required for %s", action.Type)
	}
	return action, err
}

func (t *Task) allowsAction(action TaskAction) bool {
	switch action.Type {
	case ActionAccept:
		return t.Status == TaskOpen
	case ActionReassign:
		return t.Status == TaskDeclined || (t.Status.IsUnfinished() && *action.AssigneeID != t.AssigneeID)
	case ActionSetProgress, ActionComplete, ActionDecline, ActionCancel:
		return t.Status.IsUnfinished()
	}
	return false
}

func (t *Task) applyTransition(action TaskAction, now time.Time) (event SystemEvent) {
	switch action.Type {
	case ActionAccept:
		t.Status = TaskInProgress
		event = SystemEvent{Type: SystemTaskAccepted}
	case ActionSetProgress:
		t.Status, t.Progress = TaskInProgress, *action.Progress
		event = SystemEvent{Type: SystemTaskProgressChanged, Progress: action.Progress}
	case ActionComplete:
		t.Status, t.Progress, t.CompletedAt = TaskCompleted, completeProgress, &now
		event = SystemEvent{Type: SystemTaskCompleted}
	case ActionDecline:
		t.Status = TaskDeclined
		event = SystemEvent{Type: SystemTaskDeclined, Text: action.Reason}
	case ActionCancel:
		t.Status = TaskCanceled
		event = SystemEvent{Type: SystemTaskCanceled}
	case ActionReassign:
		t.Status, t.Progress, t.AssigneeID = TaskOpen, 0, *action.AssigneeID
		event = SystemEvent{Type: SystemTaskReassigned, UserIDs: IDList{t.AssigneeID}}
	}
	return event
}
