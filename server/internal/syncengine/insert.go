package syncengine

import (
	"strings"

	"github.com/google/uuid"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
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
	isStored, err := hasNaturalKeyMatch(tx, patch, change)
	if err != nil {
		return err
	}
	if isStored {
		change.Op = api.OperationUpdate
		return r.applyChange(tx, change)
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

// hasNaturalKeyMatch reports whether the table has a natural key and already holds the inserted row.
func hasNaturalKeyMatch(tx *database.Tx, patch patch, change change) (bool, error) {
	keyFields, hasNaturalKey := patch.schema.Extensions["x-natural-key"].([]any)
	if !hasNaturalKey {
		return false, nil
	}
	keyValues := make([]string, len(keyFields))
	for index, field := range keyFields {
		keyValues[index] = patch.values[field.(string)].(string)
	}
	if change.rowID != BuildNaturalID(keyValues...) {
		return false, apperror.NewValidation("id", "is not the UUIDv5 of the row's natural key")
	}
	return tx.Exists(string(change.Table), "id = ?", change.rowID)
}
