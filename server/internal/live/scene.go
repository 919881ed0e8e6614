package live

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"versicle/server/internal/database"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/setlist"
	"versicle/server/internal/style"
)

// Scene is a copy of every record that a room's screens draw. Because it is stored beside the state,
// a move within an item, a connecting client and another instance each read a single row.
type Scene struct {
	Room RoomDetails `json:"room"`
	// Styles is keyed by role, and omits roles that have the default style.
	Styles map[string]RoleStyle `json:"styles"`
	Item   *Item                `json:"item"`
	// NextItem holds only its first slide.
	NextItem *Item `json:"nextItem"`
	// LoopStartItemID is the first item of the looping run that Item ends, or "".
	LoopStartItemID string `json:"loopStartItemId,omitempty"`
}

// RoomDetails holds the fields of a room and its owner that the screens depend on.
type RoomDetails struct {
	OwnerID                string `json:"ownerId"`
	Name                   string `json:"name"`
	TimeZone               string `json:"timeZone"`
	FollowCode             string `json:"followCode"`
	LicenceNumber          string `json:"licenceNumber" gorm:"column:ccli_licence_number"`
	StreamingLicenceNumber string `json:"streamingLicenceNumber"`
}

// RoleStyle is a style with the media slide that its background names.
type RoleStyle struct {
	Style      *style.Style           `json:"style"`
	Background *mediaslide.MediaSlide `json:"background,omitempty"`
}

// loadRoom reads the parts of the scene that do not depend on the live item.
func (s *Scene) loadRoom(db *gorm.DB, roomID string) error {
	err := db.Table("rooms").Joins("JOIN users ON users.id = rooms.owner_id").Where("rooms.id = ?", roomID).
		Select("owner_id, name, time_zone, follow_code, ccli_licence_number, streaming_licence_number").Take(&s.Room).Error
	if err != nil {
		return fmt.Errorf("load room %q: %w", roomID, err)
	}
	var styles []*style.Style
	if err := db.Where("room_id = ?", roomID).Find(&styles).Error; err != nil {
		return fmt.Errorf("load styles: %w", err)
	}
	s.Styles = make(map[string]RoleStyle, len(styles))
	for _, stored := range styles {
		roleStyle := RoleStyle{Style: stored}
		if mediaID, isMedia := strings.CutPrefix(stored.Background, style.MediaBackgroundPrefix); isMedia {
			query := db.Where("id = ? AND owner_id = ?", mediaID, s.Room.OwnerID)
			if roleStyle.Background, err = database.FindOne[mediaslide.MediaSlide](query); err != nil {
				return fmt.Errorf("load background %q: %w", mediaID, err)
			}
		}
		s.Styles[stored.Role] = roleStyle
	}
	return nil
}

// loadItems reads the item with itemID and its successor. Item is nil if the setlist lacks it.
func (s *Scene) loadItems(db *gorm.DB, roomID, itemID string) error {
	s.Item, s.NextItem, s.LoopStartItemID = nil, nil, ""
	var entries []setlist.Item
	err := db.Where("room_id = ?", roomID).Order("position, id").Find(&entries).Error
	if err != nil {
		return fmt.Errorf("load setlist: %w", err)
	}
	index := slices.IndexFunc(entries, func(entry setlist.Item) bool { return entry.ID == itemID })
	if index < 0 {
		return nil
	}
	if s.Item, err = LoadItem(db, entries[index]); err != nil {
		return err
	}
	s.LoopStartItemID = findLoopStartID(entries, index)
	s.NextItem, err = loadFirstSlide(db, entries[index+1:])
	return err
}

// loadFirstSlide returns the first of entries that has slides, without its later slides.
func loadFirstSlide(db *gorm.DB, entries []setlist.Item) (*Item, error) {
	for _, entry := range entries {
		item, err := LoadItem(db, entry)
		if err != nil {
			return nil, err
		}
		if item.SlideCount > 0 {
			item.Slides = item.Slides[:1]
			return item, nil
		}
	}
	return nil, nil
}

// findLoopStartID returns the id of the first item in the looping run that ends at index, or "".
func findLoopStartID(entries []setlist.Item, index int) string {
	if !entries[index].Loop || (index+1 < len(entries) && entries[index+1].Loop) {
		return ""
	}
	for index > 0 && entries[index-1].Loop {
		index--
	}
	return entries[index].ID
}

// referencesRecord reports whether the scene depends on the library record with recordID.
func (s *Scene) referencesRecord(recordID string) bool {
	for _, roleStyle := range s.Styles {
		if roleStyle.Style.Background == style.MediaBackgroundPrefix+recordID {
			return true
		}
	}
	return (s.Item != nil && s.Item.RefID == recordID) || (s.NextItem != nil && s.NextItem.RefID == recordID)
}
