package store

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"baton/server/internal/model"
)

// CreateConversation inserts conversation without its participants.
func (s *Store) CreateConversation(conversation *model.Conversation) error {
	return s.insert(conversation)
}

// CreateConversationIfAbsent inserts conversation unless its id exists, and reports whether it did.
func (s *Store) CreateConversationIfAbsent(conversation *model.Conversation) (bool, error) {
	return s.insertIfAbsent(conversation)
}

// UpdateConversation writes a locked conversation without its participants.
func (s *Store) UpdateConversation(conversation *model.Conversation) error {
	return s.update(conversation)
}

// GetConversation returns a conversation with its participants.
func (s *Store) GetConversation(conversationID uuid.UUID) (*model.Conversation, error) {
	return s.takeConversation(conversationID, s.dryRun.Where("id = ?", conversationID))
}

// ListConversations returns conversations with their participants and pinned messages, by id.
func (s *Store) ListConversations(conversationIDs model.IDList) ([]model.Conversation, error) {
	rows, err := s.findConversations(s.db.Where("id = ANY(?)", conversationIDs).Order("id"))
	if err != nil {
		return nil, err
	}
	if err := s.LoadPinnedMessages(rows...); err != nil {
		return nil, err
	}
	conversations := make([]model.Conversation, len(rows))
	for index, row := range rows {
		conversations[index] = *row
	}
	return conversations, nil
}

// LoadPinnedMessages sets the PinnedMessage of each conversation.
func (s *Store) LoadPinnedMessages(conversations ...*model.Conversation) error {
	messageIDs := make([]*uuid.UUID, len(conversations))
	for index, conversation := range conversations {
		messageIDs[index] = conversation.PinnedMessageID
	}
	messages, err := s.resolveMessages(messageIDs)
	for index, message := range messages {
		conversations[index].PinnedMessage = message
	}
	return err
}

// ListConversationIDs returns the ids of a workspace's conversations in which a user participates.
func (s *Store) ListConversationIDs(workspaceID, userID uuid.UUID) (model.IDList, error) {
	return pluckIDs(s.queryUserConversations(userID).Where("conversations.workspace_id = ?", workspaceID), "conversations.id")
}

// ListDirectConversationIDs returns the ids of a user's direct chats, whether or not they still participate.
func (s *Store) ListDirectConversationIDs(workspaceID, userID uuid.UUID) (model.IDList, error) {
	return pluckIDs(s.db.Model(&model.Conversation{}).
		Where("workspace_id = ? AND kind = 'direct' AND ? = ANY(direct_user_ids)", workspaceID, userID), "id")
}

func (s *Store) queryUserConversations(userID uuid.UUID) *gorm.DB {
	return s.db.Table("conversations").
		Joins("JOIN participants ON participants.conversation_id = conversations.id").
		Where("participants.user_id = ?", userID)
}

func (s *Store) takeConversation(conversationID uuid.UUID, dryRunQuery *gorm.DB) (*model.Conversation, error) {
	var conversation model.Conversation
	participants := positionalRows[model.Participant]{listFields: listParticipantFields}
	err := s.runQueries(
		dryRunQuery.Take(&conversation),
		s.dryRun.Raw("SELECT "+participantColumns+" FROM participants WHERE conversation_id = ? ORDER BY user_id", conversationID).Find(&participants))
	conversation.Participants = participants.rows
	return &conversation, err
}

// findConversations, like takeConversation, reads the participants in a second statement. A
// locking statement's snapshot predates its wait for the lock, so it could include a removed user.
func (s *Store) findConversations(query *gorm.DB) ([]*model.Conversation, error) {
	conversations, err := findRows[*model.Conversation](query)
	if err != nil {
		return nil, err
	}
	conversationIDs := model.CollectIDs(conversations, func(conversation *model.Conversation) uuid.UUID { return conversation.ID })
	participants := positionalRows[model.Participant]{listFields: listParticipantFields}
	const participantsSQL = "SELECT " + participantColumns + " FROM participants WHERE conversation_id = ANY(?) ORDER BY conversation_id, user_id"
	if err := s.db.Raw(participantsSQL, conversationIDs).Find(&participants).Error; err != nil {
		return nil, err
	}
	participantsByConversation := make(map[uuid.UUID][]model.Participant, len(conversations))
	for _, participant := range participants.rows {
		participantsByConversation[participant.ConversationID] = append(participantsByConversation[participant.ConversationID], participant)
	}
	for _, conversation := range conversations {
		conversation.Participants = participantsByConversation[conversation.ID]
	}
	return conversations, nil
}
