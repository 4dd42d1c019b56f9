package service

import (
	"slices"

	"github.com/google/uuid"

	"baton/server/internal/model"
	"baton/server/internal/store"
)

// requireConversation returns a conversation, or refuses a user who is not a participant.
func requireConversation(db *store.Store, userID, conversationID uuid.UUID) (*model.Conversation, error) {
	conversation, err := db.GetConversation(conversationID)
	if err != nil {
		return nil, err
	}
	return conversation, conversation.CheckParticipant(userID)
}

// lockConversation locks a conversation of the actor. Its ChangedAt is the timestamp of the write.
func (tx *transaction) lockConversation(conversationID uuid.UUID) (*model.Conversation, error) {
	conversation, err := tx.store.LockConversation(conversationID, tx.now)
	if err != nil {
		return nil, err
	}
	return conversation, conversation.CheckParticipant(tx.actorID)
}

// lockConversationForMessage is lockConversation for a write that posts a message or else fails.
func (tx *transaction) lockConversationForMessage(conversationID uuid.UUID) (*model.Conversation, error) {
	conversations, err := tx.store.LockConversationsForMessages(model.IDList{conversationID}, tx.now)
	if err != nil {
		return nil, err
	}
	return conversations[0], conversations[0].CheckSender(tx.actorID)
}

// createConversation inserts a conversation whose first message the caller posts next.
func (tx *transaction) createConversation(conversation *model.Conversation, participantIDs model.IDList) error {
	conversation.LastMessageAt = new(conversation.ChangedAt)
	if err := tx.store.CreateConversation(conversation); err != nil {
		return err
	}
	if err := tx.addParticipants(participantIDs, conversation); err != nil {
		return err
	}
	return tx.publishConversations(conversation)
}

// addParticipants gives userIDs, whose memberships are locked, access to locked conversations.
// The existing history does not count as unread.
func (tx *transaction) addParticipants(userIDs model.IDList, conversations ...*model.Conversation) error {
	var added []model.Participant
	for _, conversation := range conversations {
		participants := slices.Clone(conversation.Participants)
		for _, userID := range userIDs.Exclude(conversation.ParticipantIDs()...) {
			participant := model.Participant{
				ConversationID: conversation.ID, UserID: userID, LastReadAt: conversation.ChangedAt, IsTask: conversation.Kind == model.ConversationTask,
			}
			participants = append(participants, participant)
			added = append(added, participant)
		}
		slices.SortFunc(participants, func(a, b model.Participant) int { return model.CompareIDs(a.UserID, b.UserID) })
		conversation.Participants = participants
	}
	return tx.store.CreateParticipants(added)
}

// removeParticipant ends a user's access to locked conversations. Events published afterwards
// no longer reach the user.
func (tx *transaction) removeParticipant(userID uuid.UUID, conversations ...*model.Conversation) error {
	conversationIDs := make(model.IDList, len(conversations))
	for index, conversation := range conversations {
		conversationIDs[index] = conversation.ID
		conversation.Participants = slices.DeleteFunc(slices.Clone(conversation.Participants), func(participant model.Participant) bool {
			return participant.UserID == userID
		})
		tx.publishEvent(model.EventConversationRemoved, model.IDList{userID}, model.ConversationReference{ConversationID: conversation.ID})
	}
	return tx.store.DeleteParticipant(conversationIDs, userID)
}

// saveConversation writes a locked conversation and informs its participants.
func (tx *transaction) saveConversation(conversation *model.Conversation) error {
	if err := tx.store.UpdateConversation(conversation); err != nil {
		return err
	}
	return tx.publishConversations(conversation)
}

// publishConversations sends each locked conversation to its participants.
func (tx *transaction) publishConversations(conversations ...*model.Conversation) error {
	if err := tx.store.LoadPinnedMessages(conversations...); err != nil {
		return err
	}
	for _, conversation := range conversations {
		tx.publishEvent(model.EventConversationUpdated, conversation.ParticipantIDs(), *conversation)
	}
	return nil
}

// publishSummaries sends each of userIDs their own summary of a locked conversation.
func (tx *transaction) publishSummaries(conversationID uuid.UUID, userIDs model.IDList) error {
	if len(userIDs) == 0 {
		return nil
	}
	summaries, err := tx.store.ListSummaries(model.IDList{conversationID}, userIDs)
	for _, summary := range summaries {
		tx.publishEvent(model.EventSummaryUpdated, model.IDList{summary.UserID}, summary)
	}
	return err
}

// publishActorSummary returns the actor's summary of a locked conversation and sends it to their devices.
func (tx *transaction) publishActorSummary(conversationID uuid.UUID) (model.ConversationSummary, error) {
	summary, err := readSummary(tx.store, tx.actorID, conversationID)
	if err != nil {
		return summary, err
	}
	tx.publishEvent(model.EventSummaryUpdated, model.IDList{tx.actorID}, summary)
	return summary, nil
}
