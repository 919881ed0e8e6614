package live

import (
	"fmt"
	"time"

	"versicle/server/internal/apierror"
	"versicle/server/internal/database"
	"versicle/server/internal/timer"
)

// maxTargetOvertime is how long after a target time a new run shows overtime instead of
// counting down to the next day.
const maxTargetOvertime = 2 * time.Hour

func (r *TimerRun) getRemainingSec(now time.Time) int {
	if r.PausedRemaining != nil {
		return *r.PausedRemaining
	}
	return r.DurationSec - int(now.Sub(r.StartedAt)/time.Second)
}

// findTimerRun returns the current run if it belongs to timerID, or else nil.
func (t *transition) findTimerRun(timerID string) *TimerRun {
	if run := t.State.TimerRunning; run != nil && run.TimerID == timerID {
		return run
	}
	return nil
}

// isTimerInProgress reports whether showing the timer's slide should keep its run. A countdown
// that has ended, and any run left over from an earlier service, start again.
func (t *transition) isTimerInProgress(timerID string) bool {
	const maxServiceDuration = 12 * time.Hour
	run := t.findTimerRun(timerID)
	if run == nil || t.now.Sub(run.StartedAt) > max(maxServiceDuration, toDuration(run.DurationSec)) {
		return false
	}
	return run.Mode == timer.ModeUp || run.getRemainingSec(t.now) > 0
}

func (t *transition) changeTimer(change TimerChange) error {
	run := t.findTimerRun(change.TimerID)
	switch {
	case change.Action == TimerStart && (run == nil || run.PausedRemaining != nil):
		return t.startTimer(change.TimerID)
	case change.Action == TimerPause && run != nil:
		paused := *run
		paused.PausedRemaining = new(run.getRemainingSec(t.now))
		t.State.TimerRunning = &paused
	case change.Action == TimerReset && run != nil:
		t.State.TimerRunning = nil
	}
	return nil
}

func (t *transition) startTimer(timerID string) error {
	definition, err := database.FindOne[timer.Timer](t.db.Where("id = ? AND owner_id = ?", timerID, t.Scene.Room.OwnerID))
	if err != nil {
		return fmt.Errorf("load timer %q: %w", timerID, err)
	}
	if definition == nil {
		return apierror.NotFound("timer", timerID)
	}
	run := t.newTimerRun(definition)
	if paused := t.findTimerRun(timerID); paused != nil && !hasTargetTime(definition) {
		run.StartedAt = t.now.Add(-toDuration(paused.DurationSec - paused.getRemainingSec(t.now)))
	}
	t.State.TimerRunning = run
	return nil
}

// applyTimerEdit applies an edited definition to its run, keeping the elapsed time.
func (t *transition) applyTimerEdit(previous *TimerRun, definition *timer.Timer) {
	run := t.newTimerRun(definition)
	if !hasTargetTime(definition) {
		run.StartedAt = previous.StartedAt
		if previous.PausedRemaining != nil {
			run.PausedRemaining = new(*previous.PausedRemaining + run.DurationSec - previous.DurationSec)
		}
	}
	t.State.TimerRunning = run
}

func hasTargetTime(definition *timer.Timer) bool {
	return definition.Mode == timer.ModeDown && definition.TargetTime != nil
}

func (t *transition) newTimerRun(definition *timer.Timer) *TimerRun {
	run := &TimerRun{
		TimerID: definition.ID, StartedAt: t.now, Mode: definition.Mode, Label: definition.Label, DurationSec: definition.DurationSec,
	}
	if hasTargetTime(definition) {
		// With a whole-second start, the run reaches zero exactly at the target.
		run.StartedAt = t.now.Truncate(time.Second)
		target := findTargetTime(*definition.TargetTime, t.Scene.Room.TimeZone, t.now)
		run.DurationSec = int(target.Sub(run.StartedAt) / time.Second)
	}
	return run
}

// findTargetTime returns the first occurrence of timeOfDay that is at most maxTargetOvertime ago.
// timeOfDay and timeZone were validated when their records were saved.
func findTargetTime(timeOfDay, timeZone string, now time.Time) time.Time {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		location = time.UTC
	}
	parsed, _ := time.Parse("15:04", timeOfDay)
	earliest := now.Add(-maxTargetOvertime).In(location)
	year, month, day := earliest.Date()
	if target := time.Date(year, month, day, parsed.Hour(), parsed.Minute(), 0, 0, location); !target.Before(earliest) {
		return target
	}
	return time.Date(year, month, day+1, parsed.Hour(), parsed.Minute(), 0, 0, location)
}
