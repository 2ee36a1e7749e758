package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
)

// Service keeps each user's notification settings and push tokens.
type Service struct {
	DB *gorm.DB
}

// GetSettings returns a user's settings, or the defaults.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (model.NotificationSettings, error) {
	settings := model.NotificationSettings{UserID: userID, RemindersEnabled: true, MutedSquadIDs: []uuid.UUID{}}
	result := s.DB.WithContext(ctx).Find(&settings)
	return settings, database.WrapError("select notification settings", result)
}

// SetSettings replaces a user's settings.
func (s *Service) SetSettings(ctx context.Context, settings model.NotificationSettings) error {
	return database.WrapError("upsert notification settings", s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&settings))
}

// RegisterPushToken makes token the one token of a session, and takes it from any other session.
func (s *Service) RegisterPushToken(ctx context.Context, sessionID uuid.UUID, token string) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.WrapError("delete push token", tx.Delete(&model.PushToken{}, "session_id = ?", sessionID)); err != nil {
			return err
		}
		return database.WrapError("upsert push token",
			tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.PushToken{Token: token, SessionID: sessionID}))
	})
}
