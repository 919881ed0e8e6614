// Package apptest runs the whole server for a test, on a loopback port and a throw-away database.
package apptest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/app"
	"versicle/server/internal/config"
	"versicle/server/internal/testdb"
)

// Server is a running instance. It stops when the test ends.
type Server struct {
	*app.App
	URL string
	// Stop shuts the instance down gracefully. Further calls do nothing.
	Stop func()

	t          testing.TB
	httpClient *http.Client
}

type settings struct {
	environment config.Environment
	clock       clockwork.Clock
	setupHooks  []func(*app.App)
}

// Option customises a Server.
type Option func(*settings)

// WithEnv sets an environment variable of the server.
func WithEnv(name, value string) Option {
	return func(s *settings) { s.environment[name] = value }
}

// WithSMTP configures mail, typically with the URL of a mailtest.Inbox.
func WithSMTP(smtpURL string) Option {
	return func(s *settings) {
		s.environment["SMTP_URL"], s.environment["MAIL_FROM"] = smtpURL, "versicle@example.org"
	}
}

// WithClock replaces the real clock, typically with clockwork.NewFakeClock().
func WithClock(clock clockwork.Clock) Option {
	return func(s *settings) { s.clock = clock }
}

// WithSetup calls hook before the server starts, for example to subscribe to events.
func WithSetup(hook func(*app.App)) Option {
	return func(s *settings) { s.setupHooks = append(s.setupHooks, hook) }
}

// Start runs a server with its own database, Redis namespace and media directory.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	_, namespace := testdb.ConnectRedis(t)
	return startInstance(t, options, settings{clock: clockwork.NewRealClock(), environment: config.Environment{
		"LISTEN_ADDRESS":     "127.0.0.1:0",
		"DATABASE_URL":       testdb.CreateDatabase(t),
		"DATABASE_POOL_SIZE": "4",
		"REDIS_URL":          testdb.GetRedisURL(),
		"REDIS_NAMESPACE":    namespace,
		"SECRET_KEY":         namespace + namespace,
		"MEDIA_DIRECTORY":    t.TempDir(),
	}})
}

// StartPeer runs another instance with the same configuration and clock on another port.
// After Stop, it acts as a restart.
func (s *Server) StartPeer(options ...Option) *Server {
	s.t.Helper()
	return startInstance(s.t, options, settings{clock: s.Clock, environment: maps.Clone(s.Environment)})
}

func startInstance(t testing.TB, options []Option, settings settings) *Server {
	t.Helper()
	for _, apply := range options {
		apply(&settings)
	}
	listener, err := net.Listen("tcp", settings.environment["LISTEN_ADDRESS"])
	require.NoError(t, err)
	server := &Server{URL: "http://" + listener.Addr().String(), t: t, httpClient: &http.Client{Transport: &http.Transport{}}}
	if settings.environment["PUBLIC_URL"] == "" {
		settings.environment["PUBLIC_URL"] = server.URL
	}
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	server.App, err = app.New(settings.environment, logger, settings.clock)
	require.NoError(t, err)
	for _, hook := range settings.setupHooks {
		hook(server.App)
	}
	require.NoError(t, server.Initialize(t.Context()))

	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(ctx, listener) }()
	server.Stop = sync.OnceFunc(func() {
		server.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-serveResult)
	})
	t.Cleanup(server.Stop)
	server.NewClient("").Get("/healthz").RequireStatus(http.StatusOK)
	return server
}
