package squad

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// AddMember adds an approved member of the squad's club to the squad. A repeat can promote the
// member to convenor, and never demotes one.
func (s *Service) AddMember(ctx context.Context, selector competition.SquadSelector, email string, isConvenor bool) (competition.Squad, error) {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (competition.Squad, error) {
		user, err := account.GetUserByEmail(tx, email)
		if err != nil {
			return competition.Squad{}, err
		}
		return addUserToSquad(tx, user, selector, isConvenor)
	})
}

func addUserToSquad(tx *gorm.DB, user model.User, selector competition.SquadSelector, isConvenor bool) (competition.Squad, error) {
	squad, err := competition.ResolveSquad(tx, selector)
	if err != nil {
		return squad, err
	}
	membership, err := lockMembership(tx, user)
	if err != nil {
		return squad, err
	}
	if membership.Status != model.MembershipApproved {
		return squad, apperror.NewInvalid("the membership of %q is %s, expected approved", user.Email, membership.Status)
	}
	if membership.ClubID != squad.ClubID {
		return squad, apperror.NewInvalid("%q belongs to club %q, but squad %q belongs to club %q",
			user.Email, membership.ClubName, squad.Name, squad.ClubName)
	}
	member := model.SquadMember{SquadID: squad.ID, PersonColumns: model.PersonColumns{UserID: &user.ID}, IsConvenor: isConvenor}
	return squad, database.WrapError("upsert squad member", tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "squad_id"}, {Name: "person_id"}},
		DoUpdates: clause.Assignments(map[string]any{
			"is_convenor": gorm.Expr("squad_members.is_convenor OR excluded.is_convenor"),
		}),
	}).Create(&member))
}
