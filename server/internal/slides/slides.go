// Package slides holds the rules that turn songs and text into slides. The
// clients implement the same rules in TypeScript; both run testdata/cases.json.
package slides

import (
	"slices"
	"strings"
	"unicode"

	"versicle/server/internal/song"
	"versicle/server/internal/textslide"
)

// An arrangement multiplies a song's size, so the expansion stops at
// maxExpandedBytes. A real song stays below a tenth of it.
const (
	maxExpandedBytes   = 1 << 20
	slideOverheadBytes = 200
)

// Slide is one screen of a setlist item.
type Slide struct {
	Text        string `json:"text,omitempty"`
	Label       string `json:"label,omitempty"`
	SectionType string `json:"sectionType,omitempty"`
	SectionID   string `json:"sectionId,omitempty"`
	// OccurrenceIndex is the number of earlier references to the section in the arrangement.
	OccurrenceIndex int `json:"occurrenceIndex,omitempty"`
	// SectionSlideIndex is the index of the slide within its section or text slide.
	SectionSlideIndex int    `json:"sectionSlideIndex,omitempty"`
	Notes             string `json:"notes,omitempty"`
	AutoAdvanceSec    *int   `json:"autoAdvanceSec,omitempty"`
}

var lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// SplitText splits text at blank lines and trims every line.
func SplitText(text string) []string {
	texts := []string{}
	var lines []string
	for line := range strings.SplitSeq(lineBreakNormalizer.Replace(text)+"\n", "\n") {
		if line = strings.TrimFunc(line, isJavaScriptSpace); line != "" {
			lines = append(lines, line)
		} else if len(lines) > 0 {
			texts = append(texts, strings.Join(lines, "\n"))
			lines = nil
		}
	}
	return texts
}

// isJavaScriptSpace matches String.prototype.trim, so that server and clients
// agree on which lines are blank.
func isJavaScriptSpace(character rune) bool {
	return character == '\ufeff' || (character != '\u0085' && unicode.IsSpace(character))
}

// BuildSongSlides returns the slides of the arrangement with arrangementID, or
// else of the default arrangement, or else of the sections in stored order.
func BuildSongSlides(source *song.Song, arrangementID *string) []Slide {
	return buildSectionSlides(expandArrangement(source, arrangementID))
}

// BuildTextSlides returns the slides of a reading or notice, labelled with its title.
func BuildTextSlides(source *textslide.TextSlide) []Slide {
	return buildSectionSlides([]song.Section{{
		Label: source.Title, Text: source.Text, Notes: source.Notes, AutoAdvanceSec: source.AutoAdvanceSec,
	}})
}

func buildSectionSlides(sections []song.Section) []Slide {
	var result []Slide
	occurrenceCounts := map[string]int{}
	byteCount := 0
	for _, section := range sections {
		for index, text := range SplitText(section.Text) {
			byteCount += len(text) + len(section.Notes) + slideOverheadBytes
			if byteCount > maxExpandedBytes {
				return result
			}
			result = append(result, Slide{
				Text:              text,
				Label:             section.Label,
				SectionType:       section.Type,
				SectionID:         section.ID,
				OccurrenceIndex:   occurrenceCounts[section.ID],
				SectionSlideIndex: index,
				Notes:             section.Notes,
				AutoAdvanceSec:    section.AutoAdvanceSec,
			})
		}
		occurrenceCounts[section.ID]++
	}
	return result
}

func expandArrangement(source *song.Song, arrangementID *string) []song.Section {
	index := slices.IndexFunc(source.Arrangements, func(candidate song.Arrangement) bool {
		return arrangementID != nil && candidate.ID == *arrangementID
	})
	if index < 0 {
		index = slices.IndexFunc(source.Arrangements, func(candidate song.Arrangement) bool { return candidate.IsDefault })
	}
	if index < 0 {
		return source.Sections
	}

	sectionsByID := make(map[string]song.Section, len(source.Sections))
	for _, section := range source.Sections {
		sectionsByID[section.ID] = section
	}
	var sections []song.Section
	for _, sectionID := range source.Arrangements[index].SectionIDs {
		if section, ok := sectionsByID[sectionID]; ok {
			sections = append(sections, section)
		}
	}
	if len(sections) == 0 {
		return source.Sections
	}
	return sections
}
