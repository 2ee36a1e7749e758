package squad

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
	"walkingfootballsquad.org/server/internal/validation"
)

var errAlreadyMember = apperror.New(apperror.KindConflict, "already_member",
	"the user already has an approved membership")

// Membership is a club membership with the club's name.
type Membership struct {
	model.ClubMembership
	ClubName string
}

// RequestMembership creates a pending membership, which replaces a pending or rejected one.
func (s *Service) RequestMembership(ctx context.Context, userID, clubID uuid.UUID, rawMemberNumber string) (Membership, error) {
	memberNumber, err := validation.ParseLine("memberNumber", rawMemberNumber, validation.MaxNameLength)
	if err != nil {
		return Membership{}, err
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (Membership, error) {
		club, err := competition.GetClub(tx, clubID)
		if err != nil {
			return Membership{}, err
		}
		membership := model.ClubMembership{
			ID:           uuid.New(),
			UserID:       userID,
			ClubID:       clubID,
			MemberNumber: memberNumber,
			Status:       model.MembershipPending,
			CreatedAt:    s.Now(),
		}
		result := tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "user_id"}},
			DoUpdates: clause.AssignmentColumns([]string{"id", "club_id", "member_number", "status", "created_at"}),
			Where: clause.Where{Exprs: []clause.Expression{
				gorm.Expr("club_memberships.status <> ?", model.MembershipApproved),
			}},
		}).Create(&membership)
		if err := database.RequireAffectedRow("upsert membership", result, errAlreadyMember); err != nil {
			return Membership{}, err
		}
		err = account.NotifyAdmin(notification.Outbox{Tx: tx, Now: s.Now()}, userID, "New membership request",
			"has asked to join "+club.Name+".\n\nSee: wfsquad admin memberships list --pending")
		return Membership{ClubMembership: membership, ClubName: club.Name}, err
	})
}

// WithdrawMembership deletes the user's pending membership, if there is one.
func (s *Service) WithdrawMembership(ctx context.Context, userID uuid.UUID) error {
	return DeletePendingMembership(s.DB.WithContext(ctx), userID)
}

// DeletePendingMembership deletes the user's pending membership, if there is one.
func DeletePendingMembership(tx *gorm.DB, userID uuid.UUID) error {
	return database.WrapError("delete pending membership",
		tx.Delete(&model.ClubMembership{}, "user_id = ? AND status = ?", userID, model.MembershipPending))
}

func queryMemberships(tx *gorm.DB, extraColumns ...string) *gorm.DB {
	return tx.Table("club_memberships").
		Select(append([]string{"club_memberships.*, clubs.name AS club_name"}, extraColumns...)).
		Joins("JOIN clubs ON clubs.id = club_memberships.club_id")
}
