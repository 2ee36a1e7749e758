package httpapi

import (
	"context"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/squad"
)

// CreateChild handles POST /children.
func (h *Handlers) CreateChild(ctx context.Context, request api.CreateChildRequestObject) (api.CreateChildResponseObject, error) {
	child, err := h.Squads.CreateChild(ctx, getCaller(ctx).UserID, toChildInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateChild200JSONResponse(toChild(child)), nil
}

// UpdateChild handles PUT /children/{id}.
func (h *Handlers) UpdateChild(ctx context.Context, request api.UpdateChildRequestObject) (api.UpdateChildResponseObject, error) {
	child, err := h.Squads.UpdateChild(ctx, getCaller(ctx).UserID, request.ID, toChildInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateChild200JSONResponse(toChild(child)), nil
}

// DeleteChild handles DELETE /children/{id}.
func (h *Handlers) DeleteChild(ctx context.Context, request api.DeleteChildRequestObject) (api.DeleteChildResponseObject, error) {
	return api.DeleteChild204Response{}, h.Squads.DeleteChild(ctx, getCaller(ctx).UserID, request.ID)
}

func toChildInput(body api.ChildRequest) squad.ChildInput {
	return squad.ChildInput{Name: body.Name, BirthYear: body.BirthYear, SquadIDs: body.SquadIds}
}

func toChild(child squad.Child) api.Child {
	return api.Child{ID: child.ID, Name: child.Name, BirthYear: child.BirthYear, SquadIds: append([]uuid.UUID{}, child.SquadIDs...)}
}
