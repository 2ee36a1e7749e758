-- +goose Up
-- Locking a squad's row orders the changes to its thread.
CREATE TABLE threads (
    squad_id uuid PRIMARY KEY REFERENCES squads ON DELETE CASCADE,
    last_sequence bigint NOT NULL
);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    squad_id uuid NOT NULL REFERENCES squads,
    position bigint NOT NULL,
    sequence bigint NOT NULL,
    author_user_id uuid REFERENCES users ON DELETE SET NULL,
    client_id text NOT NULL,
    text text NOT NULL,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (squad_id, position),
    UNIQUE (squad_id, sequence),
    UNIQUE (author_user_id, client_id, squad_id)
);
CREATE INDEX messages_author_created_at ON messages (author_user_id, created_at);

CREATE TABLE read_markers (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    squad_id uuid NOT NULL REFERENCES squads ON DELETE CASCADE,
    position bigint NOT NULL,
    PRIMARY KEY (user_id, squad_id)
);

-- A trigger also covers a session that is deleted by cascade. Each instance closes its sockets.
-- +goose StatementBegin
CREATE FUNCTION notify_session_deleted() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('realtime', json_build_object('kind', 'session_deleted', 'sessionIds', ARRAY[OLD.id])::text);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER sessions_notify_deleted AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_deleted();
