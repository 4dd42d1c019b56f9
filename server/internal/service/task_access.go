package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// lockedTask is a task whose conversation the transaction has locked or created.
type lockedTask struct {
	model.Task
	// previous is the task as it was when locked, and the zero value for a new task.
	previous     model.Task
	conversation *model.Conversation
}

func newLockedTask(task model.Task, conversation *model.Conversation) *lockedTask {
	return &lockedTask{Task: task, previous: task, conversation: conversation}
}

// lockTask locks a task of the actor. memberIDs are the users to whom the write may give access.
func (tx *transaction) lockTask(taskID uuid.UUID, memberIDs ...uuid.UUID) (*lockedTask, error) {
	workspaceID, conversationID, err := tx.store.GetTaskParentIDs(taskID)
	if err != nil {
		return nil, err
	}
	if len(memberIDs) > 0 {
		if err := tx.lockActiveMembers(workspaceID, memberIDs...); err != nil {
			return nil, err
		}
	}
	conversation, err := tx.lockConversation(conversationID)
	if err != nil {
		return nil, err
	}
	task, err := tx.store.GetTask(taskID)
	return newLockedTask(task, conversation), err
}

// saveTask stamps and writes a changed task, and announces it with events.
func (tx *transaction) saveTask(task *lockedTask, events ...model.SystemEvent) error {
	task.UpdatedAt = task.conversation.ChangedAt
	if err := tx.store.UpdateTask(task.Task); err != nil {
		return err
	}
	return tx.announceTask(task, events...)
}

// announceTask publishes a written task, then posts a system message and feed items for each event.
// Every creation and change of a task passes through it.
func (tx *transaction) announceTask(task *lockedTask, events ...model.SystemEvent) error {
	tx.publishTask(task.Task, task.conversation.ParticipantIDs())
	tx.notifications = append(tx.notifications, model.PlanReminders(task.previous, task.Task, tx.now)...)
	for _, event := range events {
		message, err := tx.postSystemMessage(task.conversation, model.NewID(), event)
		if err != nil {
			return err
		}
		item, recipientIDs := model.DeriveFeedItem(event, task.previous, task.Task, tx.actorID)
		watcherItem, watcherIDs := model.DeriveWatcherFeedItem(event, task.Task, tx.actorID)
		item.MessageID, watcherItem.MessageID = &message.ID, &message.ID
		if err := tx.addFeedItems(task.conversation, item, recipientIDs); err != nil {
			return err
		}
		if err := tx.addFeedItems(task.conversation, watcherItem, watcherIDs); err != nil {
			return err
		}
	}
	return nil
}

// publishTask sends each of recipientIDs what they may see of a task.
func (tx *transaction) publishTask(task model.Task, recipientIDs model.IDList) {
	// Everyone sees an unrated task alike, so one payload serves all recipients.
	if task.Rating == nil {
		tx.publishEvent(model.EventTaskUpdated, recipientIDs, task)
		return
	}
	for _, recipientID := range recipientIDs {
		tx.publishEvent(model.EventTaskUpdated, model.IDList{recipientID}, task.RedactFor(recipientID))
	}
}

// runTaskCommand is runCommand for a write that returns the task that apply changed.
func runTaskCommand(
	ctx context.Context, deps *Dependencies, command Command, taskID uuid.UUID, apply func(*transaction) (*lockedTask, error),
) (model.TaskWriteResult, error) {
	return runCommand(ctx, deps, command, taskID, readTaskWriteResult, func(tx *transaction) (model.TaskWriteResult, error) {
		task, err := apply(tx)
		if err != nil {
			return model.TaskWriteResult{}, err
		}
		result := model.TaskWriteResult{Messages: tx.postedMessages}
		if task.conversation.FindParticipant(tx.actorID) != nil {
			result.Task = new(task.RedactFor(tx.actorID))
		}
		return result, nil
	})
}

func readTaskWriteResult(db *store.Store, userID, taskID uuid.UUID) (model.TaskWriteResult, error) {
	task, err := readTask(db, userID, taskID)
	if model.HasCode(err, model.CodeNotParticipant) {
		return model.TaskWriteResult{}, nil
	}
	return model.TaskWriteResult{Task: &task}, err
}

func readTask(db *store.Store, userID, taskID uuid.UUID) (model.Task, error) {
	task, err := db.GetTask(taskID)
	if err != nil {
		return task, err
	}
	_, err = requireParticipant(db, userID, task.ConversationID)
	return task.RedactFor(userID), err
}

// readTasksByID returns those of taskIDs that a user may open.
func readTasksByID(db *store.Store, userID uuid.UUID, taskIDs model.IDList) ([]model.Task, error) {
	tasks, err := db.ListTasksByID(userID, taskIDs)
	redactTasks(tasks, userID)
	return tasks, err
}

func redactTasks(tasks []model.Task, viewerID uuid.UUID) {
	for index := range tasks {
		tasks[index] = tasks[index].RedactFor(viewerID)
	}
}
