package documents

import "sunwright/server/internal/pdf"

// column is a table's column. A column with no width takes the remaining width.
type column struct {
	titleKey  string
	width     float64
	alignment pdf.Alignment
}

// tableRow holds one block per column.
type tableRow []pdf.Block

func (c *composer) buildTable(columns []column, rows []tableRow) pdf.Table {
	var titles tableRow
	for _, current := range columns {
		style := labelStyle.WithColor(navyColor).WithAlignment(current.alignment)
		titles = append(titles, style.NewText(c.getMessage(current.titleKey)))
	}
	table := pdf.Table{Header: pdf.Box{Fill: primaryTintColor, Content: buildTableRow(columns, titles)}}
	for _, row := range rows {
		table.Rows = append(table.Rows, pdf.Group{buildTableRow(columns, row), divider})
	}
	return table
}

func buildTableRow(columns []column, blocks tableRow) pdf.Block {
	row := pdf.Row{Gap: cellGap, PaddingX: cellGap}
	for index, block := range blocks {
		row.Cells = append(row.Cells, pdf.Cell{Width: columns[index].width, Content: block})
	}
	return pdf.Stack{cellSpace, row, cellSpace}
}

// buildNotedText puts an optional small note under text.
func buildNotedText(style pdf.Style, text, note string) pdf.Block {
	return pdf.Stack{style.NewText(text), noteStyle.WithAlignment(style.Alignment).NewText(note)}
}
