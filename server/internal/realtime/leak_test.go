package realtime_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"runtime/pprof"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/livetest"
	"versicle/server/internal/realtime"
)

// pollingSession is a Socket.IO connection over HTTP long polling.
type pollingSession struct {
	client *apptest.Client
	path   string
}

func connectByPolling(t *testing.T, room *livetest.Room) pollingSession {
	// Without keep-alive, no HTTP goroutine outlives its request.
	client := room.Server.NewClient("").WithHeader("Connection", "close").WithHeader("Content-Type", "text/plain")
	session := pollingSession{client: client, path: "/socket.io/?EIO=4&transport=polling&heartbeat=slow"}
	var handshake struct{ SID string }
	require.NoError(t, json.Unmarshal(client.Get(session.path).Body[1:], &handshake))
	session.path += "&sid=" + handshake.SID
	session.sendPacket(`40{"followCode":"` + room.FollowCode + `"}`)
	session.waitForText(t, realtime.EventLiveUpdate)
	return session
}

func (s pollingSession) sendPacket(packet string) {
	s.client.Post(s.path, strings.NewReader(packet)).RequireStatus(http.StatusOK)
}

func (s pollingSession) waitForText(t *testing.T, text string) {
	livetest.WaitUntil(t, text, func() bool { return strings.Contains(string(s.client.Get(s.path).Body), text) })
}

// countConnectionGoroutines counts the goroutines that run or were started by socket code. The total
// count would also include fasthttp's idle workers and the job runner.
func countConnectionGoroutines(t *testing.T) int {
	var profile strings.Builder
	require.NoError(t, pprof.Lookup("goroutine").WriteTo(&profile, 2))
	pattern := regexp.MustCompile(`zishang520|hijack|fasthttpadaptor|internal/realtime\.|internal/socketio\.|propagateCancel`)
	goroutineCount := 0
	for stack := range strings.SplitSeq(profile.String(), "\n\n") {
		if pattern.MatchString(stack) {
			goroutineCount++
		}
	}
	return goroutineCount
}

func TestPolling_DeliversUpdates(t *testing.T) {
	t.Parallel()
	room := livetest.StartRoom(t)
	session := connectByPolling(t, room)

	room.ShowSlide(room.AddLyrics("This is my story"), 0)

	session.waitForText(t, "This is my story")
}

// This test is not parallel, because it counts the goroutines of the whole process.
func TestClosedConnections_LeaveNoGoroutines(t *testing.T) {
	room := livetest.StartRoom(t)
	room.Operator.Close()
	// Hub.Run and its polling and presence loops.
	const idleCount = 3
	waitUntilIdle := func() {
		livetest.WaitUntil(t, "connection goroutines to end", func() bool { return countConnectionGoroutines(t) == idleCount })
	}
	waitUntilIdle()

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() {
			for range 50 {
				room.ConnectFollower().Close()
				const closePacket = "1"
				connectByPolling(t, room).sendPacket(closePacket)
			}
		})
	}
	group.Wait()

	waitUntilIdle()
}
