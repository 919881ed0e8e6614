package realtime

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"
)

const pollInterval = time.Second

// roomRevisions holds the counters that reveal a change to a room.
type roomRevisions struct {
	RoomID       string
	Rev          int64
	PresenceRev  int64
	LastSequence int64
}

// runPolling compares this instance's clients with PostgreSQL once a second, so that a lost Redis
// message or a stopped instance delays a change by at most that long.
func (h *Hub) runPolling(ctx context.Context) {
	ticks := time.Tick(pollInterval)
	wasFailing := false
	for {
		err := h.pollDatabase(ctx)
		if err != nil && !wasFailing && ctx.Err() == nil {
			h.Logger.Warn("polling PostgreSQL failed; screens keep their last slide", "error", err)
		}
		wasFailing = err != nil
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}

func (h *Hub) pollDatabase(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	// Sessions precede rooms, so that the operators of a deleted account are signed out.
	for _, poll := range []func(context.Context) error{
		h.recordHeartbeat, h.pollSessions, h.pollRooms, h.admitPairedDisplays, h.Displays.DeleteExpiredInstances,
	} {
		if err := poll(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (h *Hub) pollSessions(ctx context.Context) error {
	operators := h.listClients(h.operators)
	if len(operators) == 0 {
		return nil
	}
	var revokedIDs []string
	err := h.DB.WithContext(ctx).Raw(`
		SELECT DISTINCT connected_id FROM unnest(string_to_array(?, ',')) AS connected_id
		WHERE NOT EXISTS (SELECT FROM sessions WHERE id = connected_id)`,
		joinIDs(operators, func(operator *client) string { return operator.sessionID })).Scan(&revokedIDs).Error
	if err != nil {
		return fmt.Errorf("list revoked sessions: %w", err)
	}
	for _, sessionID := range revokedIDs {
		h.endOperatorSession(sessionID)
	}
	return nil
}

func (h *Hub) pollRooms(ctx context.Context) error {
	channels := h.listChannels()
	if len(channels) == 0 {
		return nil
	}
	// These are read before the query, so a lower stored value cannot be the result of a concurrent change.
	known := make([]roomRevisions, len(channels))
	for index, channel := range channels {
		known[index] = channel.getRevisions()
	}
	storedByRoomID, err := h.loadRevisions(ctx, channels)
	if err != nil {
		return err
	}
	for index, channel := range channels {
		if stored, exists := storedByRoomID[channel.roomID]; exists {
			channel.reconcileRevisions(known[index], stored)
		} else {
			channel.endDeletedRoom()
		}
	}
	return nil
}

func (h *Hub) loadRevisions(ctx context.Context, channels []*channel) (map[string]roomRevisions, error) {
	var rows []roomRevisions
	err := h.DB.WithContext(ctx).Raw(`
		SELECT live_states.room_id, live_states.rev, coalesce(presence_revisions.rev, 0) AS presence_rev, users.last_sequence
		FROM live_states
		JOIN rooms ON rooms.id = live_states.room_id
		JOIN users ON users.id = rooms.owner_id
		LEFT JOIN presence_revisions ON presence_revisions.room_id = rooms.id
		WHERE live_states.room_id = ANY (string_to_array(?, ','))`,
		joinIDs(channels, func(c *channel) string { return c.roomID })).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load room revisions: %w", err)
	}
	byRoomID := make(map[string]roomRevisions, len(rows))
	for _, row := range rows {
		byRoomID[row.RoomID] = row
	}
	return byRoomID, nil
}

func (c *channel) getRevisions() roomRevisions {
	revisions := roomRevisions{LastSequence: c.polledSequence}
	if snapshot := c.snapshot.Load(); snapshot != nil {
		revisions.Rev = snapshot.Rev
	}
	if presence := c.presence.Load(); presence != nil {
		revisions.PresenceRev = presence.Rev
	}
	return revisions
}

func (c *channel) reconcileRevisions(known, stored roomRevisions) {
	// A backup was restored. Clients accept a lower rev only as the first update of a connection.
	if stored.Rev < known.Rev || stored.PresenceRev < known.PresenceRev {
		c.hub.discardChannel(c)
		return
	}
	// Reading again avoids reloading a change that this instance made while the query ran.
	known = c.getRevisions()
	if stored.Rev > known.Rev {
		c.hub.startTask(c.refreshSnapshot)
	}
	if stored.PresenceRev > known.PresenceRev {
		c.hub.startTask(c.refreshPresence)
	}
	if stored.LastSequence != known.LastSequence {
		c.polledSequence = stored.LastSequence
		c.emitRecordsChanged()
	}
}

// admitPairedDisplays moves waiting displays whose code was claimed into their rooms.
func (h *Hub) admitPairedDisplays(ctx context.Context) error {
	waiting := map[string][]*client{}
	for _, c := range h.listClients(h.unpairedDisplays) {
		waiting[c.displayID] = append(waiting[c.displayID], c)
	}
	if len(waiting) == 0 {
		return nil
	}
	displays, err := h.Displays.ListPaired(ctx, slices.Collect(maps.Keys(waiting)))
	for _, paired := range displays {
		for _, c := range waiting[paired.ID] {
			go h.joinRoom(c, paired.RoomID)
		}
	}
	return err
}

// joinIDs passes any number of ids as one query parameter. Ids never contain a comma.
func joinIDs[T any](values []T, getID func(T) string) string {
	ids := make([]string, len(values))
	for index, value := range values {
		ids[index] = getID(value)
	}
	return strings.Join(ids, ",")
}
