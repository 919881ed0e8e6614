package caption

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"golang.org/x/time/rate"

	"versicle/server/internal/apierror"
	"versicle/server/internal/realtime"
	"versicle/server/internal/socketio"
)

const (
	maxFrameBytes = 16_000
	// eventTimeout is short because a socket's events are handled in order: a slide waits behind audio.
	eventTimeout = time.Second
	// workerTimeout is how long audio may go unreceived before the stream's job counts as lost.
	workerTimeout     = 10 * time.Second
	maxStreamDuration = 4 * time.Hour
	maxStartBurst     = 5
)

var (
	startDecoder = socketio.NewDecoder[Start]()
	audioDecoder = socketio.NewDecoder[Audio]()
)

// microphone handles the caption events of one operator's socket.
type microphone struct {
	service      *Service
	startLimiter *rate.Limiter

	mutex sync.Mutex
	// stream has an empty ID while the socket is not streaming.
	stream         stream
	lastDeliveryAt time.Time
}

func (s *Service) handleOperator(operator realtime.Operator) {
	m := &microphone{service: s, startLimiter: rate.NewLimiter(1, maxStartBurst), stream: stream{RoomID: operator.RoomID}}
	for event, handle := range map[string]func(context.Context, any) error{
		EventStart: m.startStream, EventAudio: m.forwardAudio, EventStop: m.stopRoom, "disconnect": m.releaseStream,
	} {
		socketio.HandleEvent(operator.Socket, event, func(payload any) any { return m.runHandler(handle, payload) })
	}
}

func (m *microphone) runHandler(handle func(context.Context, any) error, payload any) realtime.CommandAck {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	ctx, cancel := context.WithTimeout(context.Background(), eventTimeout)
	defer cancel()
	err := handle(ctx, payload)
	apiError, isAPIError := errors.AsType[*apierror.Error](err)
	if err != nil && !isAPIError {
		m.service.Logger.Warn("caption event failed", "roomId", m.stream.RoomID, "error", err)
		apiError = apierror.Unavailable("Redis")
	}
	return realtime.CommandAck{Error: apiError}
}

func (m *microphone) startStream(ctx context.Context, payload any) error {
	request, err := startDecoder.Decode(payload)
	switch {
	case err != nil:
		return err
	case !m.service.isConfigured():
		return apierror.New(http.StatusNotImplemented, apierror.CodeNotConfigured, "CAPTION_URL is not set")
	case !m.startLimiter.Allow():
		return apierror.RateLimited()
	}
	next := stream{RoomID: m.stream.RoomID, ID: request.MicrophoneID + "/" + uuid.NewString()}
	if err := m.service.acquireLease(ctx, next, request); err != nil {
		return err
	}
	if _, err := m.service.Jobs.Enqueue(ctx, taskType, next, asynq.MaxRetry(0), asynq.Timeout(maxStreamDuration)); err != nil {
		return err
	}
	m.stream, m.lastDeliveryAt = next, m.service.Hub.Clock.Now()
	return nil
}

func (m *microphone) forwardAudio(ctx context.Context, payload any) error {
	if m.stream.ID == "" {
		return apierror.NotFound("caption stream of room", m.stream.RoomID)
	}
	audio, err := audioDecoder.Decode(payload)
	if err != nil {
		return err
	}
	if byteCount := len(audio.PCM); byteCount == 0 || byteCount%2 != 0 || byteCount > maxFrameBytes {
		return apierror.Validation("pcm", "pcm has %d bytes: expected an even count from 2 to %d", byteCount, maxFrameBytes)
	}
	if err := m.deliverFrame(ctx, audio.PCM); err != nil {
		// Frames that are already queued then fail at once, instead of each waiting for Redis.
		m.stream.ID = ""
		return err
	}
	return nil
}

func (m *microphone) deliverFrame(ctx context.Context, pcm []byte) error {
	isDelivered, err := m.service.publishAudio(ctx, m.stream, pcm)
	clock := m.service.Hub.Clock
	if isDelivered {
		m.lastDeliveryAt = clock.Now()
	}
	if err == nil && clock.Since(m.lastDeliveryAt) > workerTimeout {
		return apierror.Unavailable("caption worker")
	}
	return err
}

// stopRoom stops the room's microphone, whichever device it is.
func (m *microphone) stopRoom(ctx context.Context, _ any) error {
	m.stream.ID = ""
	if err := m.service.Redis.Set(ctx, m.service.getLeaseKey(m.stream.RoomID), stoppedLease, stoppedLeaseDuration).Err(); err != nil {
		return err
	}
	m.service.emitStatus(m.stream.RoomID, StateStopped)
	return nil
}

func (m *microphone) releaseStream(ctx context.Context, _ any) error {
	if m.stream.ID == "" {
		return nil
	}
	return m.service.releaseLease(ctx, m.stream)
}
