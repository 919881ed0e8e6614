package caption

import (
	"context"
	"sync"
	"time"

	"versicle/server/internal/display"
	"versicle/server/internal/live"
	"versicle/server/internal/realtime"
)

const (
	audienceTimeout        = 2 * time.Second
	translationTimeout     = 3 * time.Second
	maxPendingTranslations = 4
)

type translationRequest struct {
	line      realtime.CaptionLine
	languages []string
}

// lineSender sends a room's caption lines. Translations have their own goroutine, so they delay nobody else.
type lineSender struct {
	service      *Service
	roomID       string
	previous     hypothesis
	translations chan translationRequest
}

func newLineSender(service *Service, roomID string) *lineSender {
	return &lineSender{service: service, roomID: roomID, translations: make(chan translationRequest, maxPendingTranslations)}
}

func (l *lineSender) sendHypothesis(ctx context.Context, result hypothesis) {
	// An empty final result withdraws the interim words but must not erase the last sentence.
	result.isFinal = result.isFinal && result.text != ""
	if result == l.previous {
		return
	}
	l.previous = result
	if result.isFinal {
		l.previous = hypothesis{}
	}
	line := realtime.CaptionLine{RoomID: l.roomID, Text: result.text, Final: result.isFinal, At: l.service.Hub.Clock.Now().UTC().Truncate(time.Millisecond)}
	if err := l.sendToAudience(ctx, line); err != nil {
		l.service.Logger.Warn("caption line reached operators only", "roomId", l.roomID, "error", err)
	}
	l.emitLine(live.RoleOperator, "", line)
}

// sendToAudience reads the room's switches for every line, so no word follows switching captions off.
func (l *lineSender) sendToAudience(ctx context.Context, line realtime.CaptionLine) error {
	ctx, cancel := context.WithTimeout(ctx, audienceTimeout)
	defer cancel()
	snapshot, err := l.service.Hub.Engine.LoadSnapshot(ctx, l.roomID)
	if err != nil || !snapshot.State.CaptionsOn {
		return err
	}
	for _, role := range []string{live.RoleFollower, live.RoleMain, live.RoleStage, live.RoleStream} {
		l.emitLine(role, "", line)
	}

	presence, err := display.LoadPresence(l.service.Hub.DB.WithContext(ctx), l.roomID)
	if err != nil {
		return err
	}
	request := translationRequest{line: line}
	for language := range presence.FollowerLanguages {
		if !snapshot.State.TranslationOn || language == l.service.Config.Language {
			l.emitLine(live.RoleFollower, language, line)
		} else if line.Final {
			request.languages = append(request.languages, language)
		}
	}
	// Only this goroutine sends, so the length check cannot race with another sender.
	if len(request.languages) > 0 && len(l.translations) < maxPendingTranslations {
		l.translations <- request
	}
	return nil
}

// runTranslations translates final lines in order, until finishTranslations is called.
func (l *lineSender) runTranslations(ctx context.Context) {
	for request := range l.translations {
		lineContext, cancel := context.WithTimeout(ctx, translationTimeout)
		var group sync.WaitGroup
		for _, language := range request.languages {
			group.Go(func() {
				line := request.line
				line.Text = l.service.TranslateText(lineContext, language, line.Text)
				l.emitLine(live.RoleFollower, language, line)
			})
		}
		group.Wait()
		cancel()
	}
}

func (l *lineSender) finishTranslations() { close(l.translations) }

func (l *lineSender) emitLine(role, language string, line realtime.CaptionLine) {
	l.service.Hub.EmitEvent(realtime.Emission{RoomID: l.roomID, Role: role, Language: language, Event: realtime.EventCaptionLine, Payload: line})
}
