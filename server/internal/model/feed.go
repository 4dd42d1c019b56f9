package model

import (
	"time"

	"github.com/google/uuid"
)

// assigneeRemovedReason is shown as the decline reason when the assignee's membership ends.
const assigneeRemovedReason = "No longer in this workspace"

// FeedItemType is what a feed item reports.
type FeedItemType string

// The feed item types.
const (
	FeedTaskAssigned    FeedItemType = "task_assigned"
	FeedWatcherAdded    FeedItemType = "watcher_added"
	FeedStatusChanged   FeedItemType = "status_changed"
	FeedProgressChanged FeedItemType = "progress_changed"
	FeedDeadlineChanged FeedItemType = "deadline_changed"
	FeedRated           FeedItemType = "rated"
	FeedMentioned       FeedItemType = "mentioned"
)

// FeedItem is one card in one user's feed.
type FeedItem struct {
	ID                  uuid.UUID
	WorkspaceID         uuid.UUID
	UserID              uuid.UUID
	ConversationID      uuid.UUID
	TaskID              *uuid.UUID
	MessageID           *uuid.UUID
	Type                FeedItemType
	ActorID             uuid.UUID
	Status              TaskStatus
	Reason              string
	Progress            *int
	PreviousDeadlineUTC *time.Time
	DeadlineUTC         *time.Time
	Stars               *int
	CreatedAt           time.Time
	ReadAt              *time.Time
	// Title and MessageBody are not stored; they are the conversation's and the message's current values.
	Title       string `gorm:"->"`
	MessageBody string `gorm:"->"`
}

// DeriveFeedItem returns the content and the recipients of the feed item for event, which changed
// previous into task. There are no recipients if the feed does not report the event.
func DeriveFeedItem(event SystemEvent, previous, task Task, actorID uuid.UUID) (FeedItem, IDList) {
	item := FeedItem{ActorID: actorID}
	recipientIDs := task.InvolvedIDs()
	switch event.Type {
	case SystemTaskAssigned, SystemTaskReassigned:
		item.Type, item.DeadlineUTC = FeedTaskAssigned, task.DeadlineUTC
		recipientIDs = IDList{task.AssigneeID}
	case SystemTaskAccepted, SystemTaskCompleted, SystemTaskDeclined, SystemTaskCanceled:
		item.Type, item.Status, item.Reason = FeedStatusChanged, task.Status, event.Text
	case SystemTaskAssigneeRemoved:
		// The card reads as a decline by the assignee, not by the admin who removed them.
		item.Type, item.Status, item.Reason, item.ActorID = FeedStatusChanged, task.Status, assigneeRemovedReason, task.AssigneeID
	case SystemTaskProgressChanged:
		item.Type, item.Progress = FeedProgressChanged, event.Progress
	case SystemTaskDeadlineChanged:
		item.Type, item.PreviousDeadlineUTC, item.DeadlineUTC = FeedDeadlineChanged, previous.DeadlineUTC, task.DeadlineUTC
	default:
		recipientIDs = nil
	}
	return item, recipientIDs
}

// DeriveWatcherFeedItem is DeriveFeedItem for the events that watchers see differently from the assignee.
func DeriveWatcherFeedItem(event SystemEvent, task Task, actorID uuid.UUID) (FeedItem, IDList) {
	switch event.Type {
	case SystemTaskAssigned:
		return FeedItem{Type: FeedWatcherAdded, ActorID: actorID}, task.WatcherIDs()
	case SystemWatchersAdded:
		return FeedItem{Type: FeedWatcherAdded, ActorID: actorID}, event.UserIDs
	case SystemTaskReassigned:
		return FeedItem{Type: FeedStatusChanged, ActorID: actorID, Status: task.Status}, task.WatcherIDs()
	default:
		return FeedItem{}, nil
	}
}

// FeedPage is a page of feed items with the tasks to which they refer.
type FeedPage struct {
	Page[FeedItem]
	Tasks []Task
}

// FeedSelection is either one feed item or every item created at or before CreatedUntil.
type FeedSelection struct {
	WorkspaceID  uuid.UUID
	FeedItemID   *uuid.UUID
	CreatedUntil *time.Time
}
