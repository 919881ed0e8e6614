package app

func (a *App) wireTranslation() error {
	return nil
}
