package squad

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

const (
	maxChildCount = 10
	maxChildAge   = 18
)

var errChildLimit = apperror.New(apperror.KindConflict, "child_limit_reached", "a parent has at most %d children", maxChildCount)

// Child is a child with their squads.
type Child struct {
	model.Child
	SquadIDs []uuid.UUID `gorm:"serializer:json"`
}

// ChildInput is the editable fields of a child.
type ChildInput struct {
	Name      string
	BirthYear int
	SquadIDs  []uuid.UUID
}

// CreateChild adds a child. A repeat with the same name and birth year, as after a lost response, updates that child.
func (s *Service) CreateChild(ctx context.Context, parentID uuid.UUID, input ChildInput) (Child, error) {
	return s.saveChild(ctx, parentID, input, func(children []Child) (Child, error) {
		for _, child := range children {
			if child.Name == validation.NormalizeLine(input.Name) && child.BirthYear == input.BirthYear {
				return child, nil
			}
		}
		if len(children) >= maxChildCount {
			return Child{}, errChildLimit
		}
		return Child{Child: model.Child{ID: uuid.New(), ParentUserID: parentID}}, nil
	})
}

// UpdateChild replaces the details and squads of one of the parent's children.
func (s *Service) UpdateChild(ctx context.Context, parentID, childID uuid.UUID, input ChildInput) (Child, error) {
	return s.saveChild(ctx, parentID, input, func(children []Child) (Child, error) {
		for _, child := range children {
			if child.ID == childID {
				return child, nil
			}
		}
		return Child{}, newChildNotFoundError(childID)
	})
}

// DeleteChild deletes one of the parent's children, with their availability.
func (s *Service) DeleteChild(ctx context.Context, parentID, childID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Delete(&model.Child{}, "id = ? AND parent_user_id = ?", childID, parentID)
	return database.RequireAffectedRow("delete child", result, newChildNotFoundError(childID))
}

// saveChild applies input to the child that selectChild returns for the parent's stored children.
func (s *Service) saveChild(ctx context.Context, parentID uuid.UUID, input ChildInput, selectChild func([]Child) (Child, error)) (Child, error) {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (Child, error) {
		// The lock orders this against the parent's other edits and against a rejection.
		membership, err := RequireApprovedMembership(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), parentID)
		if err != nil {
			return Child{}, err
		}
		children, err := listChildren(tx, parentID)
		if err != nil {
			return Child{}, err
		}
		child, err := selectChild(children)
		if err != nil {
			return Child{}, err
		}
		if err := s.applyChildDetails(&child.Child, input); err != nil {
			return Child{}, err
		}
		if err := requireJoinableSquads(tx, input.SquadIDs, membership.ClubID, child.SquadIDs); err != nil {
			return Child{}, err
		}
		child.SquadIDs = input.SquadIDs
		return child, upsertChild(tx, child)
	})
}

func (s *Service) applyChildDetails(child *model.Child, input ChildInput) (err error) {
	year := s.Now().Year()
	isStoredYear := child.BirthYear != 0 && input.BirthYear == child.BirthYear
	if !isStoredYear && (input.BirthYear < year-maxChildAge || input.BirthYear > year) {
		return apperror.NewInvalid("birthYear %d is not from %d to %d", input.BirthYear, year-maxChildAge, year)
	}
	child.BirthYear = input.BirthYear
	child.Name, err = validation.ParseName("name", input.Name)
	return err
}

// requireJoinableSquads allows the club's squads, and currentIDs in case the admin has moved one to another club.
func requireJoinableSquads(tx *gorm.DB, squadIDs []uuid.UUID, clubID uuid.UUID, currentIDs []uuid.UUID) error {
	squads, err := database.FindRows[model.Squad](tx.Where("id IN ? AND (club_id = ? OR id IN ?)", squadIDs, clubID, currentIDs))
	if err == nil && len(squads) != len(squadIDs) {
		return apperror.NewForbidden("squadIds must be squads of the parent's club")
	}
	return err
}

func upsertChild(tx *gorm.DB, child Child) error {
	if err := database.WrapError("upsert child", tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&child.Child)); err != nil {
		return err
	}
	if err := database.WrapError("delete squad members", tx.Delete(&model.SquadMember{}, "child_id = ?", child.ID)); err != nil {
		return err
	}
	for _, squadID := range child.SquadIDs {
		member := model.SquadMember{SquadID: squadID, PersonColumns: model.PersonColumns{ChildID: &child.ID}}
		if err := database.WrapError("insert squad member", tx.Create(&member)); err != nil {
			return err
		}
	}
	return nil
}

func listChildren(tx *gorm.DB, parentID uuid.UUID) ([]Child, error) {
	return database.FindRows[Child](tx.Raw(`
		SELECT children.*, (SELECT json_agg(squad_id) FROM squad_members WHERE child_id = children.id) AS squad_ids
		FROM children WHERE parent_user_id = ? ORDER BY name, id`, parentID))
}

func newChildNotFoundError(childID uuid.UUID) error {
	return apperror.NewNotFound("the user has no child with id %s", childID)
}
