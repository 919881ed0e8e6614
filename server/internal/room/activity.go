package room

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"versicle/server/internal/changefeed"
	"versicle/server/internal/database"
)

const (
	// LastUsedResolution is the minimum interval between two updates of LastUsedAt by MarkUsed.
	LastUsedResolution = time.Hour
	// GuestIdleTimeout is how long a guest's room is kept without use.
	GuestIdleTimeout = 30 * 24 * time.Hour
)

// Activity maintains LastUsedAt and deletes guests' idle rooms.
type Activity struct {
	DB     *gorm.DB
	Writer *changefeed.Writer
	Clock  clockwork.Clock
}

// MarkUsed records use of a room. It takes the owner's lock, so the caller must hold no other lock.
func (a *Activity) MarkUsed(ctx context.Context, roomID string) error {
	cutoff := a.Clock.Now().Add(-LastUsedResolution)
	room, err := database.FindOne[Room](a.DB.WithContext(ctx).Where("id = ? AND last_used_at <= ?", roomID, cutoff))
	if err != nil || room == nil {
		return err
	}
	return a.Writer.Write(ctx, room.OwnerID, func(tx *changefeed.Tx) error { return MarkUsed(tx, roomID) })
}

// MarkUsed records use of a room within a write transaction.
func MarkUsed(tx *changefeed.Tx, roomID string) error {
	room, err := changefeed.Find[Room](tx, roomID)
	if err != nil || room == nil || tx.Now.Sub(room.LastUsedAt) < LastUsedResolution {
		return err
	}
	room.LastUsedAt = tx.Now
	return tx.Save(room)
}

// DeleteIdleGuestRooms deletes guests' rooms that were not used for GuestIdleTimeout. Their libraries stay.
func (a *Activity) DeleteIdleGuestRooms(ctx context.Context) error {
	cutoff := a.Clock.Now().Add(-GuestIdleTimeout)
	var ownerIDs []string
	err := a.DB.WithContext(ctx).Model(&Room{}).Joins("JOIN users ON users.id = rooms.owner_id").
		Where("users.is_guest AND rooms.last_used_at < ?", cutoff).Distinct().Pluck("rooms.owner_id", &ownerIDs).Error
	if err != nil {
		return fmt.Errorf("list guests with idle rooms: %w", err)
	}
	for _, ownerID := range ownerIDs {
		err = errors.Join(err, a.Writer.Write(ctx, ownerID, func(tx *changefeed.Tx) error {
			// Both conditions are checked again under the lock: the guest may have just returned or signed up.
			if !tx.Owner.IsGuest {
				return nil
			}
			return changefeed.DeleteWhere[Room](tx, "last_used_at < ?", cutoff)
		}))
	}
	return err
}
