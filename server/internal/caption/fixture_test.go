package caption_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/apptest"
	"versicle/server/internal/caption"
	"versicle/server/internal/live"
	"versicle/server/internal/livetest"
	"versicle/server/internal/realtime"
)

// serveRecognizer reads audio frames as text. A full stop ends the utterance, and "crash" drops the connection.
func serveRecognizer(writer http.ResponseWriter, request *http.Request) {
	connection, err := (&websocket.Upgrader{}).Upgrade(writer, request, nil)
	if err != nil {
		return
	}
	defer connection.Close()
	for utterance := ""; ; {
		messageType, message, err := connection.ReadMessage()
		if err != nil || strings.Contains(string(message), "crash") {
			return
		}
		isEnd := string(message) == `{"eof" : 1}`
		if messageType == websocket.BinaryMessage {
			utterance = strings.Join(strings.Fields(utterance+" "+string(message)), " ")
		} else if !isEnd {
			continue
		}
		reply := map[string]string{"partial": utterance}
		if isEnd || strings.HasSuffix(utterance, ".") {
			reply, utterance = map[string]string{"text": utterance}, ""
		}
		_ = connection.WriteJSON(reply)
	}
}

// withUpperCaseTranslator configures an Apertium stand-in whose Spanish is the upper-case text.
func withUpperCaseTranslator(t *testing.T) []apptest.Option {
	t.Helper()
	engine := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		var data any = map[string]string{"translatedText": strings.ToUpper(request.FormValue("q"))}
		if request.URL.Path == "/listPairs" {
			data = []map[string]string{{"sourceLanguage": "eng", "targetLanguage": "spa"}}
		}
		_ = json.NewEncoder(writer).Encode(map[string]any{"responseData": data, "responseStatus": http.StatusOK})
	}))
	t.Cleanup(engine.Close)
	return []apptest.Option{apptest.WithEnv("TRANSLATION_ENGINE", "apertium"), apptest.WithEnv("TRANSLATION_URL", engine.URL)}
}

// startCaptionedRoom returns a room with captions on, whose operator is the microphone "first".
func startCaptionedRoom(t *testing.T, options ...apptest.Option) *livetest.Room {
	t.Helper()
	engine := httptest.NewServer(http.HandlerFunc(serveRecognizer))
	t.Cleanup(engine.Close)
	room := livetest.StartRoom(t, append(options, apptest.WithEnv("CAPTION_URL", "ws://"+engine.Listener.Addr().String()))...)
	room.Operator.ApplyCommand(live.Command{CaptionsOn: new(true)})
	require.Nil(t, room.Operator.EmitWithAck(caption.EventStart, caption.Start{MicrophoneID: "first"}).Error)
	waitForState(room.Operator, caption.StateConnecting)
	return room
}

// sendSpeech returns the error code of the acknowledgement, or "".
func sendSpeech(microphone *livetest.Socket, words string) string {
	pcm := []byte(words + strings.Repeat(" ", len(words)%2))
	return getErrorCode(microphone.EmitWithAck(caption.EventAudio, caption.Audio{PCM: pcm}))
}

func getErrorCode(ack realtime.CommandAck) string {
	if ack.Error == nil {
		return ""
	}
	return ack.Error.Code
}

func waitForState(operator *livetest.Socket, expected string) {
	livetest.WaitForEvent(operator, caption.EventStatus, func(status caption.Status) bool { return status.State == expected })
}

func waitForLine(client *livetest.Socket, isFinal bool) string {
	return livetest.WaitForEvent(client, realtime.EventCaptionLine, func(line realtime.CaptionLine) bool { return line.Final == isFinal }).Text
}
