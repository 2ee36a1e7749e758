package httpapi_test

import (
	"fmt"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/goccy/go-yaml"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/testkit"
)

const (
	signedIn = "pending member outsider parent convenor referee"
	everyone = "guest " + signedIn
)

// operationCase is a valid request for an operation, and the roles that it must succeed for.
type operationCase struct {
	allowedRoles string
	path         string
	body         string
}

// The outsider is in another squad. The parent's only link to the squad is their child.
var operationCases = map[string]operationCase{
	"getHealth":               {everyone, "/healthz", ""},
	"getReadiness":            {everyone, "/readyz", ""},
	"listClubs":               {everyone, "/clubs", ""},
	"listClubSquads":          {everyone, "/clubs/$club/squads", ""},
	"listGrades":              {everyone, "/grades", ""},
	"listFixtures":            {everyone, "/fixtures?gradeId=$grade", ""},
	"getFixture":              {everyone, "/fixtures/$fixture", ""},
	"getLadder":               {everyone, "/ladder?gradeId=$grade", ""},
	"getSquadCalendar":        {everyone, "/squads/$squad/calendar.ics", ""},
	"signUp":                  {everyone, "/auth/signup", `{"email": "$uuid@example.org", "password": "password", "name": "Nora"}`},
	"logIn":                   {everyone, "/auth/login", `{"email": "login@example.org", "password": "password"}`},
	"requestEmailCode":        {everyone, "/auth/code/request", `{"email": "$uuid@example.org"}`},
	"verifyEmailCode":         {everyone, "/auth/code/verify", `{"email": "$uuid@example.org", "code": "$code"}`},
	"logOut":                  {signedIn, "/auth/logout", ""},
	"getProfile":              {signedIn, "/me", ""},
	"updateProfile":           {signedIn, "/me", `{"name": "Nora", "phone": "02 5550 1000"}`},
	"setPassword":             {signedIn, "/me/password", `{"password": "password"}`},
	"requestMembership":       {"pending referee", "/me/memberships", `{"clubId": "$club", "memberNumber": "12"}`},
	"withdrawMembership":      {signedIn, "/me/memberships", ""},
	"requestDeletion":         {signedIn, "/me/deletion", ""},
	"cancelDeletion":          {signedIn, "/me/deletion", ""},
	"listMyGames":             {signedIn, "/me/games", ""},
	"getSnapshot":             {signedIn, "/me/snapshot", ""},
	"registerPushToken":       {signedIn, "/me/push-token", `{"token": "token"}`},
	"setNotificationSettings": {signedIn, "/me/notification-settings", `{"remindersEnabled": true, "mutedSquadIds": []}`},
	"createChild":             {"member parent convenor", "/children", `{"name": "Sam", "birthYear": 2015, "squadIds": ["$squad"]}`},
	"updateChild":             {"parent", "/children/$child", `{"name": "Sam", "birthYear": 2015, "squadIds": []}`},
	"deleteChild":             {"parent", "/children/$child", ""},
	"setAvailability":         {"parent", "/availability", `{"fixtureId": "$fixture", "personKind": "child", "personId": "$child", "answer": "no", "answeredAt": "$now", "sentAt": "$now"}`},
	"setSelection":            {"convenor", "/selection", `{"fixtureId": "$fixture", "squadId": "$squad", "personKind": "child", "personId": "$child", "selected": true}`},
	"getSquad":                {"member parent convenor", "/squads/$squad?fixtureId=$fixture", ""},
	"remindSquad":             {"convenor", "/squads/$squad/reminders", `{"fixtureId": "$fixture"}`},
	"listMessages":            {"member convenor", "/squads/$squad/messages?before=$number", ""},
	"listMessageChanges":      {"member convenor", "/squads/$squad/message-changes?after=$number", ""},
	"listThreadMembers":       {"member convenor", "/squads/$squad/thread-members", ""},
	"advanceReadMarker":       {"member convenor", "/squads/$squad/read-marker", `{"position": 1}`},
	"removeMessage":           {"convenor", "/messages/$message", ""},
	"listRefereeMatches":      {signedIn, "/referee/matches", ""},
	"downloadMatch":           {"referee", "/referee/matches/$fixture", ""},
	"uploadMatchEvents":       {"referee", "/referee/events", `{"fixtureId": "$fixture", "events": [{"id": "$uuid", "sequence": 1, "type": "card", "team": "home", "cardColour": "red", "playerLabel": "#7", "clockSeconds": 0, "deviceTime": "$now"}]}`},
}

type operation struct {
	operationCase
	method   string
	isPublic bool
}

// runForEachOperation runs a subtest for every operation in the OpenAPI file, which must have a case.
func runForEachOperation(t *testing.T, run func(*testing.T, operation, testAssociation)) {
	content, err := os.ReadFile("../../api/openapi.yaml")
	require.NoError(t, err)
	var contract struct {
		Paths map[string]map[string]struct {
			OperationID string `yaml:"operationId"`
			Security    *[]any
		}
	}
	require.NoError(t, yaml.Unmarshal(content, &contract))
	require.NotEmpty(t, contract.Paths)

	for _, methods := range contract.Paths {
		for method, definition := range methods {
			t.Run(definition.OperationID, func(t *testing.T) {
				t.Parallel()
				require.Contains(t, operationCases, definition.OperationID)
				run(t, operation{operationCases[definition.OperationID], strings.ToUpper(method), definition.Security != nil}, newTestAssociation(t))
			})
		}
	}
}

// testAssociation is a server with one user of each role.
type testAssociation struct {
	env    *testkit.Environment
	server *testkit.Server
	users  map[string]testkit.User
	values map[string]any
}

func newTestAssociation(t *testing.T) testAssociation {
	env := testkit.NewSeasonEnvironment(t)
	users := map[string]testkit.User{
		"pending":  env.CreatePendingMember("Pending", "Ash"),
		"member":   env.CreatePlayer("Member", "Ash"),
		"outsider": env.CreateConvenor("Outsider", "Birch"),
		"parent":   env.CreateChild(env.CreateClubMember("Parent", "Ash"), "Ruby", "Ash"),
		"convenor": env.CreateConvenor("Convenor", "Ash"),
		"referee":  env.CreateReferee("Referee"),
	}
	_, err := env.Accounts.SignUp(t.Context(), account.Credentials{Email: "login@example.org", Password: "password"}, "Login")
	require.NoError(t, err)
	ash := env.FindSquad("Ash")
	return testAssociation{env, env.StartServer(), users, map[string]any{
		"club": ash.ClubID, "grade": ash.GradeID, "squad": ash.ID, "fixture": env.FindFixture("Ash", "Birch").ID,
		"child": users["parent"].Person.ID, "message": env.PostAshMessage(users["member"], "Hello").ID,
		"now": env.Clock.Now().Format(time.RFC3339), "number": 1,
	}}
}

func (a testAssociation) sendRequest(role, method, path, body string) testkit.Response {
	requestID := uuid.NewString()
	getValue := func(name string) string {
		switch name {
		case "uuid":
			return requestID
		case "code":
			return a.env.RequestCode(requestID + "@example.org")
		}
		return fmt.Sprint(a.values[name])
	}
	return a.server.CallRoute(a.users[role].Token, method, os.Expand(path, getValue), os.Expand(body, getValue))
}
