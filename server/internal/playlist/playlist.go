// Package playlist stores saved lists of setlist items.
package playlist

import (
	"slices"

	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/setlist"
	"versicle/server/internal/song"
)

// Playlist is a reusable list of items that belongs to no room.
type Playlist struct {
	changefeed.Meta
	Name  string         `json:"name" minLength:"1" maxLength:"200"`
	Items []setlist.Item `json:"items" gorm:"serializer:json"`
}

// GetCollection implements changefeed.Record.
func (*Playlist) GetCollection() changefeed.Collection { return changefeed.Playlists }

// Register adds the playlist operations and the cascade from library records.
func Register(dependencies collection.Dependencies) {
	collection.Register(dependencies, collection.Definition[Playlist, *Playlist]{
		Name: "Playlist", Path: "/playlists", Put: putPlaylist,
	})
	dependencies.Writer.Observe(cascadeChanges)
}

func putPlaylist(tx *changefeed.Tx, playlist, _ *Playlist) (*Playlist, error) {
	if err := httpapi.TrimRequired("name", &playlist.Name); err != nil {
		return nil, err
	}
	if len(playlist.Items) > setlist.MaxItemCount {
		return nil, apierror.LimitExceeded("playlist has %d items: maximum is %d", len(playlist.Items), setlist.MaxItemCount)
	}
	for index := range playlist.Items {
		playlist.Items[index].RoomID, playlist.Items[index].OwnerID = nil, ""
	}
	if _, err := playlist.removeDanglingReferences(tx); err != nil {
		return nil, err
	}
	return playlist, tx.Save(playlist)
}

// removeDanglingReferences drops items whose record was deleted and clears deleted arrangements.
// It reports whether the playlist changed.
func (p *Playlist) removeDanglingReferences(tx *changefeed.Tx) (bool, error) {
	refIDs := make([]string, len(p.Items))
	for index, item := range p.Items {
		refIDs[index] = item.RefID
	}
	var deletions []changefeed.Deletion
	if err := tx.QueryOwned().Where("id IN ?", refIDs).Find(&deletions).Error; err != nil {
		return false, err
	}
	var songs []*song.Song
	if err := tx.QueryOwned().Select("id", "arrangements").Where("id IN ?", refIDs).Find(&songs).Error; err != nil {
		return false, err
	}

	for _, deletion := range deletions {
		p.Items = slices.DeleteFunc(p.Items, func(item setlist.Item) bool { return item.References(deletion.Collection, deletion.ID) })
	}
	isChanged := len(p.Items) != len(refIDs)
	for _, referencedSong := range songs {
		for index := range p.Items {
			item := &p.Items[index]
			if item.References(changefeed.Songs, referencedSong.ID) && item.ClearMissingArrangement(referencedSong) {
				isChanged = true
			}
		}
	}
	return isChanged, nil
}
