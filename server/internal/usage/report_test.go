package usage_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/account"
	"versicle/server/internal/apptest"
	"versicle/server/internal/usage"
)

func TestReport_IncludesBothEndsOfTheRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)

	f.logOfflineUses(f.song,
		"2026-04-30T23:59:59+01:00", "2026-05-01T00:00:00+01:00", "2026-05-31T23:59:59+01:00", "2026-06-01T00:00:00+01:00")

	assert.Equal(t, 2, f.getOnlyRow("from=2026-05-01&to=2026-05-31").UseCount)
}

func TestReport_RejectsAnInvalidRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)

	for _, query := range []string{"from=2026-06-02&to=2026-06-01", "from=2026-02-30&to=2026-06-01", "from=0000-01-01&to=2026-06-01", ""} {
		f.Owner.Get("/usage-report?" + query).RequireStatus(http.StatusUnprocessableEntity)
	}
}

func TestReport_FiltersByRoom(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	hall := apptest.Save(f.Owner, apptest.NewRoom())
	f.Owner.Post("/rooms/"+hall.ID+"/usage-logs", f.newUse(f.song, sundayMorning))
	f.ShowSlide(f.item, 0)

	assert.Equal(t, 1, f.getOnlyRow(allDates+"&roomId="+hall.ID).UseCount)
}

func TestReport_ListsUnnumberedSongsSeparatelyMostUsedFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	otherSong := apptest.Save(f.Owner, apptest.NewSong("It Is Well", "When peace like a river"))
	f.logOfflineUses(f.song, sundayMorning)
	f.logOfflineUses(otherSong, sundayMorning, "2026-05-31T10:00:00Z")

	assert.Equal(t, []usage.ReportRow{
		{SongIDs: []string{otherSong.ID}, SongDetails: usage.SongDetails{Title: "It Is Well"}, UseCount: 2},
		{SongIDs: []string{f.song.ID}, SongDetails: usage.SongDetails{Title: "Blessed Assurance"}, UseCount: 1},
	}, getRows(f.Owner, allDates))
}

func TestReport_SumsSongsThatShareACCLINumber(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	acousticVersion := apptest.NewSong("Assurance (acoustic)", "Blessed assurance")
	f.setCCLINumber(acousticVersion, "22324")
	f.setCCLINumber(f.song, "22324")
	f.logOfflineUses(f.song, sundayMorning, "2026-05-31T10:00:00Z")
	f.logOfflineUses(acousticVersion, "2026-05-24T10:00:00Z")

	assert.Equal(t, usage.ReportRow{
		SongIDs:     []string{f.song.ID, acousticVersion.ID},
		SongDetails: usage.SongDetails{Title: "Blessed Assurance", CCLINumber: new("22324")},
		UseCount:    3,
	}, f.getOnlyRow(allDates))
}

func TestReport_AppliesALaterCCLINumberToEarlierUses(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.ShowSlide(f.item, 0)

	f.setCCLINumber(f.song, "22324")

	assert.Equal(t, new("22324"), f.getOnlyRow(allDates).CCLINumber)
}

func TestReport_KeepsADeletedSongWithItsLastCCLINumber(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.ShowSlide(f.item, 0)
	f.setCCLINumber(f.song, "22324")

	f.Owner.DeleteRecord(f.song)

	assert.Equal(t, usage.SongDetails{Title: "Blessed Assurance", CCLINumber: new("22324")}, f.getOnlyRow(allDates).SongDetails)
}

func TestReport_KeepsTheUsesOfADeletedRoom(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.ShowSlide(f.item, 0)

	f.Owner.DeleteRecord(f.Room.Room)

	assert.Equal(t, 1, f.getOnlyRow(allDates).UseCount)
}

func TestReport_ExcludesOtherOwnersUses(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.ShowSlide(f.item, 0)

	response := f.Server.CreateGuest().Get("/usage-report?" + allDates + "&roomId=" + f.ID)

	assert.JSONEq(t, `{"rows": []}`, string(response.Body))
}

func TestReport_IncludesTheUsesOfAMergedGuest(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.ShowSlide(f.item, 0)
	owner := f.Server.CreateAccount("leader@example.org")

	owner.Post("/auth/merge-guest", account.GuestMerge{GuestToken: f.Owner.Token}).RequireStatus(http.StatusNoContent)

	assert.Len(t, getRows(owner, allDates), 1)
}
