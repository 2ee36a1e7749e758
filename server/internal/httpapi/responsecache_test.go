package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestCachedFixtures_FollowEveryKindOfChange(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user, server, path := env.CreateReferee("Helen"), env.StartServer(), getFixturesPath(env)
	for expectedText, applyChange := range map[string]func(){
		"Oak Park":    func() { env.UpdateAshBirchFixture("--venue", "Oak Park") },
		"Elm Seconds": func() { env.MustRunAdmin("squads", "update", "Elm", "--name", "Elm Seconds") },
		"Masters":     func() { env.MustRunAdmin("grades", "update", "Over 60s", "--name", "Masters") },
		"Okafor": func() {
			require.NoError(t, env.Accounts.UpdateProfile(t.Context(), user.ID, account.ProfileUpdate{Name: new("Okafor")}))
		},
	} {
		request := server.NewRequest("", http.MethodGet, path, nil)
		request.Header.Set("If-None-Match", server.SendRequest(request).Header.Get("ETag"))

		applyChange()

		assert.Contains(t, server.SendRequest(request).Body, expectedText)
	}
}

func TestCachedLadder_EqualsFirstResponse(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	server, path := env.StartServer(), "/ladder?gradeId="+env.FindSquad("Ash").GradeID.String()
	expected := server.CallRoute("", http.MethodGet, path, nil)
	require.Contains(t, expected.Body, `"squadName":"Ash"`)

	assert.JSONEq(t, expected.Body, server.CallRoute("", http.MethodGet, path, nil).Body)
}

func TestCachedGrades_FollowEveryKindOfChange(t *testing.T) {
	env := testkit.NewEnvironment(t)
	server := env.StartServer()

	for _, commandLine := range []string{
		"grades create Family --season 2027",
		"grades update Family --half-length 15",
		"grades update Family --players-per-side 5",
		"grades update Family --temporary-dismissal 2",
		"grades update Family --name Juniors",
		"grades delete Juniors",
	} {
		before := server.CallRoute("", http.MethodGet, "/grades", nil)

		env.MustRunAdmin(strings.Fields(commandLine)...)

		assert.NotEqual(t, before.Body, server.CallRoute("", http.MethodGet, "/grades", nil).Body, commandLine)
	}
}
