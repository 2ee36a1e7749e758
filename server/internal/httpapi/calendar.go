package httpapi

import (
	"context"
	"strings"

	"walkingfootballsquad.org/server/api"
)

// GetSquadCalendar handles GET /squads/{id}/calendar.ics.
func (h *Handlers) GetSquadCalendar(ctx context.Context, request api.GetSquadCalendarRequestObject) (api.GetSquadCalendarResponseObject, error) {
	feed, err := h.Calendars.BuildFeed(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSquadCalendar200TextCalendarCharsetUTF8Response{Body: strings.NewReader(feed)}, nil
}
