package database_test

import (
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/pressly/goose/v3"
	"gorm.io/gorm"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/availability"
	"walkingfootballsquad.org/server/internal/competition"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/model"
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

const firstReleaseSchemaVersion = 7

func openFirstReleaseDatabase(t *testing.T, databaseURL string) *gorm.DB {
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	sqlDB, err := pool.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, sqlDB, os.DirFS("migrations"))
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), firstReleaseSchemaVersion)
	require.NoError(t, err)
	return pool.DB
}

func TestMigrate_KeepsAnswerOfFirstRelease(t *testing.T) {
	databaseURL := testkit.CreateEmptyDatabase(t)
	db := openFirstReleaseDatabase(t, databaseURL)
	rowsSQL, err := os.ReadFile("testdata/first-release-rows.sql")
	require.NoError(t, err)
	require.NoError(t, db.Exec(string(rowsSQL)).Error)
	var member model.RosterEntry
	require.NoError(t, db.Take(&member).Error)

	_, err = database.Migrate(t.Context(), databaseURL)

	require.NoError(t, err)
	service := availability.Service{DB: db, Now: time.Now, Fixtures: &competition.FixtureCache{DB: db}}
	result, err := service.GetSquadAvailability(t.Context(), member.PersonID, member.SquadID, uuid.Nil)
	require.NoError(t, err)
	assert.Equal(t, new(model.AnswerMaybe), result.Members[0].Answer)
}
