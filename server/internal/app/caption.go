package app

import (
	"context"

	"versicle/server/internal/caption"
	"versicle/server/internal/translation"
)

func (a *App) wireCaption() error {
	var config caption.Config
	if err := a.Environment.Parse(&config); err != nil {
		return err
	}
	if err := config.Validate(); err != nil {
		return err
	}
	service := &caption.Service{
		Config: config, Hub: a.GetHub(), Jobs: a.Jobs, Logger: a.Logger, Redis: a.Redis, RedisNamespace: a.Config.RedisNamespace,
		TranslateText: func(ctx context.Context, targetLanguage, text string) string {
			return a.translation.service.TranslateText(ctx, translation.Pair{Source: config.Language, Target: targetLanguage}, text)
		},
	}
	service.Register(a.API)
	return nil
}
