package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/testkit"
)

func TestOpen_ReportsUnreachableServerOnOneLine(t *testing.T) {
	_, err := database.Open(t.Context(), "postgres:///wfsquad?host="+t.TempDir())

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}

func TestOpenMigrated_RefusesEmptyDatabase(t *testing.T) {
	_, err := database.OpenMigrated(t.Context(), testkit.CreateEmptyDatabase(t))

	assert.ErrorContains(t, err, "wfsquad migrate")
}

func TestMigrate_AppliesNothingTwice(t *testing.T) {
	appliedCount, err := database.Migrate(t.Context(), testkit.CreateDatabase(t))

	require.NoError(t, err)
	assert.Zero(t, appliedCount)
}
