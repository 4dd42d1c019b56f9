package service

import (
	"cmp"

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
	var userIDs model.IDList
	for _, pending := range pendingPushes {
		userIDs = append(userIDs, pending.conversation.ParticipantIDs()...)
		if pending.actorID != nil {
			userIDs = append(userIDs, *pending.actorID)
		}
	}
	users, err := tx.store.GetUsersByID(userIDs)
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

func (p pendingPush) buildPush(users model.UsersByID) model.Push {
	push := model.Push{Data: model.PushTarget{
		WorkspaceID: p.conversation.WorkspaceID, ConversationID: p.conversation.ID, TaskID: p.conversation.TaskID,
		MessageID: p.messageID, ActorID: p.actorID,
	}}
	push.Title, push.Body = p.formatText(users)
	for _, userID := range p.recipientIDs {
		if users[userID].NotificationSettings.Allows(p.topic, p.conversation.FindParticipant(userID)) {
			push.RecipientIDs = append(push.RecipientIDs, userID)
		}
	}
	return push
}

func (p pendingPush) formatText(users model.UsersByID) (title, body string) {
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
