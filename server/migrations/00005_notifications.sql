-- +goose Up
CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL,
    token      text NOT NULL,
    platform   text NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX push_tokens_user ON push_tokens (user_id);

-- A row stays locked while its email is sent. So that no write waits for that, rows have no
-- foreign keys and are never canceled: delivery rechecks each one and deletes it.
CREATE TABLE notifications (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL,
    conversation_id uuid NOT NULL,
    channel         text NOT NULL CHECK (channel IN ('push', 'email')),
    feed_item_id    uuid,
    deadline_utc    timestamptz,
    due_at          timestamptz NOT NULL,
    attempt_count   integer NOT NULL,
    CHECK ((feed_item_id IS NULL) <> (deadline_utc IS NULL))
);
CREATE INDEX notifications_due ON notifications (due_at);
-- A deadline that is changed and changed back must not double its reminders.
CREATE UNIQUE INDEX notifications_user ON notifications (user_id, channel, conversation_id, deadline_utc, due_at);

-- +goose Down
DROP TABLE notifications, push_tokens;
