-- +goose Up
CREATE TABLE club_memberships (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    club_id uuid NOT NULL REFERENCES clubs,
    member_number text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    created_at timestamptz NOT NULL
);

CREATE TABLE children (
    id uuid PRIMARY KEY,
    parent_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    birth_year integer NOT NULL
);
CREATE INDEX children_parent_user_id ON children (parent_user_id);

-- A person is a user or a child. One foreign key for each kind lets deletions cascade.
CREATE TABLE squad_members (
    squad_id uuid NOT NULL REFERENCES squads,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    child_id uuid REFERENCES children ON DELETE CASCADE,
    person_id uuid GENERATED ALWAYS AS (coalesce(user_id, child_id)) STORED,
    is_convenor boolean NOT NULL,
    PRIMARY KEY (squad_id, person_id),
    CHECK (num_nonnulls(user_id, child_id) = 1),
    CHECK (child_id IS NULL OR NOT is_convenor)
);
CREATE INDEX squad_members_user_id ON squad_members (user_id);
CREATE INDEX squad_members_child_id ON squad_members (child_id);

-- account_user_id is the user who answers for the person: the adult, or the child's parent.
CREATE VIEW roster_entries AS
SELECT m.squad_id, 'user' AS person_kind, u.id AS person_id, u.name AS person_name,
       u.id AS account_user_id, m.is_convenor
FROM squad_members m JOIN users u ON u.id = m.user_id
UNION ALL
SELECT m.squad_id, 'child', c.id, c.name, c.parent_user_id, false
FROM squad_members m JOIN children c ON c.id = m.child_id
-- Without this condition, the planner expects every member to match when there are no children.
WHERE m.child_id IS NOT NULL;

CREATE TABLE availabilities (
    fixture_id uuid NOT NULL REFERENCES fixtures ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    child_id uuid REFERENCES children ON DELETE CASCADE,
    person_id uuid GENERATED ALWAYS AS (coalesce(user_id, child_id)) STORED,
    answer text CHECK (answer IN ('yes', 'no', 'maybe')),
    answered_at timestamptz,
    set_by_user_id uuid REFERENCES users ON DELETE CASCADE,
    selected boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (fixture_id, person_id),
    CHECK (num_nonnulls(user_id, child_id) = 1)
);
CREATE INDEX availabilities_user_id ON availabilities (user_id);
CREATE INDEX availabilities_child_id ON availabilities (child_id) WHERE child_id IS NOT NULL;
