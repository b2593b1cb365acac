package testkit

import "github.com/google/uuid"

// AddItem inserts a stocked item with a unique SKU as the admin and returns its ID.
func (c *Company) AddItem(overrides ...Row) string {
	c.t.Helper()
	defaults := Row{"sku": uuid.NewString(), "name": "440 W mono panel", "category": "panel", "unit_cost": "100"}
	return c.Admin.Insert("items", defaults, mergeRows(overrides...))
}

// ReceiveStock inserts a receive movement as the admin and returns its ID.
func (c *Company) ReceiveStock(itemID, qty, unitCost string, overrides ...Row) string {
	c.t.Helper()
	values := Row{"item_id": itemID, "type": "receive", "qty": qty, "unit_cost": unitCost}
	return c.Admin.Insert("stock_movements", values, mergeRows(overrides...))
}

// IssueStock inserts an issue movement as the admin and returns its ID.
func (c *Company) IssueStock(itemID, projectID, qty string, overrides ...Row) string {
	c.t.Helper()
	values := Row{"item_id": itemID, "type": "issue", "qty": qty, "project_id": projectID}
	return c.Admin.Insert("stock_movements", values, mergeRows(overrides...))
}
