package competition

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// ListGrades returns every grade, newest season first.
func (s *Service) ListGrades(ctx context.Context) ([]model.Grade, error) {
	return database.FindRows[model.Grade](s.DB.WithContext(ctx).Order("season DESC, lower(name)"))
}

// GetGradeListRevision returns a value that differs after any change to the result of ListGrades.
func (s *Service) GetGradeListRevision(ctx context.Context) (int64, error) {
	var revision int64
	result := s.DB.WithContext(ctx).Raw("SELECT revision FROM grade_list_revision").Find(&revision)
	return revision, database.WrapError("select grade list revision", result)
}

// GetGradeRevision returns a value that differs after any change to a grade's fixtures or ladder.
func (s *Service) GetGradeRevision(ctx context.Context, gradeID uuid.UUID) (int64, error) {
	var revision int64
	result := s.DB.WithContext(ctx).Raw("SELECT revision FROM grades WHERE id = ?", gradeID).Find(&revision)
	return revision, database.RequireAffectedRow("select grade revision", result, newGradeNotFoundError(gradeID))
}

// GetGrade returns the grade with gradeID.
func GetGrade(tx *gorm.DB, gradeID uuid.UUID) (model.Grade, error) {
	return database.TakeRow[model.Grade](tx.Where("id = ?", gradeID), newGradeNotFoundError(gradeID))
}

func newGradeNotFoundError(gradeID uuid.UUID) error {
	return apperror.NewNotFound("no grade has id %s", gradeID)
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
