package live_test

import (
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/setlist"
)

func startAutoAdvancingRoom(t *testing.T) (*livetest.Room, *clockwork.FakeClock) {
	room, clock := livetest.StartRoomWithFakeClock(t)
	room.Operator.ApplyCommand(live.Command{AutoAdvance: new(true)})
	return room, clock
}

func TestAutoAdvance_MovesToTheNextItem(t *testing.T) {
	t.Parallel()
	room, clock := startAutoAdvancingRoom(t)
	notice := room.AddNotice("Welcome", 5)
	room.AddLyrics("First hymn")
	rev := room.ShowSlide(notice, 0).Rev

	clock.Advance(5 * time.Second)

	assert.Equal(t, "First hymn", room.Operator.WaitForRev(rev+1).Slide.Text)
}

func TestAutoAdvance_StartsCountingWhenSwitchedOn(t *testing.T) {
	t.Parallel()
	room, clock := livetest.StartRoomWithFakeClock(t)
	require.Zero(t, room.ShowSlide(room.AddNotice("A\n\nB", 5), 0).AutoAdvanceAt)
	clock.Advance(time.Minute)

	update := room.Operator.ApplyCommand(live.Command{AutoAdvance: new(true)})

	assert.Equal(t, clock.Now().Add(5*time.Second), update.AutoAdvanceAt)
}

func TestAutoAdvance_ManualMoveCancelsThePendingAdvance(t *testing.T) {
	t.Parallel()
	room, clock := startAutoAdvancingRoom(t)
	notice := room.AddNotice("A\n\nB\n\nC", 5)
	room.ShowSlide(notice, 0)
	clock.Advance(4 * time.Second)

	assert.Equal(t, clock.Now().Add(5*time.Second), room.ShowSlide(notice, 1).AutoAdvanceAt)
}

func TestAutoAdvance_KeepsItsDeadlineThroughOtherCommands(t *testing.T) {
	t.Parallel()
	room, clock := startAutoAdvancingRoom(t)
	deadline := room.ShowSlide(room.AddNotice("A\n\nB", 5), 0).AutoAdvanceAt
	clock.Advance(time.Second)

	assert.Equal(t, deadline, room.Operator.ApplyCommand(live.Command{StageMessage: new("Ready")}).AutoAdvanceAt)
}

func TestAutoAdvance_StopsAtTheEndOfTheSetlist(t *testing.T) {
	t.Parallel()
	room, _ := startAutoAdvancingRoom(t)

	assert.Zero(t, room.ShowSlide(room.AddNotice("Last", 5), 0).AutoAdvanceAt)
}

func TestAutoAdvance_RepeatsALoopingRun(t *testing.T) {
	t.Parallel()
	room, clock := startAutoAdvancingRoom(t)
	room.AddLyrics("Before the run")
	run := []*setlist.Item{room.AddNotice("Welcome", 5), room.AddNotice("Coffee", 5)}
	room.AddLyrics("After the run")
	for _, item := range run {
		item.Loop = true
		apptest.Save(room.Owner, item)
	}
	rev := room.ShowSlide(run[1], 0).Rev

	clock.Advance(5 * time.Second)

	assert.Equal(t, "Welcome", room.Operator.WaitForRev(rev+1).Slide.Text)
}

func TestAutoAdvance_FiresAfterARestart(t *testing.T) {
	t.Parallel()
	room, clock := startAutoAdvancingRoom(t)
	rev := room.ShowSlide(room.AddNotice("A\n\nB", 5), 0).Rev
	room.Server.Stop()
	clock.Advance(time.Minute)

	main := room.WithServer(room.Server.StartPeer()).ConnectDisplay(live.RoleMain)

	assert.Equal(t, "B", main.WaitForRev(rev+1).Slide.Text)
}

func TestStageMessage_ClearsAfterAMinute(t *testing.T) {
	t.Parallel()
	room, clock := livetest.StartRoomWithFakeClock(t)
	stage := room.ConnectDisplay(live.RoleStage)
	rev := room.Operator.ApplyCommand(live.Command{StageMessage: new("Repeat chorus")}).Rev

	clock.Advance(time.Minute)

	assert.Nil(t, stage.WaitForRev(rev+1).StageMessage)
}

func TestStageMessage_IsLimitedTo140Characters(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)

	room.Operator.ApplyCommand(live.Command{StageMessage: new(strings.Repeat("é", 140))})
	room.Operator.RequireCommandError(live.Command{StageMessage: new(strings.Repeat("é", 141))}, apierror.CodeValidationFailed)
}
