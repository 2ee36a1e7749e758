package account

import (
	"context"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

var phonePattern = regexp.MustCompile(`^\+?([ ().-]{0,3}\d){6,15}$`)

// ProfileUpdate holds the fields to change. A nil field keeps its value; an empty Phone removes the number.
type ProfileUpdate struct {
	Name  *string
	Phone *string
}

// GetUser returns the user with userID.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return GetUser(s.DB.WithContext(ctx), userID)
}

// GetUser returns the user with userID.
func GetUser(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	return database.TakeRow[model.User](tx.Where("id = ?", userID), ErrUnauthenticated)
}

// UpdateProfile changes a user's name or phone number.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) error {
	columns := map[string]any{}
	if update.Name != nil {
		name, err := validation.ParseName("name", *update.Name)
		if err != nil {
			return err
		}
		columns["name"] = name
	}
	if update.Phone != nil {
		phone := validation.NormalizeLine(*update.Phone)
		if phone != "" && !phonePattern.MatchString(phone) {
			return apperror.NewInvalid("phone must have 6 to 15 digits")
		}
		columns["phone"] = phone
	}
	return updateUser(s.DB.WithContext(ctx), userID, columns)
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

// RequestDeletion marks the account for deletion. A repeat keeps the time of the first request.
func RequestDeletion(tx *gorm.DB, userID uuid.UUID, now time.Time) (isFirstRequest bool, err error) {
	result := tx.Model(&model.User{ID: userID}).Where("deletion_requested_at IS NULL").Update("deletion_requested_at", now)
	return result.RowsAffected > 0, database.WrapError("mark user for deletion", result)
}

// CancelDeletion removes the mark of RequestDeletion.
func (s *Service) CancelDeletion(ctx context.Context, userID uuid.UUID) error {
	return updateUser(s.DB.WithContext(ctx), userID, map[string]any{"deletion_requested_at": nil})
}

// DeleteUser deletes a user. Foreign keys then delete or anonymise every row that refers to them.
func DeleteUser(tx *gorm.DB, userID uuid.UUID) error {
	return database.WrapError("delete user", tx.Delete(&model.User{ID: userID}))
}
