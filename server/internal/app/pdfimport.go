package app

import "versicle/server/internal/pdfimport"

func (a *App) wirePDFImport() error {
	pdfimport.Register(a.API, pdfimport.NewExtractor(a.Jobs, a.Redis, a.Config.RedisNamespace), a.Clock)
	return nil
}
