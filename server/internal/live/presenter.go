package live

import (
	"github.com/jonboulle/clockwork"

	"versicle/server/internal/mediaslide"
	"versicle/server/internal/mediaurl"
)

// TranslateFunc returns the live slide of snapshot in language, or nil. It is called while a room is
// broadcasting, so it must neither block nor call back into the hub on the same goroutine.
type TranslateFunc func(snapshot *Snapshot, language string) *SlideTranslation

// Presenter builds the payload that each role may see.
type Presenter struct {
	Clock     clockwork.Clock
	Signer    mediaurl.Signer
	PublicURL string
	// Translate is optional. It is called only while translation is on and the live slide has text.
	Translate TranslateFunc
}

// BuildUpdate returns role's view of snapshot. followerLanguage is "" except for a follower who chose one.
func (p *Presenter) BuildUpdate(snapshot *Snapshot, role, followerLanguage string) *Update {
	state, scene := &snapshot.State, &snapshot.Scene
	update := &Update{
		Rev:         snapshot.Rev,
		SharedState: state.SharedState,
		Role:        role,
		RoomName:    scene.Room.Name,
		ServerTime:  getWireTime(p.Clock),
		Slide:       p.buildSlide(scene.Item, state.SlideIndex, role),
		Copyright:   buildCopyrightNotice(snapshot, role),
	}
	if role != RoleFollower {
		update.ScreenFields = p.buildScreenFields(snapshot, role)
	}
	if isPrivateRole(role) {
		update.StageMessage = state.StageMessage
		update.StageFields = StageFields{NextSlide: p.buildNextSlide(snapshot, role), AutoAdvanceAt: state.AutoAdvanceAt}
	}

	language := followerLanguage
	if update.Style != nil && update.Style.SecondLanguage != nil {
		language = *update.Style.SecondLanguage
	}
	if p.Translate != nil && state.TranslationOn && language != "" && update.Slide != nil && update.Slide.Text != "" {
		update.Translation = p.Translate(snapshot, language)
	}
	return update
}

// isPrivateRole reports whether role is hidden from the congregation, and so gets notes and stage messages.
func isPrivateRole(role string) bool {
	return role == RoleStage || role == RoleOperator
}

func (p *Presenter) buildScreenFields(snapshot *Snapshot, role string) ScreenFields {
	state, scene := &snapshot.State, &snapshot.Scene
	fields := ScreenFields{TimeZone: scene.Room.TimeZone, SlideStartedAt: state.SlideStartedAt}
	roleStyle := scene.Styles[role]
	if role == RoleOperator {
		roleStyle, fields.SoundDisplayID = scene.Styles[RoleMain], state.SoundDisplayID
	}
	fields.Style, fields.BackgroundMedia = roleStyle.Style, p.buildMedia(roleStyle.Background)
	if scene.Item != nil {
		for _, slide := range scene.Item.Slides {
			fields.ItemSlideTexts = append(fields.ItemSlideTexts, slide.Text)
		}
	}
	if scene.NextItem != nil {
		if media := p.buildMedia(scene.NextItem.Media); media != nil {
			fields.PreloadMediaURL = media.URL
		}
	}
	if state.FollowCodeVisible {
		fields.FollowCodeVisible = true
		fields.FollowCode, fields.FollowURL = scene.Room.FollowCode, p.PublicURL+"/f/"+scene.Room.FollowCode
	}
	return fields
}

func (p *Presenter) buildNextSlide(snapshot *Snapshot, role string) *Slide {
	if item, nextIndex := snapshot.Scene.Item, snapshot.State.SlideIndex+1; item != nil && nextIndex < item.SlideCount {
		return p.buildSlide(item, nextIndex, role)
	}
	return p.buildSlide(snapshot.Scene.NextItem, 0, role)
}

func (p *Presenter) buildSlide(item *Item, slideIndex int, role string) *Slide {
	if item == nil {
		return nil
	}
	source := item.Slides[slideIndex]
	slide := &Slide{
		ItemID: item.ID, Kind: item.Kind, Title: item.Title, Text: source.Text, Label: source.Label,
		SectionType: source.SectionType, SlideIndex: slideIndex, SlideCount: item.SlideCount, Timer: item.Timer,
	}
	if item.Song != nil {
		slide.Key, slide.Language = item.Song.Key, item.Song.Language
	}
	if isPrivateRole(role) {
		slide.Notes = source.Notes
	}
	// A congregation that downloaded a video would saturate the building's network.
	if role != RoleFollower || item.Kind != mediaslide.KindVideo {
		slide.Media = p.buildMedia(item.Media)
	}
	return slide
}

func (p *Presenter) buildMedia(record *mediaslide.MediaSlide) *Media {
	if record == nil || record.StoragePath == "" {
		return nil
	}
	return &Media{Kind: record.Kind, URL: p.Signer.SignURL(record.StoragePath), Fit: record.Fit}
}

func buildCopyrightNotice(snapshot *Snapshot, role string) *CopyrightNotice {
	item, state, room := snapshot.Scene.Item, &snapshot.State, &snapshot.Scene.Room
	if item == nil || item.Song == nil || role == RoleStage {
		return nil
	}
	isFirstShown := state.FirstShownSlideIndex != nil && *state.FirstShownSlideIndex == state.SlideIndex
	if !isFirstShown && state.SlideIndex != item.SlideCount-1 {
		return nil
	}
	notice := &CopyrightNotice{Title: item.Title, Author: item.Song.Author, Copyright: item.Song.Copyright, LicenceNumber: room.LicenceNumber}
	if role == RoleStream {
		notice.LicenceNumber = room.StreamingLicenceNumber
	}
	return notice
}
