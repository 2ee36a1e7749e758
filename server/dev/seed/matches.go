package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/referee"
)

const temporaryDismissalMinutes = 2

// matchScript is the log of a refereed match. Each goal and card goes to a random team.
var matchScript = []model.MatchEvent{
	{Type: model.EventStart},
	{Type: model.EventGoal, ClockSeconds: 170},
	{Type: model.EventCard, ClockSeconds: 250, CardColour: "yellow", PlayerLabel: "#7"},
	{Type: model.EventGoal, ClockSeconds: 880},
	{Type: model.EventHalfTime, ClockSeconds: 1200},
	{Type: model.EventResume, ClockSeconds: 1200},
	{Type: model.EventCard, ClockSeconds: 1530, CardColour: "blue", PlayerLabel: "#4"},
	{Type: model.EventGoal, ClockSeconds: 2010},
	{Type: model.EventEnd, ClockSeconds: 2400},
}

// uploadMatchLogs turns on blue cards in the main grade, and plays the referee login's matches up to now.
func (s *seeder) uploadMatchLogs(ctx context.Context) error {
	filter := competition.GradeFilter{Name: mainGrade.name}
	if err := s.Competition.UpdateGrade(ctx, filter, competition.GradeUpdate{TemporaryDismissalMinutes: new(temporaryDismissalMinutes)}); err != nil {
		return err
	}
	fixtures, err := s.admin.Fixtures.ListFixtures(ctx, filter)
	if err != nil {
		return err
	}
	for _, fixture := range fixtures {
		if fixture.RefereeUserID == nil {
			continue
		}
		if _, err := s.Referee.UploadEvents(ctx, *fixture.RefereeUserID, referee.Batch{FixtureID: fixture.ID, Events: s.buildLog(fixture.StartsAt)}); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) buildLog(startsAt time.Time) []model.MatchEvent {
	teams := []model.Team{model.TeamHome, model.TeamAway}
	var log []model.MatchEvent
	for index, event := range matchScript {
		event.ID, event.Sequence = uuid.New(), index+1
		event.DeviceTime = startsAt.Add(time.Duration(event.ClockSeconds) * time.Second)
		if event.DeviceTime.After(s.now) {
			break
		}
		if !event.Type.IsClockEvent() {
			event.Team = teams[s.random.IntN(len(teams))]
		}
		log = append(log, event)
	}
	return log
}
