package translation

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm/clause"

	"versicle/server/internal/database"
	"versicle/server/internal/events"
	"versicle/server/internal/secret"
)

// After this many failures in one batch, the engine is taken to be down.
const maxFailureCount = 3

// linesTranslated fills the memory of every instance, because a room's readers can be on any of them.
var linesTranslated = events.Topic[[]cachedLine]{Name: "lines-translated"}

type lineKey struct {
	OwnerID        string
	SourceLanguage string
	TargetLanguage string
	SourceHash     string
}

func newLineKey(ownerID string, pair Pair, line string) lineKey {
	return lineKey{OwnerID: ownerID, SourceLanguage: pair.Source, TargetLanguage: pair.Target, SourceHash: secret.Hash(line)}
}

type cachedLine struct {
	Key  lineKey `gorm:"embedded"`
	Text string
}

// TableName implements GORM's Tabler.
func (cachedLine) TableName() string { return "translated_lines" }

func (s *Service) storeInMemory(lines []cachedLine) {
	for _, line := range lines {
		s.lines.Add(line.Key, line.Text)
	}
}

// loadCachedLine returns the text in memory, else the text in PostgreSQL, else "".
func (s *Service) loadCachedLine(ctx context.Context, key lineKey) (string, error) {
	if text, isInMemory := s.lines.Get(key); isInMemory {
		return text, nil
	}
	stored, err := database.FindOne[cachedLine](s.DB.WithContext(ctx).Where(
		"owner_id = ? AND source_language = ? AND target_language = ? AND source_hash = ?",
		key.OwnerID, key.SourceLanguage, key.TargetLanguage, key.SourceHash))
	if err != nil || stored == nil {
		return "", err
	}
	s.lines.Add(key, stored.Text)
	return stored.Text, nil
}

// translateLine calls the engine unless line is cached. Concurrent callers on all instances share one call.
func (s *Service) translateLine(ctx context.Context, key lineKey, line string) (string, error) {
	result, err, _ := s.lineLookups.Do(fmt.Sprint(key), func() (any, error) {
		if text, err := s.loadCachedLine(ctx, key); err != nil || text != "" {
			return text, err
		}
		return s.translateUncachedLine(ctx, key, line)
	})
	return result.(string), err
}

func (s *Service) translateUncachedLine(ctx context.Context, key lineKey, line string) (string, error) {
	unlock, err := s.lockLine(ctx, key)
	if err != nil {
		return "", err
	}
	defer unlock()
	// The lock's previous holder may have stored the line.
	text, err := s.loadCachedLine(ctx, key)
	if err != nil || text != "" {
		return text, err
	}
	if text, err = s.callTranslator(ctx, Pair{Source: key.SourceLanguage, Target: key.TargetLanguage}, line); err != nil {
		return "", err
	}
	return text, s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&cachedLine{Key: key, Text: text}).Error
}

// translateLines returns one text per line, with "" for each line that failed.
func (s *Service) translateLines(ctx context.Context, ownerID string, pair Pair, lines []string) ([]string, error) {
	texts := make([]string, len(lines))
	var translated []cachedLine
	var failures []error
	for index, line := range lines {
		key := newLineKey(ownerID, pair, line)
		text, err := s.translateLine(ctx, key, line)
		if err != nil {
			if failures = append(failures, err); len(failures) == maxFailureCount {
				break
			}
			continue
		}
		texts[index] = text
		translated = append(translated, cachedLine{Key: key, Text: text})
	}
	if len(translated) > 0 {
		events.Publish(s.Events, linesTranslated, translated)
	}
	return texts, errors.Join(failures...)
}
