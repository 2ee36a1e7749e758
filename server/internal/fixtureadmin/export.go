package fixtureadmin

import (
	"context"
	"io"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
)

// ExportFixtures writes the fixtures that filter matches, which must be of one season, in the import format.
func (s *Service) ExportFixtures(ctx context.Context, destination io.Writer, filter competition.GradeFilter) error {
	fixtures, err := s.ListFixtures(ctx, filter)
	if err != nil {
		return err
	}
	if len(fixtures) == 0 {
		return apperror.NewNotFound("no fixture matches --grade %q and --season %d", filter.Name, filter.Season)
	}
	rows := make([]fixturecsv.Row, len(fixtures))
	for index, listed := range fixtures {
		if listed.Season != fixtures[0].Season {
			return apperror.NewInvalid("seasons %d and %d both have fixtures; add --season", fixtures[0].Season, listed.Season)
		}
		fixture := listed.Fixture.Fixture
		rows[index] = fixturecsv.Row{
			Grade:        listed.GradeName,
			Round:        fixturecsv.GetRound(fixture),
			KickOff:      fixturecsv.NewKickOff(fixture.StartsAt, s.Location),
			Home:         listed.HomeSquadName,
			Away:         listed.AwaySquadName,
			HomeClub:     listed.HomeClubName,
			AwayClub:     listed.AwayClubName,
			Venue:        fixture.Venue,
			Address:      fixture.Address,
			Score:        fixturecsv.GetScore(fixture),
			Status:       fixture.Status,
			RefereeEmail: listed.RefereeEmail,
		}
	}
	return fixturecsv.WriteFile(destination, rows)
}
