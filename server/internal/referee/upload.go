package referee

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/fixturechange"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
)

var (
	errReassigned = apperror.New(apperror.KindForbidden, "fixture_reassigned", "the user is not this fixture's referee")
	errClosed     = apperror.New(apperror.KindConflict, "fixture_closed",
		"the fixture is cancelled, postponed, moved or decided by the admin")
	errLogConflict = apperror.New(apperror.KindConflict, "event_log_conflict",
		"the events do not continue the stored log; another device has written to it")
)

// Batch is events of one fixture. FixtureStartsAt, the kick-off that the referee saw, is optional.
type Batch struct {
	FixtureID       uuid.UUID
	FixtureStartsAt *time.Time
	Events          []model.MatchEvent
}

// UploadEvents appends the events that are not stored yet, and updates the fixture from its log, atomically.
func (s *Service) UploadEvents(ctx context.Context, userID uuid.UUID, batch Batch) (competition.Fixture, error) {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (competition.Fixture, error) {
		fixture, err := competition.LockFixture(tx, batch.FixtureID, clause.LockingStrengthUpdate)
		if err != nil {
			return competition.Fixture{}, err
		}
		if !fixture.IsRefereedBy(userID) {
			return competition.Fixture{}, errReassigned
		}
		if err := s.appendEvents(tx, fixture, batch); err != nil {
			return competition.Fixture{}, err
		}
		return competition.GetFixture(tx, batch.FixtureID)
	})
}

func (s *Service) appendEvents(tx *gorm.DB, fixture model.Fixture, batch Batch) error {
	stored, err := listEvents(tx, fixture.ID)
	if err != nil {
		return err
	}
	log, err := mergeEvents(stored, batch.Events)
	if err != nil || len(log) == len(stored) {
		return err
	}
	if fixture.IsClosedToReferee() || s.isLogOfEarlierDate(fixture, batch.FixtureStartsAt, log[len(stored)]) {
		return errClosed
	}
	if err := insertEvents(tx, fixture, log[len(stored):]); err != nil {
		return err
	}
	updated := fixture
	ComputeMatchState(log).applyTo(&updated)
	if err := competition.UpsertFixtures(tx, s.Now(), updated); err != nil || updated.Status == fixture.Status {
		return err
	}
	return fixturechange.NotifyMembers(notification.Outbox{Tx: tx, Now: s.Now()}, s.Location, *fixture.RefereeUserID, fixture)
}

// isLogOfEarlierDate detects an offline log of an abandoned match whose fixture has since moved to another day.
func (s *Service) isLogOfEarlierDate(fixture model.Fixture, expectedStartsAt *time.Time, firstNewEvent model.MatchEvent) bool {
	return expectedStartsAt != nil && !fixture.StartsOnDayOf(*expectedStartsAt, s.Location) && !fixture.StartsOnDayOf(firstNewEvent.DeviceTime, s.Location)
}

// mergeEvents returns log followed by the events of batch that it lacks.
func mergeEvents(log, batch []model.MatchEvent) ([]model.MatchEvent, error) {
	slices.SortStableFunc(batch, func(a, b model.MatchEvent) int { return a.Sequence - b.Sequence })
	for _, event := range batch {
		if slices.ContainsFunc(log, func(logged model.MatchEvent) bool { return logged.ID == event.ID }) {
			continue
		}
		if event.Sequence != len(log)+1 {
			return nil, errLogConflict
		}
		if err := validateEvent(event, log); err != nil {
			return nil, err
		}
		log = append(log, event)
	}
	return log, nil
}

func insertEvents(tx *gorm.DB, fixture model.Fixture, events []model.MatchEvent) error {
	for index := range events {
		event := &events[index]
		event.FixtureID, event.RefereeUserID = fixture.ID, fixture.RefereeUserID
		if err := unlinkUnknownPlayer(tx, fixture, event); err != nil {
			return err
		}
	}
	err := database.WrapError("insert match events", tx.Create(events))
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errLogConflict
	}
	return err
}

// unlinkUnknownPlayer makes a player who has left both rosters a former member. Refusing the card
// would block the rest of an offline log.
func unlinkUnknownPlayer(tx *gorm.DB, fixture model.Fixture, event *model.MatchEvent) error {
	if event.PlayerKind == "" {
		return nil
	}
	members, err := database.FindRows[model.SquadMember](tx.
		Where("squad_id IN ?", []uuid.UUID{fixture.HomeSquadID, fixture.AwaySquadID}).
		Where("user_id = ? OR child_id = ?", event.UserID, event.ChildID))
	if len(members) == 0 {
		event.PersonColumns = model.PersonColumns{}
	}
	return err
}
