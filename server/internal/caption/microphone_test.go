package caption_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/caption"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/testdb"
)

func TestStart_ReportsMissingEngine(t *testing.T) {
	t.Parallel()
	ack := livetest.StartRoom(t).Operator.EmitWithAck(caption.EventStart, caption.Start{MicrophoneID: "first"})

	assert.Equal(t, apierror.CodeNotConfigured, getErrorCode(ack))
}

func TestStart_ReplacesPreviousMicrophone(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)
	second := room.ConnectOperator(room.Owner)

	second.EmitWithAck(caption.EventStart, caption.Start{MicrophoneID: "second"})

	assert.Equal(t, apierror.CodeSuperseded, sendSpeech(room.Operator, "amen."))
	assert.Empty(t, sendSpeech(second, "amen."))
}

func TestStart_ResumesOnlyCurrentMicrophone(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)

	for microphoneID, expectedCode := range map[string]string{"first": "", "second": apierror.CodeSuperseded} {
		ack := room.ConnectOperator(room.Owner).EmitWithAck(caption.EventStart, caption.Start{MicrophoneID: microphoneID, IsResuming: true})

		assert.Equal(t, expectedCode, getErrorCode(ack), microphoneID)
	}
}

func TestStop_StopsMicrophoneOfAnotherDevice(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)

	room.ConnectOperator(room.Owner).EmitWithAck(caption.EventStop, struct{}{})

	assert.Equal(t, apierror.CodeSuperseded, sendSpeech(room.Operator, "amen."))
}

func TestAudio_IsRefusedWithoutStart(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)

	assert.Equal(t, apierror.CodeNotFound, sendSpeech(room.ConnectOperator(room.Owner), "amen."))
}

func TestAudio_RejectsMalformedFrame(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)

	for _, payload := range []any{"text", map[string]string{"pcm": "%"}, caption.Audio{PCM: []byte{1}}, caption.Audio{PCM: make([]byte, 16_002)}} {
		assert.Equal(t, apierror.CodeValidationFailed, getErrorCode(room.Operator.EmitWithAck(caption.EventAudio, payload)))
	}
}

func TestAudio_ReportsStreamThatNoWorkerServes(t *testing.T) {
	t.Parallel()
	clock := clockwork.NewFakeClock()
	server := startCaptionedRoom(t, apptest.WithEnv("CAPTION_MAX_STREAMS", "1"), apptest.WithClock(clock)).Server
	microphone := livetest.CreateRoom(t, server).Operator
	microphone.EmitWithAck(caption.EventStart, caption.Start{MicrophoneID: "second"})

	clock.Advance(11 * time.Second)

	assert.Equal(t, apierror.CodeUnavailable, sendSpeech(microphone, "amen."))
}

func TestAudio_FailsWithoutRedisWhileSlidesWork(t *testing.T) {
	t.Parallel()
	proxy := livetest.StartProxy(t, testdb.GetRedisURL())
	room := startCaptionedRoom(t, apptest.WithEnv("REDIS_URL", proxy.URL))

	proxy.Stop()

	assert.Equal(t, apierror.CodeUnavailable, sendSpeech(room.Operator, "amen."))
	assert.True(t, room.Operator.ApplyCommand(live.Command{Blank: live.BlankBlack}).Blanked)
}

func TestConfig_RejectsURLThatIsNotWebSocket(t *testing.T) {
	t.Parallel()
	assert.ErrorContains(t, caption.Config{EngineURL: "http://127.0.0.1:2700", MaxStreams: 1}.Validate(), "CAPTION_URL")
}
