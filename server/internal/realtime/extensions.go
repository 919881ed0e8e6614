package realtime

import (
	"github.com/zishang520/socket.io/servers/socket/v3"

	"versicle/server/internal/events"
	"versicle/server/internal/live"
)

// Operator is an operator's authenticated socket.
type Operator struct {
	Socket    *socket.Socket
	RoomID    string
	SessionID string
}

// Emission is an event for one role of a room.
type Emission struct {
	RoomID string `json:"roomId"`
	Role   string `json:"role"`
	// Language selects among followers, with "" for those who read the original. It is "" for other roles.
	Language string `json:"language"`
	Event    string `json:"event"`
	Payload  any    `json:"payload"`
}

var (
	eventEmitted         = events.Topic[Emission]{Name: "event-emitted"}
	rebroadcastRequested = events.Topic[string]{Name: "rebroadcast-requested"}
)

// ObserveOperators registers a function that adds event handlers to each operator's socket before its
// first live:update. Call it before the server starts.
func (h *Hub) ObserveOperators(observer func(Operator)) {
	h.operatorObservers = append(h.operatorObservers, observer)
}

// ObserveLanguages registers a function that is called when a language gets its first follower in a room
// on this instance. It has the restrictions of live.TranslateFunc. Call it before the server starts.
func (h *Hub) ObserveLanguages(observer func(snapshot *live.Snapshot, language string)) {
	h.languageObservers = append(h.languageObservers, observer)
}

// EmitEvent sends an event on every instance. Other instances receive it only while Redis is available.
func (h *Hub) EmitEvent(emission Emission) {
	events.Publish(h.Events, eventEmitted, emission)
}

// RebroadcastRoom makes every instance build and send the room's live:update again, with the same rev.
func (h *Hub) RebroadcastRoom(roomID string) {
	events.Publish(h.Events, rebroadcastRequested, roomID)
}

func (h *Hub) subscribeToExtensionEvents() {
	events.Subscribe(h.Events, eventEmitted, func(emission Emission) {
		if channel := h.findChannel(emission.RoomID); channel != nil {
			channel.emitEvent(audience{role: emission.Role, language: emission.Language}, emission.Event, emission.Payload)
		}
	})
	h.subscribeToRoomEvent(rebroadcastRequested, func(channel *channel) {
		channel.mutex.Lock()
		defer channel.mutex.Unlock()
		channel.broadcastUpdates()
	})
}

func (c *channel) notifyLanguageObservers(language string) {
	for _, observe := range c.hub.languageObservers {
		observe(c.snapshot.Load(), language)
	}
}
