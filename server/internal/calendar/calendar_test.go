package calendar_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/emersion/go-ical"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/testkit"
)

// readFirstEvent parses the feed with a library other than the one that wrote it.
func readFirstEvent(t *testing.T, env *testkit.Environment) ical.Props {
	feed, err := env.Calendars.BuildFeed(t.Context(), env.FindSquad("Ash").ID)
	require.NoError(t, err)
	parsed, err := ical.NewDecoder(strings.NewReader(feed)).Decode()
	require.NoError(t, err)
	return parsed.Events()[0].Props
}

func TestBuildFeed_KeepsPunctuationAndAccentsOfVenue(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	venue := `Parc Zoé, Oval 1; gate A\B, ` + strings.Repeat("é", 60)
	env.UpdateAshBirchFixture("--venue", venue)

	location, err := readFirstEvent(t, env).Text(ical.PropLocation)

	require.NoError(t, err)
	assert.Equal(t, venue, location)
}

func TestBuildFeed_WritesTimesInUTC(t *testing.T) {
	event := readFirstEvent(t, testkit.NewSeasonEnvironment(t))

	assert.Equal(t, "20270402T220000Z", event.Get(ical.PropDateTimeStart).Value)
}

func TestBuildFeed_KeepsUIDAndRaisesSequenceOnChange(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	before := readFirstEvent(t, env)

	env.UpdateAshBirchFixture("--starts-at", "2027-04-04 11:00")

	after := readFirstEvent(t, env)
	assert.Equal(t, before.Get(ical.PropUID), after.Get(ical.PropUID))
	assert.Greater(t, after.Get(ical.PropSequence).Value, before.Get(ical.PropSequence).Value)
}

func TestBuildFeed_MarksPostponedFixture(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)

	env.UpdateAshBirchFixture("--status", "postponed")

	event := readFirstEvent(t, env)
	assert.Equal(t, "Postponed: Ash v Birch", event.Get(ical.PropSummary).Value)
	assert.Equal(t, "CANCELLED", event.Get(ical.PropStatus).Value)
}

func TestCalendarRoute_NamesNoPerson(t *testing.T) {
	env := testkit.NewSeasonEnvironment(t)
	env.CreateReferee("Helen")

	response := env.StartServer().CallRoute("", http.MethodGet, "/squads/"+env.FindSquad("Ash").ID.String()+"/calendar.ics", nil)

	require.Contains(t, response.Body, "END:VCALENDAR")
	assert.NotContains(t, response.Body, "Helen")
}
