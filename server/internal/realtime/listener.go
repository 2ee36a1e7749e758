package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"walkingfootballsquad.org/server/internal/database"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// idleInterval is the idle time after which the listener checks that its connection is alive.
	idleInterval = 30 * time.Second
	queryTimeout = 5 * time.Second
)

// Listener receives the events of every instance, in commit order.
type Listener struct {
	DatabaseURL string
	Logger      *slog.Logger
	HandleEvent func(context.Context, Event)
	// SetListening is called when LISTEN starts and stops. Events are lost while it is stopped.
	SetListening func(isListening bool)
}

// Run listens until ctx is done, and reconnects after any failure.
func (l *Listener) Run(ctx context.Context) {
	for ctx.Err() == nil {
		if err := l.listenUntilFailure(ctx); ctx.Err() == nil {
			l.Logger.Warn("realtime listener failed", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
}

func (l *Listener) listenUntilFailure(ctx context.Context) (err error) {
	connectContext, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectContext, l.DatabaseURL)
	if err != nil {
		return database.NewConnectionError(err)
	}
	defer func() { err = errors.Join(err, connection.Close(context.WithoutCancel(ctx))) }()
	if _, err := connection.Exec(connectContext, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen: %w", err)
	}

	l.SetListening(true)
	defer l.SetListening(false)
	for err == nil {
		err = l.receiveEvent(ctx, connection)
	}
	return err
}

func (l *Listener) receiveEvent(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, idleInterval)
	defer cancelWait()
	received, err := connection.WaitForNotification(waitContext)

	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if errors.Is(err, context.DeadlineExceeded) {
		return connection.Ping(ctx)
	}
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}
	var event Event
	if err := json.Unmarshal([]byte(received.Payload), &event); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}
	l.HandleEvent(ctx, event)
	return nil
}
