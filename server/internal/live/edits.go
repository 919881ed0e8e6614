package live

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"reflect"
	"slices"
	"time"

	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/slides"
	"versicle/server/internal/timer"
)

// ObserveWrite is a change feed observer that keeps the owner's live states consistent with their records.
func (e *Engine) ObserveWrite(_ context.Context, tx *changefeed.Tx) error {
	// Locking all of the owner's rooms orders this write against a concurrent move to the edited record.
	var snapshots []*Snapshot
	err := tx.DB.Clauses(rowLock).Where("room_id IN (SELECT id FROM rooms WHERE owner_id = ?)", tx.Owner.ID).
		Order("room_id").Find(&snapshots).Error
	if err != nil {
		return fmt.Errorf("lock live states: %w", err)
	}
	for _, snapshot := range snapshots {
		if err := e.applyWrite(tx, snapshot); err != nil {
			return err
		}
	}
	return e.applyRoomChanges(tx, snapshots)
}

// applyRoomChanges handles the rooms that tx created or deleted.
func (e *Engine) applyRoomChanges(tx *changefeed.Tx, snapshots []*Snapshot) error {
	for _, change := range tx.Changes {
		isChangedRoom := func(snapshot *Snapshot) bool { return snapshot.RoomID == change.ID }
		if change.Collection != changefeed.Rooms || slices.ContainsFunc(snapshots, isChangedRoom) {
			continue
		}
		if change.IsDeleted {
			tx.AfterCommit(func() { e.broadcaster.CloseRoom(change.ID) })
		} else if err := insertSnapshot(tx.DB, change.ID); err != nil {
			return err
		}
	}
	return nil
}

func (e *Engine) applyWrite(tx *changefeed.Tx, snapshot *Snapshot) error {
	t := e.newTransition(tx.DB, snapshot)
	liveItemID := t.State.ItemID
	if isSceneAffected(snapshot, tx) {
		if err := t.reloadScene(); err != nil {
			return err
		}
	}
	t.applyTimerChanges(tx.Changes)
	if !t.isChanged {
		return nil
	}
	if liveItemID != nil && t.State.ItemID == nil {
		if err := e.requireRemovalConfirmed(tx, snapshot.RoomID, *liveItemID); err != nil {
			return err
		}
	}
	tx.AfterCommit(func() { e.broadcaster.BroadcastSnapshot(snapshot) })
	return t.saveSnapshot()
}

// requireRemovalConfirmed stops a write that was queued earlier from clearing the screens of a service.
func (e *Engine) requireRemovalConfirmed(tx *changefeed.Tx, roomID, liveItemID string) error {
	if tx.ConfirmedLiveItemID == liveItemID {
		return nil
	}
	hasOnlineDisplay, err := e.broadcaster.HasOnlineDisplay(tx.DB, roomID)
	if err != nil || !hasOnlineDisplay {
		return err
	}
	return apierror.New(http.StatusConflict, apierror.CodeLiveItemUnconfirmed,
		"write removes live item %q: confirmedLiveItemId is %q", liveItemID, tx.ConfirmedLiveItemID)
}

func isSceneAffected(snapshot *Snapshot, tx *changefeed.Tx) bool {
	return tx.IsOwnerUpdated || tx.MergedGuestID != "" || slices.ContainsFunc(tx.Changes, func(change changefeed.Change) bool {
		return change.RoomID == snapshot.RoomID || snapshot.Scene.referencesRecord(change.ID)
	})
}

// reloadScene reads the scene again and keeps the same slide live.
func (t *transition) reloadScene() error {
	previous := t.Scene
	if err := t.Scene.loadRoom(t.db, t.RoomID); err != nil {
		return err
	}
	if previous.Item != nil {
		if err := t.Scene.loadItems(t.db, t.RoomID, previous.Item.ID); err != nil {
			return err
		}
		t.remapPosition(previous.Item)
	}
	isEqual, err := hasEqualJSON(previous, t.Scene)
	t.isChanged, t.isSceneReloaded = !isEqual, true
	return err
}

func (t *transition) remapPosition(previous *Item) {
	item, state := t.Scene.Item, &t.State
	if item == nil || item.SlideCount == 0 {
		t.Scene.Item, t.Scene.NextItem = nil, nil
		state.ItemID, state.SlideIndex, state.SlideStartedAt, state.FirstShownSlideIndex = nil, 0, time.Time{}, nil
		return
	}
	previousSlide := previous.Slides[state.SlideIndex]
	state.SlideIndex = slides.RemapSlideIndex(previous.Slides, item.Slides, state.SlideIndex)
	if state.FirstShownSlideIndex != nil {
		state.FirstShownSlideIndex = new(slides.RemapSlideIndex(previous.Slides, item.Slides, *state.FirstShownSlideIndex))
	}
	if !reflect.DeepEqual(previousSlide.AutoAdvanceSec, t.GetSlide().AutoAdvanceSec) {
		state.AutoAdvanceAt = time.Time{}
	}
	// A video starts when its file arrives, which can be after its slide went live.
	if item.Media != nil && (previous.Media == nil || previous.Media.StoragePath != item.Media.StoragePath) {
		state.SlideStartedAt = t.now
	}
}

func (t *transition) applyTimerChanges(changes []changefeed.Change) {
	for _, change := range changes {
		definition, isTimer := change.Record.(*timer.Timer)
		run := t.findTimerRun(change.ID)
		if !isTimer || run == nil {
			continue
		}
		t.isChanged = true
		if change.IsDeleted {
			t.State.TimerRunning = nil
		} else {
			t.applyTimerEdit(run, definition)
		}
	}
}

// hasEqualJSON compares scenes as they are stored, which ignores the records' sequence numbers.
func hasEqualJSON(first, second Scene) (bool, error) {
	firstJSON, err := json.Marshal(first)
	if err != nil {
		return false, err
	}
	secondJSON, err := json.Marshal(second)
	return bytes.Equal(firstJSON, secondJSON), err
}
