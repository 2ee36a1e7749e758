package fixtureadmin

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/referee"
	"walkingfootballsquad.org/server/internal/validation"
)

// fixtureEditor parses the admin's text into the fields of one fixture.
type fixtureEditor struct {
	tx       *gorm.DB
	location *time.Location
	fixture  *model.Fixture
}

func (e fixtureEditor) applyUpdate(update FixtureUpdate) error {
	fields := []struct {
		name  string
		text  *string
		apply func(string) error
	}{
		{"round", update.Round, e.setRound},
		{"kick-off", update.StartsAt, e.setKickOff},
		{"venue", update.Venue, e.setVenue},
		{"address", update.Address, e.setAddress},
		{"status", update.Status, e.setStatus},
		{"referee", update.RefereeEmail, e.setReferee},
	}
	for _, field := range fields {
		if field.text == nil {
			continue
		}
		if err := field.apply(validation.NormalizeLine(*field.text)); err != nil {
			return fmt.Errorf("set %s to %q: %w", field.name, *field.text, err)
		}
	}
	return nil
}

func (e fixtureEditor) setRound(text string) error {
	round, err := fixturecsv.ParseRound(text)
	e.fixture.Round, e.fixture.FinalsName = round.Number, round.FinalsName
	return err
}

// setKickOff also makes a postponed fixture scheduled, because it now has its new date.
func (e fixtureEditor) setKickOff(text string) error {
	if e.fixture.HasStarted {
		return errFixtureStarted
	}
	kickOff, err := fixturecsv.ParseKickOff(text)
	if err != nil {
		return err
	}
	if kickOff.Time == nil {
		return errors.New(`expected a date and a time, such as "2027-04-03 11:00"`)
	}
	if e.fixture.Status == model.FixturePostponed {
		e.fixture.Status = model.FixtureScheduled
	}
	e.fixture.StartsAt, err = kickOff.ToInstant(e.location)
	return err
}

func (e fixtureEditor) setVenue(text string) error {
	venue, err := validation.ParseLine("the value", text, validation.MaxNameLength)
	setVenue(e.fixture, venue)
	return err
}

func (e fixtureEditor) setAddress(text string) (err error) {
	e.fixture.Address, err = validation.ParseLine("the value", text, validation.MaxAddressLength)
	return err
}

// setStatus treats scheduled as reopening: the status and score become those of the event log.
func (e fixtureEditor) setStatus(text string) error {
	status, err := fixturecsv.ParseStatus(text)
	switch {
	case err != nil || status == e.fixture.Status:
		return err
	case status == model.FixtureLive:
		return errLiveStatus
	case status == model.FixtureFinal:
		return fmt.Errorf("%w: run `fixtures set-result`", errMissingScore)
	case status == model.FixtureScheduled:
		return referee.RestoreLoggedState(e.tx, e.fixture)
	}
	setOutcome(e.fixture, status, nil)
	return nil
}

func (e fixtureEditor) setReferee(email string) error {
	if email == "" {
		e.fixture.RefereeUserID = nil
		return nil
	}
	user, err := account.GetVerifiedUserByEmail(e.tx, email)
	e.fixture.RefereeUserID = &user.ID
	return err
}
