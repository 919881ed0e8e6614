package live_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/mediaurl"
	"versicle/server/internal/setlist"
)

// completeUpload sets a media slide's storagePath, as an upload does.
func completeUpload(t *testing.T, room *livetest.Room, record *mediaslide.MediaSlide) (signedURL string) {
	record.StoragePath = record.ID
	require.NoError(t, room.Server.Writer.Write(t.Context(), room.OwnerID, func(tx *changefeed.Tx) error { return tx.Save(record) }))
	return mediaurl.NewSigner(room.Server.Config.SecretKey).SignURL(record.StoragePath)
}

func TestStage_GetsTheNextItemAtTheEndOfASong(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item, next := room.AddLyrics("Last verse"), addSongInKey(room, "G")
	room.ShowSlide(item, 0)

	update := room.ConnectDisplay(live.RoleStage).WaitForRev(0)

	assert.Equal(t, &live.Slide{
		ItemID: next.ID, Kind: "song", Title: "Hymn", Text: "A", Label: "Verse 1", SectionType: "verse", Key: "G", Language: "en", SlideCount: 1,
	}, update.NextSlide)
}

func TestDisplay_GetsEverySlideTextOfTheItem(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.ShowSlide(room.AddLyrics("A", "B"), 0)

	assert.Equal(t, []string{"A", "B"}, room.ConnectDisplay(live.RoleMain).WaitForRev(0).ItemSlideTexts)
}

func TestFollower_GetsOnlyTheCurrentSlide(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.ShowSlide(room.AddLyrics("Current", "Upcoming"), 0)

	frames := strings.Join(room.ConnectFollower().ListFrames(), "")

	assert.Contains(t, frames, "Current")
	assert.NotContains(t, frames, "Upcoming")
}

func TestStyle_ReachesOnlyItsRole(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	main, stream := room.ConnectDisplay(live.RoleMain), room.ConnectDisplay(live.RoleStream)

	saved := apptest.Save(room.Owner, apptest.NewStyle(room.ID, live.RoleStream))

	assert.Equal(t, saved, stream.WaitForRev(1).Style)
	assert.Nil(t, main.WaitForRev(1).Style)
}

func TestStyle_BackgroundAppearsWhenItsUploadCompletes(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	video := apptest.Save(room.Owner, apptest.NewMediaSlide(mediaslide.KindVideo))
	mainStyle := apptest.NewStyle(room.ID, live.RoleMain)
	mainStyle.Background = "media:" + video.ID
	apptest.Save(room.Owner, mainStyle)
	require.Nil(t, room.GetLiveState().BackgroundMedia)

	signedURL := completeUpload(t, room, video)

	assert.Equal(t, signedURL, room.Operator.WaitForRev(2).BackgroundMedia.URL)
}

func TestStyle_BackgroundNeverSignsAnotherOwnersFile(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	foreign := apptest.NewMediaSlide(mediaslide.KindImage)
	completeUpload(t, livetest.CreateRoom(t, room.Server), foreign)
	mainStyle := apptest.NewStyle(room.ID, live.RoleMain)
	mainStyle.Background = "media:" + foreign.ID

	apptest.Save(room.Owner, mainStyle)

	assert.Nil(t, room.GetLiveState().BackgroundMedia)
}

func TestMedia_IsPreloadedFromTheURLThatShowsIt(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	image := apptest.NewMediaSlide(mediaslide.KindImage)
	signedURL := completeUpload(t, room, image)
	hymnItem, imageItem := room.AddLyrics("A"), room.AddItem(setlist.KindMedia, image.ID)

	assert.Equal(t, signedURL, room.ShowSlide(hymnItem, 0).PreloadMediaURL)
	assert.Equal(t, signedURL, room.ShowSlide(imageItem, 0).Slide.Media.URL)
}

func TestMedia_FollowersGetImagesButNotVideos(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	follower := room.ConnectFollower()

	for kind, expectsMedia := range map[string]bool{mediaslide.KindImage: true, mediaslide.KindVideo: false} {
		record := apptest.NewMediaSlide(kind)
		completeUpload(t, room, record)
		rev := room.ShowSlide(room.AddItem(setlist.KindMedia, record.ID), 0).Rev

		assert.Equal(t, expectsMedia, follower.WaitForRev(rev).Slide.Media != nil, kind)
	}
}

func TestFollowCode_ShowsUntilTheNextMove(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)

	shown := room.Operator.ApplyCommand(live.Command{FollowCodeVisible: new(true)})
	moved := room.ShowSlide(room.AddLyrics("A"), 0)

	assert.Equal(t, room.Server.URL+"/f/"+room.FollowCode, shown.FollowURL)
	assert.Empty(t, moved.FollowURL)
}
