package testkit

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/app"
)

// Server is a running server instance.
type Server struct {
	Address string
	t       testing.TB
}

// Response is a response with its whole body.
type Response struct {
	Status int
	Header http.Header
	Body   string
}

// ListenOnLoopback returns a listener on a free loopback port.
func ListenOnLoopback(t testing.TB) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// StartServer runs a server instance on the Environment's database until the test ends.
func (e *Environment) StartServer() *Server {
	listener := ListenOnLoopback(e.t)
	dependencies := e.Dependencies
	ctx, stop := context.WithCancel(context.Background())
	serveError := make(chan error, 1)
	go func() { serveError <- app.Serve(ctx, listener, dependencies) }()
	e.t.Cleanup(func() {
		http.DefaultClient.CloseIdleConnections()
		stop()
		require.NoError(e.t, <-serveError)
	})
	return NewServerClient(e.t, listener.Addr().String())
}

// NewServerClient returns a Server for an instance that already listens on address.
func NewServerClient(t testing.TB, address string) *Server {
	return &Server{Address: address, t: t}
}

// NewRequest builds a request. A string body is sent as it is, and any other non-nil body as JSON.
func (s *Server) NewRequest(token, method, path string, body any) *http.Request {
	var content []byte
	if text, isText := body.(string); isText {
		content = []byte(text)
	} else if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(s.t, err)
	}
	request, err := http.NewRequestWithContext(s.t.Context(), method, "http://"+s.Address+path, bytes.NewReader(content))
	require.NoError(s.t, err)
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	return request
}

// SendRequest sends request and reads the response.
func (s *Server) SendRequest(request *http.Request) Response {
	response, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	return Response{Status: response.StatusCode, Header: response.Header, Body: string(body)}
}

// CallRoute builds and sends a request.
func (s *Server) CallRoute(token, method, path string, body any) Response {
	return s.SendRequest(s.NewRequest(token, method, path, body))
}

// DecodeBody parses the JSON body of response.
func DecodeBody[Body any](t testing.TB, response Response) Body {
	var body Body
	require.NoError(t, json.Unmarshal([]byte(response.Body), &body), response.Body)
	return body
}

// RequireRefusal fails the test unless response has expectedStatus and expectedCode.
func RequireRefusal(t testing.TB, expectedStatus int, expectedCode string, response Response) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, response.Body)
	require.Equal(t, expectedCode, DecodeBody[api.ErrorBody](t, response).Code)
}
