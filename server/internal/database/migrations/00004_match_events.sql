-- +goose Up
ALTER TABLE grades
    ADD temporary_dismissal_minutes integer NOT NULL DEFAULT 0 CHECK (temporary_dismissal_minutes >= 0);

ALTER TABLE fixtures
    ADD clock_seconds integer NOT NULL DEFAULT 0,
    ADD clock_running_since timestamptz,
    ADD is_half_time boolean NOT NULL DEFAULT false;

-- A card with a player_kind and neither user_id nor child_id belongs to a former member.
CREATE TABLE match_events (
    id uuid PRIMARY KEY,
    fixture_id uuid NOT NULL REFERENCES fixtures,
    sequence integer NOT NULL,
    referee_user_id uuid REFERENCES users ON DELETE SET NULL,
    type text NOT NULL,
    clock_seconds integer NOT NULL,
    device_time timestamptz NOT NULL,
    team text NOT NULL,
    card_colour text NOT NULL,
    player_label text NOT NULL,
    player_kind text NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    child_id uuid REFERENCES children ON DELETE SET NULL,
    target_event_id uuid,
    UNIQUE (fixture_id, sequence)
);
