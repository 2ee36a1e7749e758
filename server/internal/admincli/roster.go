package admincli

import (
	"context"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/competition"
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
