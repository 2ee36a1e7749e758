// Package fixturechange tells both squads and the referee what changed in a fixture.
package fixturechange

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/model"
)

// description is the text of one change.
type description struct {
	title       string
	body        string
	shouldEmail bool
}

// describeChange returns a description with no title when nothing changed that members are told about.
func describeChange(before model.Fixture, after competition.Fixture, location *time.Location) description {
	game := after.Describe(location)
	hasNewStatus := before.Status != after.Status
	switch {
	case hasNewStatus && after.IsPostponedOrCancelled():
		return description{"Game " + string(after.Status), fmt.Sprintf("%s has been %s.", game, after.Status), true}
	case hasNewStatus && after.Status == model.FixtureFinal:
		score := fmt.Sprintf("%s %d–%d %s", after.HomeSquadName, *after.HomeScore, *after.AwayScore, after.AwaySquadName)
		return description{title: "Full time", body: score}
	case hasNewStatus && after.Status == model.FixtureLive:
		return description{title: "Game under way", body: after.GetMatchup() + " is being played now."}
	case after.Status == model.FixtureScheduled && !before.StartsOnDayOf(after.StartsAt, location):
		return description{"Game moved to another day", game + ". Please tell us again whether you can play.", true}
	case !before.StartsAt.Equal(after.StartsAt):
		return description{"New kick-off time", game + ".", true}
	case before.Venue != after.Venue:
		return description{"New venue", game + ".", true}
	case hasNewStatus && before.IsPostponedOrCancelled():
		return description{"Game back on", game + ".", true}
	case hasNewStatus:
		return description{title: "Game not started", body: game + " hasn't kicked off yet."}
	}
	return description{}
}

// describeForReferees returns change for a referee who keeps the fixture, and the reassignment for any other.
func describeForReferees(before model.Fixture, after competition.Fixture, change description, location *time.Location) map[uuid.UUID]description {
	changesByUserID := map[uuid.UUID]description{}
	if before.RefereeUserID != nil {
		changesByUserID[*before.RefereeUserID] = description{"You're no longer refereeing this game", after.Describe(location) + ".", true}
	}
	if after.RefereeUserID == nil {
		return changesByUserID
	}
	if !before.IsRefereedBy(*after.RefereeUserID) {
		change = description{"You're refereeing this game", after.Describe(location) + ".", true}
	}
	changesByUserID[*after.RefereeUserID] = change
	return changesByUserID
}
