package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"walkingfootballsquad.org/server/internal/database"
	"walkingfootballsquad.org/server/internal/httpapi"
)

const (
	readTimeout     = 20 * time.Second
	writeTimeout    = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

// ListenAndServe runs the server on HTTP_ADDR until ctx is done.
func ListenAndServe(ctx context.Context, dependencies Dependencies) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", dependencies.Config.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	return Serve(ctx, listener, dependencies)
}

// Serve runs the server on listener until ctx is done, then finishes the requests in progress.
func Serve(ctx context.Context, listener net.Listener, dependencies Dependencies) (err error) {
	logger := dependencies.Logger
	pool, err := database.OpenMigrated(ctx, dependencies.Config.DatabaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, pool.Close()) }()

	handlers := NewHandlers(pool.DB, dependencies)
	router, err := httpapi.NewRouter(handlers, httpapi.RouterOptions{
		TrustedProxies: dependencies.Config.TrustedProxies,
		Middleware:     dependencies.Middleware,
	})
	if err != nil {
		return err
	}

	notificationWorker, err := newWorker(pool.DB, dependencies)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, router, logger) })
	group.Go(func() error { return notificationWorker.Run(ctx) })
	group.Go(func() error {
		runBackgroundJobs(ctx, handlers, dependencies.Config.DatabaseURL)
		return nil
	})
	logger.Info("listening", "address", listener.Addr().String())
	return group.Wait()
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:        handler,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
		ErrorLog:       slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	select {
	case err := <-serveError:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}
