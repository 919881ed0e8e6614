package caption

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/gorilla/websocket"
)

const (
	recognizerTimeout = 15 * time.Second
	maxReplyBytes     = 256 << 10
	configMessage     = `{"config":{"sample_rate":16000}}`
	// vosk-server compares this message as a string, spaces included.
	endMessage = `{"eof" : 1}`
)

// hypothesis is the recogniser's text for the current utterance.
type hypothesis struct {
	text    string
	isFinal bool
}

// recognizer is a connection that speaks the vosk-server protocol: each frame gets one reply.
type recognizer struct{ *websocket.Conn }

func dialRecognizer(ctx context.Context, engineURL string) (recognizer, error) {
	dialer := websocket.Dialer{HandshakeTimeout: recognizerTimeout}
	//nolint:bodyclose // The library documents that the handshake's body needs no closing.
	connection, _, err := dialer.DialContext(ctx, engineURL, nil)
	if err != nil {
		return recognizer{}, fmt.Errorf("connect to CAPTION_URL: %w", err)
	}
	connection.SetReadLimit(maxReplyBytes)
	if err := connection.WriteMessage(websocket.TextMessage, []byte(configMessage)); err != nil {
		return recognizer{}, errors.Join(err, connection.Close())
	}
	return recognizer{connection}, nil
}

func (r recognizer) recognizeAudio(pcm []byte) (hypothesis, error) {
	return r.exchangeMessage(websocket.BinaryMessage, pcm)
}

func (r recognizer) finishUtterance() (hypothesis, error) {
	return r.exchangeMessage(websocket.TextMessage, []byte(endMessage))
}

func (r recognizer) exchangeMessage(messageType int, message []byte) (hypothesis, error) {
	deadline := time.Now().Add(recognizerTimeout)
	if err := errors.Join(r.SetWriteDeadline(deadline), r.SetReadDeadline(deadline), r.WriteMessage(messageType, message)); err != nil {
		return hypothesis{}, fmt.Errorf("send to recogniser: %w", err)
	}
	var reply struct {
		Partial string  `json:"partial"`
		Text    *string `json:"text"`
	}
	if err := r.ReadJSON(&reply); err != nil {
		return hypothesis{}, fmt.Errorf("read from recogniser: %w", err)
	}
	if reply.Text != nil {
		return hypothesis{text: strings.TrimSpace(*reply.Text), isFinal: true}, nil
	}
	return hypothesis{text: strings.TrimSpace(reply.Partial)}, nil
}
