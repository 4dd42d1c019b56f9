package store

import (
	"time"

	"github.com/google/uuid"

	"baton/server/internal/model"
)

// CreateNotifications inserts notifications, but for reminders that are already scheduled.
func (s *Store) CreateNotifications(notifications []model.Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	_, err := s.insertIfAbsent(&notifications)
	return err
}

// ListDueUserIDs returns the users who have a notification that is due at now.
func (s *Store) ListDueUserIDs(now time.Time, limit int) (model.IDList, error) {
	return pluckIDs(s.db.Model(&model.Notification{}).Distinct().Where("due_at <= ?", now).Limit(limit), "user_id")
}

// TakeDueNotifications deletes and returns a user's due notifications, oldest first. If any is due,
// it also takes the later unread items, so that they share one email. It skips locked rows.
func (s *Store) TakeDueNotifications(userID uuid.UUID, channel model.NotificationChannel, now time.Time) ([]model.Notification, error) {
	return findRows[model.Notification](s.db.Raw(`
		WITH locked AS MATERIALIZED (
			SELECT id, due_at FROM notifications
			WHERE user_id = @user AND channel = @channel AND (due_at <= @now OR feed_item_id IS NOT NULL)
			FOR UPDATE SKIP LOCKED
		), taken AS (
			DELETE FROM notifications
			WHERE id IN (SELECT id FROM locked) AND EXISTS (SELECT FROM locked WHERE due_at <= @now)
			RETURNING *
		)
		SELECT * FROM taken ORDER BY due_at, id`,
		namedArgs{"user": userID, "channel": channel, "now": now}))
}
