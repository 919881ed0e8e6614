package live

import (
	"net/http"
	"strings"
	"time"

	"versicle/server/internal/apierror"
)

// StageMessageLifetime is how long a stage message shows unless it is cleared.
const StageMessageLifetime = time.Minute

func (t *transition) applyCommand(command Command, sessionID string) error {
	t.isOfflineReplay = command.OfflineSinceRev != nil
	history := &t.State.History
	if history.containsCommand(command.ID) {
		// The first attempt may have committed without running the song observers.
		t.hasMoved = isMoveWithinItem(t.Snapshot, command)
		return nil
	}
	if since := command.OfflineSinceRev; since != nil && history.hasOtherSessionMoved(sessionID, *since) {
		return apierror.New(http.StatusConflict, apierror.CodeSuperseded, "another session moved after offlineSinceRev %d", *since)
	}
	t.isChanged = true
	history.recordCommand(command.ID)
	if command.Move != nil || command.Blank != "" {
		history.recordMove(sessionID, t.Rev+1)
	}

	if command.Move != nil {
		t.State.FollowCodeVisible = false
		if err := t.moveTo(*command.Move); err != nil {
			return err
		}
	}
	if command.StageMessage != nil {
		t.setStageMessage(*command.StageMessage)
	}
	t.State.applySettings(command)
	if command.Timer != nil {
		return t.changeTimer(*command.Timer)
	}
	return nil
}

func (t *transition) setStageMessage(text string) {
	t.State.StageMessage = nilIfEmpty(strings.TrimSpace(text))
	t.State.StageMessageExpiresAt = time.Time{}
	if t.State.StageMessage != nil {
		t.State.StageMessageExpiresAt = t.now.Add(StageMessageLifetime)
	}
}

func (s *State) applySettings(command Command) {
	switch command.Blank {
	case BlankNone:
		s.Blanked = false
	case BlankClear, BlankBlack:
		s.Blanked, s.BlankMode = true, command.Blank
	}
	assignIfPresent(&s.AutoAdvance, command.AutoAdvance)
	assignIfPresent(&s.TranslationOn, command.TranslationOn)
	assignIfPresent(&s.CaptionsOn, command.CaptionsOn)
	assignIfPresent(&s.FollowCodeVisible, command.FollowCodeVisible)
	assignIfPresent(&s.SoundDisplayID, command.SoundDisplayID)
	if pad := command.Pad; pad != nil {
		assignIfPresent(&s.Pad.Playing, pad.Playing)
		assignIfPresent(&s.Pad.FadeSec, pad.FadeSec)
		assignIfPresent(&s.Pad.Volume, pad.Volume)
		if pad.DeviceID != nil {
			s.Pad.DeviceID = pad.DeviceID
		}
	}
}

func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
