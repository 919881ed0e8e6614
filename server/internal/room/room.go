// Package room stores rooms and their follow codes.
package room

import (
	"context"
	"time"
	_ "time/tzdata" // Time zones must resolve on hosts without a zoneinfo database.

	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
)

// Room is a set of screens with one setlist and one live state.
type Room struct {
	changefeed.Meta
	Name           string     `json:"name" minLength:"1" maxLength:"60"`
	FollowCode     string     `json:"followCode,omitempty" doc:"Set by the server."`
	TimeZone       string     `json:"timeZone" minLength:"1" maxLength:"64" doc:"IANA name, such as Europe/London."`
	LastUsedAt     time.Time  `json:"lastUsedAt,omitzero" doc:"Set by the server."`
	RehearsalUntil *time.Time `json:"rehearsalUntil,omitempty" doc:"Set by putRehearsal. Songs shown before this time are not logged as uses."`
	CreatedAt      time.Time  `json:"createdAt,omitzero" doc:"Set by the server."`
}

// GetCollection implements changefeed.Record.
func (*Room) GetCollection() changefeed.Collection { return changefeed.Rooms }

// GetRoomID implements changefeed.Record.
func (r *Room) GetRoomID() string { return r.ID }

// GetVisible loads a room for the request's caller. A room that the caller cannot access gives `not_found`.
func GetVisible(ctx context.Context, db *gorm.DB, roomID string) (*Room, error) {
	return changefeed.GetVisible[Room](db.WithContext(ctx), auth.GetPrincipal(ctx), roomID)
}

// Register adds the room operations.
func Register(dependencies collection.Dependencies) {
	collection.Register(dependencies, collection.Definition[Room, *Room]{Name: "Room", Path: "/rooms", Put: putRoom})
	registerFollowCode(dependencies)
	registerRehearsal(dependencies)
}

func putRoom(tx *changefeed.Tx, room, stored *Room) (*Room, error) {
	if err := httpapi.TrimRequired("name", &room.Name); err != nil {
		return nil, err
	}
	if _, err := time.LoadLocation(room.TimeZone); err != nil || room.TimeZone == "Local" {
		return nil, apierror.Validation("timeZone", "timeZone %q is not an IANA time zone", room.TimeZone)
	}
	room.LastUsedAt = tx.Now
	if stored != nil {
		room.FollowCode, room.CreatedAt, room.RehearsalUntil = stored.FollowCode, stored.CreatedAt, stored.RehearsalUntil
		return room, tx.Save(room)
	}
	if err := tx.RequireNotDeleted(changefeed.Rooms, room.ID); err != nil {
		return nil, err
	}
	room.CreatedAt, room.RehearsalUntil = tx.Now, nil
	return room, saveWithNewFollowCode(tx, room)
}
