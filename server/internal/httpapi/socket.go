package httpapi

import (
	"cmp"
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/realtime"
	"walkingfootballsquad.org/server/internal/thread"
)

const (
	socketProtocol    = "wfsquad.v1"
	bearerProtocol    = "bearer."
	socketBufferBytes = 1024
)

var upgrader = websocket.Upgrader{
	Subprotocols:    []string{socketProtocol},
	ReadBufferSize:  socketBufferBytes,
	WriteBufferSize: socketBufferBytes,
	// The token is a subprotocol and never a cookie, so another origin has no credentials to reuse.
	CheckOrigin: func(*http.Request) bool { return true },
}

// serveSocket handles GET /ws until the socket closes.
func (h *Handlers) serveSocket(c *gin.Context) {
	token := readSocketToken(c.Request)
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	session, err := h.Accounts.AuthenticateToken(ctx, token)
	if err == nil {
		err = h.Hub.WaitUntilListening(ctx)
	}
	if err != nil {
		writeError(c, err)
		return
	}
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		// Upgrade has already replied with the cause.
		return
	}
	client := h.Hub.AddClient(connection, session)
	defer h.Hub.RemoveClient(client)
	// A revocation between the first check and AddClient found no client to close.
	if _, err := h.Accounts.AuthenticateToken(ctx, token); err == nil {
		(&socketSession{Handlers: h, client: client}).runReadLoop(c.Request.Context())
	}
}

func readSocketToken(request *http.Request) string {
	for _, protocol := range websocket.Subprotocols(request) {
		if token, isBearer := strings.CutPrefix(protocol, bearerProtocol); isBearer {
			return token
		}
	}
	return ""
}

// socketSession handles the frames of one socket, in order.
type socketSession struct {
	*Handlers
	client        *realtime.Client
	joinedSquadID uuid.UUID
}

func (s *socketSession) runReadLoop(ctx context.Context) {
	for {
		content, err := s.client.ReadFrame()
		if err != nil || s.Accounts.Now().After(s.client.Session.ExpiresAt) {
			return
		}
		s.handleFrame(ctx, content)
	}
}

func (s *socketSession) handleFrame(ctx context.Context, content []byte) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	frames, err := parseClientFrame(content)
	switch {
	case err != nil:
	case frames.Join != nil:
		err = s.joinThread(ctx, *frames.Join)
	case frames.MessageSend != nil:
		err = s.postMessage(ctx, *frames.MessageSend)
	default:
		s.sendFrame(framePong, api.Empty{}, s.client)
	}
	if err != nil {
		s.sendError(frames, err)
	}
}

func (s *socketSession) joinThread(ctx context.Context, request api.SquadRef) error {
	if err := s.Threads.RequireMember(ctx, s.client.Session.UserID, request.SquadID); err != nil {
		return err
	}
	s.joinedSquadID = request.SquadID
	s.Hub.Subscribe(s.client, request.SquadID)
	s.sendFrame(frameJoined, request, s.client)
	return nil
}

func (s *socketSession) postMessage(ctx context.Context, draft api.MessageDraft) error {
	message, err := s.Threads.PostMessage(ctx, s.client.Session.UserID,
		thread.Draft{SquadID: *cmp.Or(draft.SquadID, &s.joinedSquadID), ClientID: draft.ClientID, Text: draft.Text})
	if err != nil {
		return err
	}
	s.sendFrame(frameMessageAck, api.MessageAck{ClientID: draft.ClientID, Message: s.toMessage(message)}, s.client)
	return nil
}

func (s *socketSession) sendError(request api.ClientFrames, err error) {
	status, body := toErrorResponse(err)
	if status >= http.StatusInternalServerError {
		s.Logger.Error("handle frame", "error", err)
	}
	s.sendFrame(frameError, api.FrameError{
		Code:     body.Code,
		Message:  body.Message,
		ClientID: omitZero(getValueOrZero(request.MessageSend).ClientID),
		SquadID:  omitZero(getValueOrZero(request.Join).SquadID),
	}, s.client)
}
