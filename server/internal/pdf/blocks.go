package pdf

// Block is content that fills the width that it is given.
type Block interface {
	layOut(r *renderer, width float64) []fragment
}

// Stack places its blocks from top to bottom, and skips nil ones.
type Stack []Block

func (s Stack) layOut(r *renderer, width float64) (fragments []fragment) {
	for _, block := range s {
		if block != nil {
			fragments = append(fragments, block.layOut(r, width)...)
		}
	}
	return fragments
}

// Group is a Stack that stays on one page, unless it is higher than maxUnbrokenHeight.
type Group []Block

func (g Group) layOut(r *renderer, width float64) []fragment {
	fragments := Stack(g).layOut(r, width)
	if merged := mergeFragments(fragments); merged.height <= maxUnbrokenHeight {
		return []fragment{merged}
	}
	return fragments
}

// Heading is a Group that stays on the page of the content after it.
type Heading []Block

func (h Heading) layOut(r *renderer, width float64) []fragment {
	fragments := Group(h).layOut(r, width)
	fragments[len(fragments)-1].keepsWithNext = true
	return fragments
}

// Space is a vertical gap. It never starts a page.
type Space float64

func (s Space) layOut(*renderer, float64) []fragment { return []fragment{{height: float64(s)}} }

// Rule is a horizontal line.
type Rule struct {
	Color     Color
	Thickness float64
}

func (l Rule) layOut(r *renderer, width float64) []fragment {
	return []fragment{{height: l.Thickness, elements: []element{r.newFill(l.Color, width, l.Thickness)}}}
}

// Box draws Content on a filled background.
type Box struct {
	Fill               Color
	PaddingX, PaddingY float64
	// IsFullBleed extends the fill through the page's side margins.
	IsFullBleed bool
	Content     Block
}

func (b Box) layOut(r *renderer, width float64) []fragment {
	const seamOverlap = 0.5 // Adjacent fills would otherwise show an antialiased line between them.
	var bleed float64
	if b.IsFullBleed {
		bleed = sideMargin + seamOverlap
	}
	fragments := Group{Space(b.PaddingY), b.Content, Space(b.PaddingY)}.layOut(r, width-2*b.PaddingX)
	for index, content := range fragments {
		fill := r.newFill(b.Fill, width+2*bleed, content.height+seamOverlap)
		fill.x = -bleed
		fragments[index] = fragment{height: content.height, elements: []element{fill}}
		fragments[index].addElements(content, b.PaddingX, 0)
	}
	return fragments
}

// Table is a Stack of Rows whose Header repeats on every page.
type Table struct {
	Header Block
	Rows   []Block
	// KeepsWithNext keeps the last row on the page of the content after the table.
	KeepsWithNext bool
}

func (t Table) layOut(r *renderer, width float64) []fragment {
	header := mergeFragments(t.Header.layOut(r, width))
	header.keepsWithNext = true
	fragments := []fragment{header}
	for _, row := range Stack(t.Rows).layOut(r, width) {
		row.tableHeader = &header
		fragments = append(fragments, row)
	}
	fragments[len(fragments)-1].keepsWithNext = t.KeepsWithNext
	return fragments
}
