package realtime

import (
	"context"
	"maps"
	"slices"
	"sync"
	"time"

	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/display"
	"versicle/server/internal/live"
)

// presenceWriteInterval batches the arrival of a congregation into a few writes.
const presenceWriteInterval = 200 * time.Millisecond

// HasOnlineDisplay implements live.Broadcaster.
func (h *Hub) HasOnlineDisplay(db *gorm.DB, roomID string) (bool, error) {
	// This instance's connections may not be stored yet.
	if len(h.getConnections(roomID).Displays) > 0 {
		return true, nil
	}
	presence, err := display.LoadPresence(db, roomID)
	return err == nil && presence.HasOnlineDisplay(), err
}

func (h *Hub) getConnections(roomID string) display.Connections {
	connections := display.Connections{Displays: map[string]display.Status{}, FollowerCounts: map[string]int{}}
	channel := h.findChannel(roomID)
	if channel == nil {
		return connections
	}
	channel.mutex.Lock()
	defer channel.mutex.Unlock()
	for _, m := range channel.members {
		if m.client.displayID != "" {
			connections.Displays[m.client.displayID] = m.status
		} else if m.audience.role == live.RoleFollower {
			connections.FollowerCounts[m.audience.language]++
		}
	}
	return connections
}

// runPresenceWriter stores the connections of every room whose clients have changed.
func (h *Hub) runPresenceWriter(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-h.unsavedRooms.signal:
		}
		for _, roomID := range h.unsavedRooms.takeIDs() {
			h.saveConnections(ctx, roomID)
		}
		select {
		case <-ctx.Done():
		case <-time.After(presenceWriteInterval):
		}
	}
}

func (h *Hub) saveConnections(ctx context.Context, roomID string) {
	ctx, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	err := h.Displays.SaveConnections(ctx, h.instanceID, roomID, h.getConnections(roomID))
	if err != nil && !apierror.HasCode(err, apierror.CodeNotFound) {
		h.Logger.Debug("saving connections failed and will be retried", "roomId", roomID, "error", err)
		h.unsavedRooms.addID(roomID)
	}
}

// recordHeartbeat also stores all connections again if another instance has expired them.
func (h *Hub) recordHeartbeat(ctx context.Context) error {
	wasUnknown, err := h.Displays.RecordHeartbeat(ctx, h.instanceID)
	if wasUnknown {
		for _, channel := range h.listChannels() {
			h.unsavedRooms.addID(channel.roomID)
		}
	}
	return err
}

// dirtySet collects ids for one consumer, which waits on signal.
type dirtySet struct {
	signal chan struct{}
	mutex  sync.Mutex
	ids    map[string]bool
}

func newDirtySet() *dirtySet {
	return &dirtySet{signal: make(chan struct{}, 1), ids: map[string]bool{}}
}

func (s *dirtySet) addID(id string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.ids[id] = true
	select {
	case s.signal <- struct{}{}:
	default:
	}
}

func (s *dirtySet) takeIDs() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	ids := slices.Collect(maps.Keys(s.ids))
	clear(s.ids)
	return ids
}
