package httpapi

import (
	"context"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"

	"versicle/server/internal/apierror"
)

// Operation describes one REST operation.
type Operation struct {
	ID      string
	Method  string
	Path    string
	Summary string
	Access  Access
}

// Request is the input of an operation that takes only a JSON body.
type Request[T any] struct{ Body T }

// IDParam is the input of an operation whose path has an {id}. Larger inputs embed it.
type IDParam struct {
	ID string `path:"id" pattern:"^[A-Za-z0-9_-]{1,80}$"`
}

// Response is the output of an operation that returns a JSON body.
type Response[T any] struct{ Body T }

// Empty is the input of an operation without parameters, or the output of one that returns 204.
type Empty struct{}

// Respond converts a function's results to a handler's results.
func Respond[T any](body T, err error) (*Response[T], error) {
	if err != nil {
		return nil, err
	}
	return &Response[T]{Body: body}, nil
}

// Register adds a JSON operation. huma validates the input and derives the schemas from I and O.
func Register[I, O any](api *API, operation Operation, handle func(ctx context.Context, input *I) (*O, error)) {
	logger := api.logger.With("operation", operation.ID)
	description := operation.describe(huma.Operation{MaxBodyBytes: maxBodyBytes, BodyReadTimeout: requestTimeout})
	description.Middlewares = huma.Middlewares{func(humaContext huma.Context, next func(huma.Context)) {
		c := humafiber.Unwrap(humaContext)
		ctx, err := api.authorizeRequest(c, operation.Access)
		if err != nil {
			if err := api.sendError(c, err); err != nil {
				logger.Error("send error response", "error", err)
			}
			return
		}
		ctx, cancel := context.WithTimeout(ctx, requestTimeout)
		defer cancel()
		next(huma.WithContext(humaContext, ctx))
	}}
	huma.Register(api.huma, description, func(ctx context.Context, input *I) (*O, error) {
		output, err := handle(ctx, input)
		if err != nil {
			return nil, apierror.Convert(logger, err)
		}
		return output, nil
	})
}

// RegisterStream adds an operation whose plain Fiber handler streams its request or response.
// details supplies Parameters, RequestBody and Responses. The caller is in c.Context().
func (a *API) RegisterStream(operation Operation, details huma.Operation, handler fiber.Handler) {
	description := operation.describe(details)
	description.Responses["default"] = DescribeJSONResponse[apierror.Error](a, "Error")
	a.huma.OpenAPI().AddOperation(&description)

	path := strings.NewReplacer("{", ":", "}", "").Replace(operation.Path)
	a.Fiber.Add([]string{operation.Method}, path, func(c fiber.Ctx) error {
		ctx, err := a.authorizeRequest(c, operation.Access)
		if err != nil {
			return err
		}
		c.SetContext(ctx)
		return handler(c)
	})
}

func (o Operation) describe(description huma.Operation) huma.Operation {
	description.OperationID = o.ID
	description.Method = o.Method
	description.Path = o.Path
	description.Summary = o.Summary
	description.Extensions = map[string]any{"x-access": o.Access.String()}
	if o.Access != AccessPublic {
		description.Security = []map[string][]string{{sessionSchemeName: {}}}
	}
	return description
}
