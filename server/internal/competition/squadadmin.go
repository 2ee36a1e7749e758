package competition

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

// SquadUpdate holds the fields of a squad to change. A nil field keeps its value.
type SquadUpdate struct {
	Name     *string
	ClubName *string
}

// CreateSquad adds a squad of an existing club to the grade that selector matches.
func (s *Service) CreateSquad(ctx context.Context, selector SquadSelector, clubName string) error {
	db := s.DB.WithContext(ctx)
	name, nameErr := validation.ParseName("squad name", selector.Name)
	grade, gradeErr := ResolveGrade(db, selector.Grade)
	club, clubErr := resolveClub(db, clubName)
	if err := errors.Join(nameErr, gradeErr, clubErr); err != nil {
		return err
	}
	_, err := InsertSquad(db, grade.ID, club.ID, name)
	return err
}

// UpdateSquad renames a squad or moves it to another club. Its members stay.
func (s *Service) UpdateSquad(ctx context.Context, selector SquadSelector, update SquadUpdate) error {
	db := s.DB.WithContext(ctx)
	squad, err := ResolveSquad(db, selector)
	if err != nil {
		return err
	}
	name, nameErr := validation.ParseName("squad name", *cmp.Or(update.Name, &squad.Name))
	club, clubErr := resolveClub(db, *cmp.Or(update.ClubName, &squad.ClubName))
	if err := errors.Join(nameErr, clubErr); err != nil {
		return err
	}
	return translateSquadError(db.Updates(&model.Squad{ID: squad.ID, Name: name, ClubID: club.ID}), name)
}

// DeleteSquad deletes a squad that nothing refers to.
func (s *Service) DeleteSquad(ctx context.Context, selector SquadSelector) error {
	db := s.DB.WithContext(ctx)
	squad, err := ResolveSquad(db, selector)
	if err != nil {
		return err
	}
	return translateSquadError(db.Delete(&squad.Squad), squad.Name)
}

// InsertSquad creates a squad with a validated name.
func InsertSquad(tx *gorm.DB, gradeID, clubID uuid.UUID, name string) (model.Squad, error) {
	squad := model.Squad{ID: uuid.New(), ClubID: clubID, GradeID: gradeID, Name: name}
	return squad, translateSquadError(tx.Create(&squad), name)
}

func translateSquadError(result *gorm.DB, name string) error {
	return translateWriteError(result, fmt.Sprintf("squad %q", name), "fixtures, members or messages")
}
