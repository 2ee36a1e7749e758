package httpapi

import (
	"context"
	"slices"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/realtime"
)

// DispatchEvent turns an event from any instance into frames for this instance's sockets.
func (h *Handlers) DispatchEvent(ctx context.Context, event realtime.Event) {
	switch event.Kind {
	case realtime.EventSessionDeleted:
		for _, client := range h.Hub.ListClients(event.SessionIDs...) {
			h.Hub.RemoveClient(client)
		}
	case realtime.EventPush:
		push := api.Push{ID: event.Push.ID, Title: event.Push.Title, Body: event.Push.Body, Link: event.Push.Link}
		h.sendFrame(framePush, push, h.Hub.ListClients(event.SessionIDs...)...)
	case realtime.EventMessageChanged, realtime.EventThreadChanged:
		if err := h.dispatchThreadEvent(ctx, event); err != nil {
			h.Logger.Error("dispatch thread event", "error", err)
			h.sendFrame(frameResync, api.SquadRef{SquadID: event.SquadID}, h.Hub.ListClients(event.SquadID)...)
		}
	}
}

func (h *Handlers) dispatchThreadEvent(ctx context.Context, event realtime.Event) error {
	clients := h.Hub.ListClients(event.SquadID)
	if len(clients) == 0 {
		return nil
	}
	memberIDs, err := h.Threads.ListMemberIDs(ctx, event.SquadID)
	if err != nil {
		return err
	}
	clients = slices.DeleteFunc(clients, func(client *realtime.Client) bool { return !slices.Contains(memberIDs, client.Session.UserID) })
	if event.Kind == realtime.EventThreadChanged {
		h.sendFrame(frameResync, api.SquadRef{SquadID: event.SquadID}, clients...)
		return nil
	}
	message, err := h.Threads.GetMessage(ctx, event.MessageID)
	if err != nil {
		return err
	}
	frameType := frameMessageNew
	if message.Deleted {
		frameType = frameMessageDeleted
	}
	h.sendFrame(frameType, h.toMessage(message), clients...)
	return nil
}
