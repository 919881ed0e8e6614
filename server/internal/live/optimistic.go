package live

import (
	"context"
	"errors"
)

// errStaleSnapshot means that a change must be repeated on the locked row.
var errStaleSnapshot = errors.New("snapshot is not at the stored rev")

// isMoveWithinItem reports whether command changes the slide without reading any record.
func isMoveWithinItem(snapshot *Snapshot, command Command) bool {
	item := snapshot.Scene.Item
	return item != nil && command.Move != nil && command.Move.ItemID == item.ID && command.Timer == nil
}

// moveWithinItem applies command to a copy of cached, and commits it with one UPDATE that requires cached.Rev.
// This is the most frequent change, and a locking transaction would take five round trips.
func (e *Engine) moveWithinItem(ctx context.Context, cached *Snapshot, sessionID string, command Command) (int64, error) {
	// A shallow copy suffices, because a move writes through none of the snapshot's pointers.
	snapshot := *cached
	t := e.newTransition(e.db.WithContext(ctx), &snapshot)
	if err := t.applyCommand(command, sessionID); err != nil || !t.isChanged {
		// Only the stored snapshot can justify a refusal or acknowledge a repeat.
		return 0, errStaleSnapshot
	}
	if err := t.saveSnapshot(); err != nil {
		return 0, err
	}
	e.broadcaster.BroadcastSnapshot(t.Snapshot)
	// The error makes the client repeat the command, which runs the observers again.
	if err := e.notifySongObservers(t); err != nil {
		return 0, err
	}
	return t.Rev, nil
}
