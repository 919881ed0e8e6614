package usage_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/account"
	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/usage"
)

const sundayNoon = "2026-06-07T12:00:00+01:00"

// createRevokedVolunteer returns a volunteer whose session lasted from the fixture's start until sundayNoon.
func (f *fixture) createRevokedVolunteer() *apptest.Client {
	volunteer := f.Owner.CreateVolunteer(f.ID)
	f.clock.Advance(f.clock.Until(parseTime(f.t, sundayNoon)))
	f.Owner.Delete("/volunteers/" + volunteer.SessionID).RequireStatus(http.StatusNoContent)
	return volunteer
}

func sendFinalUses(volunteer *apptest.Client, uses ...usage.SongUse) apptest.Response {
	return volunteer.Post("/usage-logs/final", usage.FinalUses{Uses: uses})
}

func TestFinalUses_AreLoggedLongAfterTheRevocation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	volunteer := f.createRevokedVolunteer()
	f.clock.Advance(20 * 24 * time.Hour)

	sendFinalUses(volunteer, f.newUse(f.song, sundayMorning)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2026-06-07"}, f.listDates())
}

func TestFinalUses_AreLoggedInTheVolunteersRoom(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	secondRoom := apptest.Save(f.Owner, apptest.NewRoom())
	volunteer := f.Owner.CreateVolunteer(secondRoom.ID)
	volunteer.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	sendFinalUses(volunteer, f.newUse(f.song, sundayMorning)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, secondRoom.ID, f.listLogs()[0].RoomID)
}

func TestFinalUses_AreLoggedAfterTheRoomWasDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	volunteer := f.Owner.CreateVolunteer(f.ID)
	use := f.newUse(f.song, sundayMorning)
	use.Room = &usage.RoomDetails{Name: f.Name, TimeZone: f.TimeZone}
	f.Owner.DeleteRecord(f.Room.Room)

	sendFinalUses(volunteer, use).RequireStatus(http.StatusNoContent)

	assert.Len(t, f.listLogs(), 1)
}

func TestFinalUses_OfAMergedGuestsVolunteerAreLoggedForTheAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	volunteer := f.Owner.CreateVolunteer(f.ID)
	owner := f.Server.CreateAccount("leader@example.org")
	owner.Post("/auth/merge-guest", account.GuestMerge{GuestToken: f.Owner.Token}).RequireStatus(http.StatusNoContent)

	sendFinalUses(volunteer, f.newUse(f.song, sundayMorning)).RequireStatus(http.StatusNoContent)

	assert.Len(t, getRows(owner, allDates), 1)
}

func TestFinalUses_ReplaceALaterTimeOfTheSameDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	volunteer := f.createRevokedVolunteer()
	f.ShowSlide(f.item, 0)

	sendFinalUses(volunteer, f.newUse(f.song, sundayMorning)).RequireStatus(http.StatusNoContent)

	assert.WithinDuration(t, parseTime(t, sundayMorning), f.listLogs()[0].UsedAt, 0)
}

func TestFinalUses_AreLoggedAlthoughTheRehearsalWasNotSwitchedOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	f.startRehearsal()

	sendFinalUses(f.createRevokedVolunteer(), f.newUse(f.song, sundayNoon)).RequireStatus(http.StatusNoContent)

	assert.Len(t, f.listLogs(), 1)
}

func TestFinalUses_OutsideTheSessionAreDropped(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)

	sendFinalUses(f.createRevokedVolunteer(),
		f.newUse(f.song, "2026-06-06T10:00:00Z"), f.newUse(f.song, sundayNoon), f.newUse(f.song, "2026-06-08T10:00:00Z"),
	).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"2026-06-07"}, f.listDates())
}

func TestFinalUses_WithinTheClockSkewAreClampedToTheSession(t *testing.T) {
	t.Parallel()
	for expectedTime, skew := range map[string]time.Duration{sundayMorning: -usage.MaxClockSkew, sundayNoon: usage.MaxClockSkew} {
		t.Run(skew.String(), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, sundayMorning)
			use := f.newUse(f.song, expectedTime)
			use.UsedAt = use.UsedAt.Add(skew)

			sendFinalUses(f.createRevokedVolunteer(), use).RequireStatus(http.StatusNoContent)

			logs := f.listLogs()
			require.Len(t, logs, 1)
			assert.WithinDuration(t, parseTime(t, expectedTime), logs[0].UsedAt, 0)
		})
	}
}

func TestFinalUses_AreAcceptedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	volunteer, use := f.createRevokedVolunteer(), f.newUse(f.song, sundayMorning)
	sendFinalUses(volunteer, use).RequireStatus(http.StatusNoContent)

	sendFinalUses(volunteer, use).RequireError(http.StatusUnauthorized, apierror.CodeUnauthorized)
}

func TestFinalUses_CanBeSentAgainAfterAFailure(t *testing.T) {
	t.Parallel()
	f := newFixture(t, sundayMorning)
	volunteer, use := f.createRevokedVolunteer(), f.newUse(f.song, sundayMorning)
	f.Owner.DeleteRecord(f.Room.Room)
	sendFinalUses(volunteer, use).RequireError(http.StatusGone, apierror.CodeRecordDeleted)
	use.Room = &usage.RoomDetails{Name: f.Name, TimeZone: f.TimeZone}

	sendFinalUses(volunteer, use).RequireStatus(http.StatusNoContent)
}
