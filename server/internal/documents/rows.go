package documents

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// findReference returns the row that an optional reference names, or nil.
func findReference[T model.Row](tx *database.Tx, id *string) (row T, err error) {
	if id == nil {
		return row, nil
	}
	return database.FindByID[T](tx, *id)
}

// mapRowsByID returns the rows of type T that match condition.
func mapRowsByID[T model.Row](tx *database.Tx, condition string, arguments ...any) (map[string]T, error) {
	rows, err := database.List[T](tx, condition, arguments...)
	rowsByID := make(map[string]T, len(rows))
	for _, row := range rows {
		rowsByID[row.GetBase().ID] = row
	}
	return rowsByID, err
}

// groupRows splits rows by getKey, and keeps their order within each group.
func groupRows[T any](rows []T, getKey func(row T) string) map[string][]T {
	groups := map[string][]T{}
	for _, row := range rows {
		key := getKey(row)
		groups[key] = append(groups[key], row)
	}
	return groups
}

// getValue returns the value of an optional field, or the zero value.
func getValue[T any](field *T) (value T) {
	if field == nil {
		return value
	}
	return *field
}

// formatOptional returns the formatted value of an optional field, or the empty string.
func formatOptional[T any](field *T, format func(value T) string) string {
	if field == nil {
		return ""
	}
	return format(*field)
}
