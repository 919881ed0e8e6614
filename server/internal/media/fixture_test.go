package media_test

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/media"
	"versicle/server/internal/mediaslide"
)

const (
	pngHeader       = "\x89PNG\r\n\x1a\n"
	mp4Header       = "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom"
	formBoundary    = "test-boundary"
	formContentType = "multipart/form-data; boundary=" + formBoundary
)

type fixture struct {
	t      *testing.T
	server *apptest.Server
	owner  *apptest.Client
	slide  *mediaslide.MediaSlide
}

func newFixture(t *testing.T, options ...apptest.Option) *fixture {
	t.Helper()
	server := apptest.Start(t, options...)
	f := &fixture{t: t, server: server, owner: server.CreateGuest()}
	f.slide = f.createSlide()
	return f
}

// buildContent returns sizeBytes bytes that begin with header.
func buildContent(header string, sizeBytes int) []byte {
	content := make([]byte, sizeBytes)
	for index := range content {
		content[index] = byte(index % 251)
	}
	copy(content, header)
	return content
}

func buildImage() []byte { return buildContent(pngHeader, 100_000) }

func (f *fixture) createSlide() *mediaslide.MediaSlide {
	return apptest.Save(f.owner, apptest.NewMediaSlide(mediaslide.KindImage))
}

func (f *fixture) encodeForm(content []byte) []byte {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(f.t, form.SetBoundary(formBoundary))
	part, err := form.CreateFormFile("file", "notices.png")
	require.NoError(f.t, err)
	_, err = part.Write(content)
	require.NoError(f.t, err)
	require.NoError(f.t, form.Close())
	return body.Bytes()
}

func postForm(client *apptest.Client, slideID string, body []byte) apptest.Response {
	return client.WithHeader("Content-Type", formContentType).Post("/media?mediaSlideId="+slideID, bytes.NewReader(body))
}

func (f *fixture) postFile(content []byte) apptest.Response {
	return postForm(f.owner, f.slide.ID, f.encodeForm(content))
}

// uploadFile requires success and returns the storagePath.
func (f *fixture) uploadFile(content []byte) string {
	return apptest.Decode[mediaslide.MediaSlide](f.postFile(content)).StoragePath
}

// startUpload declares contentLength but sends only the start of a video.
func (f *fixture) startUpload(contentLength int) net.Conn {
	connection, err := net.Dial("tcp", strings.TrimPrefix(f.server.URL, "http://"))
	require.NoError(f.t, err)
	f.t.Cleanup(func() { _ = connection.Close() })
	_, err = fmt.Fprintf(connection,
		"POST /media?mediaSlideId=%s HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
		f.slide.ID, f.owner.Token, formContentType, contentLength, f.encodeForm(buildContent(mp4Header, 20_000))[:15_000])
	require.NoError(f.t, err)
	return connection
}

func (f *fixture) getSlide() mediaslide.MediaSlide {
	return apptest.Decode[mediaslide.MediaSlide](f.owner.Get(apptest.GetPath(f.slide)))
}

func (f *fixture) getSignedURL(storagePath string) string {
	return apptest.Decode[media.Link](f.owner.Get("/media/" + storagePath + "/link")).URL
}

func (f *fixture) getDirectory() media.LocalDirectory {
	return media.LocalDirectory(f.server.Environment["MEDIA_DIRECTORY"])
}

func (f *fixture) listFileNames() []string {
	entries, err := os.ReadDir(string(f.getDirectory()))
	require.NoError(f.t, err)
	var names []string
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

func (f *fixture) waitForFileCount(expected int) {
	f.t.Helper()
	require.Eventually(f.t, func() bool { return len(f.listFileNames()) == expected }, 10*time.Second, 5*time.Millisecond)
}

func (f *fixture) newStore() *media.Store {
	return &media.Store{
		DB: f.server.DB, Writer: f.server.Writer, Clock: f.server.Clock, Logger: f.server.Logger,
		Directory: f.getDirectory(), QuotaBytes: media.MaxVideoBytes,
	}
}
