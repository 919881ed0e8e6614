package app

import "versicle/server/internal/translation"

// translationFeature holds what features that are wired later need from translation.
type translationFeature struct {
	service *translation.Service
}

func (a *App) wireTranslation() error {
	var config translation.Config
	if err := a.Environment.Parse(&config); err != nil {
		return err
	}
	translator, err := translation.NewTranslator(config)
	if err != nil {
		return err
	}
	service := translation.NewService(translation.Dependencies{
		Translator: translator, DB: a.DB, Clock: a.Clock, Logger: a.Logger, Events: a.Events, Jobs: a.Jobs, Hub: a.live.hub,
		Redis: a.Redis, RedisNamespace: a.Config.RedisNamespace,
	})
	translation.Register(a.API, service, a.CodeGuard)
	a.RunInBackground(service.Run)
	a.translation = translationFeature{service: service}
	return nil
}
