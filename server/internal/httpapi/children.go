package httpapi

import (
	"context"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/squad"
)

// ListClubSquads handles GET /clubs/{id}/squads.
func (h *Handlers) ListClubSquads(ctx context.Context, request api.ListClubSquadsRequestObject) (api.ListClubSquadsResponseObject, error) {
	squads, err := h.Competition.ListClubSquads(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListClubSquads200JSONResponse(mapSlice(squads, toClubSquad)), nil
}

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

func toClubSquad(row competition.Squad) api.ClubSquad {
	return api.ClubSquad{ID: row.ID, Name: row.Name, CrestIndex: row.CrestIndex, GradeName: row.GradeName, Season: row.Season}
}

func toChildInput(body api.ChildRequest) squad.ChildInput {
	return squad.ChildInput{Name: body.Name, BirthYear: body.BirthYear, SquadIDs: body.SquadIds}
}

func toChild(child squad.Child) api.Child {
	return api.Child{ID: child.ID, Name: child.Name, BirthYear: child.BirthYear, SquadIds: append([]uuid.UUID{}, child.SquadIDs...)}
}
