package app

// liveFeature holds what features that are wired later need from the live engine.
type liveFeature struct{}

func (a *App) wireLive() error {
	a.live = liveFeature{}
	return nil
}
