package socketio

import (
	"encoding/json"
	"errors"
	"reflect"

	"github.com/danielgtaylor/huma/v2"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"versicle/server/internal/apierror"
)

// Decoder validates event payloads against the schema of T, the same schema as in the OpenAPI file.
type Decoder[T any] struct {
	registry huma.Registry
	schema   *huma.Schema
}

// NewDecoder returns a Decoder that is safe for concurrent use.
func NewDecoder[T any]() Decoder[T] {
	registry := huma.NewMapRegistry("#/", huma.DefaultSchemaNamer)
	return Decoder[T]{registry: registry, schema: registry.Schema(reflect.TypeFor[T](), false, "")}
}

// Decode converts a payload as the library parsed it, or returns `validation_failed`.
func (d Decoder[T]) Decode(payload any) (T, error) {
	var value T
	var result huma.ValidateResult
	huma.Validate(d.registry, d.schema, huma.NewPathBuffer(nil, 0), huma.ModeWriteToServer, payload, &result)
	if detail, ok := errors.AsType[*huma.ErrorDetail](errors.Join(result.Errors...)); ok {
		return value, apierror.Validation(detail.Location, "payload field %q: %s", detail.Location, detail.Message)
	}
	encoded, err := json.Marshal(payload)
	if err != nil || json.Unmarshal(encoded, &value) != nil {
		return value, apierror.Validation("", "payload has a value outside the range of its type")
	}
	return value, nil
}

// HandleEvent calls handle with the first argument of each event, in the order of arrival, and sends
// its result as the acknowledgement if the client asked for one.
func HandleEvent(client *socket.Socket, event string, handle func(payload any) any) {
	_ = client.On(event, func(args ...any) {
		if len(args) == 0 {
			return
		}
		result := handle(args[0])
		if acknowledge, ok := args[len(args)-1].(socket.Ack); ok {
			acknowledge([]any{result}, nil)
		}
	})
}
