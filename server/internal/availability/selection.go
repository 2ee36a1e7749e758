package availability

import (
	"context"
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

// SelectionInput picks or unpicks one squad member for a fixture.
type SelectionInput struct {
	FixtureID uuid.UUID
	SquadID   uuid.UUID
	Person    model.PersonRef
	Selected  bool
	// FixtureStartsAt is the kick-off that the convenor saw. It is optional.
	FixtureStartsAt *time.Time
}

// SetSelection stores a convenor's pick, and leaves the member's answer unchanged.
func (s *Service) SetSelection(ctx context.Context, userID uuid.UUID, input SelectionInput) (model.Availability, error) {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (model.Availability, error) {
		fixture, err := s.lockConvenedFixture(tx, userID, input.SquadID, input.FixtureID, input.FixtureStartsAt)
		if err != nil {
			return model.Availability{}, err
		}
		member, err := database.TakeRow[model.RosterEntry](
			tx.Where("squad_id = ? AND person_kind = ? AND person_id = ?", input.SquadID, input.Person.Kind, input.Person.ID),
			apperror.NewNotFound("person %s is not in squad %s", input.Person.ID, input.SquadID))
		if err != nil {
			return model.Availability{}, err
		}
		stored := model.Availability{FixtureID: fixture.ID, PersonColumns: member.GetPerson().ToColumns(), Selected: input.Selected, UpdatedAt: s.Now()}
		result := tx.Clauses(clause.Returning{}, clause.OnConflict{
			Columns:   availabilityKey,
			DoUpdates: clause.AssignmentColumns([]string{"selected", "updated_at"}),
		}).Create(&stored)
		if result.Error != nil || member.AccountUserID == userID {
			return stored, database.WrapError("upsert selection", result)
		}
		return stored, s.updateNotice(tx, pickedNotice, fixture.Fixture, member, input.Selected)
	})
}

// lockConvenedFixture returns an open fixture of a squad that userID convenes, and keeps it unchanged until tx ends.
func (s *Service) lockConvenedFixture(tx *gorm.DB, userID, squadID, fixtureID uuid.UUID, expectedStartsAt *time.Time) (competition.Fixture, error) {
	if err := squad.RequireConvenor(tx, userID, squadID); err != nil {
		return competition.Fixture{}, err
	}
	locked, err := competition.LockFixture(tx, fixtureID, clause.LockingStrengthShare)
	if err != nil {
		return competition.Fixture{}, err
	}
	if err := s.requireOpenFixture(locked, expectedStartsAt, s.Now()); err != nil {
		return competition.Fixture{}, err
	}
	if squadID != locked.HomeSquadID && squadID != locked.AwaySquadID {
		return competition.Fixture{}, newSquadFixtureNotFoundError(squadID, fixtureID)
	}
	return competition.GetFixture(tx, fixtureID)
}
