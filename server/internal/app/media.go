package app

import (
	"context"
	"fmt"
	"os"

	"versicle/server/internal/media"
	"versicle/server/internal/mediaurl"
)

// mediaFeature holds what features that are wired later need from media.
type mediaFeature struct {
	signer mediaurl.Signer
}

func (a *App) wireMedia() error {
	var config media.Config
	if err := a.Environment.Parse(&config); err != nil {
		return err
	}
	store := &media.Store{
		DB: a.DB, Writer: a.Writer, Clock: a.Clock, Logger: a.Logger,
		Directory: media.LocalDirectory(config.Directory), QuotaBytes: config.QuotaBytes,
	}
	a.media = mediaFeature{signer: mediaurl.NewSigner(a.Config.SecretKey)}
	media.Register(a.API, store, a.media.signer, a.Sessions)
	a.Writer.Observe(store.ObserveDeletions)
	a.Jobs.Schedule("@hourly", "media:delete-orphaned", store.DeleteOrphanedFiles)
	a.OnStart(func(context.Context) error {
		if err := os.MkdirAll(config.Directory, 0o750); err != nil {
			return fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
		}
		return nil
	})
	return nil
}
