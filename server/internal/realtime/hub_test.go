package realtime_test

import (
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/realtime"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestSend_DisconnectsClientThatDoesNotRead(t *testing.T) {
	hub := realtime.NewHub(slog.New(slog.DiscardHandler))
	hub.SetListening(true)
	clients := make(chan *realtime.Client, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		connection, err := new(websocket.Upgrader).Upgrade(writer, request, nil)
		assert.NoError(t, err)
		clients <- hub.AddClient(connection, model.Session{ID: uuid.New()})
	}))
	defer server.Close()
	_, err := testkit.NewServerClient(t, server.Listener.Addr().String()).DialSocket("token")
	require.NoError(t, err)
	client, frame := <-clients, make([]byte, 16<<10)

	for range 10_000 {
		client.Send(frame)
	}

	_, err = client.ReadFrame()
	assert.ErrorIs(t, err, net.ErrClosed)
}
