-- +goose Up
CREATE TABLE workspaces (
    id         uuid PRIMARY KEY,
    name       text NOT NULL,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);

-- A pending invitation is a membership with status 'invited' and no user.
CREATE TABLE memberships (
    id                uuid PRIMARY KEY,
    workspace_id      uuid NOT NULL REFERENCES workspaces,
    user_id           uuid REFERENCES users,
    role              text NOT NULL CHECK (role IN ('admin', 'member')),
    status            text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    invited_email     text,
    inviter_id        uuid REFERENCES users,
    is_email_rejected boolean NOT NULL DEFAULT false,
    updated_at        timestamptz NOT NULL,
    UNIQUE (workspace_id, user_id),
    UNIQUE (invited_email, workspace_id),
    CHECK ((status = 'invited') = (user_id IS NULL)),
    CHECK ((status = 'invited') = (invited_email IS NOT NULL))
);
CREATE INDEX memberships_user ON memberships (user_id);

-- +goose Down
DROP TABLE memberships, workspaces;
