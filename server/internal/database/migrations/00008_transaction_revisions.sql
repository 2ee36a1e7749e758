-- +goose Up
-- A transaction ID alone can repeat after a restore to another cluster.
CREATE FUNCTION get_transaction_revision() RETURNS bigint STABLE LANGUAGE sql
RETURN hashtextextended(extract(epoch FROM now())::text, txid_current());

ALTER TABLE grades ALTER revision SET DEFAULT get_transaction_revision();

-- +goose StatementBegin
CREATE OR REPLACE FUNCTION revise_grades() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    grade_ids uuid[];
BEGIN
    CASE TG_TABLE_NAME
        WHEN 'grades' THEN grade_ids := ARRAY[NEW.id];
        WHEN 'users' THEN grade_ids := ARRAY(SELECT grade_id FROM fixtures WHERE referee_user_id = NEW.id);
        ELSE grade_ids := ARRAY[OLD.grade_id, NEW.grade_id];
    END CASE;
    UPDATE grades SET revision = get_transaction_revision()
    WHERE id = ANY (grade_ids) AND revision <> get_transaction_revision();
    RETURN NULL;
END
$$;
-- +goose StatementEnd
