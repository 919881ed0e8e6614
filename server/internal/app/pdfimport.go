package app

func (a *App) wirePDFImport() error {
	return nil
}
