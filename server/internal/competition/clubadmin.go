package competition

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

// CreateClub adds a club.
func (s *Service) CreateClub(ctx context.Context, rawName string) error {
	name, err := validation.ParseName("club name", rawName)
	if err != nil {
		return err
	}
	_, err = insertClub(s.DB.WithContext(ctx), name)
	return err
}

// RenameClub changes a club's name.
func (s *Service) RenameClub(ctx context.Context, name, rawNewName string) error {
	db := s.DB.WithContext(ctx)
	newName, err := validation.ParseName("club name", rawNewName)
	if err != nil {
		return err
	}
	club, err := resolveClub(db, name)
	if err != nil {
		return err
	}
	return translateClubError(db.Model(&club).Update("name", newName), newName)
}

// DeleteClub deletes a club that nothing refers to.
func (s *Service) DeleteClub(ctx context.Context, name string) error {
	db := s.DB.WithContext(ctx)
	club, err := resolveClub(db, name)
	if err != nil {
		return err
	}
	return translateClubError(db.Delete(&club), club.Name)
}

// FindOrCreateClub returns the club with a validated name, ignoring case.
func FindOrCreateClub(tx *gorm.DB, name string) (model.Club, error) {
	club, err := resolveClub(tx, name)
	if apperror.IsNotFound(err) {
		return insertClub(tx, name)
	}
	return club, err
}

func resolveClub(tx *gorm.DB, name string) (model.Club, error) {
	return database.TakeRow[model.Club](tx.Where("lower(name) = lower(?)", validation.NormalizeLine(name)),
		apperror.NewNotFound("no club is named %q", name))
}

// insertClub assigns consecutive crest indexes, which give the clubs of a grade different crests.
func insertClub(tx *gorm.DB, name string) (model.Club, error) {
	var club model.Club
	result := tx.Raw(`
		INSERT INTO clubs (id, name, crest_index) SELECT ?, ?, coalesce(max(crest_index) + 1, 0) FROM clubs
		RETURNING *`, uuid.New(), name).Find(&club)
	return club, translateClubError(result, name)
}

func translateClubError(result *gorm.DB, name string) error {
	return translateWriteError(result, fmt.Sprintf("club %q", name), "squads or memberships")
}
