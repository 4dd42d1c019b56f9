package service

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// maxDueUserCount bounds one scan. The next scan finds the remaining users.
const maxDueUserCount = 5000

// Notifications holds the use cases of push tokens, reminders and emails about unread items.
type Notifications struct {
	deps *Dependencies
}

// RegisterPushToken registers the installation behind the actor's session.
func (s *Notifications) RegisterPushToken(ctx context.Context, command Command, token, platform string) error {
	if err := s.deps.checkWriteLimit(ctx, command.Session.UserID); err != nil {
		return err
	}
	err := s.deps.Push.Register(ctx, model.PushToken{
		SessionID: command.Session.ID, UserID: command.Session.UserID, Token: token, Platform: platform, UpdatedAt: s.deps.Now(),
	})
	// The session can end after the request was authenticated.
	return replaceNotFound(err, errUnauthenticated)
}

// EnqueueDueDeliveries enqueues a job for each user with a due notification. A lost job is
// enqueued again by the next call, and a duplicate finds nothing to deliver.
func (s *Notifications) EnqueueDueDeliveries(ctx context.Context) error {
	userIDs, err := s.deps.Database.WithContext(ctx).ListDueUserIDs(s.deps.Now(), maxDueUserCount)
	if err != nil {
		return err
	}
	for _, userID := range userIDs {
		if err := s.deps.Jobs.EnqueueDelivery(ctx, userID); err != nil {
			return err
		}
	}
	return nil
}

// DeliverDue sends a user's due notifications. Each channel commits alone, so that a failing
// mail server neither delays nor repeats a push.
func (s *Notifications) DeliverDue(ctx context.Context, userID uuid.UUID) error {
	pushErr := s.deliverChannel(ctx, userID, model.ChannelPush, func(ctx context.Context, _ model.User, pushes []model.Push) error {
		return s.deps.Push.Send(ctx, pushes)
	})
	emailErr := s.deliverChannel(ctx, userID, model.ChannelEmail, func(ctx context.Context, user model.User, pushes []model.Push) error {
		if user.EmailVerifiedAt == nil {
			return nil
		}
		return s.deps.Mailer.SendEmails(ctx, []model.Email{buildNotificationEmail(user.Email, s.deps.PublicURL, pushes)})
	})
	return errors.Join(pushErr, emailErr)
}

// deliverChannel sends while it holds the rows' locks, so that two servers never both send them.
func (s *Notifications) deliverChannel(
	ctx context.Context, userID uuid.UUID, channel model.NotificationChannel, send func(context.Context, model.User, []model.Push) error,
) error {
	var sendErr error
	err := s.deps.runTransaction(ctx, func(tx *transaction) error {
		notifications, err := tx.store.TakeDueNotifications(userID, channel, tx.now)
		if err != nil {
			return err
		}
		pushes, err := tx.recheckNotifications(notifications)
		if err != nil || len(pushes) == 0 {
			return err
		}
		user, err := tx.store.GetUser(userID)
		if err != nil {
			return err
		}
		if sendErr = send(ctx, user, pushes); sendErr != nil {
			tx.notifications = model.PlanRetries(notifications, tx.now)
		}
		return nil
	})
	return errors.Join(err, sendErr)
}

// recheckNotifications returns the content of those notifications that still apply.
func (tx *transaction) recheckNotifications(notifications []model.Notification) ([]model.Push, error) {
	var pushes []pendingPush
	for _, notification := range notifications {
		conversation, err := tx.store.GetConversation(notification.ConversationID)
		if err != nil {
			return nil, err
		}
		push := pendingPush{conversation: conversation, recipientIDs: model.IDList{notification.UserID}}
		recheck := tx.recheckReminder
		if notification.FeedItemID != nil {
			recheck = tx.recheckUnreadItem
		}
		push, isCurrent, err := recheck(notification, push)
		if err != nil {
			return nil, err
		}
		if isCurrent && !slices.ContainsFunc(pushes, push.isSameReminder) {
			pushes = append(pushes, push)
		}
	}
	return tx.resolvePushes(pushes)
}

// isSameReminder detects a task's two reminders, which are due together after an outage.
func (p pendingPush) isSameReminder(other pendingPush) bool {
	return p.topic == model.TopicDeadlineReminders && other.topic == p.topic && other.conversation.ID == p.conversation.ID
}

func (tx *transaction) recheckReminder(reminder model.Notification, push pendingPush) (_ pendingPush, isCurrent bool, err error) {
	task, err := tx.store.GetTask(*push.conversation.TaskID)
	push.topic, push.text = model.TopicDeadlineReminders, describeTimeLeft(reminder.DeadlineUTC.Sub(tx.now))
	return push, reminder.MatchesTask(task), err
}

// recheckUnreadItem treats an item as read once its card is, or once the user has read the
// mention in its conversation or acted on the assignment.
func (tx *transaction) recheckUnreadItem(notification model.Notification, push pendingPush) (_ pendingPush, isCurrent bool, err error) {
	item, err := tx.store.GetFeedItem(*notification.FeedItemID)
	participant := push.conversation.FindParticipant(notification.UserID)
	if err != nil || item.ReadAt != nil || participant == nil {
		return push, false, replaceNotFound(err, nil)
	}
	push.topic, push.actorID, push.text = getFeedTopic(item), &item.ActorID, describeFeedItem(item)
	if item.Type == model.FeedMentioned {
		return push, participant.LastReadAt.Before(item.CreatedAt), nil
	}
	task, err := tx.store.GetTask(*item.TaskID)
	return push, task.Status == model.TaskOpen && task.AssigneeID == item.UserID, err
}
