package playlist

import (
	"context"

	"versicle/server/internal/changefeed"
)

// cascadeChanges updates the playlists that reference a deleted record or an edited song.
func cascadeChanges(_ context.Context, tx *changefeed.Tx) error {
	for _, change := range tx.Changes {
		isLibraryDeletion := change.IsDeleted && change.RoomID == ""
		if isLibraryDeletion || change.Collection == changefeed.Songs {
			if err := updateReferencingPlaylists(tx, change.ID); err != nil {
				return err
			}
		}
	}
	return nil
}

func updateReferencingPlaylists(tx *changefeed.Tx, refID string) error {
	var playlists []*Playlist
	err := tx.QueryOwned().Where("items @> jsonb_build_array(jsonb_build_object('refId', ?::text))", refID).Find(&playlists).Error
	if err != nil {
		return err
	}
	for _, playlist := range playlists {
		isChanged, err := playlist.removeDanglingReferences(tx)
		if err != nil {
			return err
		}
		if isChanged {
			if err := tx.Save(playlist); err != nil {
				return err
			}
		}
	}
	return nil
}
