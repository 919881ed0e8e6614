package app

import "versicle/server/internal/account"

func (a *App) wireAccounts() error {
	var accountConfig account.Config
	if err := a.Environment.Parse(&accountConfig); err != nil {
		return err
	}
	account.Register(a.API, account.Dependencies{Config: accountConfig, DB: a.DB, Clock: a.Clock, Sessions: a.Sessions})
	return nil
}
