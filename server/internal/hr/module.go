// Package hr holds the business rules of employees, attendance and leave.
package hr

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/syncengine"
)

// Module registers the package's tables and observers.
var Module = syncengine.Module{
	Tables: []syncengine.Table{employeeRules, attendanceRules, leaveRules},
	Observers: []database.Observer{
		database.NewObserver(insertEmployeeOfUser),
		database.NewObserver(markPresentAtCheckIn),
		database.NewObserver(updateLeaveDays),
	},
}
