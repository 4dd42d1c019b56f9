package store

import (
	"baton/server/internal/model"
)

const recipientColumns = `users.display_name,
	users.notify_deadline_reminders, users.notify_mentions, users.notify_messages, users.notify_task_updates,
	ARRAY(SELECT session_id FROM push_tokens WHERE push_tokens.user_id = users.id) AS push_session_ids`

// The LIMIT makes PostgreSQL look up each user by index. A hash join takes longer to set up than that.
const participantRecipientsSQL = `
	SELECT ` + participantColumns + `, recipients.*
	FROM participants, LATERAL (SELECT ` + recipientColumns + ` FROM users WHERE id = user_id LIMIT 1) AS recipients
	WHERE conversation_id = ANY((SELECT ?::uuid[])::uuid[]) ORDER BY conversation_id, user_id`

// GetRecipients returns what a notification needs to know about each of userIDs.
func (s *Store) GetRecipients(userIDs model.IDList) (model.RecipientsByID, error) {
	rows, err := findRows[recipientRow](s.db.Raw("SELECT id AS user_id, "+recipientColumns+" FROM users WHERE id = ANY(?)", userIDs))
	return indexRecipients(rows), err
}

// recipientRow is a recipient with their user id and, if the query selects it, their participation.
type recipientRow struct {
	model.Participant
	model.Recipient
}

// listRecipientFields returns the field for each column of participantRecipientsSQL.
func listRecipientFields(row *recipientRow) []any {
	settings := &row.NotificationSettings
	return append(listParticipantFields(&row.Participant),
		&row.DisplayName, &settings.DeadlineReminders, &settings.Mentions, &settings.Messages, &settings.TaskUpdates, &row.PushSessionIDs)
}

func indexRecipients(rows []recipientRow) model.RecipientsByID {
	recipients := make(model.RecipientsByID, len(rows))
	for _, row := range rows {
		recipients[row.UserID] = row.Recipient
	}
	return recipients
}
