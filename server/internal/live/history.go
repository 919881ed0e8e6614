package live

import "slices"

// rememberedCommandCount exceeds the commands that all operators of a room have in flight.
const rememberedCommandCount = 24

// commandHistory detects repeated commands and superseded offline replays.
type commandHistory struct {
	RecentIDs []string `json:"recentIds,omitempty"`
	// LastMoveRev is the rev of the latest manual move, which LastMoveSessionID made.
	LastMoveRev       int64  `json:"lastMoveRev,omitempty"`
	LastMoveSessionID string `json:"lastMoveSessionId,omitempty"`
	// OtherMoveRev is the rev of the latest manual move by any session except LastMoveSessionID.
	OtherMoveRev int64 `json:"otherMoveRev,omitempty"`
}

func (h *commandHistory) containsCommand(commandID string) bool {
	return slices.Contains(h.RecentIDs, commandID)
}

func (h *commandHistory) recordCommand(commandID string) {
	firstKeptIndex := max(len(h.RecentIDs)+1-rememberedCommandCount, 0)
	h.RecentIDs = slices.Concat(h.RecentIDs[firstKeptIndex:], []string{commandID})
}

func (h *commandHistory) recordMove(sessionID string, rev int64) {
	if sessionID != h.LastMoveSessionID {
		h.OtherMoveRev = h.LastMoveRev
	}
	h.LastMoveSessionID, h.LastMoveRev = sessionID, rev
}

// hasOtherSessionMoved reports whether a session other than sessionID has moved after sinceRev.
func (h *commandHistory) hasOtherSessionMoved(sessionID string, sinceRev int64) bool {
	if sessionID == h.LastMoveSessionID {
		return h.OtherMoveRev > sinceRev
	}
	return h.LastMoveRev > sinceRev
}
