package realtime

import (
	"context"
	"maps"
	"slices"

	"versicle/server/internal/display"
)

// maxAudienceCount bounds the payloads per broadcast. Followers of further languages get the original text.
const maxAudienceCount = 64

// member is a client's state within a channel, guarded by the channel's mutex.
type member struct {
	client *client
	// audience is the zero value while the client receives nothing.
	audience audience
	language string
	status   display.Status
}

// admitClient adds a client and sends it the current state.
func (c *channel) admitClient(ctx context.Context, joining *client) error {
	// Followers reuse the channel's snapshot, so that a congregation's arrival needs no query each.
	if snapshot := c.snapshot.Load(); snapshot == nil || snapshot.Scene.Room.FollowCode != joining.followCode {
		if err := c.refreshSnapshot(ctx); err != nil {
			return err
		}
	}
	if joining.followCode == "" {
		if err := c.refreshPresence(ctx); err != nil {
			return err
		}
		c.markRoomUsed()
	}
	c.addMember(joining)
	return nil
}

func (c *channel) addMember(joining *client) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if joining.hasLeft.Load() {
		return
	}
	if c.isDiscarded {
		go joining.closeTransport()
		return
	}
	m := &member{client: joining, language: joining.language}
	c.members[joining] = m
	c.publishMember(m)
	if joining.sessionID != "" {
		_ = joining.socket.Emit(EventDisplayPresence, c.presence.Load())
	}
}

// updateMember applies change to a client that has been admitted.
func (c *channel) updateMember(target *client, change func(*member)) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if m := c.members[target]; m != nil {
		change(m)
		c.publishMember(m)
	}
}

func (c *channel) removeMember(leaving *client) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if m := c.members[leaving]; m != nil {
		c.deleteMember(m)
	}
}

func (c *channel) listClients() []*client {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return slices.Collect(maps.Keys(c.members))
}

// closeAdmission refuses clients that are still joining, and returns those that have joined.
func (c *channel) closeAdmission() []*client {
	c.mutex.Lock()
	c.isDiscarded = true
	c.mutex.Unlock()
	return c.listClients()
}

// The methods below require c.mutex.

func (c *channel) publishMember(m *member) {
	if c.reconcileMember(m) {
		c.sendUpdate(m)
	}
	c.markPresenceUnsaved(m)
}

func (c *channel) deleteMember(m *member) {
	c.assignAudience(m, audience{})
	delete(c.members, m.client)
	c.markPresenceUnsaved(m)
}

func (c *channel) markPresenceUnsaved(m *member) {
	if m.client.sessionID == "" {
		c.hub.unsavedRooms.addID(c.roomID)
	}
}

// reconcileMember checks a member against the snapshot and presence. It ends the session of a revoked
// credential, and reports whether the member has moved to another audience.
func (c *channel) reconcileMember(m *member) bool {
	target, endReason := c.resolveAudience(m)
	if endReason != "" {
		c.deleteMember(m)
		go m.client.endSession(endReason)
		return false
	}
	return c.assignAudience(m, target)
}

func (c *channel) resolveAudience(m *member) (target audience, endReason string) {
	switch {
	case m.client.displayID != "":
		stored := c.presence.Load().FindDisplay(m.client.displayID)
		if stored == nil || !stored.AcceptsTokenHash(m.client.displayTokenHash) {
			return audience{}, ReasonUnpaired
		}
		return audience{role: stored.Role, playsSound: stored.ID == c.getSoundDisplayID()}, ""
	case m.client.followCode != "" && m.client.followCode != c.snapshot.Load().Scene.Room.FollowCode:
		return audience{}, ReasonFollowCodeChanged
	}
	target = audience{role: m.client.role, language: m.language}
	if c.audienceSizes[target] == 0 && len(c.audienceSizes) >= maxAudienceCount {
		target.language = ""
	}
	return target, ""
}

func (c *channel) assignAudience(m *member, target audience) bool {
	previous := m.audience
	if previous == target {
		return false
	}
	m.audience = target
	if previous.role != "" {
		m.client.socket.Leave(c.getSocketRoom(previous))
		c.audienceSizes[previous]--
		if c.audienceSizes[previous] == 0 {
			delete(c.audienceSizes, previous)
		}
	}
	if target.role != "" {
		m.client.socket.Join(c.getSocketRoom(target))
		c.audienceSizes[target]++
	}
	if target.language != "" && c.audienceSizes[target] == 1 {
		c.notifyLanguageObservers(target.language)
	}
	return true
}
