package account

import (
	"context"
	"regexp"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/validation"
)

var phonePattern = regexp.MustCompile(`^\+?([ ().-]{0,3}\d){6,15}$`)

// ProfileUpdate holds the fields to change. A nil field keeps its value; an empty Phone removes the number.
type ProfileUpdate struct {
	Name  *string
	Phone *string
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
