package squad

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

const (
	// JuniorPlayerLabel replaces a child's name for anyone who may not see it.
	JuniorPlayerLabel = "Junior player"
	// FormerMemberLabel replaces the name of a deleted person.
	FormerMemberLabel = "Former member"
)

var errMembershipNotApproved = apperror.New(apperror.KindForbidden, "membership_not_approved",
	"an approved club membership is required")

// Access is a user's relation to a squad. Both fields are false for a parent who is not in the squad.
type Access struct {
	IsMember   bool
	IsConvenor bool
}

// RequireAccessInRoster refuses a user who is neither in roster nor the parent of a child in it.
func RequireAccessInRoster(tx *gorm.DB, userID uuid.UUID, roster []model.RosterEntry) (Access, error) {
	isParent := false
	for _, entry := range roster {
		if entry.PersonID == userID {
			return Access{IsMember: true, IsConvenor: entry.IsConvenor}, nil
		}
		isParent = isParent || entry.AccountUserID == userID
	}
	if isParent {
		return Access{}, nil
	}
	return Access{}, BuildRefusal(tx, userID, "neither the user nor their child is in the squad")
}

// BuildRefusal returns membership_not_approved when that is the cause, and otherwise forbidden with message.
func BuildRefusal(tx *gorm.DB, userID uuid.UUID, message string) error {
	if _, err := RequireApprovedMembership(tx, userID); err != nil {
		return err
	}
	return apperror.NewForbidden("%s", message)
}

// RequireApprovedMembership returns the user's membership, and refuses a user with no approved one.
func RequireApprovedMembership(tx *gorm.DB, userID uuid.UUID) (model.ClubMembership, error) {
	query := tx.Where("user_id = ? AND status = ?", userID, model.MembershipApproved)
	return database.TakeRow[model.ClubMembership](query, errMembershipNotApproved)
}

// RequireConvenor refuses a user who is not a convenor of the squad.
func RequireConvenor(tx *gorm.DB, userID, squadID uuid.UUID) error {
	entries, err := database.FindRows[model.RosterEntry](tx.Where("squad_id = ? AND account_user_id = ?", squadID, userID))
	if err != nil {
		return err
	}
	access, err := RequireAccessInRoster(tx, userID, entries)
	if err == nil && !access.IsConvenor {
		return apperror.NewForbidden("the user is not a convenor of squad %s", squadID)
	}
	return err
}
