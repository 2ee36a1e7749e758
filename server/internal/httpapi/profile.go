package httpapi

import (
	"context"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/squad"
)

// GetProfile handles GET /me.
func (h *Handlers) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	user, err := h.loadUser(ctx, getCaller(ctx).UserID)
	return api.GetProfile200JSONResponse(user), err
}

// UpdateProfile handles PATCH /me.
func (h *Handlers) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	userID := getCaller(ctx).UserID
	update := account.ProfileUpdate{Name: request.Body.Name, Phone: request.Body.Phone}
	if err := h.Accounts.UpdateProfile(ctx, userID, update); err != nil {
		return nil, err
	}
	user, err := h.loadUser(ctx, userID)
	return api.UpdateProfile200JSONResponse(user), err
}

// SetPassword handles PUT /me/password.
func (h *Handlers) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	return api.SetPassword204Response{}, h.Accounts.SetPassword(ctx, getCaller(ctx).Session, request.Body.Password)
}

// RequestDeletion handles POST /me/deletion.
func (h *Handlers) RequestDeletion(ctx context.Context, _ api.RequestDeletionRequestObject) (api.RequestDeletionResponseObject, error) {
	return api.RequestDeletion204Response{}, h.Deletions.RequestDeletion(ctx, getCaller(ctx).UserID)
}

// CancelDeletion handles DELETE /me/deletion.
func (h *Handlers) CancelDeletion(ctx context.Context, _ api.CancelDeletionRequestObject) (api.CancelDeletionResponseObject, error) {
	return api.CancelDeletion204Response{}, h.Deletions.CancelDeletion(ctx, getCaller(ctx).UserID)
}

func (h *Handlers) loadUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	user, err := h.Accounts.GetUser(ctx, userID)
	if err != nil {
		return api.User{}, err
	}
	affiliation, err := h.Squads.GetAffiliation(ctx, userID)
	if err != nil {
		return api.User{}, err
	}
	settings, err := h.Notifications.GetSettings(ctx, userID)
	if err != nil {
		return api.User{}, err
	}
	return api.User{
		ID:                   user.ID,
		Email:                user.Email,
		Name:                 user.Name,
		Phone:                omitZero(user.Phone),
		EmailVerified:        user.EmailVerifiedAt != nil,
		HasPassword:          user.PasswordHash != "",
		Roles:                mapSlice(affiliation.Roles, func(role string) api.Role { return api.Role(role) }),
		Membership:           mapPointer(affiliation.Membership, toMembership),
		Squads:               mapSlice(affiliation.Squads, toUserSquad),
		Children:             mapSlice(affiliation.Children, toChild),
		DeletionRequestedAt:  mapPointer(user.DeletionRequestedAt, h.toLocalTime),
		NotificationSettings: api.NotificationSettings{RemindersEnabled: settings.RemindersEnabled, MutedSquadIds: settings.MutedSquadIDs},
	}, nil
}

func toUserSquad(userSquad squad.UserSquad) api.UserSquad {
	return api.UserSquad{
		ID:         userSquad.ID,
		Name:       userSquad.Name,
		CrestIndex: userSquad.CrestIndex,
		GradeID:    userSquad.GradeID,
		GradeName:  userSquad.GradeName,
		Season:     userSquad.Season,
		IsMember:   userSquad.IsMember,
		IsConvenor: userSquad.IsConvenor,
	}
}
