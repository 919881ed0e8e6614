// Package database connects to PostgreSQL and applies the migrations.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"versicle/server/migrations"
)

const (
	connectTimeout = 5 * time.Second
	maxIdleTime    = time.Minute
)

// Open creates a connection pool. It does not connect.
func Open(databaseURL string, poolSize int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("DATABASE_URL is malformed: expected postgres://user:password@host:5432/database")
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(limitIdleTransactions))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxIdleTime)

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
		// GORM's logger prints bound values, which include emails and hashes.
		Logger: logger.Discard,
	})
}

// limitIdleTransactions makes PostgreSQL release the row locks of an instance whose host failed during a
// transaction. They would otherwise block a room on every instance until TCP keepalive expires, hours later.
func limitIdleTransactions(ctx context.Context, connection *pgx.Conn) error {
	_, err := connection.Exec(ctx, "SET idle_in_transaction_session_timeout = '10s'")
	return err
}

// Ping checks that PostgreSQL answers. Its error is a single line.
func Ping(ctx context.Context, db *gorm.DB) error {
	if err := db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		// pgx reports one line per connection attempt, with and without TLS.
		lines := strings.Split(err.Error(), "\n")
		return fmt.Errorf("cannot connect to PostgreSQL, check DATABASE_URL: %s", strings.TrimSpace(lines[len(lines)-1]))
	}
	return nil
}

// Migrate applies pending migrations. An advisory lock lets several instances start together.
func Migrate(ctx context.Context, db *gorm.DB) error {
	const lockRetrySec, lockRetryCount = 1, 300
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySec, lockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files,
		goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// Close closes the connection pool.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// FindOne returns the first row of query, or nil if there is none.
func FindOne[T any](query *gorm.DB) (*T, error) {
	var row T
	result := query.Limit(1).Find(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &row, nil
}
