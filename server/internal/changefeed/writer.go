package changefeed

import (
	"context"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"versicle/server/internal/auth"
	"versicle/server/internal/events"
)

// Observer runs inside every write transaction, after the write and after the observers registered
// before it. It may write further records. An error rolls the transaction back.
type Observer func(ctx context.Context, tx *Tx) error

// Writer runs write transactions.
type Writer struct {
	db        *gorm.DB
	clock     clockwork.Clock
	bus       *events.Bus
	observers []Observer
}

// NewWriter returns a Writer with no observers.
func NewWriter(db *gorm.DB, clock clockwork.Clock, bus *events.Bus) *Writer {
	return &Writer{db: db, clock: clock, bus: bus}
}

// Observe registers an observer. Call it before the server starts.
func (w *Writer) Observe(observer Observer) {
	w.observers = append(w.observers, observer)
}

// Write runs apply and the observers in one transaction that holds the owner's lock. Sequence numbers
// are assigned under that lock, so they commit in order and a cursor never skips a late commit.
func (w *Writer) Write(ctx context.Context, ownerID string, apply func(tx *Tx) error) error {
	var tx *Tx
	err := w.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		owner, err := lockOwner(db, ownerID)
		if err != nil {
			return err
		}
		// PostgreSQL and JavaScript both represent milliseconds exactly.
		now := w.clock.Now().UTC().Truncate(time.Millisecond)
		tx = &Tx{DB: db, Owner: owner, Now: now, bus: w.bus, lastSequence: owner.LastSequence}
		if err := apply(tx); err != nil {
			return err
		}
		for _, observe := range w.observers {
			if err := observe(ctx, tx); err != nil {
				return err
			}
		}
		return tx.updateUserRows()
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	if tx.lastSequence != tx.Owner.LastSequence || tx.IsOwnerUpdated {
		events.Publish(w.bus, events.RecordsChanged, ownerID)
	}
	return nil
}

// lockOwner takes a lock that does not block inserts of rows that reference the user.
func lockOwner(db *gorm.DB, ownerID string) (auth.User, error) {
	owner, err := auth.GetUser(db.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), ownerID)
	if err != nil {
		return auth.User{}, fmt.Errorf("lock owner %q: %w", ownerID, err)
	}
	return owner, nil
}
