package httpapi

import (
	"context"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/thread"
)

// ListMessages handles GET /squads/{id}/messages.
func (h *Handlers) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.Threads.ListMessages(ctx, getCaller(ctx).UserID, request.ID, request.Params.Before)
	if err != nil {
		return nil, err
	}
	return api.ListMessages200JSONResponse(h.toMessagePage(page)), nil
}

// ListMessageChanges handles GET /squads/{id}/message-changes.
func (h *Handlers) ListMessageChanges(ctx context.Context, request api.ListMessageChangesRequestObject) (api.ListMessageChangesResponseObject, error) {
	page, err := h.Threads.ListChanges(ctx, getCaller(ctx).UserID, request.ID, request.Params.After)
	if err != nil {
		return nil, err
	}
	return api.ListMessageChanges200JSONResponse(h.toMessagePage(page)), nil
}

// ListThreadMembers handles GET /squads/{id}/thread-members.
func (h *Handlers) ListThreadMembers(ctx context.Context, request api.ListThreadMembersRequestObject) (api.ListThreadMembersResponseObject, error) {
	members, err := h.Threads.ListMembers(ctx, getCaller(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListThreadMembers200JSONResponse(mapSlice(members, toThreadMember)), nil
}

// AdvanceReadMarker handles PUT /squads/{id}/read-marker.
func (h *Handlers) AdvanceReadMarker(ctx context.Context, request api.AdvanceReadMarkerRequestObject) (api.AdvanceReadMarkerResponseObject, error) {
	return api.AdvanceReadMarker204Response{}, h.Threads.AdvanceReadMarker(ctx, getCaller(ctx).UserID, request.ID, request.Body.Position)
}

// RemoveMessage handles DELETE /messages/{id}.
func (h *Handlers) RemoveMessage(ctx context.Context, request api.RemoveMessageRequestObject) (api.RemoveMessageResponseObject, error) {
	message, err := h.Threads.RemoveMessage(ctx, getCaller(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.RemoveMessage200JSONResponse(h.toMessage(message)), nil
}

func (h *Handlers) toMessagePage(page thread.Page) api.MessagePage {
	return api.MessagePage{Messages: mapSlice(page.Messages, h.toMessage), HasMore: page.HasMore, Sequence: page.Sequence, ReadPosition: page.ReadPosition}
}

func (h *Handlers) toMessage(message thread.Message) api.Message {
	return api.Message{
		ID:           message.ID,
		SquadID:      message.SquadID,
		ClientID:     message.ClientID,
		Position:     message.Position,
		Sequence:     message.Sequence,
		AuthorUserID: message.AuthorUserID,
		AuthorName:   message.AuthorName,
		Text:         message.Text,
		Deleted:      message.Deleted,
		CreatedAt:    h.toLocalTime(message.CreatedAt),
	}
}

func toThreadMember(member thread.Member) api.ThreadMember {
	return api.ThreadMember{ID: member.UserID, Name: member.Name, IsConvenor: member.IsConvenor}
}
