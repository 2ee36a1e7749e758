package fixtureadmin

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/apperror"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
)

// refereeResolver caches the user ID of each referee email in a file.
type refereeResolver map[string]uuid.UUID

func (r refereeResolver) resolveEmail(tx *gorm.DB, email string) (uuid.UUID, error) {
	if _, isCached := r[email]; !isCached {
		user, err := account.GetVerifiedUserByEmail(tx, email)
		if err != nil {
			return uuid.Nil, err
		}
		r[email] = user.ID
	}
	return r[email], nil
}

// planFixture returns the stored fixture, or a new one, with the row's non-blank cells applied.
func (f *fileImport) planFixture(gradeID uuid.UUID, match rowMatch) (model.Fixture, error) {
	row := match.row
	fixture := model.Fixture{
		ID:          uuid.New(),
		GradeID:     gradeID,
		Round:       row.Round.Number,
		FinalsName:  row.Round.FinalsName,
		HomeSquadID: match.key.homeSquadID,
		AwaySquadID: match.key.awaySquadID,
		Status:      model.FixtureScheduled,
	}
	if match.stored != nil {
		fixture = *match.stored
	}
	if row.Venue != "" {
		setVenue(&fixture, row.Venue)
	}
	fixture.Address = cmp.Or(row.Address, fixture.Address)
	f.applyKickOff(&fixture, row)
	f.applyOutcome(&fixture, row)
	err := f.applyReferee(&fixture, row)
	return fixture, err
}

func (f *fileImport) applyKickOff(fixture *model.Fixture, row fixturecsv.Row) {
	kickOff := row.KickOff
	if !fixture.StartsAt.IsZero() {
		stored := fixturecsv.NewKickOff(fixture.StartsAt, f.location)
		kickOff.Date, kickOff.Time = cmp.Or(kickOff.Date, stored.Date), cmp.Or(kickOff.Time, stored.Time)
	}
	if kickOff.Date.IsZero() {
		f.addRowError(row, fixturecsv.ColumnDate, "", "a new fixture needs a date")
		return
	}
	if kickOff.Time = cmp.Or(kickOff.Time, f.options.DefaultTime); kickOff.Time == nil {
		f.addRowError(row, fixturecsv.ColumnTime, "", "a new fixture needs a time; add one or pass --default-time")
		return
	}
	startsAt, err := kickOff.ToInstant(f.location)
	if err == nil && fixture.HasStarted && !startsAt.Equal(fixture.StartsAt) {
		err = errFixtureStarted
	}
	if err != nil {
		f.addRowError(row, fixturecsv.ColumnDate, kickOff.Date.Format(time.DateOnly)+" "+kickOff.Time.String(), err.Error())
		return
	}
	fixture.StartsAt = startsAt
}

func (f *fileImport) applyOutcome(fixture *model.Fixture, row fixturecsv.Row) {
	storedScore := fixturecsv.GetScore(*fixture)
	isSameScore := row.Score == nil || (storedScore != nil && *row.Score == *storedScore)
	switch {
	case row.Status == "" || (row.Status == fixture.Status && isSameScore):
	case fixture.HasStarted:
		f.report.KeptResults = append(f.report.KeptResults, strings.TrimSpace(
			fmt.Sprintf("%s: the refereed fixture stays %s %s", describeRow(row), fixture.Status, storedScore)))
	case row.Status == model.FixtureLive:
		f.addRowError(row, fixturecsv.ColumnStatus, string(row.Status), errLiveStatus.Error())
	case row.Status == model.FixtureFinal && row.Score == nil:
		f.addRowError(row, fixturecsv.ColumnStatus, string(row.Status), errMissingScore.Error())
	default:
		setOutcome(fixture, row.Status, row.Score)
	}
}

func (f *fileImport) applyReferee(fixture *model.Fixture, row fixturecsv.Row) error {
	if row.RefereeEmail == "" {
		return nil
	}
	refereeID, err := f.referees.resolveEmail(f.tx, row.RefereeEmail)
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		f.addRowError(row, fixturecsv.ColumnRefereeEmail, row.RefereeEmail, refusal.Message)
		return nil
	}
	fixture.RefereeUserID = &refereeID
	return err
}
