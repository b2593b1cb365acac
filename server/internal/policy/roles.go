package policy

import "sunwright/server/api"

// grants maps table names to a role's Grant. A table with no entry is denied.
type grants map[string]Grant

var (
	readAll       = Grant{Read: AllRows}
	readAndInsert = Grant{Read: AllRows, Insert: AllRows}
	writeAll      = Grant{Read: AllRows, Insert: AllRows, Update: AllRows, Delete: AllRows}
)

// commonGrants belong to every role.
var commonGrants = grants{
	"companies": readAll,
	"users": {
		Read:         AllRows,
		FieldUpdates: map[string]Predicate{"name": isSelf, "language": isSelf, "digest_enabled": isSelf},
	},
	"employees":      {Read: isOwnRow},
	"attendance":     {Read: ofOwnEmployee},
	"leave_requests": {Read: ofOwnEmployee, Insert: isOwnPendingLeave, Delete: isOwnPendingLeave},
	"notifications":  {Read: isOwnRow, FieldUpdates: map[string]Predicate{"read_at": isOwnRow}},
}

// fieldWorkGrants are a technician's rights, which sales, store and accountant users have on their own tasks too.
var fieldWorkGrants = grants{
	"customers": {
		Read:         isOwnCustomer,
		HiddenFields: []string{"type", "email", "billing_address", "monthly_kwh", "created_by", "archived_at"},
	},
	"projects": {Read: isOwnProject, FormerRead: isFormerProject},
	"tasks":    {Read: isOwnTask, FormerRead: isFormerTask, FieldUpdates: map[string]Predicate{"status": isFormerTask}},
	"checklist_items": {
		Read: onOwnTask, FormerRead: onFormerTask,
		FieldUpdates: map[string]Predicate{"answer": onFormerTask, "skip_reason": onFormerTask},
	},
	"time_entries": {
		Read: isOwnRowOnOwnTask, FormerRead: isOwnRowOnFormerTask,
		Insert: isOwnRowOnFormerTask, Update: isOwnRowOnFormerTask, Delete: isOwnRowOnFormerTask,
	},
	"check_ins":         {Read: onOwnTask, Insert: onFormerTask},
	"task_notes":        {Read: onOwnTask, Insert: onFormerTask},
	"material_usages":   {Read: onOwnTask, FormerRead: onFormerTask, Insert: onFormerTask, Delete: isOwnRow},
	"project_materials": {Read: inOwnProject},
	"equipment":         {Read: inOwnProject, FormerRead: inFormerProject, Insert: inFormerProject, Update: inFormerProject},
	"string_tests":      {Read: inOwnProject, Insert: inFormerProject},
	"photos":            {Read: inOwnProject, FormerRead: isOwnRow, Insert: isFieldWorkPhoto},
	"items":             readAll,
	"stock_movements":   {Read: inOwnProject},
}

var projectManagerGrants = grants{
	"customers":         readAll,
	"quotes":            readAll,
	"tickets":           {Read: AllRows, Insert: AllRows, FieldUpdates: map[string]Predicate{"status": isAssignee}},
	"ticket_comments":   readAndInsert,
	"projects":          writeAll,
	"project_templates": writeAll,
	"milestones":        writeAll,
	"tasks":             writeAll,
	"checklist_items":   writeAll,
	"time_entries":      writeAll,
	"check_ins":         readAndInsert,
	"task_notes":        readAndInsert,
	"material_usages":   writeAll,
	"project_materials": writeAll,
	"equipment":         writeAll,
	"string_tests":      writeAll,
	"photos":            {Read: AllRows, Insert: AllRows, Update: hasProject, Delete: hasProject},
	"items":             readAll,
	"stock_movements":   readAll,
	"purchase_orders":   readAll,
	"invoices":          readAll,
	"payments":          readAll,
	"credit_notes":      readAll,
	"refunds":           readAll,
	"expenses":          {Read: hasProject},
	"employees":         {Read: AllRows, HiddenFields: []string{"position", "phone", "join_date", "archived_at"}},
	"leave_requests":    {Read: isApproved, MaskedFields: map[string]Predicate{"reason": ofOwnEmployee}},
}

var salesGrants = grants{
	"customers":       writeAll,
	"quotes":          writeAll,
	"tickets":         writeAll,
	"ticket_comments": {Read: AllRows, Insert: AllRows, Update: isAuthor, Delete: isAuthor},
	"projects":        readAll,
	"milestones":      readAll,
	"tasks":           readAll,
	"equipment":       readAll,
	"string_tests":    readAll,
	"photos":          {Read: AllRows, Insert: isTicketPhoto, Update: isTicketPhoto, Delete: isTicketPhoto},
	"invoices":        readAll,
	"payments":        readAll,
	"credit_notes":    readAll,
	"refunds":         readAll,
}

var storeGrants = grants{
	"projects":            readAll,
	"material_usages":     readAll,
	"project_materials":   readAll,
	"items":               writeAll,
	"stock_movements":     readAndInsert,
	"purchase_orders":     writeAll,
	"receipt_corrections": readAndInsert,
}

var accountantGrants = grants{
	"companies":           {Read: AllRows, FieldUpdates: map[string]Predicate{"books_locked_through": AllRows}},
	"customers":           {Read: AllRows, FieldUpdates: map[string]Predicate{"billing_address": AllRows}},
	"quotes":              readAll,
	"projects":            readAll,
	"milestones":          writeAll,
	"tasks":               readAll,
	"time_entries":        readAll,
	"material_usages":     readAll,
	"project_materials":   readAll,
	"stock_movements":     readAll,
	"purchase_orders":     readAll,
	"receipt_corrections": readAndInsert,
	"invoices":            writeAll,
	"payments":            writeAll,
	"credit_notes":        writeAll,
	"refunds":             writeAll,
	"expenses":            writeAll,
	"employees":           readAll,
	"attendance":          readAll,
}

var hrGrants = grants{
	"employees":      writeAll,
	"attendance":     writeAll,
	"leave_requests": writeAll,
}

// fieldSet maps table names to fields.
type fieldSet map[string][]string

var (
	stockCostFields = fieldSet{
		"items":           {"unit_cost"},
		"stock_movements": {"unit_cost", "value_delta"},
	}
	projectCostFields = fieldSet{
		"companies":    {"labour_rate"},
		"projects":     {"budget", "material_cost", "labour_cost"},
		"time_entries": {"labour_cost"},
	}
	contractFields  = fieldSet{"projects": {"contract_value"}}
	salePriceFields = fieldSet{"items": {"sale_price"}}
)

var matrix = map[api.Role]grants{
	api.RoleAdmin:          combineGrants(buildAdminGrants(), commonGrants),
	api.RoleProjectManager: combineGrants(projectManagerGrants, commonGrants),
	api.RoleTechnician: combineGrants(fieldWorkGrants, commonGrants).
		hideFields(stockCostFields, projectCostFields, contractFields, salePriceFields),
	api.RoleSales:      combineGrants(salesGrants, fieldWorkGrants, commonGrants).hideFields(stockCostFields, projectCostFields),
	api.RoleStore:      combineGrants(storeGrants, fieldWorkGrants, commonGrants).hideFields(projectCostFields, contractFields),
	api.RoleAccountant: combineGrants(accountantGrants, fieldWorkGrants, commonGrants),
	api.RoleHr:         combineGrants(hrGrants, commonGrants).hideFields(projectCostFields),
}
