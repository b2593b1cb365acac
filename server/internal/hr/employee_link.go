package hr

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// LinkEmployee makes the employee with employeeID the record of the user with userID.
// It is refused if either is linked to someone else.
func LinkEmployee(tx *database.Tx, employeeID, userID string) error {
	employee, err := database.Get[*model.Employee](tx, employeeID)
	if err != nil {
		return err
	}
	hasOtherEmployee, err := tx.Exists("employees", "user_id = ? AND id <> ?", userID, employeeID)
	if err != nil {
		return err
	}
	hasOtherUser := employee.UserID != nil && *employee.UserID != userID
	if hasOtherEmployee || hasOtherUser {
		return apperror.New(api.ErrorCodeUserAlreadyLinked, "The employee or the user is already linked").WithField("employee_id")
	}
	return tx.Modify(employee, func() { employee.UserID = &userID })
}
