-- +goose Up
-- revision identifies the last transaction that changed a squad's members, their names and phone
-- numbers, or their availability. A squad has no row until its first change.
CREATE TABLE squad_revisions (
    squad_id uuid PRIMARY KEY REFERENCES squads ON DELETE CASCADE,
    revision bigint NOT NULL
);

-- +goose StatementBegin
CREATE FUNCTION revise_squads() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    squad_ids uuid[];
BEGIN
    CASE TG_TABLE_NAME
        WHEN 'squad_members' THEN squad_ids := ARRAY[OLD.squad_id, NEW.squad_id];
        WHEN 'users' THEN squad_ids := ARRAY(SELECT squad_id FROM roster_entries WHERE account_user_id = NEW.id);
        WHEN 'children' THEN squad_ids := ARRAY(SELECT squad_id FROM squad_members WHERE child_id = NEW.id);
        WHEN 'availabilities' THEN squad_ids := ARRAY(
            SELECT squad_id FROM squad_members JOIN fixtures ON squad_id IN (home_squad_id, away_squad_id)
            WHERE fixtures.id = coalesce(NEW.fixture_id, OLD.fixture_id) AND person_id = coalesce(NEW.person_id, OLD.person_id)
        );
    END CASE;
    INSERT INTO squad_revisions SELECT id, get_transaction_revision() FROM squads WHERE id = ANY (squad_ids) ORDER BY id
    ON CONFLICT (squad_id) DO UPDATE SET revision = excluded.revision WHERE squad_revisions.revision <> excluded.revision;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE CONSTRAINT TRIGGER squad_members_revise_squads AFTER INSERT OR UPDATE OR DELETE ON squad_members
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_squads();
CREATE CONSTRAINT TRIGGER users_revise_squads AFTER UPDATE OF name, phone ON users
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_squads();
CREATE CONSTRAINT TRIGGER children_revise_squads AFTER UPDATE OF name ON children
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_squads();
CREATE CONSTRAINT TRIGGER availabilities_revise_squads AFTER INSERT OR UPDATE OR DELETE ON availabilities
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_squads();
