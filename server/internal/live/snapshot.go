package live

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"versicle/server/internal/apierror"
	"versicle/server/internal/database"
	"versicle/server/internal/slides"
)

var rowLock = clause.Locking{Strength: clause.LockingStrengthUpdate}

// Snapshot is a room's state and scene at one rev. A committed Snapshot is shared between
// goroutines and must not be modified.
type Snapshot struct {
	RoomID         string `gorm:"primaryKey"`
	Rev            int64
	State          State `gorm:"serializer:json"`
	Scene          Scene `gorm:"serializer:json"`
	NextDeadlineAt *time.Time
}

// TableName implements GORM's Tabler.
func (*Snapshot) TableName() string { return "live_states" }

// GetSlide returns the live slide, or nil if nothing is live.
func (s *Snapshot) GetSlide() *slides.Slide {
	if s.Scene.Item == nil {
		return nil
	}
	return &s.Scene.Item.Slides[s.State.SlideIndex]
}

func loadSnapshot(db *gorm.DB, roomID string) (*Snapshot, error) {
	snapshot, err := database.FindOne[Snapshot](db.Where("room_id = ?", roomID))
	if err != nil {
		return nil, fmt.Errorf("load live state of room %q: %w", roomID, err)
	}
	if snapshot == nil {
		return nil, apierror.NotFound("room", roomID)
	}
	return snapshot, nil
}

// insertSnapshot stores the initial state of a new room.
func insertSnapshot(db *gorm.DB, roomID string) error {
	snapshot := &Snapshot{RoomID: roomID, State: newState()}
	if err := snapshot.Scene.loadRoom(db, roomID); err != nil {
		return err
	}
	return db.Create(snapshot).Error
}
