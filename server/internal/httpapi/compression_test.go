package httpapi_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/testkit"
)

func requestWithEncoding(server *testkit.Server, token, path, encoding string) testkit.Response {
	request := server.NewRequest(token, http.MethodGet, path, nil)
	request.Header.Set("Accept-Encoding", encoding)
	return server.SendRequest(request)
}

func TestCompressedResponse_DecodesToUncompressedResponse(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	server, token := env.StartServer(), env.CreatePlayer("Joan", "Ash").Token

	// The second request for fixtures is answered from the cache.
	for _, path := range []string{"/me/games", getFixturesPath(env), getFixturesPath(env)} {
		response := requestWithEncoding(server, token, path, "gzip")

		require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
		reader, err := gzip.NewReader(strings.NewReader(response.Body))
		require.NoError(t, err)
		body, err := io.ReadAll(reader)
		require.NoError(t, err)
		assert.JSONEq(t, requestWithEncoding(server, token, path, "identity").Body, string(body))
	}
}
