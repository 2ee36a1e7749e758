package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/testkit"
)

func getFixturesPath(env *testkit.Environment) string {
	return "/fixtures?gradeId=" + env.FindSquad("Ash").GradeID.String()
}

func TestListFixtures_UsesAssociationOffsetAcrossDaylightSaving(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	response := env.StartServer().CallRoute("", http.MethodGet, getFixturesPath(env), nil)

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

func TestPrivateRead_ForbidsHTTPCaching(t *testing.T) {
	env := testkit.NewEnvironment(t)

	response := env.StartServer().CallRoute(env.CreateUser("Joan").Token, http.MethodGet, "/me", nil)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestEmptyList_IsJSONArray(t *testing.T) {
	response := testkit.NewEnvironment(t).StartServer().CallRoute("", http.MethodGet, "/grades", nil)

	assert.JSONEq(t, "[]", response.Body)
}

func TestOversizedBody_Returns413(t *testing.T) {
	body := api.LogInRequest{Email: "joan@example.org", Password: strings.Repeat("x", 256<<10)}

	response := testkit.NewEnvironment(t).StartServer().CallRoute("", http.MethodPost, "/auth/login", body)

	testkit.RequireRefusal(t, http.StatusRequestEntityTooLarge, "body_too_large", response)
}

func TestUnknownRoute_ReturnsJSONError(t *testing.T) {
	response := testkit.NewEnvironment(t).StartServer().CallRoute("", http.MethodGet, "/unknown", nil)

	testkit.RequireRefusal(t, http.StatusNotFound, "not_found", response)
}

func TestRequestLog_HoldsNoEmailOrToken(t *testing.T) {
	env := testkit.NewEnvironment(t)
	server, user := env.StartServer(), env.CreateUser("Joan")

	server.CallRoute(user.Token, http.MethodGet, "/me?email="+user.Email, nil)

	require.Contains(t, env.Log.String(), `"route":"/me"`)
	assert.NotContains(t, env.Log.String(), user.Email)
	assert.NotContains(t, env.Log.String(), user.Token)
}

func TestRequestLog_HoldsNoSocketTokenOrMessageText(t *testing.T) {
	member := newTestThread(t)
	require.NoError(t, member.socket.SendFrame("message:send", api.MessageDraft{ClientID: "c1", Text: "Hello"}))
	_, err := member.socket.ReadFrame()
	require.NoError(t, err)

	member.server.CallRoute(member.player.Token, http.MethodPost, "/auth/logout", nil)

	testkit.WaitUntil(t, func() bool { return strings.Contains(member.Log.String(), `"route":"/ws"`) })
	assert.NotContains(t, member.Log.String(), member.player.Token)
	assert.NotContains(t, member.Log.String(), "Hello")
}

func TestMemberLists_HoldNoEmailOrBirthYear(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreateChild(env.CreatePlayer("Joan", "Ash"), "Ruby", "Ash")
	viewer, server, fixture := env.CreateConvenor("Margaret", "Ash"), env.StartServer(), env.FindFixture("Ash", "Birch")
	env.UpdateAshBirchFixture("--referee", viewer.Email)
	squadPath := "/squads/" + fixture.HomeSquadID.String()

	for _, path := range []string{squadPath, squadPath + "/thread-members", "/referee/matches/" + fixture.ID.String()} {
		body := server.CallRoute(viewer.Token, http.MethodGet, path, nil).Body

		require.Contains(t, body, "Joan")
		assert.NotRegexp(t, `birthYear|@example\.org`, body)
	}
}
