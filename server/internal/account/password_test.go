package account_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/account"
	"versicle/server/internal/apierror"
	"versicle/server/internal/app"
	"versicle/server/internal/apptest"
	"versicle/server/internal/events"
	"versicle/server/internal/team"
)

const (
	newPassword = "a brand new password"
	resetPath   = "/auth/password-reset"
	confirmPath = "/auth/password-reset/confirm"
)

var passwordChange = account.PasswordChange{CurrentPassword: apptest.Password, NewPassword: newPassword}

func requirePasswordReplaced(client *apptest.Client) {
	client.Post("/auth/login", credentials).RequireError(http.StatusForbidden, apierror.CodeInvalidCredentials)
	client.Post("/auth/login", account.Credentials{Email: email, Password: newPassword}).RequireStatus(http.StatusOK)
}

// startReset creates an account, requests a reset and reads the token from the mail.
func startReset(t *testing.T, options ...apptest.Option) (*apptest.Client, account.PasswordResetConfirmation) {
	server, inbox := startWithMail(t, options...)
	owner := server.CreateAccount(email)
	require.Equal(t, "Welcome to Versicle", inbox.ReceiveMail().Subject)
	owner.Post(resetPath, account.PasswordResetRequest{Email: email}).RequireStatus(http.StatusNoContent)
	match := regexp.MustCompile(server.URL + `/app/reset-password#(\w+)`).FindStringSubmatch(inbox.ReceiveMail().Body)
	require.NotNil(t, match)
	return owner, account.PasswordResetConfirmation{Token: match[1], Password: newPassword}
}

func TestChangePassword_ReplacesThePassword(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).CreateAccount(email)

	owner.Post("/auth/password", passwordChange).RequireStatus(http.StatusNoContent)

	requirePasswordReplaced(owner)
}

func TestChangePassword_RequiresTheCurrentPassword(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).CreateAccount(email)

	owner.Post("/auth/password", account.PasswordChange{CurrentPassword: "wrong password", NewPassword: newPassword}).
		RequireError(http.StatusForbidden, apierror.CodeInvalidCredentials)
}

func TestChangePassword_RevokesOnlyTheOwnersOtherDevices(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	phone, laptop := server.CreateAccount(email), server.LogIn(email)
	volunteer := phone.CreateVolunteer(apptest.Save(phone, apptest.NewRoom()).ID)

	phone.Post("/auth/password", passwordChange).RequireStatus(http.StatusNoContent)

	laptop.RequireRevoked()
	phone.Get("/rooms").RequireStatus(http.StatusOK)
	volunteer.Get("/rooms").RequireStatus(http.StatusOK)
}

func TestPasswordReset_ReplacesThePasswordThroughTheMailedLink(t *testing.T) {
	t.Parallel()
	owner, confirmation := startReset(t)

	owner.Post(confirmPath, confirmation).RequireStatus(http.StatusNoContent)

	requirePasswordReplaced(owner)
}

func TestPasswordReset_RevokesAndAnnouncesEverySession(t *testing.T) {
	t.Parallel()
	revokedIDs := make(chan string, 2)
	owner, confirmation := startReset(t, apptest.WithSetup(func(a *app.App) {
		events.Subscribe(a.Events, events.SessionRevoked, func(sessionID string) { revokedIDs <- sessionID })
	}))
	volunteer := owner.CreateVolunteer(apptest.Save(owner, apptest.NewRoom()).ID)

	owner.Post(confirmPath, confirmation).RequireStatus(http.StatusNoContent)

	owner.RequireRevoked()
	volunteer.RequireRevoked()
	require.Len(t, revokedIDs, 2)
	assert.ElementsMatch(t, []string{owner.SessionID, volunteer.SessionID}, []string{<-revokedIDs, <-revokedIDs})
}

func TestPasswordReset_InvalidatesUnusedInvitations(t *testing.T) {
	t.Parallel()
	owner, confirmation := startReset(t)
	invitation := owner.CreateInvitation(apptest.Save(owner, apptest.NewRoom()).ID)

	owner.Post(confirmPath, confirmation).RequireStatus(http.StatusNoContent)

	owner.Post("/invitations/accept", team.InvitationAcceptance{Code: invitation.Code, Name: "Sound desk"}).
		RequireError(http.StatusNotFound, apierror.CodeUnknown)
}

func TestPasswordReset_AcceptsATokenOnce(t *testing.T) {
	t.Parallel()
	owner, confirmation := startReset(t)
	owner.Post(confirmPath, confirmation).RequireStatus(http.StatusNoContent)

	owner.Post(confirmPath, confirmation).RequireError(http.StatusNotFound, apierror.CodeUnknown)
}

func TestPasswordReset_KeepsTheTokenAfterATooShortPassword(t *testing.T) {
	t.Parallel()
	owner, confirmation := startReset(t)
	owner.Post(confirmPath, account.PasswordResetConfirmation{Token: confirmation.Token, Password: "short"}).RequireInvalidField("password")

	owner.Post(confirmPath, confirmation).RequireStatus(http.StatusNoContent)
}

func TestPasswordReset_RejectsAnExpiredToken(t *testing.T) {
	t.Parallel()
	clock := clockwork.NewFakeClock()
	owner, confirmation := startReset(t, apptest.WithClock(clock))

	clock.Advance(account.ResetLifetime + time.Second)

	owner.Post(confirmPath, confirmation).RequireError(http.StatusGone, apierror.CodeExpired)
}

func TestPasswordReset_AnswersAndRateLimitsKnownAndUnknownEmailsAlike(t *testing.T) {
	t.Parallel()
	server, _ := startWithMail(t)
	client := server.CreateAccount(email)
	for _, request := range []account.PasswordResetRequest{{Email: email}, {Email: "unknown@example.org"}} {
		for range account.MaxResetMailsPerHour {
			client.Post(resetPath, request).RequireStatus(http.StatusNoContent)
		}
		client.Post(resetPath, request).RequireError(http.StatusTooManyRequests, apierror.CodeRateLimited)
	}
}

func TestPasswordReset_ReportsThatMailIsNotConfigured(t *testing.T) {
	t.Parallel()
	apptest.Start(t).NewClient("").Post(resetPath, account.PasswordResetRequest{Email: email}).
		RequireError(http.StatusNotImplemented, apierror.CodeNotConfigured)
}
