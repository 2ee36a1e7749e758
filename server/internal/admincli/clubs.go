package admincli

import (
	"context"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/model"
)

func newClubsCommand(connect Connector) *cobra.Command {
	var newName string
	update := newAction(connect, "update CLUB", "Rename a club", func(ctx context.Context, call *invocation) error {
		return call.Competition.RenameClub(ctx, call.args[0], newName)
	})
	update.Flags().StringVar(&newName, "name", "", "new name")
	requireFlags(update, "name")

	return newGroup("clubs", "Manage clubs", update,
		newAction(connect, "list", "List clubs", listClubs),
		newAction(connect, "create CLUB", "Create a club", func(ctx context.Context, call *invocation) error {
			return call.Competition.CreateClub(ctx, call.args[0])
		}),
		newAction(connect, "delete CLUB", "Delete an unused club", func(ctx context.Context, call *invocation) error {
			return call.Competition.DeleteClub(ctx, call.args[0])
		}))
}

func listClubs(ctx context.Context, call *invocation) error {
	clubs, err := call.Competition.ListClubs(ctx)
	if err != nil {
		return err
	}
	return printTable(call, "NAME", clubs, func(club model.Club) []any { return []any{club.Name} })
}
