package service

import (
	"cmp"
	"maps"
	"slices"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// pendingPush is a push whose names and recipients' settings are not loaded yet.
type pendingPush struct {
	conversation *model.Conversation
	topic        model.NotificationTopic
	// actorID is nil for a reminder.
	actorID      *uuid.UUID
	messageID    *uuid.UUID
	recipientIDs model.IDList
	// text is a message's content, or the words that follow the actor's name.
	text string
}

// notifyMessage notifies the participants who are not mentioned; the others get a feed item.
func (tx *transaction) notifyMessage(conversation *model.Conversation, message model.Message) {
	if message.Kind == model.MessageSystem {
		return
	}
	tx.pushes = append(tx.pushes, pendingPush{
		conversation: conversation,
		topic:        model.TopicMessages,
		actorID:      &message.SenderID,
		messageID:    &message.ID,
		recipientIDs: conversation.ParticipantIDs().Exclude(message.SenderID).Exclude(message.Mentions...),
		text:         describeMessage(message),
	})
}

// notifyFeedItems pushes the copies of one feed item, and schedules their emails.
func (tx *transaction) notifyFeedItems(conversation *model.Conversation, items []model.FeedItem) {
	if len(items) == 0 {
		return
	}
	item := items[0]
	tx.notifications = append(tx.notifications, model.PlanUnreadEmails(items)...)
	tx.pushes = append(tx.pushes, pendingPush{
		conversation: conversation,
		topic:        getFeedTopic(item),
		actorID:      &item.ActorID,
		messageID:    item.MessageID,
		recipientIDs: model.CollectIDs(items, func(item model.FeedItem) uuid.UUID { return item.UserID }),
		text:         describeFeedItem(item),
	})
}

func getFeedTopic(item model.FeedItem) model.NotificationTopic {
	if item.Type == model.FeedMentioned {
		return model.TopicMentions
	}
	return model.TopicTaskUpdates
}

// resolvePushes returns each push for the recipients whose settings allow it.
func (tx *transaction) resolvePushes(pendingPushes []pendingPush) ([]model.Push, error) {
	if len(pendingPushes) == 0 {
		return nil, nil
	}
	users, err := tx.loadRecipients(pendingPushes)
	if err != nil {
		return nil, err
	}
	var pushes []model.Push
	for _, pending := range pendingPushes {
		if push := pending.buildPush(users); len(push.RecipientIDs) > 0 {
			pushes = append(pushes, push)
		}
	}
	return pushes, nil
}

// loadRecipients returns the pushes' actors and participants. It queries those that no conversation holds.
func (tx *transaction) loadRecipients(pendingPushes []pendingPush) (model.RecipientsByID, error) {
	recipients := model.RecipientsByID{}
	var userIDs model.IDList
	for _, pending := range pendingPushes {
		maps.Copy(recipients, pending.conversation.Recipients)
		userIDs = append(userIDs, pending.conversation.ParticipantIDs()...)
		if pending.actorID != nil {
			userIDs = append(userIDs, *pending.actorID)
		}
	}
	missingIDs := slices.DeleteFunc(userIDs, func(userID uuid.UUID) bool {
		_, isLoaded := recipients[userID]
		return isLoaded
	})
	if len(missingIDs) == 0 {
		return recipients, nil
	}
	missing, err := tx.store.GetRecipients(missingIDs)
	maps.Copy(recipients, missing)
	return recipients, err
}

func (p pendingPush) buildPush(users model.RecipientsByID) model.Push {
	push := model.Push{Data: model.PushTarget{
		WorkspaceID: p.conversation.WorkspaceID, ConversationID: p.conversation.ID, TaskID: p.conversation.TaskID,
		MessageID: p.messageID, ActorID: p.actorID,
	}}
	push.Title, push.Body = p.formatText(users)
	for _, userID := range p.recipientIDs {
		if users[userID].NotificationSettings.Allows(p.topic, p.conversation.FindParticipant(userID)) {
			push.RecipientIDs = append(push.RecipientIDs, userID)
			push.SessionIDs = append(push.SessionIDs, users[userID].PushSessionIDs...)
		}
	}
	return push
}

func (p pendingPush) formatText(users model.RecipientsByID) (title, body string) {
	preview := formatPreview(p.text, users)
	if p.actorID == nil {
		return p.conversation.Name, preview
	}
	actorName := users.GetDisplayName(*p.actorID)
	title = cmp.Or(p.conversation.Name, actorName)
	switch {
	case p.topic != model.TopicMessages:
		return title, actorName + " " + preview
	case p.conversation.Kind == model.ConversationDirect:
		return title, preview
	default:
		return title, actorName + ": " + preview
	}
}
