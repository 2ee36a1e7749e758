package httpapi

import (
	"context"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/model"
)

// ListMyGames handles GET /me/games.
func (h *Handlers) ListMyGames(ctx context.Context, _ api.ListMyGamesRequestObject) (api.ListMyGamesResponseObject, error) {
	games, err := h.Availability.ListGames(ctx, getCaller(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return api.ListMyGames200JSONResponse(mapSlice(games, h.toGame)), nil
}

// SetAvailability handles PUT /availability.
func (h *Handlers) SetAvailability(ctx context.Context, request api.SetAvailabilityRequestObject) (api.SetAvailabilityResponseObject, error) {
	body := request.Body
	person := model.PersonRef{Kind: model.PersonKind(body.PersonKind), ID: body.PersonID}
	stored, err := h.Availability.SetAnswer(ctx, getCaller(ctx).UserID, availability.AnswerInput{
		FixtureID:       body.FixtureID,
		Person:          person,
		Answer:          model.Answer(body.Answer),
		AnsweredAt:      body.AnsweredAt,
		SentAt:          body.SentAt,
		FixtureStartsAt: body.FixtureStartsAt,
	})
	if err != nil {
		return nil, err
	}
	return api.SetAvailability200JSONResponse(h.toAvailability(stored, person)), nil
}

// GetSquad handles GET /squads/{id}.
func (h *Handlers) GetSquad(ctx context.Context, request api.GetSquadRequestObject) (api.GetSquadResponseObject, error) {
	result, err := h.Availability.GetSquadAvailability(ctx, getCaller(ctx).UserID, request.ID, getValueOrZero(request.Params.FixtureID))
	if err != nil {
		return nil, err
	}
	toSquadFixture := func(fixture competition.Fixture) api.SquadFixture {
		return api.SquadFixture{
			ID:           fixture.ID,
			StartsAt:     h.toLocalTime(fixture.StartsAt),
			Status:       api.FixtureStatus(fixture.Status),
			OpponentName: fixture.GetOpponentName(request.ID),
		}
	}
	return api.GetSquad200JSONResponse{
		ID:               request.ID,
		Name:             result.SquadName,
		PlayersPerSide:   result.PlayersPerSide,
		Fixture:          mapPointer(result.Fixture, toSquadFixture),
		UpcomingFixtures: mapSlice(result.UpcomingFixtures, toSquadFixture),
		Members:          mapSlice(result.Members, toSquadMember),
		LastReminderAt:   mapPointer(result.LastReminderAt, h.toLocalTime),
	}, nil
}

// SetSelection handles PUT /selection.
func (h *Handlers) SetSelection(ctx context.Context, request api.SetSelectionRequestObject) (api.SetSelectionResponseObject, error) {
	body := request.Body
	person := model.PersonRef{Kind: model.PersonKind(body.PersonKind), ID: body.PersonID}
	stored, err := h.Availability.SetSelection(ctx, getCaller(ctx).UserID, availability.SelectionInput{
		FixtureID:       body.FixtureID,
		SquadID:         body.SquadID,
		Person:          person,
		Selected:        body.Selected,
		FixtureStartsAt: body.FixtureStartsAt,
	})
	if err != nil {
		return nil, err
	}
	return api.SetSelection200JSONResponse(h.toAvailability(stored, person)), nil
}

func (h *Handlers) toGame(game availability.Game) api.Game {
	return api.Game{
		Fixture:  h.toFixture(game.Fixture),
		SquadID:  game.SquadID,
		Person:   toPerson(game.RosterEntry),
		Answer:   (*api.Answer)(game.Answer),
		Selected: game.Selected,
	}
}

func (h *Handlers) toAvailability(stored model.Availability, person model.PersonRef) api.Availability {
	return api.Availability{
		FixtureID:   stored.FixtureID,
		PersonKind:  api.PersonKind(person.Kind),
		PersonID:    person.ID,
		Answer:      (*api.Answer)(stored.Answer),
		AnsweredAt:  mapPointer(stored.AnsweredAt, h.toLocalTime),
		SetByUserID: stored.SetByUserID,
		Selected:    stored.Selected,
		UpdatedAt:   h.toLocalTime(stored.UpdatedAt),
	}
}

func toSquadMember(member availability.Member) api.SquadMember {
	return api.SquadMember{
		Person:     toPerson(member.RosterEntry),
		IsConvenor: member.IsConvenor,
		Phone:      omitZero(member.Phone),
		Answer:     (*api.Answer)(member.Answer),
		Selected:   member.Selected,
	}
}

func toPerson(entry model.RosterEntry) api.Person {
	return api.Person{Kind: api.PersonKind(entry.PersonKind), ID: entry.PersonID, Name: entry.PersonName}
}
