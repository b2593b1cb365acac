package notifications

import (
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

func notifyTaskMembers(tx *database.Tx, previous, task *model.Task) error {
	memberIDsByKind := map[api.NotificationKind][]string{}
	for _, memberID := range task.MemberIDs() {
		if kind := classifyTaskChange(previous, task, memberID); kind != "" {
			memberIDsByKind[kind] = append(memberIDsByKind[kind], memberID)
		}
	}
	if len(memberIDsByKind) == 0 {
		return nil
	}
	project, err := database.Get[*model.Project](tx, task.ProjectID)
	if err != nil {
		return err
	}
	values := parameters{"task": task.Title, "project": project.Name}
	if task.DueDate != nil {
		values["due_date"] = string(*task.DueDate)
	}
	for kind, memberIDs := range memberIDsByKind {
		if err := notifyUsers(tx, memberIDs, event{kind: kind, record: task, parameters: values}); err != nil {
			return err
		}
	}
	return nil
}

// classifyTaskChange returns what the write means to the member with memberID, or the empty kind.
func classifyTaskChange(previous, task *model.Task, memberID string) api.NotificationKind {
	wasPlanned := slices.Contains(previous.MemberIDs(), memberID) && previous.Status != api.TaskStatusCancelled
	switch {
	case wasPlanned && task.Status == api.TaskStatusCancelled:
		return api.NotificationKindTaskCancelled
	case !task.IsOpen():
		return ""
	case !wasPlanned:
		return api.NotificationKindTaskAssigned
	case !model.HasEqualField(previous, task, "due_date"):
		return api.NotificationKindTaskRescheduled
	default:
		return ""
	}
}

// deleteForFormerMembers removes a task's notifications from the users who were taken off it.
func deleteForFormerMembers(tx *database.Tx, previous, task *model.Task) error {
	formerMemberIDs := model.SubtractMembers(previous, task)
	if len(formerMemberIDs) == 0 {
		return nil
	}
	return database.DeleteAll[*model.Notification](tx, "row_id = ? AND user_id IN ?", previous.ID, formerMemberIDs)
}
