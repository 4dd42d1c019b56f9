package service

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// HistoryRequest selects a page by at most one message id; without one, it selects the newest page.
type HistoryRequest struct {
	Before *uuid.UUID
	After  *uuid.UUID
	Around *uuid.UUID
	Limit  int
}

// ListMessages returns a page of a conversation's history.
func (s *Messages) ListMessages(ctx context.Context, userID, conversationID uuid.UUID, request HistoryRequest) (model.MessagePage, error) {
	anchorIDs := slices.DeleteFunc([]*uuid.UUID{request.Before, request.After, request.Around}, func(id *uuid.UUID) bool { return id == nil })
	if len(anchorIDs) > 1 {
		return model.MessagePage{}, model.NewError(model.CodeInvalidRequest, "at most one of before, after and around is allowed")
	}
	return readSnapshot(ctx, s.deps, func(db *store.Store) (page model.MessagePage, err error) {
		changedAt, err := requireParticipant(db, userID, conversationID)
		if err != nil {
			return page, err
		}
		if page, err = readHistory(db, conversationID, request); err != nil {
			return page, err
		}
		page.SyncedAt = changedAt
		page.Tasks, err = readCardTasks(db, userID, page.Messages)
		return page, err
	})
}

// ListChanges returns a conversation's current state and the messages and docs that changed after since.
func (s *Messages) ListChanges(ctx context.Context, userID, conversationID uuid.UUID, since time.Time, limit int) (model.ConversationChanges, error) {
	return readSnapshot(ctx, s.deps, func(db *store.Store) (changes model.ConversationChanges, err error) {
		if changes.State, err = readConversationState(db, userID, conversationID); err != nil {
			return changes, err
		}
		if changes.Messages, err = db.ListChangedMessages(conversationID, since, limit); err != nil {
			return changes, err
		}
		changes.SyncedAt = changes.State.Conversation.ChangedAt
		if len(changes.Messages) >= limit {
			lastUpdatedAt := changes.Messages[len(changes.Messages)-1].UpdatedAt
			if changes.HasMore, err = db.HasChangedMessages(conversationID, lastUpdatedAt); err != nil {
				return changes, err
			}
			if changes.HasMore {
				changes.SyncedAt = lastUpdatedAt
			}
		}
		if err := addChangedDocs(db, &changes, since); err != nil {
			return changes, err
		}
		changes.Tasks, err = readCardTasks(db, userID, changes.Messages)
		return changes, err
	})
}

// SearchMessages returns a page of the messages that contain every word of searchQuery, in one
// conversation or, if conversationID is nil, in all that the user may open.
func (s *Messages) SearchMessages(
	ctx context.Context, userID, workspaceID uuid.UUID, conversationID *uuid.UUID, searchQuery string, page model.PageRequest,
) (model.MessageResultPage, error) {
	if len(model.SplitSearchWords(searchQuery)) == 0 {
		return model.MessageResultPage{}, model.NewFieldError(model.CodeTextRequired, "query", "query must contain a word")
	}
	return readAsMember(ctx, s.deps, userID, workspaceID, func(db *store.Store) (results model.MessageResultPage, err error) {
		if conversationID != nil {
			if _, err := requireParticipant(db, userID, *conversationID); err != nil {
				return results, err
			}
		}
		messages, err := db.SearchMessages(workspaceID, userID, conversationID, searchQuery, page)
		if err != nil {
			return results, err
		}
		return buildMessageResultPage(db, messages)
	})
}

// ListSavedMessages returns a page of the messages that a user saved.
func (s *Messages) ListSavedMessages(ctx context.Context, userID, workspaceID uuid.UUID, page model.PageRequest) (model.MessageResultPage, error) {
	return readAsMember(ctx, s.deps, userID, workspaceID, func(db *store.Store) (model.MessageResultPage, error) {
		messages, err := db.ListSavedMessages(workspaceID, userID, page)
		if err != nil {
			return model.MessageResultPage{}, err
		}
		return buildMessageResultPage(db, messages)
	})
}

// ListSharedItems returns a page of the messages that hold a conversation's media, files or docs.
func (s *Messages) ListSharedItems(
	ctx context.Context, userID, conversationID uuid.UUID, category model.SharedItemCategory, page model.PageRequest,
) (model.MessageResultPage, error) {
	return readSnapshot(ctx, s.deps, func(db *store.Store) (results model.MessageResultPage, err error) {
		if _, err := requireParticipant(db, userID, conversationID); err != nil {
			return results, err
		}
		messages, err := db.ListSharedItems(conversationID, category, page)
		if err != nil {
			return results, err
		}
		return buildMessageResultPage(db, messages)
	})
}

func readHistory(db *store.Store, conversationID uuid.UUID, request HistoryRequest) (page model.MessagePage, err error) {
	anchorID := cmp.Or(request.Before, request.After, request.Around)
	if anchorID == nil {
		page.Messages, page.HasOlder, err = db.ListMessagesBefore(conversationID, nil, request.Limit)
		return page, err
	}
	anchor, err := db.GetConversationMessage(conversationID, *anchorID)
	if err != nil {
		return page, err
	}
	switch {
	case request.Before != nil:
		page.HasNewer = true
		page.Messages, page.HasOlder, err = db.ListMessagesBefore(conversationID, &anchor, request.Limit)
	case request.After != nil:
		page.HasOlder = true
		page.Messages, page.HasNewer, err = db.ListMessagesAfter(anchor, request.Limit)
	default:
		page, err = readHistoryAround(db, anchor, request.Limit)
	}
	return page, err
}

// readHistoryAround centers anchor. Near either end of the history, the other side fills the page.
func readHistoryAround(db *store.Store, anchor model.Message, limit int) (page model.MessagePage, err error) {
	older, hasOlder, err := db.ListMessagesBefore(anchor.ConversationID, &anchor, limit-1)
	if err != nil {
		return page, err
	}
	newer, hasNewer, err := db.ListMessagesAfter(anchor, limit-1-min(len(older), limit/2))
	if err != nil {
		return page, err
	}
	excessCount := max(0, len(older)+1+len(newer)-limit)
	page.Messages = slices.Concat(older[excessCount:], []model.Message{anchor}, newer)
	page.HasOlder, page.HasNewer = hasOlder || excessCount > 0, hasNewer
	return page, nil
}

// readCardTasks returns the tasks behind the task cards in messages that a user may open.
func readCardTasks(db *store.Store, userID uuid.UUID, messages []model.Message) ([]model.Task, error) {
	var taskIDs model.IDList
	for _, message := range messages {
		if message.SystemEvent != nil && message.SystemEvent.TaskID != nil {
			taskIDs = append(taskIDs, *message.SystemEvent.TaskID)
		}
	}
	return readTasksByID(db, userID, taskIDs)
}

func buildMessageResultPage(db *store.Store, messages model.Page[model.Message]) (model.MessageResultPage, error) {
	conversationIDs := model.CollectIDs(messages.Items, func(message model.Message) uuid.UUID { return message.ConversationID })
	conversations, err := db.ListConversations(conversationIDs.Deduplicate())
	return model.MessageResultPage{Page: messages, Conversations: conversations}, err
}
