package projects

import "sunwright/server/internal/database"

// fieldWorkSources are the tables that record field work, each with the condition that selects the work on a set of tasks.
var fieldWorkSources = []struct{ table, condition string }{
	{"check_ins", "task_id IN (?)"},
	{"time_entries", "task_id IN (?)"},
	{"task_notes", "task_id IN (?)"},
	{"material_usages", "task_id IN (?)"},
	{"photos", "owner_type = 'task' AND owner_id IN (?)"},
	{"checklist_items", "task_id IN (?) AND (answer IS NOT NULL OR skip_reason IS NOT NULL)"},
}

// HasFieldWork reports whether any task whose taskColumn equals id has check-ins, time, notes, materials, photos or answers.
func HasFieldWork(tx *database.Tx, taskColumn, id string) (bool, error) {
	for _, source := range fieldWorkSources {
		taskIDs := tx.Query("tasks").Select("id").Where(taskColumn+" = ?", id)
		if exists, err := tx.Exists(source.table, source.condition, taskIDs); exists || err != nil {
			return exists, err
		}
	}
	return false, nil
}
