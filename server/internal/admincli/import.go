package admincli

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/fixtureadmin"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
)

// reportDateLayout spells out the month, so a month-first file that parsed as day-first is visible.
const reportDateLayout = "Mon 2 Jan 2006"

func newImportCommand(connect Connector) *cobra.Command {
	var (
		options     fixtureadmin.ImportOptions
		defaultTime string
	)
	command := newAction(connect, "import FILE", "Import fixtures and results from a CSV file", func(ctx context.Context, call *invocation) (err error) {
		if defaultTime != "" {
			if options.DefaultTime, err = fixturecsv.ParseTimeOfDay(defaultTime); err != nil {
				return fmt.Errorf("parse --default-time %q: %w", defaultTime, err)
			}
		}
		file, err := os.Open(call.args[0])
		if err != nil {
			return err
		}
		defer func() { err = errors.Join(err, file.Close()) }()

		report, err := call.Fixtures.ImportFixtures(ctx, file, options)
		if err != nil {
			return err
		}
		if options.DryRun {
			call.printLine("Dry run: nothing was saved.")
		}
		return printImportReport(call, report)
	})
	flags := command.Flags()
	flags.IntVar(&options.Season, "season", 0, "season year")
	flags.StringVar(&options.GradeName, "grade", "", "grade of rows that name none; rows of other grades are skipped")
	flags.StringVar(&defaultTime, "default-time", "", "kick-off of new fixtures that have no time, as HH:MM")
	flags.BoolVar(&options.DryRun, "dry-run", false, "report the result and save nothing")
	flags.BoolVar(&options.Overwrite, "overwrite", false, "accept differences from the stored fixtures")
	requireFlags(command, "season")
	return command
}

func printImportReport(call *invocation, report fixtureadmin.ImportReport) error {
	if len(report.IgnoredColumns) > 0 {
		call.printLine("Ignored columns: %s", strings.Join(report.IgnoredColumns, ", "))
	}
	if report.BlankRowCount+report.ByeRowCount+report.OtherGradeRowCount > 0 {
		call.printLine("Skipped rows: %d blank, %d bye, %d of other grades",
			report.BlankRowCount, report.ByeRowCount, report.OtherGradeRowCount)
	}
	for _, difference := range report.Differences {
		call.printLine("Overwritten: %s", difference)
	}
	for _, keptResult := range report.KeptResults {
		call.printLine("Kept: %s", keptResult)
	}
	const headers = "GRADE NEW-SQUADS CREATED UPDATED UNCHANGED FIRST LAST"
	return printTable(call, headers, report.Grades, func(grade fixtureadmin.GradeReport) []any {
		return []any{
			grade.Name, grade.NewSquadCount, grade.CreatedCount, grade.UpdatedCount, grade.UnchangedCount,
			grade.FirstKickOff.In(call.Location).Format(reportDateLayout),
			grade.LastKickOff.In(call.Location).Format(reportDateLayout),
		}
	})
}
