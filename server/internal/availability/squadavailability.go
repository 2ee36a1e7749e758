package availability

import (
	"context"
	"errors"
	"slices"
	"time"

	"gorm.io/gorm"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/squad"
)

// SquadAvailability is a squad's members with their answers for Fixture, as one viewer may see them.
type SquadAvailability struct {
	SquadName      string
	PlayersPerSide int
	// Fixture is nil when the squad has no scheduled fixture.
	Fixture          *competition.Fixture
	UpcomingFixtures []competition.Fixture
	Members          []Member
	// LastReminderAt is set for a convenor only.
	LastReminderAt *time.Time
}

// squadRow is a squad with the revisions of its cached fixtures and members.
type squadRow struct {
	Name           string
	PlayersPerSide int
	GradeID        uuid.UUID
	GradeRevision  int64
	SquadRevision  int64
}

const squadSQL = `
	SELECT squads.name, players_per_side, grade_id, revision AS grade_revision,
		(SELECT revision FROM squad_revisions WHERE squad_id = squads.id) AS squad_revision
	FROM squads JOIN grades ON grades.id = grade_id
	WHERE squads.id = ?`

// GetSquadAvailability returns a squad's answers for fixtureID, or for its next game when fixtureID is uuid.Nil.
func (s *Service) GetSquadAvailability(ctx context.Context, userID, squadID, fixtureID uuid.UUID) (SquadAvailability, error) {
	db := s.DB.WithContext(ctx)
	row, err := database.TakeRow[squadRow](db.Raw(squadSQL, squadID), gorm.ErrRecordNotFound)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = squad.BuildRefusal(db, userID, "no squad has id "+squadID.String())
	}
	if err != nil {
		return SquadAvailability{}, err
	}
	fixtures, err := s.Fixtures.ListSquadFixtures(ctx, squadID, row.GradeID, row.GradeRevision)
	if err != nil {
		return SquadAvailability{}, err
	}

	result := SquadAvailability{SquadName: row.Name, PlayersPerSide: row.PlayersPerSide, UpcomingFixtures: filterOpenFixtures(fixtures, s.Now())}
	if fixtureID == uuid.Nil && len(result.UpcomingFixtures) > 0 {
		fixtureID = result.UpcomingFixtures[0].ID
	}
	result.Fixture = competition.FindFixture(fixtures, fixtureID)
	if result.Fixture == nil && fixtureID != uuid.Nil {
		return SquadAvailability{}, newSquadFixtureNotFoundError(squadID, fixtureID)
	}

	members, err := s.listMembers(ctx, membersKey{squadID: squadID, fixtureID: fixtureID}, row.SquadRevision)
	if err != nil {
		return SquadAvailability{}, err
	}
	access, err := squad.RequireAccessInRoster(db, userID, toRoster(members))
	if err != nil {
		return SquadAvailability{}, err
	}
	result.Members = redactMembers(members, userID, access)
	if access.IsConvenor {
		result.LastReminderAt, err = getLastReminderTime(db, squadID, fixtureID)
	}
	return result, err
}

func filterOpenFixtures(fixtures []competition.Fixture, now time.Time) []competition.Fixture {
	return slices.DeleteFunc(slices.Clone(fixtures), func(fixture competition.Fixture) bool {
		return !isAvailabilityOpen(fixture.Fixture, now)
	})
}
