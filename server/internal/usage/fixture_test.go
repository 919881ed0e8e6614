package usage_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/livetest"
	"versicle/server/internal/room"
	"versicle/server/internal/setlist"
	"versicle/server/internal/song"
	"versicle/server/internal/usage"
)

const (
	allDates      = "from=2000-01-01&to=2999-12-31"
	sundayMorning = "2026-06-07T10:00:00+01:00"
)

// fixture is a room in Europe/London whose setlist has one song of two slides.
type fixture struct {
	*livetest.Room
	t     *testing.T
	clock *clockwork.FakeClock
	song  *song.Song
	item  *setlist.Item
}

func parseTime(t *testing.T, text string) time.Time {
	parsed, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return parsed
}

func newFixture(t *testing.T, startTime string) *fixture {
	f := &fixture{t: t, clock: clockwork.NewFakeClockAt(parseTime(t, startTime))}
	f.Room = livetest.StartRoom(t, apptest.WithClock(f.clock))
	f.song = apptest.NewSong("Blessed Assurance", "Blessed assurance", "Perfect submission")
	f.item = f.AddSong(f.song)
	return f
}

func (f *fixture) newUse(usedSong *song.Song, usedAt string) usage.SongUse {
	return usage.SongUse{SongID: usedSong.ID, SongDetails: usage.SongDetails{Title: usedSong.Title}, UsedAt: parseTime(f.t, usedAt)}
}

func (f *fixture) logOfflineUses(usedSong *song.Song, times ...string) {
	for _, usedAt := range times {
		f.Owner.Post("/rooms/"+f.ID+"/usage-logs", f.newUse(usedSong, usedAt)).RequireStatus(http.StatusNoContent)
	}
}

func (f *fixture) setRehearsal(until *time.Time) *room.Room {
	return apptest.Decode[*room.Room](f.Owner.Put("/rooms/"+f.ID+"/rehearsal", room.Rehearsal{Until: until}))
}

func (f *fixture) startRehearsal() {
	f.setRehearsal(new(f.clock.Now().Add(room.RehearsalDuration)))
}

func (f *fixture) setCCLINumber(numberedSong *song.Song, ccliNumber string) {
	numberedSong.CCLINumber = &ccliNumber
	*numberedSong = *apptest.Save(f.Owner, numberedSong)
}

func (f *fixture) listLogs() []usage.Log {
	return apptest.Decode[usage.LogList](f.Owner.Get("/usage-logs?" + allDates + "&songIds=" + f.song.ID)).Logs
}

func (f *fixture) listDates() []string {
	var dates []string
	for _, log := range f.listLogs() {
		dates = append(dates, log.UsedOn)
	}
	return dates
}

func getRows(client *apptest.Client, query string) []usage.ReportRow {
	return apptest.Decode[usage.Report](client.Get("/usage-report?" + query)).Rows
}

func (f *fixture) getOnlyRow(query string) usage.ReportRow {
	rows := getRows(f.Owner, query)
	require.Len(f.t, rows, 1)
	return rows[0]
}
