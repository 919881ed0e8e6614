package httpapi

import (
	"reflect"
	"slices"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v3"
)

const (
	sessionSchemeName     = "session"
	schemaPrefix          = "#/components/schemas/"
	socketEventsExtension = "x-socket-events"
)

// huma exposes these settings only as package variables.
func init() {
	huma.NewError = newHumaError
	huma.DefaultArrayNullable = false
	huma.ValidateStrictCasing = true
}

func newHumaConfig(version string) huma.Config {
	return huma.Config{
		OpenAPI: &huma.OpenAPI{
			OpenAPI: "3.1.0",
			Info:    &huma.Info{Title: "Versicle API", Version: version},
			Components: &huma.Components{
				Schemas: huma.NewMapRegistry(schemaPrefix, getSchemaName),
				SecuritySchemes: map[string]*huma.SecurityScheme{
					sessionSchemeName: {Type: "http", Scheme: "bearer", BearerFormat: "JWT"},
				},
			},
			Extensions: map[string]any{socketEventsExtension: map[string]*huma.Schema{}},
		},
		Formats:       huma.DefaultFormats,
		DefaultFormat: fiber.MIMEApplicationJSON,
	}
}

// getSchemaName uses a type's SchemaName method if it has one, and otherwise its Go name.
func getSchemaName(goType reflect.Type, hint string) string {
	for goType.Kind() == reflect.Pointer {
		goType = goType.Elem()
	}
	if named, ok := reflect.New(goType).Interface().(interface{ SchemaName() string }); ok {
		return named.SchemaName()
	}
	return huma.DefaultSchemaNamer(goType, hint)
}

// RegisterSchema adds T to the OpenAPI components and returns a reference to it.
func RegisterSchema[T any](api *API) *huma.Schema {
	return api.huma.OpenAPI().Components.Schemas.Schema(reflect.TypeFor[T](), true, "")
}

// DescribeJSONResponse describes a response whose body is a T, for use with RegisterStream.
func DescribeJSONResponse[T any](api *API, description string) *huma.Response {
	return &huma.Response{
		Description: description,
		Content:     map[string]*huma.MediaType{fiber.MIMEApplicationJSON: {Schema: RegisterSchema[T](api)}},
	}
}

// DescribeSocketEvent lists T as the payload of a Socket.IO event, so that the apps get its type.
func DescribeSocketEvent[T any](api *API, eventName string) {
	api.huma.OpenAPI().Extensions[socketEventsExtension].(map[string]*huma.Schema)[eventName] = RegisterSchema[T](api)
}

// BuildOpenAPI returns the OpenAPI document. It alters the schemas, so the API must not serve requests afterwards.
func (a *API) BuildOpenAPI() *huma.OpenAPI {
	registry := a.huma.OpenAPI().Components.Schemas
	for name, schema := range registry.Map() {
		markNullableProperties(schema, registry.TypeFromRef(schemaPrefix+name))
	}
	return a.huma.OpenAPI()
}

// markNullableProperties makes every required pointer field nullable. huma does so for plain scalars only.
func markNullableProperties(schema *huma.Schema, goType reflect.Type) {
	if goType.Kind() != reflect.Struct {
		return
	}
	for _, field := range reflect.VisibleFields(goType) {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		if field.Type.Kind() != reflect.Pointer || !slices.Contains(schema.Required, name) {
			continue
		}
		switch property := schema.Properties[name]; {
		case property.Ref != "":
			schema.Properties[name] = &huma.Schema{OneOf: []*huma.Schema{property, {Type: "null"}}}
		case len(property.Enum) > 0:
			property.Nullable = true
			property.Enum = append(property.Enum, nil)
		}
	}
}
