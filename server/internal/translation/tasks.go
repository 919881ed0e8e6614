package translation

import (
	"context"
	"errors"
	"fmt"
	"time"

	"versicle/server/internal/jobs"
	"versicle/server/internal/live"
	"versicle/server/internal/setlist"
)

const (
	slideTaskType   = "translation:slide"
	setlistTaskType = "translation:setlist"
	// A task's lifetime includes its time in the queue, so a stalled engine leaves no backlog.
	slideTaskLifetime   = 30 * time.Second
	setlistTaskLifetime = 10 * time.Minute
)

// The slide that people are reading has its own workers, so it never waits behind a setlist.
var (
	slideQueue   = jobs.Queue{Name: "translation", Concurrency: 4, PollInterval: 100 * time.Millisecond}
	setlistQueue = jobs.Queue{Name: "translation-setlist", Concurrency: 2, PollInterval: 250 * time.Millisecond}
)

type slideTask struct {
	RoomID  string
	OwnerID string
	Pair    Pair
	Lines   []string
}

type setlistTask struct {
	RoomID   string
	OwnerID  string
	Language string
}

func (s *Service) handleSlideTask(ctx context.Context, task slideTask) error {
	if _, err := s.translateLines(ctx, task.OwnerID, task.Pair, task.Lines); err != nil {
		// The error is not returned, because asynq would archive the task's lyrics in Redis.
		s.Logger.Warn("slide translation failed", "roomId", task.RoomID, "error", err)
	}
	s.Hub.RebroadcastRoom(task.RoomID)
	return nil
}

func (s *Service) handleSetlistTask(ctx context.Context, task setlistTask) error {
	ownerLanguage, err := s.loadOwnerLanguage(ctx, task.OwnerID)
	if err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	var entries []setlist.Item
	err = db.Where("room_id = ? AND kind IN ?", task.RoomID, []string{setlist.KindSong, setlist.KindText}).
		Order("position, id").Find(&entries).Error
	if err != nil {
		return fmt.Errorf("load setlist of room %q: %w", task.RoomID, err)
	}

	var failures []error
	for _, entry := range entries {
		item, err := live.LoadItem(db, entry)
		if err != nil {
			return err
		}
		pair := newPair(getSourceLanguage(item, ownerLanguage), task.Language)
		if !s.supportsPair(pair) {
			continue
		}
		if _, err := s.translateLines(ctx, task.OwnerID, pair, listUntranslatedLines(item, task.Language)); err != nil {
			if failures = append(failures, err); len(failures) == maxFailureCount {
				break
			}
		}
	}
	return errors.Join(failures...)
}

// listUntranslatedLines returns the lines of item that the church has not translated into language.
func listUntranslatedLines(item *live.Item, language string) []string {
	churchLines := getChurchTranslation(item, language)
	var lines []string
	for _, slide := range item.Slides {
		for _, line := range splitLines(slide.Text) {
			if churchLines[line] == "" {
				lines = append(lines, line)
			}
		}
	}
	return lines
}
