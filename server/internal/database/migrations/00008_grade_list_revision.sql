-- +goose Up
-- The one row holds the ID of the last transaction that changed the public list of grades.
CREATE TABLE grade_list_revision (revision bigint NOT NULL);
INSERT INTO grade_list_revision VALUES (txid_current());

-- +goose StatementBegin
CREATE FUNCTION revise_grade_list() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE grade_list_revision SET revision = txid_current() WHERE revision <> txid_current();
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE CONSTRAINT TRIGGER grades_revise_grade_list
    AFTER INSERT OR DELETE
        OR UPDATE OF name, season, half_length_minutes, players_per_side, temporary_dismissal_minutes
    ON grades INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_grade_list();
