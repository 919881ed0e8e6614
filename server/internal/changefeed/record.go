// Package changefeed is the only path by which records are written. It serialises an owner's writes,
// numbers them for devices to pull, and lets other features react inside the same transaction.
package changefeed

// Collection names a kind of record.
type Collection string

// The collections that devices replicate.
const (
	Rooms        Collection = "rooms"
	Songs        Collection = "songs"
	SetlistItems Collection = "setlistItems"
	Playlists    Collection = "playlists"
	TextSlides   Collection = "textSlides"
	Timers       Collection = "timers"
	MediaSlides  Collection = "mediaSlides"
	Styles       Collection = "styles"
)

// table describes a collection's storage. roomColumn is empty for the library, which all rooms share.
type table struct{ name, roomColumn string }

var tables = map[Collection]table{
	Rooms:        {name: "rooms", roomColumn: "id"},
	Songs:        {name: "songs"},
	SetlistItems: {name: "setlist_items", roomColumn: "room_id"},
	Playlists:    {name: "playlists"},
	TextSlides:   {name: "text_slides"},
	Timers:       {name: "timers"},
	MediaSlides:  {name: "media_slides"},
	Styles:       {name: "styles", roomColumn: "room_id"},
}

// Meta holds the columns that every record embeds.
type Meta struct {
	ID       string `json:"id" maxLength:"80"`
	OwnerID  string `json:"ownerId,omitempty" doc:"Set by the server."`
	Sequence int64  `json:"-"`
}

// GetMeta gives generic code access to the embedded Meta.
func (m *Meta) GetMeta() *Meta { return m }

// GetRoomID returns "" for a library record. Records that belong to a room override it.
func (*Meta) GetRoomID() string { return "" }

// Record is a pointer to a replicated GORM model.
type Record interface {
	GetMeta() *Meta
	GetCollection() Collection
	GetRoomID() string
}

// RecordPointer constrains a type parameter to *T, where *T is a Record.
type RecordPointer[T any] interface {
	*T
	Record
}

// Deletion is the tombstone of a deleted record.
type Deletion struct {
	Collection Collection `json:"collection" enum:"rooms,songs,setlistItems,playlists,textSlides,timers,mediaSlides,styles"`
	ID         string     `json:"id"`
	OwnerID    string     `json:"-"`
	RoomID     string     `json:"-"`
	Sequence   int64      `json:"-"`
}

// TableName implements GORM's Tabler.
func (Deletion) TableName() string { return "tombstones" }
