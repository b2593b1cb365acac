package pdf

// Cell is a column of a Row. Cells with no Width share the remaining width equally. Content may be nil.
type Cell struct {
	Width   float64
	Content Block
}

// Row places its cells side by side, aligned at the top.
type Row struct {
	Gap, PaddingX float64
	Cells         []Cell
}

// column is a cell's fragments with their horizontal offset.
type column struct {
	x         float64
	fragments []fragment
}

func (w Row) layOut(r *renderer, width float64) []fragment {
	columns := w.layOutColumns(r, width)
	var whole fragment
	var tallest column
	for _, current := range columns {
		merged := mergeFragments(current.fragments)
		whole.addElements(merged, current.x, 0)
		if merged.height > whole.height {
			whole.height, tallest = merged.height, current
		}
	}
	if whole.height <= maxUnbrokenHeight {
		return []fragment{whole}
	}
	return sliceColumns(columns, tallest)
}

func (w Row) layOutColumns(r *renderer, width float64) []column {
	remainingWidth, flexibleCount := width-2*w.PaddingX-w.Gap*float64(len(w.Cells)-1), 0.0
	for _, cell := range w.Cells {
		remainingWidth -= cell.Width
		if cell.Width == 0 {
			flexibleCount++
		}
	}
	columns := make([]column, len(w.Cells))
	x := w.PaddingX
	for index, cell := range w.Cells {
		if cell.Width == 0 {
			cell.Width = remainingWidth / flexibleCount
		}
		columns[index] = column{x: x, fragments: Stack{cell.Content}.layOut(r, cell.Width)}
		x += cell.Width + w.Gap
	}
	return columns
}

// sliceColumns cuts a row at the fragments of its tallest column. Every fragment joins the slice in which it starts.
func sliceColumns(columns []column, tallest column) []fragment {
	rowSlices := make([]fragment, len(tallest.fragments))
	for index, part := range tallest.fragments {
		rowSlices[index].height = part.height
	}
	for _, current := range columns {
		index, offset := 0, 0.0
		for _, part := range current.fragments {
			for index < len(rowSlices)-1 && offset >= rowSlices[index].height {
				offset -= rowSlices[index].height
				index++
			}
			rowSlices[index].addElements(part, current.x, offset)
			offset += part.height
		}
	}
	return rowSlices
}
