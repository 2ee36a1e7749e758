package httpapi

import (
	"encoding/json"

	"github.com/gin-gonic/gin/binding"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/realtime"
)

// The frame types of api.ClientFrames and api.ServerFrames.
const (
	frameJoin        = "join"
	frameMessageSend = "message:send"
	framePing        = "ping"

	frameJoined         = "joined"
	frameResync         = "resync"
	frameMessageAck     = "message:ack"
	frameMessageNew     = "message:new"
	frameMessageDeleted = "message:deleted"
	framePush           = "push"
	frameError          = "error"
	framePong           = "pong"
)

type frame[Payload any] struct {
	Type    string  `json:"type"`
	Payload Payload `json:"payload"`
}

// parseClientFrame sets the one field that the frame's type names. After an error, that field holds what was readable.
func parseClientFrame(content []byte) (api.ClientFrames, error) {
	var envelope frame[json.RawMessage]
	var frames api.ClientFrames
	err := json.Unmarshal(content, &envelope)
	switch {
	case err != nil:
	case envelope.Type == frameJoin:
		frames.Join = &api.SquadRef{}
		err = binding.JSON.BindBody(envelope.Payload, frames.Join)
	case envelope.Type == frameMessageSend:
		frames.MessageSend = &api.MessageDraft{}
		err = binding.JSON.BindBody(envelope.Payload, frames.MessageSend)
	case envelope.Type == framePing:
		frames.Ping = &api.Empty{}
	default:
		return frames, apperror.NewInvalid("type must be %s, %s or %s", frameJoin, frameMessageSend, framePing)
	}
	if err != nil {
		return frames, toBindingRefusal(err)
	}
	return frames, nil
}

func (h *Handlers) sendFrame(frameType string, payload any, clients ...*realtime.Client) {
	content, err := json.Marshal(frame[any]{Type: frameType, Payload: payload})
	if err != nil {
		h.Logger.Error("encode frame", "type", frameType, "error", err)
		return
	}
	for _, client := range clients {
		client.Send(content)
	}
}
