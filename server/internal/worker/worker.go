// Package worker relays outbox entries to asynq, and runs the tasks that deliver them.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"walkingfootballsquad.org/server/internal/model"
	"walkingfootballsquad.org/server/internal/notification"
)

const (
	deliverTaskType = "deliver"
	pollInterval    = 100 * time.Millisecond
	outageInterval  = time.Second
	taskTimeout     = time.Minute

	// Each running task holds a database connection.
	pushConcurrency  = 3
	emailConcurrency = 2
)

// Worker delivers notifications through Redis.
type Worker struct {
	deliverer *notification.Deliverer
	redis     asynq.RedisConnOpt
	logger    *slog.Logger
	// Email has its own queue, so a slow SMTP server delays no push.
	pushQueue  string
	emailQueue string
}

// New returns a Worker whose queue names start with namespace. It does not connect to Redis.
func New(deliverer *notification.Deliverer, redisURL, namespace string, logger *slog.Logger) (*Worker, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parse error quotes the password.
		return nil, errors.New("REDIS_URL must have the form redis[s]://[:password@]host:port[/database]")
	}
	return &Worker{deliverer: deliverer, redis: redis, logger: logger, pushQueue: namespace + ":push", emailQueue: namespace + ":email"}, nil
}

// Run works until ctx is done. An unreachable Redis only delays notifications.
func (w *Worker) Run(ctx context.Context) error {
	for queue, concurrency := range map[string]int{w.pushQueue: pushConcurrency, w.emailQueue: emailConcurrency} {
		server := asynq.NewServer(w.redis, asynq.Config{
			Queues:            map[string]int{queue: 1},
			Concurrency:       concurrency,
			TaskCheckInterval: pollInterval,
			// relayEntries reports an outage once, where asynq would repeat it.
			LogLevel: asynq.FatalLevel,
		})
		if err := server.Start(asynq.HandlerFunc(w.handleTask)); err != nil {
			return fmt.Errorf("start queue %s: %w", queue, err)
		}
		defer server.Shutdown()
	}
	client := asynq.NewClient(w.redis)
	w.relayEntries(ctx, client)
	return client.Close()
}

// handleTask never asks asynq to retry, because the relay enqueues an undelivered entry again.
func (w *Worker) handleTask(ctx context.Context, task *asynq.Task) error {
	entryID, err := uuid.FromBytes(task.Payload())
	if err == nil {
		err = w.deliverer.DeliverEntry(ctx, entryID)
	}
	if err != nil {
		w.logger.Error("deliver notification", "entryId", entryID, "error", err)
	}
	return nil
}

func (w *Worker) relayEntries(ctx context.Context, client *asynq.Client) {
	isFailing := false
	for {
		err := w.enqueueDueEntries(ctx, client)
		if err != nil && !isFailing && ctx.Err() == nil {
			w.logger.Warn("notifications are delayed", "error", err)
		}
		isFailing = err != nil
		interval := pollInterval
		if isFailing {
			interval = outageInterval
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
		}
	}
}

func (w *Worker) enqueueDueEntries(ctx context.Context, client *asynq.Client) error {
	// Claiming entries during an outage would lengthen their backoff.
	if err := client.Ping(); err != nil {
		return fmt.Errorf("reach Redis at REDIS_URL: %w", err)
	}
	entries, err := w.deliverer.ClaimDueEntries(ctx)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		queue := w.emailQueue
		if entry.Channel == model.ChannelPush {
			queue = w.pushQueue
		}
		task := asynq.NewTask(deliverTaskType, entry.ID[:], asynq.Queue(queue), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
		if _, err := client.EnqueueContext(ctx, task); err != nil {
			return fmt.Errorf("enqueue outbox entry %s: %w", entry.ID, err)
		}
	}
	return nil
}
