package admincli

import (
	"context"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
)

func newFixturesCommand(connect Connector) *cobra.Command {
	return newGroup("fixtures", "Import and edit fixtures",
		newImportCommand(connect), newListFixturesCommand(connect), newExportCommand(connect),
		newCreateFixtureCommand(connect), newUpdateFixtureCommand(connect), newSetResultCommand(connect), newDeleteFixtureCommand(connect))
}

func newListFixturesCommand(connect Connector) *cobra.Command {
	var filter competition.GradeFilter
	command := newAction(connect, "list", "List fixtures with their IDs", func(ctx context.Context, call *invocation) error {
		fixtures, err := call.Fixtures.ListFixtures(ctx, filter)
		if err != nil {
			return err
		}
		const headers = "ID SEASON GRADE ROUND KICK-OFF HOME AWAY VENUE STATUS SCORE REFEREE REASON"
		return printTable(call, headers, fixtures, func(listed fixtureadmin.Fixture) []any {
			fixture := listed.Fixture.Fixture
			return []any{
				fixture.ID, listed.Season, listed.GradeName, fixturecsv.GetRound(fixture),
				fixture.StartsAt.In(call.Location).Format(fixtureadmin.KickOffLayout),
				listed.HomeSquadName, listed.AwaySquadName, fixture.Venue,
				fixture.Status, fixturecsv.GetScore(fixture), listed.RefereeEmail, fixture.ResultReason,
			}
		})
	})
	addGradeFlags(command, &filter)
	return command
}

func newExportCommand(connect Connector) *cobra.Command {
	var filter competition.GradeFilter
	command := newAction(connect, "export", "Print one season's fixtures in the import format", func(ctx context.Context, call *invocation) error {
		return call.Fixtures.ExportFixtures(ctx, &call.output, filter)
	})
	addGradeFlags(command, &filter)
	return command
}
