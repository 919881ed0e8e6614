package app

func (a *App) wireUsage() error {
	return nil
}
