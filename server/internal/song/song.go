// Package song stores songs and resolves concurrent edits.
package song

import (
	"slices"
	"time"

	"versicle/server/internal/changefeed"
)

// Song is a library entry with its lyrics.
type Song struct {
	changefeed.Meta
	Title        string        `json:"title" minLength:"1" maxLength:"200"`
	Author       string        `json:"author" maxLength:"500"`
	Key          string        `json:"key" pattern:"^([A-G][#b]?m?)?$" doc:"Empty, or a key such as C, F#, Bb or Am."`
	CCLINumber   *string       `json:"ccliNumber" maxLength:"20" gorm:"column:ccli_number"`
	Copyright    string        `json:"copyright" maxLength:"1000"`
	Language     string        `json:"language" maxLength:"35" doc:"BCP 47 tag, or empty if unknown."`
	Sections     []Section     `json:"sections" minItems:"1" gorm:"serializer:json"`
	Arrangements []Arrangement `json:"arrangements" maxItems:"50" gorm:"serializer:json"`
	Translations []Translation `json:"translations" maxItems:"50" gorm:"serializer:json"`
	Version      int64         `json:"version" minimum:"0" maximum:"9007199254740991" doc:"In a PUT, the version that the edit is based on; 0 for a new song."`
	UpdatedAt    time.Time     `json:"updatedAt" gorm:"autoUpdateTime:false" doc:"Set by the server."`

	// AncestorTimes identifies earlier versions, because version numbers repeat after a backup is restored.
	AncestorTimes []time.Time `json:"ancestorTimes,omitempty" gorm:"serializer:json" doc:"Set by the server: the updatedAt of the last 50 versions that this one descends from."`
}

// Section is a labelled part of a song. Blank lines in Text separate its slides.
type Section struct {
	ID             string `json:"id" minLength:"1" maxLength:"80"`
	Type           string `json:"type" enum:"verse,chorus,bridge,preChorus,tag,intro,outro,other"`
	Label          string `json:"label" maxLength:"200"`
	Text           string `json:"text" minLength:"1"`
	Notes          string `json:"notes" maxLength:"5000"`
	AutoAdvanceSec *int   `json:"autoAdvanceSec" minimum:"1" maximum:"600"`
}

// Arrangement is an order of sections, which may repeat.
type Arrangement struct {
	ID         string   `json:"id" minLength:"1" maxLength:"80"`
	Name       string   `json:"name" maxLength:"200"`
	SectionIDs []string `json:"sectionIds" maxItems:"1000"`
	IsDefault  bool     `json:"isDefault"`
}

// Translation is the church's own wording of a song in one language.
type Translation struct {
	Language string            `json:"language" minLength:"1" maxLength:"35"`
	Lines    []TranslationLine `json:"lines"`
}

// TranslationLine pairs a line of the lyrics with its translation.
type TranslationLine struct {
	Source string `json:"source"`
	Text   string `json:"text"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Translation) SchemaName() string { return "SongTranslation" }

// SchemaName is the type's name in the OpenAPI file.
func (TranslationLine) SchemaName() string { return "SongTranslationLine" }

// GetCollection implements changefeed.Record.
func (*Song) GetCollection() changefeed.Collection { return changefeed.Songs }

// HasArrangement reports whether the song has an arrangement with the given id.
func (s *Song) HasArrangement(id string) bool {
	return slices.ContainsFunc(s.Arrangements, func(arrangement Arrangement) bool { return arrangement.ID == id })
}
