package setlist

import (
	"context"

	"versicle/server/internal/changefeed"
	"versicle/server/internal/song"
)

// cascadeChanges leaves no item that references a deleted room, library record or arrangement.
func cascadeChanges(_ context.Context, tx *changefeed.Tx) error {
	if roomIDs := tx.ListDeletedIDs(changefeed.Rooms); len(roomIDs) > 0 {
		if err := changefeed.DeleteWhere[Item](tx, "room_id IN ?", roomIDs); err != nil {
			return err
		}
	}
	for kind, collection := range collectionsByKind {
		if refIDs := tx.ListDeletedIDs(collection); len(refIDs) > 0 {
			if err := changefeed.DeleteWhere[Item](tx, "kind = ? AND ref_id IN ?", kind, refIDs); err != nil {
				return err
			}
		}
	}
	for _, change := range tx.Changes {
		if savedSong, isSong := change.Record.(*song.Song); isSong && !change.IsDeleted {
			if err := clearMissingArrangements(tx, savedSong); err != nil {
				return err
			}
		}
	}
	return nil
}

func clearMissingArrangements(tx *changefeed.Tx, savedSong *song.Song) error {
	var items []*Item
	if err := tx.QueryOwned().Where("kind = ? AND ref_id = ?", KindSong, savedSong.ID).Find(&items).Error; err != nil {
		return err
	}
	for _, item := range items {
		if item.ClearMissingArrangement(savedSong) {
			if err := tx.Save(item); err != nil {
				return err
			}
		}
	}
	return nil
}
