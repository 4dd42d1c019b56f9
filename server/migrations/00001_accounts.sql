-- +goose Up
-- A users row is never deleted: account deletion erases its personal columns and sets deleted_at.
CREATE TABLE users (
    id                        uuid PRIMARY KEY,
    email                     text NOT NULL,
    display_name              text NOT NULL,
    search_text               text NOT NULL,
    avatar_key                uuid,
    timezone                  text NOT NULL,
    is_timezone_automatic     boolean NOT NULL,
    password_hash             text NOT NULL,
    email_verified_at         timestamptz,
    notify_task_updates       boolean NOT NULL,
    notify_deadline_reminders boolean NOT NULL,
    notify_mentions           boolean NOT NULL,
    notify_messages           boolean NOT NULL,
    created_at                timestamptz NOT NULL,
    updated_at                timestamptz NOT NULL,
    deleted_at                timestamptz
);
CREATE UNIQUE INDEX users_email ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    token_hash text NOT NULL UNIQUE,
    method     text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE magic_links (
    id         uuid PRIMARY KEY,
    email      text NOT NULL,
    token_hash text NOT NULL UNIQUE,
    code_hash  text NOT NULL,
    created_at timestamptz NOT NULL,
    used_at    timestamptz
);
CREATE INDEX magic_links_email ON magic_links (email);
CREATE INDEX magic_links_created ON magic_links (created_at);

CREATE TABLE code_failures (
    id         uuid PRIMARY KEY,
    email      text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX code_failures_email ON code_failures (email);
CREATE INDEX code_failures_created ON code_failures (created_at);

-- user_id has no foreign key, because checking it would lock the users row in every write.
CREATE TABLE processed_commands (
    user_id     uuid NOT NULL,
    client_id   uuid NOT NULL,
    resource_id uuid NOT NULL,
    PRIMARY KEY (user_id, client_id)
);

-- +goose Down
DROP TABLE processed_commands, code_failures, magic_links, sessions, users;
