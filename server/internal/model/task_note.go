package model

// TaskNote is a note written on a task.
type TaskNote struct {
	Base
	TaskID    string `json:"task_id"`
	ProjectID string `json:"project_id"`
	AuthorID  string `json:"author_id"`
	Body      string `json:"body"`
}

// TableName implements Row.
func (*TaskNote) TableName() string { return "task_notes" }

// PartitionID implements PartitionedRow.
func (t *TaskNote) PartitionID() string { return t.ProjectID }
