package httpapi

import (
	"context"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/model"
)

// RegisterPushToken handles PUT /me/push-token.
func (h *Handlers) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	return api.RegisterPushToken204Response{}, h.Notifications.RegisterPushToken(ctx, getCaller(ctx).ID, request.Body.Token)
}

// SetNotificationSettings handles PUT /me/notification-settings.
func (h *Handlers) SetNotificationSettings(ctx context.Context, request api.SetNotificationSettingsRequestObject) (api.SetNotificationSettingsResponseObject, error) {
	return api.SetNotificationSettings204Response{}, h.Notifications.SetSettings(ctx, model.NotificationSettings{
		UserID: getCaller(ctx).UserID, RemindersEnabled: request.Body.RemindersEnabled, MutedSquadIDs: request.Body.MutedSquadIds,
	})
}

// RemindSquad handles POST /squads/{id}/reminders.
func (h *Handlers) RemindSquad(ctx context.Context, request api.RemindSquadRequestObject) (api.RemindSquadResponseObject, error) {
	return api.RemindSquad204Response{}, h.Availability.RemindSquad(ctx, getCaller(ctx).UserID, request.ID, request.Body.FixtureID)
}
