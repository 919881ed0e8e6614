package realtime_test

import (
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"versicle/server/internal/app"
	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/realtime"
	"versicle/server/internal/socketio"
)

func withHub(setup func(*realtime.Hub)) apptest.Option {
	return apptest.WithSetup(func(server *app.App) { setup(server.GetHub()) })
}

// startObservedRoom returns a room and the titles that its song observer receives.
func startObservedRoom(t *testing.T) (*livetest.Room, chan string) {
	titles := make(chan string, 10)
	room := livetest.StartRoom(t, withHub(func(hub *realtime.Hub) {
		hub.Engine.ObserveSongs(func(_ *gorm.DB, snapshot *live.Snapshot, _ time.Time) error {
			titles <- snapshot.Scene.Item.Title
			return nil
		})
	}))
	return room, titles
}

func TestSongObserver_IgnoresAnOfflineReplay(t *testing.T) {
	t.Parallel()
	room, titles := startObservedRoom(t)
	replay := livetest.NewMove(room.AddLyrics("A"), 0)
	replay.OfflineSinceRev = new(int64(0))

	room.Operator.ApplyCommand(replay)

	assert.Empty(t, titles)
}

func TestSongObserver_SeesMovesToSongsOnly(t *testing.T) {
	t.Parallel()
	room, titles := startObservedRoom(t)

	room.ShowSlide(room.AddNotice("Welcome", 5), 0)
	room.ShowSlide(room.AddLyrics("A"), 0)
	room.Operator.ApplyCommand(live.Command{Blank: live.BlankBlack})

	require.Len(t, titles, 1)
	assert.Equal(t, "Blessed Assurance", <-titles)
}

func TestRebroadcastRoom_DeliversALateTranslationWithTheSameRev(t *testing.T) {
	t.Parallel()
	var translation atomic.Pointer[live.SlideTranslation]
	room := livetest.StartRoom(t, withHub(func(hub *realtime.Hub) {
		hub.Presenter.Translate = func(*live.Snapshot, string) *live.SlideTranslation { return translation.Load() }
	}))
	room.Operator.ApplyCommand(live.Command{TranslationOn: new(true)})
	rev := room.ShowSlide(room.AddLyrics("Holy"), 0).Rev
	reader := room.ConnectReader("es")

	translation.Store(&live.SlideTranslation{Language: "es", Lines: []live.TranslatedLine{{Text: "Santo", Origin: "machine"}}})
	room.Server.GetHub().RebroadcastRoom(room.ID)

	assert.Equal(t, rev, reader.WaitForUpdate(func(update live.Update) bool { return update.Translation != nil }).Rev)
}

func TestLanguageObserver_SeesOnlyTheFirstReader(t *testing.T) {
	t.Parallel()
	languages := make(chan string, 10)
	room := livetest.StartRoom(t, withHub(func(hub *realtime.Hub) {
		hub.ObserveLanguages(func(_ *live.Snapshot, language string) { languages <- language })
	}))

	room.ConnectFollower()
	room.ConnectReader("es")
	room.ConnectReader("es")

	require.Len(t, languages, 1)
	assert.Equal(t, "es", <-languages)
}

func TestEmitEvent_ReachesOnlyTheReadersOfItsLanguage(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t, withHub(func(hub *realtime.Hub) {
		hub.ObserveOperators(func(operator realtime.Operator) {
			socketio.HandleEvent(operator.Socket, "greet", func(payload any) any {
				hub.EmitEvent(realtime.Emission{RoomID: operator.RoomID, Role: live.RoleFollower, Language: "es", Event: "greeting", Payload: payload})
				return nil
			})
		})
	}))
	reader, other := room.ConnectReader("es"), room.ConnectFollower()

	room.Operator.EmitWithAck("greet", "Hola")

	assert.Equal(t, "Hola", livetest.WaitForEvent[string](reader, "greeting", nil))
	other.WaitForRev(room.Operator.ApplyCommand(live.Command{Blank: live.BlankBlack}).Rev)
	assert.NotContains(t, strings.Join(other.ListFrames(), ""), "Hola")
}
