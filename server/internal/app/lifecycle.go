package app

import (
	"context"
	"errors"
	"net"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"

	"versicle/server/internal/database"
)

const shutdownTimeout = 5 * time.Second

// OnStart registers a hook that runs after the migrations and before the first request.
func (a *App) OnStart(hook func(ctx context.Context) error) {
	a.startHooks = append(a.startHooks, hook)
}

// RunInBackground registers a task that gets its own goroutine and must return when ctx is cancelled.
func (a *App) RunInBackground(task func(ctx context.Context)) {
	a.backgroundTasks = append(a.backgroundTasks, task)
}

// OnShutdown registers a hook that runs before HTTP requests are drained, such as one that closes sockets.
func (a *App) OnShutdown(hook func()) {
	a.shutdownHooks = append(a.shutdownHooks, hook)
}

// Initialize connects to PostgreSQL, migrates it and runs the start hooks. It does not need Redis.
func (a *App) Initialize(ctx context.Context) error {
	if err := database.Ping(ctx, a.DB); err != nil {
		return err
	}
	if err := database.Migrate(ctx, a.DB); err != nil {
		return err
	}
	for _, hook := range a.startHooks {
		if err := hook(ctx); err != nil {
			return err
		}
	}
	return nil
}

// Serve handles requests until ctx is cancelled, then finishes active requests and stops background tasks.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// Background tasks outlive ctx, because requests that are being drained still publish events.
	backgroundContext, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	for _, task := range a.backgroundTasks {
		group.Go(func() { task(backgroundContext) })
	}
	listenResult := make(chan error, 1)
	group.Go(func() {
		listenResult <- a.API.Fiber.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true})
	})
	a.Logger.Info("listening", "address", listener.Addr().String(), "publicUrl", a.Config.PublicURL, "version", Version)

	var err error
	select {
	case err = <-listenResult:
	case <-ctx.Done():
	}
	a.stopHTTP(listener)
	stopBackground()
	group.Wait()
	// Closing a connection that an outage has already broken fails, but loses nothing.
	if closeErr := a.closeConnections(); closeErr != nil {
		a.Logger.Warn("close connections", "error", closeErr)
	}
	return err
}

func (a *App) stopHTTP(listener net.Listener) {
	a.Logger.Info("shutting down")
	for _, hook := range a.shutdownHooks {
		hook()
	}
	if err := a.API.Fiber.ShutdownWithTimeout(shutdownTimeout); err != nil {
		a.Logger.Warn("connections still active at shutdown", "error", err)
	}
	// Fiber closes the listener only if it had already begun to accept.
	_ = listener.Close()
}

func (a *App) closeConnections() error {
	return errors.Join(a.Redis.Close(), database.Close(a.DB))
}
