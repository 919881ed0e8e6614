package live_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/setlist"
	"versicle/server/internal/timer"
)

func changeTimer(room *livetest.Room, action string, record *timer.Timer) *live.TimerRun {
	return room.Operator.ApplyCommand(live.Command{Timer: &live.TimerChange{Action: action, TimerID: record.ID}}).TimerRunning
}

func startCountdown(t *testing.T) (*livetest.Room, *clockwork.FakeClock, *timer.Timer) {
	room, clock := livetest.StartRoomWithFakeClock(t)
	countdown := apptest.Save(room.Owner, apptest.NewTimer(300))
	changeTimer(room, live.TimerStart, countdown)
	return room, clock, countdown
}

func TestTimer_PauseStoresTheRemainingTime(t *testing.T) {
	t.Parallel()
	room, clock, countdown := startCountdown(t)
	clock.Advance(100 * time.Second)

	assert.Equal(t, new(200), changeTimer(room, live.TimerPause, countdown).PausedRemaining)
}

func TestTimer_ResumeExcludesThePausedTime(t *testing.T) {
	t.Parallel()
	room, clock, countdown := startCountdown(t)
	clock.Advance(100 * time.Second)
	changeTimer(room, live.TimerPause, countdown)
	clock.Advance(time.Minute)

	run := changeTimer(room, live.TimerStart, countdown)

	assert.Nil(t, run.PausedRemaining)
	assert.Equal(t, 100*time.Second, clock.Since(run.StartedAt))
}

func TestTimer_ResetEndsTheRun(t *testing.T) {
	t.Parallel()
	room, _, countdown := startCountdown(t)

	assert.Nil(t, changeTimer(room, live.TimerReset, countdown))
}

func TestTimer_KeepsRunningWhileAnotherSlideIsLive(t *testing.T) {
	t.Parallel()
	room, _, countdown := startCountdown(t)

	assert.Equal(t, countdown.ID, room.ShowSlide(room.AddLyrics("A"), 0).TimerRunning.TimerID)
}

func TestTimer_ShowingItsSlideKeepsARunInProgress(t *testing.T) {
	t.Parallel()
	room, clock, countdown := startCountdown(t)
	clock.Advance(time.Minute)

	run := room.ShowSlide(room.AddItem(setlist.KindTimer, countdown.ID), 0).TimerRunning

	assert.Equal(t, time.Minute, clock.Since(run.StartedAt))
}

func TestTimer_ShowingItsSlideRestartsAnEndedRun(t *testing.T) {
	t.Parallel()
	room, clock, countdown := startCountdown(t)
	clock.Advance(301 * time.Second)

	assert.Equal(t, clock.Now(), room.ShowSlide(room.AddItem(setlist.KindTimer, countdown.ID), 0).TimerRunning.StartedAt)
}

func TestTimer_EditKeepsTheElapsedTime(t *testing.T) {
	t.Parallel()
	room, clock, countdown := startCountdown(t)
	clock.Advance(100 * time.Second)
	changeTimer(room, live.TimerPause, countdown)

	countdown.DurationSec = 600
	apptest.Save(room.Owner, countdown)

	assert.Equal(t, new(500), room.GetLiveState().TimerRunning.PausedRemaining)
}

func TestTimer_DeletionEndsTheRun(t *testing.T) {
	t.Parallel()
	room, _, countdown := startCountdown(t)

	room.Owner.Delete(apptest.GetPath(countdown)).RequireStatus(http.StatusNoContent)

	assert.Nil(t, room.GetLiveState().TimerRunning)
}

func TestTimer_RejectsAnotherOwnersTimer(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	foreign := apptest.Save(room.Server.CreateGuest(), apptest.NewTimer(300))

	room.Operator.RequireCommandError(live.Command{Timer: &live.TimerChange{Action: live.TimerStart, TimerID: foreign.ID}}, apierror.CodeNotFound)
}

func TestTimer_CountsToATimeOfDayInTheRoomsTimeZone(t *testing.T) {
	t.Parallel()
	room, _ := livetest.StartRoomWithFakeClock(t)

	for targetTime, expected := range map[string]time.Duration{
		"10:30": 30 * time.Minute,
		"09:55": -5 * time.Minute,
		"00:00": 14 * time.Hour,
	} {
		countdown := apptest.NewTimer(0)
		countdown.TargetTime = &targetTime

		run := changeTimer(room, live.TimerStart, apptest.Save(room.Owner, countdown))

		assert.Equal(t, int(expected.Seconds()), run.DurationSec, targetTime)
	}
}
