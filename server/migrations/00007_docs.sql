-- +goose Up
-- content is json, not jsonb: no query looks inside it, and jsonb stores points at several times the size.
CREATE TABLE docs (
    id              uuid PRIMARY KEY,
    conversation_id uuid NOT NULL REFERENCES conversations,
    message_id      uuid NOT NULL,
    kind            text NOT NULL,
    title           text NOT NULL,
    content         json NOT NULL,
    updated_by      uuid NOT NULL,
    edited_at       timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL
);
CREATE INDEX docs_changes ON docs (conversation_id, updated_at);

-- A rename rewrites the message for search and catch-up anyway, so the message holds the title too.
ALTER TABLE messages ADD COLUMN doc_id uuid, ADD COLUMN doc_title text NOT NULL DEFAULT '';

-- +goose Down
ALTER TABLE messages DROP COLUMN doc_id, DROP COLUMN doc_title;
DROP TABLE docs;
