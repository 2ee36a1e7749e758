package fixtureadmin

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/fixturechange"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
)

var (
	errFixtureStarted = apperror.New(apperror.KindConflict, "fixture_started",
		"the referee has started this fixture, so it cannot be rescheduled; cancel it and create the replay")
	errLiveStatus   = apperror.NewInvalid("only the referee can make a fixture live")
	errMissingScore = apperror.NewInvalid("a final fixture needs a score")
)

// fixtureChange is a fixture before and after an operation. before is nil for a new fixture.
type fixtureChange struct {
	before *model.Fixture
	after  model.Fixture
}

// setOutcome sets the status and the admin's score, which is nil unless the status is final.
func setOutcome(fixture *model.Fixture, status model.FixtureStatus, score *fixturecsv.Score) {
	fixture.Status, fixture.ResultReason = status, ""
	fixture.HomeScore, fixture.AwayScore, fixture.ResultSource = nil, nil, model.ResultSourceNone
	if score != nil {
		fixture.HomeScore, fixture.AwayScore, fixture.ResultSource = &score.Home, &score.Away, model.ResultSourceAdmin
	}
}

// saveChanges stores fixtures, and clears the availability of those that moved to another day.
// Stored fixtures must be locked, and precede new ones.
func (s *Service) saveChanges(tx *gorm.DB, changes []fixtureChange) error {
	if len(changes) == 0 {
		return nil
	}
	fixtures := make([]model.Fixture, len(changes))
	gradeIDs := map[uuid.UUID]bool{}
	var movedIDs []uuid.UUID
	for index, change := range changes {
		fixtures[index] = change.after
		gradeIDs[change.after.GradeID] = true
		if change.movesDay(s.Location) {
			movedIDs = append(movedIDs, change.after.ID)
		}
	}
	if err := competition.UpsertFixtures(tx, s.Now(), fixtures...); err != nil {
		return err
	}
	for gradeID := range gradeIDs {
		if err := competition.RenumberFinalsRounds(tx, gradeID); err != nil {
			return err
		}
	}
	return availability.ClearFixtures(tx, movedIDs)
}

func (s *Service) notifyMembers(tx *gorm.DB, earlierVersions ...model.Fixture) error {
	return fixturechange.NotifyMembers(notification.Outbox{Tx: tx, Now: s.Now()}, s.Location, uuid.Nil, earlierVersions...)
}

func (c fixtureChange) movesDay(location *time.Location) bool {
	return c.before != nil && !c.before.StartsOnDayOf(c.after.StartsAt, location)
}

// setVenue sets the venue, and drops an address that belonged to a different one.
func setVenue(fixture *model.Fixture, venue string) {
	if fixture.Venue != "" && !strings.EqualFold(fixture.Venue, venue) {
		fixture.Address = ""
	}
	fixture.Venue = venue
}
