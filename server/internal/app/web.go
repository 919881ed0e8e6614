package app

import (
	"context"

	"versicle/server/internal/web"
)

func (a *App) wireWeb() error {
	if a.Config.WebDirectory == "" {
		return nil
	}
	a.OnStart(func(context.Context) error {
		if err := web.CheckDirectory(a.Config.WebDirectory); err != nil {
			a.Logger.Warn("web pages are missing, check WEB_DIRECTORY", "error", err)
		}
		return nil
	})
	web.Register(a.API.Fiber, a.Config.WebDirectory, a.Config.PublicURL)
	return nil
}
