package competition

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// SquadFixture is the outline of a fixture from one squad's side.
type SquadFixture struct {
	ID           uuid.UUID
	StartsAt     time.Time
	Status       model.FixtureStatus
	OpponentName string
}

// ListScheduledFixtures returns a squad's scheduled fixtures that start after now, soonest first.
func ListScheduledFixtures(tx *gorm.DB, squadID uuid.UUID, now time.Time) ([]SquadFixture, error) {
	return database.FindRows[SquadFixture](queryOutlines(tx, squadID).Where("status = ? AND starts_at > ?", model.FixtureScheduled, now).Order("starts_at, id"))
}

// GetSquadFixture returns one of a squad's fixtures.
func GetSquadFixture(tx *gorm.DB, squadID, fixtureID uuid.UUID) (SquadFixture, error) {
	return database.TakeRow[SquadFixture](queryOutlines(tx, squadID).Where("id = ?", fixtureID),
		apperror.NewNotFound("squad %s does not play in fixture %s", squadID, fixtureID))
}

func queryOutlines(tx *gorm.DB, squadID uuid.UUID) *gorm.DB {
	return tx.Table("fixtures").Where("? IN (home_squad_id, away_squad_id)", squadID).Select(`id, starts_at, status, (
		SELECT name FROM squads WHERE id = CASE WHEN home_squad_id = ? THEN away_squad_id ELSE home_squad_id END
	) AS opponent_name`, squadID)
}
