package competition

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// ListClubs returns every club by name.
func (s *Service) ListClubs(ctx context.Context) ([]model.Club, error) {
	return database.FindRows[model.Club](s.DB.WithContext(ctx).Order("lower(name)"))
}

// GetClub returns the club with clubID.
func GetClub(tx *gorm.DB, clubID uuid.UUID) (model.Club, error) {
	return database.TakeRow[model.Club](tx.Where("id = ?", clubID), apperror.NewNotFound("no club has id %s", clubID))
}
