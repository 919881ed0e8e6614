package pdftext

import (
	"regexp"
	"slices"
	"strings"
)

// A paragraph break exceeds both distances between baselines.
const (
	minParagraphSpacingEm    = 1.65
	minParagraphSpacingRatio = 1.4
)

// A line that is this much larger than the next is a title, and so a paragraph of its own.
const minTitleSizeRatio = 1.4

var pageNumberPattern = regexp.MustCompile(`(?i)^[-–( ]*(page |p\. ?)?\d{1,2}( ?(of|/) ?\d+)?[-–) ]*$`)

// formatPages returns the text of pages, with a blank line between paragraphs, columns and pages.
func formatPages(pages [][]span) string {
	var paragraphs []string
	var title span
	for pageIndex, page := range pages {
		rows := groupRows(page)
		if len(rows) == 0 {
			continue
		}
		if firstLine := mergeRows(rows[0])[0]; pageIndex == 0 {
			title = firstLine
		} else if isRunningHeader(firstLine, title) {
			rows = rows[1:]
		}
		if last := len(rows) - 1; last >= 0 && pageNumberPattern.MatchString(mergeRows(rows[last])[0].text) {
			rows = rows[:last]
		}
		for _, column := range splitColumns(slices.Concat(rows...)) {
			paragraphs = append(paragraphs, splitParagraphs(mergeRows(removeSideDiagrams(column)))...)
		}
	}
	return strings.Join(paragraphs, "\n\n")
}

// isRunningHeader reports whether line is a page number, the title again, or both.
func isRunningHeader(line, title span) bool {
	remainder := strings.TrimPrefix(line.text, title.text)
	return (remainder == "" && line.fontSize == title.fontSize) || pageNumberPattern.MatchString(remainder)
}

func splitParagraphs(lines []span) []string {
	lineSpacing := estimateLineSpacing(lines)
	var paragraphs []string
	for index, line := range lines {
		followsTitle := index == 1 && lines[0].fontSize >= minTitleSizeRatio*line.fontSize
		if index == 0 || followsTitle || isParagraphBreak(lines[index-1], line, lineSpacing) {
			paragraphs = append(paragraphs, line.text)
		} else {
			paragraphs[len(paragraphs)-1] += "\n" + line.text
		}
	}
	return paragraphs
}

func isParagraphBreak(previous, line span, lineSpacing float64) bool {
	spacing := line.baseline - previous.baseline
	return spacing > minParagraphSpacingEm*max(previous.fontSize, line.fontSize) &&
		spacing > minParagraphSpacingRatio*lineSpacing
}

// estimateLineSpacing returns the lower tercile, which paragraph breaks are too few to reach.
func estimateLineSpacing(lines []span) float64 {
	if len(lines) < 2 {
		return 0
	}
	spacings := make([]float64, len(lines)-1)
	for index := range spacings {
		spacings[index] = lines[index+1].baseline - lines[index].baseline
	}
	slices.Sort(spacings)
	return spacings[(len(spacings)-1)/3]
}
