package caption

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	heartbeatInterval = time.Second
	reconnectDelay    = time.Second
)

// transcription is the job of one stream.
type transcription struct {
	service *Service
	stream  stream
	audio   *audioBuffer
	lines   *lineSender
	// ended is closed when the stream loses its lease.
	ended chan struct{}
	state atomic.Value
}

// transcribeStream runs until the stream loses its lease, and reconnects to the recogniser meanwhile.
func (s *Service) transcribeStream(ctx context.Context, current stream) error {
	t := &transcription{service: s, stream: current, audio: newAudioBuffer(), lines: newLineSender(s, current.RoomID), ended: make(chan struct{})}
	if !t.holdsLease(ctx) {
		return nil
	}
	subscription := s.Redis.Subscribe(ctx, s.getAudioChannel(current))
	defer subscription.Close()
	if _, err := subscription.Receive(ctx); err != nil {
		return err
	}
	t.setState(StateConnecting)

	var group sync.WaitGroup
	group.Go(func() { t.receiveAudio(ctx, subscription.Channel()) })
	group.Go(func() { t.lines.runTranslations(ctx) })
	t.runRecognizer(ctx)
	t.lines.finishTranslations()
	group.Wait()
	return nil
}

func (t *transcription) holdsLease(ctx context.Context) bool {
	holder, err := t.service.getLeaseHolder(ctx, t.stream.RoomID)
	return err == nil && holder == t.stream.ID
}

// setState tells the operators about a new state, and reports whether it was new.
func (t *transcription) setState(state string) bool {
	isChanged := t.state.Swap(state) != state
	if isChanged {
		t.service.emitStatus(t.stream.RoomID, state)
	}
	return isChanged
}

func (t *transcription) receiveAudio(ctx context.Context, messages <-chan *redis.Message) {
	defer close(t.ended)
	heartbeats := time.Tick(heartbeatInterval)
	for {
		select {
		case message, isOpen := <-messages:
			if !isOpen {
				return
			}
			t.audio.appendAudio([]byte(message.Payload))
		case <-heartbeats:
			if !t.holdsLease(ctx) {
				return
			}
			state, _ := t.state.Load().(string)
			t.service.emitStatus(t.stream.RoomID, state)
		}
	}
}

func (t *transcription) runRecognizer(ctx context.Context) {
	for {
		err := t.recognizeUntilEnd(ctx)
		if err == nil {
			return
		}
		if t.holdsLease(ctx) && t.setState(StateReconnecting) {
			t.service.Logger.Warn("recogniser is unavailable", "roomId", t.stream.RoomID, "error", err)
		}
		select {
		case <-t.ended:
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// recognizeUntilEnd uses one connection to the recogniser. It returns nil when the stream has ended.
func (t *transcription) recognizeUntilEnd(ctx context.Context) error {
	engine, err := dialRecognizer(ctx, t.service.Config.EngineURL)
	if err != nil {
		return err
	}
	defer engine.Close()
	for isEnded := false; !isEnded; {
		var result hypothesis
		select {
		case <-t.audio.ready:
			if result, err = engine.recognizeAudio(t.audio.takeAudio()); err == nil {
				t.setState(StateListening)
			}
		case <-t.ended:
			isEnded = true
			result, err = engine.finishUtterance()
		}
		if err != nil {
			return err
		}
		t.lines.sendHypothesis(ctx, result)
	}
	return nil
}
