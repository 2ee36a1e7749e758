-- +goose Up
CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_session_id ON push_tokens (session_id);

CREATE TABLE notification_settings (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    reminders_enabled boolean NOT NULL,
    muted_squad_ids jsonb NOT NULL
);

-- A row is deleted once it is delivered.
CREATE TABLE outbox_entries (
    id uuid PRIMARY KEY,
    channel text NOT NULL,
    recipient_user_ids jsonb NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    link text NOT NULL,
    once_key text NOT NULL,
    subject_user_id uuid REFERENCES users ON DELETE CASCADE,
    message_id uuid REFERENCES messages ON DELETE CASCADE,
    attempt_count integer NOT NULL DEFAULT 0,
    due_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX outbox_entries_due_at ON outbox_entries (due_at);
CREATE INDEX outbox_entries_once_key ON outbox_entries (once_key) WHERE once_key <> '';

-- The keys of notifications that are sent at most once.
CREATE TABLE once_keys (
    key text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);

CREATE TABLE squad_reminders (
    fixture_id uuid NOT NULL REFERENCES fixtures ON DELETE CASCADE,
    squad_id uuid NOT NULL REFERENCES squads ON DELETE CASCADE,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (fixture_id, squad_id)
);
