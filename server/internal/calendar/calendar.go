// Package calendar writes a squad's fixtures as an iCalendar feed, with no personal data.
package calendar

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/model"
)

const (
	productID       = "-//Walking Football Squad//Fixtures//EN"
	uidSuffix       = "@walkingfootballsquad.org"
	refreshInterval = "PT1H"
	halfTimeLength  = 10 * time.Minute
)

var summaryPrefixByStatus = map[model.FixtureStatus]string{model.FixturePostponed: "Postponed: ", model.FixtureCancelled: "Cancelled: "}

// Service builds calendar feeds.
type Service struct {
	DB       *gorm.DB
	Fixtures *competition.FixtureCache
}

// BuildFeed returns the feed of a squad.
func (s *Service) BuildFeed(ctx context.Context, squadID uuid.UUID) (string, error) {
	db := s.DB.WithContext(ctx)
	feedSquad, err := competition.GetSquad(db, squadID)
	if err != nil {
		return "", err
	}
	grade, err := competition.GetGrade(db, feedSquad.GradeID)
	if err != nil {
		return "", err
	}
	fixtures, err := s.Fixtures.ListSquadFixtures(ctx, squadID, feedSquad.GradeID, feedSquad.GradeRevision)
	if err != nil {
		return "", err
	}
	feed := ics.NewCalendar()
	feed.SetProductId(productID)
	feed.SetXWRCalName(fmt.Sprintf("%s (%s)", feedSquad.Name, grade.Name))
	feed.SetXPublishedTTL(refreshInterval)
	for _, fixture := range fixtures {
		addEvent(feed, fixture, 2*time.Duration(grade.HalfLengthMinutes)*time.Minute+halfTimeLength)
	}
	return feed.Serialize(ics.WithNewLineWindows), nil
}

func addEvent(feed *ics.Calendar, fixture competition.Fixture, duration time.Duration) {
	event := feed.AddEvent(fixture.ID.String() + uidSuffix)
	event.SetSequence(fixture.Revision)
	event.SetDtStampTime(fixture.UpdatedAt)
	event.SetStartAt(fixture.StartsAt)
	event.SetEndAt(fixture.StartsAt.Add(duration))
	event.SetSummary(summaryPrefixByStatus[fixture.Status] + fixture.GetMatchup())
	event.SetDescription(fixture.GradeName + ", " + cmp.Or(fixture.FinalsName, fmt.Sprint("Round ", fixture.Round)))
	if location := strings.Trim(fixture.Venue+", "+fixture.Address, ", "); location != "" {
		event.SetLocation(location)
	}
	event.SetStatus(ics.ObjectStatusConfirmed)
	if fixture.IsPostponedOrCancelled() {
		event.SetStatus(ics.ObjectStatusCancelled)
	}
}
