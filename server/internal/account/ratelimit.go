package account

import (
	"context"
	"time"

	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
)

// rateLimit allows maxAttempts per subject in a fixed window.
type rateLimit struct {
	name        string
	maxAttempts int
	window      time.Duration
}

// The per-IP limits are loose because a clubhouse shares one address.
var (
	loginEmailLimit     = rateLimit{name: "login-email", maxAttempts: 10, window: 15 * time.Minute}
	loginIPLimit        = rateLimit{name: "login-ip", maxAttempts: 300, window: 15 * time.Minute}
	signUpIPLimit       = rateLimit{name: "signup-ip", maxAttempts: 300, window: 15 * time.Minute}
	codeEmailLimit      = rateLimit{name: "code-email", maxAttempts: 5, window: 15 * time.Minute}
	codeEmailDailyLimit = rateLimit{name: "code-email-daily", maxAttempts: 20, window: 24 * time.Hour}
	codeIPLimit         = rateLimit{name: "code-ip", maxAttempts: 200, window: 15 * time.Minute}
)

var errRateLimited = apperror.New(apperror.KindRateLimited, "rate_limited", "too many attempts; retry later")

// rateLimitCounter applies a limit to one email or IP address.
type rateLimitCounter struct {
	limit   rateLimit
	subject string
}

const incrementCounterSQL = `
	INSERT INTO rate_limit_counters AS c (attempt_count, key_hmac, expires_at) VALUES (1, @key, @expiresAt)
	ON CONFLICT (key_hmac) DO UPDATE SET
		attempt_count = CASE WHEN c.expires_at <= @now THEN 1 ELSE c.attempt_count + 1 END,
		expires_at = CASE WHEN c.expires_at <= @now THEN excluded.expires_at ELSE c.expires_at END
	RETURNING attempt_count`

// incrementAttemptCounters increments every counter, or none when one is at its limit. It runs before the
// attempt, so concurrent requests cannot exceed a limit.
func (s *Service) incrementAttemptCounters(ctx context.Context, counters ...rateLimitCounter) error {
	now := s.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, counter := range counters {
			var attemptCount int
			result := tx.Raw(incrementCounterSQL, map[string]any{
				"key":       s.computeHMAC(counter.limit.name, counter.subject),
				"now":       now,
				"expiresAt": now.Add(counter.limit.window),
			}).Scan(&attemptCount)
			if err := database.WrapError("increment rate limit counter", result); err != nil {
				return err
			}
			if attemptCount > counter.limit.maxAttempts {
				return errRateLimited
			}
		}
		return nil
	})
}

// decrementAttemptCounters reverses incrementAttemptCounters, for limits that apply to failures only.
func (s *Service) decrementAttemptCounters(ctx context.Context, counters ...rateLimitCounter) error {
	for _, counter := range counters {
		result := s.DB.WithContext(ctx).Exec(
			"UPDATE rate_limit_counters SET attempt_count = attempt_count - 1 WHERE key_hmac = ? AND attempt_count > 0",
			s.computeHMAC(counter.limit.name, counter.subject))
		if err := database.WrapError("decrement rate limit counter", result); err != nil {
			return err
		}
	}
	return nil
}
