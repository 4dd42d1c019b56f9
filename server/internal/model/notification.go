package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

const (
	// unreadEmailDelay is how long an assignment or a mention stays unread before it is emailed.
	unreadEmailDelay = 15 * time.Minute
	// maxDeliveryAttempts spreads the attempts over about 17 hours.
	maxDeliveryAttempts = 11
)

var reminderLeadTimes = []time.Duration{24 * time.Hour, time.Hour}

// NotificationChannel is the way in which a notification reaches its user.
type NotificationChannel string

// The notification channels.
const (
	ChannelPush  NotificationChannel = "push"
	ChannelEmail NotificationChannel = "email"
)

// Notification is a reminder of DeadlineUTC, or a report of an unread feed item, that is due later.
type Notification struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	ConversationID uuid.UUID
	Channel        NotificationChannel
	FeedItemID     *uuid.UUID
	DeadlineUTC    *time.Time
	DueAt          time.Time
	AttemptCount   int
}

// PlanReminders returns the reminders of a task whose time has not passed yet, without those
// that were planned for its previous state.
func PlanReminders(previous, task Task, now time.Time) []Notification {
	if task.DeadlineUTC == nil || !task.Status.IsUnfinished() {
		return nil
	}
	var reminders []Notification
	for _, leadTime := range reminderLeadTimes {
		dueAt := task.DeadlineUTC.Add(-leadTime)
		if !dueAt.After(now) {
			continue
		}
		for _, channel := range []NotificationChannel{ChannelPush, ChannelEmail} {
			reminders = append(reminders, Notification{
				ID: NewID(), UserID: task.AssigneeID, ConversationID: task.ConversationID,
				Channel: channel, DeadlineUTC: task.DeadlineUTC, DueAt: dueAt,
			})
		}
	}
	return slices.DeleteFunc(reminders, func(reminder Notification) bool { return reminder.MatchesTask(previous) })
}

// PlanUnreadEmails returns an email for each assignment and mention among items.
func PlanUnreadEmails(items []FeedItem) []Notification {
	var emails []Notification
	for _, item := range items {
		if item.Type == FeedTaskAssigned || item.Type == FeedMentioned {
			emails = append(emails, Notification{
				ID: NewID(), UserID: item.UserID, ConversationID: item.ConversationID,
				Channel: ChannelEmail, FeedItemID: &item.ID, DueAt: item.CreatedAt.Add(unreadEmailDelay),
			})
		}
	}
	return emails
}

// MatchesTask reports whether a reminder still applies to the task's current state.
func (n Notification) MatchesTask(task Task) bool {
	return task.Status.IsUnfinished() && task.AssigneeID == n.UserID && task.hasDeadline(n.DeadlineUTC)
}

// PlanRetries returns the next attempt of each failed notification that has attempts left.
func PlanRetries(failed []Notification, now time.Time) []Notification {
	var retries []Notification
	for _, notification := range failed {
		notification.DueAt = now.Add(time.Minute << notification.AttemptCount)
		notification.AttemptCount++
		if notification.AttemptCount < maxDeliveryAttempts {
			retries = append(retries, notification)
		}
	}
	return retries
}

// NotificationTopic names the profile toggle that governs a notification.
type NotificationTopic int

// The notification topics.
const (
	TopicTaskUpdates NotificationTopic = iota
	TopicDeadlineReminders
	TopicMentions
	TopicMessages
)

// Allows reports whether a participant with these settings is notified. Muting silences everything but mentions.
func (s NotificationSettings) Allows(topic NotificationTopic, participant *Participant) bool {
	if participant == nil || (participant.IsMuted && topic != TopicMentions) {
		return false
	}
	return map[NotificationTopic]bool{
		TopicTaskUpdates:       s.TaskUpdates,
		TopicDeadlineReminders: s.DeadlineReminders,
		TopicMentions:          s.Mentions,
		TopicMessages:          s.Messages,
	}[topic]
}
