package fixtureadmin

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/validation"
)

// errDryRun rolls back the transaction of a dry run.
var errDryRun = errors.New("dry run")

// ImportOptions are the flags of the import command.
type ImportOptions struct {
	Season int
	// GradeName is the grade of rows that name none. When set, rows of other grades are skipped.
	GradeName   string
	DefaultTime *fixturecsv.TimeOfDay
	DryRun      bool
	Overwrite   bool
}

// ImportReport describes what an import did or, in a dry run, would do.
type ImportReport struct {
	Grades             []GradeReport
	IgnoredColumns     []string
	BlankRowCount      int
	ByeRowCount        int
	OtherGradeRowCount int
	// Differences are the changes that need ImportOptions.Overwrite.
	Differences []string
	// KeptResults are the refereed results that differ from the file.
	KeptResults []string
}

// GradeReport counts the imported rows of one grade.
type GradeReport struct {
	Name           string
	NewSquadCount  int
	CreatedCount   int
	UpdatedCount   int
	UnchangedCount int
	FirstKickOff   time.Time
	LastKickOff    time.Time
}

// fileImport collects the outcome of every row of a file.
type fileImport struct {
	tx             *gorm.DB
	location       *time.Location
	options        ImportOptions
	hasRoundColumn bool
	referees       refereeResolver

	report    ImportReport
	rowErrors fixturecsv.RowErrors
	updates   []fixtureChange
	creations []fixtureChange
}

// ImportFixtures applies a fixture file in one transaction, or reports every invalid row and changes nothing.
func (s *Service) ImportFixtures(ctx context.Context, source io.Reader, options ImportOptions) (ImportReport, error) {
	file, err := fixturecsv.ReadFile(source)
	if err != nil {
		return ImportReport{}, err
	}
	if options.GradeName, err = validation.ParseLine("--grade", options.GradeName, validation.MaxNameLength); err != nil {
		return ImportReport{}, err
	}
	report, err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (ImportReport, error) {
		// Concurrent imports would each create the same grade, clubs and squads.
		if err := database.WrapError("lock imports", tx.Exec("SELECT pg_advisory_xact_lock(hashtext('import'))")); err != nil {
			return ImportReport{}, err
		}
		current := &fileImport{
			tx: tx, location: s.Location, options: options, hasRoundColumn: file.HasRoundColumn,
			referees:  refereeResolver{},
			rowErrors: file.Errors,
			report: ImportReport{
				IgnoredColumns: file.IgnoredColumns, BlankRowCount: file.BlankRowCount, ByeRowCount: file.ByeRowCount,
			},
		}
		if err := current.planRows(file.Rows); err != nil {
			return ImportReport{}, err
		}
		if err := s.saveChanges(tx, slices.Concat(current.updates, current.creations)); err != nil {
			return ImportReport{}, err
		}
		if options.DryRun {
			return current.report, errDryRun
		}
		return current.report, s.notifyMembers(tx, current.listUpdatedFutureFixtures(s.Now())...)
	})
	if errors.Is(err, errDryRun) {
		return report, nil
	}
	return report, err
}

// listUpdatedFutureFixtures returns the earlier version of each updated fixture that was, or now is, after now.
func (f *fileImport) listUpdatedFutureFixtures(now time.Time) []model.Fixture {
	var fixtures []model.Fixture
	for _, change := range f.updates {
		if change.before.StartsAt.After(now) || change.after.StartsAt.After(now) {
			fixtures = append(fixtures, *change.before)
		}
	}
	return fixtures
}

func (f *fileImport) planRows(rows []fixturecsv.Row) error {
	for _, gradeRows := range f.groupRowsByGrade(rows) {
		if err := f.planGrade(gradeRows); err != nil {
			return err
		}
	}
	switch {
	case len(f.rowErrors) > 0:
		return f.rowErrors
	case len(rows) == 0:
		return apperror.NewInvalid("the file has a header and no fixtures")
	case len(f.report.Grades) == 0:
		return apperror.NewInvalid("no row has grade %q; line %d has %q", f.options.GradeName, rows[0].Line, rows[0].Grade)
	case len(f.report.Differences) > 0 && !f.options.Overwrite:
		return apperror.New(apperror.KindConflict, "overwrite_required",
			"nothing was imported; add --overwrite to accept these differences:\n  %s",
			strings.Join(f.report.Differences, "\n  "))
	}
	return nil
}

// groupRowsByGrade returns each grade's rows, in the order that the file first names the grades.
func (f *fileImport) groupRowsByGrade(rows []fixturecsv.Row) [][]fixturecsv.Row {
	var groups [][]fixturecsv.Row
	groupIndexes := map[string]int{}
	for _, row := range rows {
		if row.Grade == "" {
			row.Grade = f.options.GradeName
		}
		if row.Grade == "" {
			f.addRowError(row, fixturecsv.ColumnGrade, "", "a grade is required; pass --grade or add a grade column")
			continue
		}
		if f.options.GradeName != "" && !strings.EqualFold(row.Grade, f.options.GradeName) {
			f.report.OtherGradeRowCount++
			continue
		}
		index, found := groupIndexes[strings.ToLower(row.Grade)]
		if !found {
			index = len(groups)
			groupIndexes[strings.ToLower(row.Grade)] = index
			groups = append(groups, nil)
		}
		groups[index] = append(groups[index], row)
	}
	return groups
}

func (f *fileImport) addRowError(row fixturecsv.Row, column fixturecsv.Column, value, reason string) {
	f.rowErrors = append(f.rowErrors, fixturecsv.RowError{Line: row.Line, Column: column, Value: value, Reason: reason})
}

func (f *fileImport) addDifference(row fixturecsv.Row, format string, args ...any) {
	f.report.Differences = append(f.report.Differences, describeRow(row)+": "+fmt.Sprintf(format, args...))
}

func describeRow(row fixturecsv.Row) string {
	return fmt.Sprintf("line %d, round %s, %s v %s", row.Line, row.Round, row.Home, row.Away)
}
