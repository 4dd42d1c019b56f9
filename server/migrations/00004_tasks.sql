-- +goose Up
CREATE TABLE tasks (
    id              uuid PRIMARY KEY,
    workspace_id    uuid NOT NULL REFERENCES workspaces,
    conversation_id uuid NOT NULL UNIQUE REFERENCES conversations,
    title           text NOT NULL,
    description     text NOT NULL,
    search_text     text NOT NULL,
    creator_id      uuid NOT NULL REFERENCES users,
    assignee_id     uuid NOT NULL REFERENCES users,
    deadline_utc    timestamptz,
    deadline_zone   text NOT NULL,
    status          text NOT NULL CHECK (status IN ('open', 'in_progress', 'completed', 'canceled', 'declined')),
    progress        integer NOT NULL CHECK (progress IN (0, 25, 50, 75, 100)),
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    completed_at    timestamptz
);
CREATE INDEX tasks_creator ON tasks (creator_id, status);
CREATE INDEX tasks_assignee ON tasks (assignee_id, status);

CREATE TABLE task_watchers (
    task_id uuid NOT NULL REFERENCES tasks,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (task_id, user_id)
);

CREATE TABLE ratings (
    task_id    uuid PRIMARY KEY REFERENCES tasks,
    rater_id   uuid NOT NULL REFERENCES users,
    stars      integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment    text NOT NULL,
    created_at timestamptz NOT NULL
);

-- The cascade deletes a user's items together with their access to the conversation.
CREATE TABLE feed_items (
    id                    uuid PRIMARY KEY,
    workspace_id          uuid NOT NULL,
    user_id               uuid NOT NULL,
    conversation_id       uuid NOT NULL,
    task_id               uuid,
    message_id            uuid,
    type                  text NOT NULL,
    actor_id              uuid NOT NULL,
    status                text NOT NULL,
    reason                text NOT NULL,
    progress              integer,
    previous_deadline_utc timestamptz,
    deadline_utc          timestamptz,
    stars                 integer,
    created_at            timestamptz NOT NULL,
    read_at               timestamptz,
    FOREIGN KEY (conversation_id, user_id) REFERENCES participants ON DELETE CASCADE
);
CREATE INDEX feed_items_feed ON feed_items (user_id, workspace_id, created_at, id);
CREATE INDEX feed_items_unread ON feed_items (user_id, workspace_id) WHERE read_at IS NULL;
CREATE INDEX feed_items_participant ON feed_items (conversation_id, user_id);

-- +goose Down
DROP TABLE feed_items, ratings, task_watchers, tasks;
