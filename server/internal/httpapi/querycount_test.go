package httpapi_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/httpapi"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestPrivateReads_UseSameQueryCountForMoreRows(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	user, squadID := env.CreateConvenor("Margaret", "Ash"), env.FindSquad("Ash").ID.String()
	router, err := httpapi.NewRouter(env.Handlers, httpapi.RouterOptions{})
	require.NoError(t, err)
	queryCount := 0
	require.NoError(t, env.DB.Callback().Query().Register("count", func(*gorm.DB) { queryCount++ }))
	countQueries := func() map[string]int {
		counts := map[string]int{}
		for _, path := range []string{"/me", "/me/games", "/me/snapshot", "/squads/" + squadID, "/squads/" + squadID + "/messages"} {
			request, response := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil), httptest.NewRecorder()
			request.Header.Set("Authorization", "Bearer "+user.Token)
			queryCount = 0
			router.ServeHTTP(response, request)
			require.Equal(t, http.StatusOK, response.Code)
			counts[path] = queryCount
		}
		return counts
	}
	expectedCounts := countQueries()

	for index := range 5 {
		env.CreateChild(user, fmt.Sprint("Child ", index), "Ash")
		env.PostAshMessage(env.CreatePlayer(fmt.Sprint("Player ", index), "Ash"), "Hello")
		env.MustImportWithOverwrite(fmt.Sprintf("round,date,home,away\n%d,1/5/27 9:00,Ash,Elm", index+3))
	}

	assert.Equal(t, expectedCounts, countQueries())
}
