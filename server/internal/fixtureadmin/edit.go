package fixtureadmin

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

const maxReasonLength = 200

// FixtureUpdate holds the admin's text for each field to change. A nil field keeps its value,
// and an empty Venue, Address or RefereeEmail removes it.
type FixtureUpdate struct {
	Round        *string
	StartsAt     *string
	Venue        *string
	Address      *string
	Status       *string
	RefereeEmail *string
}

// CreateFixture adds a fixture between two squads of a grade. details must have a Round and a StartsAt.
func (s *Service) CreateFixture(ctx context.Context, filter competition.GradeFilter, homeName, awayName string, details FixtureUpdate) (uuid.UUID, error) {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (uuid.UUID, error) {
		home, homeErr := competition.ResolveSquad(tx, competition.SquadSelector{Name: homeName, Grade: filter})
		away, awayErr := competition.ResolveSquad(tx, competition.SquadSelector{Name: awayName, Grade: filter})
		if err := errors.Join(homeErr, awayErr); err != nil {
			return uuid.Nil, err
		}
		if home.ID == away.ID || home.GradeID != away.GradeID {
			return uuid.Nil, apperror.NewInvalid("%q and %q must be two squads of one grade", homeName, awayName)
		}
		fixture := model.Fixture{ID: uuid.New(), GradeID: home.GradeID, HomeSquadID: home.ID, AwaySquadID: away.ID, Status: model.FixtureScheduled}
		if err := (fixtureEditor{tx, s.Location, &fixture}).applyUpdate(details); err != nil {
			return uuid.Nil, err
		}
		return fixture.ID, s.saveChanges(tx, []fixtureChange{{after: fixture}})
	})
}

// UpdateFixture changes a fixture's details.
func (s *Service) UpdateFixture(ctx context.Context, fixtureID uuid.UUID, update FixtureUpdate) error {
	return s.editFixture(ctx, fixtureID, func(editor fixtureEditor) error { return editor.applyUpdate(update) })
}

// SetResult makes a fixture final with the admin's score. Its event log is kept.
func (s *Service) SetResult(ctx context.Context, fixtureID uuid.UUID, rawScore, rawReason string) error {
	score, err := fixturecsv.ParseScore(rawScore)
	if err != nil {
		return fmt.Errorf("parse score %q: %w", rawScore, err)
	}
	reason, err := validation.ParseLine("reason", rawReason, maxReasonLength)
	if err != nil {
		return err
	}
	return s.editFixture(ctx, fixtureID, func(editor fixtureEditor) error {
		setOutcome(editor.fixture, model.FixtureFinal, &score)
		editor.fixture.ResultReason = reason
		return nil
	})
}

// DeleteFixture deletes a fixture that has no result, answer or match event.
func (s *Service) DeleteFixture(ctx context.Context, fixtureID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		fixture, err := competition.LockFixture(tx, fixtureID, clause.LockingStrengthUpdate)
		if err != nil {
			return err
		}
		answers, err := database.FindRows[model.Availability](tx.Where("fixture_id = ?", fixtureID))
		if err != nil {
			return err
		}
		if len(answers) > 0 || fixture.HomeScore != nil {
			return apperror.New(apperror.KindConflict, "in_use", "fixture %s has answers or a score; cancel it instead", fixtureID)
		}
		return competition.DeleteFixture(tx, fixture)
	})
}

func (s *Service) editFixture(ctx context.Context, fixtureID uuid.UUID, edit func(fixtureEditor) error) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		before, err := competition.LockFixture(tx, fixtureID, clause.LockingStrengthUpdate)
		if err != nil {
			return err
		}
		after := before
		if err := edit(fixtureEditor{tx, s.Location, &after}); err != nil {
			return err
		}
		if err := s.saveChanges(tx, []fixtureChange{{before: &before, after: after}}); err != nil {
			return err
		}
		return s.notifyMembers(tx, before)
	})
}
