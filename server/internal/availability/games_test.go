package availability_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/testkit"
)

func listGames(t *testing.T, env *testkit.Environment, user testkit.User) []availability.Game {
	games, err := env.Availability.ListGames(t.Context(), user.ID)
	require.NoError(t, err)
	return games
}

func TestListGames_ListsOwnFixturesSoonestFirst(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	games := listGames(t, env, env.CreatePlayer("Joan", "Ash"))

	require.Len(t, games, 2)
	assert.Equal(t, []string{"Birch", "Cedar"}, []string{games[0].AwaySquadName, games[1].HomeSquadName})
}

func TestListGames_KeepsGameForTwoHoursAfterKickOff(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	for now, expectedCount := range map[string]int{"2027-04-03 10:59": 2, "2027-04-03 11:00": 1} {
		env.Clock.Set(env.ParseTime(now))

		assert.Len(t, listGames(t, env, player), expectedCount, now)
	}
}

func TestListGames_ReturnsChangeToCachedFixture(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	listGames(t, env, player)

	env.UpdateAshBirchFixture("--venue", "Oak Park")

	assert.Equal(t, "Oak Park", listGames(t, env, player)[0].Venue)
}

func TestListGames_ListsFixtureOnceForMemberOfBothSquads(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.MustRunAdmin("squads", "update", "Birch", "--club", "Ash")
	player := env.CreatePlayer("Joan", "Ash")
	env.MustRunAdmin("squads", "add-member", "Birch", player.Email)

	assert.Len(t, listGames(t, env, player), 3)
}
