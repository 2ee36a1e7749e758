package notification

import (
	"github.com/google/uuid"
)

// The deep links of the app's tabs.
const (
	MyGamesLink = "wfsquad://my-games"
	RefereeLink = "wfsquad://referee"
)

// BuildFixtureLink returns the deep link of Fixture Detail.
func BuildFixtureLink(fixtureID uuid.UUID) string {
	return "wfsquad://fixtures/" + fixtureID.String()
}

// BuildThreadLink returns the deep link of a squad's thread.
func BuildThreadLink(squadID uuid.UUID) string {
	return "wfsquad://threads/" + squadID.String()
}

// BuildSquadGameLink returns the deep link of the Squad tab, showing one game.
func BuildSquadGameLink(squadID, fixtureID uuid.UUID) string {
	return "wfsquad://squad/" + squadID.String() + "/" + fixtureID.String()
}
