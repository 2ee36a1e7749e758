package admincli

import (
	"context"

	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/model"
)

// gradeFlags holds the flags of whichever grades subcommand runs.
type gradeFlags struct {
	season                    int
	halfLengthMinutes         int
	playersPerSide            int
	temporaryDismissalMinutes int
}

func newGradesCommand(connect Connector) *cobra.Command {
	var flags gradeFlags
	create := newAction(connect, "create GRADE", "Create a grade", func(ctx context.Context, call *invocation) error {
		return call.Competition.CreateGrade(ctx, flags.season, flags.buildUpdate(call, &call.args[0]))
	})
	update := newAction(connect, "update GRADE", "Change a grade's name or settings", func(ctx context.Context, call *invocation) error {
		return call.Competition.UpdateGrade(ctx, flags.buildFilter(call), flags.buildUpdate(call, call.getTextIfSet("name")))
	})
	remove := newAction(connect, "delete GRADE", "Delete an unused grade", func(ctx context.Context, call *invocation) error {
		return call.Competition.DeleteGrade(ctx, flags.buildFilter(call))
	})
	for _, command := range []*cobra.Command{create, update, remove} {
		command.Flags().IntVar(&flags.season, "season", 0, "season year")
	}
	for _, command := range []*cobra.Command{create, update} {
		command.Flags().IntVar(&flags.halfLengthMinutes, "half-length", 0, "minutes in a half (20 for a new grade)")
		command.Flags().IntVar(&flags.playersPerSide, "players-per-side", 0, "players in a side (6 for a new grade)")
		command.Flags().IntVar(&flags.temporaryDismissalMinutes, "temporary-dismissal", 0, "minutes of a blue card; 0 turns blue cards off")
	}
	requireFlags(create, "season")
	update.Flags().String("name", "", "new name")
	return newGroup("grades", "Manage grades", newAction(connect, "list", "List grades", listGrades), create, update, remove)
}

func (f *gradeFlags) buildFilter(call *invocation) competition.GradeFilter {
	return competition.GradeFilter{Name: call.args[0], Season: f.season}
}

func (f *gradeFlags) buildUpdate(call *invocation, name *string) competition.GradeUpdate {
	return competition.GradeUpdate{
		Name:                      name,
		HalfLengthMinutes:         getIfSet(call, "half-length", f.halfLengthMinutes),
		PlayersPerSide:            getIfSet(call, "players-per-side", f.playersPerSide),
		TemporaryDismissalMinutes: getIfSet(call, "temporary-dismissal", f.temporaryDismissalMinutes),
	}
}

func listGrades(ctx context.Context, call *invocation) error {
	grades, err := call.Competition.ListGrades(ctx)
	if err != nil {
		return err
	}
	return printTable(call, "SEASON NAME HALF-LENGTH PLAYERS-PER-SIDE TEMPORARY-DISMISSAL", grades, func(grade model.Grade) []any {
		return []any{grade.Season, grade.Name, grade.HalfLengthMinutes, grade.PlayersPerSide, grade.TemporaryDismissalMinutes}
	})
}
