package documents

import (
	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
	"sunwright/server/internal/syncengine"
)

var purchaseOrderStatuses = map[api.PurchaseOrderStatus]*status{
	api.PurchaseOrderStatusDraft: draftStatus, api.PurchaseOrderStatusCancelled: cancelledStatus,
}

type purchaseOrderSource struct {
	order     *model.PurchaseOrder
	itemsByID map[string]*model.Item
}

func (s *purchaseOrderSource) load(tx *database.Tx, id string) (err error) {
	if s.order, err = syncengine.GetReadable[*model.PurchaseOrder](tx, id); err != nil {
		return err
	}
	var itemIDs []string
	for _, line := range s.order.Lines {
		itemIDs = append(itemIDs, line.ItemID)
	}
	s.itemsByID, err = mapRowsByID[*model.Item](tx, "id IN ?", itemIDs)
	return err
}

func (s *purchaseOrderSource) compose(c *composer) content {
	order := s.order
	lines := order.ConvertToSalesLines()
	var rows []tableRow
	for _, line := range lines {
		item := s.itemsByID[*line.ItemID]
		line.Desc = item.Name
		rows = append(rows, c.buildLineRow(line, item.SKU, item.Unit))
	}
	subtotal, tax, total := model.CalculateTotals(lines, getValue(order.TaxRate))
	totalKey := "purchase_order.total_before_tax"
	totals := []totalLine{{c.getMessage(totalKey), c.formatAmount(total)}}
	if order.TaxRate != nil {
		totalKey, totals = "label.total", c.listTotalLines(*order.TaxRate, subtotal, tax, total)
	}
	reference := formatOptional(order.Number, func(number string) string {
		return c.formatMessage("purchase_order.reference", parameters{"Number": number})
	})
	return content{
		title: c.getMessage("purchase_order.title"), subtitle: getValue(order.Number), status: purchaseOrderStatuses[order.Status],
		body: pdf.Stack{
			buildOverview(
				c.buildField("purchase_order.supplier", order.Supplier),
				c.buildField("purchase_order.deliver_to", c.company.Name, getValue(c.company.Address)),
				c.buildFact("label.date", c.formatLocalDate(order.CreatedAt)),
				c.buildFact("purchase_order.expected_date", formatOptional(order.ExpectedDate, c.FormatDate)),
				c.buildFigure(totalKey, c.formatAmount(total)),
			),
			sectionSpace,
			c.buildPricedTable(rows),
			buildTotals(totals, noteStyle.NewText(reference)),
		},
	}
}
