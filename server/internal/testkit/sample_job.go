package testkit

import (
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/syncengine"
)

// The personal values of a SampleJob.
const (
	companyAddress = "77 Foundry Road, Denver"
	customerPhone  = "303-555-0142"
	customerEmail  = "nora@whitfield.example"
	siteAddress    = "418 Juniper Lane, Boulder"
	billingAddress = "9 Larkspur Court, Golden"
	signature      = "M10,20 L35,48 L72,15"
	latitude       = "40.01498612"
	longitude      = "-105.27054634"
	employeePhone  = "720-555-0188"
	leaveReason    = "Knee surgery"
)

// PersonalValues lists the values of a SampleJob that the server stores only as ciphertext.
var PersonalValues = []string{
	companyAddress, customerPhone, customerEmail, siteAddress, billingAddress, signature, latitude, longitude, employeePhone, leaveReason,
}

// SampleJob is one job from quote to refund. Its changes insert into every table that an admin can push to,
// and fill every encrypted column.
type SampleJob struct {
	Changes    []Change
	CustomerID string
	ProjectID  string
	TaskID     string
	ItemID     string
}

// BuildSampleJob returns a SampleJob for the admin of the company with companyID to push.
func BuildSampleJob(companyID string) *SampleJob {
	job := &SampleJob{}
	job.addUpdate("companies", companyID, Row{"address": companyAddress, "labour_rate": "45"})
	job.addSale()
	job.addFieldWork()
	job.addInventory()
	job.addAccounting()
	job.addEmployee()
	return job
}

// BuildPhotoForm returns the fields of an upload that adds a photo to the job's task.
func (j *SampleJob) BuildPhotoForm() map[string]string {
	return map[string]string{"owner_type": "task", "owner_id": j.TaskID}
}

// addInsert derives the row's ID from naturalKey or else from table, so that a stored fuzz input names
// the same row in every run.
func (j *SampleJob) addInsert(table string, values Row, naturalKey ...string) (id string) {
	if naturalKey == nil {
		naturalKey = []string{table}
	}
	id = syncengine.BuildNaturalID(naturalKey...)
	j.Changes = append(j.Changes, newChange(api.OperationInsert, table, id, values))
	return id
}

func (j *SampleJob) addUpdate(table, id string, values Row) {
	j.Changes = append(j.Changes, NewUpdate(table, id, values))
}

func (j *SampleJob) addSale() {
	j.CustomerID = j.addInsert("customers", Row{
		"name": "Nora Whitfield", "phone": customerPhone, "email": customerEmail, "site_address": siteAddress, "billing_address": billingAddress,
	})
	quoteID := j.addInsert("quotes", Row{"customer_id": j.CustomerID, "site_address": siteAddress, "lines": BuildQuoteLines("10000")})
	j.addUpdate("quotes", quoteID, Row{"status": "won", "signer_name": "Nora Whitfield", "signature": signature})
	j.ProjectID = j.addInsert("projects", Row{"customer_id": j.CustomerID, "quote_id": quoteID, "site_address": siteAddress, "system_kwp": "7.04"})
	j.addInsert("milestones", Row{"project_id": j.ProjectID, "label": "Installation", "amount": "4000", "stage": "installation"})
	ticketID := j.addInsert("tickets", Row{"customer_id": j.CustomerID, "project_id": j.ProjectID, "subject": "Inverter shows error 302"})
	j.addInsert("ticket_comments", Row{"ticket_id": ticketID, "body": "A restart cleared it"})
}

func (j *SampleJob) addFieldWork() {
	j.addInsert("project_templates", Row{"name": "Carport", "tasks": []Row{
		{"title": "Survey", "stage": "survey", "due_offset_days": 3, "checklist": []Row{{"label": "Roof", "kind": "photo"}}},
	}})
	j.TaskID = j.addInsert("tasks", Row{"project_id": j.ProjectID, "title": "Mount panels", "stage": "installation", "site": siteAddress})
	j.addInsert("time_entries", Row{"task_id": j.TaskID, "started_at": time.Now().Add(-3 * time.Hour), "ended_at": time.Now().Add(-time.Hour)})
	j.addInsert("check_ins", Row{"task_id": j.TaskID, "lat": latitude, "lng": longitude})
	j.addInsert("task_notes", Row{"task_id": j.TaskID, "body": "Two tiles replaced"})
	j.addInsert("checklist_items", Row{"task_id": j.TaskID, "label": "Sign-off", "kind": "signature", "answer": signature})
	j.addInsert("photos", Row{"owner_type": "task", "owner_id": j.TaskID})
	j.addInsert("string_tests", Row{
		"project_id": j.ProjectID, "label": "String 1", "module_count": 8, "module_voc": "39.4", "module_isc": "13.9",
		"temperature_coefficient": "-0.27", "cell_temperature": "25", "irradiance": "1000",
		"measured_voc": "315", "measured_isc": "13.8", "insulation_megohms": "200", "polarity_correct": true,
	})
}

func (j *SampleJob) addInventory() {
	j.ItemID = j.addInsert("items", Row{"sku": "PNL-440", "name": "440 W mono panel", "category": "panel", "warranty_months": 300})
	j.addInsert("purchase_orders", Row{"supplier": "Front Range Supply", "lines": []Row{{"item_id": j.ItemID, "qty": "20", "unit_cost": "100"}}})
	receiptID := j.addInsert("stock_movements", Row{"item_id": j.ItemID, "type": "receive", "qty": "30", "unit_cost": "100"})
	j.addInsert("receipt_corrections", Row{"stock_movement_id": receiptID, "qty": "20", "unit_cost": "98.5"})
	j.addInsert("project_materials", Row{"project_id": j.ProjectID, "item_id": j.ItemID, "allocated_qty": "16"}, j.ProjectID, j.ItemID)
	j.addInsert("material_usages", Row{"task_id": j.TaskID, "item_id": j.ItemID, "qty": "16"})
	j.addInsert("equipment", Row{"project_id": j.ProjectID, "item_id": j.ItemID, "serial_number": "PN440-000231"})
}

func (j *SampleJob) addAccounting() {
	invoiceID := j.addInsert("invoices", Row{"customer_id": j.CustomerID, "project_id": j.ProjectID, "lines": BuildQuoteLines("1000"), "tax_rate": "10"})
	j.addUpdate("invoices", invoiceID, Row{"status": "issued"})
	j.addInsert("payments", Row{"invoice_id": invoiceID, "amount": "1100"})
	j.addInsert("credit_notes", Row{"invoice_id": invoiceID, "subtotal": "100", "reason": "Late start"})
	j.addInsert("refunds", Row{"invoice_id": invoiceID, "amount": "50"})
	j.addInsert("expenses", Row{"project_id": j.ProjectID, "category": "Permit", "amount": "250"})
}

func (j *SampleJob) addEmployee() {
	employeeID := j.addInsert("employees", Row{"name": "Theo Marsh", "phone": employeePhone})
	j.addInsert("attendance", Row{"employee_id": employeeID, "date": "2026-03-02", "status": "present"}, employeeID, "2026-03-02")
	j.addInsert("leave_requests", Row{"employee_id": employeeID, "from": "2026-04-06", "to": "2026-04-10", "reason": leaveReason})
}
