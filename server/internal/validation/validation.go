// Package validation checks decoded JSON against the OpenAPI schemas. Its errors never echo a value.
package validation

import (
	"errors"
	"maps"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
)

// Reference is an ID that must name a row of Table, found at the dotted path Field.
type Reference struct {
	Table string
	ID    string
	Field string
}

// Validator normalizes and checks values, and collects the references in them.
type Validator struct {
	References []Reference
}

// IsNullable reports whether schema is anyOf a type and null.
func IsNullable(schema *openapi3.Schema) bool { return len(schema.AnyOf) > 0 }

// GetExtension returns an x- keyword of a property, whether it stands beside a $ref or in the schema itself.
func GetExtension(property *openapi3.SchemaRef, name string) any {
	if value, found := property.Extensions[name]; found {
		return value
	}
	return property.Value.Extensions[name]
}

// Check returns a validation_failed error if value does not match schema. path prefixes the error's field.
func Check(schema *openapi3.Schema, value any, path ...string) error {
	err := schema.VisitJSON(value)
	if schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err); isSchemaErr {
		field := strings.Join(slices.Concat(path, schemaErr.JSONPointer()), ".")
		return apperror.NewValidation(field, "violates its "+schemaErr.SchemaField+" constraint")
	}
	return err
}

// Normalize returns value with text other than passwords trimmed, blank optional text as null, IDs in lower case and
// timestamps in UTC, or an error if it does not match property. path is the value's dotted field path.
// Arrays and objects are normalized in place. An invalid element is left as it is, so a second call returns the same error.
func (v *Validator) Normalize(property *openapi3.SchemaRef, value any, path string) (any, error) {
	schema := property.Value
	if text, isText := value.(string); isText && schema.Format != "password" {
		value = strings.TrimSpace(text)
	}
	if IsNullable(schema) {
		if value == nil || value == "" {
			return nil, nil
		}
		schema = schema.AnyOf[0].Value
	}
	var err error
	switch typedValue := value.(type) {
	case string:
		value, err = normalizeText(schema, typedValue, path)
	case []any:
		err = v.normalizeItems(schema, typedValue, path)
	case map[string]any:
		err = v.normalizeProperties(schema, typedValue, path)
	}
	if err != nil {
		return nil, err
	}
	if err := Check(schema, value, path); err != nil {
		return nil, err
	}
	if table, isReference := GetExtension(property, "x-references").(string); isReference {
		v.References = append(v.References, Reference{Table: table, ID: value.(string), Field: path})
	}
	return value, nil
}

// NormalizeString applies Normalize to value with the string schema called schemaName.
func NormalizeString(schemaName string, value any, field string) (string, error) {
	text, err := new(Validator).Normalize(&openapi3.SchemaRef{Value: api.GetSchema(schemaName)}, value, field)
	if err != nil {
		return "", err
	}
	return text.(string), nil
}

// NormalizeBody applies Normalize to the fields of a request body, in place, and checks the whole against schema.
func NormalizeBody(schema *openapi3.Schema, body map[string]any) error {
	for _, field := range slices.Sorted(maps.Keys(body)) {
		if schema.Properties[field] == nil {
			return apperror.NewValidation(field, "is not a field of this request")
		}
	}
	if err := new(Validator).normalizeProperties(schema, body, ""); err != nil {
		return err
	}
	return Check(schema, body)
}

func normalizeText(schema *openapi3.Schema, text, path string) (string, error) {
	if strings.ContainsRune(text, 0) {
		return "", apperror.NewValidation(path, "contains a NUL character")
	}
	switch schema.Format {
	case "uuid":
		return strings.ToLower(text), nil
	case "date":
		if _, err := time.Parse(time.DateOnly, text); err != nil {
			return "", apperror.NewValidation(path, "is not a calendar date")
		}
	case "date-time":
		instant, err := time.Parse(time.RFC3339, text)
		if err != nil {
			return "", apperror.NewValidation(path, "is not an RFC 3339 timestamp")
		}
		return instant.UTC().Truncate(time.Microsecond).Format(time.RFC3339Nano), nil
	}
	return text, nil
}

func (v *Validator) normalizeItems(schema *openapi3.Schema, items []any, path string) error {
	if schema.Items == nil || (schema.MaxItems != nil && uint64(len(items)) > *schema.MaxItems) {
		return nil // Check reports the type mismatch or the length.
	}
	for index, item := range items {
		normalizedItem, err := v.Normalize(schema.Items, item, path+"."+strconv.Itoa(index))
		if err != nil {
			return err
		}
		items[index] = normalizedItem
	}
	return nil
}

// normalizeProperties treats null as omitted in a property that cannot hold it.
func (v *Validator) normalizeProperties(schema *openapi3.Schema, object map[string]any, path string) error {
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		property := schema.Properties[name]
		switch {
		case object[name] != nil:
			normalizedValue, err := v.Normalize(property, object[name], strings.TrimPrefix(path+"."+name, "."))
			if err != nil {
				return err
			}
			object[name] = normalizedValue
		case property.Value.Default != nil:
			object[name] = property.Value.Default
		case !IsNullable(property.Value):
			delete(object, name)
		}
	}
	return nil
}
