package jobs_test

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/jobs"
	"versicle/server/internal/livetest"
	"versicle/server/internal/testdb"
)

func TestSchedule_RunsTheTask(t *testing.T) {
	client, namespace := testdb.ConnectRedis(t)
	runner := jobs.NewRunner(client, namespace, slog.New(slog.DiscardHandler))
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	runner.Schedule("@every 1s", "test:cancel", func(context.Context) error {
		cancel()
		return nil
	})

	runner.Run(ctx)

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}

func TestRun_ProcessesATaskThatWasQueuedBeforeAnOutage(t *testing.T) {
	_, namespace := testdb.ConnectRedis(t)
	proxy := livetest.StartProxy(t, testdb.GetRedisURL())
	options, err := redis.ParseURL(proxy.URL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	runner := jobs.NewRunner(client, namespace, slog.New(slog.DiscardHandler))
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	runner.HandleTask(jobs.DefaultQueue, "test:cancel", func(context.Context, *asynq.Task) error {
		cancel()
		return nil
	})
	_, err = runner.Enqueue(ctx, "test:cancel", nil)
	require.NoError(t, err)

	proxy.Stop()
	var workers sync.WaitGroup
	workers.Go(func() { runner.Run(ctx) })
	require.Error(t, client.Ping(ctx).Err())
	proxy.Resume()
	workers.Wait()

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
