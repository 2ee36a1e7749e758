package admincli

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/fixtureadmin"
)

// newFixtureAction is newAction for a command whose first argument is a fixture ID.
func newFixtureAction(connect Connector, use, short string, run func(context.Context, *invocation, uuid.UUID) error) *cobra.Command {
	return newAction(connect, use, short, func(ctx context.Context, call *invocation) error {
		fixtureID, err := uuid.Parse(call.args[0])
		if err != nil {
			return fmt.Errorf("%q is not a fixture ID; run `fixtures list`", call.args[0])
		}
		return run(ctx, call, fixtureID)
	})
}

var fixtureFlagUsages = map[string]string{
	"round":     `round number, or a name such as "Semi Final"`,
	"starts-at": `kick-off, such as "2027-04-03 11:00"`,
	"venue":     "venue name",
	"address":   "street address, for directions",
	"status":    "scheduled, postponed or cancelled",
	"referee":   `referee's email, or "" for none`,
}

func addFixtureFlags(command *cobra.Command) {
	for name, usage := range fixtureFlagUsages {
		command.Flags().String(name, "", usage)
	}
}

func readFixtureFlags(call *invocation) fixtureadmin.FixtureUpdate {
	return fixtureadmin.FixtureUpdate{
		Round:        call.getTextIfSet("round"),
		StartsAt:     call.getTextIfSet("starts-at"),
		Venue:        call.getTextIfSet("venue"),
		Address:      call.getTextIfSet("address"),
		Status:       call.getTextIfSet("status"),
		RefereeEmail: call.getTextIfSet("referee"),
	}
}

func newCreateFixtureCommand(connect Connector) *cobra.Command {
	var filter competition.GradeFilter
	command := newAction(connect, "create HOME AWAY", "Create a fixture", func(ctx context.Context, call *invocation) error {
		fixtureID, err := call.Fixtures.CreateFixture(ctx, filter, call.args[0], call.args[1], readFixtureFlags(call))
		if err != nil {
			return err
		}
		call.printLine("Created fixture %s.", fixtureID)
		return nil
	})
	addGradeFlags(command, &filter)
	addFixtureFlags(command)
	requireFlags(command, "round", "starts-at")
	return command
}

func newUpdateFixtureCommand(connect Connector) *cobra.Command {
	command := newFixtureAction(connect, "update ID", "Change a fixture", func(ctx context.Context, call *invocation, fixtureID uuid.UUID) error {
		return call.Fixtures.UpdateFixture(ctx, fixtureID, readFixtureFlags(call))
	})
	addFixtureFlags(command)
	command.MarkFlagsOneRequired(slices.Sorted(maps.Keys(fixtureFlagUsages))...)
	return command
}

func newSetResultCommand(connect Connector) *cobra.Command {
	var reason string
	command := newFixtureAction(connect, "set-result ID SCORE", "Record a forfeit, paper score or correction",
		func(ctx context.Context, call *invocation, fixtureID uuid.UUID) error {
			return call.Fixtures.SetResult(ctx, fixtureID, call.args[1], reason)
		})
	command.Flags().StringVar(&reason, "reason", "", "why the admin set this result")
	requireFlags(command, "reason")
	return command
}

func newDeleteFixtureCommand(connect Connector) *cobra.Command {
	return newFixtureAction(connect, "delete ID", "Delete an unused fixture", func(ctx context.Context, call *invocation, fixtureID uuid.UUID) error {
		return call.Fixtures.DeleteFixture(ctx, fixtureID)
	})
}
