package live

import (
	"time"

	"versicle/server/internal/style"
	"versicle/server/internal/timer"
)

// The roles for which the server builds an Update.
const (
	RoleOperator = "operator"
	RoleMain     = "main"
	RoleStage    = "stage"
	RoleStream   = "stream"
	RoleFollower = "follower"
)

// Update is the payload of live:update: the live state and everything that one role draws.
type Update struct {
	Rev int64 `json:"rev" doc:"Clients ignore a lower rev, except in the first update of a connection."`
	SharedState
	Role         string            `json:"role" enum:"operator,main,stage,stream,follower"`
	RoomName     string            `json:"roomName"`
	ServerTime   time.Time         `json:"serverTime"`
	Slide        *Slide            `json:"slide"`
	StageMessage *string           `json:"stageMessage" doc:"Always null for main, stream and followers."`
	Copyright    *CopyrightNotice  `json:"copyright,omitempty" doc:"On the first slide shown of a song and on its last."`
	Translation  *SlideTranslation `json:"translation,omitempty"`
	ScreenFields
	StageFields
}

// SchemaName is the type's name in the OpenAPI file.
func (Update) SchemaName() string { return "LiveUpdate" }

// ScreenFields is the part of an Update that followers do not get.
type ScreenFields struct {
	TimeZone          string       `json:"timeZone,omitempty"`
	Style             *style.Style `json:"style,omitempty" doc:"Absent while the role has the default style. Operators get the main style."`
	BackgroundMedia   *Media       `json:"backgroundMedia,omitempty"`
	ItemSlideTexts    []string     `json:"itemSlideTexts,omitempty" doc:"Every slide of the live item, to size it as a whole."`
	PreloadMediaURL   string       `json:"preloadMediaUrl,omitempty"`
	SlideStartedAt    time.Time    `json:"slideStartedAt,omitzero"`
	FollowCodeVisible bool         `json:"followCodeVisible,omitempty"`
	FollowCode        string       `json:"followCode,omitempty" doc:"Only while followCodeVisible."`
	FollowURL         string       `json:"followUrl,omitempty" doc:"Only while followCodeVisible."`
	PlaysSound        bool         `json:"playsSound,omitempty" doc:"Whether this display plays the sound of videos."`
	SoundDisplayID    string       `json:"soundDisplayId,omitempty" doc:"Operators only."`
}

// StageFields is the part of an Update that only the stage and operators get.
type StageFields struct {
	NextSlide     *Slide    `json:"nextSlide,omitempty"`
	AutoAdvanceAt time.Time `json:"autoAdvanceAt,omitzero"`
}

// Slide is the content of one slide.
type Slide struct {
	ItemID      string       `json:"itemId"`
	Kind        string       `json:"kind" enum:"song,text,image,video,timer"`
	Title       string       `json:"title"`
	Text        string       `json:"text"`
	Label       string       `json:"label"`
	SectionType string       `json:"sectionType,omitempty" enum:"verse,chorus,bridge,preChorus,tag,intro,outro,other"`
	Key         string       `json:"key,omitempty"`
	Language    string       `json:"language,omitempty"`
	SlideIndex  int          `json:"slideIndex"`
	SlideCount  int          `json:"slideCount"`
	Notes       string       `json:"notes,omitempty" doc:"Stage and operators only."`
	Media       *Media       `json:"media,omitempty" doc:"Absent until the file is uploaded."`
	Timer       *timer.Timer `json:"timer,omitempty"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Slide) SchemaName() string { return "LiveSlide" }

// Media is an uploaded image or video.
type Media struct {
	Kind string `json:"kind" enum:"image,video"`
	URL  string `json:"url" doc:"Signed, root-relative and stable between updates."`
	Fit  string `json:"fit" enum:"contain,cover"`
}

// SchemaName is the type's name in the OpenAPI file.
func (Media) SchemaName() string { return "LiveMedia" }

// CopyrightNotice credits a song as a CCLI licence requires.
type CopyrightNotice struct {
	Title         string `json:"title"`
	Author        string `json:"author"`
	Copyright     string `json:"copyright"`
	LicenceNumber string `json:"licenceNumber" doc:"The church's licence number; on the stream, its streaming licence number."`
}

// SlideTranslation has one line per line of the slide's text.
type SlideTranslation struct {
	Language string           `json:"language"`
	Lines    []TranslatedLine `json:"lines"`
}

// TranslatedLine is one line in the target language, or the original if it has no translation.
type TranslatedLine struct {
	Text   string `json:"text"`
	Origin string `json:"origin" enum:"church,machine,original"`
}
