// Package usage logs the songs that go live and builds the licence report.
package usage

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/live"
	"versicle/server/internal/room"
	"versicle/server/internal/song"
)

// SongDetails holds the fields of a song that a licence report needs.
type SongDetails struct {
	Title      string  `json:"title" minLength:"1" maxLength:"200"`
	Author     string  `json:"author" maxLength:"500"`
	Copyright  string  `json:"copyright" maxLength:"1000"`
	CCLINumber *string `json:"ccliNumber" maxLength:"20" gorm:"column:ccli_number"`
}

// SongUse is a song going live.
type SongUse struct {
	SongID string `json:"songId" pattern:"^[A-Za-z0-9_-]{1,80}$"`
	SongDetails
	UsedAt time.Time    `json:"usedAt"`
	Room   *RoomDetails `json:"room,omitempty" doc:"Needed to log the use if the room has since been deleted."`
}

// RoomDetails holds the fields of a room that a log needs.
type RoomDetails struct {
	Name     string `json:"name" minLength:"1" maxLength:"60"`
	TimeZone string `json:"timeZone" minLength:"1" maxLength:"64"`
}

// SchemaName is the type's name in the OpenAPI file.
func (RoomDetails) SchemaName() string { return "SongUseRoom" }

// Log is one song's use in one room on one day. RoomName and SongDetails are as at the time of use.
type Log struct {
	ID       string `json:"id"`
	OwnerID  string `json:"-"`
	RoomID   string `json:"roomId"`
	RoomName string `json:"roomName"`
	SongID   string `json:"songId"`
	SongDetails
	UsedAt time.Time `json:"usedAt" doc:"When the song first went live on that day."`
	UsedOn string    `json:"usedOn" format:"date" doc:"The date of usedAt in the room's time zone."`
}

// TableName implements GORM's Tabler.
func (Log) TableName() string { return "usage_logs" }

// SchemaName is the type's name in the OpenAPI file.
func (Log) SchemaName() string { return "UsageLog" }

// insertLogSQL checks the rehearsal in the same statement, because it runs on every slide change.
const insertLogSQL = `
INSERT INTO usage_logs (id, owner_id, room_id, room_name, song_id, title, author, copyright, ccli_number, used_at, used_on)
SELECT @id, owner_id, id, name, @songID, @title, @author, @copyright, @ccliNumber, @usedAt, @usedOn
FROM rooms
WHERE id = @roomID AND (rehearsal_until > @usedAt AND rehearsal_until <= @maxRehearsalUntil) IS NOT TRUE
ON CONFLICT (song_id, used_on, room_id) DO UPDATE SET used_at = excluded.used_at
WHERE excluded.used_at < usage_logs.used_at`

// insertLog stores use unless it falls within the room's rehearsal. Of one day's uses, the earliest is kept.
func insertLog(db *gorm.DB, roomID, timeZone string, use SongUse) error {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return fmt.Errorf("load time zone of room %q: %w", roomID, err)
	}
	err = db.Exec(insertLogSQL, map[string]any{
		"id": uuid.NewString(), "roomID": roomID, "songID": use.SongID,
		"title": use.Title, "author": use.Author, "copyright": use.Copyright, "ccliNumber": use.CCLINumber,
		"usedAt": use.UsedAt, "usedOn": use.UsedAt.In(location).Format(time.DateOnly),
		"maxRehearsalUntil": use.UsedAt.Add(room.RehearsalDuration),
	}).Error
	if err != nil {
		return fmt.Errorf("log use of song %q: %w", use.SongID, err)
	}
	return nil
}

// insertReportedLog is insertLog with the details in use.Room, and without the rehearsal check.
func insertReportedLog(db *gorm.DB, ownerID, roomID string, use SongUse) error {
	if use.Room == nil {
		return apierror.RecordDeleted(string(changefeed.Rooms), roomID)
	}
	location, err := time.LoadLocation(use.Room.TimeZone)
	if err != nil {
		return apierror.Validation("room.timeZone", "timeZone %q is not an IANA time zone", use.Room.TimeZone)
	}
	keepEarliest := clause.OnConflict{
		Columns:   []clause.Column{{Name: "song_id"}, {Name: "used_on"}, {Name: "room_id"}},
		DoUpdates: clause.Assignments(map[string]any{"used_at": gorm.Expr("least(usage_logs.used_at, excluded.used_at)")}),
	}
	return db.Clauses(keepEarliest).Create(&Log{
		ID: uuid.NewString(), OwnerID: ownerID, RoomID: roomID, RoomName: use.Room.Name,
		SongID: use.SongID, SongDetails: use.SongDetails,
		UsedAt: use.UsedAt, UsedOn: use.UsedAt.In(location).Format(time.DateOnly),
	}).Error
}

// LogLiveSong is a live.SongObserver.
func LogLiveSong(db *gorm.DB, snapshot *live.Snapshot, shownAt time.Time) error {
	item := snapshot.Scene.Item
	details := SongDetails{Title: item.Title, Author: item.Song.Author, Copyright: item.Song.Copyright, CCLINumber: item.Song.CCLINumber}
	return insertLog(db, snapshot.RoomID, snapshot.Scene.Room.TimeZone, SongUse{SongID: item.RefID, SongDetails: details, UsedAt: shownAt})
}

// ObserveWrite is a change feed observer. It moves a merged guest's logs to the account, and copies
// a deleted song's last CCLI number to its logs, since the report can no longer read it from the song.
func ObserveWrite(_ context.Context, tx *changefeed.Tx) error {
	if tx.MergedGuestID != "" {
		if err := tx.DB.Model(&Log{}).Where("owner_id = ?", tx.MergedGuestID).Update("owner_id", tx.Owner.ID).Error; err != nil {
			return fmt.Errorf("reassign usage logs: %w", err)
		}
	}
	for _, change := range tx.Changes {
		deletedSong, isSong := change.Record.(*song.Song)
		if !isSong || !change.IsDeleted {
			continue
		}
		err := tx.QueryOwned().Model(&Log{}).Where("song_id = ?", change.ID).Update("ccli_number", deletedSong.CCLINumber).Error
		if err != nil {
			return fmt.Errorf("update usage logs of song %q: %w", change.ID, err)
		}
	}
	return nil
}
