package referee_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDownloadMatch_ListsPickedPlayersFirst(t *testing.T) {
	match := newTestMatch(t)
	match.SetAshSelection(match.CreateConvenor("Anh", "Ash"), match.CreatePlayer("Zoe", "Ash"), true)

	download, err := match.Referee.DownloadMatch(t.Context(), match.user.ID, match.getFixture().ID)

	require.NoError(t, err)
	assert.Equal(t, "Zoe", download.Rosters[download.Fixture.HomeSquadID][0].PersonName)
}

func TestDownloadMatch_IncludesAwayRoster(t *testing.T) {
	match := newTestMatch(t)
	match.CreatePlayer("Colin", "Birch")

	download, err := match.Referee.DownloadMatch(t.Context(), match.user.ID, match.getFixture().ID)

	require.NoError(t, err)
	assert.Equal(t, "Colin", download.Rosters[download.Fixture.AwaySquadID][0].PersonName)
}
