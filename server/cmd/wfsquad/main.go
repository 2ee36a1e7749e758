// Command wfsquad is the production server, with its migrate and admin commands.
package main

import (
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/admincli"
	"walkingfootballsquad.org/server/internal/app"
	"walkingfootballsquad.org/server/internal/config"
	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/mail"
	"walkingfootballsquad.org/server/internal/notification"
)

func main() {
	root := &cobra.Command{Use: "wfsquad", Short: "The Walking Football Squad server"}
	root.AddCommand(
		&cobra.Command{Use: "serve", Short: "Run the API and background jobs", Args: cobra.NoArgs, RunE: runServe},
		&cobra.Command{Use: "migrate", Short: "Apply pending database migrations", Args: cobra.NoArgs, RunE: runMigrate},
		admincli.NewCommand(app.ConnectAdmin),
	)
	os.Exit(app.ExecuteCommand(root))
}

func runServe(command *cobra.Command, _ []string) error {
	settings, err := config.Load[config.Server]()
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPSender(settings.SMTPURL, string(settings.MailFrom))
	if err != nil {
		return err
	}
	return app.ListenAndServe(command.Context(), app.Dependencies{
		Config:        settings,
		Logger:        slog.New(slog.NewJSONHandler(os.Stdout, nil)),
		Now:           time.Now,
		Mailer:        mailer,
		NewPushSender: func(db *gorm.DB) notification.PushSender { return notification.SocketPushSender{DB: db} },
	})
}

func runMigrate(command *cobra.Command, _ []string) error {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return err
	}
	appliedCount, err := database.Migrate(command.Context(), settings.DatabaseURL)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "Applied %d migrations.\n", appliedCount)
	return err
}
