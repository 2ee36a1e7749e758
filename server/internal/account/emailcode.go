package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/mail"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

const (
	codeLifetime    = 10 * time.Minute
	codeValueCount  = 1_000_000
	maxCodeAttempts = 5

	codeEmailBody = `Your Walking Football Squad code is %s

Type it into the app within 10 minutes. If you didn't ask for a code, you can ignore this email.
`
)

var (
	errInvalidCode     = apperror.New(apperror.KindUnauthenticated, "invalid_code", "code is wrong, used or expired")
	errMailUnavailable = apperror.New(apperror.KindUnavailable, "mail_unavailable", "the email could not be sent")
)

// SendEmailCode emails a new code, which replaces any earlier one. It does not look for an account.
func (s *Service) SendEmailCode(ctx context.Context, rawEmail, clientIP string) error {
	email, err := validation.ParseEmail(rawEmail)
	if err != nil {
		return err
	}
	err = s.incrementAttemptCounters(ctx, rateLimitCounter{codeEmailLimit, email},
		rateLimitCounter{codeEmailDailyLimit, email}, rateLimitCounter{codeIPLimit, clientIP})
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate email code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)

	result := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.EmailCode{
		EmailHMAC: s.computeHMAC("email", email),
		CodeHMAC:  s.computeHMAC("code", email, code),
		ExpiresAt: s.Now().Add(codeLifetime),
	})
	if err := database.WrapError("store email code", result); err != nil {
		return err
	}
	err = s.Mailer.Send(ctx, mail.Message{
		To:      email,
		Subject: "Your Walking Football Squad code",
		Body:    fmt.Sprintf(codeEmailBody, code),
	})
	if err != nil {
		return fmt.Errorf("%w: %w", errMailUnavailable, err)
	}
	return nil
}

// VerifyEmailCode confirms an email and signs its user in, creating the account if there is none.
// callerUserID is the user whose token came with the request, or uuid.Nil.
func (s *Service) VerifyEmailCode(ctx context.Context, rawEmail, code string, callerUserID uuid.UUID) (SignIn, error) {
	email, err := validation.ParseEmail(rawEmail)
	if err != nil {
		return SignIn{}, err
	}
	// The attempt is counted outside the transaction, which rolls back on a wrong code.
	if err := s.countCodeAttempt(ctx, email); err != nil {
		return SignIn{}, err
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (SignIn, error) {
		result := tx.Delete(&model.EmailCode{}, "email_hmac = ? AND code_hmac = ?",
			s.computeHMAC("email", email), s.computeHMAC("code", email, code))
		if err := database.RequireAffectedRow("delete email code", result, errInvalidCode); err != nil {
			return SignIn{}, err
		}
		return s.signInVerifiedEmail(tx, email, callerUserID)
	})
}

func (s *Service) countCodeAttempt(ctx context.Context, email string) error {
	result := s.DB.WithContext(ctx).Model(&model.EmailCode{}).
		Where("email_hmac = ? AND expires_at > ?", s.computeHMAC("email", email), s.Now()).
		Where("attempt_count < ?", maxCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	return database.RequireAffectedRow("count code attempt", result, errInvalidCode)
}

func (s *Service) signInVerifiedEmail(tx *gorm.DB, email string, callerUserID uuid.UUID) (SignIn, error) {
	now := s.Now()
	var user model.User
	result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where(model.User{Email: email}).
		Attrs(model.User{ID: uuid.New(), EmailVerifiedAt: &now, CreatedAt: now}).
		FirstOrCreate(&user)
	if err := database.WrapError("select or insert user", result); err != nil {
		return SignIn{}, err
	}

	// Anyone can sign up with any email, so an unverified account's credentials are trusted only
	// when the caller holds both its token and the code.
	mustReset := user.EmailVerifiedAt == nil && user.ID != callerUserID
	if mustReset {
		if err := s.resetCredentials(tx, user.ID); err != nil {
			return SignIn{}, err
		}
	}
	if user.EmailVerifiedAt == nil {
		if err := updateUser(tx, user.ID, map[string]any{"email_verified_at": now}); err != nil {
			return SignIn{}, err
		}
	}
	signIn, err := s.createSession(tx, user.ID)
	signIn.CredentialsReset = mustReset
	return signIn, err
}

func (s *Service) resetCredentials(tx *gorm.DB, userID uuid.UUID) error {
	if err := updateUser(tx, userID, map[string]any{"password_hash": "", "phone": "", "deletion_requested_at": nil}); err != nil {
		return err
	}
	if err := database.WrapError("delete sessions", tx.Delete(&model.Session{}, "user_id = ?", userID)); err != nil {
		return err
	}
	return s.OnCredentialsReset(tx, userID)
}
