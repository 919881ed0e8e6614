package translation

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
)

const (
	pairRetryInterval   = 2 * time.Second
	pairRefreshInterval = 5 * time.Minute
)

var errUnsupportedPair = errors.New("engine does not support the language pair")

// pollPairs keeps the last known pairs through an outage, so that cached languages stay on offer.
func (s *Service) pollPairs(ctx context.Context) {
	for hasFailed := false; ; {
		interval := pairRefreshInterval
		pairs, err := s.Translator.ListPairs(ctx)
		if err == nil {
			s.pairs.Store(&pairs)
		} else {
			interval = pairRetryInterval
			if !hasFailed {
				s.Logger.Warn("translation engine is unreachable", "error", err)
			}
		}
		hasFailed = err != nil
		select {
		case <-ctx.Done():
			return
		case <-s.Clock.After(interval):
		}
	}
}

func (s *Service) listPairs() []Pair {
	if pairs := s.pairs.Load(); pairs != nil {
		return *pairs
	}
	return nil
}

func (s *Service) supportsPair(pair Pair) bool {
	return slices.Contains(s.listPairs(), pair)
}

func (s *Service) supportsTarget(language string) bool {
	return slices.ContainsFunc(s.listPairs(), func(pair Pair) bool { return pair.Target == language })
}

func (s *Service) callTranslator(ctx context.Context, pair Pair, line string) (string, error) {
	if !s.supportsPair(pair) {
		return "", errUnsupportedPair
	}
	text, err := s.Translator.TranslateLine(ctx, pair, line)
	if err != nil {
		return "", fmt.Errorf("translate from %s to %s: %w", pair.Source, pair.Target, err)
	}
	if text = strings.Join(strings.Fields(text), " "); text == "" {
		return "", errors.New("engine returned empty text")
	}
	return text, nil
}

// TranslateText translates text that must not be stored, such as a caption. It blocks, and returns
// text unchanged if there is no engine or the engine fails.
func (s *Service) TranslateText(ctx context.Context, pair Pair, text string) string {
	translated, err := s.callTranslator(ctx, newPair(pair.Source, pair.Target), text)
	if err != nil {
		s.Logger.Debug("text left untranslated", "error", err)
		return text
	}
	return translated
}
