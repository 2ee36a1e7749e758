package squad

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
)

// Affiliation is everything that links a user to the competition.
type Affiliation struct {
	// Membership is nil until the user applies to a club.
	Membership *Membership
	Squads     []UserSquad
	Children   []Child
	// Roles holds any of player, parent, convenor and referee.
	Roles []string
}

// UserSquad is a squad of a user or of their child.
type UserSquad struct {
	competition.Squad
	Access
}

const rolesSQL = `
	SELECT role FROM (VALUES
		('player', EXISTS (SELECT FROM club_memberships WHERE user_id = @userID AND status = 'approved')),
		('parent', EXISTS (SELECT FROM children WHERE parent_user_id = @userID)),
		('convenor', EXISTS (SELECT FROM squad_members WHERE user_id = @userID AND is_convenor)),
		('referee', EXISTS (SELECT FROM fixtures WHERE referee_user_id = @userID))
	) AS roles (role, applies) WHERE applies`

// GetAffiliation returns a user's membership, squads and derived roles.
func (s *Service) GetAffiliation(ctx context.Context, userID uuid.UUID) (Affiliation, error) {
	db := s.DB.WithContext(ctx)
	memberships, err := database.FindRows[Membership](queryMemberships(db).Where("user_id = ?", userID))
	if err != nil {
		return Affiliation{}, err
	}
	var affiliation Affiliation
	if len(memberships) > 0 {
		affiliation.Membership = &memberships[0]
	}
	if affiliation.Squads, err = listUserSquads(db, userID); err != nil {
		return Affiliation{}, err
	}
	if affiliation.Children, err = listChildren(db, userID); err != nil {
		return Affiliation{}, err
	}
	affiliation.Roles, err = database.FindRows[string](db.Raw(rolesSQL, map[string]any{"userID": userID}))
	return affiliation, err
}

func listUserSquads(tx *gorm.DB, userID uuid.UUID) ([]UserSquad, error) {
	return database.FindRows[UserSquad](competition.QuerySquads(tx, "access.is_member, access.is_convenor").
		Joins(`JOIN (
			SELECT squad_id, bool_or(person_kind = 'user') AS is_member, bool_or(is_convenor) AS is_convenor
			FROM roster_entries WHERE account_user_id = ? GROUP BY squad_id
		) access ON access.squad_id = squads.id`, userID).
		Order("grades.season DESC, access.is_member DESC, access.is_convenor DESC, squads.name, grades.name"))
}
