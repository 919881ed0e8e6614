package translation

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"versicle/server/internal/live"
)

const (
	// minRequestInterval makes a congregation's identical requests one, and paces retries after a failure.
	minRequestInterval = 10 * time.Second
	requestTimeout     = 5 * time.Second
	requestWorkerCount = 2
)

// submitRequest never blocks, because a broadcasting room calls it. A dropped request is repeated
// by the next slide that lacks a line.
func (s *Service) submitRequest(key string, request func(context.Context) error) {
	if s.Translator == nil || s.requestLimiter.Consume(key) != nil {
		return
	}
	select {
	case s.requests <- request:
	default:
	}
}

func (s *Service) serveRequests(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case request := <-s.requests:
			requestCtx, cancel := context.WithTimeout(ctx, requestTimeout)
			if err := request(requestCtx); err != nil {
				s.Logger.Warn("translation request failed", "error", err)
			}
			cancel()
		}
	}
}

func (s *Service) requestSlide(snapshot *live.Snapshot, language string, lines []string) {
	key := fmt.Sprintf("slide:%s:%s:%d", snapshot.RoomID, language, snapshot.Rev)
	s.submitRequest(key, func(ctx context.Context) error { return s.loadSlide(ctx, snapshot, language, lines) })
}

// loadSlide reads cached lines itself, so that they are served while Redis is down, and enqueues the others.
func (s *Service) loadSlide(ctx context.Context, snapshot *live.Snapshot, language string, lines []string) error {
	ownerID := snapshot.Scene.Room.OwnerID
	ownerLanguage, err := s.loadOwnerLanguage(ctx, ownerID)
	if err != nil {
		return err
	}
	pair := newPair(getSourceLanguage(snapshot.Scene.Item, ownerLanguage), language)
	task := slideTask{RoomID: snapshot.RoomID, OwnerID: ownerID, Pair: pair}
	for _, line := range lines {
		text, err := s.loadCachedLine(ctx, newLineKey(ownerID, pair, line))
		if err != nil {
			return err
		}
		if text == "" {
			task.Lines = append(task.Lines, line)
		}
	}
	if len(task.Lines) < len(lines) {
		s.Hub.RebroadcastRoom(snapshot.RoomID)
	}
	if len(task.Lines) == 0 || !s.supportsPair(pair) {
		return nil
	}
	_, err = s.Jobs.Enqueue(ctx, slideTaskType, task, asynq.MaxRetry(0), asynq.Deadline(time.Now().Add(slideTaskLifetime)))
	return err
}

// requestSetlist runs again for each live item, which covers songs added or edited during a service.
func (s *Service) requestSetlist(snapshot *live.Snapshot, language string) {
	if !snapshot.State.TranslationOn || !s.supportsTarget(language) {
		return
	}
	key := fmt.Sprintf("setlist:%s:%s:", snapshot.RoomID, language)
	if item := snapshot.Scene.Item; item != nil {
		key += item.ID
	}
	task := setlistTask{RoomID: snapshot.RoomID, OwnerID: snapshot.Scene.Room.OwnerID, Language: language}
	s.submitRequest(key, func(ctx context.Context) error {
		_, err := s.Jobs.Enqueue(ctx, setlistTaskType, task, asynq.MaxRetry(0), asynq.Deadline(time.Now().Add(setlistTaskLifetime)))
		return err
	})
}
