package slides

import (
	"slices"
	"strings"
)

// occurrence is one reference to a section in an arrangement. All slides of a
// text slide form one occurrence.
type occurrence struct {
	firstSlideIndex int
	texts           []string
}

// RemapSlideIndex returns the index in after of the slide at slideIndex in
// before, or of the nearest slide if an edit removed it. It returns 0 if after
// is empty.
func RemapSlideIndex(before, after []Slide, slideIndex int) int {
	lastIndex := max(len(after)-1, 0)
	if slideIndex >= len(before) {
		return min(slideIndex, lastIndex)
	}
	slide := before[slideIndex]
	sources, sourceIDs := groupOccurrences(before)
	targets, targetIDs := groupOccurrences(after)
	sourceIndex := slices.IndexFunc(sources, func(source occurrence) bool {
		return slideIndex < source.firstSlideIndex+len(source.texts)
	})

	changed := findChangedRange(sourceIDs, targetIDs)
	targetIndex, isFound := changed.mapUnchangedIndex(sourceIndex)
	sameSection := findIndexes(targetIDs, func(sectionID string) bool { return sectionID == slide.SectionID })
	if !isFound && len(sameSection) > 0 {
		targetIndex, isFound = sameSection[min(slide.OccurrenceIndex, len(sameSection)-1)], true
	}
	if isFound {
		target := targets[targetIndex]
		return target.firstSlideIndex + remapTextIndex(sources[sourceIndex].texts, target.texts, slide.SectionSlideIndex)
	}

	// Replacing a song by an import changes every section id but may keep the text.
	if sameText := findIndexes(after, func(other Slide) bool { return other.Text == slide.Text }); len(sameText) > 0 {
		return findNearestIndex(sameText, slideIndex)
	}
	if nearest := max(changed.start, min(sourceIndex, changed.afterEnd-1)); nearest < len(targets) {
		return targets[nearest].firstSlideIndex
	}
	return lastIndex
}

// remapTextIndex remaps index between two versions of one section's slide texts.
func remapTextIndex(before, after []string, index int) int {
	if len(before) == len(after) {
		return index
	}
	changed := findChangedRange(before, after)
	if unchangedIndex, ok := changed.mapUnchangedIndex(index); ok {
		return unchangedIndex
	}
	if changed.start == changed.afterEnd {
		return min(changed.start, len(after)-1)
	}
	scores := scoreCandidates(before[index], after[changed.start:changed.afterEnd])
	bestScore := slices.Max(scores)
	bestOffsets := findIndexes(scores, func(score float64) bool { return score == bestScore })
	return changed.start + findNearestIndex(bestOffsets, index-changed.start)
}

// scoreCandidates scores 3 for equal text, 2 for containing its first line, and
// otherwise the fraction of its words that the candidate keeps.
func scoreCandidates(text string, candidates []string) []float64 {
	firstLine, _, _ := strings.Cut(text, "\n")
	words := collectWords(text)
	scores := make([]float64, len(candidates))
	for index, candidate := range candidates {
		switch {
		case candidate == text:
			scores[index] = 3
		case slices.Contains(strings.Split(candidate, "\n"), firstLine):
			scores[index] = 2
		default:
			for word := range collectWords(candidate) {
				if words[word] {
					scores[index]++
				}
			}
			scores[index] /= float64(len(words))
		}
	}
	return scores
}

func collectWords(text string) map[string]bool {
	words := map[string]bool{}
	for word := range strings.FieldsFuncSeq(text, func(character rune) bool { return character == ' ' || character == '\n' }) {
		words[word] = true
	}
	return words
}

func groupOccurrences(slides []Slide) (occurrences []occurrence, sectionIDs []string) {
	for index, slide := range slides {
		if slide.SectionSlideIndex == 0 {
			occurrences = append(occurrences, occurrence{firstSlideIndex: index})
			sectionIDs = append(sectionIDs, slide.SectionID)
		}
		last := &occurrences[len(occurrences)-1]
		last.texts = append(last.texts, slide.Text)
	}
	return occurrences, sectionIDs
}
