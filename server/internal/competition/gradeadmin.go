package competition

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

const (
	defaultHalfLengthMinutes = 20
	defaultPlayersPerSide    = 6
)

// GradeUpdate holds the fields of a grade to set. A nil field keeps its value or default.
type GradeUpdate struct {
	Name                      *string
	HalfLengthMinutes         *int
	PlayersPerSide            *int
	TemporaryDismissalMinutes *int
}

// CreateGrade adds a grade to a season. settings must have a Name.
func (s *Service) CreateGrade(ctx context.Context, season int, settings GradeUpdate) error {
	_, err := insertGrade(s.DB.WithContext(ctx), season, settings)
	return err
}

// UpdateGrade changes the one grade that filter matches.
func (s *Service) UpdateGrade(ctx context.Context, filter GradeFilter, update GradeUpdate) error {
	db := s.DB.WithContext(ctx)
	grade, err := ResolveGrade(db, filter)
	if err != nil {
		return err
	}
	if err := update.applyTo(&grade); err != nil {
		return err
	}
	return translateGradeError(db.Select("*").Updates(&grade), grade)
}

// DeleteGrade deletes a grade that nothing refers to.
func (s *Service) DeleteGrade(ctx context.Context, filter GradeFilter) error {
	db := s.DB.WithContext(ctx)
	grade, err := ResolveGrade(db, filter)
	if err != nil {
		return err
	}
	return translateGradeError(db.Delete(&grade), grade)
}

// FindOrCreateGrade returns the season's grade with name, ignoring case.
func FindOrCreateGrade(tx *gorm.DB, name string, season int) (model.Grade, error) {
	grade, err := ResolveGrade(tx.Where("season = ?", season), GradeFilter{Name: name})
	if apperror.IsNotFound(err) {
		return insertGrade(tx, season, GradeUpdate{Name: &name})
	}
	return grade, err
}

// ResolveGrade returns the one grade that filter matches.
func ResolveGrade(tx *gorm.DB, filter GradeFilter) (model.Grade, error) {
	grades, err := database.FindRows[model.Grade](filter.ApplyTo(tx))
	switch {
	case err != nil:
		return model.Grade{}, err
	case len(grades) == 0 || filter.Name == "":
		return model.Grade{}, apperror.NewNotFound("no grade named %q is in the selected seasons", filter.Name)
	case len(grades) > 1:
		return model.Grade{}, apperror.NewInvalid("%d seasons have a grade named %q; add --season", len(grades), filter.Name)
	}
	return grades[0], nil
}

func insertGrade(tx *gorm.DB, season int, settings GradeUpdate) (model.Grade, error) {
	grade := model.Grade{ID: uuid.New(), Season: season, HalfLengthMinutes: defaultHalfLengthMinutes, PlayersPerSide: defaultPlayersPerSide}
	if err := settings.applyTo(&grade); err != nil {
		return model.Grade{}, err
	}
	return grade, translateGradeError(tx.Create(&grade), grade)
}

func (u GradeUpdate) applyTo(grade *model.Grade) (err error) {
	grade.Name, err = validation.ParseName("grade name", *cmp.Or(u.Name, &grade.Name))
	grade.HalfLengthMinutes = *cmp.Or(u.HalfLengthMinutes, &grade.HalfLengthMinutes)
	grade.PlayersPerSide = *cmp.Or(u.PlayersPerSide, &grade.PlayersPerSide)
	grade.TemporaryDismissalMinutes = *cmp.Or(u.TemporaryDismissalMinutes, &grade.TemporaryDismissalMinutes)
	return errors.Join(err,
		requireRange("season", grade.Season, 1850, 2200),
		requireRange("half length", grade.HalfLengthMinutes, 1, 60),
		requireRange("players per side", grade.PlayersPerSide, 1, 11),
		requireRange("temporary dismissal", grade.TemporaryDismissalMinutes, 0, 30))
}

func requireRange(field string, value, minimum, maximum int) error {
	if value < minimum || value > maximum {
		return apperror.NewInvalid("%s is %d, expected %d to %d", field, value, minimum, maximum)
	}
	return nil
}

func translateGradeError(result *gorm.DB, grade model.Grade) error {
	return translateWriteError(result, fmt.Sprintf("grade %q of season %d", grade.Name, grade.Season), "squads or fixtures")
}
