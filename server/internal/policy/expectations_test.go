package policy_test

import "sunwright/server/api"

// This file states the product's rules independently of the policy package. Never derive it from the matrix.

// relations lists the jobs in whose rows an operation is allowed.
type relations []relation

var (
	allRows       = relations{assigned, crew, sameProject, removed, unrelated}
	ownRows       = relations{assigned, removed}
	othersRows    = relations{crew, sameProject, unrelated}
	ownTasks      = relations{assigned, crew}
	ownProjects   = relations{assigned, crew, sameProject}
	everOnTask    = relations{assigned, crew, removed}
	everInProject = relations{assigned, crew, sameProject, removed}
)

// rights are what one role may do with one subject. The zero value allows nothing.
type rights struct {
	read, insert, update, delete relations
	// fieldUpdates replace update for single fields.
	fieldUpdates map[string]relations
}

const (
	admin      = api.RoleAdmin
	manager    = api.RoleProjectManager
	technician = api.RoleTechnician
	sales      = api.RoleSales
	store      = api.RoleStore
	accountant = api.RoleAccountant
	hr         = api.RoleHr
)

var (
	readOnly        = rights{read: allRows}
	appendOnly      = rights{read: allRows, insert: allRows}
	appendAndDelete = rights{read: allRows, insert: allRows, delete: allRows}
	readWrite       = rights{read: allRows, insert: allRows, update: allRows, delete: allRows}
	readAndUpdate   = rights{read: allRows, update: allRows}
	readOwn         = rights{read: ownRows}
	readInScope     = rights{read: ownProjects}

	editProfile = rights{
		read: allRows, fieldUpdates: map[string]relations{"name": ownRows, "language": ownRows, "digest_enabled": ownRows},
	}
	markRead     = rights{read: ownRows, update: ownRows}
	requestLeave = rights{read: ownRows, insert: ownRows, delete: ownRows}
	// Nobody but an admin decides their own request.
	decideLeave = rights{read: allRows, insert: othersRows, update: allRows, delete: allRows}

	// A technician's rights. Sales, store and accountant users have them too, on their own tasks.
	changeStatus    = rights{read: ownTasks, fieldUpdates: map[string]relations{"status": everOnTask}}
	answerChecklist = rights{read: ownTasks, fieldUpdates: map[string]relations{"answer": everOnTask, "skip_reason": everOnTask}}
	recordTime      = rights{read: relations{assigned}, insert: ownRows, update: ownRows, delete: ownRows}
	addToTask       = rights{read: ownTasks, insert: everOnTask}
	recordUsage     = rights{read: ownTasks, insert: everOnTask, delete: ownRows}
	addToProject    = rights{read: ownProjects, insert: everInProject}
	recordEquipment = rights{read: ownProjects, insert: everInProject, update: everInProject}
	addTaskPhoto    = rights{read: ownProjects, insert: everOnTask}
)

func (r rights) withFullRead() rights {
	r.read = allRows
	return r
}

