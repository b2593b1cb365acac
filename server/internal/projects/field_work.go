package projects

import "sunwright/server/internal/database"

// fieldWorkSources are the tables that record field work, each with the condition that selects the work on a set of tasks.
var fieldWorkSources = []struct{ table, condition string }{
	{"check_ins", "task_id = ANY(?)"},
	{"time_entries", "task_id = ANY(?)"},
	{"task_notes", "task_id = ANY(?)"},
	{"material_usages", "task_id = ANY(?)"},
	{"photos", "owner_type = 'task' AND owner_id = ANY(?)"},
	{"checklist_items", "task_id = ANY(?) AND (answer IS NOT NULL OR skip_reason IS NOT NULL)"},
}

// HasFieldWork reports whether any task whose taskColumn equals id has check-ins, time, notes, materials, photos or answers.
func HasFieldWork(tx *database.Tx, taskColumn, id string) (bool, error) {
	var taskIDs []string
	if err := tx.Query("tasks").Where(taskColumn+" = ?", id).Pluck("id", &taskIDs).Error; err != nil || len(taskIDs) == 0 {
		return false, err
	}
	for _, source := range fieldWorkSources {
		if exists, err := tx.Exists(source.table, source.condition, database.Array[string](taskIDs)); exists || err != nil {
			return exists, err
		}
	}
	return false, nil
}
