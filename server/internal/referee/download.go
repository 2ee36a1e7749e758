package referee

import (
	"context"
	"time"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// assignmentGracePeriod keeps a match available to a referee who finishes its log later.
const assignmentGracePeriod = 48 * time.Hour

// Download is everything needed to referee a match offline.
type Download struct {
	Fixture competition.Fixture
	Grade   model.Grade
	Rosters map[uuid.UUID][]Player
	Events  []model.MatchEvent
}

// Player is a roster entry with the convenor's pick.
type Player struct {
	model.RosterEntry
	Selected bool
}

// ListAssignments returns a referee's live, recent and future fixtures, soonest first.
func (s *Service) ListAssignments(ctx context.Context, userID uuid.UUID) ([]competition.Fixture, error) {
	return database.FindRows[competition.Fixture](competition.QueryFixtures(s.DB.WithContext(ctx)).
		Where("fixtures.referee_user_id = ?", userID).
		Where("fixtures.starts_at > ? OR fixtures.status = ?", s.Now().Add(-assignmentGracePeriod), model.FixtureLive).
		Order("fixtures.starts_at, fixtures.id"))
}

// DownloadMatch returns a match to its assigned referee. Each roster has its picked players first.
func (s *Service) DownloadMatch(ctx context.Context, userID, fixtureID uuid.UUID) (Download, error) {
	db := s.DB.WithContext(ctx)
	fixture, err := competition.GetFixture(db, fixtureID)
	if err != nil {
		return Download{}, err
	}
	if !fixture.IsRefereedBy(userID) {
		return Download{}, errReassigned
	}
	download := Download{Fixture: fixture, Rosters: map[uuid.UUID][]Player{}}
	if download.Grade, err = competition.GetGrade(db, fixture.GradeID); err != nil {
		return Download{}, err
	}
	if download.Events, err = listEvents(db, fixtureID); err != nil {
		return Download{}, err
	}
	players, err := database.FindRows[Player](db.Raw(`
		SELECT roster.*, selected IS TRUE AS selected FROM roster_entries roster
		LEFT JOIN availabilities ON availabilities.fixture_id = ? AND availabilities.person_id = roster.person_id
		WHERE squad_id IN ? ORDER BY selected IS TRUE DESC, person_name`,
		fixtureID, []uuid.UUID{fixture.HomeSquadID, fixture.AwaySquadID}))
	for _, player := range players {
		download.Rosters[player.SquadID] = append(download.Rosters[player.SquadID], player)
	}
	return download, err
}
