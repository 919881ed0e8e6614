package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"versicle/server/internal/livetest"
	"versicle/server/internal/media"
)

func newRoomFixture(t *testing.T) (*fixture, *livetest.Room) {
	t.Helper()
	room := livetest.StartRoom(t)
	f := &fixture{t: t, server: room.Server, owner: room.Owner}
	f.slide = f.createSlide()
	return f, room
}

// requireLiveEdit needs the owner's lock, the room's lock and a database connection.
func requireLiveEdit(room *livetest.Room) {
	room.ShowSlide(room.AddLyrics("Holy"), 0)
	room.Operator.WaitForText("Holy")
}

func TestUpload_BlocksNoSlideWhileItIsStalled(t *testing.T) {
	t.Parallel()
	f, room := newRoomFixture(t)

	f.startUpload(media.MaxVideoBytes)
	f.waitForFileCount(1)

	requireLiveEdit(room)
}

func TestDownload_BlocksNoSlideWhileItIsStalled(t *testing.T) {
	t.Parallel()
	f, room := newRoomFixture(t)
	signedURL := f.getSignedURL(f.uploadFile(buildContent(pngHeader, media.MaxImageBytes)))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, f.server.URL+signedURL, nil)
	require.NoError(t, err)

	// The file exceeds the socket buffers, so the unread body stalls the server's write.
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	requireLiveEdit(room)
}
