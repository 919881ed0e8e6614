package live

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
)

// Broadcaster delivers committed changes to a room's clients.
type Broadcaster interface {
	// BroadcastSnapshot can be called out of rev order.
	BroadcastSnapshot(snapshot *Snapshot)
	// CloseRoom disconnects the clients of a deleted room.
	CloseRoom(roomID string)
	// HasOnlineDisplay reports whether a display of the room is connected to any instance.
	HasOnlineDisplay(db *gorm.DB, roomID string) (bool, error)
}

// SongObserver runs for every move to a slide of a song, which is snapshot.Scene.Item. A move to another
// item runs it inside its transaction, and is rolled back by an error. A move within the item may have
// committed already, so a repeated command runs it again, and it must be idempotent. Offline replays are
// excluded, because the device reports those with the time of the tap.
type SongObserver func(db *gorm.DB, snapshot *Snapshot, shownAt time.Time) error

// Engine changes live states. Every change raises rev and commits before it is broadcast.
type Engine struct {
	db            *gorm.DB
	clock         clockwork.Clock
	logger        *slog.Logger
	broadcaster   Broadcaster
	songObservers []SongObserver
}

// NewEngine returns an Engine that sends its changes to broadcaster.
func NewEngine(db *gorm.DB, clock clockwork.Clock, logger *slog.Logger, broadcaster Broadcaster) *Engine {
	return &Engine{db: db, clock: clock, logger: logger, broadcaster: broadcaster}
}

// ObserveSongs registers an observer. Call it before the server starts.
func (e *Engine) ObserveSongs(observer SongObserver) {
	e.songObservers = append(e.songObservers, observer)
}

// LoadSnapshot reads a room's committed snapshot. A deleted room gives `not_found`.
func (e *Engine) LoadSnapshot(ctx context.Context, roomID string) (*Snapshot, error) {
	return loadSnapshot(e.db.WithContext(ctx), roomID)
}

// ApplyCommand applies a command from a session that the caller has authorised, and returns the room's rev.
// cached is the caller's latest snapshot of the room, which may be stale or nil.
func (e *Engine) ApplyCommand(ctx context.Context, roomID, sessionID string, command Command, cached *Snapshot) (int64, error) {
	if cached != nil && isMoveWithinItem(cached, command) {
		if rev, err := e.moveWithinItem(ctx, cached, sessionID, command); !errors.Is(err, errStaleSnapshot) {
			return rev, err
		}
	}
	return e.changeRoom(ctx, roomID, func(t *transition) error { return t.applyCommand(command, sessionID) })
}

// changeRoom runs apply on the room's locked row.
func (e *Engine) changeRoom(ctx context.Context, roomID string, apply func(*transition) error) (int64, error) {
	var t *transition
	err := e.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		snapshot, err := loadSnapshot(db.Clauses(rowLock), roomID)
		if err != nil {
			return err
		}
		t = e.newTransition(db, snapshot)
		if err := apply(t); err != nil {
			return err
		}
		if t.isChanged {
			if err := t.saveSnapshot(); err != nil {
				return err
			}
		}
		return e.notifySongObservers(t)
	})
	if err != nil {
		return 0, err
	}
	// After a commit whose result was lost, only the command's retry can broadcast it.
	e.broadcaster.BroadcastSnapshot(t.Snapshot)
	return t.Rev, nil
}

func (e *Engine) newTransition(db *gorm.DB, snapshot *Snapshot) *transition {
	return &transition{Snapshot: snapshot, db: db, now: getWireTime(e.clock)}
}

func (e *Engine) notifySongObservers(t *transition) error {
	if !t.hasMoved || t.isOfflineReplay || t.Scene.Item.Song == nil {
		return nil
	}
	for _, observe := range e.songObservers {
		if err := observe(t.db, t.Snapshot, t.now); err != nil {
			return err
		}
	}
	return nil
}

// getWireTime returns the time in milliseconds, the precision that every JavaScript engine parses.
func getWireTime(clock clockwork.Clock) time.Time {
	return clock.Now().UTC().Truncate(time.Millisecond)
}
