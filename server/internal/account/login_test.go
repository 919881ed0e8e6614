package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/account"
	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
)

var wrongCredentials = account.Credentials{Email: email, Password: "wrong password"}

func TestLogIn_IgnoresCaseAndSurroundingSpacesInTheEmail(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	owner := server.CreateAccount(email)

	assert.Equal(t, owner.User.ID, server.LogIn("  Leader@Example.ORG ").User.ID)
}

func TestLogIn_AnswersAnUnknownEmailLikeAWrongPassword(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	client := server.NewClient("")
	unknownEmailError := client.Post("/auth/login", wrongCredentials).RequireError(http.StatusForbidden, apierror.CodeInvalidCredentials)
	server.CreateAccount(email)

	wrongPasswordError := client.Post("/auth/login", wrongCredentials).RequireError(http.StatusForbidden, apierror.CodeInvalidCredentials)

	assert.Equal(t, unknownEmailError, wrongPasswordError)
}

func TestLogIn_NeverMatchesAGuestsEmptyCredentials(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.CreateGuest()

	server.NewClient("").Post("/auth/login", account.Credentials{}).RequireError(http.StatusForbidden, apierror.CodeInvalidCredentials)
}

func TestLogIn_RejectsAPasswordThatDiffersAfter72Bytes(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	password := strings.Repeat("a", 72)
	guest.Post("/auth/upgrade", account.Credentials{Email: email, Password: password}).RequireStatus(http.StatusOK)

	guest.Post("/auth/login", account.Credentials{Email: email, Password: password + "b"}).
		RequireError(http.StatusForbidden, apierror.CodeInvalidCredentials)
}

func TestLogIn_RateLimitsOnlyTheAddressThatGuessed(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, apptest.WithEnv("TRUSTED_PROXIES", "127.0.0.1"))
	server.CreateAccount(email)
	guesser := server.NewClient("").WithHeader("X-Forwarded-For", "192.0.2.1")
	for range account.MaxPasswordAttempts {
		guesser.Post("/auth/login", wrongCredentials).RequireStatus(http.StatusForbidden)
	}

	guesser.Post("/auth/login", credentials).RequireError(http.StatusTooManyRequests, apierror.CodeRateLimited)
	guesser.WithHeader("X-Forwarded-For", "192.0.2.2").Post("/auth/login", credentials).RequireStatus(http.StatusOK)
}

func TestLogIn_CountsAnIPv6PrefixAsOneAddress(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, apptest.WithEnv("TRUSTED_PROXIES", "127.0.0.1")).NewClient("")
	for range account.MaxPasswordAttempts {
		client.WithHeader("X-Forwarded-For", "2001:db8::1").Post("/auth/login", wrongCredentials).RequireStatus(http.StatusForbidden)
	}

	client.WithHeader("X-Forwarded-For", "2001:db8::2").Post("/auth/login", wrongCredentials).
		RequireError(http.StatusTooManyRequests, apierror.CodeRateLimited)
}

func TestLogOut_RevokesOnlyTheCallersSession(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	phone, laptop := server.CreateAccount(email), server.LogIn(email)

	phone.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	phone.RequireRevoked()
	laptop.Get("/account").RequireStatus(http.StatusOK)
}
