package song_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/song"
)

func createSong(t *testing.T) (*apptest.Client, song.Song) {
	guest := apptest.Start(t).CreateGuest()
	return guest, *apptest.Save(guest, apptest.NewSong("Amazing Grace", "original"))
}

// putLyrics submits an edit of base.
func putLyrics(client *apptest.Client, base song.Song, text string) song.WriteResult {
	base.Sections = apptest.NewSong(base.Title, text).Sections
	return apptest.Decode[song.WriteResult](client.PutRecord(&base))
}

func listLyrics(client *apptest.Client) []string {
	var texts []string
	for _, stored := range client.PullChanges(0).Songs {
		texts = append(texts, stored.Sections[0].Text)
	}
	return texts
}

func TestPutSong_ReplacesTheVersionThatTheEditIsBasedOn(t *testing.T) {
	t.Parallel()
	guest, base := createSong(t)

	result := putLyrics(guest, base, "edited")

	assert.EqualValues(t, 2, result.Song.Version)
	assert.Equal(t, []string{"edited"}, listLyrics(guest))
}

func TestPutSong_SavesAConflictingEditAsACopy(t *testing.T) {
	t.Parallel()
	guest, base := createSong(t)
	putLyrics(guest, base, "first edit")

	result := putLyrics(guest, base, "second edit")

	assert.Equal(t, base.ID, result.Song.ID)
	assert.Equal(t, "first edit", result.Song.Sections[0].Text)
	require.NotNil(t, result.ConflictCopy)
	assert.Equal(t, "Amazing Grace (2)", result.ConflictCopy.Title)
	assert.Equal(t, "second edit", result.ConflictCopy.Sections[0].Text)
}

func TestPutSong_KeepsEveryConcurrentEdit(t *testing.T) {
	t.Parallel()
	guest, base := createSong(t)
	texts := []string{"a", "b", "c", "d", "e", "f"}

	var group sync.WaitGroup
	for _, text := range texts {
		group.Go(func() { putLyrics(guest, base, text) })
	}
	group.Wait()

	assert.ElementsMatch(t, texts, listLyrics(guest))
}

func TestPutSong_MakesNoCopyOfAnIdenticalEdit(t *testing.T) {
	t.Parallel()
	guest, base := createSong(t)
	putLyrics(guest, base, "same edit")

	assert.Nil(t, putLyrics(guest, base, "same edit").ConflictCopy)
}

func TestPutSong_KeepsTheCopyOfALongTitleValid(t *testing.T) {
	t.Parallel()
	guest, base := createSong(t)
	putLyrics(guest, base, "first edit")
	base.Title = strings.Repeat("é", 200)

	guest.PutRecord(putLyrics(guest, base, "second edit").ConflictCopy).RequireStatus(http.StatusOK)
}

func TestPutSong_RestoresADeletedSongWithoutRepeatingAVersion(t *testing.T) {
	t.Parallel()
	guest, firstVersion := createSong(t)
	secondVersion := putLyrics(guest, firstVersion, "before deletion").Song
	guest.DeleteRecord(&secondVersion)
	putLyrics(guest, firstVersion, "restoring edit")

	putLyrics(guest, secondVersion, "late edit")

	assert.Equal(t, []string{"restoring edit", "late edit"}, listLyrics(guest))
}

func TestPutSong_AcceptsADevicesNewerVersionAfterARestore(t *testing.T) {
	t.Parallel()
	guest, deviceSong := createSong(t)
	deviceSong.Version, deviceSong.UpdatedAt = 5, deviceSong.UpdatedAt.Add(time.Hour)

	putLyrics(guest, deviceSong, "edited after the backup")

	assert.Equal(t, []string{"edited after the backup"}, listLyrics(guest))
}

func TestPutSong_KeepsAnEditThatWasMadeAfterARestore(t *testing.T) {
	t.Parallel()
	guest, deviceSong := createSong(t)
	putLyrics(guest, deviceSong, "edited after the restore")
	deviceSong.Version = 5

	putLyrics(guest, deviceSong, "edited after the backup")

	assert.Equal(t, []string{"edited after the restore", "edited after the backup"}, listLyrics(guest))
}

func TestPutSong_ReusesAnIdenticalConflictCopy(t *testing.T) {
	t.Parallel()
	guest, base := createSong(t)
	putLyrics(guest, base, "first edit")
	putLyrics(guest, base, "second edit")

	putLyrics(guest, base, "second edit")

	assert.Equal(t, []string{"first edit", "second edit"}, listLyrics(guest))
}

func TestPutSong_ListsTheTimesOfEarlierVersions(t *testing.T) {
	t.Parallel()
	guest, firstVersion := createSong(t)
	secondVersion := putLyrics(guest, firstVersion, "first edit").Song
	secondVersion.AncestorTimes = nil

	thirdVersion := putLyrics(guest, secondVersion, "second edit").Song

	assert.Equal(t, []time.Time{firstVersion.UpdatedAt, secondVersion.UpdatedAt}, thirdVersion.AncestorTimes)
}

func TestPutSong_KeepsTheLast50AncestorTimes(t *testing.T) {
	t.Parallel()
	guest, deviceSong := createSong(t)
	deviceSong.Version, deviceSong.UpdatedAt = 100, deviceSong.UpdatedAt.Add(time.Hour)
	deviceSong.AncestorTimes = make([]time.Time, 99)

	result := putLyrics(guest, deviceSong, "edited after the backup")

	assert.Equal(t, append(make([]time.Time, 49), deviceSong.UpdatedAt), result.Song.AncestorTimes)
}

func TestPutSong_RejectsAnImplausibleVersion(t *testing.T) {
	t.Parallel()
	guest, deviceSong := createSong(t)
	deviceSong.Version = 1_000_000_001

	guest.PutRecord(&deviceSong).RequireInvalidField("version")
}

func TestPutSong_StaysEditableAfterTheHighestRecoveredVersion(t *testing.T) {
	t.Parallel()
	guest, deviceSong := createSong(t)
	deviceSong.Version, deviceSong.UpdatedAt = 1_000_000_000, deviceSong.UpdatedAt.Add(time.Hour)
	recoveredSong := putLyrics(guest, deviceSong, "recovered").Song

	putLyrics(guest, recoveredSong, "edited")

	assert.Equal(t, []string{"edited"}, listLyrics(guest))
}
