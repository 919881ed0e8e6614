package usage_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/setlist"
	"versicle/server/internal/usage"
)

func TestLiveSong_IsLoggedOnceADayAtItsFirstUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)

	f.ShowSlide(f.item, 0)
	f.clock.Advance(8 * time.Hour)
	f.ShowSlide(f.item, 1)

	assert.Equal(t, []string{"2026-06-07"}, f.listDates())
	assert.WithinDuration(t, parseTime(t, sundayMorning), f.listLogs()[0].UsedAt, 0)
}

func TestLiveSong_IsLoggedByTheRoomsCalendarDay(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		firstTime, secondTime string
		expectedDates         []string
	}{
		"across local midnight": {"2026-06-06T23:59:59+01:00", "2026-06-07T00:00:00+01:00", []string{"2026-06-07", "2026-06-06"}},
		"across UTC midnight":   {"2026-06-06T23:30:00Z", "2026-06-07T00:30:00Z", []string{"2026-06-07"}},
		"within a 25-hour day":  {"2026-10-25T00:00:00+01:00", "2026-10-25T23:59:59Z", []string{"2026-10-25"}},
		"after a 23-hour day":   {"2026-03-29T00:00:00Z", "2026-03-30T00:00:00+01:00", []string{"2026-03-30", "2026-03-29"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, testCase.firstTime)

			f.ShowSlide(f.item, 0)
			f.clock.Advance(f.clock.Until(parseTime(t, testCase.secondTime)))
			f.ShowSlide(f.item, 1)

			assert.Equal(t, testCase.expectedDates, f.listDates())
		})
	}
}

func TestLiveSong_IsLoggedOnceWhenTwoOperatorsShowItTogether(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	colleague := f.ConnectOperator(f.Owner.CreateVolunteer(f.ID))

	var group sync.WaitGroup
	group.Go(func() { f.Operator.ApplyCommand(livetest.NewMove(f.item, 0)) })
	group.Go(func() { colleague.ApplyCommand(livetest.NewMove(f.item, 1)) })
	group.Go(func() { f.logOfflineUses(f.song, sundayMorning) })
	group.Wait()

	assert.Len(t, f.listLogs(), 1)
}

func TestLiveSong_IsLoggedInEachRoom(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	hall := *f.Room
	hall.Room = apptest.Save(f.Owner, apptest.NewRoom())
	hallItem := hall.AddItem(setlist.KindSong, f.song.ID)

	f.ShowSlide(f.item, 0)
	hall.ConnectOperator(f.Owner).ApplyCommand(livetest.NewMove(hallItem, 0))

	assert.Len(t, f.listLogs(), 2)
}

func TestLiveSong_IsLoggedWhenAutoAdvanceReachesIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	command := livetest.NewMove(f.AddNotice("Welcome", 5), 0)
	command.AutoAdvance = new(true)
	songItem := f.AddItem(setlist.KindSong, f.song.ID)
	f.Operator.ApplyCommand(command)

	f.clock.Advance(5 * time.Second)
	f.Operator.WaitForUpdate(func(update live.Update) bool { return update.Slide != nil && update.Slide.ItemID == songItem.ID })

	assert.Len(t, f.listLogs(), 1)
}

func TestLiveSong_IsLoggedByTheRetryOfAMoveThatCommittedWithoutItsLog(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.ShowSlide(f.item, 0)
	f.clock.Advance(24 * time.Hour)
	command := livetest.NewMove(f.item, 1)
	command.ID = "retried"
	require.NoError(t, f.Server.DB.Exec("ALTER TABLE usage_logs RENAME TO missing_logs").Error)
	assert.NotNil(t, f.Operator.SendCommand(command).Error)
	require.NoError(t, f.Server.DB.Exec("ALTER TABLE missing_logs RENAME TO usage_logs").Error)

	require.Nil(t, f.Operator.SendCommand(command).Error)

	assert.Equal(t, []string{"2026-06-08", "2026-06-07"}, f.listDates())
}

func TestReplayedOfflineMove_IsNotLogged(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	command := livetest.NewMove(f.item, 0)
	command.OfflineSinceRev = new(f.GetLiveState().Rev)

	f.Operator.ApplyCommand(command)

	assert.Empty(t, f.listLogs())
}

func TestOfflineUse_IsLoggedOnTheDayOfTheTap(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)

	f.logOfflineUses(f.song, "2026-05-30T23:30:00Z")

	assert.Equal(t, []string{"2026-05-31"}, f.listDates())
}

func TestOfflineUse_ReplacesALaterTimeOfTheSameDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	const tapTime = "2026-06-07T08:00:00+01:00"
	f.ShowSlide(f.item, 0)

	f.logOfflineUses(f.song, tapTime)

	assert.WithinDuration(t, parseTime(t, tapTime), f.listLogs()[0].UsedAt, 0)
}

func TestOfflineUse_IsNeverLoggedInTheFuture(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)

	f.logOfflineUses(f.song, "2031-01-01T10:00:00Z")

	assert.Equal(t, []string{"2026-06-07"}, f.listDates())
}

func TestOfflineUse_IsLoggedAfterItsSongWasDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.Owner.DeleteRecord(f.song)

	f.logOfflineUses(f.song, sundayMorning)

	assert.Equal(t, "Blessed Assurance", f.getOnlyRow(allDates).Title)
}

func TestOfflineUse_OfAVolunteerIsLoggedForTheOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)

	f.Owner.CreateVolunteer(f.ID).Post("/rooms/"+f.ID+"/usage-logs", f.newUse(f.song, sundayMorning))

	assert.Len(t, f.listLogs(), 1)
}

func TestOfflineUse_IsLoggedAfterItsRoomWasDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	use := f.newUse(f.song, "2026-05-30T23:30:00Z")
	use.Room = &usage.RoomDetails{Name: f.Name, TimeZone: f.TimeZone}
	f.Owner.DeleteRecord(f.Room.Room)

	f.Owner.Post("/rooms/"+f.ID+"/usage-logs", use).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2026-05-31"}, f.listDates())
}

func TestOfflineUse_InADeletedRoomNeedsTheRoomsDetails(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.Owner.DeleteRecord(f.Room.Room)

	response := f.Owner.Post("/rooms/"+f.ID+"/usage-logs", f.newUse(f.song, sundayMorning))

	response.RequireError(http.StatusGone, apierror.CodeRecordDeleted)
}

func TestDeleteLog_RemovesOneUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.logOfflineUses(f.song, "2026-05-31T10:00:00Z", sundayMorning)

	f.Owner.Delete("/usage-logs/" + f.listLogs()[0].ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2026-05-31"}, f.listDates())
}
