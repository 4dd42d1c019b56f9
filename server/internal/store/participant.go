package store

import (
	"github.com/google/uuid"

	"baton/server/internal/model"
)

const participantColumns = "conversation_id, user_id, last_read_at, is_muted, is_archived, is_task"

// listParticipantFields returns the field for each of participantColumns.
func listParticipantFields(row *model.Participant) []any {
	return []any{&row.ConversationID, &row.UserID, &row.LastReadAt, &row.IsMuted, &row.IsArchived, &row.IsTask}
}

// CreateParticipants inserts participants.
func (s *Store) CreateParticipants(participants []model.Participant) error {
	if len(participants) == 0 {
		return nil
	}
	return s.insert(&participants)
}

// UpdateParticipant writes a participant of a locked conversation.
func (s *Store) UpdateParticipant(participant model.Participant) error {
	return s.update(&participant)
}

// ListJoinedConversationIDs returns those of conversationIDs in which a user is a participant.
func (s *Store) ListJoinedConversationIDs(conversationIDs model.IDList, userID uuid.UUID) (model.IDList, error) {
	query := s.db.Model(&model.Participant{}).Where("conversation_id = ANY(?) AND user_id = ?", conversationIDs, userID)
	return pluckIDs(query, "conversation_id")
}

// UnarchiveConversation clears isArchived for userIDs.
func (s *Store) UnarchiveConversation(conversationID uuid.UUID, userIDs model.IDList) error {
	return s.db.Model(&model.Participant{}).
		Where("conversation_id = ? AND user_id = ANY(?)", conversationID, userIDs).
		UpdateColumn("is_archived", false).Error
}

// DeleteParticipant removes a user from conversations. Foreign keys cascade to the user's feed
// items and saved messages there.
func (s *Store) DeleteParticipant(conversationIDs model.IDList, userID uuid.UUID) error {
	return s.db.Where("conversation_id = ANY(?) AND user_id = ?", conversationIDs, userID).Delete(&model.Participant{}).Error
}
