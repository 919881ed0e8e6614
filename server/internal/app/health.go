package app

import (
	"context"

	"versicle/server/internal/health"
)

func (a *App) wireHealth() error {
	health.Register(a.API, a.DB, a.Redis, health.ServerInfo{Version: Version, PublicURL: a.Config.PublicURL})
	a.RunInBackground(func(ctx context.Context) { health.MonitorRedis(ctx, a.Redis, a.Logger) })
	return nil
}
