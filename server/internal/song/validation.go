package song

import (
	"encoding/json"
	"fmt"
	"strings"

	"versicle/server/internal/apierror"
	"versicle/server/internal/httpapi"
)

const (
	maxSectionCount = 200
	maxSongBytes    = 100 << 10
)

// validate checks the rules that the JSON schema cannot express.
func (s *Song) validate() error {
	if err := httpapi.TrimRequired("title", &s.Title); err != nil {
		return err
	}
	if err := s.validateSize(); err != nil {
		return err
	}
	sectionIDs := map[string]bool{}
	for index, section := range s.Sections {
		if strings.TrimSpace(section.Text) == "" {
			return apierror.Validation(fmt.Sprintf("sections[%d].text", index), "section %q has blank text", section.ID)
		}
		if sectionIDs[section.ID] {
			return apierror.Validation(fmt.Sprintf("sections[%d].id", index), "duplicate section id %q", section.ID)
		}
		sectionIDs[section.ID] = true
	}
	return s.validateArrangements(sectionIDs)
}

func (s *Song) validateSize() error {
	if len(s.Sections) > maxSectionCount {
		return apierror.LimitExceeded("song has %d sections: maximum is %d", len(s.Sections), maxSectionCount)
	}
	encoded, err := json.Marshal(s.getContent())
	if err != nil {
		return err
	}
	if len(encoded) > maxSongBytes {
		return apierror.LimitExceeded("song has %d bytes: maximum is %d", len(encoded), maxSongBytes)
	}
	return nil
}

func (s *Song) validateArrangements(sectionIDs map[string]bool) error {
	arrangementIDs := map[string]bool{}
	hasDefault := false
	for index, arrangement := range s.Arrangements {
		field := fmt.Sprintf("arrangements[%d]", index)
		if arrangementIDs[arrangement.ID] {
			return apierror.Validation(field+".id", "duplicate arrangement id %q", arrangement.ID)
		}
		if hasDefault && arrangement.IsDefault {
			return apierror.Validation(field+".isDefault", "arrangement %q is a second default", arrangement.ID)
		}
		for _, sectionID := range arrangement.SectionIDs {
			if !sectionIDs[sectionID] {
				return apierror.Validation(field+".sectionIds", "section id %q is not in sections", sectionID)
			}
		}
		arrangementIDs[arrangement.ID] = true
		hasDefault = hasDefault || arrangement.IsDefault
	}
	return nil
}
