package httpapi

import (
	"context"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/snapshot"
)

// GetSnapshot handles GET /me/snapshot.
func (h *Handlers) GetSnapshot(ctx context.Context, _ api.GetSnapshotRequestObject) (api.GetSnapshotResponseObject, error) {
	result, err := h.Snapshots.GetSnapshot(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	games, refereedMatches := mapSlice(result.Games, h.toSnapshotEntry), mapSlice(result.RefereedMatches, h.toSnapshotEntry)
	return api.GetSnapshot200JSONResponse{
		NextGame:           getFirstItem(games),
		NextRefMatch:       getFirstItem(refereedMatches),
		UpcomingGames:      games,
		UpcomingRefMatches: refereedMatches,
		SavedAt:            h.toLocalTime(result.SavedAt),
	}, nil
}

func (h *Handlers) toSnapshotEntry(entry snapshot.Entry) api.SnapshotEntry {
	return api.SnapshotEntry{FixtureID: entry.FixtureID, StartsAt: h.toLocalTime(entry.StartsAt), Venue: entry.Venue, Opponent: entry.Opponent}
}

func getFirstItem[Item any](items []Item) *Item {
	if len(items) == 0 {
		return nil
	}
	return &items[0]
}
