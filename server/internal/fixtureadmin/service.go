// Package fixtureadmin imports and edits fixtures, and applies the effects on other features.
package fixtureadmin

import (
	"context"
	"time"

	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
)

// KickOffLayout formats a kick-off in admin output.
const KickOffLayout = "2006-01-02 15:04"

// Service runs the admin's fixture operations.
type Service struct {
	DB       *gorm.DB
	Now      func() time.Time
	Location *time.Location
}

// Fixture is a fixture with the details that only the admin sees.
type Fixture struct {
	competition.Fixture
	HomeClubName string
	AwayClubName string
	RefereeEmail string
}

// ListFixtures returns the fixtures of the grades that filter matches, by grade, round and kick-off.
func (s *Service) ListFixtures(ctx context.Context, filter competition.GradeFilter) ([]Fixture, error) {
	query := competition.QueryFixtures(s.DB.WithContext(ctx),
		"home_club.name AS home_club_name, away_club.name AS away_club_name, referee.email AS referee_email")
	return database.FindRows[Fixture](filter.ApplyTo(query).
		Order("grades.season, grades.name, fixtures.round, fixtures.starts_at, home.name, fixtures.id"))
}
