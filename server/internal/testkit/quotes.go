package testkit

// AddQuote inserts a draft quote with a subtotal of 10,000 as the admin, with a new customer unless overrides
// name one, and returns its ID.
func (c *Company) AddQuote(overrides ...Row) string {
	c.t.Helper()
	return c.Admin.Insert("quotes", Row{"lines": BuildQuoteLines("10000")}, c.mergeWithCustomer(overrides))
}

// BuildQuoteLines returns one line whose amount is subtotal.
func BuildQuoteLines(subtotal string) []Row {
	return []Row{{"desc": "7.04 kWp system", "qty": "1", "price": subtotal}}
}
