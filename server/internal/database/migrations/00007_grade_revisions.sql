-- +goose Up
-- revision is the ID of the last transaction that changed a grade's public fixtures or ladder.
ALTER TABLE grades ADD revision bigint NOT NULL DEFAULT txid_current();

-- +goose StatementBegin
CREATE FUNCTION revise_grades() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    grade_ids uuid[];
BEGIN
    CASE TG_TABLE_NAME
        WHEN 'grades' THEN grade_ids := ARRAY[NEW.id];
        WHEN 'users' THEN grade_ids := ARRAY(SELECT grade_id FROM fixtures WHERE referee_user_id = NEW.id);
        ELSE grade_ids := ARRAY[OLD.grade_id, NEW.grade_id];
    END CASE;
    UPDATE grades SET revision = txid_current() WHERE id = ANY (grade_ids) AND revision <> txid_current();
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- Deferring to commit keeps the lock on a grade's row short, and takes it after every other lock.
CREATE CONSTRAINT TRIGGER fixtures_revise_grades AFTER INSERT OR UPDATE OR DELETE ON fixtures
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_grades();
CREATE CONSTRAINT TRIGGER squads_revise_grades AFTER INSERT OR UPDATE OR DELETE ON squads
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_grades();
CREATE CONSTRAINT TRIGGER grades_revise_grades AFTER UPDATE OF name ON grades
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_grades();
CREATE CONSTRAINT TRIGGER users_revise_grades AFTER UPDATE OF name ON users
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_grades();
