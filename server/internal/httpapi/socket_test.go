package httpapi_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/testkit"
)

// testThread is Joan's open socket in the thread of Ash.
type testThread struct {
	*testkit.Environment
	server *testkit.Server
	player testkit.User
	socket *testkit.Socket
}

func newTestThread(t *testing.T) testThread {
	env := testkit.NewSeasonEnvironment(t)
	player, server := env.CreatePlayer("Joan", "Ash"), env.StartServer()
	return testThread{env, server, player, server.JoinThread(player.Token, env.FindSquad("Ash").ID)}
}

func requireClosed(t *testing.T, socket *testkit.Socket) {
	_, err := socket.ReadFrame()
	require.Error(t, err)
	require.False(t, os.IsTimeout(err))
}

func TestSocket_RefusesInvalidToken(t *testing.T) {
	_, err := testkit.NewEnvironment(t).StartServer().DialSocket("invalid")

	assert.ErrorIs(t, err, websocket.ErrBadHandshake)
}

func TestSocket_DeliversPostToClientOfAnotherInstance(t *testing.T) {
	reader := newTestThread(t)
	writer := reader.StartServer().JoinThread(reader.CreatePlayer("Colin", "Ash").Token, reader.FindSquad("Ash").ID)

	require.NoError(t, writer.SendFrame("message:send", api.MessageDraft{ClientID: "c1", Text: "Hello"}))

	assert.Equal(t, "Hello", testkit.ReadPayload[api.Message](reader.socket, "message:new").Text)
}

func TestSocket_DeliversNothingToRemovedMember(t *testing.T) {
	removed := newTestThread(t)
	author := removed.CreatePlayer("Colin", "Ash")
	authorSocket := removed.server.JoinThread(author.Token, removed.FindSquad("Ash").ID)
	removed.MustRunAdmin("squads", "remove-member", "Ash", removed.player.Email)

	removed.PostAshMessage(author, "Hello")

	testkit.ReadPayload[api.Message](authorSocket, "message:new")
	require.NoError(t, removed.socket.SendFrame("ping", nil))
	testkit.ReadPayload[api.Empty](removed.socket, "pong")
}

func TestSocket_RefusesPostOfRemovedMember(t *testing.T) {
	removed := newTestThread(t)
	removed.MustRunAdmin("squads", "remove-member", "Ash", removed.player.Email)

	require.NoError(t, removed.socket.SendFrame("message:send", api.MessageDraft{ClientID: "c1", Text: "Hello"}))

	refusal := testkit.ReadPayload[api.FrameError](removed.socket, "error")
	assert.Equal(t, []string{"forbidden", "c1"}, []string{refusal.Code, *refusal.ClientID})
}

func TestSocket_RefusesJoinOfAnotherSquad(t *testing.T) {
	member := newTestThread(t)

	require.NoError(t, member.socket.SendFrame("join", api.SquadRef{SquadID: member.FindSquad("Birch").ID}))

	assert.Equal(t, "forbidden", testkit.ReadPayload[api.FrameError](member.socket, "error").Code)
}

func TestSocket_ClosesOnLogout(t *testing.T) {
	member := newTestThread(t)

	member.server.CallRoute(member.player.Token, http.MethodPost, "/auth/logout", nil)
	member.PostAshMessage(member.CreatePlayer("Colin", "Ash"), "Hello")

	requireClosed(t, member.socket)
}

func TestSocket_ClosesWhenListenerLosesItsConnection(t *testing.T) {
	member := newTestThread(t)

	require.NoError(t, member.DB.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`).Error)

	requireClosed(t, member.socket)
}

func TestSocket_ClosesOnOversizedFrame(t *testing.T) {
	member := newTestThread(t)

	if err := member.socket.SendFrame("message:send", api.MessageDraft{ClientID: "c1", Text: strings.Repeat("x", 16<<10)}); err != nil {
		t.Log("the server closed the socket during the write:", err)
	}

	requireClosed(t, member.socket)
}
