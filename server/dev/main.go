// Command dev runs the server for development, with default settings, fakes and seed data.
package main

import (
	"context"
	"log/slog"
	"os"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/dev/seed"

	"walkingfootballsquad.org/server/internal/admincli"
	"walkingfootballsquad.org/server/internal/app"
	"walkingfootballsquad.org/server/internal/config"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/notification"
)

const defaultPreviewOrigin = "http://localhost:5173"

var defaultSettings = map[string]string{
	"DATABASE_URL":          "postgres:///wfsquad_dev",
	"REDIS_URL":             "redis://localhost:6379",
	"JWT_SECRET":            "development-only-secret-of-32-bytes",
	"SMTP_URL":              "smtp://localhost",
	"MAIL_FROM":             "app@example.org",
	"ADMIN_EMAIL":           "admin@example.org",
	"ASSOCIATION_TIME_ZONE": "Australia/Sydney",
	"HTTP_ADDR":             "127.0.0.1:8080",
}

// devServer holds the flags of the dev commands.
type devServer struct {
	accountsFile  string
	previewOrigin string
}

func main() {
	for name, value := range defaultSettings {
		if os.Getenv(name) == "" {
			cobra.CheckErr(os.Setenv(name, value))
		}
	}
	var server devServer
	root := &cobra.Command{Use: "wfsquad-dev", Short: "The development server"}
	root.PersistentFlags().StringVar(&server.accountsFile, "accounts-file", "", "JSON file of test logins; without it nothing is seeded")
	root.PersistentFlags().StringVar(&server.previewOrigin, "preview-origin", defaultPreviewOrigin, "origin of the browser preview")
	root.AddCommand(
		&cobra.Command{Use: "serve", Short: "Create, migrate and seed the database as needed, then serve", RunE: server.runServe},
		&cobra.Command{Use: "reset", Short: "Recreate and seed the database", RunE: server.runReset},
		&cobra.Command{Use: "clone TEMPLATE", Short: "Create the database as a copy", Args: cobra.ExactArgs(1), RunE: runClone},
		&cobra.Command{Use: "drop", Short: "Drop the database", RunE: runDrop},
		admincli.NewCommand(app.ConnectAdmin),
	)
	os.Exit(app.ExecuteCommand(root))
}

func (s *devServer) runServe(command *cobra.Command, _ []string) error {
	dependencies, err := s.prepareServer(command.Context())
	if err != nil {
		return err
	}
	return app.ListenAndServe(command.Context(), dependencies)
}

func (s *devServer) runReset(command *cobra.Command, args []string) error {
	if err := runDrop(command, args); err != nil {
		return err
	}
	_, err := s.prepareServer(command.Context())
	return err
}

// prepareServer returns the dev dependencies, once their database exists and is migrated and seeded.
func (s *devServer) prepareServer(ctx context.Context) (app.Dependencies, error) {
	settings, err := config.Load[config.Server]()
	if err != nil {
		return app.Dependencies{}, err
	}
	if err := createDatabase(ctx, defaultTemplate); err != nil {
		return app.Dependencies{}, err
	}
	if _, err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return app.Dependencies{}, err
	}
	dependencies := s.newDependencies(settings)
	if s.accountsFile == "" {
		return dependencies, nil
	}
	return dependencies, seed.FillEmptyDatabase(ctx, dependencies, s.accountsFile)
}

func (s *devServer) newDependencies(settings config.Server) app.Dependencies {
	logger := slog.New(slog.NewTextHandler(os.Stdout, nil))
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowOrigins = []string{s.previewOrigin}
	corsConfig.AddAllowHeaders("Authorization")
	return app.Dependencies{
		Config: settings,
		Logger: logger,
		Now:    time.Now,
		Mailer: fakeMailer{logger: logger},
		NewPushSender: func(db *gorm.DB) notification.PushSender {
			return fakePushSender{logger: logger, next: notification.SocketPushSender{DB: db}}
		},
		Middleware: []gin.HandlerFunc{cors.New(corsConfig)},
	}
}
