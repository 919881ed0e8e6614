package caption

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/redis/go-redis/v9"

	"versicle/server/internal/apierror"
)

const (
	// leaseDuration ends the stream of a microphone that sends no audio.
	leaseDuration = 15 * time.Second
	// stoppedLease replaces a stream's id, so that its device stops instead of resuming.
	stoppedLease         = "stopped"
	stoppedLeaseDuration = time.Hour
)

// stream is one run of audio from one socket. A room's lease, a Redis key, holds the current stream's ID.
type stream struct {
	RoomID string `json:"roomId"`
	// ID has the form MICROPHONE_ID/UUID.
	ID string `json:"id"`
}

var releaseLeaseScript = redis.NewScript(`return redis.call("GET", KEYS[1]) == ARGV[1] and redis.call("DEL", KEYS[1]) or 0`)

func newSupersededError() error {
	return apierror.New(http.StatusConflict, apierror.CodeSuperseded, "another session stopped or replaced this microphone")
}

func (s *Service) getLeaseKey(roomID string) string {
	return s.RedisNamespace + ":caption-lease:" + roomID
}

// getAudioChannel names a pub/sub channel. Unlike a key, it cannot reach Redis's files on disk.
func (s *Service) getAudioChannel(current stream) string {
	return s.RedisNamespace + ":caption-audio:" + current.ID
}

// getLeaseHolder returns "" if the room has no lease.
func (s *Service) getLeaseHolder(ctx context.Context, roomID string) (string, error) {
	holder, err := s.Redis.Get(ctx, s.getLeaseKey(roomID)).Result()
	if errors.Is(err, redis.Nil) {
		return "", nil
	}
	return holder, err
}

func (s *Service) acquireLease(ctx context.Context, next stream, request Start) error {
	holder, err := s.getLeaseHolder(ctx, next.RoomID)
	if err != nil {
		return err
	}
	if request.IsResuming && holder != "" && !strings.HasPrefix(holder, request.MicrophoneID+"/") {
		return newSupersededError()
	}
	return s.Redis.Set(ctx, s.getLeaseKey(next.RoomID), next.ID, leaseDuration).Err()
}

func (s *Service) releaseLease(ctx context.Context, current stream) error {
	return releaseLeaseScript.Run(ctx, s.Redis, []string{s.getLeaseKey(current.RoomID)}, current.ID).Err()
}

// publishAudio renews the stream's lease, and reports whether a job received the frame.
func (s *Service) publishAudio(ctx context.Context, current stream, pcm []byte) (bool, error) {
	holder, err := s.getLeaseHolder(ctx, current.RoomID)
	switch {
	case err != nil:
		return false, err
	case holder == "":
		return false, apierror.NotFound("caption stream", current.ID)
	case holder != current.ID:
		return false, newSupersededError()
	}
	pipeline := s.Redis.Pipeline()
	pipeline.Expire(ctx, s.getLeaseKey(current.RoomID), leaseDuration)
	receiverCount := pipeline.Publish(ctx, s.getAudioChannel(current), pcm)
	_, err = pipeline.Exec(ctx)
	return receiverCount.Val() > 0, err
}
