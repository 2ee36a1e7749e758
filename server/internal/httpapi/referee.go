package httpapi

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/referee"
)

// ListRefereeMatches handles GET /referee/matches.
func (h *Handlers) ListRefereeMatches(ctx context.Context, _ api.ListRefereeMatchesRequestObject) (api.ListRefereeMatchesResponseObject, error) {
	fixtures, err := h.Referee.ListAssignments(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.ListRefereeMatches200JSONResponse(mapSlice(fixtures, h.toFixture)), nil
}

// DownloadMatch handles GET /referee/matches/{id}.
func (h *Handlers) DownloadMatch(ctx context.Context, request api.DownloadMatchRequestObject) (api.DownloadMatchResponseObject, error) {
	download, err := h.Referee.DownloadMatch(ctx, getCaller(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.DownloadMatch200JSONResponse{
		Fixture:                   h.toFixture(download.Fixture),
		HalfLengthMinutes:         download.Grade.HalfLengthMinutes,
		TemporaryDismissalMinutes: omitZero(download.Grade.TemporaryDismissalMinutes),
		IsClosed:                  download.Fixture.IsClosedToReferee(),
		HomeRoster:                mapSlice(download.Rosters[download.Fixture.HomeSquadID], toRosterPlayer),
		AwayRoster:                mapSlice(download.Rosters[download.Fixture.AwaySquadID], toRosterPlayer),
		Events:                    mapSlice(download.Events, h.toMatchEvent),
	}, nil
}

// UploadMatchEvents handles POST /referee/events.
func (h *Handlers) UploadMatchEvents(ctx context.Context, request api.UploadMatchEventsRequestObject) (api.UploadMatchEventsResponseObject, error) {
	fixture, err := h.Referee.UploadEvents(ctx, getCaller(ctx).UserID, referee.Batch{
		FixtureID:       request.Body.FixtureID,
		FixtureStartsAt: request.Body.FixtureStartsAt,
		Events:          mapSlice(request.Body.Events, toStoredEvent),
	})
	if err != nil {
		return nil, err
	}
	return api.UploadMatchEvents200JSONResponse(h.toFixture(fixture)), nil
}

func toRosterPlayer(player referee.Player) api.RosterPlayer {
	return api.RosterPlayer{Person: toPerson(player.RosterEntry), Selected: player.Selected}
}

func toStoredEvent(event api.MatchEvent) model.MatchEvent {
	stored := model.MatchEvent{
		ID:            event.ID,
		Sequence:      event.Sequence,
		Type:          model.MatchEventType(event.Type),
		ClockSeconds:  event.ClockSeconds,
		DeviceTime:    event.DeviceTime,
		Team:          model.Team(getValueOrZero(event.Team)),
		CardColour:    string(getValueOrZero(event.CardColour)),
		PlayerLabel:   getValueOrZero(event.PlayerLabel),
		TargetEventID: event.TargetEventID,
	}
	if event.Player != nil {
		stored.PlayerKind = model.PersonKind(event.Player.Kind)
		stored.PersonColumns = model.PersonRef{Kind: stored.PlayerKind, ID: event.Player.ID}.ToColumns()
	}
	return stored
}

func (h *Handlers) toMatchEvent(event model.MatchEvent) api.MatchEvent {
	return api.MatchEvent{
		ID:            event.ID,
		Sequence:      event.Sequence,
		Type:          api.MatchEventType(event.Type),
		ClockSeconds:  event.ClockSeconds,
		DeviceTime:    h.toLocalTime(event.DeviceTime),
		Team:          omitZero(api.Team(event.Team)),
		CardColour:    omitZero(api.CardColour(event.CardColour)),
		PlayerLabel:   omitZero(event.PlayerLabel),
		TargetEventID: event.TargetEventID,
		Player: mapPointer(cmp.Or(event.UserID, event.ChildID), func(personID uuid.UUID) api.PersonRef {
			return api.PersonRef{Kind: api.PersonKind(event.PlayerKind), ID: personID}
		}),
	}
}

func toTimelineEvent(event model.MatchEvent) api.TimelineEvent {
	return api.TimelineEvent{
		ID:           event.ID,
		Team:         api.Team(event.Team),
		ClockSeconds: event.ClockSeconds,
		CardColour:   omitZero(api.CardColour(event.CardColour)),
		PlayerLabel:  omitZero(event.PlayerLabel),
	}
}

func (h *Handlers) toLiveClock(fixture model.Fixture) *api.LiveClock {
	if fixture.Status != model.FixtureLive {
		return nil
	}
	return &api.LiveClock{
		Seconds:      fixture.ClockSeconds,
		RunningSince: mapPointer(fixture.ClockRunningSince, h.toLocalTime),
		IsHalfTime:   fixture.IsHalfTime,
	}
}
