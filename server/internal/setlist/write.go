package setlist

import (
	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/room"
	"versicle/server/internal/song"
)

// Register adds the setlist item operations and the cascades from rooms and library records.
func Register(dependencies collection.Dependencies) {
	collection.Register(dependencies, collection.Definition[Item, *Item]{
		Name: "SetlistItem", Path: "/setlist-items", Put: putItem,
		PutAccess: httpapi.AccessVolunteer, DeleteAccess: httpapi.AccessVolunteer,
	})
	dependencies.Writer.Observe(cascadeChanges)
}

func putItem(tx *changefeed.Tx, item, stored *Item) (*Item, error) {
	roomID := item.GetRoomID()
	if roomID == "" {
		return nil, apierror.Validation("roomId", "roomId must not be null")
	}
	if stored == nil {
		if err := validateInsert(tx, item); err != nil {
			return nil, err
		}
	} else if stored.GetRoomID() != roomID {
		return nil, apierror.Validation("roomId", "roomId cannot change from %q to %q", stored.GetRoomID(), roomID)
	}
	if err := resolveReferences(tx, item); err != nil {
		return nil, err
	}
	if err := room.MarkUsed(tx, roomID); err != nil {
		return nil, err
	}
	return item, tx.Save(item)
}

func validateInsert(tx *changefeed.Tx, item *Item) error {
	if err := tx.RequireNotDeleted(changefeed.SetlistItems, item.ID); err != nil {
		return err
	}
	if err := tx.RequireRecord(changefeed.Rooms, item.GetRoomID()); err != nil {
		return err
	}
	var itemCount int64
	if err := tx.QueryOwned().Model(&Item{}).Where("room_id = ?", item.RoomID).Count(&itemCount).Error; err != nil {
		return err
	}
	if itemCount >= MaxItemCount {
		return apierror.LimitExceeded("setlist has %d items: maximum is %d", itemCount, MaxItemCount)
	}
	return nil
}

func resolveReferences(tx *changefeed.Tx, item *Item) error {
	if err := tx.RequireRecord(item.GetRefCollection(), item.RefID); err != nil {
		return err
	}
	if item.Kind != KindSong || item.ArrangementID == nil {
		return nil
	}
	referencedSong, err := changefeed.Find[song.Song](tx, item.RefID)
	if err != nil {
		return err
	}
	item.ClearMissingArrangement(referencedSong)
	return nil
}
