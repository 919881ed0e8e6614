package translation

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"versicle/server/internal/apierror"
	"versicle/server/internal/database"
	"versicle/server/internal/httpapi"
	"versicle/server/internal/room"
	"versicle/server/internal/secret"
	"versicle/server/internal/song"
)

// LanguageList holds the BCP 47 tags that a follower can choose from.
type LanguageList struct {
	Languages []string `json:"languages"`
}

type languagesInput struct {
	FollowCode string `query:"followCode" required:"true" maxLength:"20"`
}

func (h *handlers) listLanguages(ctx context.Context, input *languagesInput) (*httpapi.Response[LanguageList], error) {
	code, clientIP := secret.NormalizeCode(input.FollowCode), httpapi.GetClientIP(ctx)
	if err := h.codeGuard.Check(clientIP, code); err != nil {
		return nil, err
	}
	// A whole congregation asks at the moment when translation is switched on.
	languages, err, _ := h.languageLookups.Do(code, func() (any, error) { return h.service.listRoomLanguages(ctx, code) })
	if err == nil || apierror.HasCode(err, apierror.CodeUnknown) {
		h.codeGuard.Record(clientIP, code, err == nil)
	}
	return httpapi.Respond(LanguageList{Languages: languages.([]string)}, err)
}

// listRoomLanguages returns the languages of the setlist's own translations and those that the engine reaches.
func (s *Service) listRoomLanguages(ctx context.Context, followCode string) ([]string, error) {
	db := s.DB.WithContext(ctx)
	followed, err := database.FindOne[room.Room](db.Where("follow_code = ?", followCode))
	if err != nil {
		return nil, fmt.Errorf("look up follow code: %w", err)
	}
	if followed == nil {
		return nil, apierror.UnknownCode()
	}
	ownerLanguage, err := s.loadOwnerLanguage(ctx, followed.OwnerID)
	if err != nil {
		return nil, err
	}
	var songs []song.Song
	err = db.Select("language", "translations").
		Where("owner_id = ? AND id IN (SELECT ref_id FROM setlist_items WHERE room_id = ?)", followed.OwnerID, followed.ID).
		Find(&songs).Error
	if err != nil {
		return nil, fmt.Errorf("load songs of room %q: %w", followed.ID, err)
	}

	languages := s.listTargets(ownerLanguage)
	for _, record := range songs {
		languages = append(languages, s.listTargets(cmp.Or(record.Language, ownerLanguage))...)
		for _, translation := range record.Translations {
			if len(translation.Lines) > 0 {
				languages = append(languages, translation.Language)
			}
		}
	}
	slices.Sort(languages)
	return slices.Compact(languages), nil
}

func (s *Service) listTargets(sourceLanguage string) []string {
	targets := []string{}
	for _, pair := range s.listPairs() {
		if pair == newPair(sourceLanguage, pair.Target) {
			targets = append(targets, pair.Target)
		}
	}
	return targets
}
