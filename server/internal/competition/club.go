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

// FindOrCreateClub returns the club with a validated name, ignoring case.
func FindOrCreateClub(tx *gorm.DB, name string) (model.Club, error) {
	var club model.Club
	result := tx.Find(&club, "lower(name) = lower(?)", name)
	if result.Error != nil || result.RowsAffected > 0 {
		return club, database.WrapError("select club", result)
	}
	// Consecutive crest indexes give the clubs of a grade different crests.
	result = tx.Raw(`
		INSERT INTO clubs (id, name, crest_index) SELECT ?, ?, coalesce(max(crest_index) + 1, 0) FROM clubs
		RETURNING *`, uuid.New(), name).Scan(&club)
	return club, database.WrapError("insert club", result)
}
