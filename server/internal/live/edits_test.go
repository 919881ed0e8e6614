package live_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
)

func TestEdit_UpdatesTheTextOfTheLiveSlide(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	hymn := apptest.NewSong("Hymn", "A", "B", "This is my storry")
	room.ShowSlide(room.AddSong(hymn), 2)
	main := room.ConnectDisplay(live.RoleMain)

	hymn.Sections[2].Text = "This is my story"
	apptest.Save(room.Owner, hymn)

	assert.Equal(t, 2, main.WaitForText("This is my story").SlideIndex)
}

func TestEdit_SplittingAnEarlierVerseKeepsTheChorusLive(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	hymn := apptest.NewSong("Hymn", "A\nB", "Chorus")
	rev := room.ShowSlide(room.AddSong(hymn), 1).Rev

	hymn.Sections[0].Text = "A\n\nB"
	apptest.Save(room.Owner, hymn)

	update := room.Operator.WaitForRev(rev + 1)
	assert.Equal(t, "Chorus", update.Slide.Text)
	assert.Equal(t, 2, update.SlideIndex)
}

func TestEdit_OutsideTheSceneKeepsRev(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("Live")
	room.AddLyrics("Next")
	rev := room.ShowSlide(item, 0).Rev

	room.AddLyrics("Later")

	assert.Equal(t, rev, room.GetLiveState().Rev)
}

func TestEdit_ReorderingUpdatesTheNextSlide(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	first, second := room.AddLyrics("First"), room.AddLyrics("Second")
	rev := room.ShowSlide(second, 0).Rev

	first.Position = second.Position + 1
	apptest.Save(room.Owner, first)

	assert.Equal(t, "First", room.Operator.WaitForRev(rev+1).NextSlide.Text)
}

func TestEdit_ConcurrentWithAMoveToTheSongIsShown(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	hymn := apptest.NewSong("Hymn", "Original")
	other, item := room.AddLyrics("Other"), room.AddSong(hymn)

	for index := range 20 {
		room.ShowSlide(other, 0)
		hymn.Sections[0].Text = fmt.Sprintf("Edit %d", index)
		var group sync.WaitGroup
		group.Go(func() { hymn = apptest.Save(room.Owner, hymn) })
		room.ShowSlide(item, 0)
		group.Wait()

		require.Equal(t, hymn.Sections[0].Text, room.GetLiveState().Slide.Text)
	}
}

func TestRemoveLiveItem_IsRefusedWithoutConfirmationWhileADisplayIsConnected(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A")
	room.ShowSlide(item, 0)
	room.ConnectDisplay(live.RoleMain)

	room.Owner.Delete("/songs/"+item.RefID).RequireError(http.StatusConflict, apierror.CodeLiveItemUnconfirmed)

	assert.Equal(t, "A", room.GetLiveState().Slide.Text)
}

func TestRemoveLiveItem_ClearsTheScreensWhenConfirmed(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A")
	rev := room.ShowSlide(item, 0).Rev
	main := room.ConnectDisplay(live.RoleMain)

	room.Owner.Delete(apptest.GetPath(item) + "?confirmedLiveItemId=" + item.ID).RequireStatus(http.StatusNoContent)

	assert.Nil(t, main.WaitForRev(rev+1).Slide)
}

func TestRemoveLiveItem_NeedsNoConfirmationWithoutDisplays(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A")
	room.ShowSlide(item, 0)

	room.Owner.Delete(apptest.GetPath(item)).RequireStatus(http.StatusNoContent)

	assert.Nil(t, room.GetLiveState().ItemID)
}
