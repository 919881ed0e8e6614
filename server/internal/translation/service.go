// Package translation gives each reader the live slide in their language. A line comes from the
// church's own translation, else the cache, else the engine, else the original.
package translation

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"versicle/server/internal/events"
	"versicle/server/internal/jobs"
	"versicle/server/internal/ratelimit"
	"versicle/server/internal/realtime"
)

const (
	memoryEntryCount  = 50_000
	requestBufferSize = 1024
)

// Dependencies is what a Service needs from the rest of the server.
type Dependencies struct {
	// Translator is nil when no engine is configured.
	Translator Translator
	DB         *gorm.DB
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Events     *events.Bus
	Jobs       *jobs.Runner
	Hub        *realtime.Hub
	Redis      *redis.Client
	// RedisNamespace prefixes every Redis key.
	RedisNamespace string
}

// Service translates slides without delaying them: a broadcast reads only memory, and lines that
// are missing there follow in a second broadcast.
type Service struct {
	Dependencies
	// pairs is nil until the engine has responded once.
	pairs atomic.Pointer[[]Pair]
	lines *lru.Cache[lineKey, string]
	// ownerLanguages holds the source language of text that has none of its own.
	ownerLanguages *lru.Cache[string, string]
	lineLookups    singleflight.Group
	requests       chan func(context.Context) error
	requestLimiter *ratelimit.Limiter
}

// NewService returns a Service and registers it with the hub and the job runner.
func NewService(dependencies Dependencies) *Service {
	s := &Service{
		Dependencies:   dependencies,
		requests:       make(chan func(context.Context) error, requestBufferSize),
		requestLimiter: ratelimit.New(dependencies.Clock, 1, minRequestInterval),
	}
	// lru.New fails only for a size below 1.
	s.lines, _ = lru.New[lineKey, string](memoryEntryCount)
	s.ownerLanguages, _ = lru.New[string, string](memoryEntryCount)

	s.Hub.Presenter.Translate = s.translateSlide
	if s.Translator != nil {
		s.Hub.ObserveLanguages(s.requestSetlist)
		events.Subscribe(s.Events, linesTranslated, s.storeInMemory)
		jobs.Handle(s.Jobs, slideQueue, slideTaskType, s.handleSlideTask)
		jobs.Handle(s.Jobs, setlistQueue, setlistTaskType, s.handleSetlistTask)
	}
	return s
}

// Run follows the engine's language pairs and serves requests for missing lines until ctx is cancelled.
func (s *Service) Run(ctx context.Context) {
	if s.Translator == nil {
		return
	}
	var group sync.WaitGroup
	group.Go(func() { s.pollPairs(ctx) })
	for range requestWorkerCount {
		group.Go(func() { s.serveRequests(ctx) })
	}
	group.Wait()
}
