package app

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

// ExecuteCommand runs root with a context that SIGINT and SIGTERM cancel, and returns the exit code.
func ExecuteCommand(root *cobra.Command) int {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	root.SilenceUsage = true
	// cobra prints the error.
	if err := root.ExecuteContext(ctx); err != nil {
		return 1
	}
	return 0
}
