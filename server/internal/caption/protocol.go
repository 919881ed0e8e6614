package caption

// Events that an operator sends. Each is acknowledged with a CommandAck.
const (
	EventStart = "caption:start"
	EventAudio = "caption:audio"
	EventStop  = "caption:stop"
)

// EventStatus reaches a room's operators every second while a microphone is on.
const EventStatus = "caption:status"

// Values of Status.State.
const (
	StateConnecting   = "connecting"
	StateListening    = "listening"
	StateReconnecting = "reconnecting"
	StateStopped      = "stopped"
)

// Engine describes the server's speech recogniser.
type Engine struct {
	IsConfigured bool `json:"isConfigured"`
}

// Start makes the sender the room's only microphone.
type Start struct {
	MicrophoneID string `json:"microphoneId" pattern:"^[A-Za-z0-9-]{1,80}$" doc:"Stays the same across reconnections."`
	IsResuming   bool   `json:"isResuming" doc:"If true, another microphone is not replaced: the result is superseded."`
}

// Audio is one frame from the microphone. After `not_found` or `unavailable` the sender resumes with
// Start; after `superseded` it stops.
type Audio struct {
	PCM []byte `json:"pcm" doc:"At most 0.5 s of mono s16le audio at 16 kHz."`
}

// Status is the state of the connection to the recogniser.
type Status struct {
	State string `json:"state" enum:"connecting,listening,reconnecting,stopped"`
}

// SchemaName is the type's name in the OpenAPI file.
func (*Engine) SchemaName() string { return "CaptionEngine" }

// SchemaName is the type's name in the OpenAPI file.
func (*Start) SchemaName() string { return "CaptionStart" }

// SchemaName is the type's name in the OpenAPI file.
func (*Audio) SchemaName() string { return "CaptionAudio" }

// SchemaName is the type's name in the OpenAPI file.
func (*Status) SchemaName() string { return "CaptionStatus" }
