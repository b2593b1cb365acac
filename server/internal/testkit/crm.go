package testkit

// AddTicket inserts an open ticket as the admin, with a new customer unless overrides name one, and returns its ID.
func (c *Company) AddTicket(overrides ...Row) string {
	c.t.Helper()
	values := mergeRows(overrides...)
	if values["customer_id"] == nil {
		values["customer_id"] = c.AddCustomer()
	}
	return c.Admin.Insert("tickets", Row{"subject": "Inverter shows error 302"}, values)
}
