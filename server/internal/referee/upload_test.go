package referee_test

import (
	"fmt"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/fixtureadmin/fixturecsv"
	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/referee"
	"walkingfootballsquad.org/server/internal/testkit"
)

var (
	startEvent = model.MatchEvent{Type: model.EventStart}
	homeGoal   = model.MatchEvent{Type: model.EventGoal, Team: model.TeamHome}
	endEvent   = model.MatchEvent{Type: model.EventEnd}
)

// testMatch is Ash v Birch with an assigned referee.
type testMatch struct {
	*testkit.Environment
	t    *testing.T
	user testkit.User
}

func newTestMatch(t *testing.T) testMatch {
	env := testkit.NewSeasonEnvironment(t)
	return testMatch{Environment: env, t: t, user: env.CreateReferee("Helen")}
}

func (m testMatch) buildLog(events ...model.MatchEvent) []model.MatchEvent {
	for index := range events {
		events[index].ID, events[index].Sequence, events[index].DeviceTime = uuid.New(), index+1, m.Clock.Now()
	}
	return events
}

func (m testMatch) getFixture() model.Fixture {
	return m.FindFixture("Ash", "Birch").Fixture
}

func (m testMatch) uploadEvents(events []model.MatchEvent) error {
	_, err := m.Referee.UploadEvents(m.t.Context(), m.user.ID,
		referee.Batch{FixtureID: m.getFixture().ID, FixtureStartsAt: new(m.ParseTime("2027-04-03 09:00")), Events: slices.Clone(events)})
	return err
}

func (m testMatch) describeOutcome() string {
	fixture := m.getFixture()
	return fmt.Sprint(fixture.Status, " ", fixturecsv.GetScore(fixture))
}

func TestUploadEvents_SkipsStoredEventsOfOverlappingBatch(t *testing.T) {
	match := newTestMatch(t)
	log := match.buildLog(startEvent, homeGoal, homeGoal, endEvent)
	require.NoError(t, match.uploadEvents(log[:2]))

	require.NoError(t, match.uploadEvents(log))

	assert.Equal(t, "final 2-0", match.describeOutcome())
}

func TestUploadEvents_StoresConcurrentDuplicatesOnce(t *testing.T) {
	match := newTestMatch(t)
	log := match.buildLog(startEvent, homeGoal)

	var uploads sync.WaitGroup
	for range 8 {
		uploads.Go(func() { assert.NoError(t, match.uploadEvents(log)) })
	}
	uploads.Wait()

	assert.Equal(t, 2, match.CountRows("match_events"))
}

func TestUploadEvents_RefusesSequenceUsedByAnotherDevice(t *testing.T) {
	match := newTestMatch(t)
	require.NoError(t, match.uploadEvents(match.buildLog(startEvent)))

	testkit.RequireErrorCode(t, "event_log_conflict", match.uploadEvents(match.buildLog(startEvent)))
}

func TestUploadEvents_RefusesSequenceGap(t *testing.T) {
	match := newTestMatch(t)

	testkit.RequireErrorCode(t, "event_log_conflict", match.uploadEvents(match.buildLog(startEvent, homeGoal)[1:]))
}

func TestUploadEvents_RefusesReassignedReferee(t *testing.T) {
	match := newTestMatch(t)
	match.CreateReferee("Colin")

	testkit.RequireErrorCode(t, "fixture_reassigned", match.uploadEvents(match.buildLog(startEvent)))
}

func TestUploadEvents_RefusesClosedFixtureUntilReopened(t *testing.T) {
	for _, commandLine := range []string{"update %s --status cancelled", "update %s --status postponed", "set-result %s 0-3 --reason Forfeit"} {
		t.Run(commandLine, func(t *testing.T) {
			match := newTestMatch(t)
			log := match.buildLog(startEvent, homeGoal)
			require.NoError(t, match.uploadEvents(log[:1]))
			match.MustRunAdmin(strings.Fields("fixtures " + fmt.Sprintf(commandLine, match.getFixture().ID))...)
			testkit.RequireErrorCode(t, "fixture_closed", match.uploadEvents(log))

			match.UpdateAshBirchFixture("--status", "scheduled")

			require.NoError(t, match.uploadEvents(log))
			assert.Equal(t, "live 1-0", match.describeOutcome())
		})
	}
}

