package competition

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

const (
	defaultHalfLengthMinutes = 20
	defaultPlayersPerSide    = 6

	minSeason = 1850
	maxSeason = 2200
)

// ListGrades returns every grade, newest season first.
func (s *Service) ListGrades(ctx context.Context) ([]model.Grade, error) {
	return database.FindRows[model.Grade](s.DB.WithContext(ctx).Order("season DESC, lower(name)"))
}

// GetGrade returns the grade with gradeID.
func GetGrade(tx *gorm.DB, gradeID uuid.UUID) (model.Grade, error) {
	return database.TakeRow[model.Grade](tx.Where("id = ?", gradeID),
		apperror.NewNotFound("no grade has id %s", gradeID))
}

// FindOrCreateGrade returns the season's grade with a validated name, ignoring case.
func FindOrCreateGrade(tx *gorm.DB, name string, season int) (model.Grade, error) {
	if season < minSeason || season > maxSeason {
		return model.Grade{}, apperror.NewInvalid("season %d is not a year from %d to %d", season, minSeason, maxSeason)
	}
	var grade model.Grade
	result := tx.Where("season = ? AND lower(name) = lower(?)", season, name).Attrs(model.Grade{
		ID:                uuid.New(),
		Name:              name,
		Season:            season,
		HalfLengthMinutes: defaultHalfLengthMinutes,
		PlayersPerSide:    defaultPlayersPerSide,
	}).FirstOrCreate(&grade)
	return grade, database.WrapError("select or insert grade", result)
}

// GradeFilter narrows an admin query by grade. A zero field matches every grade.
type GradeFilter struct {
	Name   string
	Season int
}

// ApplyTo adds the filter to a query that joins the grades table.
func (f GradeFilter) ApplyTo(query *gorm.DB) *gorm.DB {
	if f.Name != "" {
		query = query.Where("lower(grades.name) = lower(?)", f.Name)
	}
	if f.Season != 0 {
		query = query.Where("grades.season = ?", f.Season)
	}
	return query
}
