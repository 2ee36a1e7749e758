-- +goose Up
CREATE TABLE clubs (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    crest_index integer NOT NULL
);
CREATE UNIQUE INDEX clubs_name ON clubs (lower(name));

CREATE TABLE grades (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    season integer NOT NULL,
    half_length_minutes integer NOT NULL CHECK (half_length_minutes > 0),
    players_per_side integer NOT NULL CHECK (players_per_side > 0)
);
CREATE UNIQUE INDEX grades_season_name ON grades (season, lower(name));

CREATE TABLE squads (
    id uuid PRIMARY KEY,
    club_id uuid NOT NULL REFERENCES clubs,
    grade_id uuid NOT NULL REFERENCES grades,
    name text NOT NULL
);
CREATE UNIQUE INDEX squads_grade_name ON squads (grade_id, lower(name));
CREATE INDEX squads_club_id ON squads (club_id);

CREATE TABLE fixtures (
    id uuid PRIMARY KEY,
    grade_id uuid NOT NULL REFERENCES grades,
    round integer NOT NULL,
    finals_name text NOT NULL,
    home_squad_id uuid NOT NULL REFERENCES squads,
    away_squad_id uuid NOT NULL REFERENCES squads,
    starts_at timestamptz NOT NULL,
    venue text NOT NULL,
    address text NOT NULL,
    referee_user_id uuid REFERENCES users ON DELETE SET NULL,
    status text NOT NULL CHECK (status IN ('scheduled', 'live', 'final', 'postponed', 'cancelled')),
    home_score integer CHECK (home_score >= 0),
    away_score integer CHECK (away_score >= 0),
    result_source text NOT NULL CHECK (result_source IN ('', 'referee', 'admin')),
    result_reason text NOT NULL,
    has_started boolean NOT NULL,
    revision integer NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT fixtures_squads_differ CHECK (home_squad_id <> away_squad_id),
    CONSTRAINT fixtures_score_matches_status CHECK (
        num_nonnulls(home_score, away_score) = CASE WHEN status IN ('live', 'final') THEN 2 ELSE 0 END
    )
);
-- A finals round is identified by its name, because its number follows the last regular round.
-- Cancelled fixtures are excluded so that a replay can use the same round.
CREATE UNIQUE INDEX fixtures_pairing ON fixtures (
    home_squad_id, away_squad_id, lower(finals_name), (CASE WHEN finals_name = '' THEN round ELSE 0 END)
) WHERE status <> 'cancelled';
CREATE INDEX fixtures_grade_id ON fixtures (grade_id);
CREATE INDEX fixtures_home_squad_id ON fixtures (home_squad_id, starts_at);
CREATE INDEX fixtures_away_squad_id ON fixtures (away_squad_id, starts_at);
CREATE INDEX fixtures_referee_user_id ON fixtures (referee_user_id, starts_at);
