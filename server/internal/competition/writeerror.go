package competition

import (
	"errors"

	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
)

// translateWriteError turns a constraint violation into a refusal. subject names the row, and
// dependents names what can still refer to it.
func translateWriteError(result *gorm.DB, subject, dependents string) error {
	switch {
	case errors.Is(result.Error, gorm.ErrDuplicatedKey):
		return apperror.New(apperror.KindConflict, "name_taken", "%s already exists", subject)
	case errors.Is(result.Error, gorm.ErrForeignKeyViolated):
		return apperror.New(apperror.KindConflict, "in_use", "%s cannot be deleted while it has %s", subject, dependents)
	}
	return database.WrapError("write "+subject, result)
}
