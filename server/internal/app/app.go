// Package app wires the server's packages together. Each feature has its own wiring file.
package app

import (
	"context"
	"errors"
	"log/slog"

	"github.com/danielgtaylor/huma/v2"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/config"
	"versicle/server/internal/database"
	"versicle/server/internal/events"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/jobs"
	"versicle/server/internal/ratelimit"
	"versicle/server/internal/room"
	"versicle/server/internal/secret"
)

// Version is the server's release.
const Version = "1.0.0"

// App is one server instance.
type App struct {
	Environment  config.Environment
	Config       config.Config
	Logger       *slog.Logger
	Clock        clockwork.Clock
	DB           *gorm.DB
	Redis        *redis.Client
	API          *httpapi.API
	Sessions     *auth.Sessions
	Events       *events.Bus
	Jobs         *jobs.Runner
	Writer       *changefeed.Writer
	CodeGuard    *ratelimit.CodeGuard
	RoomActivity *room.Activity

	media mediaFeature
	live  liveFeature

	translation translationFeature

	startHooks      []func(ctx context.Context) error
	backgroundTasks []func(ctx context.Context)
	shutdownHooks   []func()
}

// New builds an App. Neither New nor a wiring method performs I/O: that belongs in OnStart or RunInBackground.
func New(environment config.Environment, logger *slog.Logger, clock clockwork.Clock) (*App, error) {
	a := &App{Environment: environment, Logger: logger, Clock: clock}
	// The order is also that of the change feed's observers: cascades run before live reads their result.
	for _, wire := range []func() error{
		a.wireShared, a.wireHealth, a.wireRecords, a.wireAccounts,
		a.wireMedia, a.wireLive, a.wireUsage, a.wireTranslation, a.wireCaption, a.wirePDFImport, a.wireWeb,
	} {
		if err := wire(); err != nil {
			return nil, err
		}
	}
	return a, nil
}

func (a *App) wireShared() error {
	var err error
	if a.Config, err = config.Load(a.Environment); err != nil {
		return err
	}
	if a.DB, err = database.Open(a.Config.DatabaseURL, a.Config.DatabasePoolSize); err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(a.Config.RedisURL)
	if err != nil {
		// The parser's message can quote the password.
		return errors.New("REDIS_URL is malformed: expected redis://host:6379")
	}
	redisOptions.ContextTimeoutEnabled = true
	a.Redis = redis.NewClient(redisOptions)
	a.Events = events.NewBus(a.Redis, a.Config.RedisNamespace, a.Logger)
	a.Jobs = jobs.NewRunner(a.Redis, a.Config.RedisNamespace, a.Logger)
	a.Sessions = auth.NewSessions(a.DB, a.Clock, a.Config.SecretKey)
	a.Writer = changefeed.NewWriter(a.DB, a.Clock, a.Events)
	a.CodeGuard = ratelimit.NewCodeGuard(a.Clock)
	a.API = httpapi.New(httpapi.Options{
		Version: Version, TrustedProxies: a.Config.TrustedProxies, Sessions: a.Sessions, Logger: a.Logger,
	})
	a.RunInBackground(a.Events.Run)
	a.RunInBackground(a.Jobs.Run)
	return nil
}

// BuildOpenAPI describes the API from an App that is never started, so it needs no database or configuration.
func BuildOpenAPI() (*huma.OpenAPI, error) {
	environment := config.Environment{"DATABASE_URL": "postgres://", "SECRET_KEY": secret.NewToken() + secret.NewToken()}
	a, err := New(environment, slog.New(slog.DiscardHandler), clockwork.NewRealClock())
	if err != nil {
		return nil, err
	}
	return a.API.BuildOpenAPI(), a.closeConnections()
}
