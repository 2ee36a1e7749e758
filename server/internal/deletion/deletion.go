// Package deletion handles a user's request to erase their data.
package deletion

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// DeadlineDays is the time that the admin has to complete a request.
const DeadlineDays = 30

// Service records and completes deletion requests.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// Request is a pending deletion. DaysLeft is negative once it is overdue.
type Request struct {
	model.User
	DaysLeft int
}

// RequestDeletion marks a user's account for deletion.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	_, err := account.RequestDeletion(s.DB.WithContext(ctx), userID, s.Now())
	return err
}

// ListRequests returns the pending deletions, oldest first.
func (s *Service) ListRequests(ctx context.Context) ([]Request, error) {
	return database.FindRows[Request](s.DB.WithContext(ctx).Raw(`
		SELECT *, ? - extract(day FROM ? - deletion_requested_at)::integer AS days_left
		FROM users WHERE deletion_requested_at IS NOT NULL ORDER BY deletion_requested_at`, DeadlineDays, s.Now()))
}

// CompleteDeletion erases the account of a user who asked for that.
func (s *Service) CompleteDeletion(ctx context.Context, email string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.GetUserByEmail(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), email)
		if err != nil {
			return err
		}
		if user.DeletionRequestedAt == nil {
			return apperror.NewInvalid("%q has not requested deletion", user.Email)
		}
		return account.DeleteUser(tx, user.ID)
	})
}
