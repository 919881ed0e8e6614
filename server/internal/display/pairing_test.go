package display_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/display"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/ratelimit"
)

func TestClaimPairingCode_JoinsTheWaitingDisplayWithTheMainRole(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	room.ShowSlide(room.AddLyrics("Blessed assurance"), 0)
	pairing := room.StartPairing()
	tv := room.DialDisplay(pairing.DisplayToken)
	tv.WaitForAdmission()

	room.ClaimCode(pairing.Code).RequireStatus(http.StatusOK)

	assert.Equal(t, live.RoleMain, tv.WaitForText("Blessed assurance").Role)
}

func TestClaimPairingCode_IgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	code := room.StartPairing().Code

	claimed := apptest.Decode[display.Display](room.ClaimCode(strings.ToLower(" " + code[:4] + "-" + code[4:])))

	assert.Equal(t, "TV 1", claimed.Name)
}

func TestClaimPairingCode_TakesTheLowestUnusedNumber(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	pairTV := func() display.Display {
		return apptest.Decode[display.Display](room.ClaimCode(room.StartPairing().Code))
	}
	first := pairTV()
	pairTV()
	room.Owner.Delete("/displays/" + first.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"TV 1", "TV 3"}, []string{pairTV().Name, pairTV().Name})
}

func TestClaimPairingCode_RejectsAnExpiredCode(t *testing.T) {
	t.Parallel()
	room, clock := livetest.StartRoomWithFakeClock(t)
	code := room.StartPairing().Code
	clock.Advance(10 * time.Minute)

	room.ClaimCode(code).RequireError(http.StatusGone, apierror.CodeExpired)
}

func TestClaimPairingCode_SucceedsOnceAmongConcurrentClaims(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	rooms := []*livetest.Room{room, livetest.CreateRoom(t, room.Server)}
	code := room.StartPairing().Code

	statuses := make([]int, len(rooms))
	var group sync.WaitGroup
	for index, claimant := range rooms {
		group.Go(func() { statuses[index] = claimant.ClaimCode(code).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusGone}, statuses)
}

func TestClaimPairingCode_ThrottlesGuessing(t *testing.T) {
	t.Parallel()
	room, _ := livetest.StartRoomWithFakeClock(t)
	for index := range ratelimit.MaxWrongCodes {
		room.ClaimCode(fmt.Sprintf("%08d", index)).RequireError(http.StatusNotFound, apierror.CodeUnknown)
	}

	room.ClaimCode(room.StartPairing().Code).RequireError(http.StatusTooManyRequests, apierror.CodeRateLimited)
}

func TestCreatePairingCode_IsRateLimited(t *testing.T) {
	t.Parallel()
	room, _ := livetest.StartRoomWithFakeClock(t)
	for range display.MaxPairingCodes {
		room.StartPairing()
	}

	room.Owner.Post("/pairing-codes", map[string]string{"kind": "tv"}).RequireError(http.StatusTooManyRequests, apierror.CodeRateLimited)
}

func TestPairingToken_IsRefusedOnceItsCodeExpiresUnclaimed(t *testing.T) {
	t.Parallel()
	room, clock := livetest.StartRoomWithFakeClock(t)
	pairing := room.StartPairing()
	clock.Advance(10 * time.Minute)

	assert.Equal(t, apierror.CodeUnauthorized, room.DialDisplay(pairing.DisplayToken).WaitForRefusal())
}

func TestPairingToken_OutlivesItsDeletedCode(t *testing.T) {
	t.Parallel()
	room, clock := livetest.StartRoomWithFakeClock(t)
	pairing := room.StartPairing()
	room.ClaimCode(pairing.Code).RequireStatus(http.StatusOK)
	clock.Advance(48 * time.Hour)

	require.NoError(t, room.Server.GetHub().Displays.DeleteOldCodes(t.Context()))

	room.ClaimCode(pairing.Code).RequireError(http.StatusNotFound, apierror.CodeUnknown)
	assert.Equal(t, room.Name, room.DialDisplay(pairing.DisplayToken).WaitForRev(0).RoomName)
}
