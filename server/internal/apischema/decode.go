package apischema

import (
	"encoding/json"
	"errors"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"feltvern.no/server/internal/apperror"
)

// Validate normalizes object in place and checks it against schema.
func Validate(schema *openapi3.Schema, object map[string]any) error {
	normalizeValue(schema, object)
	if err := schema.VisitJSON(object, openapi3.VisitAsRequest()); err != nil {
		return ConvertError(err)
	}
	return nil
}

// Decode validates object against schema and stores it in the struct that target points to.
func Decode(schema *openapi3.Schema, object map[string]any, target any) error {
	if err := Validate(schema, object); err != nil {
		return err
	}
	if err := ConvertValue(object, target); err != nil {
		return ConvertError(err)
	}
	return nil
}

// ConvertValue stores the JSON form of source in target, such as a record in a payload map.
func ConvertValue(source, target any) error {
	encoded, err := json.Marshal(source)
	if err != nil {
		return err
	}
	return json.Unmarshal(encoded, target)
}

// ConvertError converts a validation error to a 422 error that names the field.
func ConvertError(err error) *apperror.Error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.NewInvalid("invalid_value", "", "%v", err)
	}
	if cause, ok := errors.AsType[*openapi3.SchemaError](schemaError.Origin); ok {
		return ConvertError(cause)
	}
	code := "invalid_value"
	switch schemaError.SchemaField {
	case "required":
		code = "required"
	case "maxLength":
		code = "text_too_long"
	case "maxItems":
		code = "list_too_long"
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	return apperror.NewInvalid(code, field, "%s: %s", field, schemaError.Reason)
}

// normalizeValue removes null, read-only and undeclared properties, lower-cases UUIDs, and removes
// NUL characters, which PostgreSQL cannot store. Undeclared properties must go because encoding/json
// ignores key case: "ROLE" would be decoded into Role without having been validated.
func normalizeValue(schema *openapi3.Schema, value any) any {
	switch typed := value.(type) {
	case map[string]any:
		isOpenObject := schema.AdditionalProperties.Has != nil && *schema.AdditionalProperties.Has
		for key, child := range typed {
			property, isDeclared := schema.Properties[key]
			if isDeclared && child != nil && !property.Value.ReadOnly {
				typed[key] = normalizeValue(property.Value, child)
			} else if !isOpenObject {
				delete(typed, key)
			}
		}
	case []any:
		if schema.Items != nil {
			for index, child := range typed {
				typed[index] = normalizeValue(schema.Items.Value, child)
			}
		}
	case string:
		if schema.Format == "uuid" {
			return strings.ToLower(typed)
		}
		if schema.Format == "date-time" {
			return convertToUTC(typed)
		}
		return strings.ReplaceAll(typed, "\x00", "")
	}
	return value
}

// convertToUTC returns invalid text unchanged. time.Parse accepts the offset +24:00,
// which time.Time cannot encode, and the year limit must apply to the stored value.
func convertToUTC(text string) string {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return text
	}
	return instant.UTC().Format(time.RFC3339Nano)
}
