package testkit

// AddCustomer inserts a customer as the admin and returns its ID.
func (c *Company) AddCustomer(overrides ...Row) string {
	c.t.Helper()
	defaults := Row{"name": "Nora Whitfield", "phone": "303-555-0142", "site_address": "418 Juniper Lane, Boulder"}
	return c.Admin.Insert("customers", defaults, mergeRows(overrides...))
}

// AddProject inserts a project as the admin, with a new customer unless overrides name one, and returns its ID.
func (c *Company) AddProject(overrides ...Row) string {
	c.t.Helper()
	return c.Admin.Insert("projects", Row{"name": "Whitfield residence", "system_kwp": "7.04"}, c.mergeWithCustomer(overrides))
}

// AddTask inserts an installation task as the admin and returns its ID.
func (c *Company) AddTask(projectID string, overrides ...Row) string {
	c.t.Helper()
	defaults := Row{"project_id": projectID, "title": "Mount panels", "stage": "installation"}
	return c.Admin.Insert("tasks", defaults, mergeRows(overrides...))
}

// mergeWithCustomer merges overrides, and adds a new customer's ID unless they hold a customer_id.
func (c *Company) mergeWithCustomer(overrides []Row) Row {
	values := mergeRows(overrides...)
	if values["customer_id"] == nil {
		values["customer_id"] = c.AddCustomer()
	}
	return values
}
