package syncengine

import (
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
	"sunwright/server/internal/validation"
)

func (r Rules[T]) applyUpdate(tx *database.Tx, grant policy.Grant, change change) error {
	stored, err := getMatching[T](tx, change.rowID, grant.KnownRows())
	if err != nil {
		return err
	}
	patch, err := parsePatch(tx, grant, change)
	if err != nil {
		return err
	}
	versions, err := buildVersions(stored, patch, grant, change)
	if err != nil {
		return err
	}
	if err := r.checkUpdate(tx, grant, patch, versions); err != nil {
		return err
	}
	if err := r.recordRepeatedValues(tx, patch.fields, versions); err != nil {
		return err
	}
	outcome, err := r.mergeFields(tx, patch.fields, versions)
	if err != nil {
		return err
	}
	change.result.Conflict = outcome.buildConflict()
	if len(outcome.appliedFields) == 0 {
		return nil
	}
	if change.result.Conflict == nil && hasUnseenEdit(tx, stored, change) {
		change.result.Merged = new(true)
	}
	if err := patch.requireReferences(tx, outcome.appliedFields); err != nil {
		return err
	}
	row := model.Clone(stored)
	for _, field := range outcome.appliedFields {
		model.CopyField(row, versions.proposed, field)
	}
	tx.Change.Fields = outcome.appliedFields
	recordEdit(tx, row)
	tx.Audit(r.getName(), change.rowID, api.AuditActionUpdate, outcome.appliedFields...)
	return r.Update(tx, stored, row)
}

// recordRepeatedValues advances the edit time of each field with a Resolver that the change sets to its stored
// value. The Resolver then compares against the latest such change, in whichever order they sync.
func (r Rules[T]) recordRepeatedValues(tx *database.Tx, fields []string, versions rowVersions[T]) error {
	for field := range r.Resolvers {
		editTimes := versions.stored.GetBase().EditTimes
		storedTime, isSetByUser := editTimes.GetFieldTime(field)
		isRepeated := slices.Contains(fields, field) && model.HasEqualField(versions.stored, versions.proposed, field)
		if !isRepeated || !isSetByUser || !tx.Change.Time.After(storedTime) {
			continue
		}
		previous := model.Clone(versions.stored)
		editTimes.ByField[field] = tx.Change.Time.UnixMicro()
		if err := tx.Update(previous, versions.stored); err != nil {
			return err
		}
	}
	return nil
}

// checkUpdate enforces field permissions, immutable fields and preconditions.
func (r Rules[T]) checkUpdate(tx *database.Tx, grant policy.Grant, patch patch, versions rowVersions[T]) error {
	for _, field := range patch.fields {
		if err := RequirePermission(tx, versions.stored, grant.GetUpdatePredicate(field)); err != nil {
			return err
		}
		isImmutable := validation.GetExtension(patch.schema.Properties[field], "x-immutable") == true
		if isImmutable && !model.HasEqualField(versions.stored, versions.proposed, field) {
			return apperror.NewValidation(field, "cannot change after insert")
		}
	}
	for field, rejection := range r.Preconditions {
		if !model.HasEqualField(versions.stored, versions.base, field) || slices.Contains(versions.invalidBaseFields, field) {
			return rejection
		}
	}
	return nil
}