func TestUploadEvents_StoresNothingOfBatchWithInvalidEvent(t *testing.T) {
	match := newTestMatch(t)
	for expectedCause, event := range map[string]model.MatchEvent{
		"team":          {Type: model.EventGoal},
		"cardColour":    {Type: model.EventCard, Team: model.TeamHome},
		"playerLabel":   {Type: model.EventCard, Team: model.TeamHome, CardColour: "red", PlayerLabel: "Ruby Doyle"},
		"targetEventId": {Type: model.EventUndo, TargetEventID: new(uuid.New())},
	} {
		require.ErrorContains(t, match.uploadEvents(match.buildLog(startEvent, event)), expectedCause)

		assert.Zero(t, match.CountRows("match_events"))
	}
}

func TestUploadEvents_RefusesUndoOfEarlierClockEvent(t *testing.T) {
	match := newTestMatch(t)
	log := match.buildLog(startEvent, endEvent, model.MatchEvent{Type: model.EventUndo})
	log[2].TargetEventID = &log[0].ID

	testkit.RequireErrorCode(t, "invalid_request", match.uploadEvents(log))
}

func TestImport_KeepsRefereedResult(t *testing.T) {
	match := newTestMatch(t)
	require.NoError(t, match.uploadEvents(match.buildLog(startEvent, homeGoal, endEvent)))

	match.MustImportWithOverwrite("round,date,home,away,result\n1,,Ash,Birch,0-5")

	assert.Equal(t, "final 1-0", match.describeOutcome())
}

func TestUpdateFixture_RefusesToRescheduleStartedFixture(t *testing.T) {
	match := newTestMatch(t)
	require.NoError(t, match.uploadEvents(match.buildLog(startEvent)))

	_, err := match.RunAdmin("fixtures", "update", match.getFixture().ID.String(), "--starts-at", "2027-04-20 09:00")

	testkit.RequireErrorCode(t, "fixture_started", err)
}

func TestUploadEvents_AcceptsLogOfMovedFixtureOnlyFromItsNewDay(t *testing.T) {
	for recordedAt, expectedCode := range map[string]string{"2027-04-03 09:00": "fixture_closed", "2027-05-15 09:00": ""} {
		match := newTestMatch(t)
		match.UpdateAshBirchFixture("--starts-at", "2027-05-15 09:00")
		match.Clock.Set(match.ParseTime(recordedAt))

		err := match.uploadEvents(match.buildLog(startEvent, endEvent))

		assert.Equal(t, expectedCode, testkit.GetErrorCode(err), recordedAt)
	}
}

func TestUploadEvents_RefusesDeviceTimeOutOfRange(t *testing.T) {
	match := newTestMatch(t)

	for _, year := range []int{0, 9999} {
		log := match.buildLog(startEvent)
		log[0].DeviceTime = time.Date(year, time.December, 31, 0, 0, 0, 0, time.UTC)

		testkit.RequireErrorCode(t, "invalid_request", match.uploadEvents(log))
	}
}

func TestUploadEvents_NotifiesPlayersOfUndoneStart(t *testing.T) {
	match := newTestMatch(t)
	log := match.buildLog(startEvent, model.MatchEvent{Type: model.EventUndo})
	log[1].TargetEventID = &log[0].ID
	require.NoError(t, match.uploadEvents(log[:1]))
	match.CreatePlayer("Joan", "Ash")

	require.NoError(t, match.uploadEvents(log))

	assert.Equal(t, []string{"push joan: Game not started"}, match.DeliverNotifications())
}

func TestImport_RefusesToRescheduleStartedFixture(t *testing.T) {
	match := newTestMatch(t)
	require.NoError(t, match.uploadEvents(match.buildLog(startEvent)))

	_, err := match.ImportFixtures("round,date,home,away\n1,20/4/27 9:00,Ash,Birch", testkit.NewImportOptions())

	assert.ErrorContains(t, err, "started")
}
