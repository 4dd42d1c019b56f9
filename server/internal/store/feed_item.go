package store

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"baton/server/internal/model"
)

// CreateFeedItems inserts items.
func (s *Store) CreateFeedItems(items []model.FeedItem) error {
	if len(items) == 0 {
		return nil
	}
	return s.insert(&items)
}

// DeleteMentionItems deletes the feed items that a message's mentions of userIDs created.
func (s *Store) DeleteMentionItems(message model.Message, userIDs model.IDList) error {
	if len(userIDs) == 0 {
		return nil
	}
	return s.db.Where("conversation_id = ? AND user_id = ANY(?) AND message_id = ?", message.ConversationID, userIDs, message.ID).
		Delete(&model.FeedItem{}).Error
}

// GetFeedItem returns a feed item.
func (s *Store) GetFeedItem(feedItemID uuid.UUID) (model.FeedItem, error) {
	return takeRow[model.FeedItem](s.queryFeedItems().Where("id = ?", feedItemID))
}

// ListFeedItems returns a page of a user's feed, newest first.
func (s *Store) ListFeedItems(workspaceID, userID uuid.UUID, page model.PageRequest) (model.Page[model.FeedItem], error) {
	query := s.queryFeedItems().Where("user_id = ? AND workspace_id = ?", userID, workspaceID)
	return findPage(orderNewestFirst(query, "created_at", "id", page.After), page.Limit, func(item model.FeedItem) model.Cursor {
		return model.Cursor{Time: item.CreatedAt, ID: item.ID}
	})
}

// CountUnreadFeedItems counts a user's unread feed items.
func (s *Store) CountUnreadFeedItems(workspaceID, userID uuid.UUID) (int, error) {
	return countRows(s.queryUnreadFeedItems(userID).Where("workspace_id = ?", workspaceID))
}

// MarkFeedItemsRead sets readAt on a user's unread items in selection.
func (s *Store) MarkFeedItemsRead(userID uuid.UUID, selection model.FeedSelection, readAt time.Time) error {
	// A locked item is being marked or deleted already. Skipping it rules out a deadlock.
	itemIDs := s.queryUnreadFeedItems(userID).Select("id").Where("workspace_id = ?", selection.WorkspaceID).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked})
	if selection.FeedItemID != nil {
		itemIDs = itemIDs.Where("id = ?", *selection.FeedItemID)
	} else {
		itemIDs = itemIDs.Where("created_at <= ?", selection.CreatedUntil)
	}
	return s.db.Model(&model.FeedItem{}).Where("id IN (?)", itemIDs).UpdateColumn("read_at", readAt).Error
}

func (s *Store) queryFeedItems() *gorm.DB {
	return s.db.Select(`feed_items.*,
		(SELECT name FROM conversations WHERE id = feed_items.conversation_id) AS title,
		(SELECT body FROM messages WHERE id = feed_items.message_id AND feed_items.type = 'mentioned') AS message_body`)
}

func (s *Store) queryUnreadFeedItems(userID uuid.UUID) *gorm.DB {
	return s.db.Table("feed_items").Where("feed_items.user_id = ? AND feed_items.read_at IS NULL", userID)
}
