package song_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"versicle/server/internal/apierror"
	"versicle/server/internal/apptest"
	"versicle/server/internal/song"
)

func TestPutSong_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	guest := apptest.Start(t).CreateGuest()
	for expectedField, invalidate := range map[string]func(*song.Song){
		"title":                      func(s *song.Song) { s.Title = " " },
		"key":                        func(s *song.Song) { s.Key = "H" },
		"sections":                   func(s *song.Song) { s.Sections = []song.Section{} },
		"sections[0].text":           func(s *song.Song) { s.Sections[0].Text = "\n \n" },
		"sections[0].type":           func(s *song.Song) { s.Sections[0].Type = "refrain" },
		"sections[0].autoAdvanceSec": func(s *song.Song) { s.Sections[0].AutoAdvanceSec = new(601) },
		"sections[1].id":             func(s *song.Song) { s.Sections = slices.Repeat(s.Sections, 2) },
		"translations":               func(s *song.Song) { s.Translations = nil },
		"arrangements[0].sectionIds": func(s *song.Song) { s.Arrangements[0].SectionIDs = []string{"missing"} },
		"arrangements[1].id":         func(s *song.Song) { s.Arrangements = slices.Repeat(s.Arrangements, 2) },
		"arrangements[1].isDefault": func(s *song.Song) {
			s.Arrangements = append(s.Arrangements, song.Arrangement{ID: "a2", SectionIDs: []string{"s1"}, IsDefault: true})
		},
	} {
		record := apptest.NewSong("Amazing Grace", "Amazing grace")
		invalidate(record)

		guest.PutRecord(record).RequireInvalidField(expectedField)
	}
}

func TestPutSong_AllowsAtMost200Sections(t *testing.T) {
	t.Parallel()
	guest, texts := apptest.Start(t).CreateGuest(), slices.Repeat([]string{"Alleluia"}, 201)

	guest.PutRecord(apptest.NewSong("Long", texts[:200]...)).RequireStatus(http.StatusOK)
	guest.PutRecord(apptest.NewSong("Long", texts...)).RequireError(http.StatusRequestEntityTooLarge, apierror.CodeLimitExceeded)
}

func TestPutSong_RejectsMoreThan100Kilobytes(t *testing.T) {
	t.Parallel()
	apptest.Start(t).CreateGuest().PutRecord(apptest.NewSong("Long", strings.Repeat("a", 100<<10))).
		RequireError(http.StatusRequestEntityTooLarge, apierror.CodeLimitExceeded)
}
