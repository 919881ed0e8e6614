package app

import "versicle/server/internal/usage"

func (a *App) wireUsage() error {
	usage.Register(a.API, a.DB, a.Clock, a.Sessions)
	a.live.hub.Engine.ObserveSongs(usage.LogLiveSong)
	a.Writer.Observe(usage.ObserveWrite)
	return nil
}
