package competition

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/revisioncache"
)

// FixtureCache holds each grade's fixtures, grouped by squad.
type FixtureCache struct {
	DB     *gorm.DB
	grades revisioncache.Cache[uuid.UUID, map[uuid.UUID][]Fixture]
}

// ListSquadFixtures returns a squad's fixtures at gradeRevision or later, soonest first. The result
// is shared, and must not be modified.
func (c *FixtureCache) ListSquadFixtures(ctx context.Context, squadID, gradeID uuid.UUID, gradeRevision int64) ([]Fixture, error) {
	if fixturesBySquadID, isCached := c.grades.Load(gradeID, gradeRevision); isCached {
		return fixturesBySquadID[squadID], nil
	}

	fixtures, err := database.FindRows[Fixture](QueryFixtures(c.DB.WithContext(ctx)).
		Where("fixtures.grade_id = ?", gradeID).Order("fixtures.starts_at, fixtures.id"))
	if err != nil {
		return nil, err
	}
	fixturesBySquadID := map[uuid.UUID][]Fixture{}
	for _, fixture := range fixtures {
		fixturesBySquadID[fixture.HomeSquadID] = append(fixturesBySquadID[fixture.HomeSquadID], fixture)
		fixturesBySquadID[fixture.AwaySquadID] = append(fixturesBySquadID[fixture.AwaySquadID], fixture)
	}
	c.grades.Store(gradeID, gradeRevision, fixturesBySquadID)
	return fixturesBySquadID[squadID], nil
}

// FindFixture returns the element of fixtures with fixtureID, or nil.
func FindFixture(fixtures []Fixture, fixtureID uuid.UUID) *Fixture {
	for index := range fixtures {
		if fixtures[index].ID == fixtureID {
			return &fixtures[index]
		}
	}
	return nil
}
