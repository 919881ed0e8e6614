package app

import (
	"versicle/server/internal/changes"
	"versicle/server/internal/collection"
	"versicle/server/internal/mediaslide"
	"versicle/server/internal/playlist"
	"versicle/server/internal/room"
	"versicle/server/internal/setlist"
	"versicle/server/internal/song"
	"versicle/server/internal/style"
	"versicle/server/internal/textslide"
	"versicle/server/internal/timer"
)

func (a *App) wireRecords() error {
	dependencies := collection.Dependencies{API: a.API, DB: a.DB, Writer: a.Writer}
	room.Register(dependencies)
	song.Register(dependencies)
	textslide.Register(dependencies)
	mediaslide.Register(dependencies)
	timer.Register(dependencies)
	setlist.Register(dependencies)
	playlist.Register(dependencies)
	style.Register(dependencies)
	changes.Register(a.API, a.DB)

	a.RoomActivity = &room.Activity{DB: a.DB, Writer: a.Writer, Clock: a.Clock}
	a.Jobs.Schedule("@hourly", "room:delete-idle", a.RoomActivity.DeleteIdleGuestRooms)
	a.Jobs.Schedule("@hourly", "changefeed:delete-expired-keys", a.Writer.DeleteExpiredKeys)
	return nil
}
