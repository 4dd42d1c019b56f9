package service

import (
	"context"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// Feed holds the use cases of a user's feed.
type Feed struct {
	deps *Dependencies
}

// ListFeedItems returns a page of a user's feed.
func (s *Feed) ListFeedItems(ctx context.Context, userID, workspaceID uuid.UUID, page model.PageRequest) (model.FeedPage, error) {
	return readAsMember(ctx, s.deps, userID, workspaceID, func(db *store.Store) (feed model.FeedPage, err error) {
		if feed.Page, err = db.ListFeedItems(workspaceID, userID, page); err != nil {
			return feed, err
		}
		var taskIDs model.IDList
		for _, item := range feed.Items {
			if item.TaskID != nil {
				taskIDs = append(taskIDs, *item.TaskID)
			}
		}
		feed.Tasks, err = readTasksByID(db, userID, taskIDs.Deduplicate())
		return feed, err
	})
}

// MarkRead marks the actor's feed items in selection as read.
func (s *Feed) MarkRead(ctx context.Context, command Command, selection model.FeedSelection) (model.FeedRead, error) {
	read := model.FeedRead{FeedSelection: selection, ReadAt: model.TruncateTimestamp(s.deps.Now())}
	err := runCommandWithoutResult(ctx, s.deps, command, selection.WorkspaceID, func(tx *transaction) error {
		if _, err := requireMember(tx.store, tx.actorID, selection.WorkspaceID); err != nil {
			return err
		}
		if (selection.FeedItemID == nil) == (selection.CreatedUntil == nil) {
			return model.NewError(model.CodeInvalidRequest, "exactly one of feedItemId and createdUntil is required")
		}
		tx.publishEvent(model.EventFeedRead, model.IDList{tx.actorID}, read)
		return tx.store.MarkFeedItemsRead(tx.actorID, selection, read.ReadAt)
	})
	return read, err
}

// addFeedItems gives a copy of item to each of recipientIDs who participates in the locked
// conversation and is not the actor. Every feed item passes through it.
func (tx *transaction) addFeedItems(conversation *model.Conversation, item model.FeedItem, recipientIDs model.IDList) error {
	item.WorkspaceID, item.ConversationID, item.TaskID = conversation.WorkspaceID, conversation.ID, conversation.TaskID
	item.Title, item.CreatedAt = conversation.Name, conversation.ChangedAt
	var items []model.FeedItem
	for _, recipientID := range conversation.FilterParticipants(recipientIDs).Exclude(tx.actorID) {
		item.ID, item.UserID = model.NewID(), recipientID
		items = append(items, item)
		tx.publishEvent(model.EventFeedNew, model.IDList{recipientID}, item)
	}
	tx.notifyFeedItems(conversation, items)
	return tx.store.CreateFeedItems(items)
}

func (tx *transaction) addMentionItems(conversation *model.Conversation, message model.Message, userIDs model.IDList) error {
	item := model.FeedItem{Type: model.FeedMentioned, ActorID: tx.actorID, MessageID: new(message.ID), MessageBody: message.Body}
	return tx.addFeedItems(conversation, item, userIDs)
}
