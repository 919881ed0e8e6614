// Package live owns each room's live state: it applies commands, follows record edits, fires
// deadlines, and builds the payload for each role. It has no knowledge of sockets.
package live

import "time"

const (
	defaultPadFadeSec = 4
	defaultPadVolume  = 0.7
)

// SharedState is the part of the live state that every role receives unchanged.
type SharedState struct {
	ItemID        *string   `json:"itemId"`
	SlideIndex    int       `json:"slideIndex"`
	Blanked       bool      `json:"blanked"`
	BlankMode     string    `json:"blankMode" enum:"clear,black"`
	AutoAdvance   bool      `json:"autoAdvance"`
	Pad           PadState  `json:"pad"`
	TimerRunning  *TimerRun `json:"timerRunning"`
	CaptionsOn    bool      `json:"captionsOn"`
	TranslationOn bool      `json:"translationOn"`
}

// PadState describes the worship pad. It is silent while Key is nil, even if Playing is set.
type PadState struct {
	Key      *string `json:"key" doc:"Key of the last live song."`
	Playing  bool    `json:"playing"`
	FadeSec  int     `json:"fadeSec"`
	Volume   float64 `json:"volume"`
	DeviceID *string `json:"deviceId" doc:"The one device that sounds."`
}

// TimerRun is a started timer. Its remaining time is PausedRemaining, or else
// DurationSec - (server time - StartedAt); a count-up shows DurationSec minus that.
type TimerRun struct {
	TimerID         string    `json:"timerId"`
	StartedAt       time.Time `json:"startedAt"`
	PausedRemaining *int      `json:"pausedRemaining"`
	Mode            string    `json:"mode" enum:"down,up"`
	Label           string    `json:"label"`
	DurationSec     int       `json:"durationSec"`
}

// State is everything about a room that commands change. A zero time means "none".
type State struct {
	SharedState
	SlideStartedAt        time.Time `json:"slideStartedAt,omitzero"`
	AutoAdvanceAt         time.Time `json:"autoAdvanceAt,omitzero"`
	StageMessage          *string   `json:"stageMessage,omitempty"`
	StageMessageExpiresAt time.Time `json:"stageMessageExpiresAt,omitzero"`
	FollowCodeVisible     bool      `json:"followCodeVisible,omitempty"`
	SoundDisplayID        string    `json:"soundDisplayId,omitempty"`
	// FirstShownSlideIndex is nil until a slide of the live item has been visible.
	FirstShownSlideIndex *int           `json:"firstShownSlideIndex,omitempty"`
	History              commandHistory `json:"history"`
}

func newState() State {
	return State{SharedState: SharedState{
		BlankMode: BlankClear,
		Pad:       PadState{FadeSec: defaultPadFadeSec, Volume: defaultPadVolume},
	}}
}

// getNextDeadline returns the earliest pending deadline, or nil.
func (s *State) getNextDeadline() *time.Time {
	var earliest *time.Time
	for _, deadline := range []time.Time{s.AutoAdvanceAt, s.StageMessageExpiresAt} {
		if !deadline.IsZero() && (earliest == nil || deadline.Before(*earliest)) {
			earliest = &deadline
		}
	}
	return earliest
}
