package caption_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/caption"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
)

func TestCaptions_ReachEveryRoleAsInterimAndFinalText(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)
	clients := []*livetest.Socket{room.Operator, room.ConnectFollower(), room.ConnectDisplay(live.RoleMain), room.ConnectDisplay(live.RoleStream)}

	sendSpeech(room.Operator, "grace")
	waitForLine(room.Operator, false)
	sendSpeech(room.Operator, "and peace.")

	for _, client := range clients {
		assert.Equal(t, "grace", waitForLine(client, false))
		assert.Equal(t, "grace and peace.", waitForLine(client, true))
	}
}

func TestCaptions_ReachFollowerOnAnotherInstance(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)
	follower := room.WithServer(room.Server.StartPeer()).ConnectFollower()

	sendSpeech(room.Operator, "amen.")

	assert.Equal(t, "amen.", waitForLine(follower, true))
}

func TestCaptions_ReachOnlyOperatorsWhileSwitchedOff(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)
	follower := room.ConnectFollower()
	room.Operator.ApplyCommand(live.Command{CaptionsOn: new(false)})

	sendSpeech(room.Operator, "sound check.")

	assert.Equal(t, "sound check.", waitForLine(room.Operator, true))
	follower.WaitForRev(room.Operator.ApplyCommand(live.Command{Blank: live.BlankBlack}).Rev)
	assert.NotContains(t, strings.Join(follower.ListFrames(), ""), "sound check")
}

func TestCaptions_AreTranslatedOnlyWhileTranslationIsOn(t *testing.T) {
	t.Parallel()
	for isTranslationOn, expected := range map[bool]string{true: "AMEN.", false: "Amen."} {
		room := startCaptionedRoom(t, withUpperCaseTranslator(t)...)
		room.Operator.ApplyCommand(live.Command{TranslationOn: &isTranslationOn})
		reader := room.ConnectReader("es")
		room.Operator.WaitForFollowerCount(1)

		sendSpeech(room.Operator, "Amen.")

		assert.Equal(t, expected, waitForLine(reader, true))
	}
}

func TestCaptions_ContinueAfterRecognizerDropsConnection(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)
	sendSpeech(room.Operator, "crash")
	waitForState(room.Operator, caption.StateReconnecting)

	sendSpeech(room.Operator, "amen.")

	assert.Equal(t, "amen.", waitForLine(room.Operator, true))
}

func TestStop_FinalisesLastUtterance(t *testing.T) {
	t.Parallel()
	room := startCaptionedRoom(t)
	sendSpeech(room.Operator, "let us pray")
	waitForLine(room.Operator, false)

	room.Operator.EmitWithAck(caption.EventStop, struct{}{})

	assert.Equal(t, "let us pray", waitForLine(room.Operator, true))
}
