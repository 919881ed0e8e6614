// Package setlist stores the ordered items of each room.
package setlist

import (
	"versicle/server/internal/changefeed"
	"versicle/server/internal/song"
)

// MaxItemCount limits the length of a setlist or a playlist.
const MaxItemCount = 500

// Values of Item.Kind.
const (
	KindSong  = "song"
	KindText  = "text"
	KindMedia = "media"
	KindTimer = "timer"
)

var collectionsByKind = map[string]changefeed.Collection{
	KindSong:  changefeed.Songs,
	KindText:  changefeed.TextSlides,
	KindMedia: changefeed.MediaSlides,
	KindTimer: changefeed.Timers,
}

// Item references a library record from a setlist or a playlist.
type Item struct {
	changefeed.Meta
	RoomID        *string `json:"roomId" minLength:"1" maxLength:"80" doc:"Null in a playlist."`
	Position      int64   `json:"position" minimum:"-9007199254740991" maximum:"9007199254740991" doc:"Sparse sort key; ties are ordered by id."`
	Kind          string  `json:"kind" enum:"song,text,media,timer"`
	RefID         string  `json:"refId" minLength:"1" maxLength:"80"`
	ArrangementID *string `json:"arrangementId" maxLength:"80" doc:"Null selects the song's default arrangement."`
	KeyOverride   *string `json:"keyOverride" pattern:"^([A-G][#b]?m?)?$"`
	Loop          bool    `json:"loop" doc:"Adjacent looping items form a run that auto-advance repeats."`
}

// SchemaName is the type's name in the OpenAPI file.
func (*Item) SchemaName() string { return "SetlistItem" }

// TableName implements GORM's Tabler.
func (*Item) TableName() string { return "setlist_items" }

// GetCollection implements changefeed.Record.
func (*Item) GetCollection() changefeed.Collection { return changefeed.SetlistItems }

// GetRoomID implements changefeed.Record.
func (i *Item) GetRoomID() string {
	if i.RoomID == nil {
		return ""
	}
	return *i.RoomID
}

// GetRefCollection returns the collection that RefID points into.
func (i *Item) GetRefCollection() changefeed.Collection { return collectionsByKind[i.Kind] }

// References reports whether the item points to the given record.
func (i *Item) References(collection changefeed.Collection, id string) bool {
	return i.GetRefCollection() == collection && i.RefID == id
}

// ClearMissingArrangement selects the default arrangement if the item's is not in referencedSong.
// It reports whether the item changed.
func (i *Item) ClearMissingArrangement(referencedSong *song.Song) bool {
	if i.ArrangementID == nil || referencedSong.HasArrangement(*i.ArrangementID) {
		return false
	}
	i.ArrangementID = nil
	return true
}
