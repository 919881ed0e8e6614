package realtime

import (
	"time"

	"versicle/server/internal/apierror"
	"versicle/server/internal/display"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/live"
)

// Events that the server sends.
const (
	EventLiveUpdate      = "live:update"
	EventStageMessage    = "stage:message"
	EventDisplayPresence = "display:presence"
	EventRecordsChanged  = "records:changed"
	EventSessionEnd      = "session:end"
	EventCaptionLine     = "caption:line"
)

// Events that clients send.
const (
	EventLiveCommand      = "live:command"
	EventFollowerLanguage = "follower:language"
	EventDisplayStatus    = "display:status"
)

// Values of SessionEnd.Reason.
const (
	ReasonUnpaired          = "unpaired"
	ReasonFollowCodeChanged = "follow_code_changed"
	ReasonRoomDeleted       = "room_deleted"
	ReasonSessionRevoked    = "session_revoked"
)

// SocketAuth is the credential in a handshake, which decides the room and the role.
type SocketAuth struct {
	Token        string  `json:"token,omitempty" doc:"An operator's session token; requires roomId."`
	RoomID       string  `json:"roomId,omitempty"`
	DisplayToken string  `json:"displayToken,omitempty"`
	FollowCode   string  `json:"followCode,omitempty"`
	Language     *string `json:"language,omitempty" nullable:"true" pattern:"^[A-Za-z0-9_-]{0,35}$" doc:"A follower's language."`
}

// CommandAck acknowledges a live:command.
type CommandAck struct {
	Rev   int64           `json:"rev"`
	Error *apierror.Error `json:"error,omitempty" doc:"After the code unavailable, retry with the same command id."`
}

// StageMessage is sent to the stage role when the message is set or cleared.
type StageMessage struct {
	Text *string `json:"text"`
}

// SessionEnd precedes a disconnection after which the client must not reconnect with the same credential.
type SessionEnd struct {
	Reason string `json:"reason" enum:"unpaired,follow_code_changed,room_deleted,session_revoked"`
}

// FollowerLanguage selects a follower's language, or the original if Language is nil.
type FollowerLanguage struct {
	Language *string `json:"language" pattern:"^[A-Za-z0-9_-]{0,35}$"`
}

// CaptionLine is interim or final text of the speech in a room.
type CaptionLine struct {
	RoomID string    `json:"roomId"`
	Text   string    `json:"text"`
	Final  bool      `json:"final"`
	At     time.Time `json:"at"`
}

// describeEvents adds the socket payloads to the OpenAPI file.
func describeEvents(api *httpapi.API) {
	httpapi.DescribeSocketEvent[SocketAuth](api, "connect")
	httpapi.DescribeSocketEvent[live.Update](api, EventLiveUpdate)
	httpapi.DescribeSocketEvent[StageMessage](api, EventStageMessage)
	httpapi.DescribeSocketEvent[display.Presence](api, EventDisplayPresence)
	httpapi.DescribeSocketEvent[SessionEnd](api, EventSessionEnd)
	httpapi.DescribeSocketEvent[CaptionLine](api, EventCaptionLine)
	httpapi.DescribeSocketEvent[live.Command](api, EventLiveCommand)
	httpapi.DescribeSocketEvent[CommandAck](api, EventLiveCommand+":ack")
	httpapi.DescribeSocketEvent[FollowerLanguage](api, EventFollowerLanguage)
	httpapi.DescribeSocketEvent[display.Status](api, EventDisplayStatus)
}
