// Package availability owns each person's answer and selection for a fixture.
package availability

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/revisioncache"
)

var availabilityKey = []clause.Column{{Name: "fixture_id"}, {Name: "person_id"}}

// Service reads and writes availability on behalf of a user.
type Service struct {
	DB       *gorm.DB
	Now      func() time.Time
	Location *time.Location
	Fixtures *competition.FixtureCache
	members  revisioncache.Cache[membersKey, []Member]
}

// ClearFixtures deletes every answer, selection and reminder time of the fixtures.
func ClearFixtures(tx *gorm.DB, fixtureIDs []uuid.UUID) error {
	if err := database.WrapError("delete squad reminders", tx.Exec("DELETE FROM squad_reminders WHERE fixture_id IN ?", fixtureIDs)); err != nil {
		return err
	}
	return database.WrapError("delete availability", tx.Delete(&model.Availability{}, "fixture_id IN ?", fixtureIDs))
}

func isAvailabilityOpen(fixture model.Fixture, now time.Time) bool {
	return fixture.Status == model.FixtureScheduled && now.Before(fixture.StartsAt)
}

func newSquadFixtureNotFoundError(squadID, fixtureID uuid.UUID) error {
	return apperror.NewNotFound("squad %s does not play in fixture %s", squadID, fixtureID)
}
