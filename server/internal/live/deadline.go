package live

import (
	"context"
	"sync"
	"time"

	"versicle/server/internal/apierror"
	"versicle/server/internal/slides"
)

const (
	// No deadline is set less than deadlinePollInterval ahead, so a poll finds each one before it is due.
	deadlinePollInterval = time.Second
	deadlineLookahead    = deadlinePollInterval + 100*time.Millisecond
	deadlineQueryTimeout = 5 * time.Second
)

// RunDeadlines fires auto-advances and stage message expiries until ctx is cancelled. Every instance
// runs it; the row lock lets exactly one of them fire each deadline.
func (e *Engine) RunDeadlines(ctx context.Context) {
	var group sync.WaitGroup
	defer group.Wait()
	ticks := time.Tick(deadlinePollInterval)
	for {
		for _, snapshot := range e.listUpcomingDeadlines(ctx) {
			group.Go(func() { e.awaitDeadline(ctx, snapshot.RoomID, *snapshot.NextDeadlineAt) })
		}
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}

func (e *Engine) listUpcomingDeadlines(ctx context.Context) []*Snapshot {
	ctx, cancel := context.WithTimeout(ctx, deadlineQueryTimeout)
	defer cancel()
	var snapshots []*Snapshot
	err := e.db.WithContext(ctx).Select("room_id", "next_deadline_at").
		Where("next_deadline_at <= ?", e.clock.Now().Add(deadlineLookahead)).Find(&snapshots).Error
	if err != nil {
		e.logger.Debug("list deadlines", "error", err)
		return nil
	}
	return snapshots
}

func (e *Engine) awaitDeadline(ctx context.Context, roomID string, deadline time.Time) {
	select {
	case <-ctx.Done():
		return
	case <-e.clock.After(e.clock.Until(deadline)):
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deadlineQueryTimeout)
	defer cancel()
	_, err := e.changeRoom(ctx, roomID, (*transition).applyDueDeadlines)
	if err != nil && !apierror.HasCode(err, apierror.CodeNotFound) {
		e.logger.Warn("deadline failed and will be retried", "roomId", roomID, "error", err)
	}
}

func (t *transition) isDue(deadline time.Time) bool {
	return !deadline.IsZero() && !deadline.After(t.now)
}

func (t *transition) applyDueDeadlines() error {
	if t.isDue(t.State.StageMessageExpiresAt) {
		t.isChanged = true
		t.setStageMessage("")
	}
	if !t.isDue(t.State.AutoAdvanceAt) {
		return nil
	}
	t.isChanged = true
	// A loop of one slide advances to itself, which restarts its video.
	t.State.SlideStartedAt = t.now
	// AutoAdvanceAt is set only while a target exists.
	target, _ := t.findAutoAdvanceTarget()
	return t.moveTo(Move{ItemID: target.ItemID, Anchor: slides.Anchor{SlideIndex: target.SlideIndex}})
}
