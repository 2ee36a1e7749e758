package availability_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/testkit"
)

func listAshMembers(t *testing.T, env *testkit.Environment, viewer testkit.User) map[string]availability.Member {
	result, err := env.Availability.GetSquadAvailability(t.Context(), viewer.ID, env.FindSquad("Ash").ID, uuid.Nil)
	require.NoError(t, err)
	members := map[string]availability.Member{}
	for _, member := range result.Members {
		members[member.PersonName] = member
	}
	return members
}

func TestGetSquadAvailability_HidesOtherChildrenFromNonPlayingParent(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreateChild(env.CreatePlayer("Margaret", "Ash"), "Ruby", "Ash")
	parent := env.CreateChild(env.CreateClubMember("Priya", "Ash"), "Arjun", "Ash")

	members := listAshMembers(t, env, parent)

	assert.Equal(t, []string{"Arjun", "Junior player", "Margaret"}, slices.Sorted(maps.Keys(members)))
}

func TestGetSquadAvailability_ShowsParentPhoneToConvenorOnly(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	parent := env.CreateChild(env.CreateClubMember("Priya", "Ash"), "Arjun", "Ash")
	require.NoError(t, env.Accounts.UpdateProfile(t.Context(), parent.ID, account.ProfileUpdate{Phone: new("02 5550 1000")}))

	asConvenor := listAshMembers(t, env, env.CreateConvenor("Margaret", "Ash"))
	asPlayer := listAshMembers(t, env, env.CreatePlayer("Joan", "Ash"))

	assert.Equal(t, "02 5550 1000", asConvenor["Arjun"].Phone)
	assert.Empty(t, asPlayer["Arjun"].Phone)
}

func TestSetSelection_KeepsTheAnswer(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	env.SetAnswer(player, env.FindFixture("Ash", "Birch").ID, model.AnswerMaybe)

	env.SetAshSelection(env.CreateConvenor("Margaret", "Ash"), player, true)

	assert.Equal(t, model.AnswerMaybe, *listAshMembers(t, env, player)["Joan"].Answer)
}

func TestSetAnswer_KeepsTheSelection(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	player := env.CreatePlayer("Joan", "Ash")
	env.SetAshSelection(env.CreateConvenor("Margaret", "Ash"), player, true)

	env.SetAnswer(player, env.FindFixture("Ash", "Birch").ID, model.AnswerNo)

	assert.True(t, listAshMembers(t, env, player)["Joan"].Selected)
}

func TestGetSquadAvailability_RefusesUnknownSquad(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	_, err := env.Availability.GetSquadAvailability(t.Context(), env.CreatePlayer("Joan", "Ash").ID, uuid.New(), uuid.Nil)

	testkit.RequireErrorCode(t, "forbidden", err)
}
