package slides

import "slices"

// changedRange holds the half-open index ranges that remain after removing the
// common prefix and suffix of two lists.
type changedRange struct {
	start, beforeEnd, afterEnd int
}

func findChangedRange(before, after []string) changedRange {
	start, beforeEnd, afterEnd := 0, len(before), len(after)
	for start < beforeEnd && start < afterEnd && before[start] == after[start] {
		start++
	}
	for start < beforeEnd && start < afterEnd && before[beforeEnd-1] == after[afterEnd-1] {
		beforeEnd--
		afterEnd--
	}
	return changedRange{start: start, beforeEnd: beforeEnd, afterEnd: afterEnd}
}

// mapUnchangedIndex returns the new index of an element outside the range, and
// false for an element inside it.
func (r changedRange) mapUnchangedIndex(index int) (int, bool) {
	if index < r.start {
		return index, true
	}
	return index + r.afterEnd - r.beforeEnd, index >= r.beforeEnd
}

func findIndexes[Value any](values []Value, matches func(Value) bool) []int {
	var indexes []int
	for index, value := range values {
		if matches(value) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// findNearestIndex returns the element of indexes closest to origin; the first
// one wins a tie.
func findNearestIndex(indexes []int, origin int) int {
	return slices.MinFunc(indexes, func(first, second int) int {
		return max(first-origin, origin-first) - max(second-origin, origin-second)
	})
}
