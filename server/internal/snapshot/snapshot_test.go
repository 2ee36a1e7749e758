package snapshot_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/snapshot"
	"walkingfootballsquad.org/server/internal/testkit"
)

func getSnapshot(t *testing.T, env *testkit.Environment, user testkit.User) snapshot.Snapshot {
	result, err := env.Snapshots.GetSnapshot(t.Context(), user.ID)
	require.NoError(t, err)
	return result
}

func TestGetSnapshot_ListsGameOfParentAndChildOnce(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	parent := env.CreateChild(env.CreatePlayer("Joan", "Ash"), "Ruby", "Ash")

	assert.Len(t, getSnapshot(t, env, parent).Games, 2)
}

func TestGetSnapshot_NamesBothSquadsOfRefereedMatch(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	assert.Equal(t, "Ash v Birch", getSnapshot(t, env, env.CreateReferee("Helen")).RefereedMatches[0].Opponent)
}

func TestGetSnapshot_OmitsPostponedOrCancelledFixture(t *testing.T) {
	for _, status := range []string{"postponed", "cancelled"} {
		env := testkit.NewSeasonEnvironment(t)
		env.UpdateAshBirchFixture("--status", status)

		games := getSnapshot(t, env, env.CreatePlayer("Joan", "Ash")).Games

		require.Len(t, games, 1, status)
		assert.Equal(t, "Cedar", games[0].Opponent)
	}
}
