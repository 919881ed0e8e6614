package httpapi_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/app"
	"versicle/server/internal/apptest"
	"versicle/server/internal/httpapi"
)

// startWithOperation serves handle publicly at GET /test.
func startWithOperation(t *testing.T, handle func(ctx context.Context) (string, error), options ...apptest.Option) *apptest.Client {
	return apptest.Start(t, append(options, apptest.WithSetup(func(a *app.App) {
		operation := httpapi.Operation{ID: "test", Method: http.MethodGet, Path: "/test", Access: httpapi.AccessPublic}
		httpapi.Register(a.API, operation, func(ctx context.Context, _ *httpapi.Empty) (*httpapi.Response[string], error) {
			return httpapi.Respond(handle(ctx))
		})
	}))...).NewClient("")
}

func getClientIP(ctx context.Context) (string, error) { return httpapi.GetClientIP(ctx), nil }

func TestErrors_WithholdInternalText(t *testing.T) {
	t.Parallel()
	client := startWithOperation(t, func(context.Context) (string, error) { return "", errors.New("private detail") })

	apiError := client.Get("/test").RequireError(http.StatusInternalServerError, apierror.CodeInternal)

	assert.NotContains(t, apiError.Message, "private detail")
}

func TestErrors_ReportAPanicAsInternal(t *testing.T) {
	t.Parallel()
	client := startWithOperation(t, func(context.Context) (string, error) { panic("private detail") })

	client.Get("/test").RequireError(http.StatusInternalServerError, apierror.CodeInternal)
}

func TestErrors_DoNotEchoTheRequestBody(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient("")
	for _, body := range []string{`{"password":"private detail"}`, `{"password":"private detail"`, `["private detail"]`} {
		response := client.Post("/auth/login", strings.NewReader(body))

		assert.Contains(t, string(response.Body), apierror.CodeValidationFailed)
		assert.NotContains(t, string(response.Body), "private detail")
	}
}

func TestBodyLimit_RejectsMoreThanOneMebibyte(t *testing.T) {
	t.Parallel()
	body := map[string]string{"email": "leader@example.org", "password": strings.Repeat("a", 1<<20)}

	apptest.Start(t).NewClient("").Post("/auth/login", body).RequireError(http.StatusRequestEntityTooLarge, apierror.CodeLimitExceeded)
}

func TestGetClientIP_IgnoresForwardedForWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	client := startWithOperation(t, getClientIP).WithHeader("X-Forwarded-For", "192.0.2.1")

	assert.Equal(t, "127.0.0.1", apptest.Decode[string](client.Get("/test")))
}

func TestGetClientIP_UsesTheAddressThatTheTrustedProxyAppended(t *testing.T) {
	t.Parallel()
	client := startWithOperation(t, getClientIP, apptest.WithEnv("TRUSTED_PROXIES", "127.0.0.1")).
		WithHeader("X-Forwarded-For", "192.0.2.9, 192.0.2.1")

	assert.Equal(t, "192.0.2.1", apptest.Decode[string](client.Get("/test")))
}

func TestCORS_AllowsTheHeadersOfAQueuedWrite(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient("").WithHeader("Origin", "http://localhost:5173").
		WithHeader("Access-Control-Request-Method", "PUT").WithHeader("Access-Control-Request-Headers", "authorization,idempotency-key")

	header := client.Send(http.MethodOptions, "/songs/1", nil).Header

	assert.Equal(t, "*", header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "authorization,idempotency-key", header.Get("Access-Control-Allow-Headers"))
}

func TestAuthenticate_RejectsATokenThatTheServerDidNotSign(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	claims := jwt.RegisteredClaims{ID: server.CreateGuest().SessionID}
	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another key"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		server.NewClient(token).RequireRevoked()
	}
}
