package competition

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// Fixture is a fixture with the names of its grade, squads and referee.
type Fixture struct {
	model.Fixture
	GradeName      string
	Season         int
	HomeSquadName  string
	HomeCrestIndex int
	AwaySquadName  string
	AwayCrestIndex int
	RefereeName    string
}

// GetMatchup returns "Ash v Birch".
func (f Fixture) GetMatchup() string {
	return f.HomeSquadName + " v " + f.AwaySquadName
}

// GetOpponentName returns the name of the squad that squadID plays against.
func (f Fixture) GetOpponentName(squadID uuid.UUID) string {
	if squadID == f.HomeSquadID {
		return f.AwaySquadName
	}
	return f.HomeSquadName
}

// Describe returns "Ash v Birch, Sat 3 Apr at 9:00 am, Ash Park", for a notification.
func (f Fixture) Describe(location *time.Location) string {
	kickOff := f.StartsAt.In(location).Format("Mon 2 Jan at 3:04 pm")
	return strings.TrimSuffix(f.GetMatchup()+", "+kickOff+", "+f.Venue, ", ")
}

// QueryFixtures starts a query whose rows scan into Fixture, plus extraColumns. It joins grades,
// home, home_club, away, away_club and referee.
func QueryFixtures(tx *gorm.DB, extraColumns ...string) *gorm.DB {
	const columns = `fixtures.*, grades.name AS grade_name, grades.season,
		home.name AS home_squad_name, home_club.crest_index AS home_crest_index,
		away.name AS away_squad_name, away_club.crest_index AS away_crest_index,
		referee.name AS referee_name`
	return tx.Table("fixtures").Select(append([]string{columns}, extraColumns...)).Joins(`
		JOIN grades ON grades.id = fixtures.grade_id
		JOIN squads home ON home.id = fixtures.home_squad_id
		JOIN clubs home_club ON home_club.id = home.club_id
		JOIN squads away ON away.id = fixtures.away_squad_id
		JOIN clubs away_club ON away_club.id = away.club_id
		LEFT JOIN users referee ON referee.id = fixtures.referee_user_id`)
}

// ListFixtures returns a grade's fixtures by round and kick-off.
func (s *Service) ListFixtures(ctx context.Context, gradeID uuid.UUID) ([]Fixture, error) {
	db := s.DB.WithContext(ctx)
	fixtures, err := database.FindRows[Fixture](QueryFixtures(db).
		Where("fixtures.grade_id = ?", gradeID).
		Order("fixtures.round, fixtures.starts_at, home.name, fixtures.id"))
	if err == nil && len(fixtures) == 0 {
		_, err = GetGrade(db, gradeID)
	}
	return fixtures, err
}

// GetFixture returns the fixture with fixtureID.
func (s *Service) GetFixture(ctx context.Context, fixtureID uuid.UUID) (Fixture, error) {
	return GetFixture(s.DB.WithContext(ctx), fixtureID)
}

// GetFixture returns the fixture with fixtureID.
func GetFixture(tx *gorm.DB, fixtureID uuid.UUID) (Fixture, error) {
	return database.TakeRow[Fixture](QueryFixtures(tx).Where("fixtures.id = ?", fixtureID),
		newFixtureNotFoundError(fixtureID))
}

func newFixtureNotFoundError(fixtureID uuid.UUID) error {
	return apperror.NewNotFound("no fixture has id %s", fixtureID)
}
