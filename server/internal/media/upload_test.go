package media_test

import (
	"bufio"
	"bytes"
	"io"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/media"
	"versicle/server/internal/mediaslide"
)

var withQuotaForOneImage = apptest.WithEnv("MEDIA_QUOTA_BYTES", "150000")

func TestUpload_SetsStoragePathOfSlide(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	storagePath := f.uploadFile(buildContent(pngHeader, 70))

	assert.Equal(t, []string{storagePath}, f.listFileNames())
	assert.Equal(t, storagePath, f.getSlide().StoragePath)
}

func TestUpload_TakesKindFromContentInsteadOfFileName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.uploadFile(buildContent(mp4Header, 5000))

	assert.Equal(t, mediaslide.KindVideo, f.getSlide().Kind)
}

func TestUpload_RejectsUnsupportedContent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, content := range []string{
		`<svg xmlns="http://www.w3.org/2000/svg"></svg>`, "<!DOCTYPE html><p>Notices</p>", "",
		"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
	} {
		f.postFile([]byte(content)).RequireError(http.StatusUnsupportedMediaType, media.CodeUnsupportedMedia)
	}

	assert.Empty(t, f.listFileNames())
}

func TestUpload_AcceptsImageAtLimit(t *testing.T) {
	t.Parallel()
	newFixture(t).postFile(buildContent(pngHeader, media.MaxImageBytes)).RequireStatus(http.StatusOK)
}

func TestUpload_RejectsImageAboveLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.postFile(buildContent(pngHeader, media.MaxImageBytes+1))

	response.RequireError(http.StatusRequestEntityTooLarge, apierror.CodeLimitExceeded)
	assert.Empty(t, f.listFileNames())
}

func TestUpload_AcceptsVideoAboveImageLimit(t *testing.T) {
	t.Parallel()
	newFixture(t).postFile(buildContent(mp4Header, media.MaxImageBytes+1)).RequireStatus(http.StatusOK)
}

func TestUpload_RejectsOversizedVideoBeforeReceivingIt(t *testing.T) {
	t.Parallel()
	connection := newFixture(t).startUpload(media.MaxVideoBytes + 1<<20)

	statusLine, err := bufio.NewReader(connection).ReadString('\n')

	require.NoError(t, err)
	assert.Contains(t, statusLine, "413")
}

func TestUpload_RejectsBodyWithoutClosingBoundary(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := f.encodeForm(buildImage())

	for _, missingByteCount := range []int{3, 4, 10, 500, len(body)} {
		response := postForm(f.owner, f.slide.ID, body[:len(body)-missingByteCount])
		response.RequireError(http.StatusUnprocessableEntity, apierror.CodeValidationFailed)
	}

	assert.Empty(t, f.listFileNames())
}

func TestUpload_RejectsJSONBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.owner.Post("/media?mediaSlideId="+f.slide.ID, f.slide)

	response.RequireError(http.StatusUnprocessableEntity, apierror.CodeValidationFailed)
}

func TestUpload_KeepsOnlyPreviousFileWhenConnectionDrops(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	storagePath := f.uploadFile(buildImage())
	connection := f.startUpload(1_000_000)
	f.waitForFileCount(2)

	require.NoError(t, connection.Close())

	f.waitForFileCount(1)
	assert.Equal(t, buildImage(), f.owner.Get("/media/"+storagePath).Body)
}

func TestUpload_RejectsSlideOfAnotherOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := postForm(f.server.CreateGuest(), f.slide.ID, f.encodeForm(buildImage()))

	response.RequireError(http.StatusNotFound, apierror.CodeNotFound)
}

func TestUpload_RejectsFileBeyondQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withQuotaForOneImage)
	f.uploadFile(buildImage())

	response := postForm(f.owner, f.createSlide().ID, f.encodeForm(buildImage()))

	response.RequireError(http.StatusRequestEntityTooLarge, media.CodeQuotaExceeded)
}

func TestUpload_CountsUploadInProgressTowardsQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withQuotaForOneImage)
	f.startUpload(100_000)
	f.waitForFileCount(1)

	f.postFile(buildImage()).RequireError(http.StatusRequestEntityTooLarge, media.CodeQuotaExceeded)
}

func TestUpload_ExcludesReplacedFileFromQuota(t *testing.T) {
	t.Parallel()
	f := newFixture(t, withQuotaForOneImage)
	f.uploadFile(buildImage())

	f.postFile(buildImage()).RequireStatus(http.StatusOK)
}

// fullDirectory runs out of space after the first 1000 bytes of a file.
type fullDirectory struct{ media.LocalDirectory }

func (d fullDirectory) WriteFile(name string, content io.Reader) (int64, error) {
	sizeBytes, err := d.LocalDirectory.WriteFile(name, io.LimitReader(content, 1000))
	if err != nil {
		return sizeBytes, err
	}
	return sizeBytes, syscall.ENOSPC
}

func TestSaveFile_ReportsFullDiskAndRemovesPartialFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	store := f.newStore()
	store.Directory = fullDirectory{f.getDirectory()}

	_, err := store.SaveFile(t.Context(), media.Upload{
		OwnerID: f.owner.User.ID, MediaSlideID: f.slide.ID, Content: bytes.NewReader(buildImage()),
	})

	assert.True(t, apierror.HasCode(err, media.CodeStorageFull), "error: %v", err)
	assert.Empty(t, f.listFileNames())
}
