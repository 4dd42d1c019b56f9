package openapi

import "baton/server/internal/model"

// ConvertFeedPage returns a page of feed items with their tasks.
func ConvertFeedPage(page model.FeedPage) FeedPage {
	return FeedPage{
		FeedItems:  convertList(page.Items, convertFeedItem),
		Tasks:      convertList(page.Tasks, ConvertTask),
		NextCursor: encodeCursor(page.NextCursor),
	}
}

// ConvertFeedRead returns the report that feed items were read.
func ConvertFeedRead(read model.FeedRead) FeedReadEvent {
	return FeedReadEvent{
		WorkspaceID:  read.WorkspaceID,
		FeedItemID:   read.FeedItemID,
		CreatedUntil: (*Timestamp)(read.CreatedUntil),
		ReadAt:       Timestamp(read.ReadAt),
	}
}

func convertFeedItem(item model.FeedItem) FeedItem {
	return FeedItem{
		ID:                  item.ID,
		WorkspaceID:         item.WorkspaceID,
		Type:                FeedItemType(item.Type),
		ActorID:             item.ActorID,
		ConversationID:      item.ConversationID,
		TaskID:              item.TaskID,
		MessageID:           item.MessageID,
		Title:               omitEmptyText(item.Title),
		Status:              omitEmptyText(TaskStatus(item.Status)),
		Reason:              omitEmptyText(item.Reason),
		Progress:            item.Progress,
		PreviousDeadlineUTC: (*Timestamp)(item.PreviousDeadlineUTC),
		DeadlineUTC:         (*Timestamp)(item.DeadlineUTC),
		Stars:               item.Stars,
		MessageBody:         omitEmptyText(item.MessageBody),
		CreatedAt:           Timestamp(item.CreatedAt),
		ReadAt:              (*Timestamp)(item.ReadAt),
	}
}
