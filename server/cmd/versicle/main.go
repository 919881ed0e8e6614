// Command versicle is the Versicle server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9/logging"

	"versicle/server/internal/app"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/config"
	"versicle/server/internal/database"
)

// defaultGCPercent is twice Go's default. A collection scans every connection and delays broadcasts, and
// halving their frequency costs about 20 KB per connection.
const defaultGCPercent = 200

func main() {
	// Timestamps read from PostgreSQL are encoded in the local zone, and responses must not depend on the host's.
	time.Local = time.UTC
	if err := runCommand(strings.Join(os.Args[1:], " "), env.ToMap(os.Environ())); err != nil {
		fmt.Fprintln(os.Stderr, "versicle:", err)
		os.Exit(1)
	}
}

func runCommand(command string, environment config.Environment) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch command {
	case "", "serve":
		return runServer(ctx, environment)
	case "openapi":
		return printOpenAPI()
	case "rotate-sync-epoch":
		return rotateSyncEpoch(ctx, environment["DATABASE_URL"])
	default:
		return fmt.Errorf("unknown command %q: expected serve, openapi or rotate-sync-epoch", command)
	}
}

func runServer(ctx context.Context, environment config.Environment) error {
	if environment["GOGC"] == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	// go-redis prints every failed dial; the server reports an outage once.
	logging.Disable()
	var logLevel slog.LevelVar
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: &logLevel}))
	server, err := app.New(environment, logger, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	logLevel.Set(server.Config.LogLevel)
	if err := server.Initialize(ctx); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", server.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("cannot listen, check LISTEN_ADDRESS: %w", err)
	}
	return server.Serve(ctx, listener)
}

func printOpenAPI() error {
	document, err := app.BuildOpenAPI()
	if err != nil {
		return err
	}
	encoded, err := document.YAML()
	if err != nil {
		return err
	}
	_, err = os.Stdout.Write(encoded)
	return err
}

func rotateSyncEpoch(ctx context.Context, databaseURL string) error {
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	db, err := database.Open(databaseURL, 1)
	if err != nil {
		return err
	}
	if err := database.Ping(ctx, db); err != nil {
		return err
	}
	return errors.Join(changefeed.RotateSyncEpoch(db.WithContext(ctx)), database.Close(db))
}
