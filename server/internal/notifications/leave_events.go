package notifications

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

func notifyLeaveStatus(tx *database.Tx, previous, request *model.LeaveRequest) error {
	if request == nil || (previous != nil && previous.Status == request.Status) {
		return nil
	}
	employee, err := database.Get[*model.Employee](tx, request.EmployeeID)
	if err != nil {
		return err
	}
	if err := updateManagerNotifications(tx, request, employee); err != nil {
		return err
	}
	if request.Status == api.LeaveStatusPending {
		// An hr user cannot decide their own request, so that of the only one goes to the admins.
		return notifyMatchesOrAdmins(tx, buildLeaveEvent(api.NotificationKindLeaveRequested, request, employee),
			"role = ? AND id IS DISTINCT FROM ?", api.RoleHr, employee.UserID)
	}
	if employee.UserID == nil {
		return nil
	}
	return notifyUsers(tx, []string{*employee.UserID}, buildLeaveEvent(api.NotificationKindLeaveDecided, request, employee))
}

// updateManagerNotifications notifies the managers of the employee's open tasks that are due during approved leave.
// Managers read only approved leave, so any other status removes those notifications.
func updateManagerNotifications(tx *database.Tx, request *model.LeaveRequest, employee *model.Employee) error {
	if request.Status != api.LeaveStatusApproved {
		return database.DeleteAll[*model.Notification](tx, "row_id = ? AND kind = ?", request.ID, api.NotificationKindLeaveAffectsTasks)
	}
	if employee.UserID == nil {
		return nil
	}
	taskIDs := tx.Query("task_members").Select("task_id").Where("user_id = ? AND is_current", employee.UserID)
	var projectIDs []string
	err := tx.Query("tasks").Where("id IN (?) AND due_date BETWEEN ? AND ? AND "+model.IsOpenTaskCondition, taskIDs, request.From, request.To).
		Distinct().Pluck("project_id", &projectIDs).Error
	if err != nil {
		return err
	}
	leaveEvent := buildLeaveEvent(api.NotificationKindLeaveAffectsTasks, request, employee)
	leaveEvent.idempotencyKey = request.ID
	for _, projectID := range projectIDs {
		project, err := database.Get[*model.Project](tx, projectID)
		if err != nil {
			return err
		}
		if err := notifyManager(tx, project.ManagerID, leaveEvent); err != nil {
			return err
		}
	}
	return nil
}

// buildLeaveEvent omits the request's reason, which managers cannot read.
func buildLeaveEvent(kind api.NotificationKind, request *model.LeaveRequest, employee *model.Employee) event {
	return event{kind: kind, record: request, parameters: parameters{
		"employee": employee.Name, "from": string(request.From), "to": string(request.To), "status": string(request.Status),
	}}
}
