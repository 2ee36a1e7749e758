package database

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

// MigrationFiles holds the SQL migrations, which only ever run forwards.
//
//go:embed migrations/*.sql
var MigrationFiles embed.FS

// Migrate applies the pending migrations at databaseURL and returns their count.
func Migrate(ctx context.Context, databaseURL string) (appliedCount int, err error) {
	pool, err := Open(ctx, databaseURL)
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, pool.Close()) }()

	provider, err := pool.newMigrationProvider()
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// OpenMigrated is Open for a database that must have every migration applied.
func OpenMigrated(ctx context.Context, databaseURL string) (*Pool, error) {
	pool, err := Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := pool.requireMigrations(ctx); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return pool, nil
}

func (p *Pool) requireMigrations(ctx context.Context) error {
	provider, err := p.newMigrationProvider()
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database at DATABASE_URL has pending migrations: run `wfsquad migrate`")
	}
	return nil
}

func (p *Pool) newMigrationProvider() (*goose.Provider, error) {
	files, err := fs.Sub(MigrationFiles, "migrations")
	if err != nil {
		return nil, fmt.Errorf("open migrations directory: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	return goose.NewProvider(goose.DialectPostgres, p.sqlDB, files, goose.WithSessionLocker(locker))
}
