package app

func (a *App) wireCaption() error {
	return nil
}
