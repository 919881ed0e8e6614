package live

import (
	"fmt"

	"gorm.io/gorm"

	"versicle/server/internal/mediaslide"
	"versicle/server/internal/setlist"
	"versicle/server/internal/slides"
	"versicle/server/internal/song"
	"versicle/server/internal/textslide"
	"versicle/server/internal/timer"
)

// Item is a setlist item with the content of the record that it references.
type Item struct {
	ID    string `json:"id"`
	RefID string `json:"refId"`
	// Kind is a value of Slide.Kind.
	Kind       string                 `json:"kind"`
	Title      string                 `json:"title"`
	Song       *SongDetails           `json:"song,omitempty"`
	Media      *mediaslide.MediaSlide `json:"media,omitempty"`
	Timer      *timer.Timer           `json:"timer,omitempty"`
	Slides     []slides.Slide         `json:"slides"`
	SlideCount int                    `json:"slideCount"`
}

// SongDetails holds a song's fields other than its title and lyrics.
type SongDetails struct {
	Author     string  `json:"author,omitempty"`
	Copyright  string  `json:"copyright,omitempty"`
	CCLINumber *string `json:"ccliNumber,omitempty"`
	// Key is the item's key override, or else the song's key.
	Key          string             `json:"key,omitempty"`
	Language     string             `json:"language,omitempty"`
	Translations []song.Translation `json:"translations,omitempty"`
}

// LoadItem reads the record that entry references and builds its slides.
func LoadItem(db *gorm.DB, entry setlist.Item) (*Item, error) {
	item := &Item{ID: entry.ID, RefID: entry.RefID, Kind: entry.Kind}
	query := db.Where("id = ? AND owner_id = ?", entry.RefID, entry.OwnerID)
	var err error
	switch entry.Kind {
	case setlist.KindSong:
		err = item.loadSong(query, entry)
	case setlist.KindText:
		err = item.loadText(query)
	case setlist.KindMedia:
		err = item.loadMedia(query)
	case setlist.KindTimer:
		err = item.loadTimer(query)
	}
	if err != nil {
		return nil, fmt.Errorf("load %s %q: %w", entry.Kind, entry.RefID, err)
	}
	item.SlideCount = len(item.Slides)
	return item, nil
}

func (i *Item) loadSong(query *gorm.DB, entry setlist.Item) error {
	var record song.Song
	if err := query.Take(&record).Error; err != nil {
		return err
	}
	if entry.KeyOverride != nil {
		record.Key = *entry.KeyOverride
	}
	i.Title, i.Slides = record.Title, slides.BuildSongSlides(&record, entry.ArrangementID)
	i.Song = &SongDetails{
		Author: record.Author, Copyright: record.Copyright, CCLINumber: record.CCLINumber,
		Key: record.Key, Language: record.Language, Translations: record.Translations,
	}
	return nil
}

func (i *Item) loadText(query *gorm.DB) error {
	var record textslide.TextSlide
	if err := query.Take(&record).Error; err != nil {
		return err
	}
	i.Title, i.Slides = record.Title, slides.BuildTextSlides(&record)
	return nil
}

func (i *Item) loadMedia(query *gorm.DB) error {
	if err := query.Take(&i.Media).Error; err != nil {
		return err
	}
	i.Kind, i.Title = i.Media.Kind, i.Media.Title
	i.Slides = []slides.Slide{{Label: i.Title, Notes: i.Media.Notes, AutoAdvanceSec: i.Media.AutoAdvanceSec}}
	return nil
}

func (i *Item) loadTimer(query *gorm.DB) error {
	if err := query.Take(&i.Timer).Error; err != nil {
		return err
	}
	i.Title, i.Slides = i.Timer.Label, []slides.Slide{{Label: i.Timer.Label}}
	return nil
}
