package model

import (
	"time"

	"github.com/google/uuid"
)

// Club enters squads in grades.
type Club struct {
	ID         uuid.UUID
	Name       string
	CrestIndex int
}

// Grade is one competition in one season.
type Grade struct {
	ID                uuid.UUID
	Name              string
	Season            int
	HalfLengthMinutes int
	PlayersPerSide    int
	// TemporaryDismissalMinutes is 0 when the grade has no blue card.
	TemporaryDismissalMinutes int
}

// Squad is a club's team in one grade.
type Squad struct {
	ID      uuid.UUID
	ClubID  uuid.UUID
	GradeID uuid.UUID
	Name    string
}

// FixtureStatus is the state of a Fixture.
type FixtureStatus string

// The values of FixtureStatus. Only live and final fixtures have a score.
const (
	FixtureScheduled FixtureStatus = "scheduled"
	FixtureLive      FixtureStatus = "live"
	FixtureFinal     FixtureStatus = "final"
	FixturePostponed FixtureStatus = "postponed"
	FixtureCancelled FixtureStatus = "cancelled"
)

// ResultSource records who set a fixture's score.
type ResultSource string

// The values of ResultSource. An imported score counts as the admin's.
const (
	ResultSourceNone    ResultSource = ""
	ResultSourceReferee ResultSource = "referee"
	ResultSourceAdmin   ResultSource = "admin"
)

// LiveClock is the match clock at a fixture's latest clock event. ClockRunningSince is nil while it is stopped.
type LiveClock struct {
	ClockSeconds      int
	ClockRunningSince *time.Time
	IsHalfTime        bool
}

// Fixture is a match between two squads of a grade. FinalsName is empty in a regular round.
type Fixture struct {
	ID            uuid.UUID
	GradeID       uuid.UUID
	Round         int
	FinalsName    string
	HomeSquadID   uuid.UUID
	AwaySquadID   uuid.UUID
	StartsAt      time.Time
	Venue         string
	Address       string
	RefereeUserID *uuid.UUID
	Status        FixtureStatus
	HomeScore     *int
	AwayScore     *int
	ResultSource  ResultSource
	ResultReason  string
	// HasStarted is true while the event log has a standing start event, whatever Status is.
	HasStarted bool
	LiveClock
	// Revision rises with every change.
	Revision  int
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// StartsOnDayOf reports whether the kick-off and instant share a calendar day in location.
func (f Fixture) StartsOnDayOf(instant time.Time, location *time.Location) bool {
	return f.StartsAt.In(location).Format(time.DateOnly) == instant.In(location).Format(time.DateOnly)
}

// IsRefereedBy reports whether userID is the assigned referee.
func (f Fixture) IsRefereedBy(userID uuid.UUID) bool {
	return f.RefereeUserID != nil && *f.RefereeUserID == userID
}

// IsPostponedOrCancelled reports whether the fixture is postponed or cancelled.
func (f Fixture) IsPostponedOrCancelled() bool {
	return f.Status == FixturePostponed || f.Status == FixtureCancelled
}

// IsClosedToReferee reports whether the admin has postponed or cancelled the fixture, or set its result.
func (f Fixture) IsClosedToReferee() bool {
	return f.IsPostponedOrCancelled() || f.ResultSource == ResultSourceAdmin
}
