package account

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// RequestDeletion marks the account for deletion. A repeat keeps the time of the first request.
func RequestDeletion(tx *gorm.DB, userID uuid.UUID, now time.Time) (isFirstRequest bool, err error) {
	result := tx.Model(&model.User{ID: userID}).Where("deletion_requested_at IS NULL").Update("deletion_requested_at", now)
	return result.RowsAffected > 0, database.WrapError("mark user for deletion", result)
}

// CancelDeletion removes the mark of RequestDeletion.
func CancelDeletion(tx *gorm.DB, userID uuid.UUID) error {
	return updateUser(tx, userID, map[string]any{"deletion_requested_at": nil})
}

// DeleteUser deletes a user. Foreign keys then delete or anonymise every row that refers to them.
func DeleteUser(tx *gorm.DB, userID uuid.UUID) error {
	return database.WrapError("delete user", tx.Delete(&model.User{ID: userID}))
}
