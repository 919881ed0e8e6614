package app

import (
	"versicle/server/internal/account"
	"versicle/server/internal/mail"
	"versicle/server/internal/team"
)

func (a *App) wireAccounts() error {
	var settings struct {
		Account account.Config
		Mail    mail.Config
	}
	if err := a.Environment.Parse(&settings); err != nil {
		return err
	}
	sender, err := mail.NewSender(settings.Mail)
	if err != nil {
		return err
	}
	account.Register(a.API, account.Dependencies{
		Config: settings.Account, DB: a.DB, Clock: a.Clock, Logger: a.Logger, Sessions: a.Sessions,
		Writer: a.Writer, Jobs: a.Jobs, Sender: sender, PublicURL: a.Config.PublicURL,
	})
	teamService := team.Service{
		DB: a.DB, Clock: a.Clock, Sessions: a.Sessions, Writer: a.Writer, CodeGuard: a.CodeGuard, PublicURL: a.Config.PublicURL,
	}
	teamService.Register(a.API, a.Jobs)
	return nil
}
