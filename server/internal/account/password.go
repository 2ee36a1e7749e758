package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's input limit, which it does not check on compare.
	maxPasswordBytes = 72
	// dummyHash is compared when no hash is stored, so that response time reveals no account.
	dummyHash = "$2a$10$N9qo8uLOickgx2ZMRZoMyeIjZAgcfl7p92ldGxad68LJZdL17lhWy"
)

var (
	errEmailTaken         = apperror.New(apperror.KindConflict, "email_taken", "email already has an account")
	errInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials",
		"email and password do not match")
)

// Credentials is a password sign-in attempt from ClientIP.
type Credentials struct {
	Email    string
	Password string
	ClientIP string
}

// SignUp creates an unverified account and signs it in.
func (s *Service) SignUp(ctx context.Context, credentials Credentials, name string) (SignIn, error) {
	user := model.User{ID: uuid.New(), CreatedAt: s.Now()}
	var err error
	if user.Email, err = validation.ParseEmail(credentials.Email); err != nil {
		return SignIn{}, err
	}
	if user.Name, err = validation.ParseName("name", name); err != nil {
		return SignIn{}, err
	}
	if err := s.incrementAttemptCounters(ctx, rateLimitCounter{signUpIPLimit, credentials.ClientIP}); err != nil {
		return SignIn{}, err
	}
	if user.PasswordHash, err = hashPassword(credentials.Password); err != nil {
		return SignIn{}, err
	}

	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (SignIn, error) {
		err := database.WrapError("insert user", tx.Create(&user))
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return SignIn{}, errEmailTaken
		}
		if err != nil {
			return SignIn{}, err
		}
		return s.createSession(tx, user.ID)
	})
}

// LogIn signs in with a password. An unknown email and a wrong password give the same error.
func (s *Service) LogIn(ctx context.Context, credentials Credentials) (SignIn, error) {
	email, err := validation.ParseEmail(credentials.Email)
	if err != nil {
		return SignIn{}, err
	}
	counters := []rateLimitCounter{{loginEmailLimit, email}, {loginIPLimit, credentials.ClientIP}}
	if err := s.incrementAttemptCounters(ctx, counters...); err != nil {
		return SignIn{}, err
	}
	var user model.User
	if err := database.WrapError("select user", s.DB.WithContext(ctx).Find(&user, "email = ?", email)); err != nil {
		return SignIn{}, err
	}
	if !isPasswordCorrect(user.PasswordHash, credentials.Password) {
		return SignIn{}, errInvalidCredentials
	}
	if err := s.decrementAttemptCounters(ctx, counters...); err != nil {
		return SignIn{}, err
	}

	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (SignIn, error) {
		// A password that was replaced during the comparison must not create a session.
		unchangedUser := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash)
		if _, err := database.TakeRow[model.User](unchangedUser, errInvalidCredentials); err != nil {
			return SignIn{}, err
		}
		return s.createSession(tx, user.ID)
	})
}

// SetPassword replaces the password of the session's user and revokes their other sessions.
func (s *Service) SetPassword(ctx context.Context, session model.Session, password string) error {
	passwordHash, err := hashPassword(password)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := updateUser(tx, session.UserID, map[string]any{"password_hash": passwordHash}); err != nil {
			return err
		}
		// A session that was revoked during the hashing must not set a password.
		if _, err := database.TakeRow[model.Session](tx.Where("id = ?", session.ID), ErrUnauthenticated); err != nil {
			return err
		}
		return database.WrapError("delete other sessions",
			tx.Delete(&model.Session{}, "user_id = ? AND id <> ?", session.UserID, session.ID))
	})
}

func hashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes || strings.ContainsRune(password, 0) {
		return "", apperror.NewInvalid("password must have at least %d characters, at most %d bytes and no NUL",
			minPasswordLength, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func isPasswordCorrect(passwordHash, password string) bool {
	err := bcrypt.CompareHashAndPassword([]byte(cmp.Or(passwordHash, dummyHash)), []byte(password))
	return err == nil && passwordHash != "" && len(password) <= maxPasswordBytes
}
