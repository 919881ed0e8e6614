package app

import (
	"versicle/server/internal/display"
	"versicle/server/internal/live"
	"versicle/server/internal/mediaurl"
	"versicle/server/internal/realtime"
)

// liveFeature holds what features that are wired later need from the live engine.
type liveFeature struct {
	hub *realtime.Hub
}

// GetHub returns the socket hub, which also holds the live engine and the presenter.
func (a *App) GetHub() *realtime.Hub { return a.live.hub }

func (a *App) wireLive() error {
	displays := &display.Service{DB: a.DB, Clock: a.Clock, Events: a.Events, CodeGuard: a.CodeGuard, PublicURL: a.Config.PublicURL}
	displays.Register(a.API)
	a.Jobs.Schedule("@hourly", "display:delete-old-codes", displays.DeleteOldCodes)

	presenter := &live.Presenter{Clock: a.Clock, Signer: mediaurl.NewSigner(a.Config.SecretKey), PublicURL: a.Config.PublicURL}
	hub := realtime.NewHub(a.API, realtime.Dependencies{
		DB: a.DB, Clock: a.Clock, Logger: a.Logger, Events: a.Events, Sessions: a.Sessions,
		CodeGuard: a.CodeGuard, RoomActivity: a.RoomActivity, Displays: displays, Presenter: presenter,
	})
	live.Register(a.API, hub.Engine, presenter)
	a.Writer.Observe(hub.Engine.ObserveWrite)
	a.RunInBackground(hub.Engine.RunDeadlines)
	a.RunInBackground(hub.Run)
	a.OnShutdown(hub.Close)

	a.live = liveFeature{hub: hub}
	return nil
}
