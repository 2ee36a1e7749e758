// Package account owns users, sessions, passwords and email codes.
package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/mail"
)

// Service signs users in and edits their profiles.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Mailer mail.Sender
	Secret []byte
	// OnCredentialsReset runs in the transaction that resets an unverified account.
	OnCredentialsReset func(tx *gorm.DB, userID uuid.UUID) error
}

// DeleteExpiredRows removes expired sessions, email codes and rate limit counters.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	for _, table := range []string{"sessions", "email_codes", "rate_limit_counters"} {
		result := s.DB.WithContext(ctx).Table(table).Where("expires_at <= ?", s.Now()).Delete(nil)
		if err := database.WrapError("delete expired "+table, result); err != nil {
			return err
		}
	}
	return nil
}

// computeHMAC separates parts with NUL, which no JWT signing input contains.
func (s *Service) computeHMAC(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}
