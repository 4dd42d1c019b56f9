package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"baton/server/internal/model"
)

// fromUnreadMessages selects the unread messages of the enclosing query's participants row.
// The first condition skips the index scan for a conversation that is fully read.
const fromUnreadMessages = ` FROM messages
	WHERE conversations.last_message_at > participants.last_read_at
		AND messages.conversation_id = participants.conversation_id
		AND messages.created_at > participants.last_read_at
		AND messages.sender_id <> participants.user_id
		AND messages.counts_as_unread`

const mentionsParticipant = "participants.user_id = ANY(messages.mentions)"

var chatConditions = map[model.ConversationFilter]string{
	model.ConversationFilterAll:      "NOT participants.is_archived",
	model.ConversationFilterGroups:   "NOT participants.is_archived AND conversations.kind = 'group'",
	model.ConversationFilterArchived: "participants.is_archived",
	model.ConversationFilterUnread: "NOT participants.is_archived AND (SELECT true" + fromUnreadMessages +
		" AND (NOT participants.is_muted OR " + mentionsParticipant + ") LIMIT 1)",
}

// One statement reads the counts and changed_at, so they come from one snapshot. The subqueries in
// unnest hide the number of ids, so one cached plan looks up each participant by primary key.
const summariesSQL = `
	SELECT participants.*, unread.*,
		conversations.workspace_id, conversations.kind, conversations.changed_at, conversations.last_message_at,
		(SELECT id` + fromUnreadMessages + ` ORDER BY messages.created_at, id LIMIT 1) AS first_unread_message_id,
		(SELECT id FROM messages WHERE conversation_id = conversations.id AND conversations.kind <> 'task'
			ORDER BY messages.created_at DESC, id DESC LIMIT 1) AS last_message_id,
		ARRAY(SELECT message_id FROM saved_messages
			WHERE user_id = participants.user_id AND conversation_id = conversations.id
			ORDER BY message_id) AS saved_message_ids
	FROM unnest((SELECT CAST(@conversationIDs AS uuid[]))) WITH ORDINALITY AS listed (conversation_id, index)
	CROSS JOIN unnest((SELECT CAST(@userIDs AS uuid[]))) AS viewers (user_id)
	CROSS JOIN LATERAL (
		SELECT * FROM participants WHERE conversation_id = listed.conversation_id AND user_id = viewers.user_id LIMIT 1
	) AS participants
	JOIN conversations ON conversations.id = participants.conversation_id
	CROSS JOIN LATERAL (
		SELECT count(*) AS unread_count, coalesce(bool_or(` + mentionsParticipant + `), false) AS has_unread_mention
		` + fromUnreadMessages + `
	) AS unread
	ORDER BY listed.index`

// ListSummaries returns the summary of each of conversationIDs, in that order, for each of userIDs
// who participates in it.
func (s *Store) ListSummaries(conversationIDs, userIDs model.IDList) ([]model.ConversationSummary, error) {
	summaries, err := findRows[model.ConversationSummary](s.db.Raw(summariesSQL,
		namedArgs{"conversationIDs": conversationIDs, "userIDs": userIDs.Deduplicate()}))
	if err != nil {
		return nil, err
	}
	messageIDs := make([]*uuid.UUID, len(summaries))
	for index, summary := range summaries {
		messageIDs[index] = summary.LastMessageID
	}
	messages, err := s.resolveMessages(messageIDs)
	for index, message := range messages {
		summaries[index].LastMessage = message
	}
	return summaries, err
}

// ListChatIDs returns a page of the ids of a user's direct chats and groups, by last message.
func (s *Store) ListChatIDs(workspaceID, userID uuid.UUID, filter model.ConversationFilter, searchQuery string, page model.PageRequest) (model.Page[uuid.UUID], error) {
	const searchText = `CASE conversations.kind
		WHEN 'direct' THEN (SELECT search_text FROM users WHERE id = (array_remove(direct_user_ids, participants.user_id))[1])
		ELSE conversations.search_text END`
	query := s.queryChats(userID).
		Select("conversations.id, conversations.last_message_at AS time").
		Where("conversations.workspace_id = ?", workspaceID)
	if filter != "" {
		query = query.Where(chatConditions[filter])
	}
	query = matchWords(query, searchText, searchQuery)
	query = orderNewestFirst(query, "conversations.last_message_at", "conversations.id", page.After)
	keys, err := findPage(query, page.Limit, func(key model.Cursor) model.Cursor { return key })
	conversationIDs := model.CollectIDs(keys.Items, func(key model.Cursor) uuid.UUID { return key.ID })
	return model.Page[uuid.UUID]{Items: conversationIDs, NextCursor: keys.NextCursor}, err
}

// CountChats counts a user's chats per filter.
func (s *Store) CountChats(workspaceID, userID uuid.UUID) (model.ChatCounts, error) {
	query := s.queryChats(userID).Where("conversations.workspace_id = ?", workspaceID)
	return takeRow[model.ChatCounts](selectFilterCounts(query, chatConditions))
}

// queryChats selects a user's groups and those of their direct chats that have a message.
func (s *Store) queryChats(userID uuid.UUID) *gorm.DB {
	return s.queryUserConversations(userID).Where("NOT participants.is_task AND conversations.last_message_at IS NOT NULL")
}
