package referee

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
)

// Service serves referees, and the public view of their event logs.
type Service struct {
	DB       *gorm.DB
	Now      func() time.Time
	Location *time.Location
}

// ListTimeline returns a fixture's standing goals and cards, with public player labels. Once the
// admin has replaced the referee's score, it returns the cards only.
func (s *Service) ListTimeline(ctx context.Context, fixture model.Fixture) ([]model.MatchEvent, error) {
	if !fixture.HasStarted {
		return nil, nil
	}
	events, err := listEvents(s.DB.WithContext(ctx), fixture.ID)
	return slices.DeleteFunc(listStandingEvents(events), func(event model.MatchEvent) bool {
		return event.Type.IsClockEvent() || (event.Type == model.EventGoal && fixture.ResultSource != model.ResultSourceReferee)
	}), err
}

// RestoreLoggedState sets a fixture's status and score to those of its event log.
func RestoreLoggedState(tx *gorm.DB, fixture *model.Fixture) error {
	events, err := listEvents(tx, fixture.ID)
	ComputeMatchState(events).applyTo(fixture)
	return err
}

// listEvents returns a fixture's log in order. Each PlayerLabel is safe to publish: a child's name is never read.
func listEvents(tx *gorm.DB, fixtureID uuid.UUID) ([]model.MatchEvent, error) {
	type eventRow struct {
		model.MatchEvent
		UserName string
	}
	rows, err := database.FindRows[eventRow](tx.Raw(`
		SELECT match_events.*, users.name AS user_name
		FROM match_events LEFT JOIN users ON users.id = match_events.user_id
		WHERE fixture_id = ? ORDER BY sequence`, fixtureID))
	events := make([]model.MatchEvent, len(rows))
	for index, row := range rows {
		switch {
		case row.UserID != nil:
			row.PlayerLabel = row.UserName
		case row.ChildID != nil:
			row.PlayerLabel = squad.JuniorPlayerLabel
		case row.PlayerKind != "":
			row.PlayerLabel = squad.FormerMemberLabel
		}
		events[index] = row.MatchEvent
	}
	return events, err
}
