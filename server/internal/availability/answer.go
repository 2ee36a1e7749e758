package availability

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
)

// maxClockSkew is the largest difference between SentAt and server time that counts as network delay.
const maxClockSkew = time.Minute

var (
	errLocked = apperror.New(apperror.KindConflict, "availability_locked",
		"the fixture has started or is not scheduled")
	errFixtureMoved = apperror.New(apperror.KindConflict, "fixture_moved",
		"the fixture is no longer on the day of fixtureStartsAt")
)

// AnswerInput is one answer. The three timestamps are optional.
type AnswerInput struct {
	FixtureID uuid.UUID
	Person    model.PersonRef
	Answer    model.Answer
	// AnsweredAt and SentAt are the device's clock at the tap and at the request.
	AnsweredAt *time.Time
	SentAt     *time.Time
	// FixtureStartsAt is the kick-off that the user saw.
	FixtureStartsAt *time.Time
}

// SetAnswer stores an answer unless a later one is stored, and returns the stored availability.
func (s *Service) SetAnswer(ctx context.Context, userID uuid.UUID, input AnswerInput) (model.Availability, error) {
	now := s.Now()
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (model.Availability, error) {
		fixture, err := competition.LockFixture(tx, input.FixtureID, clause.LockingStrengthShare)
		if err != nil {
			return model.Availability{}, err
		}
		member, err := authorizeAnswer(tx, userID, input.Person, fixture)
		if err != nil {
			return model.Availability{}, err
		}
		if err := s.requireOpenFixture(fixture, input.FixtureStartsAt, now); err != nil {
			return model.Availability{}, err
		}
		stored, err := upsertAnswer(tx, userID, input, now)
		if err != nil || !stored.Selected || *stored.Answer == member.PreviousAnswer {
			return stored, err
		}
		return stored, s.updateNotice(tx, withdrawalNotice, fixture, member.RosterEntry, *stored.Answer != model.AnswerYes)
	})
}

// rosterEntryWithAnswer is the person whom an answer is for.
type rosterEntryWithAnswer struct {
	model.RosterEntry
	PreviousAnswer model.Answer
}

func authorizeAnswer(tx *gorm.DB, userID uuid.UUID, person model.PersonRef, fixture model.Fixture) (rosterEntryWithAnswer, error) {
	member, err := database.TakeRow[rosterEntryWithAnswer](tx.Table("roster_entries").
		Select("*, (SELECT answer FROM availabilities WHERE fixture_id = ? AND person_id = roster_entries.person_id) AS previous_answer", fixture.ID).
		Where("account_user_id = ? AND person_kind = ? AND person_id = ?", userID, person.Kind, person.ID).
		Where("squad_id IN ?", []uuid.UUID{fixture.HomeSquadID, fixture.AwaySquadID}), gorm.ErrRecordNotFound)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return member, squad.BuildRefusal(tx, userID, "personId must be the user or their child, in a squad of the fixture")
	}
	return member, err
}

func (s *Service) requireOpenFixture(fixture model.Fixture, expectedStartsAt *time.Time, now time.Time) error {
	if !isAvailabilityOpen(fixture, now) {
		return errLocked
	}
	if expectedStartsAt != nil && !fixture.StartsOnDayOf(*expectedStartsAt, s.Location) {
		return errFixtureMoved
	}
	return nil
}

func upsertAnswer(tx *gorm.DB, userID uuid.UUID, input AnswerInput, now time.Time) (model.Availability, error) {
	stored := model.Availability{
		FixtureID:     input.FixtureID,
		PersonColumns: input.Person.ToColumns(),
		Answer:        &input.Answer,
		AnsweredAt:    new(correctAnswerTime(input, now)),
		SetByUserID:   &userID,
		UpdatedAt:     now,
	}
	result := tx.Clauses(clause.Returning{}, clause.OnConflict{
		Columns:   availabilityKey,
		DoUpdates: clause.AssignmentColumns([]string{"answer", "answered_at", "set_by_user_id", "updated_at"}),
		Where: clause.Where{Exprs: []clause.Expression{
			gorm.Expr("availabilities.answered_at IS NULL OR availabilities.answered_at <= excluded.answered_at"),
		}},
	}).Create(&stored)
	if result.Error == nil && result.RowsAffected == 0 {
		result = tx.Take(&stored, "fixture_id = ? AND person_id = ?", input.FixtureID, input.Person.ID)
	}
	return stored, database.WrapError("upsert availability", result)
}

// correctAnswerTime converts input.AnsweredAt from the device's clock to the server's, and clamps it to now.
func correctAnswerTime(input AnswerInput, now time.Time) time.Time {
	if input.AnsweredAt == nil {
		return now
	}
	answeredAt := *input.AnsweredAt
	if input.SentAt != nil {
		if skew := now.Sub(*input.SentAt); skew.Abs() > maxClockSkew {
			answeredAt = answeredAt.Add(skew)
		}
	}
	if answeredAt.After(now) {
		return now
	}
	return answeredAt
}
