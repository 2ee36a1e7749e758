package availability

import (
	"context"
	"time"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// UpcomingGracePeriod is how long after kick-off a game that is not final still counts as upcoming.
const UpcomingGracePeriod = 2 * time.Hour

// Participation is one person's part in one fixture.
type Participation struct {
	model.RosterEntry
	Answer   *model.Answer
	Selected bool
}

// Game is a Participation with its fixture.
type Game struct {
	competition.Fixture
	Participation
}

// gameRow is a Participation with the keys of its cached fixture.
type gameRow struct {
	Participation
	FixtureID     uuid.UUID
	GradeID       uuid.UUID
	GradeRevision int64
}

// A person who is in both squads of a fixture has one answer, and so one row.
const gamesSQL = `
	SELECT DISTINCT ON (starts_at, fixtures.id, person_kind, person_name, roster.person_id)
		roster.*, answer, selected, fixtures.id AS fixture_id, grade_id,
		(SELECT revision FROM grades WHERE id = grade_id) AS grade_revision
	FROM roster_entries roster
	JOIN fixtures ON squad_id IN (home_squad_id, away_squad_id)
	LEFT JOIN availabilities ON fixture_id = fixtures.id AND availabilities.person_id = roster.person_id
	WHERE account_user_id = ? AND starts_at > ? AND status <> 'final'
	ORDER BY starts_at, fixtures.id, person_kind DESC, person_name, roster.person_id, squad_id`

// ListGames returns the upcoming games of a user and their children, soonest first.
func (s *Service) ListGames(ctx context.Context, userID uuid.UUID) ([]Game, error) {
	rows, err := database.FindRows[gameRow](s.DB.WithContext(ctx).Raw(gamesSQL, userID, s.Now().Add(-UpcomingGracePeriod)))
	if err != nil {
		return nil, err
	}

	games := make([]Game, 0, len(rows))
	for _, row := range rows {
		fixtures, err := s.Fixtures.ListSquadFixtures(ctx, row.SquadID, row.GradeID, row.GradeRevision)
		if err != nil {
			return nil, err
		}
		// The fixture is nil if it was deleted after rows was read.
		if fixture := competition.FindFixture(fixtures, row.FixtureID); fixture != nil {
			games = append(games, Game{Fixture: *fixture, Participation: row.Participation})
		}
	}
	return games, nil
}
