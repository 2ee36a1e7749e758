package competition

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

// Squad is a squad with the details of its club and grade.
type Squad struct {
	model.Squad
	ClubName      string
	CrestIndex    int
	GradeName     string
	Season        int
	GradeRevision int64
}

// SquadSelector identifies a squad by name. Grade resolves a name that several squads share.
type SquadSelector struct {
	Name  string
	Grade GradeFilter
}

// QuerySquads starts a query whose rows scan into Squad, plus extraColumns.
func QuerySquads(tx *gorm.DB, extraColumns ...string) *gorm.DB {
	const columns = `squads.*, clubs.name AS club_name, clubs.crest_index,
		grades.name AS grade_name, grades.season, grades.revision AS grade_revision`
	return tx.Table("squads").
		Select(append([]string{columns}, extraColumns...)).
		Joins("JOIN clubs ON clubs.id = squads.club_id JOIN grades ON grades.id = squads.grade_id")
}

// GetSquad returns the squad with squadID.
func GetSquad(tx *gorm.DB, squadID uuid.UUID) (Squad, error) {
	return database.TakeRow[Squad](QuerySquads(tx).Where("squads.id = ?", squadID),
		apperror.NewNotFound("no squad has id %s", squadID))
}

// ResolveSquad returns the one squad that selector matches.
func ResolveSquad(tx *gorm.DB, selector SquadSelector) (Squad, error) {
	squads, err := ListSquads(tx.Where("lower(squads.name) = lower(?)", validation.NormalizeLine(selector.Name)), selector.Grade)
	if err != nil {
		return Squad{}, err
	}
	if len(squads) == 0 {
		return Squad{}, apperror.NewNotFound("no squad named %q is in the selected grades", selector.Name)
	}
	if len(squads) > 1 {
		choices := make([]string, len(squads))
		for index, squad := range squads {
			choices[index] = fmt.Sprintf("--grade %q --season %d", squad.GradeName, squad.Season)
		}
		return Squad{}, apperror.NewInvalid("%d squads are named %q; add one of: %s",
			len(squads), selector.Name, strings.Join(choices, ", "))
	}
	return squads[0], nil
}

// ListSquads returns the squads of the grades that filter matches, newest season first.
func (s *Service) ListSquads(ctx context.Context, filter GradeFilter) ([]Squad, error) {
	return ListSquads(s.DB.WithContext(ctx), filter)
}

// ListClubSquads returns a club's squads, newest season first.
func (s *Service) ListClubSquads(ctx context.Context, clubID uuid.UUID) ([]Squad, error) {
	return ListSquads(s.DB.WithContext(ctx).Where("squads.club_id = ?", clubID), GradeFilter{})
}

// ListSquads returns the squads of the grades that filter matches, newest season first.
func ListSquads(tx *gorm.DB, filter GradeFilter) ([]Squad, error) {
	return database.FindRows[Squad](filter.ApplyTo(QuerySquads(tx)).Order("grades.season DESC, grades.name, squads.name"))
}
