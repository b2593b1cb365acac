package syncengine

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
	"sunwright/server/internal/validation"
)

// rowVersions are the three sides of a merge.
type rowVersions[T model.Row] struct {
	base, stored, proposed T
	baseValues             map[string]any
	// invalidBaseFields have a base value that no stored row can hold.
	invalidBaseFields []string
}

func buildVersions[T model.Row](stored T, patch patch, grant policy.Grant, change change) (versions rowVersions[T], err error) {
	versions = rowVersions[T]{stored: stored, baseValues: map[string]any{}}
	for field, value := range change.BaseValues {
		property, isKnown := patch.schema.Properties[field]
		if !isKnown || grant.IsHidden(field) {
			continue
		}
		versions.baseValues[field], err = new(validation.Validator).Normalize(property, value, "base_values."+field)
		if err != nil {
			// The base is the value of an earlier queued change that was rejected. It must not reject this one too.
			delete(versions.baseValues, field)
			versions.invalidBaseFields = append(versions.invalidBaseFields, field)
		}
	}
	if versions.base, err = applyValues(stored, versions.baseValues); err != nil {
		return versions, err
	}
	versions.proposed, err = applyValues(stored, patch.values)
	return versions, err
}

// mergeOutcome sorts the fields that an update would change.
type mergeOutcome struct {
	appliedFields []string
	// wonFields and lostFields were changed in two places.
	wonFields, lostFields []string
}

func (r Rules[T]) mergeFields(tx *database.Tx, fields []string, versions rowVersions[T]) (mergeOutcome, error) {
	var outcome mergeOutcome
	for _, field := range fields {
		if model.HasEqualField(versions.stored, versions.proposed, field) {
			continue
		}
		isConflict, wins := versions.compareField(tx, field)
		if resolve, hasResolver := r.Resolvers[field]; hasResolver {
			var err error
			if wins, err = resolve(tx, versions.base, versions.stored, versions.proposed); err != nil {
				return outcome, err
			}
		}
		if !wins {
			outcome.lostFields = append(outcome.lostFields, field)
			continue
		}
		outcome.appliedFields = append(outcome.appliedFields, field)
		if isConflict {
			outcome.wonFields = append(outcome.wonFields, field)
		}
	}
	return outcome, nil
}

// compareField applies the default rule: if another edit set the field unseen, the later of the two wins.
func (v rowVersions[T]) compareField(tx *database.Tx, field string) (isConflict, wins bool) {
	storedTime, isSetByUser := v.stored.GetBase().EditTimes.GetFieldTime(field)
	if !isSetByUser {
		return false, true
	}
	isStoredLater := storedTime.After(tx.Change.Time)
	isConflict = isStoredLater
	if _, hasBaseValue := v.baseValues[field]; hasBaseValue {
		isConflict = !model.HasEqualField(v.stored, v.base, field)
	}
	return isConflict, !isConflict || !isStoredLater
}

func (o mergeOutcome) buildConflict() *api.Conflict {
	switch {
	case len(o.lostFields) > 0:
		return &api.Conflict{Winner: api.ConflictWinnerServer, Fields: o.lostFields}
	case len(o.wonFields) > 0:
		return &api.Conflict{Winner: api.ConflictWinnerClient, Fields: o.wonFields}
	default:
		return nil
	}
}

// hasUnseenEdit reports whether another user edited stored after the cursor that the change was based on.
func hasUnseenEdit(tx *database.Tx, stored model.Row, change change) bool {
	if change.BaseCursor == nil {
		return false
	}
	for userID, receivedAt := range stored.GetBase().EditTimes.ByUser {
		if userID != tx.Actor.UserID && receivedAt > change.BaseCursor.UnixMicro() {
			return true
		}
	}
	return false
}
