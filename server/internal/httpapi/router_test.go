package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/testkit"
)

func getFixturesPath(env *testkit.Environment) string {
	return "/fixtures?gradeId=" + env.FindSquad("Ash").GradeID.String()
}

func TestListFixtures_UsesAssociationOffsetAcrossDaylightSaving(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	response := env.StartServer().Call("", http.MethodGet, getFixturesPath(env), nil)

	assert.Contains(t, response.Body, `"startsAt":"2027-04-03T09:00:00+11:00"`)
	assert.Contains(t, response.Body, `"startsAt":"2027-04-10T09:00:00+10:00"`)
}

func TestPublicRead_Returns304ForCurrentETag(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	server := env.StartServer()
	request := server.NewRequest("", http.MethodGet, getFixturesPath(env), nil)
	request.Header.Set("If-None-Match", server.SendRequest(request).Header.Get("ETag"))

	response := server.SendRequest(request)

	assert.Equal(t, http.StatusNotModified, response.Status)
}

func TestCachedFixtures_FollowEveryKindOfChange(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user, server, path := env.CreateReferee("Helen"), env.StartServer(), getFixturesPath(env)
	for expectedText, applyChange := range map[string]func(){
		"Oak Park":    func() { env.UpdateFirstFixture("--venue", "Oak Park") },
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
	expected := server.Call("", http.MethodGet, path, nil)

	assert.JSONEq(t, expected.Body, server.Call("", http.MethodGet, path, nil).Body)
}

func TestPublicRead_IsCompressed(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	server := env.StartServer()
	request := server.NewRequest("", http.MethodGet, getFixturesPath(env), nil)
	request.Header.Set("Accept-Encoding", "gzip")

	response := server.SendRequest(request)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestPrivateRead_ForbidsHTTPCaching(t *testing.T) {
	env := testkit.NewEnvironment(t)

	response := env.StartServer().Call(env.CreateUser("Joan").Token, http.MethodGet, "/me", nil)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestEmptyList_IsJSONArray(t *testing.T) {
	response := testkit.NewEnvironment(t).StartServer().Call("", http.MethodGet, "/grades", nil)

	assert.JSONEq(t, "[]", response.Body)
}

func TestOversizedBody_Returns413(t *testing.T) {
	body := api.LogInRequest{Email: "joan@example.org", Password: strings.Repeat("x", 256<<10)}

	response := testkit.NewEnvironment(t).StartServer().Call("", http.MethodPost, "/auth/login", body)

	testkit.RequireRefusal(t, http.StatusRequestEntityTooLarge, "body_too_large", response)
}

func TestUnknownRoute_ReturnsJSONError(t *testing.T) {
	response := testkit.NewEnvironment(t).StartServer().Call("", http.MethodGet, "/unknown", nil)

	testkit.RequireRefusal(t, http.StatusNotFound, "not_found", response)
}

func TestRequestLog_HoldsNoEmailOrToken(t *testing.T) {
	env := testkit.NewEnvironment(t)
	server, user := env.StartServer(), env.CreateUser("Joan")

	server.Call(user.Token, http.MethodGet, "/me?email="+user.Email, nil)

	require.Contains(t, env.Log.String(), `"route":"/me"`)
	assert.NotContains(t, env.Log.String(), user.Email)
	assert.NotContains(t, env.Log.String(), user.Token)
}
