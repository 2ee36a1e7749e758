package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

// GetUser returns the user with userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return GetUser(s.DB.WithContext(ctx), userID)
}

// GetUser returns the user with userID.
func GetUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return database.TakeRow[model.User](tx.Where("id = ?", userID), ErrUnauthenticated)
}

// GetUserByEmail returns the user with an email. Its error quotes the email, so it is for admin commands only.
func GetUserByEmail(tx *gorm.DB, rawEmail string) (model.User, error) {
	email, err := validation.ParseEmail(rawEmail)
	if err != nil {
		return model.User{}, err
	}
	return database.TakeRow[model.User](tx.Where("email = ?", email),
		apperror.NewNotFound("no account has email %q", email))
}

// GetVerifiedUserByEmail is GetUserByEmail for a user who must have confirmed the email.
func GetVerifiedUserByEmail(tx *gorm.DB, rawEmail string) (model.User, error) {
	user, err := GetUserByEmail(tx, rawEmail)
	if err != nil {
		return model.User{}, err
	}
	if user.EmailVerifiedAt == nil {
		return model.User{}, apperror.New(apperror.KindConflict, "email_not_verified",
			"email %q is not confirmed: its user must enter an email code in the app", user.Email)
	}
	return user, nil
}

func updateUser(tx *gorm.DB, userID uuid.UUID, columns map[string]any) error {
	return database.WrapError("update user", tx.Model(&model.User{ID: userID}).Updates(columns))
}
