package hr

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var employeeRules = syncengine.Rules[*model.Employee]{
	Insert: insertEmployee,
	Update: updateEmployee,
	Delete: deleteEmployee,
}

var errAlreadyLinked = apperror.New(api.ErrorCodeUserAlreadyLinked, "The employee or the user is already linked")

func insertEmployee(tx *database.Tx, employee *model.Employee) error {
	if err := requireUnlinkedUser(tx, employee.UserID, employee.ID, "user_id"); err != nil {
		return err
	}
	return tx.Insert(employee)
}

func updateEmployee(tx *database.Tx, previous, employee *model.Employee) error {
	if err := requireUnlinkedUser(tx, employee.UserID, employee.ID, "user_id"); err != nil {
		return err
	}
	return tx.Update(previous, employee)
}

func deleteEmployee(tx *database.Tx, employee *model.Employee) error {
	isInUse, err := tx.IsReferenced("employee_id", employee.ID, "attendance", "leave_requests")
	if err != nil {
		return err
	}
	if isInUse {
		return apperror.New(api.ErrorCodeEmployeeInUse, "The employee has attendance or leave")
	}
	return tx.Delete(employee)
}

// LinkEmployee makes the employee with employeeID the record of the user with userID.
// It returns user_already_linked if either is linked to someone else.
func LinkEmployee(tx *database.Tx, employeeID, userID string) error {
	employee, err := database.Get[*model.Employee](tx, employeeID)
	if err != nil {
		return err
	}
	if employee.UserID != nil && *employee.UserID != userID {
		return errAlreadyLinked.WithField("employee_id")
	}
	if err := requireUnlinkedUser(tx, &userID, employeeID, "employee_id"); err != nil {
		return err
	}
	return tx.Modify(employee, func() { employee.UserID = &userID })
}

// requireUnlinkedUser returns an error for field if userID is linked to an employee other than employeeID.
func requireUnlinkedUser(tx *database.Tx, userID *string, employeeID, field string) error {
	if userID == nil {
		return nil
	}
	isLinked, err := tx.Exists("employees", "user_id = ? AND id <> ?", *userID, employeeID)
	if err == nil && isLinked {
		return errAlreadyLinked.WithField(field)
	}
	return err
}

// insertEmployeeOfUser gives a user who set up the company or accepted an invite an employee
// record, unless one is linked already.
func insertEmployeeOfUser(tx *database.Tx, previous, user *model.User) error {
	if !hasJoined(user) || hasJoined(previous) {
		return nil
	}
	isLinked, err := tx.Exists("employees", "user_id = ?", user.ID)
	if err != nil || isLinked {
		return err
	}
	return tx.Insert(&model.Employee{UserID: &user.ID, Name: user.Name})
}

func hasJoined(user *model.User) bool { return user != nil && !user.InvitePending }
