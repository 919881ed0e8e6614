package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

const workerShutdownTimeout = 2 * time.Second

// Run processes tasks until ctx is cancelled. Workers keep polling while Redis is down.
func (r *Runner) Run(ctx context.Context) {
	var group sync.WaitGroup
	isStarted := map[string]bool{}
	for _, queue := range r.queues {
		if !isStarted[queue.Name] {
			isStarted[queue.Name] = true
			group.Go(func() { r.runWorkers(ctx, queue) })
		}
	}
	group.Go(func() { r.runScheduler(ctx) })
	group.Wait()
}

func (r *Runner) runWorkers(ctx context.Context, queue Queue) {
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Queues:            map[string]int{queue.Name: 1},
		Concurrency:       queue.Concurrency,
		TaskCheckInterval: queue.PollInterval,
		ShutdownTimeout:   workerShutdownTimeout,
		Logger:            debugLogger{r.logger},
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			r.logger.Warn("task failed", "taskType", task.Type(), "error", err)
		}),
	})
	if err := server.Start(r.mux); err != nil {
		r.logger.Error("start workers", "queue", queue.Name, "error", err)
		return
	}
	<-ctx.Done()
	server.Shutdown()
}

func (r *Runner) runScheduler(ctx context.Context) {
	scheduler := asynq.NewSchedulerFromRedisClient(r.redis, &asynq.SchedulerOpts{Logger: debugLogger{r.logger}})
	for taskType, cronSpec := range r.schedules {
		task := asynq.NewTask(taskType, nil, asynq.Queue(r.queues[taskType].Name), asynq.MaxRetry(0))
		if _, err := scheduler.Register(cronSpec, task); err != nil {
			r.logger.Error("schedule task", "taskType", taskType, "error", err)
		}
	}
	if err := scheduler.Start(); err != nil {
		r.logger.Error("start scheduler", "error", err)
		return
	}
	<-ctx.Done()
	scheduler.Shutdown()
}

// debugLogger lowers asynq's messages to debug level, because it reports a Redis outage on every poll.
type debugLogger struct{ logger *slog.Logger }

func (l debugLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l debugLogger) Info(args ...any)  { l.Debug(args...) }
func (l debugLogger) Warn(args ...any)  { l.Debug(args...) }
func (l debugLogger) Error(args ...any) { l.Debug(args...) }
func (l debugLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
