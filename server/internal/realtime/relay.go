package realtime

import (
	"versicle/server/internal/display"
	"versicle/server/internal/events"
	"versicle/server/internal/live"
)

// Both topics carry a room id.
var (
	liveChanged = events.Topic[string]{Name: "live-changed"}
	roomDeleted = events.Topic[string]{Name: "room-deleted"}
)

// BroadcastSnapshot implements live.Broadcaster.
func (h *Hub) BroadcastSnapshot(snapshot *live.Snapshot) {
	events.PublishRemote(h.Events, liveChanged, snapshot.RoomID)
	if channel := h.findChannel(snapshot.RoomID); channel != nil {
		channel.applySnapshot(snapshot)
	}
}

// CloseRoom implements live.Broadcaster.
func (h *Hub) CloseRoom(roomID string) {
	events.Publish(h.Events, roomDeleted, roomID)
}

// subscribeToEvents reacts at once to changes that polling would otherwise find within a second.
func (h *Hub) subscribeToEvents() {
	h.subscribeToRoomEvent(liveChanged, func(channel *channel) { h.startTask(channel.refreshSnapshot) })
	h.subscribeToRoomEvent(display.PresenceChanged, func(channel *channel) { h.startTask(channel.refreshPresence) })
	h.subscribeToRoomEvent(roomDeleted, (*channel).endDeletedRoom)
	events.Subscribe(h.Events, display.Paired, func(string) { h.startTask(h.admitPairedDisplays) })
	events.Subscribe(h.Events, events.SessionRevoked, h.endOperatorSession)
	events.Subscribe(h.Events, events.RecordsChanged, h.notifyRecordsChanged)
	h.subscribeToExtensionEvents()
}

// subscribeToRoomEvent calls handle if this instance has clients in the room that the event names.
func (h *Hub) subscribeToRoomEvent(topic events.Topic[string], handle func(*channel)) {
	events.Subscribe(h.Events, topic, func(roomID string) {
		if channel := h.findChannel(roomID); channel != nil {
			handle(channel)
		}
	})
}

func (c *channel) endDeletedRoom() {
	for _, member := range c.listClients() {
		member.endSession(ReasonRoomDeleted)
	}
}

func (h *Hub) endOperatorSession(sessionID string) {
	for _, operator := range h.listClients(h.operators) {
		if operator.sessionID == sessionID {
			operator.endSession(ReasonSessionRevoked)
		}
	}
}

func (h *Hub) notifyRecordsChanged(ownerID string) {
	for _, channel := range h.listChannels() {
		if snapshot := channel.snapshot.Load(); snapshot != nil && snapshot.Scene.Room.OwnerID == ownerID {
			channel.emitRecordsChanged()
		}
	}
}

func (c *channel) emitRecordsChanged() {
	c.emitEvent(audience{role: live.RoleOperator}, EventRecordsChanged, nil)
}
