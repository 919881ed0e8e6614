package live

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/slides"
)

// transition is one change to a snapshot. It may read other records only if db has locked the snapshot's row.
type transition struct {
	*Snapshot
	db              *gorm.DB
	now             time.Time
	isChanged       bool
	isSceneReloaded bool
	hasMoved        bool
	isOfflineReplay bool
}

// moveTo makes a slide live and cancels any pending auto-advance.
func (t *transition) moveTo(move Move) error {
	isNewItem := t.Scene.Item == nil || t.Scene.Item.ID != move.ItemID
	if isNewItem {
		t.isSceneReloaded = true
		if err := t.Scene.loadItems(t.db, t.RoomID, move.ItemID); err != nil {
			return err
		}
	}
	item := t.Scene.Item
	if item == nil {
		return apierror.NotFound("setlist item", move.ItemID)
	}
	slideIndex, isFound := slides.ResolveSlideIndex(item.Slides, move.Anchor)
	if !isFound && move.SectionID != "" {
		return apierror.NotFound("section", move.SectionID)
	}
	if !isFound {
		return apierror.Validation("move.slideIndex", "slideIndex %d out of range: slideCount is %d", move.SlideIndex, item.SlideCount)
	}

	if isNewItem {
		t.enterItem(item)
	}
	// Tapping the live card again, as unblanking does, must not restart its video.
	if isNewItem || slideIndex != t.State.SlideIndex {
		t.State.SlideStartedAt = t.now
	}
	t.State.SlideIndex = slideIndex
	t.State.AutoAdvanceAt = time.Time{}
	t.hasMoved = true
	return nil
}

func (t *transition) enterItem(item *Item) {
	t.State.ItemID = &item.ID
	t.State.FirstShownSlideIndex = nil
	if item.Timer != nil && !t.isTimerInProgress(item.Timer.ID) {
		t.State.TimerRunning = t.newTimerRun(item.Timer)
	}
}

// findAutoAdvanceTarget returns the slide that auto-advance shows next.
func (t *transition) findAutoAdvanceTarget() (slides.Position, bool) {
	item := t.Scene.Item
	items := []slides.ItemSlideCount{{ItemID: item.ID, SlideCount: item.SlideCount}}
	if t.Scene.LoopStartItemID != "" {
		items = append(items, slides.ItemSlideCount{ItemID: t.Scene.LoopStartItemID, SlideCount: 1})
	} else if next := t.Scene.NextItem; next != nil {
		items = append(items, slides.ItemSlideCount{ItemID: next.ID, SlideCount: next.SlideCount})
	}
	return slides.FindNextPosition(items, slides.Position{ItemID: item.ID, SlideIndex: t.State.SlideIndex})
}

// scheduleAutoAdvance sets, keeps or cancels the deadline of the live slide.
func (t *transition) scheduleAutoAdvance() {
	slide := t.GetSlide()
	canAdvance := t.State.AutoAdvance && slide != nil && slide.AutoAdvanceSec != nil
	if canAdvance {
		_, canAdvance = t.findAutoAdvanceTarget()
	}
	if !canAdvance {
		t.State.AutoAdvanceAt = time.Time{}
	} else if t.State.AutoAdvanceAt.IsZero() {
		t.State.AutoAdvanceAt = t.now.Add(toDuration(*slide.AutoAdvanceSec))
	}
}

// deriveState updates the parts of the state that follow from the live slide.
func (t *transition) deriveState() {
	t.scheduleAutoAdvance()
	t.NextDeadlineAt = t.State.getNextDeadline()
	item := t.Scene.Item
	if item == nil || item.Song == nil {
		return
	}
	t.State.Pad.Key = nilIfEmpty(item.Song.Key)
	if t.State.FirstShownSlideIndex == nil && !t.State.Blanked {
		t.State.FirstShownSlideIndex = new(t.State.SlideIndex)
	}
}

// saveSnapshot raises rev and writes the row, or returns errStaleSnapshot if another change has raised it.
func (t *transition) saveSnapshot() error {
	t.deriveState()
	expectedRev := t.Rev
	t.Rev++
	columns := []string{"rev", "state", "next_deadline_at"}
	if t.isSceneReloaded {
		columns = append(columns, "scene")
	}
	result := t.db.Select(columns).Where("rev = ?", expectedRev).Updates(t.Snapshot)
	if result.Error != nil {
		return fmt.Errorf("save live state of room %q: %w", t.RoomID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errStaleSnapshot
	}
	return nil
}

func nilIfEmpty(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}

func toDuration(seconds int) time.Duration {
	return time.Duration(seconds) * time.Second
}
