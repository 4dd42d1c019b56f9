-- +goose Up
-- Every write updates changed_at. No index covers it or last_message_at, so these are HOT updates.
CREATE TABLE conversations (
    id                uuid PRIMARY KEY,
    workspace_id      uuid NOT NULL REFERENCES workspaces,
    kind              text NOT NULL,
    name              text NOT NULL,
    search_text       text NOT NULL,
    task_id           uuid,
    direct_user_ids   uuid[] NOT NULL,
    pinned_message_id uuid,
    created_by        uuid NOT NULL,
    created_at        timestamptz NOT NULL,
    changed_at        timestamptz NOT NULL,
    last_message_at   timestamptz
) WITH (fillfactor = 80);
CREATE INDEX conversations_chats ON conversations (workspace_id) WHERE kind <> 'task';

-- The access list of conversations and tasks. Every participant is an active member.
CREATE TABLE participants (
    conversation_id uuid NOT NULL REFERENCES conversations,
    user_id         uuid NOT NULL REFERENCES users,
    last_read_at    timestamptz NOT NULL,
    is_muted        boolean NOT NULL,
    is_archived     boolean NOT NULL,
    is_task         boolean NOT NULL,
    PRIMARY KEY (conversation_id, user_id)
);
-- is_task repeats the conversation's kind, so that the chat list skips a user's many tasks.
CREATE INDEX participants_user ON participants (user_id, is_task, conversation_id);

-- sender_id has no foreign key, because checking it would lock the users row for every message.
-- conversation_id needs none: every insert holds the conversation's lock, and none is ever deleted.
CREATE TABLE messages (
    id                  uuid PRIMARY KEY,
    conversation_id     uuid NOT NULL,
    sender_id           uuid NOT NULL,
    kind                text NOT NULL,
    body                text NOT NULL,
    search_text         text NOT NULL,
    mentions            uuid[] NOT NULL,
    system_event        jsonb,
    reply_to_message_id uuid,
    is_forwarded        boolean NOT NULL,
    created_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL,
    edited_at           timestamptz,
    deleted_at          timestamptz,
    counts_as_unread    boolean GENERATED ALWAYS AS
        (deleted_at IS NULL AND (kind <> 'system' OR system_event->>'type' = 'task_card')) STORED
);
-- The included columns let unread counts skip the table.
CREATE INDEX messages_history ON messages (conversation_id, created_at, id) INCLUDE (sender_id, counts_as_unread, mentions);
CREATE INDEX messages_changes ON messages (conversation_id, updated_at);
-- Search finds a frequent word by reading the newest messages, and a rare one by its trigrams.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
-- The predicate also keeps PostgreSQL from scanning this index for one conversation's history.
CREATE INDEX messages_newest ON messages (created_at, id) WHERE search_text <> '';
-- The server merges the pending list in the background. At its limit, a message would wait for that.
CREATE INDEX messages_search ON messages USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 65536);

CREATE TABLE reactions (
    message_id uuid NOT NULL REFERENCES messages,
    user_id    uuid NOT NULL REFERENCES users,
    emoji      text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (message_id, user_id, emoji)
);

CREATE TABLE saved_messages (
    message_id         uuid NOT NULL REFERENCES messages,
    user_id            uuid NOT NULL,
    conversation_id    uuid NOT NULL,
    message_created_at timestamptz NOT NULL,
    PRIMARY KEY (message_id, user_id),
    FOREIGN KEY (conversation_id, user_id) REFERENCES participants ON DELETE CASCADE
);
CREATE INDEX saved_messages_user ON saved_messages (user_id, conversation_id) INCLUDE (message_id);
CREATE INDEX saved_messages_newest ON saved_messages (user_id, message_created_at, message_id);

-- +goose Down
DROP TABLE saved_messages, reactions, messages, participants, conversations;
