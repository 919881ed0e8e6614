package translation

import (
	"context"
	"strings"
	"time"
)

const (
	// lineLockDuration exceeds an engine call, and frees the lock of an instance that was killed.
	lineLockDuration     = engineTimeout + 2*time.Second
	lineLockPollInterval = 25 * time.Millisecond
	redisTimeout         = 500 * time.Millisecond
)

// lockLine waits until no other instance is translating the line. The lock is in Redis, because a
// PostgreSQL lock would hold a connection that slides need for as long as the engine takes.
// Without Redis it succeeds, since a repeated engine call is better than no translation.
func (s *Service) lockLine(ctx context.Context, key lineKey) (unlock func(), err error) {
	lockKey := strings.Join([]string{s.RedisNamespace, "translation-lock", key.OwnerID, key.SourceLanguage, key.TargetLanguage, key.SourceHash}, ":")
	for {
		attemptCtx, cancel := context.WithTimeout(ctx, redisTimeout)
		isAcquired, redisErr := s.Redis.SetNX(attemptCtx, lockKey, "", lineLockDuration).Result()
		cancel()
		if redisErr != nil {
			return func() {}, ctx.Err()
		}
		if isAcquired {
			return func() { s.deleteLock(ctx, lockKey) }, nil
		}
		select {
		case <-ctx.Done():
			return nil, ctx.Err()
		case <-time.After(lineLockPollInterval):
		}
	}
}

func (s *Service) deleteLock(ctx context.Context, lockKey string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	if err := s.Redis.Del(ctx, lockKey).Err(); err != nil {
		s.Logger.Debug("translation lock is left to expire", "error", err)
	}
}
