package app

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"gorm.io/gorm"

	"walkingfootballsquad.org/server/internal/httpapi"
	"walkingfootballsquad.org/server/internal/notification"
	"walkingfootballsquad.org/server/internal/realtime"
	"walkingfootballsquad.org/server/internal/worker"
)

const (
	cleanupInterval  = time.Hour
	reminderInterval = time.Minute
)

func newWorker(db *gorm.DB, dependencies Dependencies) (*worker.Worker, error) {
	// Deployments and tests that share a Redis have different database names, and so different queues.
	namespace := "wfsquad:" + db.Migrator().CurrentDatabase()
	return worker.New(NewDeliverer(db, dependencies), dependencies.Config.RedisURL, namespace, dependencies.Logger)
}

// NewDeliverer creates the sender of outbox entries.
func NewDeliverer(db *gorm.DB, dependencies Dependencies) *notification.Deliverer {
	return &notification.Deliverer{
		DB:         db,
		Now:        dependencies.Now,
		PushSender: dependencies.NewPushSender(db),
		Mailer:     dependencies.Mailer,
		AdminEmail: string(dependencies.Config.AdminEmail),
	}
}

// runBackgroundJobs runs the realtime listener and the periodic jobs until ctx is done.
func runBackgroundJobs(ctx context.Context, handlers *httpapi.Handlers, databaseURL string) {
	logger := handlers.Logger
	listener := realtime.Listener{DatabaseURL: databaseURL, Logger: logger, HandleEvent: handlers.DispatchEvent, SetListening: handlers.Hub.SetListening}
	var jobs sync.WaitGroup
	jobs.Go(func() { listener.Run(ctx) })
	jobs.Go(func() {
		runPeriodically(ctx, logger, "delete expired rows", cleanupInterval, handlers.Accounts.DeleteExpiredRows)
	})
	jobs.Go(func() {
		runPeriodically(ctx, logger, "send reminders", reminderInterval, handlers.Availability.SendDueReminders)
	})
	jobs.Wait()
}

// runPeriodically runs job now and after each interval, until ctx is done.
func runPeriodically(ctx context.Context, logger *slog.Logger, name string, interval time.Duration, job func(context.Context) error) {
	for {
		if err := job(ctx); err != nil && ctx.Err() == nil {
			logger.Error(name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
		}
	}
}
