package competition

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

var errDuplicateFixture = apperror.New(apperror.KindConflict, "duplicate_fixture",
	"the round already has a fixture with the same home and away squads that is not cancelled")

// LockFixture returns a fixture and locks its row until tx ends. lockStrength is
// clause.LockingStrengthUpdate to change the fixture, or clause.LockingStrengthShare to keep it unchanged.
func LockFixture(tx *gorm.DB, fixtureID uuid.UUID, lockStrength string) (model.Fixture, error) {
	query := tx.Clauses(clause.Locking{Strength: lockStrength}).Where("id = ?", fixtureID)
	return database.TakeRow[model.Fixture](query, newFixtureNotFoundError(fixtureID))
}

// LockGradeFixtures returns a grade's fixtures by kick-off and locks them for update.
func LockGradeFixtures(tx *gorm.DB, gradeID uuid.UUID) ([]model.Fixture, error) {
	return database.FindRows[model.Fixture](tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("grade_id = ?", gradeID).Order("starts_at, id"))
}

// UpsertFixtures inserts new fixtures and replaces stored ones, which tx must have locked for update.
func UpsertFixtures(tx *gorm.DB, now time.Time, fixtures ...model.Fixture) error {
	for index := range fixtures {
		fixtures[index].Revision++
		fixtures[index].UpdatedAt = now
	}
	err := database.WrapError("upsert fixtures", tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(fixtures))
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errDuplicateFixture
	}
	return err
}

// DeleteFixture deletes a fixture that has no match events.
func DeleteFixture(tx *gorm.DB, fixture model.Fixture) error {
	if err := translateWriteError(tx.Delete(&fixture), "fixture "+fixture.ID.String(), "match events"); err != nil {
		return err
	}
	return RenumberFinalsRounds(tx, fixture.GradeID)
}

// RenumberFinalsRounds numbers a grade's finals rounds after its last regular round, by first kick-off.
func RenumberFinalsRounds(tx *gorm.DB, gradeID uuid.UUID) error {
	return database.WrapError("renumber finals rounds", tx.Exec(`
		WITH regular AS (
			SELECT coalesce(max(round), 0) AS last_round FROM fixtures WHERE grade_id = @gradeID AND finals_name = ''
		), finals AS (
			SELECT lower(finals_name) AS name, row_number() OVER (ORDER BY min(starts_at), lower(finals_name)) AS position
			FROM fixtures WHERE grade_id = @gradeID AND finals_name <> '' GROUP BY lower(finals_name)
		)
		UPDATE fixtures SET round = regular.last_round + finals.position
		FROM regular, finals
		WHERE grade_id = @gradeID AND lower(finals_name) = finals.name
			AND round <> regular.last_round + finals.position`, map[string]any{"gradeID": gradeID}))
}
