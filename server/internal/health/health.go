// Package health serves the liveness and readiness probes and the server's description.
package health

import (
	"context"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
)

const (
	databaseProbeTimeout = 3 * time.Second
	redisProbeTimeout    = 500 * time.Millisecond
)

// ServerInfo lets an app check a server address.
type ServerInfo struct {
	Version   string `json:"version"`
	PublicURL string `json:"publicUrl" doc:"The origin that links and QR codes contain."`
}

// Readiness describes a server that can reach PostgreSQL.
type Readiness struct {
	IsRedisAvailable bool `json:"isRedisAvailable" doc:"Slides work without Redis; background jobs do not."`
}

// Register adds the three public operations.
func Register(api *httpapi.API, db *gorm.DB, redisClient *redis.Client, info ServerInfo) {
	httpapi.Register(api, httpapi.Operation{
		ID: "getServerInfo", Method: http.MethodGet, Path: "/server-info",
		Summary: "Get the server's version and public URL", Access: httpapi.AccessPublic,
	}, func(context.Context, *httpapi.Empty) (*httpapi.Response[ServerInfo], error) {
		return httpapi.Respond(info, nil)
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "checkLiveness", Method: http.MethodGet, Path: "/healthz",
		Summary: "Check that the process is running", Access: httpapi.AccessPublic,
	}, func(context.Context, *httpapi.Empty) (*httpapi.Response[string], error) {
		return httpapi.Respond("ok", nil)
	})
	httpapi.Register(api, httpapi.Operation{
		ID: "checkReadiness", Method: http.MethodGet, Path: "/readyz",
		Summary: "Check that PostgreSQL is reachable", Access: httpapi.AccessPublic,
	}, func(ctx context.Context, _ *httpapi.Empty) (*httpapi.Response[Readiness], error) {
		ctx, cancel := context.WithTimeout(ctx, databaseProbeTimeout)
		defer cancel()
		if err := database.Ping(ctx, db); err != nil {
			return nil, apierror.Unavailable("PostgreSQL")
		}
		return httpapi.Respond(Readiness{IsRedisAvailable: pingRedis(ctx, redisClient, redisProbeTimeout) == nil}, nil)
	})
}
