// Package apischema validates JSON values against the schemas of the OpenAPI document.
package apischema

import (
	_ "embed"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const (
	minYear             = 1900
	maxYear             = 2200
	canonicalUUIDLength = 36
)

//go:embed openapi.gen.json
var bundledDocument []byte

// GetDocument returns the parsed OpenAPI document.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	openapi3.DefineStringFormatValidator("date", newTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", newTimeValidator(time.RFC3339))
	document, err := openapi3.NewLoader().LoadFromData(bundledDocument)
	if err != nil {
		panic(fmt.Errorf("parse openapi.gen.json: %w", err))
	}
	return document
})

// GetSchema returns the component schema with the given name, and panics if there is none.
func GetSchema(name string) *openapi3.Schema {
	reference, ok := GetDocument().Components.Schemas[name]
	if !ok {
		panic(fmt.Sprintf("api/openapi.yaml has no component schema %q", name))
	}
	return reference.Value
}

// GetEntitySchema returns the component schema that is named after entityName.
func GetEntitySchema(entityName string) *openapi3.Schema {
	return GetSchema(strings.ToUpper(entityName[:1]) + entityName[1:])
}

func validateUUID(value string) error {
	if len(value) != canonicalUUIDLength {
		return fmt.Errorf("length is %d, expected %d", len(value), canonicalUUIDLength)
	}
	return uuid.Validate(value)
}

// newTimeValidator bounds the year: one outside 0-9999 in UTC could be stored but not encoded as JSON.
func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		parsed, err := time.Parse(layout, value)
		if err != nil {
			return fmt.Errorf("expected the layout %s", layout)
		}
		if parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("year %d is outside %d-%d", parsed.Year(), minYear, maxYear)
		}
		return nil
	})
}
