package testkit

import "github.com/stretchr/testify/require"

// GetEmployeeID returns the ID of the employee record that is linked to the user.
func (u *User) GetEmployeeID() (employeeID string) {
	u.t.Helper()
	require.NoError(u.t, Store.QueryAllCompanies(u.t.Context()).Table("employees").
		Select("id").Where("user_id = ?", u.ID).Row().Scan(&employeeID))
	return employeeID
}

// RequestLeave inserts the user's own pending leave request and returns its ID.
func (u *User) RequestLeave(from, to string, overrides ...Row) string {
	u.t.Helper()
	return u.Insert("leave_requests", Row{"employee_id": u.GetEmployeeID(), "from": from, "to": to}, mergeRows(overrides...))
}
