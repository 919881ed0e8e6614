// Package pdfimport serves POST /import/pdf, which extracts a chord chart's text in a background job.
package pdfimport

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"versicle/server/internal/apierror"
	"versicle/server/internal/jobs"
	"versicle/server/internal/pdftext"
)

const (
	taskType    = "import:pdf"
	taskTimeout = 60 * time.Second
	// resultTimeout includes the time in the queue. It is also the lifetime of the Redis keys.
	resultTimeout = 90 * time.Second
)

// One worker, so that importing a library never competes with live slides for every core.
var queue = jobs.Queue{Name: "import", Concurrency: 1, PollInterval: 250 * time.Millisecond}

var errUnavailable = apierror.Unavailable("PDF extraction")

// taskPayload names expiring Redis keys, because asynq archives a failed task's payload for months.
type taskPayload struct {
	DocumentKey string `json:"documentKey"`
	ResultKey   string `json:"resultKey"`
}

// Extractor runs pdftext.Extract on a worker of any server instance.
type Extractor struct {
	runner    *jobs.Runner
	redis     *redis.Client
	namespace string
}

// NewExtractor registers the task's handler with runner.
func NewExtractor(runner *jobs.Runner, client *redis.Client, namespace string) *Extractor {
	extractor := &Extractor{runner: runner, redis: client, namespace: namespace}
	jobs.Handle(runner, queue, taskType, extractor.handleTask)
	return extractor
}

// extractText enqueues document and waits for the worker's result.
func (e *Extractor) extractText(ctx context.Context, document []byte) (*pdftext.Result, error) {
	keyPrefix := e.namespace + ":pdf:" + uuid.NewString()
	payload := taskPayload{DocumentKey: keyPrefix + ":document", ResultKey: keyPrefix + ":result"}
	if err := e.redis.Set(ctx, payload.DocumentKey, document, resultTimeout).Err(); err != nil {
		return nil, fmt.Errorf("%w: store document: %w", errUnavailable, err)
	}
	if _, err := e.runner.Enqueue(ctx, taskType, payload, asynq.MaxRetry(0), asynq.Timeout(taskTimeout)); err != nil {
		return nil, err
	}

	keyAndValue, err := e.redis.BLPop(ctx, resultTimeout, payload.ResultKey).Result()
	if err != nil {
		return nil, fmt.Errorf("%w: wait for result: %w", errUnavailable, err)
	}
	var result *pdftext.Result
	if err := json.Unmarshal([]byte(keyAndValue[1]), &result); err != nil {
		return nil, fmt.Errorf("decode result: %w", err)
	}
	if result == nil {
		return nil, errUnavailable
	}
	return result, nil
}

func (e *Extractor) handleTask(ctx context.Context, payload taskPayload) error {
	document, err := e.redis.GetDel(ctx, payload.DocumentKey).Bytes()
	if err != nil {
		return fmt.Errorf("load document: %w", err)
	}
	result, err := pdftext.Extract(ctx, document)
	if err != nil {
		// A nil result releases the waiting request before its timeout.
		return errors.Join(err, e.publishResult(context.WithoutCancel(ctx), payload.ResultKey, nil))
	}
	return e.publishResult(ctx, payload.ResultKey, &result)
}

func (e *Extractor) publishResult(ctx context.Context, key string, result *pdftext.Result) error {
	encoded, err := json.Marshal(result)
	if err != nil {
		return fmt.Errorf("encode result: %w", err)
	}
	transaction := e.redis.TxPipeline()
	transaction.RPush(ctx, key, encoded)
	transaction.Expire(ctx, key, resultTimeout)
	_, err = transaction.Exec(ctx)
	return err
}
