package referee_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/account"
	"walkingfootballsquad.org/server/internal/model"
)

func (m testMatch) getFirstCardLabel() string {
	timeline, err := m.Referee.ListTimeline(m.t.Context(), m.getFixture())
	require.NoError(m.t, err)
	return timeline[0].PlayerLabel
}

func buildCard(person model.PersonRef) model.MatchEvent {
	return model.MatchEvent{Type: model.EventCard, Team: model.TeamHome, CardColour: "yellow", PlayerKind: person.Kind, PersonColumns: person.ToColumns()}
}

func TestPublicFixture_HidesNameOfCardedChild(t *testing.T) {
	match := newTestMatch(t)
	child := match.CreateChild(match.CreateClubMember("Priya", "Ash"), "Arjun", "Ash")
	require.NoError(t, match.uploadEvents(match.buildLog(startEvent, buildCard(child.Person))))

	response := match.StartServer().CallRoute("", http.MethodGet, "/fixtures/"+match.getFixture().ID.String(), nil)

	assert.Contains(t, response.Body, "Junior player")
	assert.NotContains(t, response.Body, "Arjun")
}

func TestListTimeline_LabelsDeletedPlayerAsFormerMember(t *testing.T) {
	match := newTestMatch(t)
	player := match.CreatePlayer("Joan", "Ash")
	require.NoError(t, match.uploadEvents(match.buildLog(startEvent, buildCard(player.Person))))
	require.Equal(t, "Joan", match.getFirstCardLabel())

	require.NoError(t, account.DeleteUser(match.DB, player.ID))

	assert.Equal(t, "Former member", match.getFirstCardLabel())
}

func TestListTimeline_DoesNotNameUserOutsideBothRosters(t *testing.T) {
	match := newTestMatch(t)

	require.NoError(t, match.uploadEvents(match.buildLog(startEvent, buildCard(match.CreateUser("Joan").Person))))

	assert.Equal(t, "Former member", match.getFirstCardLabel())
}

func TestSetResult_ReplacesScoreWithoutDeletingEvents(t *testing.T) {
	match := newTestMatch(t)
	require.NoError(t, match.uploadEvents(match.buildLog(startEvent, homeGoal, endEvent)))

	match.MustRunAdmin("fixtures", "set-result", match.getFixture().ID.String(), "0-3", "--reason", "Ineligible player")

	assert.Equal(t, "final 0-3", match.describeOutcome())
	assert.Equal(t, 3, match.CountRows("match_events"))
}
