package live_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
)

func loadSnapshot(t *testing.T, room *livetest.Room) *live.Snapshot {
	t.Helper()
	snapshot, err := room.Server.GetHub().Engine.LoadSnapshot(t.Context(), room.ID)
	require.NoError(t, err)
	return snapshot
}

// moveFromSnapshot sends the same command id on every call, as an instance whose latest snapshot is cached.
func moveFromSnapshot(t *testing.T, room *livetest.Room, cached *live.Snapshot, command live.Command) int64 {
	t.Helper()
	command.ID = "move"
	rev, err := room.Server.GetHub().Engine.ApplyCommand(t.Context(), room.ID, "session", command, cached)
	require.NoError(t, err)
	return rev
}

func TestMoveWithinItem_DoesNotModifyTheCachedSnapshot(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B")
	room.ShowSlide(item, 0)
	cached, expected := loadSnapshot(t, room), loadSnapshot(t, room)

	moveFromSnapshot(t, room, cached, livetest.NewMove(item, 1))

	assert.Equal(t, expected, cached)
}

func TestMoveFromStaleSnapshot_KeepsTheLaterChange(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B")
	room.ShowSlide(item, 0)
	stale := loadSnapshot(t, room)
	room.Operator.ApplyCommand(live.Command{Blank: live.BlankBlack})

	moveFromSnapshot(t, room, stale, livetest.NewMove(item, 1))

	stored := room.GetLiveState()
	assert.Equal(t, 1, stored.SlideIndex)
	assert.True(t, stored.Blanked)
}

func TestMoveFromStaleSnapshot_ReachesASlideThatWasAddedLater(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	hymn := apptest.NewSong("Hymn", "A")
	item := room.AddSong(hymn)
	room.ShowSlide(item, 0)
	stale := loadSnapshot(t, room)
	hymn.Sections[0].Text = "A\n\nB"
	apptest.Save(room.Owner, hymn)

	moveFromSnapshot(t, room, stale, livetest.NewMove(item, 1))

	assert.Equal(t, "B", room.GetLiveState().Slide.Text)
}

func TestMoveFromStaleSnapshot_IsNotAppliedTwice(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := room.AddLyrics("A", "B")
	room.ShowSlide(item, 0)
	stale := loadSnapshot(t, room)
	rev := moveFromSnapshot(t, room, stale, livetest.NewMove(item, 1))

	assert.Equal(t, rev, moveFromSnapshot(t, room, stale, livetest.NewMove(item, 1)))
}
