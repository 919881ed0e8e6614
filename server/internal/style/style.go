// Package style stores the appearance of each output role in a room.
package style

import (
	"context"

	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
)

// MediaBackgroundPrefix precedes a media slide's id in Style.Background.
const MediaBackgroundPrefix = "media:"

// Style is the appearance of one role in one room. Its id is <roomId>_<role>.
type Style struct {
	changefeed.Meta
	RoomID             string  `json:"roomId" minLength:"1" maxLength:"80"`
	Role               string  `json:"role" enum:"main,stage,stream"`
	Font               string  `json:"font" enum:"bricolage,sans,serif"`
	SizePt             int     `json:"sizePt" minimum:"8" maximum:"400"`
	Color              string  `json:"color" pattern:"^#[0-9a-fA-F]{6}$"`
	Background         string  `json:"bg" gorm:"column:bg" pattern:"^(#[0-9a-fA-F]{6}|transparent|(gradient|media):[A-Za-z0-9_-]{1,80})$"`
	LowerThird         bool    `json:"lowerThird"`
	LowerThirdPosition string  `json:"lowerThirdPosition" enum:"top,bottom"`
	Alignment          string  `json:"alignment" enum:"left,center,right"`
	TextEffect         string  `json:"textEffect" enum:"none,shadow,outline,box"`
	SecondLanguage     *string `json:"secondLanguage" minLength:"1" maxLength:"35"`
	ShowCaptions       bool    `json:"showCaptions"`
}

// GetCollection implements changefeed.Record.
func (*Style) GetCollection() changefeed.Collection { return changefeed.Styles }

// GetRoomID implements changefeed.Record.
func (s *Style) GetRoomID() string { return s.RoomID }

// Register adds the style operations and the cascade from rooms.
func Register(dependencies collection.Dependencies) {
	collection.Register(dependencies, collection.Definition[Style, *Style]{Name: "Style", Path: "/styles", Put: putStyle})
	dependencies.Writer.Observe(deleteOrphanedStyles)
}

func putStyle(tx *changefeed.Tx, style, _ *Style) (*Style, error) {
	if expectedID := style.RoomID + "_" + style.Role; style.ID != expectedID {
		return nil, apierror.Validation("id", "id is %q: expected %q", style.ID, expectedID)
	}
	if err := tx.RequireRecord(changefeed.Rooms, style.RoomID); err != nil {
		return nil, err
	}
	return style, tx.Save(style)
}

func deleteOrphanedStyles(_ context.Context, tx *changefeed.Tx) error {
	roomIDs := tx.ListDeletedIDs(changefeed.Rooms)
	if len(roomIDs) == 0 {
		return nil
	}
	return changefeed.DeleteWhere[Style](tx, "room_id IN ?", roomIDs)
}
