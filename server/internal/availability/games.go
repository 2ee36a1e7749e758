package availability

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// ListedAfterKickOff is how long a game that is not final still counts as upcoming.
const ListedAfterKickOff = 2 * time.Hour

// Game is one person's part in one fixture.
type Game struct {
	competition.Fixture
	model.RosterEntry
	Answer   *model.Answer
	Selected bool
}

// ListGames returns the upcoming games of a user and their children, soonest first.
func (s *Service) ListGames(ctx context.Context, userID uuid.UUID) ([]Game, error) {
	games, err := database.FindRows[Game](
		competition.QueryFixtures(s.DB.WithContext(ctx), "roster.*, availabilities.answer, availabilities.selected").
			Joins("JOIN roster_entries roster ON roster.squad_id IN (fixtures.home_squad_id, fixtures.away_squad_id)").
			Joins(`LEFT JOIN availabilities
				ON availabilities.fixture_id = fixtures.id AND availabilities.person_id = roster.person_id`).
			Where("roster.account_user_id = ?", userID).
			Where("fixtures.starts_at > ? AND fixtures.status <> ?", s.Now().Add(-ListedAfterKickOff), model.FixtureFinal).
			Order("fixtures.starts_at, fixtures.id, person_kind DESC, person_name, roster.person_id, roster.squad_id"))
	// A person who is in both squads of a fixture has one answer, and so one game.
	return slices.CompactFunc(games, func(a, b Game) bool { return a.ID == b.ID && a.PersonID == b.PersonID }), err
}
