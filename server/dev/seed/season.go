package seed

import (
	"bytes"
	"context"
	"time"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
)

const (
	currentRound = 8
	daysPerRound = 7
	maxGoals     = 4
)

// The fixtures of the main grade's current round, by their index in the round.
const (
	startedFixtureIndex = iota
	finishedFixtureIndex
	laterFixtureIndex
	postponedFixtureIndex
)

var kickOffsFromNow = map[int]time.Duration{
	startedFixtureIndex:   -5 * time.Minute,
	finishedFixtureIndex:  -65 * time.Minute,
	laterFixtureIndex:     55 * time.Minute,
	postponedFixtureIndex: 55 * time.Minute,
}

// importSeason imports a double round robin for each grade, played up to currentRound.
func (s *seeder) importSeason(ctx context.Context) error {
	for _, seedClub := range clubs {
		if _, err := competition.FindOrCreateClub(s.DB, seedClub.getName()); err != nil {
			return err
		}
	}
	var rows []fixturecsv.Row
	for _, seedGrade := range grades {
		for round := 1; round <= 2*(len(clubs)-1); round++ {
			for index := range len(clubs) / 2 {
				rows = append(rows, s.buildRow(seedGrade, round, index))
			}
		}
	}
	var file bytes.Buffer
	if err := fixturecsv.WriteFile(&file, rows); err != nil {
		return err
	}
	_, err := s.admin.Fixtures.ImportFixtures(ctx, &file, fixtureadmin.ImportOptions{Season: s.now.Year()})
	return err
}

func (c club) getName() string {
	return c.locality + " WFC"
}

func (s *seeder) buildRow(seedGrade grade, round, index int) fixturecsv.Row {
	home, away := getPairing(round, index)
	row := fixturecsv.Row{
		Grade: seedGrade.name,
		Round: fixturecsv.Round{Number: round},
		KickOff: fixturecsv.KickOff{
			Date: s.now.AddDate(0, 0, (round-currentRound)*daysPerRound+seedGrade.dayOffset),
			Time: &fixturecsv.TimeOfDay{Hour: seedGrade.firstHour + (round+index+1)%3},
		},
		Home: seedGrade.getSquadName(home), HomeClub: home.getName(),
		Away: seedGrade.getSquadName(away), AwayClub: away.getName(),
		Venue: home.venue, Address: home.address,
	}
	isToday := seedGrade == mainGrade && round == currentRound
	if isToday {
		row.KickOff = fixturecsv.NewKickOff(s.now.Add(kickOffsFromNow[index]), s.Location)
	}
	isRefereed := seedGrade == mainGrade && (index == laterFixtureIndex || (isToday && index != postponedFixtureIndex))
	if round < currentRound && !isRefereed {
		row.Score = &fixturecsv.Score{Home: s.random.IntN(maxGoals + 1), Away: s.random.IntN(maxGoals)}
	}
	if isToday && index == postponedFixtureIndex {
		row.Status = model.FixturePostponed
	}
	if isRefereed {
		row.RefereeEmail = s.logins.Referee.Email
	}
	return row
}

// getPairing uses the circle method: the home club is fixed at index 0 and the others rotate.
func getPairing(round, index int) (home, away club) {
	rotating := clubs[homeClubIndex+1:]
	count := len(rotating)
	home, away = rotating[(round-1+index)%count], rotating[(round-1+count-index)%count]
	if index == 0 {
		home = clubs[homeClubIndex]
	}
	if round%2 == 1 {
		return away, home
	}
	return home, away
}
