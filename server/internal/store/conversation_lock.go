package store

import (
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// nextChangedAt makes changed_at increase by a millisecond per write, whatever the servers' clocks do.
const nextChangedAt = "GREATEST(@now, changed_at + CAST(@writeCount AS integer) * interval '1 millisecond')"

// lockInOrderSQL locks conversations in id order. The subquery hides the number of ids, for which
// PostgreSQL would plan each execution anew.
const lockInOrderSQL = `
	WITH locked AS MATERIALIZED (
		SELECT id FROM conversations WHERE id = ANY((SELECT CAST(@ids AS uuid[]))::uuid[]) ORDER BY id FOR NO KEY UPDATE)
	UPDATE conversations SET changed_at = ` + nextChangedAt + `,
		last_message_at = CASE WHEN @postsMessage THEN ` + nextChangedAt + ` ELSE last_message_at END
	FROM locked WHERE conversations.id = locked.id
	RETURNING conversations.*`

// LockConversation locks a conversation, advances its changedAt and returns it with its participants.
func (s *Store) LockConversation(conversationID uuid.UUID, now time.Time) (*model.Conversation, error) {
	return s.takeConversation(conversationID, s.dryRun.Raw(
		"UPDATE conversations SET changed_at = "+nextChangedAt+" WHERE id = @id RETURNING *",
		namedArgs{"id": conversationID, "now": now, "writeCount": 1}))
}

// LockConversations is LockConversation for several conversations, which it locks in id order.
func (s *Store) LockConversations(conversationIDs model.IDList, now time.Time) ([]*model.Conversation, error) {
	return s.findConversations(s.db.Raw(lockInOrderSQL, namedArgs{"ids": conversationIDs, "now": now, "writeCount": 1, "postsMessage": false}))
}

// LockConversationsForMessages is LockConversations for a write that posts a message to each of
// conversationIDs. It returns the conversation for each at the same index, with a later ChangedAt
// for each repetition of an id. It also sets lastMessageAt and loads Recipients, which saves that
// write two statements.
func (s *Store) LockConversationsForMessages(conversationIDs model.IDList, now time.Time) ([]*model.Conversation, error) {
	messageCounts, maxMessageCount := map[uuid.UUID]int{}, 0
	for _, conversationID := range conversationIDs {
		messageCounts[conversationID]++
		maxMessageCount = max(maxMessageCount, messageCounts[conversationID])
	}
	lockedByID, err := s.lockWithRecipients(conversationIDs, now, maxMessageCount)
	if err != nil {
		return nil, err
	}
	if len(lockedByID) < len(messageCounts) {
		return nil, newNotFoundError("conversations")
	}
	conversations := make([]*model.Conversation, len(conversationIDs))
	for index, conversationID := range conversationIDs {
		// The last message gets the stored changedAt, and each one before it a millisecond less.
		messageCounts[conversationID]--
		conversation := *lockedByID[conversationID]
		conversation.ChangedAt = conversation.ChangedAt.Add(-time.Duration(messageCounts[conversationID]) * time.Millisecond)
		conversations[index] = &conversation
	}
	return conversations, nil
}

func (s *Store) lockWithRecipients(conversationIDs model.IDList, now time.Time, messageCount int) (map[uuid.UUID]*model.Conversation, error) {
	var locked []*model.Conversation
	recipients := positionalRows[recipientRow]{listFields: listRecipientFields}
	err := s.runQueries(
		s.dryRun.Raw(lockInOrderSQL, namedArgs{"ids": conversationIDs, "now": now, "writeCount": messageCount, "postsMessage": true}).Find(&locked),
		s.dryRun.Raw(participantRecipientsSQL, conversationIDs).Find(&recipients))
	lockedByID := make(map[uuid.UUID]*model.Conversation, len(locked))
	for _, conversation := range locked {
		conversation.Recipients = model.RecipientsByID{}
		lockedByID[conversation.ID] = conversation
	}
	for _, row := range recipients.rows {
		// A conversation that was created between the two statements has participants but no lock.
		if conversation, isLocked := lockedByID[row.ConversationID]; isLocked {
			conversation.Participants = append(conversation.Participants, row.Participant)
			conversation.Recipients[row.UserID] = row.Recipient
		}
	}
	return lockedByID, err
}
