package admincli

import (
	"context"
	"time"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/deletion"
)

func newDeletionsCommand(connect Connector) *cobra.Command {
	return newGroup("deletions", "Complete data deletion requests",
		newAction(connect, "list", "List requests with the days left to complete them", listDeletions),
		newAction(connect, "complete EMAIL", "Erase an account that asked for deletion", func(ctx context.Context, call *invocation) error {
			return call.Deletions.CompleteDeletion(ctx, call.args[0])
		}))
}

func listDeletions(ctx context.Context, call *invocation) error {
	requests, err := call.Deletions.ListRequests(ctx)
	if err != nil {
		return err
	}
	return printTable(call, "EMAIL NAME REQUESTED DAYS-LEFT", requests, func(request deletion.Request) []any {
		return []any{request.Email, request.Name, request.DeletionRequestedAt.In(call.Location).Format(time.DateOnly), request.DaysLeft}
	})
}
