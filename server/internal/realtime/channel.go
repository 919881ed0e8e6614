package realtime

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"versicle/server/internal/display"
	"versicle/server/internal/live"
)

// channel is one room's clients on this instance, with the latest snapshot and presence sent to them.
type channel struct {
	hub    *Hub
	roomID string
	// referenceCount is guarded by the hub's mutex.
	referenceCount int
	// commandMutex keeps the commands of one room to one database connection.
	commandMutex sync.Mutex
	lastUsedAt   atomic.Pointer[time.Time]
	// polledSequence is the owner's change feed position at the last poll. Only polling uses it.
	polledSequence int64

	// mutex guards the fields below and orders broadcasts. The atomic fields can be read without it,
	// and are nil until they are first loaded.
	mutex         sync.Mutex
	snapshot      atomic.Pointer[live.Snapshot]
	presence      atomic.Pointer[display.Presence]
	members       map[*client]*member
	audienceSizes map[audience]int
	isDiscarded   bool
}

// audience is a set of clients that receive the same live:update, which is encoded once for all of them.
type audience struct {
	role       string
	language   string
	playsSound bool
}

func newChannel(hub *Hub, roomID string) *channel {
	return &channel{hub: hub, roomID: roomID, members: map[*client]*member{}, audienceSizes: map[audience]int{}}
}

func (c *channel) getSocketRoom(target audience) socket.Room {
	name := "room:" + c.roomID + ":" + target.role + ":" + target.language
	if target.playsSound {
		name += ":sound"
	}
	return socket.Room(name)
}

func (c *channel) refreshSnapshot(ctx context.Context) error {
	snapshot, err := c.hub.Engine.LoadSnapshot(ctx, c.roomID)
	if err == nil {
		c.applySnapshot(snapshot)
	}
	return err
}

func (c *channel) refreshPresence(ctx context.Context) error {
	presence, err := display.LoadPresence(c.hub.DB.WithContext(ctx), c.roomID)
	if err == nil {
		c.applyPresence(presence)
	}
	return err
}

// applySnapshot broadcasts snapshot unless the channel already has that rev or a later one.
func (c *channel) applySnapshot(snapshot *live.Snapshot) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	previous := c.snapshot.Load()
	if previous != nil && previous.Rev >= snapshot.Rev {
		return
	}
	c.snapshot.Store(snapshot)
	if previous == nil {
		return
	}
	if previous.Scene.Room.FollowCode != snapshot.Scene.Room.FollowCode || previous.State.SoundDisplayID != snapshot.State.SoundDisplayID {
		for _, m := range c.members {
			c.reconcileMember(m)
		}
	}
	c.broadcastUpdates()
	if !previous.State.StageMessageExpiresAt.Equal(snapshot.State.StageMessageExpiresAt) {
		c.emitEvent(audience{role: live.RoleStage}, EventStageMessage, StageMessage{Text: snapshot.State.StageMessage})
	}
}

// applyPresence sends presence to operators, and applies unpairings and role changes to displays.
func (c *channel) applyPresence(presence *display.Presence) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if previous := c.presence.Load(); previous != nil && previous.Rev >= presence.Rev {
		return
	}
	previousSoundDisplayID := c.getSoundDisplayID()
	c.presence.Store(presence)
	hasSoundDisplayChanged := c.getSoundDisplayID() != previousSoundDisplayID
	for _, m := range c.members {
		if (m.client.displayID != "" && c.reconcileMember(m)) || (m.client.sessionID != "" && hasSoundDisplayChanged) {
			c.sendUpdate(m)
		}
	}
	c.emitEvent(audience{role: live.RoleOperator}, EventDisplayPresence, presence)
}

func (c *channel) getSoundDisplayID() string {
	snapshot, presence := c.snapshot.Load(), c.presence.Load()
	if snapshot == nil || presence == nil {
		return ""
	}
	return presence.ResolveSoundDisplayID(snapshot.State.SoundDisplayID)
}

func (c *channel) buildUpdate(target audience) *live.Update {
	update := c.hub.Presenter.BuildUpdate(c.snapshot.Load(), target.role, target.language)
	update.PlaysSound = target.playsSound
	if target.role == live.RoleOperator {
		update.SoundDisplayID = c.getSoundDisplayID()
	}
	return update
}

// broadcastUpdates serves followers last, so that their number does not delay the screens. The caller holds c.mutex.
func (c *channel) broadcastUpdates() {
	for _, isFollower := range []bool{false, true} {
		for target := range c.audienceSizes {
			if (target.role == live.RoleFollower) == isFollower {
				_ = c.hub.server.To(c.getSocketRoom(target)).Emit(EventLiveUpdate, c.buildUpdate(target))
			}
		}
	}
}

func (c *channel) sendUpdate(m *member) {
	_ = m.client.socket.Emit(EventLiveUpdate, c.buildUpdate(m.audience))
}

// emitEvent sends an event to target's role and language, including the display that plays sound.
func (c *channel) emitEvent(target audience, event string, payload any) {
	withSound := target
	withSound.playsSound = true
	_ = c.hub.server.To(c.getSocketRoom(target), c.getSocketRoom(withSound)).Emit(event, payload)
}
