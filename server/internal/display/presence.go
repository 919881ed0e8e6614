package display

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"versicle/server/internal/apierror"
	"versicle/server/internal/live"
)

// Presence is a room's displays and followers on all server instances.
type Presence struct {
	Displays          []Display      `json:"displays" doc:"Oldest first."`
	FollowerCount     int            `json:"followerCount"`
	FollowerLanguages map[string]int `json:"followerLanguages" doc:"Number of followers per chosen language."`
	// Rev rises with every change to the other fields.
	Rev int64 `json:"-"`
}

// SchemaName is the type's name in the OpenAPI file.
func (*Presence) SchemaName() string { return "DisplayPresence" }

// FindDisplay returns the display with displayID, or nil.
func (p *Presence) FindDisplay(displayID string) *Display {
	index := slices.IndexFunc(p.Displays, func(display Display) bool { return display.ID == displayID })
	if index < 0 {
		return nil
	}
	return &p.Displays[index]
}

// HasOnlineDisplay reports whether any display is connected.
func (p *Presence) HasOnlineDisplay() bool {
	return slices.ContainsFunc(p.Displays, func(display Display) bool { return display.Online })
}

// ResolveSoundDisplayID returns chosenID if that display exists, or else the id of the oldest online
// main display, or else "".
func (p *Presence) ResolveSoundDisplayID(chosenID string) string {
	if p.FindDisplay(chosenID) != nil {
		return chosenID
	}
	for _, display := range p.Displays {
		if display.Online && display.Role == live.RoleMain {
			return display.ID
		}
	}
	return ""
}

// Status is what a connected display reports about itself.
type Status struct {
	SoundBlocked bool `json:"soundBlocked"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Status) SchemaName() string { return "DisplayStatus" }

// Connections summarises one instance's sockets in one room.
type Connections struct {
	// Displays is keyed by display id.
	Displays map[string]Status `json:"displays"`
	// FollowerCounts is keyed by language, with "" for the original.
	FollowerCounts map[string]int `json:"followerCounts"`
}

type roomConnection struct {
	RoomID      string      `gorm:"primaryKey"`
	InstanceID  string      `gorm:"primaryKey"`
	Connections Connections `gorm:"serializer:json"`
}

// LoadPresence reads a room's presence. The result is at least as recent as its Rev.
func LoadPresence(db *gorm.DB, roomID string) (*Presence, error) {
	presence := &Presence{Displays: []Display{}, FollowerLanguages: map[string]int{}}
	if err := db.Table("presence_revisions").Where("room_id = ?", roomID).Select("rev").Scan(&presence.Rev).Error; err != nil {
		return nil, fmt.Errorf("load presence revision: %w", err)
	}
	if err := db.Where("room_id = ?", roomID).Order("created_at, id").Find(&presence.Displays).Error; err != nil {
		return nil, fmt.Errorf("load displays: %w", err)
	}
	var rows []roomConnection
	if err := db.Where("room_id = ?", roomID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load room connections: %w", err)
	}
	for _, row := range rows {
		presence.addConnections(row.Connections)
	}
	return presence, nil
}

func (p *Presence) addConnections(connections Connections) {
	for displayID, status := range connections.Displays {
		if display := p.FindDisplay(displayID); display != nil {
			display.Online = true
			display.SoundBlocked = display.SoundBlocked || status.SoundBlocked
		}
	}
	for language, followerCount := range connections.FollowerCounts {
		p.FollowerCount += followerCount
		if language != "" {
			p.FollowerLanguages[language] += followerCount
		}
	}
}

// SaveConnections replaces an instance's connections in a room, and sets LastSeen of the displays
// that were or are connected.
func (s *Service) SaveConnections(ctx context.Context, instanceID, roomID string, connections Connections) error {
	return s.changePresence(ctx, roomID, func(tx *gorm.DB) error {
		var previous roomConnection
		if err := tx.Clauses(clause.Returning{}).Where("room_id = ? AND instance_id = ?", roomID, instanceID).Delete(&previous).Error; err != nil {
			return err
		}
		if len(connections.Displays)+len(connections.FollowerCounts) > 0 {
			if err := tx.Create(&roomConnection{RoomID: roomID, InstanceID: instanceID, Connections: connections}).Error; err != nil {
				return err
			}
		}
		seenIDs := slices.AppendSeq(slices.Collect(maps.Keys(connections.Displays)), maps.Keys(previous.Connections.Displays))
		return tx.Model(&Display{}).Where("id IN ?", seenIDs).Update("last_seen", s.Clock.Now()).Error
	})
}

// incrementPresenceRev locks the room's row first, as deleting the room does, so that the two cannot deadlock.
func incrementPresenceRev(tx *gorm.DB, roomID string) error {
	result := tx.Exec(`
		INSERT INTO presence_revisions (room_id, rev) SELECT id, 1 FROM rooms WHERE id = ? FOR KEY SHARE
		ON CONFLICT (room_id) DO UPDATE SET rev = presence_revisions.rev + 1`, roomID)
	if result.Error == nil && result.RowsAffected == 0 {
		return apierror.NotFound("room", roomID)
	}
	return result.Error
}
