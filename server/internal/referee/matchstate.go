// Package referee owns each fixture's event log, and derives the score and status from it.
package referee

import (
	"slices"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/model"
)

// MatchState is what an event log implies for its fixture.
type MatchState struct {
	Status    model.FixtureStatus
	HomeScore int
	AwayScore int
	Clock     model.LiveClock
}

// ComputeMatchState derives the state from events in sequence order.
func ComputeMatchState(events []model.MatchEvent) MatchState {
	state := MatchState{Status: model.FixtureScheduled}
	for _, event := range listStandingEvents(events) {
		switch {
		case event.Type == model.EventGoal && event.Team == model.TeamHome:
			state.HomeScore++
		case event.Type == model.EventGoal:
			state.AwayScore++
		case event.Type == model.EventStart:
			state.Status = model.FixtureLive
		case event.Type == model.EventEnd:
			state.Status = model.FixtureFinal
		}
		if event.Type.IsClockEvent() {
			state.Clock = model.LiveClock{ClockSeconds: event.ClockSeconds, IsHalfTime: event.Type == model.EventHalfTime}
		}
		if event.Type == model.EventStart || event.Type == model.EventResume {
			state.Clock.ClockRunningSince = &event.DeviceTime
		}
	}
	return state
}

func (s MatchState) applyTo(fixture *model.Fixture) {
	fixture.Status, fixture.LiveClock, fixture.ResultReason = s.Status, s.Clock, ""
	fixture.HasStarted = s.Status != model.FixtureScheduled
	fixture.HomeScore, fixture.AwayScore, fixture.ResultSource = nil, nil, model.ResultSourceNone
	if fixture.HasStarted {
		fixture.HomeScore, fixture.AwayScore, fixture.ResultSource = &s.HomeScore, &s.AwayScore, model.ResultSourceReferee
	}
}

// listStandingEvents leaves out each undo and the event that it reverses.
func listStandingEvents(events []model.MatchEvent) []model.MatchEvent {
	undoneIDs := map[uuid.UUID]bool{}
	for _, event := range events {
		if event.Type == model.EventUndo {
			undoneIDs[*event.TargetEventID] = true
		}
	}
	return slices.DeleteFunc(slices.Clone(events), func(event model.MatchEvent) bool {
		return event.Type == model.EventUndo || undoneIDs[event.ID]
	})
}
