package admincli

import (
	"context"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/competition"
)

func newSquadsCommand(connect Connector) *cobra.Command {
	return newGroup("squads", "Manage squads and their members",
		newListSquadsCommand(connect), newCreateSquadCommand(connect), newUpdateSquadCommand(connect),
		newSquadAction(connect, "delete SQUAD", "Delete an unused squad", deleteSquad),
		newSquadAction(connect, "list-members SQUAD", "List a squad's members", listMembers),
		newAddMemberCommand(connect), newRemoveMemberCommand(connect), newCopyMembersCommand(connect))
}

func newListSquadsCommand(connect Connector) *cobra.Command {
	var filter competition.GradeFilter
	command := newAction(connect, "list", "List squads", func(ctx context.Context, call *invocation) error {
		squads, err := call.Competition.ListSquads(ctx, filter)
		if err != nil {
			return err
		}
		return printTable(call, "SEASON GRADE NAME CLUB", squads, func(row competition.Squad) []any {
			return []any{row.Season, row.GradeName, row.Name, row.ClubName}
		})
	})
	addGradeFlags(command, &filter)
	return command
}

func newCreateSquadCommand(connect Connector) *cobra.Command {
	var clubName string
	command := newSquadAction(connect, "create SQUAD", "Create a squad",
		func(ctx context.Context, call *invocation, selector competition.SquadSelector) error {
			return call.Competition.CreateSquad(ctx, selector, clubName)
		})
	command.Flags().StringVar(&clubName, "club", "", "the squad's club")
	requireFlags(command, "grade", "club")
	return command
}

func newUpdateSquadCommand(connect Connector) *cobra.Command {
	command := newSquadAction(connect, "update SQUAD", "Rename a squad or move it to another club",
		func(ctx context.Context, call *invocation, selector competition.SquadSelector) error {
			update := competition.SquadUpdate{Name: call.getTextIfSet("name"), ClubName: call.getTextIfSet("club")}
			return call.Competition.UpdateSquad(ctx, selector, update)
		})
	command.Flags().String("name", "", "new name")
	command.Flags().String("club", "", "new club")
	command.MarkFlagsOneRequired("name", "club")
	return command
}

func deleteSquad(ctx context.Context, call *invocation, selector competition.SquadSelector) error {
	return call.Competition.DeleteSquad(ctx, selector)
}
