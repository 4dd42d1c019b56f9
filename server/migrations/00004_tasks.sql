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
CREATE INDEX tasks_search ON tasks USING gin (search_text gin_trgm_ops);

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

-- What task lists, counts and statistics filter and sort by, once per task and participant.
CREATE VIEW derived_task_entries AS
SELECT conversation_id, user_id, workspace_id, tasks.id AS task_id, status, updated_at,
    user_id = creator_id AS is_creator, user_id = assignee_id AS is_assignee,
    CASE user_id WHEN creator_id THEN assignee_id WHEN assignee_id THEN creator_id END AS partner_id,
    completed_at <= deadline_utc AS is_on_time, ratings.created_at AS rated_at, stars
FROM tasks JOIN participants USING (conversation_id) LEFT JOIN ratings ON ratings.task_id = tasks.id;

-- An indexed copy of derived_task_entries, refreshed with each write of a task. The cascade deletes
-- an entry together with its user's access.
CREATE TABLE task_entries (
    conversation_id uuid NOT NULL,
    user_id         uuid NOT NULL,
    workspace_id    uuid NOT NULL,
    task_id         uuid NOT NULL,
    status          text NOT NULL,
    updated_at      timestamptz NOT NULL,
    is_creator      boolean NOT NULL,
    is_assignee     boolean NOT NULL,
    partner_id      uuid,
    is_on_time      boolean,
    rated_at        timestamptz,
    stars           integer,
    PRIMARY KEY (conversation_id, user_id),
    FOREIGN KEY (conversation_id, user_id) REFERENCES participants ON DELETE CASCADE
);
CREATE INDEX task_entries_status ON task_entries (user_id, workspace_id, status, updated_at, task_id)
    INCLUDE (conversation_id, is_creator, is_assignee, rated_at);
CREATE INDEX task_entries_updated ON task_entries (user_id, workspace_id, updated_at, task_id) INCLUDE (conversation_id, status);
CREATE INDEX task_entries_partner ON task_entries (user_id, workspace_id, partner_id, updated_at, task_id);
CREATE INDEX task_entries_rated ON task_entries (user_id, workspace_id, rated_at, task_id) WHERE is_creator AND rated_at IS NOT NULL;
CREATE INDEX task_entries_completed ON task_entries (user_id, workspace_id, rated_at, task_id)
    INCLUDE (stars, is_on_time) WHERE is_assignee AND status = 'completed';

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
DROP VIEW derived_task_entries;
DROP TABLE feed_items, task_entries, ratings, task_watchers, tasks;
