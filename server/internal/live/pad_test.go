package live_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/setlist"
)

func addSongInKey(room *livetest.Room, key string) *setlist.Item {
	hymn := apptest.NewSong("Hymn", "A")
	hymn.Key = key
	return room.AddSong(hymn)
}

func TestPad_TakesTheKeyOverride(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	item := addSongInKey(room, "D")
	item.KeyOverride = new("Eb")
	apptest.Save(room.Owner, item)

	assert.Equal(t, new("Eb"), room.ShowSlide(item, 0).Pad.Key)
}

func TestPad_HasNoKeyForASongWithoutOne(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.ShowSlide(addSongInKey(room, "D"), 0)

	assert.Nil(t, room.ShowSlide(addSongInKey(room, ""), 0).Pad.Key)
}

func TestPad_KeepsTheSongsKeyDuringAReading(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.ShowSlide(addSongInKey(room, "D"), 0)

	assert.Equal(t, new("D"), room.ShowSlide(room.AddNotice("Psalm 23", 60), 0).Pad.Key)
}

func TestPad_ChangeKeepsTheOmittedSettings(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.Operator.ApplyCommand(live.Command{Pad: &live.PadChange{Playing: new(true), DeviceID: new("phone")}})

	pad := room.Operator.ApplyCommand(live.Command{Pad: &live.PadChange{Volume: new(0.0)}}).Pad

	assert.Equal(t, live.PadState{Playing: true, FadeSec: 4, Volume: 0, DeviceID: new("phone")}, pad)
}
