package model

import (
	"slices"
	"time"

	"sunwright/server/api"
)

// Task is a unit of work in a project. A task with a ticket_id is a service task.
type Task struct {
	Base
	ProjectID    string         `json:"project_id"`
	Stage        api.Stage      `json:"stage"`
	Title        string         `json:"title"`
	AssigneeID   *string        `json:"assignee_id"`
	CrewIDs      []string       `json:"crew_ids" gorm:"column:crew_ids;serializer:json"`
	DueDate      *Date          `json:"due_date"`
	Site         *string        `json:"site" gorm:"serializer:encrypted"`
	Instructions *string        `json:"instructions"`
	TicketID     *string        `json:"ticket_id"`
	Status       api.TaskStatus `json:"status"`
	StartedAt    *time.Time     `json:"started_at"`
	CompletedAt  *time.Time     `json:"completed_at"`
	ReopenedAt   *time.Time     `json:"-"`
	CancelledAt  *time.Time     `json:"-"`
	// RemovalTimes maps the ID of each former member to the time at which they were taken off the task.
	RemovalTimes map[string]time.Time `json:"-" gorm:"serializer:json"`
}

// TableName implements Row.
func (*Task) TableName() string { return "tasks" }

// PartitionID implements PartitionedRow.
func (t *Task) PartitionID() string { return t.ProjectID }

// MemberIDs returns the assignee and the crew, without repeats. A nil task has no members.
func (t *Task) MemberIDs() []string {
	if t == nil {
		return nil
	}
	memberIDs := slices.Clone(t.CrewIDs)
	if t.AssigneeID != nil {
		memberIDs = append(memberIDs, *t.AssigneeID)
	}
	slices.Sort(memberIDs)
	return slices.Compact(memberIDs)
}

// IsOpen reports whether the task is neither done nor cancelled.
func (t *Task) IsOpen() bool {
	return t.Status != api.TaskStatusDone && t.Status != api.TaskStatusCancelled
}

// IsOpenTaskCondition is IsOpen as an SQL condition.
const IsOpenTaskCondition = "status NOT IN ('done', 'cancelled')"

// SubtractMembers returns the IDs of the members of task who are not members of other. Either may be nil.
func SubtractMembers(task, other *Task) []string {
	otherIDs := other.MemberIDs()
	return slices.DeleteFunc(task.MemberIDs(), func(id string) bool { return slices.Contains(otherIDs, id) })
}
