package squad_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
	"walkingfootballsquad.org/server/internal/testkit"
)

func newChildInput(env *testkit.Environment, name, squadName string) squad.ChildInput {
	return squad.ChildInput{Name: name, BirthYear: 2014, SquadIDs: []uuid.UUID{env.FindSquad(squadName).ID}}
}

func TestCreateChild_GivesNonPlayingParentTheSquad(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	parent := env.CreateClubMember("Priya", "Ash")

	env.CreateChild(parent, "Ruby", "Ash")

	expected := []squad.UserSquad{{Squad: env.FindSquad("Ash"), Access: squad.Access{IsMember: false}}}
	assert.Equal(t, expected, getAffiliation(t, env, parent).Squads)
}

func TestCreateChild_RefusesSquadOfAnotherClub(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	_, err := env.Squads.CreateChild(t.Context(), env.CreateClubMember("Priya", "Ash").ID, newChildInput(env, "Ruby", "Birch"))

	testkit.RequireErrorCode(t, "forbidden", err)
}

func TestCreateChild_RefusesEleventhChild(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	parent := env.CreateClubMember("Priya", "Ash")
	for index := range 10 {
		env.CreateChild(parent, fmt.Sprint("Child ", index), "Ash")
	}

	_, err := env.Squads.CreateChild(t.Context(), parent.ID, newChildInput(env, "Ruby", "Ash"))

	testkit.RequireErrorCode(t, "child_limit_reached", err)
}

func TestCreateChild_RefusesBirthYearOutOfRange(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	parent := env.CreateClubMember("Priya", "Ash")
	for _, birthYear := range []int{0, 2008, 2028} {
		_, err := env.Squads.CreateChild(t.Context(), parent.ID, squad.ChildInput{Name: "Ruby", BirthYear: birthYear})

		testkit.RequireErrorCode(t, "invalid_request", err)
	}
}

func TestCreateChild_StoresRepeatedRequestOnce(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	parent := env.CreateClubMember("Priya", "Ash")
	env.CreateChild(parent, "Ruby", "Ash")

	env.CreateChild(parent, "Ruby", "Ash")

	assert.Equal(t, 1, env.CountRows("children"))
}

func TestUpdateChild_ReplacesNameAndSquads(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.MustRunAdmin("squads", "update", "Cedar", "--club", "Ash")
	parent := env.CreateClubMember("Priya", "Ash")
	child := env.CreateChild(parent, "Ruby", "Ash")

	_, err := env.Squads.UpdateChild(t.Context(), parent.ID, child.Person.ID, newChildInput(env, "Ruby Nair", "Cedar"))

	require.NoError(t, err)
	stored := getAffiliation(t, env, parent).Children[0]
	assert.Equal(t, "Ruby Nair", stored.Name)
	assert.Equal(t, []uuid.UUID{env.FindSquad("Cedar").ID}, stored.SquadIDs)
}

func TestDeleteChild_DeletesTheirAvailability(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	parent := env.CreateClubMember("Priya", "Ash")
	child := env.CreateChild(parent, "Ruby", "Ash")
	env.SetAnswer(child, env.FindFixture("Ash", "Birch").ID, model.AnswerNo)

	require.NoError(t, env.Squads.DeleteChild(t.Context(), parent.ID, child.Person.ID))

	assert.Zero(t, env.CountRows("availabilities"))
}

func TestRejectMembership_RemovesChildrenFromSquads(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	parent := env.CreateChild(env.CreateClubMember("Priya", "Ash"), "Ruby", "Ash")

	env.MustRunAdmin("memberships", "reject", parent.Email)

	assert.Empty(t, getAffiliation(t, env, parent).Squads)
}
