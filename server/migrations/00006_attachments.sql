-- +goose Up
-- Forwarding copies a row, so several rows can share one object_key.
-- uploader_id has no foreign key, for the same reason as messages.sender_id.
CREATE TABLE attachments (
    id                   uuid PRIMARY KEY,
    object_key           uuid NOT NULL,
    kind                 text NOT NULL,
    uploader_id          uuid NOT NULL,
    client_id            uuid NOT NULL,
    conversation_id      uuid REFERENCES conversations,
    file_name            text NOT NULL,
    mime                 text NOT NULL,
    size_bytes           bigint NOT NULL,
    uploaded_bytes       bigint NOT NULL CHECK (uploaded_bytes BETWEEN 0 AND size_bytes),
    duration_sec         integer,
    width                integer,
    height               integer,
    waveform             jsonb,
    poster_attachment_id uuid,
    is_claimed           boolean NOT NULL,
    updated_at           timestamptz NOT NULL
);
CREATE INDEX attachments_object ON attachments (object_key);
CREATE INDEX attachments_unclaimed ON attachments (updated_at) WHERE NOT is_claimed;

-- A row outlives its deleted attachment until the file is erased, so a crash leaves no file behind.
CREATE TABLE released_files (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    object_key uuid NOT NULL
);

ALTER TABLE messages ADD COLUMN attachment_id uuid;
CREATE INDEX messages_shared_items ON messages (conversation_id, created_at, id)
    WHERE kind IN ('video', 'file', 'whiteboard', 'sheet');

-- +goose Down
DROP INDEX messages_shared_items;
ALTER TABLE messages DROP COLUMN attachment_id;
DROP TABLE released_files, attachments;
