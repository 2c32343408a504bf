package httpapi_test

import (
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"feltvern.no/server/internal/apischema"
	"feltvern.no/server/internal/apitest"
)

// schemaField is a property or a list element at any depth of a schema.
type schemaField struct {
	path   string
	schema *openapi3.Schema
	// wrapValue returns the top-level property that holds value at path.
	wrapValue func(value any) object
}

// listWritableFields returns every field of entity that a client may set, except its id.
func listWritableFields(entity string) (fields []schemaField) {
	properties := apischema.GetEntitySchema(entity).Properties
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		if schema := properties[name].Value; !schema.ReadOnly && name != "id" {
			fields = appendWithChildren(fields, schemaField{name, schema, func(value any) object { return object{name: value} }})
		}
	}
	return fields
}

func appendWithChildren(fields []schemaField, parent schemaField) []schemaField {
	fields = append(fields, parent)
	if items := parent.schema.Items; items != nil {
		fields = appendWithChildren(fields, schemaField{parent.path + ".0", items.Value, func(value any) object {
			return parent.wrapValue([]any{value})
		}})
	}
	for name, property := range parent.schema.Properties {
		fields = appendWithChildren(fields, schemaField{parent.path + "." + name, property.Value, func(value any) object {
			return parent.wrapValue(newListElement(parent.schema).With(object{name: value}))
		}})
	}
	return fields
}

// newListElement fills the required properties of schema, which are ids, texts and media keys.
func newListElement(schema *openapi3.Schema) object {
	element := object{}
	for _, name := range schema.Required {
		element[name] = apitest.NewMediaKey("png")
		if schema.Properties[name].Value.Format == "uuid" {
			element[name] = uuid.NewString()
		}
	}
	return element
}
