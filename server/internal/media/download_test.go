package media_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
)

func TestDownload_ServesSignedURLWithoutSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	signedURL := f.getSignedURL(f.uploadFile(buildImage()))

	response := f.server.NewClient("").Get(signedURL)

	assert.Equal(t, buildImage(), response.Body)
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
}

func TestDownload_RejectsSignatureOfAnotherFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	firstPath := f.uploadFile(buildImage())
	f.slide = f.createSlide()
	secondPath := f.uploadFile(buildImage())

	response := f.server.NewClient("").Get(strings.Replace(f.getSignedURL(firstPath), firstPath, secondPath, 1))

	response.RequireError(http.StatusUnauthorized, apierror.CodeUnauthorized)
}

func TestDownload_HidesFileFromAnotherOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/media/" + f.uploadFile(buildImage())
	otherOwner := f.server.CreateGuest()

	otherOwner.Get(path).RequireError(http.StatusNotFound, apierror.CodeNotFound)
	otherOwner.Get(path+"/link").RequireError(http.StatusNotFound, apierror.CodeNotFound)
}

func TestDownload_ServesRequestedRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	content := buildContent(mp4Header, 1000)
	path := "/media/" + f.uploadFile(content)

	for header, expected := range map[string]struct {
		status       int
		contentRange string
		body         []byte
	}{
		"bytes=100-199":  {http.StatusPartialContent, "bytes 100-199/1000", content[100:200]},
		"bytes=900-":     {http.StatusPartialContent, "bytes 900-999/1000", content[900:]},
		"bytes=-10":      {http.StatusPartialContent, "bytes 990-999/1000", content[990:]},
		"bytes=990-5000": {http.StatusPartialContent, "bytes 990-999/1000", content[990:]},
		"bytes=0-1,5-6":  {http.StatusOK, "", content},
		"malformed":      {http.StatusOK, "", content},
	} {
		response := f.owner.WithHeader("Range", header).Get(path)

		assert.Equal(t, expected.status, response.Status, header)
		assert.Equal(t, expected.contentRange, response.Header.Get("Content-Range"), header)
		assert.Equal(t, expected.body, response.Body, header)
	}
}

func TestDownload_RejectsRangeBeyondEndOfFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.owner.WithHeader("Range", "bytes=100000-").Get("/media/" + f.uploadFile(buildImage()))

	response.RequireStatus(http.StatusRequestedRangeNotSatisfiable)
	assert.Equal(t, "bytes */100000", response.Header.Get("Content-Range"))
}

func TestDownload_ReportsFileMissingFromDirectory(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	storagePath := f.uploadFile(buildImage())
	require.NoError(t, f.getDirectory().RemoveFile(storagePath))

	f.owner.Get("/media/"+storagePath).RequireError(http.StatusNotFound, apierror.CodeNotFound)
}
