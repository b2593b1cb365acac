package testkit

// AddTicket inserts an open ticket as the admin, with a new customer unless overrides name one, and returns its ID.
func (c *Company) AddTicket(overrides ...Row) string {
	c.t.Helper()
	return c.Admin.Insert("tickets", Row{"subject": "Inverter shows error 302"}, c.mergeWithCustomer(overrides))
}
