// Package jobs runs background tasks on asynq, with one worker pool per queue.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"versicle/server/internal/apierror"
)

const enqueueTimeout = 2 * time.Second

// Queue describes a pool of workers.
type Queue struct {
	Name         string
	Concurrency  int
	PollInterval time.Duration
}

// DefaultQueue serves tasks that no screen waits for.
var DefaultQueue = Queue{Name: "default", Concurrency: 2, PollInterval: 250 * time.Millisecond}

// Runner enqueues tasks and runs their handlers.
type Runner struct {
	redis     *redis.Client
	client    *asynq.Client
	namespace string
	logger    *slog.Logger
	mux       *asynq.ServeMux
	queues    map[string]Queue
	schedules map[string]string
}

// NewRunner returns a Runner whose queue names start with namespace. It does not connect.
func NewRunner(client *redis.Client, namespace string, logger *slog.Logger) *Runner {
	return &Runner{
		redis:     client,
		client:    asynq.NewClientFromRedisClient(client),
		namespace: namespace,
		logger:    logger,
		mux:       asynq.NewServeMux(),
		queues:    map[string]Queue{},
		schedules: map[string]string{},
	}
}

// HandleTask assigns taskType to queue and registers its handler. Call it before the server starts.
func (r *Runner) HandleTask(queue Queue, taskType string, handler asynq.HandlerFunc) {
	queue.Name = r.namespace + ":" + queue.Name
	r.queues[taskType] = queue
	r.mux.Handle(taskType, handler)
}

// Handle is HandleTask for a handler that needs only the decoded payload.
func Handle[T any](runner *Runner, queue Queue, taskType string, handle func(ctx context.Context, payload T) error) {
	runner.HandleTask(queue, taskType, func(ctx context.Context, task *asynq.Task) error {
		var payload T
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	})
}

// Schedule runs a task on a cron schedule. Every instance enqueues it, so run must be idempotent.
func (r *Runner) Schedule(cronSpec, taskType string, run func(ctx context.Context) error) {
	r.HandleTask(DefaultQueue, taskType, func(ctx context.Context, _ *asynq.Task) error { return run(ctx) })
	r.schedules[taskType] = cronSpec
}

// Enqueue adds a task with a JSON payload. It returns an `unavailable` error when Redis is down.
func (r *Runner) Enqueue(ctx context.Context, taskType string, payload any, options ...asynq.Option) (*asynq.TaskInfo, error) {
	queue, ok := r.queues[taskType]
	if !ok {
		return nil, fmt.Errorf("taskType %q has no handler", taskType)
	}
	encoded, err := json.Marshal(payload)
	if err != nil {
		return nil, fmt.Errorf("encode payload of taskType %q: %w", taskType, err)
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	info, err := r.client.EnqueueContext(ctx, asynq.NewTask(taskType, encoded, options...), asynq.Queue(queue.Name))
	if err != nil {
		return nil, fmt.Errorf("%w: enqueue taskType %q: %w", apierror.Unavailable("job queue"), taskType, err)
	}
	return info, nil
}
