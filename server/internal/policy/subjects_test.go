package policy_test

import (
	"strings"

	"github.com/google/uuid"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/testkit"
)

type row = testkit.Row

// subject is a table, or the kind of its rows that follows the slash in the subject's name.
type subject struct {
	// buildRow returns the values of a valid insert.
	buildRow func(j *job) row
	// getTargetID returns the row to read, update and delete. If it is nil, that row is inserted from buildRow.
	getTargetID func(j *job) string
	// inUseCode rejects a permitted delete of the target, which other rows refer to.
	inUseCode api.ErrorCode
}

func getTable(subjectName string) string {
	table, _, _ := strings.Cut(subjectName, "/")
	return table
}

var subjects = map[string]subject{
	"companies": {
		buildRow:    func(*job) row { return row{"name": "Second company", "currency": "USD", "tax_rate": "0"} },
		getTargetID: func(j *job) string { return j.company.ID },
	},
	"users": {
		buildRow:    func(*job) row { return row{"name": "Uninvited", "role": "admin"} },
		getTargetID: func(j *job) string { return j.author.ID },
	},
	"customers": {
		buildRow:    func(*job) row { return row{"name": "Ada Brandt", "phone": "303-555-0100"} },
		getTargetID: func(j *job) string { return j.customerID },
		inUseCode:   api.ErrorCodeCustomerInUse,
	},
	"quotes":   {buildRow: buildSalesDocument},
	"invoices": {buildRow: buildSalesDocument},
	"tickets": {buildRow: func(j *job) row {
		return row{"customer_id": j.customerID, "subject": "No output", "assignee_id": j.author.ID}
	}},
	"ticket_comments": {buildRow: func(j *job) row { return row{"ticket_id": j.ticketID, "body": "Called back"} }},
	"projects": {
		buildRow:    func(j *job) row { return row{"customer_id": j.customerID, "system_kwp": "5"} },
		getTargetID: func(j *job) string { return j.projectID },
		inUseCode:   api.ErrorCodeProjectInUse,
	},
	"project_templates": {buildRow: func(*job) row { return row{"name": uuid.NewString()} }},
	"milestones": {buildRow: func(j *job) row {
		return row{"project_id": j.projectID, "label": "Balance", "amount": moneyValue, "stage": "commissioning"}
	}},
	"tasks": {
		buildRow:    func(j *job) row { return row{"project_id": j.projectID, "title": "Survey", "stage": "survey"} },
		getTargetID: func(j *job) string { return j.taskID },
		inUseCode:   api.ErrorCodeTaskInUse,
	},
	"checklist_items": {buildRow: func(j *job) row { return row{"task_id": j.taskID, "label": "Rafters", "kind": "text"} }},
	"time_entries": {buildRow: func(j *job) row {
		date := createUniqueDate()
		return row{"task_id": j.taskID, "user_id": j.author.ID, "started_at": date + "T08:00:00Z", "ended_at": date + "T09:00:00Z"}
	}},
	"check_ins":       {buildRow: func(j *job) row { return row{"task_id": j.taskID} }},
	"task_notes":      {buildRow: func(j *job) row { return row{"task_id": j.taskID, "body": "Gate code 12"} }},
	"material_usages": {buildRow: func(j *job) row { return row{"task_id": j.taskID, "item_id": j.itemID, "qty": "1"} }},
	"project_materials": {buildRow: func(j *job) row {
		itemID := j.company.AddItem()
		return row{"id": syncengine.BuildNaturalID(j.projectID, itemID), "project_id": j.projectID, "item_id": itemID}
	}},
	"equipment": {buildRow: func(j *job) row {
		return row{"project_id": j.projectID, "item_id": j.itemID, "serial_number": uuid.NewString()}
	}},
	"string_tests":   {buildRow: func(j *job) row { return row{"project_id": j.projectID, "label": "A", "module_count": 8} }},
	"photos/task":    {buildRow: func(j *job) row { return row{"owner_type": "task", "owner_id": j.taskID} }},
	"photos/project": {buildRow: func(j *job) row { return row{"owner_type": "project", "owner_id": j.projectID} }},
	"photos/ticket":  {buildRow: func(j *job) row { return row{"owner_type": "ticket", "owner_id": j.ticketID} }},
	"items":          {buildRow: func(*job) row { return row{"sku": uuid.NewString(), "name": "Rail", "unit_cost": moneyValue} }},
	"stock_movements/issue": {buildRow: func(j *job) row {
		return row{"item_id": j.itemID, "type": "issue", "qty": "1", "project_id": j.projectID}
	}},
	"stock_movements/receive": {buildRow: func(j *job) row { return row{"item_id": j.itemID, "type": "receive", "qty": "1"} }},
	"purchase_orders": {buildRow: func(j *job) row {
		return row{"supplier": "Brightway", "lines": []row{{"item_id": j.itemID, "qty": "1", "unit_cost": moneyValue}}}
	}},
	"receipt_corrections": {buildRow: func(j *job) row {
		return row{"stock_movement_id": j.company.ReceiveStock(j.itemID, "2", moneyValue), "qty": "1", "unit_cost": moneyValue}
	}},
	"payments":     {buildRow: buildPayment},
	"credit_notes": {buildRow: func(j *job) row { return row{"invoice_id": j.invoiceID, "subtotal": moneyValue} }},
	"refunds": {buildRow: func(j *job) row {
		return row{"invoice_id": j.invoiceID, "amount": moneyValue, "payment_id": j.company.Admin.Insert("payments", buildPayment(j))}
	}},
	"expenses/project": {buildRow: func(j *job) row {
		return row{"project_id": j.projectID, "category": "Permit", "amount": moneyValue}
	}},
	"expenses/overhead": {buildRow: func(*job) row { return row{"category": "Rent", "amount": moneyValue} }},
	"employees": {
		buildRow:    func(*job) row { return row{"name": "Casual worker"} },
		getTargetID: func(j *job) string { return j.employeeID },
		inUseCode:   api.ErrorCodeEmployeeInUse,
	},
	"attendance": {buildRow: func(j *job) row {
		date := createUniqueDate()
		return row{"id": syncengine.BuildNaturalID(j.employeeID, date), "employee_id": j.employeeID, "date": date, "status": "present"}
	}},
	"leave_requests/pending":  {buildRow: func(j *job) row { return buildLeave(j, api.LeaveStatusPending) }},
	"leave_requests/approved": {buildRow: func(j *job) row { return buildLeave(j, api.LeaveStatusApproved) }},
	"leave_requests/rejected": {buildRow: func(j *job) row { return buildLeave(j, api.LeaveStatusRejected) }},
	"notifications":           {buildRow: func(*job) row { return row{} }, getTargetID: addNotification},
}

func buildSalesDocument(j *job) row {
	return row{"customer_id": j.customerID, "lines": testkit.BuildQuoteLines(moneyValue)}
}

func buildPayment(j *job) row { return row{"invoice_id": j.invoiceID, "amount": moneyValue} }

func buildLeave(j *job, status api.LeaveStatus) row {
	date := createUniqueDate()
	return row{"employee_id": j.employeeID, "from": date, "to": date, "reason": "Surgery", "status": status}
}

func addNotification(j *job) string {
	notification := &model.Notification{
		UserID: j.author.ID, Kind: api.NotificationKindTaskAssigned, RowTable: api.TableNameTasks, RowID: j.taskID,
		Parameters: map[string]string{},
	}
	j.company.Write(func(tx *database.Tx) error { return tx.Insert(notification) })
	return notification.ID
}