// expectedRights maps each subject to its roles. A role with no entry may do nothing.
var expectedRights = map[string]map[api.Role]rights{
	"companies": {
		admin: readAndUpdate, manager: readOnly, technician: readOnly, sales: readOnly, store: readOnly, hr: readOnly,
		accountant: {read: allRows, fieldUpdates: map[string]relations{"books_locked_through": allRows}},
	},
	"users": {
		admin: readAndUpdate, manager: editProfile, technician: editProfile, sales: editProfile, store: editProfile,
		accountant: editProfile, hr: editProfile,
	},
	"customers": {
		admin: readWrite, manager: readOnly, technician: readInScope, sales: readWrite, store: readInScope,
		accountant: {read: allRows, fieldUpdates: map[string]relations{"billing_address": allRows}},
	},
	"quotes": {admin: readWrite, manager: readOnly, sales: readWrite, accountant: readOnly},
	"tickets": {
		admin: readWrite, sales: readWrite,
		manager: {read: allRows, insert: allRows, fieldUpdates: map[string]relations{"status": ownRows}},
	},
	"ticket_comments": {
		admin: readWrite, manager: appendOnly,
		sales: {read: allRows, insert: allRows, update: ownRows, delete: ownRows},
	},
	"projects": {
		admin: readWrite, manager: readWrite, technician: readInScope, sales: readOnly, store: readOnly, accountant: readOnly,
	},
	"project_templates": {admin: readWrite, manager: readWrite},
	"milestones":        {admin: readWrite, manager: readWrite, sales: readOnly, accountant: readWrite},
	"tasks": {
		admin: readWrite, manager: readWrite, technician: changeStatus,
		sales: changeStatus.withFullRead(), store: changeStatus, accountant: changeStatus.withFullRead(),
	},
	"checklist_items": {
		admin: readWrite, manager: readWrite, technician: answerChecklist,
		sales: answerChecklist, store: answerChecklist, accountant: answerChecklist,
	},
	"time_entries": {
		admin: readWrite, manager: readWrite, technician: recordTime,
		sales: recordTime, store: recordTime, accountant: recordTime.withFullRead(),
	},
	"check_ins": {
		admin: appendOnly, manager: appendOnly, technician: addToTask, sales: addToTask, store: addToTask, accountant: addToTask,
	},
	"task_notes": {
		admin: appendOnly, manager: appendOnly, technician: addToTask, sales: addToTask, store: addToTask, accountant: addToTask,
	},
	"material_usages": {
		admin: readWrite, manager: readWrite, technician: recordUsage,
		sales: recordUsage, store: recordUsage.withFullRead(), accountant: recordUsage.withFullRead(),
	},
	"project_materials": {
		admin: readWrite, manager: readWrite, technician: readInScope, sales: readInScope, store: readOnly, accountant: readOnly,
	},
	"equipment": {
		admin: readWrite, manager: readWrite, technician: recordEquipment,
		sales: recordEquipment.withFullRead(), store: recordEquipment, accountant: recordEquipment,
	},
	"string_tests": {
		admin: readWrite, manager: readWrite, technician: addToProject,
		sales: addToProject.withFullRead(), store: addToProject, accountant: addToProject,
	},
	"photos/task": {
		admin: readWrite, manager: readWrite, technician: addTaskPhoto,
		sales: addTaskPhoto.withFullRead(), store: addTaskPhoto, accountant: addTaskPhoto,
	},
	"photos/project": {
		admin: readWrite, manager: readWrite, technician: addToProject,
		sales: addToProject.withFullRead(), store: addToProject, accountant: addToProject,
	},
	"photos/ticket": {admin: readWrite, manager: appendOnly, sales: readWrite},
	"items": {
		admin: readWrite, manager: readOnly, technician: readOnly, sales: readOnly, store: readWrite, accountant: readOnly,
	},
	"stock_movements/issue": {
		admin: appendOnly, manager: readOnly, technician: readInScope, sales: readInScope, store: appendOnly, accountant: readOnly,
	},
	"stock_movements/receive": {admin: appendOnly, manager: readOnly, store: appendOnly, accountant: readOnly},
	"purchase_orders":         {admin: readWrite, manager: readOnly, store: readWrite, accountant: readOnly},
	"receipt_corrections":     {admin: appendOnly, store: appendOnly, accountant: appendOnly},
	"invoices":                {admin: readWrite, manager: readOnly, sales: readOnly, accountant: readWrite},
	"credit_notes":            {admin: appendOnly, manager: readOnly, sales: readOnly, accountant: appendOnly},
	"payments":                {admin: appendAndDelete, manager: readOnly, sales: readOnly, accountant: appendAndDelete},
	"refunds":                 {admin: appendAndDelete, manager: readOnly, sales: readOnly, accountant: appendAndDelete},
	"expenses/project":        {admin: readWrite, manager: readOnly, accountant: readWrite},
	"expenses/overhead":       {admin: readWrite, accountant: readWrite},
	"employees": {
		admin: readWrite, manager: readOnly, technician: readOwn, sales: readOwn, store: readOwn, accountant: readOnly, hr: readWrite,
	},
	"attendance": {
		admin: readWrite, manager: readOwn, technician: readOwn, sales: readOwn, store: readOwn, accountant: readOnly, hr: readWrite,
	},
	"leave_requests/pending": {
		admin: readWrite, manager: requestLeave, technician: requestLeave, sales: requestLeave, store: requestLeave,
		accountant: requestLeave, hr: readWrite,
	},
	"leave_requests/approved": {
		admin: readWrite, manager: readOnly, technician: readOwn, sales: readOwn, store: readOwn, accountant: readOwn, hr: decideLeave,
	},
	"leave_requests/rejected": {
		admin: readWrite, manager: readOwn, technician: readOwn, sales: readOwn, store: readOwn, accountant: readOwn, hr: decideLeave,
	},
	"notifications": {
		admin: markRead, manager: markRead, technician: markRead, sales: markRead, store: markRead, accountant: markRead, hr: markRead,
	},
}

// Field users read a customer's name, phone, site_address and roof_type.
var officeCustomerFields = []string{"type", "email", "billing_address", "monthly_kwh", "created_by", "archived_at"}

// expectedHiddenFields lists, by role and table, the fields that are neither read nor written.
var expectedHiddenFields = map[api.Role]map[string][]string{
	manager: {"employees": {"position", "phone", "join_date", "archived_at"}},
	technician: {
		"companies":       {"labour_rate"},
		"customers":       officeCustomerFields,
		"projects":        {"budget", "contract_value", "material_cost", "labour_cost"},
		"time_entries":    {"labour_cost"},
		"items":           {"unit_cost", "sale_price"},
		"stock_movements": {"unit_cost", "value_delta"},
	},
	sales: {
		"companies":       {"labour_rate"},
		"projects":        {"budget", "material_cost", "labour_cost"},
		"time_entries":    {"labour_cost"},
		"items":           {"unit_cost"},
		"stock_movements": {"unit_cost", "value_delta"},
	},
	store: {
		"companies":    {"labour_rate"},
		"customers":    officeCustomerFields,
		"projects":     {"budget", "contract_value", "material_cost", "labour_cost"},
		"time_entries": {"labour_cost"},
	},
	hr: {"companies": {"labour_rate"}},
}
