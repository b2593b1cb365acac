package pdf

// maxUnbrokenHeight is the height above which a row, box or group continues on the next page instead of moving there.
const maxUnbrokenHeight = 320.0

// element is one drawing operation, at an offset from the top left corner of its fragment.
type element struct {
	x, y float64
	draw func(x, y float64)
}

// fragment is a horizontal slice of a block. Pages break only between fragments.
type fragment struct {
	height        float64
	elements      []element
	keepsWithNext bool
	// tableHeader is repeated above the fragment if it starts a page.
	tableHeader *fragment
}

// addElements copies the elements of other into f, offset by x and y.
func (f *fragment) addElements(other fragment, x, y float64) {
	for _, item := range other.elements {
		f.elements = append(f.elements, element{x: item.x + x, y: item.y + y, draw: item.draw})
	}
}

func (f *fragment) appendFragment(other fragment) {
	f.addElements(other, 0, f.height)
	f.height += other.height
}

func (f fragment) draw(x, y float64) {
	for _, item := range f.elements {
		item.draw(x+item.x, y+item.y)
	}
}

func mergeFragments(fragments []fragment) (merged fragment) {
	for _, part := range fragments {
		merged.appendFragment(part)
	}
	return merged
}

// paginate returns one fragment per page, each at most pageHeight high. Pages after the first start with header.
func paginate(fragments []fragment, header fragment, pageHeight float64) []fragment {
	pages := []fragment{{}}
	for index, part := range fragments {
		page := &pages[len(pages)-1]
		isBlank := len(part.elements) == 0
		if !isBlank && page.height+measureKeptHeight(fragments[index:]) > pageHeight {
			pages = append(pages, fragment{})
			page = &pages[len(pages)-1]
			page.appendFragment(header)
			if part.tableHeader != nil {
				page.appendFragment(*part.tableHeader)
			}
		}
		page.appendFragment(part)
	}
	return pages
}

// measureKeptHeight returns the height of the first fragment and those that must share its page.
func measureKeptHeight(fragments []fragment) (height float64) {
	for _, part := range fragments {
		height += part.height
		if !part.keepsWithNext && len(part.elements) > 0 {
			break
		}
	}
	return height
}
