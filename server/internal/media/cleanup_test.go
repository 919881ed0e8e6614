package media_test

import (
	"bytes"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/account"
	"versicle/server/internal/apierror"
	"versicle/server/internal/media"
)

func TestDeleteSlide_RemovesItsFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	signedURL := f.getSignedURL(f.uploadFile(buildImage()))

	f.owner.Delete("/media-slides/" + f.slide.ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listFileNames())
	f.owner.Get(signedURL).RequireError(http.StatusNotFound, apierror.CodeNotFound)
}

func TestDeleteSlide_DiscardsUploadInProgress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	remainder, remainderWriter := io.Pipe()
	saveResult := make(chan error)
	go func() {
		content := io.MultiReader(bytes.NewReader(buildImage()), remainder)
		_, err := f.newStore().SaveFile(t.Context(), media.Upload{OwnerID: f.owner.User.ID, MediaSlideID: f.slide.ID, Content: content})
		saveResult <- err
	}()
	f.waitForFileCount(1)

	f.owner.Delete("/media-slides/" + f.slide.ID).RequireStatus(http.StatusNoContent)
	require.NoError(t, remainderWriter.Close())

	assert.True(t, apierror.HasCode(<-saveResult, apierror.CodeRecordDeleted))
	assert.Empty(t, f.listFileNames())
}

func TestUpload_RemovesReplacedFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.uploadFile(buildImage())

	storagePath := f.uploadFile(buildImage())

	assert.Equal(t, []string{storagePath}, f.listFileNames())
}

func TestDeleteAccount_RemovesOnlyItsOwnFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherOwnersPath := f.uploadFile(buildImage())
	f.owner = f.server.CreateGuest()
	f.slide = f.createSlide()
	f.uploadFile(buildImage())

	f.owner.Post("/account/deletion", struct{}{}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{otherOwnersPath}, f.listFileNames())
}

func TestMergeGuest_TransfersFilesToNewOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	storagePath := f.uploadFile(buildImage())
	newOwner := f.server.CreateAccount("operator@example.com")

	newOwner.Post("/auth/merge-guest", account.GuestMerge{GuestToken: f.owner.Token}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, buildImage(), newOwner.Get("/media/"+storagePath).Body)
}

func TestDeleteOrphanedFiles_KeepsUploadInProgress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startUpload(1_000_000)
	f.waitForFileCount(1)

	require.NoError(t, f.newStore().DeleteOrphanedFiles(t.Context()))

	assert.Len(t, f.listFileNames(), 1)
}

func TestDeleteOrphanedFiles_RemovesUploadPastItsDeadline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startUpload(1_000_000)
	f.waitForFileCount(1)
	store := f.newStore()
	store.Clock = clockwork.NewFakeClockAt(time.Now().Add(3 * time.Hour))

	require.NoError(t, store.DeleteOrphanedFiles(t.Context()))

	assert.Empty(t, f.listFileNames())
}
