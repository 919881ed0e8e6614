package health

import (
	"context"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

const redisCheckInterval = 5 * time.Second

// MonitorRedis logs one line when Redis becomes unreachable and one when it returns, until ctx is cancelled.
func MonitorRedis(ctx context.Context, client *redis.Client, logger *slog.Logger) {
	wasAvailable := true
	for {
		err := pingRedis(ctx, client, redisCheckInterval)
		switch {
		case ctx.Err() != nil:
			return
		case err != nil && wasAvailable:
			logger.Warn("cannot connect to Redis, check REDIS_URL: slides work, background jobs are paused", "error", err)
		case err == nil && !wasAvailable:
			logger.Info("reconnected to Redis")
		}
		wasAvailable = err == nil
		select {
		case <-ctx.Done():
			return
		case <-time.After(redisCheckInterval):
		}
	}
}

func pingRedis(ctx context.Context, client *redis.Client, timeout time.Duration) error {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	return client.Ping(ctx).Err()
}
