// Package deletion handles a user's request to erase their data.
package deletion

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
	"walkingfootballsquad.org/server/internal/thread"
)

// deadlineDays is the time that the admin has to complete a request.
const deadlineDays = 30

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

// RequestDeletion marks a user's account for deletion, and tells the admin.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isFirstRequest, err := account.RequestDeletion(tx, userID, s.Now())
		if err != nil || !isFirstRequest {
			return err
		}
		return account.NotifyAdmin(notification.Outbox{Tx: tx, Now: s.Now()}, userID, "Data deletion request",
			fmt.Sprintf("has asked for their data to be deleted. You have %d days.\n\nSee: wfsquad admin deletions list", deadlineDays))
	})
}

// CancelDeletion withdraws a user's request.
func (s *Service) CancelDeletion(ctx context.Context, userID uuid.UUID) error {
	return account.CancelDeletion(s.DB.WithContext(ctx), userID)
}

// ListRequests returns the pending deletions, oldest first.
func (s *Service) ListRequests(ctx context.Context) ([]Request, error) {
	return database.FindRows[Request](s.DB.WithContext(ctx).Raw(`
		SELECT *, ? - extract(day FROM ? - deletion_requested_at)::integer AS days_left
		FROM users WHERE deletion_requested_at IS NOT NULL ORDER BY deletion_requested_at`, deadlineDays, s.Now()))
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
		if err := thread.AnonymizeAuthor(tx, user.ID); err != nil {
			return err
		}
		return account.DeleteUser(tx, user.ID)
	})
}
