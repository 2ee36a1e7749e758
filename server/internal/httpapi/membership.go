package httpapi

import (
	"context"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/squad"
)

// RequestMembership handles POST /me/memberships.
func (h *Handlers) RequestMembership(ctx context.Context, request api.RequestMembershipRequestObject) (api.RequestMembershipResponseObject, error) {
	membership, err := h.Squads.RequestMembership(ctx, getCaller(ctx).UserID,
		request.Body.ClubID, getValueOrZero(request.Body.MemberNumber))
	if err != nil {
		return nil, err
	}
	return api.RequestMembership200JSONResponse(toMembership(membership)), nil
}

// WithdrawMembership handles DELETE /me/memberships.
func (h *Handlers) WithdrawMembership(ctx context.Context, _ api.WithdrawMembershipRequestObject) (api.WithdrawMembershipResponseObject, error) {
	return api.WithdrawMembership204Response{}, h.Squads.WithdrawMembership(ctx, getCaller(ctx).UserID)
}

func toMembership(membership squad.Membership) api.Membership {
	return api.Membership{
		ID:           membership.ID,
		ClubID:       membership.ClubID,
		ClubName:     membership.ClubName,
		MemberNumber: omitZero(membership.MemberNumber),
		Status:       api.MembershipStatus(membership.Status),
	}
}
