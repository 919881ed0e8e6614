package slides

import "slices"

// Position identifies a slide in a setlist.
type Position struct {
	ItemID     string
	SlideIndex int
}

// ItemSlideCount is the length of one setlist item.
type ItemSlideCount struct {
	ItemID     string
	SlideCount int
}

// Anchor identifies a slide of an item. The section fields take precedence over
// SlideIndex, because they stay valid when an edit shifts the indexes.
type Anchor struct {
	SlideIndex        int    `json:"slideIndex" minimum:"0"`
	SectionID         string `json:"sectionId,omitempty" maxLength:"80"`
	OccurrenceIndex   int    `json:"occurrenceIndex,omitempty" minimum:"0"`
	SectionSlideIndex int    `json:"sectionSlideIndex,omitempty" minimum:"0"`
}

// FindNextPosition returns the position one slide after position. It returns
// false at the end of items.
func FindNextPosition(items []ItemSlideCount, position Position) (Position, bool) {
	itemIndex := slices.IndexFunc(items, func(item ItemSlideCount) bool {
		return item.ItemID == position.ItemID && item.SlideCount > 0
	})
	if itemIndex < 0 {
		return Position{}, false
	}
	if position.SlideIndex+1 < items[itemIndex].SlideCount {
		return Position{ItemID: position.ItemID, SlideIndex: position.SlideIndex + 1}, true
	}
	for _, item := range items[itemIndex+1:] {
		if item.SlideCount > 0 {
			return Position{ItemID: item.ItemID}, true
		}
	}
	return Position{}, false
}

// ResolveSlideIndex returns the index in slides that anchor refers to, clamping
// its occurrence and section indexes. It returns false if there is no such slide.
func ResolveSlideIndex(slides []Slide, anchor Anchor) (int, bool) {
	if anchor.SectionID == "" {
		return anchor.SlideIndex, anchor.SlideIndex >= 0 && anchor.SlideIndex < len(slides)
	}
	for index, slide := range slices.Backward(slides) {
		if slide.SectionID == anchor.SectionID &&
			slide.OccurrenceIndex <= anchor.OccurrenceIndex &&
			slide.SectionSlideIndex <= anchor.SectionSlideIndex {
			return index, true
		}
	}
	return 0, false
}
