package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/spf13/cobra"

	"walkingfootballsquad.org/server/internal/database"
)

const (
	defaultTemplate       = "template1"
	maintenanceDatabase   = "postgres"
	codeDuplicateDatabase = "42P04"
)

func runClone(command *cobra.Command, args []string) error {
	return createDatabase(command.Context(), args[0])
}

func runDrop(command *cobra.Command, _ []string) error {
	return executeMaintenanceSQL(command.Context(), func(quotedName string) string {
		return "DROP DATABASE IF EXISTS " + quotedName + " WITH (FORCE)"
	})
}

// createDatabase creates the database of DATABASE_URL from templateName, unless it exists.
func createDatabase(ctx context.Context, templateName string) error {
	err := executeMaintenanceSQL(ctx, func(quotedName string) string {
		return "CREATE DATABASE " + quotedName + " TEMPLATE " + pgx.Identifier{templateName}.Sanitize()
	})
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError && serverError.Code == codeDuplicateDatabase {
		return nil
	}
	return err
}

// executeMaintenanceSQL runs a statement about the database of DATABASE_URL from outside that database.
func executeMaintenanceSQL(ctx context.Context, buildStatement func(quotedName string) string) error {
	connectionConfig, err := pgx.ParseConfig(os.Getenv("DATABASE_URL"))
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := buildStatement(pgx.Identifier{connectionConfig.Database}.Sanitize())
	connectionConfig.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return database.NewConnectionError(err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
