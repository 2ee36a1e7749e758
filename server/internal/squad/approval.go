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
	"walkingfootballsquad.org/server/internal/notification"
)

// MembershipDetail is a membership with the applicant's details, for the admin.
type MembershipDetail struct {
	Membership
	UserName      string
	Email         string
	EmailVerified bool
}

// ListMemberships returns the memberships with status, or all when status is empty. Pending ones come first.
func (s *Service) ListMemberships(ctx context.Context, status model.MembershipStatus) ([]MembershipDetail, error) {
	query := queryMemberships(s.DB.WithContext(ctx),
		"users.name AS user_name, users.email, users.email_verified_at IS NOT NULL AS email_verified").
		Joins("JOIN users ON users.id = club_memberships.user_id").
		Order("status <> 'pending', clubs.name, users.name")
	if status != "" {
		query = query.Where("status = ?", status)
	}
	return database.FindRows[MembershipDetail](query)
}

// ApproveMembership approves the membership of a verified email. When selector has a name, it also
// adds the user to that squad.
func (s *Service) ApproveMembership(ctx context.Context, email string, selector competition.SquadSelector) (Membership, error) {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (Membership, error) {
		user, err := account.GetVerifiedUserByEmail(tx, email)
		if err != nil {
			return Membership{}, err
		}
		membership, err := s.decideMembership(tx, user, model.MembershipApproved)
		if err != nil || selector.Name == "" {
			return membership, err
		}
		_, err = addUserToSquad(tx, user, selector, false)
		return membership, err
	})
}

// RejectMembership rejects the membership of an email, and removes the user and their children from every squad.
func (s *Service) RejectMembership(ctx context.Context, email string) (Membership, error) {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (Membership, error) {
		user, err := account.GetUserByEmail(tx, email)
		if err != nil {
			return Membership{}, err
		}
		membership, err := s.decideMembership(tx, user, model.MembershipRejected)
		if err != nil {
			return Membership{}, err
		}
		return membership, database.WrapError("delete squad members", tx.Delete(&model.SquadMember{},
			"user_id = ? OR child_id IN (SELECT id FROM children WHERE parent_user_id = ?)", user.ID, user.ID))
	})
}

func (s *Service) decideMembership(tx *gorm.DB, user model.User, status model.MembershipStatus) (Membership, error) {
	membership, err := lockMembership(tx, user)
	if err != nil || membership.Status == status {
		return membership, err
	}
	membership.Status = status
	result := tx.Model(&model.ClubMembership{ID: membership.ID}).Update("status", status)
	if err := database.WrapError("update membership", result); err != nil {
		return Membership{}, err
	}
	return membership, notification.Outbox{Tx: tx, Now: s.Now()}.AddPushAndEmail(describeDecision(membership), user.ID)
}

func describeDecision(membership Membership) model.Notification {
	if membership.Status == model.MembershipApproved {
		return model.Notification{
			Title: "Welcome to " + membership.ClubName,
			Body:  "Your membership has been approved. Your squad's games will show under My Games.",
			Link:  notification.MyGamesLink,
		}
	}
	return model.Notification{
		Title: "Your membership of " + membership.ClubName,
		Body:  "Your membership wasn't approved. Please check with the club; you can apply again.",
		Link:  notification.MyGamesLink,
	}
}

func lockMembership(tx *gorm.DB, user model.User) (Membership, error) {
	query := queryMemberships(tx).Where("user_id = ?", user.ID).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Table: clause.Table{Name: "club_memberships"}})
	return database.TakeRow[Membership](query, apperror.NewNotFound("%q has not applied to a club", user.Email))
}
