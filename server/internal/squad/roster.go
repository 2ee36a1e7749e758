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
	"walkingfootballsquad.org/server/internal/validation"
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

// RosterLine is a squad member with the email of the account that answers for them.
type RosterLine struct {
	model.RosterEntry
	Email string
}

// ListRoster returns a squad's members by name, for the admin.
func (s *Service) ListRoster(ctx context.Context, selector competition.SquadSelector) ([]RosterLine, error) {
	db := s.DB.WithContext(ctx)
	squad, err := competition.ResolveSquad(db, selector)
	if err != nil {
		return nil, err
	}
	return database.FindRows[RosterLine](db.Raw(`
		SELECT roster.*, users.email FROM roster_entries roster JOIN users ON users.id = roster.account_user_id
		WHERE squad_id = ? ORDER BY person_name`, squad.ID))
}

// RemoveMember removes the user with email from a squad or, when childName is set, that child of theirs.
func (s *Service) RemoveMember(ctx context.Context, selector competition.SquadSelector, email, childName string) error {
	db := s.DB.WithContext(ctx)
	squad, err := competition.ResolveSquad(db, selector)
	if err != nil {
		return err
	}
	user, err := account.GetUserByEmail(db, email)
	if err != nil {
		return err
	}
	if childName == "" {
		return database.RequireAffectedRow("delete squad member",
			db.Delete(&model.SquadMember{}, "squad_id = ? AND user_id = ?", squad.ID, user.ID),
			apperror.NewNotFound("%q is not in squad %q", user.Email, squad.Name))
	}
	return database.RequireAffectedRow("delete squad member", db.Delete(&model.SquadMember{},
		"squad_id = ? AND child_id IN (SELECT id FROM children WHERE parent_user_id = ? AND lower(name) = lower(?))",
		squad.ID, user.ID, validation.NormalizeLine(childName)),
		apperror.NewNotFound("%q has no child named %q in squad %q", user.Email, childName, squad.Name))
}
