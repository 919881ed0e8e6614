// Package textslide stores readings, liturgy and notices.
package textslide

import (
	"strings"

	"versicle/server/internal/apierror"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/collection"
	"versicle/server/internal/httpapi"
)

// TextSlide is free text. Blank lines in Text separate its slides.
type TextSlide struct {
	changefeed.Meta
	Title          string `json:"title" maxLength:"200"`
	Text           string `json:"text" minLength:"1" maxLength:"100000"`
	Notes          string `json:"notes" maxLength:"5000"`
	AutoAdvanceSec *int   `json:"autoAdvanceSec" minimum:"1" maximum:"600"`
}

// GetCollection implements changefeed.Record.
func (*TextSlide) GetCollection() changefeed.Collection { return changefeed.TextSlides }

// Register adds the text slide operations.
func Register(dependencies collection.Dependencies) {
	collection.Register(dependencies, collection.Definition[TextSlide, *TextSlide]{
		Name: "TextSlide", Path: "/text-slides", PutAccess: httpapi.AccessVolunteer, Put: putTextSlide,
	})
}

func putTextSlide(tx *changefeed.Tx, slide, _ *TextSlide) (*TextSlide, error) {
	if strings.TrimSpace(slide.Text) == "" {
		return nil, apierror.Validation("text", "text must not be blank")
	}
	return slide, tx.Save(slide)
}
