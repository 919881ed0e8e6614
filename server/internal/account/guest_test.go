package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/account"
	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/auth"
	"versicle/server/internal/mail/mailtest"
	"versicle/server/internal/setlist"
)

const email = "leader@example.org"

var credentials = account.Credentials{Email: email, Password: apptest.Password}

func startWithMail(t *testing.T, options ...apptest.Option) (*apptest.Server, *mailtest.Inbox) {
	inbox := mailtest.Start(t)
	return apptest.Start(t, append(options, apptest.WithSMTP(inbox.URL))...), inbox
}

func TestCreateGuest_IsRateLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, apptest.WithEnv("GUEST_LIMIT_PER_HOUR", "1"))
	server.CreateGuest()

	server.NewClient("").Post("/auth/guest", nil).RequireError(http.StatusTooManyRequests, apierror.CodeRateLimited)
}

func TestUpgradeGuest_KeepsSongsForAnotherDevice(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	guest := server.CreateGuest()
	apptest.Save(guest, apptest.NewSong("Amazing Grace", "Amazing grace"))
	apptest.Save(guest, apptest.NewSong("Abide with Me", "Abide with me"))

	guest.Post("/auth/upgrade", credentials).RequireStatus(http.StatusOK)

	assert.Len(t, server.LogIn(email).PullChanges(0).Songs, 2)
}

func TestUpgradeGuest_SucceedsOnRetryWithTheGuestToken(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	guest.Post("/auth/upgrade", credentials).RequireStatus(http.StatusOK)

	grant := apptest.Decode[auth.Grant](guest.Post("/auth/upgrade", credentials))

	assert.Equal(t, email, grant.User.Email)
	assert.False(t, grant.User.IsGuest)
}

func TestUpgradeGuest_CannotReplaceAnAccountsCredentials(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).CreateAccount(email)

	owner.Post("/auth/upgrade", account.Credentials{Email: "other@example.org", Password: apptest.Password}).
		RequireError(http.StatusForbidden, apierror.CodeForbidden)
	owner.Post("/auth/upgrade", account.Credentials{Email: email, Password: "another password"}).
		RequireError(http.StatusForbidden, apierror.CodeInvalidCredentials)
}

func TestUpgradeGuest_RejectsATakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.CreateAccount(email)

	server.CreateGuest().Post("/auth/upgrade", account.Credentials{Email: " LEADER@example.org ", Password: apptest.Password}).
		RequireError(http.StatusConflict, apierror.CodeEmailTaken)
}

func TestUpgradeGuest_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	for invalid, expectedField := range map[account.Credentials]string{
		{Email: "leader", Password: apptest.Password}:                         "email",
		{Email: "Leader <leader@example.org>", Password: apptest.Password}:    "email",
		{Email: email + "\r\nBcc: b@example.org", Password: apptest.Password}: "email",
		{Email: email, Password: "1234567"}:                                   "password",
		{Email: email, Password: strings.Repeat("é", 37)}:                     "password",
	} {
		guest.Post("/auth/upgrade", invalid).RequireInvalidField(expectedField)
	}
}

func TestUpgradeGuest_SendsAWelcomeMailInTheRequestLanguage(t *testing.T) {
	t.Parallel()
	server, inbox := startWithMail(t)

	server.CreateGuest().WithHeader("Accept-Language", "pt-BR").Post("/auth/upgrade", credentials).RequireStatus(http.StatusOK)

	received := inbox.ReceiveMail()
	assert.Equal(t, email, received.Recipient)
	assert.Equal(t, "Boas-vindas ao Versicle", received.Subject)
}

func TestMergeGuest_DeliversTheGuestsRecordsAfterTheAccountsCursor(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	owner, guest := server.CreateAccount(email), server.CreateGuest()
	apptest.Save(owner, apptest.NewSong("Abide with Me", "Abide with me"))
	cursor := owner.PullChanges(0).Cursor
	guestSong := apptest.Save(guest, apptest.NewSong("Amazing Grace", "Amazing grace"))
	apptest.Save(guest, apptest.NewItem(apptest.Save(guest, apptest.NewRoom()).ID, setlist.KindSong, guestSong.ID))

	owner.Post("/auth/merge-guest", account.GuestMerge{GuestToken: guest.Token}).RequireStatus(http.StatusNoContent)

	page := owner.PullChanges(cursor)
	require.Len(t, page.Songs, 1)
	assert.Equal(t, guestSong.ID, page.Songs[0].ID)
	assert.Len(t, page.Rooms, 1)
	assert.Len(t, page.SetlistItems, 1)
}

func TestMergeGuest_RevokesTheGuestAndItsVolunteers(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	owner, guest := server.CreateAccount(email), server.CreateGuest()
	volunteer := guest.CreateVolunteer(apptest.Save(guest, apptest.NewRoom()).ID)

	owner.Post("/auth/merge-guest", account.GuestMerge{GuestToken: guest.Token}).RequireStatus(http.StatusNoContent)

	guest.RequireRevoked()
	volunteer.RequireRevoked()
}

func TestMergeGuest_SucceedsOnRetry(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	owner, merge := server.CreateAccount(email), account.GuestMerge{GuestToken: server.CreateGuest().Token}
	owner.Post("/auth/merge-guest", merge).RequireStatus(http.StatusNoContent)

	owner.Post("/auth/merge-guest", merge).RequireStatus(http.StatusNoContent)
}

func TestMergeGuest_DoesNotApplyAGuestsRetriedWriteAgain(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	guest, owner := server.CreateGuest(), server.CreateAccount(email)
	firstWrite := apptest.NewSong("Amazing Grace", "Amazing grace")
	editedSong := apptest.Save(guest.WithHeader("Idempotency-Key", "first"), firstWrite)
	editedSong.Author = "John Newton"
	apptest.Save(guest, editedSong)
	owner.Post("/auth/merge-guest", account.GuestMerge{GuestToken: guest.Token}).RequireStatus(http.StatusNoContent)

	apptest.Save(owner.WithHeader("Idempotency-Key", "first"), firstWrite)

	assert.Len(t, owner.PullChanges(0).Songs, 1)
}

func TestMergeGuest_RejectsAnotherAccountsToken(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	merge := account.GuestMerge{GuestToken: server.CreateAccount("other@example.org").Token}

	server.CreateAccount(email).Post("/auth/merge-guest", merge).RequireError(http.StatusForbidden, apierror.CodeForbidden)
}

func TestMergeGuest_RejectsTheTokenOfAGuestsVolunteer(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	guest := server.CreateGuest()
	merge := account.GuestMerge{GuestToken: guest.CreateVolunteer(apptest.Save(guest, apptest.NewRoom()).ID).Token}

	server.CreateAccount(email).Post("/auth/merge-guest", merge).RequireError(http.StatusNotFound, apierror.CodeNotFound)
}

func TestMergeGuest_ReportsAnInvalidGuestTokenAsNotFound(t *testing.T) {
	t.Parallel()
	owner := apptest.Start(t).CreateAccount(email)

	owner.Post("/auth/merge-guest", account.GuestMerge{GuestToken: "invalid"}).RequireError(http.StatusNotFound, apierror.CodeNotFound)
}
