// Package admincli implements the `wfsquad admin` commands as thin callers of the feature packages.
package admincli

import (
	"context"
	"errors"
	"io"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/deletion"
	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/squad"
)

// Services is what the commands call.
type Services struct {
	Location    *time.Location
	Competition *competition.Service
	Fixtures    *fixtureadmin.Service
	Squads      *squad.Service
	Deletions   *deletion.Service
}

// Connector opens the Services for one command. It runs after flag parsing, so --help needs no database.
type Connector func(ctx context.Context) (Services, io.Closer, error)

// invocation is one run of a command.
type invocation struct {
	Services
	args    []string
	command *cobra.Command
	output  strings.Builder
}

// NewCommand returns the admin command and its subcommands.
func NewCommand(connect Connector) *cobra.Command {
	return newGroup("admin", "Manage the association's data",
		newFixturesCommand(connect), newMembershipsCommand(connect), newSquadsCommand(connect),
		newClubsCommand(connect), newGradesCommand(connect), newDeletionsCommand(connect))
}

func newGroup(use, short string, subcommands ...*cobra.Command) *cobra.Command {
	// Without Args and RunE, cobra exits 0 on an unknown subcommand.
	group := &cobra.Command{Use: use, Short: short, Args: cobra.NoArgs, RunE: func(command *cobra.Command, _ []string) error {
		return command.Help()
	}}
	group.AddCommand(subcommands...)
	return group
}

// newAction returns a command that takes one argument for each word of use after the first.
func newAction(connect Connector, use, short string, run func(context.Context, *invocation) error) *cobra.Command {
	return &cobra.Command{
		Use:   use,
		Short: short,
		Args:  cobra.ExactArgs(len(strings.Fields(use)) - 1),
		RunE: func(command *cobra.Command, args []string) (err error) {
			services, connection, err := connect(command.Context())
			if err != nil {
				return err
			}
			defer func() { err = errors.Join(err, connection.Close()) }()

			call := &invocation{Services: services, args: args, command: command}
			if err := run(command.Context(), call); err != nil {
				return err
			}
			if call.output.Len() == 0 {
				call.printLine("Done.")
			}
			_, err = io.WriteString(command.OutOrStdout(), call.output.String())
			return err
		},
	}
}

func addGradeFlags(command *cobra.Command, filter *competition.GradeFilter) {
	command.Flags().StringVar(&filter.Name, "grade", "", "grade name")
	command.Flags().IntVar(&filter.Season, "season", 0, "season year")
}

func requireFlags(command *cobra.Command, names ...string) {
	for _, name := range names {
		cobra.CheckErr(command.MarkFlagRequired(name))
	}
}

// getIfSet returns a pointer to a flag's value, or nil when the flag was not passed.
func getIfSet[Value any](call *invocation, flagName string, value Value) *Value {
	if !call.command.Flags().Changed(flagName) {
		return nil
	}
	return &value
}

func (i *invocation) getTextIfSet(flagName string) *string {
	return getIfSet(i, flagName, i.command.Flag(flagName).Value.String())
}
