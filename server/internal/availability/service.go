// Package availability owns each person's answer and selection for a fixture.
package availability

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

var availabilityKey = []clause.Column{{Name: "fixture_id"}, {Name: "person_id"}}

// Service reads and writes availability on behalf of a user.
type Service struct {
	DB       *gorm.DB
	Now      func() time.Time
	Location *time.Location
}

// ClearFixtures deletes every answer and selection of the fixtures.
func ClearFixtures(tx *gorm.DB, fixtureIDs []uuid.UUID) error {
	return database.WrapError("delete availability", tx.Delete(&model.Availability{}, "fixture_id IN ?", fixtureIDs))
}
