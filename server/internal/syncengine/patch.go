package syncengine

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
	"sunwright/server/internal/validation"
)

// patch holds a change's validated fields. A map keeps absent, null and false apart.
type patch struct {
	schema     *openapi3.Schema
	fields     []string
	values     map[string]any
	references []validation.Reference
}

func parsePatch(tx *database.Tx, grant policy.Grant, change change) (patch, error) {
	result := patch{schema: api.GetRowSchema(string(change.Table)), values: make(map[string]any, len(change.Row))}
	var validator validation.Validator
	for _, field := range slices.Sorted(maps.Keys(change.Row)) {
		property, isKnown := result.schema.Properties[field]
		switch {
		case field == "id":
			continue
		case !isKnown:
			return patch{}, apperror.NewValidation(field, "is not a field of "+string(change.Table))
		case change.Op == api.OperationInsert && isEquivalentToOmitted(property.Value, change.Row[field]):
			continue
		case property.Value.ReadOnly:
			return patch{}, apperror.NewValidation(field, "is set by the server")
		case grant.IsHidden(field):
			return patch{}, apperror.NewForbidden().WithField(field)
		}
		value := change.Row[field]
		if value != nil && isTimestamp(property.Value) && slices.Contains(tx.Change.DeviceTimeFields, field) {
			value = tx.Change.Time.Format(time.RFC3339Nano)
		}
		normalizedValue, err := validator.Normalize(property, value, field)
		if err != nil {
			return patch{}, err
		}
		result.values[field] = normalizedValue
		result.fields = append(result.fields, field)
	}
	result.references = validator.References
	return result, nil
}

// isEquivalentToOmitted reports whether an insert's value sets nothing: null for a field that cannot
// hold it, or false for a server-owned flag such as a photo's uploaded.
func isEquivalentToOmitted(schema *openapi3.Schema, value any) bool {
	if schema.ReadOnly {
		return value == false && schema.Default == false
	}
	return value == nil && !validation.IsNullable(schema)
}

func isTimestamp(schema *openapi3.Schema) bool {
	if validation.IsNullable(schema) {
		schema = schema.AnyOf[0].Value
	}
	return schema.Format == "date-time"
}

// fillOmittedFields completes an insert's values, or names a required field that is missing.
func (p patch) fillOmittedFields(tx *database.Tx) error {
	var missingFields []string
	for field, property := range p.schema.Properties {
		_, isPresent := p.values[field]
		switch {
		case isPresent || field == "id":
		case property.Value.Default != nil:
			p.values[field] = property.Value.Default
		case property.Value.ReadOnly || validation.IsNullable(property.Value):
		case validation.GetExtension(property, "x-computed-default") == true:
		case isTimestamp(property.Value):
			p.values[field] = tx.Change.Time
			tx.Change.DeviceTimeFields = append(tx.Change.DeviceTimeFields, field)
		default:
			missingFields = append(missingFields, field)
		}
	}
	if len(missingFields) > 0 {
		return apperror.NewValidation(slices.Min(missingFields), "is required")
	}
	return nil
}

// requireReferences checks the references inside fields.
func (p patch) requireReferences(tx *database.Tx, fields []string) error {
	for _, reference := range p.references {
		field, _, _ := strings.Cut(reference.Field, ".")
		if !slices.Contains(fields, field) {
			continue
		}
		if err := RequireReference(tx, reference.Table, reference.ID, reference.Field); err != nil {
			return err
		}
	}
	return nil
}

// decodeRow returns a new row with values set.
func decodeRow[T model.Row](values map[string]any) (T, error) {
	row := model.NewRow[T]()
	encoded, err := json.Marshal(values)
	if err != nil {
		return row, err
	}
	return row, json.Unmarshal(encoded, row)
}

// applyValues returns a copy of stored with values set.
func applyValues[T model.Row](stored T, values map[string]any) (T, error) {
	decoded, err := decodeRow[T](values)
	row := model.Clone(stored)
	for field := range values {
		model.CopyField(row, decoded, field)
	}
	return row, err
}

// recordEdit marks tx.Change's fields as set by the actor at the change's time.
func recordEdit(tx *database.Tx, row model.Row) {
	base := row.GetBase()
	if tx.Change.Time.After(base.UpdatedAt) {
		base.UpdatedAt = tx.Change.Time
	}
	editTimes := model.EditTimes{ByField: map[string]int64{}, ByUser: map[string]int64{}}
	maps.Copy(editTimes.ByField, base.EditTimes.ByField)
	maps.Copy(editTimes.ByUser, base.EditTimes.ByUser)
	for _, field := range tx.Change.Fields {
		editTimes.ByField[field] = tx.Change.Time.UnixMicro()
	}
	editTimes.ByUser[tx.Actor.UserID] = tx.Now.UnixMicro()
	base.EditTimes = editTimes
}
