package admincli

import (
	"context"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
)

func newMembershipsCommand(connect Connector) *cobra.Command {
	return newGroup("memberships", "Decide club memberships",
		newListMembershipsCommand(connect), newApproveCommand(connect),
		newAction(connect, "reject EMAIL", "Reject a membership, and remove the member and their children from squads", rejectMembership))
}

func newListMembershipsCommand(connect Connector) *cobra.Command {
	var isPendingOnly bool
	command := newAction(connect, "list", "List memberships, pending ones first", func(ctx context.Context, call *invocation) error {
		var status model.MembershipStatus
		if isPendingOnly {
			status = model.MembershipPending
		}
		memberships, err := call.Squads.ListMemberships(ctx, status)
		if err != nil {
			return err
		}
		return printTable(call, "EMAIL NAME CLUB NUMBER STATUS EMAIL-CONFIRMED", memberships, func(row squad.MembershipDetail) []any {
			return []any{row.Email, row.UserName, row.ClubName, row.MemberNumber, row.Status, formatBool(row.EmailVerified)}
		})
	})
	command.Flags().BoolVar(&isPendingOnly, "pending", false, "list pending memberships only")
	return command
}

func newApproveCommand(connect Connector) *cobra.Command {
	var selector competition.SquadSelector
	command := newAction(connect, "approve EMAIL", "Approve a membership", func(ctx context.Context, call *invocation) error {
		membership, err := call.Squads.ApproveMembership(ctx, call.args[0], selector)
		if err != nil {
			return err
		}
		call.printLine("Approved %s for %s.", call.args[0], membership.ClubName)
		if selector.Name != "" {
			call.printLine("Added %s to %s.", call.args[0], selector.Name)
		}
		return nil
	})
	command.Flags().StringVar(&selector.Name, "squad", "", "also add the member to this squad")
	addGradeFlags(command, &selector.Grade)
	return command
}

func rejectMembership(ctx context.Context, call *invocation) error {
	membership, err := call.Squads.RejectMembership(ctx, call.args[0])
	if err != nil {
		return err
	}
	call.printLine("Rejected %s for %s.", call.args[0], membership.ClubName)
	return nil
}
