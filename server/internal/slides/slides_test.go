package slides_test

import (
	_ "embed"
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/slides"
	"versicle/server/internal/song"
)

//go:embed testdata/cases.json
var casesJSON []byte

// runCases runs each case of a group in cases.json as a subtest.
func runCases[Case any](t *testing.T, group string, run func(*testing.T, Case)) {
	t.Helper()
	var groups map[string][]json.RawMessage
	require.NoError(t, json.Unmarshal(casesJSON, &groups))
	require.NotEmpty(t, groups[group])
	for _, encoded := range groups[group] {
		var header struct{ Name string }
		var testCase Case
		require.NoError(t, json.Unmarshal(encoded, &header))
		require.NoError(t, json.Unmarshal(encoded, &testCase))
		t.Run(header.Name, func(t *testing.T) { run(t, testCase) })
	}
}

type caseSong struct {
	Order []string
	Texts map[string]string
}

func (c caseSong) buildSlides() []slides.Slide {
	source := song.Song{Arrangements: []song.Arrangement{{SectionIDs: c.Order, IsDefault: true}}}
	for id, text := range c.Texts {
		source.Sections = append(source.Sections, song.Section{ID: id, Text: text})
	}
	return slides.BuildSongSlides(&source, nil)
}

func toOptional[Value any](value Value, isPresent bool) *Value {
	if !isPresent {
		return nil
	}
	return &value
}

func TestSplitText(t *testing.T) {
	type splitCase struct {
		Text     string
		Expected []string
	}
	runCases(t, "split", func(t *testing.T, c splitCase) {
		assert.Equal(t, c.Expected, slides.SplitText(c.Text))
	})
}

func TestBuildSongSlides(t *testing.T) {
	type expandCase struct {
		Song          song.Song
		ArrangementID *string
		Expected      []slides.Slide
	}
	runCases(t, "expand", func(t *testing.T, c expandCase) {
		actual := slides.BuildSongSlides(&c.Song, c.ArrangementID)
		for index := range actual {
			actual[index].Label, actual[index].SectionType = "", ""
		}
		assert.Equal(t, c.Expected, actual)
	})
}

func TestBuildSongSlides_BoundsTheExpansion(t *testing.T) {
	source := caseSong{Order: slices.Repeat([]string{"v"}, 200), Texts: map[string]string{"v": strings.Repeat("A\n\n", 30_000)}}

	assert.Less(t, len(source.buildSlides()), 10_000)
}

func TestFindNextPosition(t *testing.T) {
	var cases struct {
		Adjacent []struct {
			Name               string
			Items              []slides.ItemSlideCount
			Position, Expected *slides.Position
			Direction          int
		}
	}
	require.NoError(t, json.Unmarshal(casesJSON, &cases))
	require.NotEmpty(t, cases.Adjacent)
	for _, c := range cases.Adjacent {
		// The server only advances, and only from a live slide.
		if c.Direction == 1 && c.Position != nil {
			assert.Equal(t, c.Expected, toOptional(slides.FindNextPosition(c.Items, *c.Position)), c.Name)
		}
	}
}

func TestResolveSlideIndex(t *testing.T) {
	type resolveCase struct {
		Song     caseSong
		Move     slides.Anchor
		Expected *int
	}
	runCases(t, "resolve", func(t *testing.T, c resolveCase) {
		assert.Equal(t, c.Expected, toOptional(slides.ResolveSlideIndex(c.Song.buildSlides(), c.Move)))
	})
}

func TestRemapSlideIndex(t *testing.T) {
	type remapCase struct {
		Before, After        caseSong
		SlideIndex, Expected int
	}
	runCases(t, "remap", func(t *testing.T, c remapCase) {
		assert.Equal(t, c.Expected, slides.RemapSlideIndex(c.Before.buildSlides(), c.After.buildSlides(), c.SlideIndex))
	})
}
