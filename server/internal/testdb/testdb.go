// Package testdb gives each test its own PostgreSQL database and Redis namespace.
package testdb

import (
	"cmp"
	"context"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"versicle/server/internal/secret"
)

// CreateDatabase creates an empty database that is dropped when the test ends, and returns its URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	adminURL := cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres")
	name := newName()
	executeStatement(t, adminURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeStatement(t, adminURL, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL, err := url.Parse(adminURL)
	require.NoError(t, err)
	databaseURL.Path = name
	return databaseURL.String()
}

// GetRedisURL returns the address of the Redis server that tests share.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// ConnectRedis returns a client and a random namespace whose keys are deleted when the test ends.
func ConnectRedis(t testing.TB) (client *redis.Client, namespace string) {
	t.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err)
	client, namespace = redis.NewClient(options), newName()
	t.Cleanup(func() {
		const asynqQueueSet = "asynq:queues"
		ctx := context.Background()
		for _, key := range client.Keys(ctx, "*"+namespace+"*").Val() {
			client.Del(ctx, key)
		}
		for _, queue := range client.SMembers(ctx, asynqQueueSet).Val() {
			if strings.HasPrefix(queue, namespace) {
				client.SRem(ctx, asynqQueueSet, queue)
			}
		}
		require.NoError(t, client.Close())
	})
	return client, namespace
}

func newName() string {
	return "versicle_test_" + strings.ToLower(secret.NewCode(12))
}

func executeStatement(t testing.TB, databaseURL, statement string) {
	t.Helper()
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(t, err, "tests need PostgreSQL at DATABASE_URL")
	defer func() { require.NoError(t, connection.Close(ctx)) }()
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
