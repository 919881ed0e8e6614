package pdftext

import (
	"maps"
	"math"
	"slices"
)

const (
	minGutterWidthPt   = 6
	minColumnLineCount = 2
	maxDiagramWidthEm  = 4
	minDiagramMarginEm = 2
)

// splitColumns returns the page's blocks of single-column text in reading order.
func splitColumns(spans []span) [][]span {
	rows := groupRows(spans)
	for _, edge := range findColumnEdges(spans) {
		// Rows that cross the gutter, such as the title and the footer, delimit bands of the page.
		startIndex := 0
		for endIndex := range len(rows) + 1 {
			if endIndex < len(rows) && !crossesGutter(rows[endIndex], edge) {
				continue
			}
			left, right := partitionAtEdge(slices.Concat(rows[startIndex:endIndex]...), edge)
			if countLyricLines(left) >= minColumnLineCount && countLyricLines(right) >= minColumnLineCount {
				return slices.Concat(
					splitColumns(slices.Concat(rows[:startIndex]...)),
					splitColumns(left),
					splitColumns(right),
					splitColumns(slices.Concat(rows[endIndex:]...)),
				)
			}
			startIndex = endIndex + 1
		}
	}
	return [][]span{spans}
}

// findColumnEdges returns, from left to right, each x at which a lyric line and other spans start.
func findColumnEdges(spans []span) []float64 {
	spansByEdge := map[float64][]span{}
	for _, current := range spans {
		edge := math.Floor(current.left)
		spansByEdge[edge] = append(spansByEdge[edge], current)
	}
	maps.DeleteFunc(spansByEdge, func(_ float64, aligned []span) bool {
		return len(aligned) < minColumnLineCount || countLyricLines(aligned) == 0
	})
	return slices.Sorted(maps.Keys(spansByEdge))
}

func crossesGutter(row []span, edge float64) bool {
	gutter := edge - minGutterWidthPt
	return slices.ContainsFunc(row, func(s span) bool { return s.isLyricWidth() && s.left < gutter && s.right > gutter })
}

// partitionAtEdge assigns a label that is outdented into the gutter to the right column.
func partitionAtEdge(spans []span, edge float64) (left, right []span) {
	for _, current := range spans {
		if current.right > edge {
			right = append(right, current)
		} else {
			left = append(left, current)
		}
	}
	return left, right
}

func countLyricLines(spans []span) int {
	count := 0
	for _, current := range spans {
		if current.isLyricWidth() {
			count++
		}
	}
	return count
}

// removeSideDiagrams drops the captions of chord diagrams that stand to the right of all lyrics.
// They would otherwise join the lyric lines that share their baselines.
func removeSideDiagrams(spans []span) []span {
	textRight := math.Inf(-1)
	for _, current := range spans {
		if current.right-current.left > maxDiagramWidthEm*current.fontSize {
			textRight = max(textRight, current.right)
		}
	}
	if countLyricLines(spans) == 0 {
		return spans
	}
	return slices.DeleteFunc(spans, func(s span) bool { return s.left > textRight+minDiagramMarginEm*s.fontSize })
}
