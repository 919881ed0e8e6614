package jobs_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"versicle/server/internal/jobs"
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
