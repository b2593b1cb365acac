package syncengine

import (
	"strings"

	"github.com/google/uuid"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/policy"
)

// BuildNaturalID returns the ID of the row whose x-natural-key fields hold keyValues.
func BuildNaturalID(keyValues ...string) string {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte(strings.Join(keyValues, ":"))).String()
}

func (r Rules[T]) applyInsert(tx *database.Tx, grant policy.Grant, change change) error {
	patch, err := parsePatch(tx, grant, change)
	if err != nil {
		return err
	}
	if err := patch.fillOmittedFields(tx); err != nil {
		return err
	}
	if naturalID, hasNaturalKey := patch.buildNaturalID(); hasNaturalKey {
		change.rowID = naturalID
		isStored, err := tx.Exists(r.getName(), "id = ?", naturalID)
		if err != nil {
			return err
		}
		if isStored {
			return r.applyUpdate(tx, grant, change)
		}
	}
	if err := patch.requireReferences(tx, patch.fields); err != nil {
		return err
	}
	row, err := decodeRow[T](patch.values)
	if err != nil {
		return err
	}
	row.GetBase().ID, row.GetBase().CreatedAt = change.rowID, tx.Change.Time
	tx.Change.Fields = patch.fields
	recordEdit(tx, row)
	if err := r.Insert(tx, row); err != nil {
		return err
	}
	tx.Audit(r.getName(), change.rowID, api.AuditActionInsert, patch.fields...)
	return RequirePermission(tx, row, grant.Insert)
}

// buildNaturalID returns the ID of an inserted row whose table has a natural key. It replaces the ID that was sent.
func (p patch) buildNaturalID() (id string, hasNaturalKey bool) {
	keyFields, hasNaturalKey := p.schema.Extensions["x-natural-key"].([]any)
	if !hasNaturalKey {
		return "", false
	}
	keyValues := make([]string, len(keyFields))
	for index, field := range keyFields {
		keyValues[index] = p.values[field.(string)].(string)
	}
	return BuildNaturalID(keyValues...), true
}
