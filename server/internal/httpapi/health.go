package httpapi

import (
	"context"
	"fmt"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/apperror"
)

var errDatabaseUnavailable = apperror.New(apperror.KindUnavailable, "database_unavailable", "PostgreSQL is unreachable")

// GetHealth handles GET /healthz.
func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness handles GET /readyz.
func (h *Handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnavailable, err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
