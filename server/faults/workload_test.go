package faults_test

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/api"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/testkit"
)

const (
	fixtureCount = 999
	// writeInterval keeps each writer within fixtureCount writes, and the posters within their rate limit.
	writeInterval = 10 * time.Millisecond
	posterCount   = 10
)

// workload writes answers, posts and match events. Like the app, it resends each write until it is acknowledged.
type workload struct {
	*testkit.Environment
	t        *testing.T
	process  *testkit.Process
	client   *testkit.Server
	players  []testkit.User
	fixtures []competition.Fixture
	// acknowledgedCounts is keyed by table.
	acknowledgedCounts map[string]*atomic.Int64
}

func newWorkload(t *testing.T) *workload {
	env := testkit.NewEnvironment(t)
	w := &workload{Environment: env, t: t, process: env.BuildProcess(), acknowledgedCounts: map[string]*atomic.Int64{}}
	rows := []string{"round,date,home,away"}
	for index := range fixtureCount {
		rows = append(rows, fmt.Sprintf("%d,%d-01-01 9:00,Ash,Birch", index+1, 2100+index))
	}
	env.MustImportWithOverwrite(strings.Join(rows, "\n"))
	for index := range posterCount {
		w.players = append(w.players, env.CreatePlayer(fmt.Sprint("Player ", index), "Ash"))
	}
	env.UpdateAshBirchFixture("--referee", w.players[0].Email)
	env.DiscardNotifications()
	var err error
	w.fixtures, err = env.Competition.ListFixtures(t.Context(), env.FindSquad("Ash").GradeID)
	require.NoError(t, err)
	return w
}

// runAcrossFault writes through address before, during and after injectFault.
func (w *workload) runAcrossFault(address string, injectFault func()) {
	w.client = testkit.NewServerClient(w.t, address)
	var writers sync.WaitGroup
	var isStopping atomic.Bool
	defer writers.Wait()
	defer isStopping.Store(true)

	deadline := time.Now().Add(2 * testkit.Timeout)
	for table, tryWrite := range map[string]func(int) bool{"availabilities": w.tryAnswer, "messages": w.tryPost, "match_events": w.tryEvent} {
		count := &atomic.Int64{}
		w.acknowledgedCounts[table] = count
		writers.Go(func() {
			for time.Now().Before(deadline) && count.Load() < fixtureCount-1 {
				if tryWrite(int(count.Load())) {
					count.Add(1)
					if isStopping.Load() {
						return
					}
				}
				<-time.After(writeInterval)
			}
		})
	}
	w.waitForProgress()
	injectFault()
	w.waitForProgress()
}

func (w *workload) waitForProgress() {
	for _, count := range w.acknowledgedCounts {
		expectedCount := count.Load() + 10
		testkit.WaitUntil(w.t, func() bool { return count.Load() >= expectedCount })
	}
}

func (w *workload) requireEachWriteStoredOnce() {
	for table, count := range w.acknowledgedCounts {
		require.EqualValues(w.t, count.Load(), w.CountRows(table), table)
	}
}

func (w *workload) tryAnswer(index int) bool {
	return w.tryRequest(http.MethodPut, "/availability", api.AvailabilityRequest{
		FixtureID: w.fixtures[index+1].ID, PersonKind: api.PersonKindUser, PersonID: w.players[0].ID, Answer: api.AnswerYes,
	})
}

func (w *workload) tryEvent(index int) bool {
	event := api.MatchEvent{
		ID: uuid.NewSHA1(uuid.Nil, []byte(strconv.Itoa(index))), Sequence: index + 1,
		Type: api.MatchEventTypeGoal, Team: new(api.TeamHome), DeviceTime: w.Clock.Now(),
	}
	return w.tryRequest(http.MethodPost, "/referee/events", api.MatchEventBatch{FixtureID: w.fixtures[0].ID, Events: []api.MatchEvent{event}})
}

func (w *workload) tryRequest(method, path string, body any) bool {
	response, err := http.DefaultClient.Do(w.client.NewRequest(w.players[0].Token, method, path, body))
	return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
}

func (w *workload) tryPost(index int) bool {
	socket, err := w.client.DialSocket(w.players[index%posterCount].Token)
	if err == nil {
		err = socket.SendFrame("message:send", api.MessageDraft{SquadID: &w.fixtures[0].HomeSquadID, ClientID: strconv.Itoa(index), Text: "Hello"})
	}
	if err != nil {
		return false
	}
	frame, err := socket.ReadFrame()
	return err == nil && frame.Type == "message:ack"
}
