package admincli

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/squad"
)

// newSquadAction is newAction for a command whose first argument is a squad name.
func newSquadAction(connect Connector, use, short string, run func(context.Context, *invocation, competition.SquadSelector) error) *cobra.Command {
	var filter competition.GradeFilter
	command := newAction(connect, use, short, func(ctx context.Context, call *invocation) error {
		return run(ctx, call, competition.SquadSelector{Name: call.args[0], Grade: filter})
	})
	addGradeFlags(command, &filter)
	return command
}

func newAddMemberCommand(connect Connector) *cobra.Command {
	var isConvenor bool
	command := newSquadAction(connect, "add-member SQUAD EMAIL", "Add an approved club member to a squad",
		func(ctx context.Context, call *invocation, selector competition.SquadSelector) error {
			squad, err := call.Squads.AddMember(ctx, selector, call.args[1], isConvenor)
			if err != nil {
				return err
			}
			call.printLine("Added %s to %s (%s %d).", call.args[1], squad.Name, squad.GradeName, squad.Season)
			return nil
		})
	command.Flags().BoolVar(&isConvenor, "convenor", false, "make the member a convenor")
	return command
}

func listMembers(ctx context.Context, call *invocation, selector competition.SquadSelector) error {
	roster, err := call.Squads.ListRoster(ctx, selector)
	if err != nil {
		return err
	}
	return printTable(call, "NAME EMAIL CHILD CONVENOR", roster, func(line squad.RosterLine) []any {
		return []any{line.PersonName, line.Email, formatBool(line.PersonKind == model.PersonChild), formatBool(line.IsConvenor)}
	})
}

func newRemoveMemberCommand(connect Connector) *cobra.Command {
	var childName string
	command := newSquadAction(connect, "remove-member SQUAD EMAIL", "Remove an adult or a child from a squad",
		func(ctx context.Context, call *invocation, selector competition.SquadSelector) error {
			return call.Squads.RemoveMember(ctx, selector, call.args[1], childName)
		})
	command.Flags().StringVar(&childName, "child", "", "remove this child of EMAIL instead of the adult")
	return command
}

func newCopyMembersCommand(connect Connector) *cobra.Command {
	var filter competition.GradeFilter
	command := newAction(connect, "copy-members", "Copy rosters into --season from the season before", func(ctx context.Context, call *invocation) error {
		copies, err := call.Squads.CopyRosters(ctx, filter)
		if err != nil {
			return err
		}
		return printTable(call, "GRADE SQUAD COPIED FROM", copies, func(outcome squad.RosterCopy) []any {
			source := fmt.Sprintf("none: club %q had no single squad of this name", outcome.Target.ClubName)
			if outcome.Source != nil {
				source = fmt.Sprint(outcome.Source.GradeName, " ", outcome.Source.Season)
			}
			return []any{outcome.Target.GradeName, outcome.Target.Name, outcome.CopiedCount, source}
		})
	})
	addGradeFlags(command, &filter)
	requireFlags(command, "season")
	return command
}
