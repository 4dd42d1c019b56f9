package store

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"baton/server/internal/model"
)

// CreateMessages inserts messages.
func (s *Store) CreateMessages(messages ...model.Message) error {
	return s.insert(&messages)
}

// UpdateMessage writes a message of a locked conversation.
func (s *Store) UpdateMessage(message model.Message) error {
	return s.update(&message)
}

// GetMessage returns a message.
func (s *Store) GetMessage(messageID uuid.UUID) (model.Message, error) {
	return takeRow[model.Message](s.queryMessages().Where("id = ?", messageID))
}

// GetConversationMessage returns a message only if it belongs to conversationID.
func (s *Store) GetConversationMessage(conversationID, messageID uuid.UUID) (model.Message, error) {
	return takeRow[model.Message](s.queryMessages().Where("id = ? AND conversation_id = ?", messageID, conversationID))
}

// GetMessageConversationID returns the id of the conversation that holds a message.
func (s *Store) GetMessageConversationID(messageID uuid.UUID) (uuid.UUID, error) {
	message, err := takeRow[model.Message](s.db.Select("conversation_id").Where("id = ?", messageID))
	return message.ConversationID, err
}

// ListMessagesBefore returns, oldest first, the limit messages that precede anchor, or the newest
// ones if anchor is nil. It also reports whether older messages exist.
func (s *Store) ListMessagesBefore(conversationID uuid.UUID, anchor *model.Message, limit int) ([]model.Message, bool, error) {
	query := s.queryMessages().Where("conversation_id = ?", conversationID).Order("created_at DESC, id DESC")
	if anchor != nil {
		query = query.Where("(created_at, id) < (?, ?)", anchor.CreatedAt, anchor.ID)
	}
	messages, hasOlder, err := findLimited[model.Message](query, limit)
	slices.Reverse(messages)
	return messages, hasOlder, err
}

// ListMessagesAfter returns, oldest first, the limit messages that follow anchor. It also reports
// whether newer messages exist.
func (s *Store) ListMessagesAfter(anchor model.Message, limit int) ([]model.Message, bool, error) {
	return findLimited[model.Message](s.queryMessages().
		Where("conversation_id = ? AND (created_at, id) > (?, ?)", anchor.ConversationID, anchor.CreatedAt, anchor.ID).
		Order("created_at, id"), limit)
}

// ListChangedMessages returns the first limit messages whose updatedAt is after since, by updatedAt,
// and every further message that shares the last one's updatedAt.
func (s *Store) ListChangedMessages(conversationID uuid.UUID, since time.Time, limit int) ([]model.Message, error) {
	changed := s.db.Raw(`
		SELECT * FROM messages WHERE conversation_id = ? AND updated_at > ?
		ORDER BY updated_at FETCH FIRST (?) ROWS WITH TIES`, conversationID, since, limit)
	return findRows[model.Message](s.queryMessages().Table("(?) AS messages", changed).Order("updated_at, id"))
}

// HasChangedMessages reports whether any message's updatedAt is after since.
func (s *Store) HasChangedMessages(conversationID uuid.UUID, since time.Time) (bool, error) {
	var exists bool
	err := s.db.Raw("SELECT EXISTS (SELECT FROM messages WHERE conversation_id = ? AND updated_at > ?)", conversationID, since).
		Scan(&exists).Error
	return exists, err
}

// ListSenderIDs returns the senders of the messages created after since and at or before until.
func (s *Store) ListSenderIDs(conversationID uuid.UUID, since, until time.Time) (model.IDList, error) {
	return pluckIDs(s.db.Model(&model.Message{}).Distinct().
		Where("conversation_id = ? AND created_at > ? AND created_at <= ?", conversationID, since, until), "sender_id")
}

// queryMessages selects messages with everything that the API shows of them.
func (s *Store) queryMessages() *gorm.DB {
	return s.db.Preload("Attachment").Preload("ReplyToMessage.Attachment").Preload("Reactions", orderReactions)
}

func findMessagePage(query *gorm.DB, page model.PageRequest) (model.Page[model.Message], error) {
	query = orderNewestFirst(query, "messages.created_at", "messages.id", page.After)
	return findPage(query, page.Limit, func(message model.Message) model.Cursor {
		return model.Cursor{Time: message.CreatedAt, ID: message.ID}
	})
}

// findMessagePageByID loads the first page of messageIDs, which selects ids newest first.
func (s *Store) findMessagePageByID(messageIDs *gorm.DB, page model.PageRequest) (model.Page[model.Message], error) {
	return findMessagePage(s.queryMessages().Where("id = ANY(ARRAY(?))", messageIDs.Limit(page.Limit+1)), page)
}

// resolveMessages returns the message for each of messageIDs at the same index, and nil for nil.
func (s *Store) resolveMessages(messageIDs []*uuid.UUID) ([]*model.Message, error) {
	var presentIDs model.IDList
	indexesByID := make(map[uuid.UUID][]int, len(messageIDs))
	for index, messageID := range messageIDs {
		if messageID != nil {
			presentIDs = append(presentIDs, *messageID)
			indexesByID[*messageID] = append(indexesByID[*messageID], index)
		}
	}
	resolved := make([]*model.Message, len(messageIDs))
	if len(presentIDs) == 0 {
		return resolved, nil
	}
	messages, err := findRows[*model.Message](s.queryMessages().Where("id = ANY(?)", presentIDs))
	for _, message := range messages {
		for _, index := range indexesByID[message.ID] {
			resolved[index] = message
		}
	}
	return resolved, err
}

// MergeSearchIndex moves the newest messages from the search index's pending list into its tree.
func (s *Store) MergeSearchIndex() error {
	return s.db.Exec("SELECT gin_clean_pending_list('messages_search')").Error
}
