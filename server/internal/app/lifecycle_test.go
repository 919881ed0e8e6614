package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/account"
	"versicle/server/internal/apierror"
	"versicle/server/internal/app"
	"versicle/server/internal/apptest"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/config"
	"versicle/server/internal/health"
	"versicle/server/internal/livetest"
	"versicle/server/internal/mail/mailtest"
	"versicle/server/internal/testdb"
)

const email = "leader@example.org"

func TestInitialize_ReportsAnUnreachableDatabaseInOneLineWithoutThePassword(t *testing.T) {
	t.Parallel()
	proxy := livetest.StartProxy(t, testdb.CreateDatabase(t))
	proxy.Stop()
	databaseURL, err := url.Parse(proxy.URL)
	require.NoError(t, err)
	databaseURL.User = url.UserPassword("versicle", "database-password")
	environment := config.Environment{"DATABASE_URL": databaseURL.String(), "SECRET_KEY": strings.Repeat("k", 32)}
	server, err := app.New(environment, slog.New(slog.DiscardHandler), clockwork.NewRealClock())
	require.NoError(t, err)

	err = server.Initialize(t.Context())

	require.ErrorContains(t, err, "check DATABASE_URL")
	assert.NotRegexp(t, `\n|database-password`, err.Error())
}

func TestServe_FinishesAnActiveRequestDuringShutdown(t *testing.T) {
	t.Parallel()
	requestStarted, requestReleased := make(chan struct{}), make(chan struct{})
	server := apptest.Start(t, apptest.WithSetup(func(a *app.App) {
		a.Writer.Observe(func(context.Context, *changefeed.Tx) error {
			close(requestStarted)
			<-requestReleased
			return nil
		})
	}))
	guest, timer := server.CreateGuest(), apptest.NewTimer(60)
	responses := make(chan apptest.Response, 1)
	go func() { responses <- guest.PutRecord(timer) }()
	<-requestStarted

	go server.Stop()
	livetest.WaitUntil(t, "the listener is closed", func() bool {
		connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
		return err != nil || connection.Close() != nil
	})
	close(requestReleased)

	(<-responses).RequireStatus(http.StatusOK)
}

func TestPostgreSQLOutage_IsRetryableAndKeepsTheSession(t *testing.T) {
	t.Parallel()
	proxy := livetest.StartProxy(t, testdb.CreateDatabase(t))
	guest := apptest.Start(t, apptest.WithEnv("DATABASE_URL", proxy.URL)).CreateGuest()

	proxy.Stop()
	guest.PutRecord(apptest.NewRoom()).RequireError(http.StatusServiceUnavailable, apierror.CodeUnavailable)

	proxy.Resume()
	livetest.WaitUntil(t, "the write succeeds", func() bool { return guest.PutRecord(apptest.NewRoom()).Status == http.StatusOK })
}

func TestPostgreSQLOutage_FailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	proxy := livetest.StartProxy(t, testdb.CreateDatabase(t))
	client := apptest.Start(t, apptest.WithEnv("DATABASE_URL", proxy.URL)).NewClient("")

	proxy.Stop()

	client.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	client.Get("/healthz").RequireStatus(http.StatusOK)
}

func startWithoutRedis(t *testing.T) (*apptest.Server, *livetest.Proxy, *mailtest.Inbox) {
	proxy, inbox := livetest.StartProxy(t, testdb.GetRedisURL()), mailtest.Start(t)
	proxy.Stop()
	return apptest.Start(t, apptest.WithEnv("REDIS_URL", proxy.URL), apptest.WithSMTP(inbox.URL)), proxy, inbox
}

func TestRedisOutage_ServerStartsAndIsReady(t *testing.T) {
	t.Parallel()
	server, _, _ := startWithoutRedis(t)

	assert.False(t, apptest.Decode[health.Readiness](server.NewClient("").Get("/readyz")).IsRedisAvailable)
}

func TestRedisOutage_SignUpAndWritesSucceed(t *testing.T) {
	t.Parallel()
	server, _, _ := startWithoutRedis(t)

	server.CreateAccount(email).PutRecord(apptest.NewRoom()).RequireStatus(http.StatusOK)
}

func TestRedisOutage_JobsResumeWhenRedisReturns(t *testing.T) {
	t.Parallel()
	server, proxy, inbox := startWithoutRedis(t)
	owner, request := server.CreateAccount(email), account.PasswordResetRequest{Email: email}
	owner.Post("/auth/password-reset", request).RequireError(http.StatusServiceUnavailable, apierror.CodeUnavailable)

	proxy.Resume()

	owner.Post("/auth/password-reset", request).RequireStatus(http.StatusNoContent)
	assert.Equal(t, "Reset your Versicle password", inbox.ReceiveMail().Subject)
}
