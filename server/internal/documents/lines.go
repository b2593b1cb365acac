package documents

import (
	"github.com/shopspring/decimal"

	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
)

const amountWidth = 84.0

var (
	amountColumn = column{titleKey: "label.amount", width: amountWidth, alignment: pdf.AlignRight}
	lineColumns  = []column{
		{titleKey: "label.item"},
		{titleKey: "label.quantity", width: 58, alignment: pdf.AlignRight},
		{titleKey: "label.unit_price", width: 76, alignment: pdf.AlignRight},
		amountColumn,
	}
)

// totalLine is a line of the totals under a table.
type totalLine struct{ label, amount string }

func (c *composer) buildLineTable(lines []model.SalesLine) pdf.Block {
	var rows []tableRow
	for _, line := range lines {
		rows = append(rows, c.buildLineRow(line, "", ""))
	}
	return c.buildPricedTable(rows)
}

// buildPricedTable keeps its last row with the totals, so that they never start a page.
func (c *composer) buildPricedTable(rows []tableRow) pdf.Block {
	table := c.buildTable(lineColumns, rows)
	table.KeepsWithNext = true
	return table
}

func (c *composer) buildLineRow(line model.SalesLine, note, unit string) tableRow {
	return tableRow{
		buildNotedText(bodyStyle, line.Desc, note),
		numberStyle.NewText(c.formatMeasurement(&line.Qty, unit)),
		numberStyle.NewText(c.FormatPrice(line.Price, c.company.Currency)),
		numberStyle.NewText(c.formatAmount(line.Amount())),
	}
}

func (c *composer) listTotalLines(taxRate decimal.Decimal, subtotal, tax, total model.Money) []totalLine {
	return []totalLine{
		{c.getMessage("label.subtotal"), c.formatAmount(subtotal)},
		{c.formatMessage("label.tax", parameters{"Rate": c.FormatQuantity(taxRate)}), c.formatAmount(tax)},
		{c.getMessage("label.total"), c.formatAmount(total)},
	}
}

// buildTotals lists lines on the right, with the last one on navy. aside, which may be nil, is on their left.
func buildTotals(lines []totalLine, aside pdf.Block) pdf.Block {
	const totalsWidth = 230
	var totals pdf.Stack
	for _, line := range lines[:len(lines)-1] {
		totals = append(totals, buildTotalLine(line, numberStyle), cellSpace)
	}
	style := numberStyle.WithColor(onNavyColor)
	style.Size, style.IsBold = 11, true
	totals = append(totals, labelSpace,
		pdf.Box{Fill: navyColor, PaddingY: float64(blockSpace), Content: buildTotalLine(lines[len(lines)-1], style)})
	row := pdf.Row{Gap: columnGap, Cells: []pdf.Cell{{Content: aside}, {Width: totalsWidth, Content: totals}}}
	return pdf.Stack{pdf.Space(cellGap), row}
}

func buildTotalLine(line totalLine, style pdf.Style) pdf.Block {
	return pdf.Row{PaddingX: cellGap, Gap: cellGap, Cells: []pdf.Cell{
		{Content: style.WithAlignment(pdf.AlignLeft).NewText(line.label)},
		{Content: style.NewText(line.amount)},
	}}
}
