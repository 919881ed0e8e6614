// Package httpapi sets up Fiber and huma, and registers operations behind access control.
package httpapi

import (
	"log/slog"
	"runtime/debug"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"versicle/server/internal/auth"
)

const (
	maxBodyBytes       = 1 << 20
	requestTimeout     = 30 * time.Second
	idleTimeout        = 150 * time.Second
	maxHeaderBytes     = 8 << 10
	preflightMaxAgeSec = 7200
)

// Options configures New.
type Options struct {
	Version        string
	TrustedProxies []string
	Sessions       *auth.Sessions
	Logger         *slog.Logger
}

// API is the HTTP server and its OpenAPI description.
type API struct {
	Fiber    *fiber.App
	huma     huma.API
	sessions *auth.Sessions
	logger   *slog.Logger
	mounts   map[string]fiber.Handler
}

// New returns an API with its middleware and no operations.
func New(options Options) *API {
	api := &API{sessions: options.Sessions, logger: options.Logger, mounts: map[string]fiber.Handler{}}
	api.Fiber = fiber.New(fiber.Config{
		Immutable:                    true,
		CaseSensitive:                true,
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    maxBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  requestTimeout,
		IdleTimeout:                  idleTimeout,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: options.TrustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
		ErrorHandler:                 api.sendError,
	})
	api.Fiber.Use(
		recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: api.logPanic}),
		api.serveMounts,
		api.logRequest,
		// Any origin is safe: credentials are bearer tokens, which browsers never attach by themselves.
		cors.New(cors.Config{MaxAge: preflightMaxAgeSec}),
		compress.New(compress.Config{Level: compress.LevelBestSpeed}),
		setDefaultHeaders,
	)
	api.huma = humafiber.New(api.Fiber, newHumaConfig(options.Version))
	return api
}

// Mount serves every path under prefix ahead of compression, CORS and access control.
func (a *API) Mount(prefix string, handler fiber.Handler) {
	a.mounts[prefix] = handler
}

func (a *API) serveMounts(c fiber.Ctx) error {
	for prefix, handler := range a.mounts {
		if strings.HasPrefix(c.Path(), prefix) {
			return handler(c)
		}
	}
	return c.Next()
}

// logRequest logs the route pattern, never the URL, which can contain a follow code or a signature.
func (a *API) logRequest(c fiber.Ctx) error {
	startTime := time.Now()
	err := c.Next()
	if err != nil {
		err = a.sendError(c, err)
	}
	a.logger.Debug("request", "method", c.Method(), "route", c.Route().Path,
		"status", c.Response().StatusCode(), "duration", time.Since(startTime))
	return err
}

func (a *API) logPanic(c fiber.Ctx, value any) {
	a.logger.Error("panic", "route", c.Route().Path, "value", value, "stack", string(debug.Stack()))
}

func setDefaultHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}
