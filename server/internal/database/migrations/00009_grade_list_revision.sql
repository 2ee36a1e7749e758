-- +goose Up
-- The one row identifies the last transaction that changed the public list of grades.
CREATE TABLE grade_list_revision (revision bigint NOT NULL);
INSERT INTO grade_list_revision VALUES (get_transaction_revision());

-- +goose StatementBegin
CREATE FUNCTION revise_grade_list() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE grade_list_revision SET revision = get_transaction_revision() WHERE revision <> get_transaction_revision();
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE CONSTRAINT TRIGGER grades_revise_grade_list
    AFTER INSERT OR DELETE
        OR UPDATE OF name, season, half_length_minutes, players_per_side, temporary_dismissal_minutes
    ON grades INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION revise_grade_list();
