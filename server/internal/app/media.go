package app

// mediaFeature holds what features that are wired later need from media.
type mediaFeature struct{}

func (a *App) wireMedia() error {
	a.media = mediaFeature{}
	return nil
}
