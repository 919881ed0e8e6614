package live

import "versicle/server/internal/slides"

// Values of Command.Blank. The last two are also the values of SharedState.BlankMode.
const (
	BlankNone  = "none"
	BlankClear = "clear"
	BlankBlack = "black"
)

// Values of TimerChange.Action.
const (
	TimerStart = "start"
	TimerPause = "pause"
	TimerReset = "reset"
)

// Command is the payload of live:command. All present fields are applied as one change.
type Command struct {
	ID                string       `json:"id" pattern:"^[A-Za-z0-9_-]{1,80}$" doc:"A repeated id is acknowledged and not applied again."`
	Move              *Move        `json:"move,omitempty"`
	Blank             string       `json:"blank,omitempty" enum:"none,clear,black"`
	OfflineSinceRev   *int64       `json:"offlineSinceRev,omitempty" minimum:"0" doc:"Marks an offline replay, which is refused as superseded if another session moved or blanked after this rev."`
	StageMessage      *string      `json:"stageMessage,omitempty" maxLength:"140" doc:"Empty clears the message."`
	AutoAdvance       *bool        `json:"autoAdvance,omitempty"`
	Pad               *PadChange   `json:"pad,omitempty"`
	Timer             *TimerChange `json:"timer,omitempty"`
	TranslationOn     *bool        `json:"translationOn,omitempty"`
	CaptionsOn        *bool        `json:"captionsOn,omitempty"`
	FollowCodeVisible *bool        `json:"followCodeVisible,omitempty"`
	SoundDisplayID    *string      `json:"soundDisplayId,omitempty" maxLength:"80" doc:"Empty selects the oldest online main display."`
}

// SchemaName is the type's name in the OpenAPI file.
func (Command) SchemaName() string { return "LiveCommand" }

// Move names the slide to show. Moves are absolute: the client resolves Back and Forward.
type Move struct {
	ItemID string `json:"itemId" minLength:"1" maxLength:"80"`
	slides.Anchor
}

// SchemaName is the type's name in the OpenAPI file.
func (Move) SchemaName() string { return "LiveMove" }

// PadChange lists the pad settings to change.
type PadChange struct {
	Playing  *bool    `json:"playing,omitempty"`
	FadeSec  *int     `json:"fadeSec,omitempty" minimum:"1" maximum:"15"`
	Volume   *float64 `json:"volume,omitempty" minimum:"0" maximum:"1"`
	DeviceID *string  `json:"deviceId,omitempty" minLength:"1" maxLength:"80"`
}

// TimerChange starts or resumes, pauses or resets a timer.
type TimerChange struct {
	Action  string `json:"action" enum:"start,pause,reset"`
	TimerID string `json:"timerId" minLength:"1" maxLength:"80"`
}
