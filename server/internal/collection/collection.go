// Package collection serves the list, get, put and delete operations that every record collection shares.
package collection

import (
	"context"
	"net/http"

	"gorm.io/gorm"

	"versicle/server/internal/apierror"
	"versicle/server/internal/auth"
	"versicle/server/internal/changefeed"
	"versicle/server/internal/httpapi"
)

// Dependencies holds what a collection's operations need.
type Dependencies struct {
	API    *httpapi.API
	DB     *gorm.DB
	Writer *changefeed.Writer
}

// Definition holds what differs between collections. T is the record and R is the result of a PUT.
type Definition[T, R any] struct {
	// Name is the singular noun in operation ids, such as SetlistItem.
	Name         string
	Path         string
	PutAccess    httpapi.Access
	DeleteAccess httpapi.Access
	// Put validates record, fills its server-owned fields and saves it. stored is nil for a new record.
	Put func(tx *changefeed.Tx, record, stored *T) (R, error)
}

type putInput[T any] struct {
	httpapi.IDParam
	changefeed.WriteParams
	Body T
}

// WriteInput is the input of a write that names a record and has no body.
type WriteInput struct {
	httpapi.IDParam
	changefeed.WriteParams
}

type handlers[T, R any, P changefeed.RecordPointer[T]] struct {
	Dependencies
	definition Definition[T, R]
}

// Register adds a collection's four operations. Volunteers can read every collection, within their room.
func Register[T, R any, P changefeed.RecordPointer[T]](dependencies Dependencies, definition Definition[T, R]) {
	h := handlers[T, R, P]{dependencies, definition}
	name, recordPath := definition.Name, definition.Path+"/{id}"
	httpapi.Register(h.API, httpapi.Operation{
		ID: "list" + name + "s", Method: http.MethodGet, Path: definition.Path,
		Summary: "List " + name + " records, oldest change first", Access: httpapi.AccessVolunteer,
	}, h.listRecords)
	httpapi.Register(h.API, httpapi.Operation{
		ID: "get" + name, Method: http.MethodGet, Path: recordPath,
		Summary: "Get a " + name, Access: httpapi.AccessVolunteer,
	}, h.getRecord)
	httpapi.Register(h.API, httpapi.Operation{
		ID: "put" + name, Method: http.MethodPut, Path: recordPath,
		Summary: "Create or replace a " + name, Access: definition.PutAccess,
	}, h.putRecord)
	httpapi.Register(h.API, httpapi.Operation{
		ID: "delete" + name, Method: http.MethodDelete, Path: recordPath,
		Summary: "Delete a " + name, Access: definition.DeleteAccess,
	}, h.deleteRecord)
}

func (h handlers[T, R, P]) getRecord(ctx context.Context, input *httpapi.IDParam) (*httpapi.Response[*T], error) {
	return httpapi.Respond(changefeed.GetVisible[T, P](h.DB.WithContext(ctx), auth.GetPrincipal(ctx), input.ID))
}

func (h handlers[T, R, P]) putRecord(ctx context.Context, input *putInput[T]) (*httpapi.Response[R], error) {
	record := P(&input.Body)
	if bodyID := record.GetMeta().ID; bodyID != input.ID {
		return nil, apierror.Validation("id", "body id %q differs from path id %q", bodyID, input.ID)
	}
	if err := requireRoomAccess(ctx, record); err != nil {
		return nil, err
	}
	return httpapi.Respond(changefeed.WriteOnce(ctx, h.Writer, input.WriteParams, func(tx *changefeed.Tx) (R, error) {
		stored, err := changefeed.Find[T](tx, input.ID)
		if stored != nil {
			err = requireRoomAccess(ctx, P(stored))
		}
		if err != nil {
			var zero R
			return zero, err
		}
		return h.definition.Put(tx, record, stored)
	}))
}

// deleteRecord succeeds for a record that is already deleted, since two devices can both delete it.
func (h handlers[T, R, P]) deleteRecord(ctx context.Context, input *WriteInput) (*httpapi.Empty, error) {
	return changefeed.WriteOnce(ctx, h.Writer, input.WriteParams, func(tx *changefeed.Tx) (*httpapi.Empty, error) {
		tombstone, err := tx.FindTombstone(P(new(T)).GetCollection(), input.ID)
		if err != nil || tombstone != nil {
			return nil, err
		}
		stored, err := changefeed.GetVisible[T, P](tx.DB, auth.GetPrincipal(ctx), input.ID)
		if err != nil {
			return nil, err
		}
		return nil, tx.Delete(P(stored))
	})
}

func requireRoomAccess(ctx context.Context, record changefeed.Record) error {
	if roomID := record.GetRoomID(); roomID != "" && !auth.GetPrincipal(ctx).CanAccessRoom(roomID) {
		return apierror.NotFound(string(record.GetCollection()), record.GetMeta().ID)
	}
	return nil
}
