package service

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// Tasks holds the use cases of a task's life cycle.
type Tasks struct {
	deps *Dependencies
}

// TaskInput is a task to create.
type TaskInput struct {
	ID             uuid.UUID
	ConversationID uuid.UUID
	Title          string
	Description    string
	AssigneeID     uuid.UUID
	WatcherIDs     model.IDList
	Deadline       *model.Deadline
	Card           *TaskCardInput
}

// TaskCardInput names the conversation that gets a card for a new task, and the card's message id.
type TaskCardInput struct {
	ConversationID uuid.UUID
	MessageID      uuid.UUID
}

// TaskUpdate holds the task fields to change; nil leaves a field as it is.
type TaskUpdate struct {
	Title          *string
	Description    *string
	Deadline       *model.Deadline
	RemoveDeadline bool
}

// CreateTask creates a task with its conversation and, if requested, its card.
func (s *Tasks) CreateTask(ctx context.Context, command Command, workspaceID uuid.UUID, input TaskInput) (model.TaskWriteResult, error) {
	return runTaskCommand(ctx, s.deps, command, input.ID, func(tx *transaction) (*lockedTask, error) {
		content, err := buildTask(workspaceID, tx.actorID, input, tx.now)
		if err != nil {
			return nil, err
		}
		if err := tx.lockActiveMembers(workspaceID, content.InvolvedIDs()...); err != nil {
			return nil, err
		}
		task, err := tx.insertTask(content)
		if err != nil || input.Card == nil {
			return task, err
		}
		return task, tx.postTaskCard(task.Task, *input.Card)
	})
}

// UpdateTask edits an unfinished task as its creator.
func (s *Tasks) UpdateTask(ctx context.Context, command Command, taskID uuid.UUID, update TaskUpdate) (model.TaskWriteResult, error) {
	return runTaskCommand(ctx, s.deps, command, taskID, func(tx *transaction) (*lockedTask, error) {
		task, err := tx.lockTask(taskID)
		if err != nil {
			return nil, err
		}
		if err := task.CheckEditable(tx.actorID); err != nil {
			return nil, err
		}
		if err := applyTaskUpdate(&task.Task, update, tx.now); err != nil {
			return nil, err
		}
		if task.Title != task.previous.Title {
			task.conversation.SetName(task.Title)
			if err := tx.saveConversation(task.conversation); err != nil {
				return nil, err
			}
		}
		return task, tx.saveTask(task, task.DescribeEdit(task.previous)...)
	})
}

// PerformAction changes a task's status, progress or assignee.
func (s *Tasks) PerformAction(ctx context.Context, command Command, taskID uuid.UUID, action model.TaskAction) (model.TaskWriteResult, error) {
	return runTaskCommand(ctx, s.deps, command, taskID, func(tx *transaction) (*lockedTask, error) {
		var newAssigneeIDs model.IDList
		if action.Type == model.ActionReassign && action.AssigneeID != nil {
			newAssigneeIDs = model.IDList{*action.AssigneeID}
		}
		task, err := tx.lockTask(taskID, newAssigneeIDs...)
		if err != nil {
			return nil, err
		}
		events, err := task.ApplyAction(tx.actorID, action, task.conversation.ChangedAt)
		if err != nil || len(events) == 0 {
			return task, err
		}
		if action.Type == model.ActionReassign {
			if err := tx.transferAssigneeAccess(task); err != nil {
				return nil, err
			}
		}
		return task, tx.saveTask(task, events...)
	})
}

func buildTask(workspaceID, creatorID uuid.UUID, input TaskInput, now time.Time) (model.Task, error) {
	task := model.Task{
		ID:             input.ID,
		WorkspaceID:    workspaceID,
		ConversationID: input.ConversationID,
		CreatorID:      creatorID,
		AssigneeID:     input.AssigneeID,
		Status:         model.TaskOpen,
		CreatedAt:      now,
		UpdatedAt:      now,
	}
	content := TaskUpdate{Title: &input.Title, Description: &input.Description, Deadline: input.Deadline}
	if err := applyTaskUpdate(&task, content, now); err != nil {
		return task, err
	}
	_, err := task.AddWatchers(input.WatcherIDs)
	return task, err
}

func applyTaskUpdate(task *model.Task, update TaskUpdate, now time.Time) error {
	if update.Title != nil {
		title, err := model.NormalizeLine("title", *update.Title)
		if err != nil {
			return err
		}
		task.SetText(title, task.Description)
	}
	if update.Description != nil {
		task.SetText(task.Title, strings.TrimSpace(*update.Description))
	}
	switch {
	case update.Deadline != nil && update.RemoveDeadline:
		return model.NewFieldError(model.CodeInvalidRequest, "removeDeadline", "deadline and removeDeadline exclude each other")
	case update.Deadline != nil:
		return task.SetDeadline(*update.Deadline, now)
	case update.RemoveDeadline:
		task.DeadlineUTC, task.DeadlineZone = nil, ""
	}
	return nil
}

func (tx *transaction) insertTask(content model.Task) (*lockedTask, error) {
	conversation := model.NewConversation(content.ConversationID, content.WorkspaceID, tx.actorID, model.ConversationTask, tx.now)
	conversation.TaskID = &content.ID
	conversation.SetName(content.Title)
	if err := tx.createConversation(conversation, content.InvolvedIDs()); err != nil {
		return nil, err
	}
	if err := tx.store.CreateTask(content); err != nil {
		return nil, err
	}
	if err := tx.store.CreateWatchers(content.ID, content.WatcherIDs()); err != nil {
		return nil, err
	}
	task := &lockedTask{Task: content, conversation: conversation}
	event := model.SystemEvent{Type: model.SystemTaskAssigned, UserIDs: model.IDList{task.AssigneeID}, DeadlineUTC: task.DeadlineUTC}
	return task, tx.announceTask(task, event)
}

// postTaskCard posts a message that holds only ids, because not every participant may open the task.
func (tx *transaction) postTaskCard(task model.Task, card TaskCardInput) error {
	conversation, err := tx.lockConversationForMessage(card.ConversationID)
	if err != nil {
		return err
	}
	if conversation.WorkspaceID != task.WorkspaceID {
		return model.NewFieldError(model.CodeInvalidRequest, "card", "card.conversationId must belong to the task's workspace")
	}
	event := model.SystemEvent{Type: model.SystemTaskCard, TaskID: &task.ID, UserIDs: model.IDList{task.AssigneeID}}
	_, err = tx.postSystemMessage(conversation, card.MessageID, event)
	return err
}

// transferAssigneeAccess admits the new assignee, and removes the former one unless they are still involved.
func (tx *transaction) transferAssigneeAccess(task *lockedTask) error {
	formerID := task.previous.AssigneeID
	if !task.InvolvedIDs().Contains(formerID) && task.conversation.FindParticipant(formerID) != nil {
		if err := tx.removeParticipant(formerID, task.conversation); err != nil {
			return err
		}
	}
	if err := tx.addParticipants(model.IDList{task.AssigneeID}, task.conversation); err != nil {
		return err
	}
	return tx.publishConversations(task.conversation)
}
