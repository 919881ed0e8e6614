package changefeed

import (
	"context"
	"encoding/json"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"versicle/server/internal/auth"
	"versicle/server/internal/database"
)

// idempotencyRetention covers a device that loses a response and then stays offline for several weeks.
const idempotencyRetention = 90 * 24 * time.Hour

// WriteParams holds the request parameters of a queued write. An operation's input embeds it.
type WriteParams struct {
	IdempotencyKey      string `header:"Idempotency-Key" maxLength:"200" doc:"A retry with the same key gets the first result."`
	ConfirmedLiveItemID string `query:"confirmedLiveItemId" maxLength:"80" doc:"The live setlist item that this write may remove."`
	request             string
}

// Resolve implements huma.Resolver. It scopes the key to the request's method and path.
func (p *WriteParams) Resolve(ctx huma.Context) []error {
	p.request = ctx.Method() + " " + ctx.URL().Path
	return nil
}

type idempotencyKey struct {
	OwnerID   string
	Key       string
	Request   string
	Result    []byte
	CreatedAt time.Time
}

// WriteOnce is Write for the request's caller. It stores the result under the idempotency key in the
// same transaction, and returns that result to a retry without calling apply.
func WriteOnce[R any](ctx context.Context, writer *Writer, params WriteParams, apply func(tx *Tx) (R, error)) (R, error) {
	var result R
	err := writer.Write(ctx, auth.GetPrincipal(ctx).OwnerID, func(tx *Tx) error {
		tx.ConfirmedLiveItemID = params.ConfirmedLiveItemID
		previous, err := params.findPreviousWrite(tx)
		if err != nil {
			return err
		}
		if previous != nil {
			return json.Unmarshal(previous.Result, &result)
		}
		if result, err = apply(tx); err != nil {
			return err
		}
		return params.storeResult(tx, result)
	})
	return result, err
}

func (p *WriteParams) findPreviousWrite(tx *Tx) (*idempotencyKey, error) {
	if p.IdempotencyKey == "" {
		return nil, nil
	}
	return database.FindOne[idempotencyKey](tx.QueryOwned().Where("key = ? AND request = ?", p.IdempotencyKey, p.request))
}

func (p *WriteParams) storeResult(tx *Tx, result any) error {
	if p.IdempotencyKey == "" {
		return nil
	}
	encoded, err := json.Marshal(result)
	if err != nil {
		return err
	}
	return tx.DB.Create(&idempotencyKey{
		OwnerID: tx.Owner.ID, Key: p.IdempotencyKey, Request: p.request, Result: encoded, CreatedAt: tx.Now,
	}).Error
}

// DeleteExpiredKeys deletes idempotency keys past their retention period.
func (w *Writer) DeleteExpiredKeys(ctx context.Context) error {
	cutoff := w.clock.Now().Add(-idempotencyRetention)
	return w.db.WithContext(ctx).Where("created_at < ?", cutoff).Delete(&idempotencyKey{}).Error
}
