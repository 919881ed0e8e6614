package socketio

import (
	"sync/atomic"

	"github.com/zishang520/socket.io/servers/engine/v3"
	"golang.org/x/time/rate"
)

const (
	maxPacketsPerSecond = 100
	maxPacketBurst      = 200
	maxUnsentPackets    = 256
)

// limitConnection closes a connection that sends too fast or stops reading,
// because the library's receive and send queues are unbounded.
func limitConnection(connection engine.Socket) {
	limiter := rate.NewLimiter(maxPacketsPerSecond, maxPacketBurst)
	_ = connection.On("packet", func(...any) {
		if !limiter.Allow() {
			connection.Close(true)
		}
	})

	var unsentCount atomic.Int32
	_ = connection.On("flush", func(...any) { unsentCount.Store(0) })
	_ = connection.On("packetCreate", func(...any) {
		if unsentCount.Add(1) == maxUnsentPackets {
			// The sender may hold locks that the disconnect listeners take.
			go connection.Close(true)
		}
	})
}
