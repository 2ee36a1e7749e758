package referee_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/referee"
)

func TestComputeMatchState_MatchesSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../api/match-state-vectors.json")
	require.NoError(t, err)
	var vectors []struct {
		Name   string
		Events []struct {
			model.MatchEvent
			TargetSequence int
		}
		Expected referee.MatchState
	}
	require.NoError(t, json.Unmarshal(content, &vectors))

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			var events []model.MatchEvent
			for _, event := range vector.Events {
				event.ID = uuid.New()
				if event.TargetSequence > 0 {
					event.TargetEventID = &events[event.TargetSequence-1].ID
				}
				events = append(events, event.MatchEvent)
			}

			state := referee.ComputeMatchState(events)

			state.Clock = model.LiveClock{}
			assert.Equal(t, vector.Expected, state)
		})
	}
}
