package pdftext

import (
	"cmp"
	"math"
	"slices"
	"strings"
)

// Distances in ems, so that they hold at any font size.
const (
	minWordGapEm        = 0.17
	maxSpanGapEm        = 0.9
	maxBaselineDriftEm  = 0.15
	maxSuperscriptEm    = 0.5
	minLyricLineWidthEm = 7
)

// span is contiguous text on one baseline. Coordinates are points, and baseline grows downwards.
type span struct {
	text        string
	left, right float64
	baseline    float64
	fontSize    float64
}

// isLyricWidth distinguishes a line of words from a chord, a label or a part of a diagram.
func (s span) isLyricWidth() bool {
	return s.right-s.left >= minLyricLineWidthEm*s.fontSize
}

func (s span) measureGap(other span) float64 {
	return max(other.left-s.right, s.left-other.right)
}

func (s span) appendSpan(next span, hasSpace bool) span {
	if hasSpace || s.measureGap(next) > minWordGapEm*s.fontSize {
		s.text += " "
	}
	s.text += next.text
	s.left, s.right = min(s.left, next.left), max(s.right, next.right)
	if next.fontSize > s.fontSize {
		s.baseline, s.fontSize = next.baseline, next.fontSize
	}
	return s
}

// mergeNeighbours joins consecutive glyphs on a baseline. Content order keeps
// right-to-left text in logical order.
func mergeNeighbours(glyphs []span) []span {
	var spans []span
	hasSpace := false
	for _, glyph := range glyphs {
		if strings.TrimSpace(glyph.text) == "" {
			hasSpace = true
			continue
		}
		if last := len(spans) - 1; last >= 0 && isAdjacent(spans[last], glyph) {
			spans[last] = spans[last].appendSpan(glyph, hasSpace)
		} else {
			spans = append(spans, glyph)
		}
		hasSpace = false
	}
	return spans
}

func isAdjacent(previous, glyph span) bool {
	return math.Abs(glyph.baseline-previous.baseline) <= maxBaselineDriftEm*previous.fontSize &&
		previous.measureGap(glyph) <= maxSpanGapEm*previous.fontSize
}

// groupRows returns the spans of each baseline, from top to bottom and from left to right.
// A raised chord extension belongs to the row of its chord.
func groupRows(spans []span) [][]span {
	sorted := slices.Clone(spans)
	slices.SortStableFunc(sorted, func(a, b span) int { return cmp.Compare(a.baseline, b.baseline) })

	var rows [][]span
	for _, current := range sorted {
		last := len(rows) - 1
		if last >= 0 && current.baseline-rows[last][0].baseline <= maxSuperscriptEm*current.fontSize {
			rows[last] = append(rows[last], current)
		} else {
			rows = append(rows, []span{current})
		}
	}
	for _, row := range rows {
		slices.SortStableFunc(row, func(a, b span) int { return cmp.Compare(a.left, b.left) })
	}
	return rows
}

// buildSpans merges twice, because a chart's content alternates between chords and the words
// under them, so neighbours on the page are not always neighbours in content order.
func buildSpans(glyphs []span) []span {
	return mergeNeighbours(slices.Concat(groupRows(mergeNeighbours(glyphs))...))
}

// mergeRows returns one span per row. A label in the left margin gets a line of its own.
func mergeRows(spans []span) []span {
	lyricsLeft := math.Inf(1)
	for _, current := range spans {
		if current.isLyricWidth() {
			lyricsLeft = min(lyricsLeft, current.left)
		}
	}

	var lines []span
	for _, row := range groupRows(spans) {
		line := row[0]
		for index, next := range row[1:] {
			if isMarginLabel := index == 0 && math.Abs(next.left-lyricsLeft) < 1; isMarginLabel {
				next.text = line.text + "\n" + next.text
				line = next
			} else {
				line = line.appendSpan(next, false)
			}
		}
		lines = append(lines, line)
	}
	return lines
}
