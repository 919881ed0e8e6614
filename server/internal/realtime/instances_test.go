package realtime_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apptest"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/realtime"
	"versicle/server/internal/testdb"
)

// cluster is one room seen through two instances. The operator is connected to first.
type cluster struct {
	first, second *livetest.Room
	clock         *clockwork.FakeClock
}

// runOnTwoInstances runs test once with Redis and once with polling alone.
func runOnTwoInstances(t *testing.T, test func(*testing.T, cluster)) {
	for _, isRedisRunning := range []bool{true, false} {
		t.Run(fmt.Sprintf("isRedisRunning=%t", isRedisRunning), func(t *testing.T) {
			t.Parallel()
			redis := livetest.StartProxy(t, testdb.GetRedisURL())
			if !isRedisRunning {
				redis.Stop()
			}
			room, clock := livetest.StartRoomWithFakeClock(t, apptest.WithEnv("REDIS_URL", redis.URL))
			test(t, cluster{first: room, second: room.WithServer(room.Server.StartPeer()), clock: clock})
		})
	}
}

func TestTwoInstances_ShareMoves(t *testing.T) {
	t.Parallel()
	runOnTwoInstances(t, func(t *testing.T, c cluster) {
		main := c.second.ConnectDisplay(live.RoleMain)

		rev := c.first.ShowSlide(c.first.AddLyrics("Chorus"), 0).Rev

		assert.Equal(t, "Chorus", main.WaitForRev(rev).Slide.Text)
	})
}

func TestTwoInstances_SharePresence(t *testing.T) {
	t.Parallel()
	runOnTwoInstances(t, func(t *testing.T, c cluster) {
		c.second.ConnectDisplay(live.RoleMain)
		c.first.ConnectFollower()
		leaving := c.second.ConnectFollower()
		assert.True(t, c.first.Operator.WaitForFollowerCount(2).Displays[0].Online)

		leaving.Close()

		c.first.Operator.WaitForFollowerCount(1)
	})
}

func TestTwoInstances_SharePairing(t *testing.T) {
	t.Parallel()
	runOnTwoInstances(t, func(t *testing.T, c cluster) {
		pairing := c.second.StartPairing()
		tv := c.second.DialDisplay(pairing.DisplayToken)
		tv.WaitForAdmission()

		c.first.ClaimCode(pairing.Code).RequireStatus(http.StatusOK)

		assert.Equal(t, live.RoleMain, tv.WaitForRev(0).Role)
	})
}

func TestTwoInstances_ShareUnpairing(t *testing.T) {
	t.Parallel()
	runOnTwoInstances(t, func(t *testing.T, c cluster) {
		link := c.first.CreateLink(live.RoleMain)
		main := c.second.ConnectLink(link)

		c.first.Owner.Delete("/displays/" + link.Display.ID).RequireStatus(http.StatusNoContent)

		assert.Equal(t, realtime.ReasonUnpaired, main.WaitForSessionEnd())
	})
}

func TestTwoInstances_DisconnectARevokedVolunteer(t *testing.T) {
	t.Parallel()
	runOnTwoInstances(t, func(t *testing.T, c cluster) {
		volunteer := c.first.Owner.CreateVolunteer(c.first.ID)
		local, remote := c.first.ConnectOperator(volunteer), c.second.ConnectOperator(volunteer)

		c.first.Owner.Delete("/volunteers/" + volunteer.SessionID).RequireStatus(http.StatusNoContent)

		assert.Equal(t, realtime.ReasonSessionRevoked, local.WaitForSessionEnd())
		assert.Equal(t, realtime.ReasonSessionRevoked, remote.WaitForSessionEnd())
	})
}

func TestTwoInstances_DisconnectFollowersOfAReplacedCode(t *testing.T) {
	t.Parallel()
	runOnTwoInstances(t, func(t *testing.T, c cluster) {
		local, remote := c.first.ConnectFollower(), c.second.ConnectFollower()

		c.first.Owner.Post("/rooms/"+c.first.ID+"/follow-code", nil).RequireStatus(http.StatusOK)

		assert.Equal(t, realtime.ReasonFollowCodeChanged, local.WaitForSessionEnd())
		assert.Equal(t, realtime.ReasonFollowCodeChanged, remote.WaitForSessionEnd())
	})
}

func TestTwoInstances_DisconnectTheClientsOfADeletedRoom(t *testing.T) {
	t.Parallel()
	runOnTwoInstances(t, func(t *testing.T, c cluster) {
		main := c.second.ConnectDisplay(live.RoleMain)
		c.first.ShowSlide(c.first.AddLyrics("A"), 0)

		c.first.Owner.Delete("/rooms/" + c.first.ID).RequireStatus(http.StatusNoContent)

		assert.Equal(t, realtime.ReasonRoomDeleted, c.first.Operator.WaitForSessionEnd())
		assert.Equal(t, realtime.ReasonRoomDeleted, main.WaitForSessionEnd())
	})
}

func TestTwoInstances_AutoAdvanceExactlyOnce(t *testing.T) {
	t.Parallel()
	runOnTwoInstances(t, func(t *testing.T, c cluster) {
		main := c.second.ConnectDisplay(live.RoleMain)
		c.first.Operator.ApplyCommand(live.Command{AutoAdvance: new(true)})
		rev := c.first.ShowSlide(c.first.AddNotice("A\n\nB\n\nC\n\nD\n\nE", 5), 0).Rev

		for _, text := range []string{"B", "C"} {
			c.clock.Advance(5 * time.Second)
			main.WaitForText(text)
			c.first.Operator.WaitForText(text)
		}

		assert.Equal(t, rev+2, c.first.GetLiveState().Rev)
	})
}

// startProxiedPeer returns the room on a second instance, and the proxy through which that instance reaches PostgreSQL.
func startProxiedPeer(t *testing.T, room *livetest.Room) (*livetest.Room, *livetest.Proxy) {
	postgres := livetest.StartProxy(t, room.Server.Config.DatabaseURL)
	return room.WithServer(room.Server.StartPeer(apptest.WithEnv("DATABASE_URL", postgres.URL))), postgres
}

func TestTwoInstances_ExpireThePresenceOfALostInstanceUntilItReturns(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	peer, postgres := startProxiedPeer(t, room)
	peer.ConnectDisplay(live.RoleMain)
	peer.ConnectFollower()
	room.Operator.WaitForFollowerCount(1)

	postgres.Stop()
	assert.False(t, room.Operator.WaitForFollowerCount(0).Displays[0].Online)

	postgres.Resume()
	assert.True(t, room.Operator.WaitForFollowerCount(1).Displays[0].Online)
}
