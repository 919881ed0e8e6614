package playlist_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/setlist"
	"versicle/server/internal/song"
)

func createLibrary(t *testing.T) (*apptest.Client, *song.Song) {
	guest := apptest.Start(t).CreateGuest()
	return guest, apptest.Save(guest, apptest.NewSong("Amazing Grace", "Amazing grace"))
}

func TestPutPlaylist_RejectsABlankName(t *testing.T) {
	t.Parallel()
	playlist := apptest.NewPlaylist()
	playlist.Name = " "

	apptest.Start(t).CreateGuest().PutRecord(playlist).RequireInvalidField("name")
}

func TestPutPlaylist_RejectsTooManyItems(t *testing.T) {
	t.Parallel()
	guest, hymn := createLibrary(t)
	playlist := apptest.NewPlaylist(slices.Repeat([]string{hymn.ID}, setlist.MaxItemCount+1)...)

	guest.PutRecord(playlist).RequireError(http.StatusRequestEntityTooLarge, apierror.CodeLimitExceeded)
}

func TestPutPlaylist_DropsTheItemsOfADeletedSong(t *testing.T) {
	t.Parallel()
	guest, hymn := createLibrary(t)
	guest.DeleteRecord(hymn)

	assert.Equal(t, []setlist.Item{}, apptest.Save(guest, apptest.NewPlaylist(hymn.ID)).Items)
}

func TestDeleteSong_SendsTheShortenedPlaylistThroughTheChangeFeed(t *testing.T) {
	t.Parallel()
	guest, hymn := createLibrary(t)
	keptSong := apptest.Save(guest, apptest.NewSong("Doxology", "Praise God"))
	playlist := apptest.Save(guest, apptest.NewPlaylist(hymn.ID, keptSong.ID, hymn.ID))
	cursor := guest.PullChanges(0).Cursor

	guest.DeleteRecord(hymn)

	playlists := guest.PullChanges(cursor).Playlists
	require.Len(t, playlists, 1)
	assert.Equal(t, playlist.Items[1:2], playlists[0].Items)
}

func TestDeleteArrangement_ResetsPlaylistItemsToTheDefault(t *testing.T) {
	t.Parallel()
	guest, hymn := createLibrary(t)
	playlist := apptest.NewPlaylist(hymn.ID)
	playlist.Items[0].ArrangementID = new("a1")
	require.NotNil(t, apptest.Save(guest, playlist).Items[0].ArrangementID)
	hymn.Arrangements[0].ID = "replacement"

	apptest.Save(guest, hymn)

	assert.Nil(t, guest.PullChanges(0).Playlists[0].Items[0].ArrangementID)
}
