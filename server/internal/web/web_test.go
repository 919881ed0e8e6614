package web_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
)

const scriptPath = "/assets/index-1a2b3c.js"

var script = strings.Repeat("console.log('Versicle');\n", 200)

func startSite(t *testing.T, options ...apptest.Option) *apptest.Client {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"private.txt":       {Data: []byte("private")},
		"web/index.html":    {Data: []byte("panel")},
		"web/display.html":  {Data: []byte("display")},
		"web/follower.html": {Data: []byte("follower")},
		"web/favicon.svg":   {Data: []byte("icon")},
		"web" + scriptPath:  {Data: []byte(script)},
	}))
	return apptest.Start(t, append(options, apptest.WithEnv("WEB_DIRECTORY", filepath.Join(directory, "web")))...).NewClient("")
}

func TestRoutes_ServeTheirFile(t *testing.T) {
	t.Parallel()
	client := startSite(t)
	for path, expectedBody := range map[string]string{
		"/": "panel", "/app": "panel", "/app/library/1": "panel", "/display": "display", "/display/?a=1": "display",
		"/f": "follower", "/f/": "follower", "/f/ABC234": "follower", "/favicon.svg": "icon", scriptPath: script,
	} {
		assert.Equal(t, expectedBody, string(client.Get(path).Body), path)
	}
}

func TestRoutes_ServeOnlyFilesInsideTheDirectory(t *testing.T) {
	t.Parallel()
	client := startSite(t)
	for _, path := range []string{"/missing", "/assets", "/assets/missing.js", "/../private.txt", "/assets/%2e%2e/%2e%2e/private.txt"} {
		client.Get(path).RequireError(http.StatusNotFound, apierror.CodeNotFound)
	}
}

func TestAssets_AreCompressed(t *testing.T) {
	t.Parallel()
	client := startSite(t)
	for _, encoding := range []string{"br", "gzip"} {
		response := client.WithHeader("Accept-Encoding", encoding).Get(scriptPath)

		assert.Equal(t, encoding, response.Header.Get("Content-Encoding"))
		assert.Contains(t, response.Header.Get("Content-Type"), "javascript")
		assert.Less(t, len(response.Body), len(script)/10)
	}
}

func TestAssets_AreImmutable(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "public, max-age=31536000, immutable", startSite(t).Get(scriptPath).Header.Get("Cache-Control"))
}

func TestPages_AreRevalidated(t *testing.T) {
	t.Parallel()
	client := startSite(t)
	header := client.Get("/display").Header

	assert.Equal(t, "no-cache", header.Get("Cache-Control"))
	client.WithHeader("If-Modified-Since", header.Get("Last-Modified")).Get("/display").RequireStatus(http.StatusNotModified)
}

func TestPages_HaveSecurityHeaders(t *testing.T) {
	t.Parallel()
	client := startSite(t, apptest.WithEnv("PUBLIC_URL", "https://lyrics.example.org"))
	for _, path := range []string{"/", "/index.html", "/display", "/f/ABC234"} {
		header := client.Get(path).Header

		assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'self'", path)
		assert.Contains(t, header.Get("Content-Security-Policy"), "wss://lyrics.example.org", path)
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"), path)
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"), path)
		assert.NotEmpty(t, header.Get("Strict-Transport-Security"), path)
	}
}

func TestPanel_CannotBeFramed(t *testing.T) {
	t.Parallel()
	assert.Contains(t, startSite(t).Get("/").Header.Get("Content-Security-Policy"), "frame-ancestors 'none'")
}

func TestFollowerPage_IsNotIndexed(t *testing.T) {
	t.Parallel()
	assert.Contains(t, startSite(t).Get("/f/ABC234").Header.Get("X-Robots-Tag"), "noindex")
}
