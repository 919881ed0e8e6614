package apptest

import (
	"fmt"
	"net/http"
	"sync/atomic"

	"github.com/google/uuid"

	"versicle/server/internal/changefeed"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/playlist"
	"versicle/server/internal/room"
	"versicle/server/internal/setlist"
	"versicle/server/internal/song"
	"versicle/server/internal/style"
	"versicle/server/internal/textslide"
	"versicle/server/internal/timer"
)

var lastPosition atomic.Int64

var collectionPaths = map[changefeed.Collection]string{
	changefeed.Rooms: "/rooms", changefeed.Songs: "/songs", changefeed.SetlistItems: "/setlist-items",
	changefeed.Playlists: "/playlists", changefeed.TextSlides: "/text-slides", changefeed.Timers: "/timers",
	changefeed.MediaSlides: "/media-slides", changefeed.Styles: "/styles",
}

// GetPath returns a record's URL path.
func GetPath(record changefeed.Record) string {
	return collectionPaths[record.GetCollection()] + "/" + record.GetMeta().ID
}

// PutRecord sends a record to its path.
func (c *Client) PutRecord(record changefeed.Record) Response {
	return c.Put(GetPath(record), record)
}

// DeleteRecord deletes a record and requires success.
func (c *Client) DeleteRecord(record changefeed.Record) {
	c.server.t.Helper()
	c.Delete(GetPath(record)).RequireStatus(http.StatusNoContent)
}

// Save puts a record, requires success and returns the stored record.
func Save[T any, P changefeed.RecordPointer[T]](client *Client, record P) P {
	client.server.t.Helper()
	response := client.PutRecord(record)
	if record.GetCollection() == changefeed.Songs {
		return Decode[struct{ Song P }](response).Song
	}
	return Decode[P](response)
}

func newMeta() changefeed.Meta { return changefeed.Meta{ID: uuid.NewString()} }

// NewRoom builds an unsaved room.
func NewRoom() *room.Room {
	return &room.Room{Meta: newMeta(), Name: "Sunday AM", TimeZone: "Europe/London"}
}

// NewSong builds an unsaved song with one verse per text. The section ids are s1, s2, ... and the
// default arrangement's id is a1.
func NewSong(title string, sectionTexts ...string) *song.Song {
	built := &song.Song{Meta: newMeta(), Title: title, Language: "en", Sections: []song.Section{}, Translations: []song.Translation{}}
	arrangement := song.Arrangement{ID: "a1", Name: "Default", SectionIDs: []string{}, IsDefault: true}
	for index, text := range sectionTexts {
		id := fmt.Sprintf("s%d", index+1)
		built.Sections = append(built.Sections, song.Section{ID: id, Type: "verse", Label: fmt.Sprintf("Verse %d", index+1), Text: text})
		arrangement.SectionIDs = append(arrangement.SectionIDs, id)
	}
	built.Arrangements = []song.Arrangement{arrangement}
	return built
}

// NewItem builds an unsaved setlist item that sorts after every item built before it.
func NewItem(roomID, kind, refID string) *setlist.Item {
	return &setlist.Item{Meta: newMeta(), RoomID: &roomID, Position: lastPosition.Add(1024), Kind: kind, RefID: refID}
}

// NewPlaylist builds an unsaved playlist of songs.
func NewPlaylist(songIDs ...string) *playlist.Playlist {
	built := &playlist.Playlist{Meta: newMeta(), Name: "Advent", Items: []setlist.Item{}}
	for index, songID := range songIDs {
		built.Items = append(built.Items, setlist.Item{Meta: newMeta(), Position: int64(index), Kind: setlist.KindSong, RefID: songID})
	}
	return built
}

// NewTextSlide builds an unsaved text slide.
func NewTextSlide(text string) *textslide.TextSlide {
	return &textslide.TextSlide{Meta: newMeta(), Title: "Notices", Text: text}
}

// NewTimer builds an unsaved countdown.
func NewTimer(durationSec int) *timer.Timer {
	return &timer.Timer{Meta: newMeta(), Mode: timer.ModeDown, DurationSec: durationSec, Label: "Service starts"}
}

// NewMediaSlide builds an unsaved media slide.
func NewMediaSlide(kind string) *mediaslide.MediaSlide {
	return &mediaslide.MediaSlide{Meta: newMeta(), Kind: kind, Title: "Welcome", Fit: "contain"}
}

// NewStyle builds an unsaved style.
func NewStyle(roomID, role string) *style.Style {
	return &style.Style{
		Meta: changefeed.Meta{ID: roomID + "_" + role}, RoomID: roomID, Role: role, Font: "sans", SizePt: 64,
		Color: "#ffffff", Background: "#000000", LowerThirdPosition: "bottom", Alignment: "center", TextEffect: "none",
	}
}
