package testkit

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/api"
)

// Timeout bounds every wait of a test.
const Timeout = 30 * time.Second

// Socket is a WebSocket client.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// Frame is a received frame.
type Frame struct {
	Type    string
	Payload json.RawMessage
}

// DialSocket opens /ws with token. The socket is closed when the test ends.
func (s *Server) DialSocket(token string) (*Socket, error) {
	dialer := websocket.Dialer{Subprotocols: []string{"wfsquad.v1", "bearer." + token}}
	connection, response, err := dialer.DialContext(s.t.Context(), "ws://"+s.Address+"/ws", nil)
	if err != nil {
		return nil, err
	}
	s.t.Cleanup(func() { require.NoError(s.t, connection.Close()) })
	return &Socket{Conn: connection, t: s.t}, response.Body.Close()
}

// JoinThread opens a socket and waits until it has joined a squad's thread.
func (s *Server) JoinThread(token string, squadID uuid.UUID) *Socket {
	socket, err := s.DialSocket(token)
	require.NoError(s.t, err)
	require.NoError(s.t, socket.SendFrame("join", api.SquadRef{SquadID: squadID}))
	ReadPayload[api.SquadRef](socket, "joined")
	return socket
}

// SendFrame sends one frame.
func (s *Socket) SendFrame(frameType string, payload any) error {
	return s.WriteJSON(map[string]any{"type": frameType, "payload": payload})
}

// ReadFrame returns the next frame.
func (s *Socket) ReadFrame() (Frame, error) {
	var frame Frame
	if err := s.SetReadDeadline(time.Now().Add(Timeout)); err != nil {
		return frame, err
	}
	err := s.ReadJSON(&frame)
	return frame, err
}

// ReadPayload returns the payload of the next frame, which must have expectedType.
func ReadPayload[Payload any](socket *Socket, expectedType string) Payload {
	socket.t.Helper()
	frame, err := socket.ReadFrame()
	require.NoError(socket.t, err)
	require.Equal(socket.t, expectedType, frame.Type, string(frame.Payload))
	var payload Payload
	require.NoError(socket.t, json.Unmarshal(frame.Payload, &payload))
	return payload
}

// WaitUntil fails the test unless isSatisfied becomes true within Timeout.
func WaitUntil(t testing.TB, isSatisfied func() bool) {
	t.Helper()
	require.Eventually(t, isSatisfied, Timeout, 10*time.Millisecond)
}
