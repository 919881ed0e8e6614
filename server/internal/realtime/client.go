package realtime

import (
	"context"
	"sync/atomic"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"
)

// closeDelay gives the last packets of a session time to be sent.
const closeDelay = time.Second

// client is one authenticated socket.
type client struct {
	identity
	socket *socket.Socket
	// channel is nil until the client has a room, and again after it has left.
	channel atomic.Pointer[channel]
	hasLeft atomic.Bool
}

// endSession tells the client that its credential is no longer valid, and disconnects it.
func (c *client) endSession(reason string) {
	_ = c.socket.Emit(EventSessionEnd, SessionEnd{Reason: reason})
	c.socket.Disconnect(false)
}

// closeTransport drops the connection in the way that makes a client reconnect.
func (c *client) closeTransport() {
	c.socket.Conn().Close(true)
}

func (c *client) isTransportOpen() bool {
	return c.socket.Conn().ReadyState() == "open"
}

func (h *Hub) acceptSocket(args ...any) {
	connection := args[0].(*socket.Socket)
	c := &client{identity: connection.Data().(identity), socket: connection}
	_ = connection.On("disconnecting", func(...any) {
		h.removeClient(c)
		if c.isTransportOpen() {
			time.AfterFunc(closeDelay, c.closeTransport)
		}
	})
	// The library emits no event for a transport that closed during the handshake.
	if !c.isTransportOpen() {
		connection.Disconnect(false)
		return
	}

	h.handleClientEvents(c)
	h.addClient(c)
	if c.roomID != "" {
		h.joinRoom(c, c.roomID)
	}
}

func (h *Hub) addClient(c *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	switch {
	case c.hasLeft.Load():
	case c.sessionID != "":
		h.operators[c] = true
	case c.roomID == "":
		h.unpairedDisplays[c] = true
	}
}

// joinRoom sends the client the room's current state and subscribes it to changes.
func (h *Hub) joinRoom(c *client, roomID string) {
	channel := h.acquireChannel(c, roomID)
	if channel == nil {
		return
	}
	if err := h.runTask(func(ctx context.Context) error { return channel.admitClient(ctx, c) }); err != nil {
		c.closeTransport()
	}
}

// acquireChannel returns nil if the client has left or already has a channel.
func (h *Hub) acquireChannel(c *client, roomID string) *channel {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if c.hasLeft.Load() || c.channel.Load() != nil {
		return nil
	}
	if h.channels[roomID] == nil {
		h.channels[roomID] = newChannel(h, roomID)
	}
	channel := h.channels[roomID]
	channel.referenceCount++
	c.channel.Store(channel)
	delete(h.unpairedDisplays, c)
	return channel
}

// removeClient is idempotent, because the library can report a disconnection twice.
func (h *Hub) removeClient(c *client) {
	h.mutex.Lock()
	c.hasLeft.Store(true)
	delete(h.operators, c)
	delete(h.unpairedDisplays, c)
	channel := c.channel.Swap(nil)
	h.mutex.Unlock()

	if channel != nil {
		// The library can finish closing a transport inside a write, whose caller holds the channel's mutex.
		go func() {
			channel.removeMember(c)
			h.releaseChannel(channel)
		}()
	}
}

func (h *Hub) releaseChannel(channel *channel) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	channel.referenceCount--
	if channel.referenceCount == 0 && h.channels[channel.roomID] == channel {
		delete(h.channels, channel.roomID)
	}
}

// discardChannel makes the channel's clients reconnect into a new channel.
func (h *Hub) discardChannel(channel *channel) {
	h.mutex.Lock()
	if h.channels[channel.roomID] == channel {
		delete(h.channels, channel.roomID)
	}
	h.mutex.Unlock()
	for _, c := range channel.closeAdmission() {
		c.closeTransport()
	}
}
