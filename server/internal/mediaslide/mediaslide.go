// Package mediaslide stores image and video slides. Package media stores their files.
package mediaslide

import (
	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
)

// Values of MediaSlide.Kind.
const (
	KindImage = "image"
	KindVideo = "video"
)

// MediaSlide is an image or a video in the library.
type MediaSlide struct {
	changefeed.Meta
	Kind           string `json:"kind" enum:"image,video"`
	Title          string `json:"title" maxLength:"200"`
	StoragePath    string `json:"storagePath" doc:"Set by the server; empty until the file is uploaded."`
	Fit            string `json:"fit" enum:"contain,cover"`
	Notes          string `json:"notes" maxLength:"5000"`
	AutoAdvanceSec *int   `json:"autoAdvanceSec" minimum:"1" maximum:"600"`
}

// GetCollection implements changefeed.Record.
func (*MediaSlide) GetCollection() changefeed.Collection { return changefeed.MediaSlides }

// Register adds the media slide operations.
func Register(dependencies collection.Dependencies) {
	collection.Register(dependencies, collection.Definition[MediaSlide, *MediaSlide]{
		Name: "MediaSlide", Path: "/media-slides", PutAccess: httpapi.AccessVolunteer, Put: putMediaSlide,
	})
}

func putMediaSlide(tx *changefeed.Tx, slide, stored *MediaSlide) (*MediaSlide, error) {
	slide.StoragePath = ""
	if stored != nil && stored.StoragePath != "" {
		// Both fields describe the stored file, so only an upload changes them.
		slide.StoragePath, slide.Kind = stored.StoragePath, stored.Kind
	}
	return slide, tx.Save(slide)
}
