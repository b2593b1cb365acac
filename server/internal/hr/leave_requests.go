package hr

import (
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

const maxLeaveDayCount = 366

var leaveRules = syncengine.Rules[*model.LeaveRequest]{
	Insert: insertLeave,
	Update: updateLeave,
	Delete: syncengine.DeleteRow[*model.LeaveRequest],
}

func insertLeave(tx *database.Tx, request *model.LeaveRequest) error {
	if err := validateLeaveLength(request); err != nil {
		return err
	}
	if err := syncengine.InsertAuthorizedRow(tx, request); err != nil {
		return err
	}
	if err := requireOtherApprover(tx, request); err != nil {
		return err
	}
	return requireNoOverlap(tx, request)
}

func updateLeave(tx *database.Tx, previous, request *model.LeaveRequest) error {
	if request.Status == api.LeaveStatusPending && previous.Status != api.LeaveStatusPending {
		return apperror.New(api.ErrorCodeInvalidTransition, "A decided request cannot return to pending").WithField("status")
	}
	if err := validateLeaveLength(request); err != nil {
		return err
	}
	if err := requireOtherApprover(tx, request); err != nil {
		return err
	}
	if err := requireNoOverlap(tx, request); err != nil {
		return err
	}
	return tx.Update(previous, request)
}

func countLeaveDays(request *model.LeaveRequest) int {
	return int(request.To.Time().Sub(request.From.Time())/(24*time.Hour)) + 1
}

func validateLeaveLength(request *model.LeaveRequest) error {
	if request.To < request.From {
		return apperror.NewValidation("to", "must not be before from")
	}
	if countLeaveDays(request) > maxLeaveDayCount {
		return apperror.New(api.ErrorCodeLeaveTooLong, "Leave can be at most 366 days").WithField("to")
	}
	return nil
}

// requireOtherApprover rejects a write that leaves the actor's own request decided, unless they are an admin.
func requireOtherApprover(tx *database.Tx, request *model.LeaveRequest) error {
	if request.Status == api.LeaveStatusPending || tx.Actor.Role == api.RoleAdmin {
		return nil
	}
	isOwnRequest, err := tx.Exists("employees", "id = ? AND user_id = ?", request.EmployeeID, tx.Actor.UserID)
	if err == nil && isOwnRequest {
		return apperror.New(api.ErrorCodeOwnLeaveDecision, "Only an admin may decide their own leave").WithField("status")
	}
	return err
}

func requireNoOverlap(tx *database.Tx, request *model.LeaveRequest) error {
	if request.Status == api.LeaveStatusRejected {
		return nil
	}
	hasOverlap, err := tx.Exists("leave_requests", `employee_id = ? AND id <> ? AND status <> ? AND "from" <= ? AND "to" >= ?`,
		request.EmployeeID, request.ID, api.LeaveStatusRejected, request.To, request.From)
	if err == nil && hasOverlap {
		return apperror.New(api.ErrorCodeLeaveOverlap, "The days overlap pending or approved leave").WithField("to")
	}
	return err
}
