// Package caption turns an operator's microphone audio into caption lines. The instance that holds
// the socket publishes the audio through Redis, and a job on any instance feeds it to the recogniser.
package caption

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"github.com/redis/go-redis/v9"

	"versicle/server/internal/httpapi"
	"versicle/server/internal/jobs"
	"versicle/server/internal/live"
	"versicle/server/internal/realtime"
)

const taskType = "caption:transcribe"

// Config holds the package's settings. Captions are unavailable while EngineURL is empty.
type Config struct {
	EngineURL  string `env:"CAPTION_URL"`
	Language   string `env:"CAPTION_LANGUAGE" envDefault:"en"`
	MaxStreams int    `env:"CAPTION_MAX_STREAMS" envDefault:"8"`
}

// Validate reports a setting with which no stream could work.
func (c Config) Validate() error {
	if c.MaxStreams < 1 {
		return fmt.Errorf("CAPTION_MAX_STREAMS is %d: minimum is 1", c.MaxStreams)
	}
	parsed, err := url.Parse(c.EngineURL)
	if c.EngineURL != "" && (err != nil || (parsed.Scheme != "ws" && parsed.Scheme != "wss")) {
		return errors.New("CAPTION_URL is malformed: expected ws://host:2700")
	}
	return nil
}

// Service holds what captions need from the rest of the server.
type Service struct {
	Config         Config
	Hub            *realtime.Hub
	Jobs           *jobs.Runner
	Logger         *slog.Logger
	Redis          *redis.Client
	RedisNamespace string
	// TranslateText returns text unchanged if it cannot be translated.
	TranslateText func(ctx context.Context, targetLanguage, text string) string
}

// Register adds the caption operation, socket events and job.
func (s *Service) Register(api *httpapi.API) {
	httpapi.Register(api, httpapi.Operation{
		ID: "getCaptionEngine", Method: http.MethodGet, Path: "/caption-engine",
		Summary: "Report whether this server has a speech recogniser", Access: httpapi.AccessVolunteer,
	}, func(context.Context, *httpapi.Empty) (*httpapi.Response[Engine], error) {
		return httpapi.Respond(Engine{IsConfigured: s.isConfigured()}, nil)
	})
	httpapi.DescribeSocketEvent[Start](api, EventStart)
	httpapi.DescribeSocketEvent[Audio](api, EventAudio)
	httpapi.DescribeSocketEvent[Status](api, EventStatus)
	s.Hub.ObserveOperators(s.handleOperator)
	if s.isConfigured() {
		queue := jobs.Queue{Name: "captions", Concurrency: s.Config.MaxStreams, PollInterval: 100 * time.Millisecond}
		jobs.Handle(s.Jobs, queue, taskType, s.transcribeStream)
	}
}

func (s *Service) isConfigured() bool { return s.Config.EngineURL != "" }

func (s *Service) emitStatus(roomID, state string) {
	s.Hub.EmitEvent(realtime.Emission{RoomID: roomID, Role: live.RoleOperator, Event: EventStatus, Payload: Status{State: state}})
}
