package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"time"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"feltvern.no/server/internal/application"
	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/scheduler"
)

const (
	headerTimeout = 10 * time.Second
	// bodyTimeout allows for a large file over a weak mobile connection.
	bodyTimeout     = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// ballastBytes is allocated and never used, which raises the heap size at which the garbage
// collector runs. Without it the heap is so small that every large push or pull causes a collection.
// Unlike a higher GOGC, it adds a constant to the peak memory.
const ballastBytes = 16 << 20

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply migrations, then serve the API",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadServer()
			if err != nil {
				return err
			}
			return runWithDependencies(func(dependencies application.Dependencies) error {
				return runServer(command.Context(), settings, dependencies)
			})
		},
	}
}

func runServer(ctx context.Context, settings config.Server, dependencies application.Dependencies) error {
	app, err := application.New(settings, dependencies)
	if err != nil {
		return err
	}
	defer app.AccountMail.WaitForResets()
	defer runtime.KeepAlive(make([]byte, ballastBytes))
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, "api", settings.ListenAddress, app.Handler) })
	if settings.MetricsAddress != "" {
		group.Go(func() error { return serveHTTP(ctx, "metrics", settings.MetricsAddress, app.Metrics.NewHandler()) })
	}
	group.Go(func() error { return app.Live.Run(ctx) })
	group.Go(func() error {
		return scheduler.RunJobs(ctx, app.Logger,
			scheduler.Job{Name: "delete expired sessions", Interval: time.Hour, Run: app.Auth.DeleteExpiredRows})
	})
	return group.Wait()
}

// serveHTTP serves until ctx is cancelled, then lets the requests in progress finish.
func serveHTTP(ctx context.Context, service, address string, handler http.Handler) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen for %s requests on %q: %w", service, address, err)
	}
	slog.Info("listening", "address", listener.Addr().String(), "service", service)
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       bodyTimeout,
		WriteTimeout:      bodyTimeout,
		IdleTimeout:       idleTimeout,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	return server.Close()
}
