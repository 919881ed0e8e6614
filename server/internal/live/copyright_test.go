package live_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
)

func TestCopyright_ShowsOnTheFirstSlideShownAndOnTheLast(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B", "C", "D")

	var noticeIndexes []int
	for _, slideIndex := range []int{1, 2, 0, 3} {
		if room.ShowSlide(item, slideIndex).Copyright != nil {
			noticeIndexes = append(noticeIndexes, slideIndex)
		}
	}

	assert.Equal(t, []int{1, 3}, noticeIndexes)
}

func TestCopyright_IgnoresSlidesThatWereBlanked(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B", "C")
	room.Operator.ApplyCommand(live.Command{Blank: live.BlankBlack})
	room.ShowSlide(item, 0)
	room.ShowSlide(item, 1)

	assert.NotNil(t, room.Operator.ApplyCommand(live.Command{Blank: live.BlankNone}).Copyright)
}

func TestCopyright_HasTheStreamingLicenceOnlyOnTheStream(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	hymn := apptest.NewSong("Blessed Assurance", "A")
	hymn.Author, hymn.Copyright = "Fanny Crosby", "Public domain"
	room.ShowSlide(room.AddSong(hymn), 0)

	room.Owner.Put("/account/licence", map[string]string{"ccliLicenceNumber": "111", "streamingLicenceNumber": "222"}).RequireStatus(http.StatusOK)

	expected := &live.CopyrightNotice{Title: "Blessed Assurance", Author: "Fanny Crosby", Copyright: "Public domain", LicenceNumber: "111"}
	assert.Equal(t, expected, room.ConnectDisplay(live.RoleMain).WaitForRev(0).Copyright)
	assert.Equal(t, expected, room.ConnectFollower().WaitForRev(0).Copyright)
	assert.Equal(t, "222", room.ConnectDisplay(live.RoleStream).WaitForRev(0).Copyright.LicenceNumber)
}
