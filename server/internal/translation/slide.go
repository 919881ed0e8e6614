package translation

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"versicle/server/internal/live"
	"versicle/server/internal/song"
)

// Values of live.TranslatedLine.Origin.
const (
	originChurch   = "church"
	originMachine  = "machine"
	originOriginal = "original"
)

const defaultSourceLanguage = "en"

// translateSlide implements live.TranslateFunc.
func (s *Service) translateSlide(snapshot *live.Snapshot, language string) *live.SlideTranslation {
	ownerID, item := snapshot.Scene.Room.OwnerID, snapshot.Scene.Item
	ownerLanguage, _ := s.ownerLanguages.Get(ownerID)
	pair := newPair(getSourceLanguage(item, ownerLanguage), language)
	churchLines := getChurchTranslation(item, language)

	translation := &live.SlideTranslation{Language: language}
	var missingLines []string
	for _, line := range splitLines(snapshot.GetSlide().Text) {
		translated := live.TranslatedLine{Text: line, Origin: originOriginal}
		if text := churchLines[line]; text != "" {
			translated = live.TranslatedLine{Text: text, Origin: originChurch}
		} else if text, isCached := s.lines.Get(newLineKey(ownerID, pair, line)); isCached {
			translated = live.TranslatedLine{Text: text, Origin: originMachine}
		} else if pair.Source != pair.Target {
			missingLines = append(missingLines, line)
		}
		translation.Lines = append(translation.Lines, translated)
	}

	if len(missingLines) > 0 {
		s.requestSlide(snapshot, language, missingLines)
	}
	s.requestSetlist(snapshot, language)
	return translation
}

func splitLines(text string) []string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = strings.TrimSpace(line)
	}
	return lines
}

// getChurchTranslation returns the church's own translation of item, keyed by source line.
func getChurchTranslation(item *live.Item, language string) map[string]string {
	churchLines := map[string]string{}
	if item.Song == nil {
		return churchLines
	}
	for _, translation := range item.Song.Translations {
		if translation.Language == language {
			for _, line := range translation.Lines {
				churchLines[strings.TrimSpace(line.Source)] = strings.TrimSpace(line.Text)
			}
		}
	}
	return churchLines
}

func getSourceLanguage(item *live.Item, ownerLanguage string) string {
	if item.Song == nil {
		return ownerLanguage
	}
	return cmp.Or(item.Song.Language, ownerLanguage)
}

// loadOwnerLanguage returns the language of most of an owner's songs. Text slides are read as that language.
func (s *Service) loadOwnerLanguage(ctx context.Context, ownerID string) (string, error) {
	var language string
	err := s.DB.WithContext(ctx).Model(&song.Song{}).Where("owner_id = ? AND language <> ''", ownerID).
		Select("language").Group("language").Order("count(*) DESC, language").Limit(1).Scan(&language).Error
	if err != nil {
		return "", fmt.Errorf("load language of owner %q: %w", ownerID, err)
	}
	language = cmp.Or(language, defaultSourceLanguage)
	s.ownerLanguages.Add(ownerID, language)
	return language, nil
}
