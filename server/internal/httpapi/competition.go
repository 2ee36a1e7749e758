package httpapi

import (
	"context"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/model"
)

// ListClubs handles GET /clubs.
func (h *Handlers) ListClubs(ctx context.Context, _ api.ListClubsRequestObject) (api.ListClubsResponseObject, error) {
	clubs, err := h.Competition.ListClubs(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListClubs200JSONResponse(mapSlice(clubs, toClub)), nil
}

// ListClubSquads handles GET /clubs/{id}/squads.
func (h *Handlers) ListClubSquads(ctx context.Context, request api.ListClubSquadsRequestObject) (api.ListClubSquadsResponseObject, error) {
	squads, err := h.Competition.ListClubSquads(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListClubSquads200JSONResponse(mapSlice(squads, toClubSquad)), nil
}

// ListGrades handles GET /grades.
func (h *Handlers) ListGrades(ctx context.Context, _ api.ListGradesRequestObject) (api.ListGradesResponseObject, error) {
	grades, err := h.Competition.ListGrades(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListGrades200JSONResponse(mapSlice(grades, toGrade)), nil
}

// ListFixtures handles GET /fixtures.
func (h *Handlers) ListFixtures(ctx context.Context, request api.ListFixturesRequestObject) (api.ListFixturesResponseObject, error) {
	fixtures, err := h.Competition.ListFixtures(ctx, request.Params.GradeID)
	if err != nil {
		return nil, err
	}
	return api.ListFixtures200JSONResponse(mapSlice(fixtures, h.toFixture)), nil
}

// GetFixture handles GET /fixtures/{id}.
func (h *Handlers) GetFixture(ctx context.Context, request api.GetFixtureRequestObject) (api.GetFixtureResponseObject, error) {
	fixture, err := h.Competition.GetFixture(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	events, err := h.Referee.ListTimeline(ctx, fixture.Fixture)
	if err != nil {
		return nil, err
	}
	response := h.toFixture(fixture)
	response.Timeline = new(mapSlice(events, toTimelineEvent))
	return api.GetFixture200JSONResponse(response), nil
}

// GetLadder handles GET /ladder.
func (h *Handlers) GetLadder(ctx context.Context, request api.GetLadderRequestObject) (api.GetLadderResponseObject, error) {
	rows, err := h.Competition.GetLadder(ctx, request.Params.GradeID)
	if err != nil {
		return nil, err
	}
	return api.GetLadder200JSONResponse(mapSlice(rows, toLadderRow)), nil
}

func toClub(club model.Club) api.Club {
	return api.Club{ID: club.ID, Name: club.Name, CrestIndex: club.CrestIndex}
}

func toGrade(grade model.Grade) api.Grade {
	return api.Grade{
		ID:                        grade.ID,
		Name:                      grade.Name,
		Season:                    grade.Season,
		HalfLengthMinutes:         grade.HalfLengthMinutes,
		PlayersPerSide:            grade.PlayersPerSide,
		TemporaryDismissalMinutes: omitZero(grade.TemporaryDismissalMinutes),
	}
}

func (h *Handlers) toFixture(fixture competition.Fixture) api.Fixture {
	return api.Fixture{
		ID:          fixture.ID,
		GradeID:     fixture.GradeID,
		GradeName:   fixture.GradeName,
		Round:       fixture.Round,
		FinalsName:  omitZero(fixture.FinalsName),
		StartsAt:    h.toLocalTime(fixture.StartsAt),
		Venue:       fixture.Venue,
		Address:     omitZero(fixture.Address),
		RefereeName: omitZero(fixture.RefereeName),
		Status:      api.FixtureStatus(fixture.Status),
		HomeSquad:   api.SquadSummary{ID: fixture.HomeSquadID, Name: fixture.HomeSquadName, CrestIndex: fixture.HomeCrestIndex},
		AwaySquad:   api.SquadSummary{ID: fixture.AwaySquadID, Name: fixture.AwaySquadName, CrestIndex: fixture.AwayCrestIndex},
		HomeScore:   fixture.HomeScore,
		AwayScore:   fixture.AwayScore,
		Clock:       h.toLiveClock(fixture.Fixture),
		UpdatedAt:   h.toLocalTime(fixture.UpdatedAt),
	}
}

func toLadderRow(row competition.LadderRow) api.LadderRow {
	return api.LadderRow{
		Position:  row.Position,
		SquadID:   row.SquadID,
		SquadName: row.SquadName,
		Played:    row.Played,
		Won:       row.Won,
		Drawn:     row.Drawn,
		Lost:      row.Lost,
		Gf:        row.GoalsFor,
		Ga:        row.GoalsAgainst,
		Gd:        row.GoalDifference,
		Points:    row.Points,
	}
}

func toClubSquad(row competition.Squad) api.ClubSquad {
	return api.ClubSquad{ID: row.ID, Name: row.Name, CrestIndex: row.CrestIndex, GradeName: row.GradeName, Season: row.Season}
}
