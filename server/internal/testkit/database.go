// Package testkit gives tests an isolated database, an injected clock, builders and a running server.
package testkit

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"walkingfootballsquad.org/server/internal/database"
)

// migrator builds the template that pgtestdb clones for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(database.MigrationFiles, "*.sql", "migrations")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	_, err := database.Migrate(ctx, template.URL())
	return err
}

// CreateDatabase returns the URL of a new migrated database on the server at DATABASE_URL.
func CreateDatabase(t testing.TB) string {
	return pgtestdb.Custom(t, getServerConfig(t), migrator{}).URL()
}

// CreateEmptyDatabase is CreateDatabase with no migration applied.
func CreateEmptyDatabase(t testing.TB) string {
	return pgtestdb.Custom(t, getServerConfig(t), pgtestdb.NoopMigrator{}).URL()
}

func getServerConfig(t testing.TB) pgtestdb.Config {
	connection, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err)
	// The host is an option because it can be the directory of a Unix socket. pgx reads "+" literally.
	options := url.Values{"host": {connection.Host}, "password": {connection.Password}}
	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      "localhost",
		Port:                      strconv.Itoa(int(connection.Port)),
		User:                      connection.User,
		Database:                  "postgres",
		Options:                   strings.ReplaceAll(options.Encode(), "+", "%20"),
		TestRole:                  &pgtestdb.Role{Username: connection.User},
		ForceTerminateConnections: true,
	}
}
