// Package pdf lays out blocks of text, tables and images on pages, over gopdf. All lengths are in points.
package pdf

import (
	"fmt"

	"github.com/signintech/gopdf"
)

const (
	sideMargin   = 44.0
	footerHeight = 56.0
)

// PageSize is the width and height of a page.
type PageSize struct{ Width, Height float64 }

// The supported page sizes.
var (
	A4     = PageSize{Width: 595, Height: 842}
	Letter = PageSize{Width: 612, Height: 792}
)

// Color is 0xRRGGBB.
type Color uint32

func (c Color) getChannels() (red, green, blue uint8) { return uint8(c >> 16), uint8(c >> 8), uint8(c) }

// Document describes a PDF.
type Document struct {
	Title, Author string
	PageSize      PageSize
	// Body starts at the top edge of the first page.
	Body Block
	// Header starts at the top edge of every later page.
	Header Block
	// BuildFooter returns the content of a page's bottom margin.
	BuildFooter func(pageNumber, pageCount int) Block
	// Watermark, if set, is printed diagonally across every page.
	Watermark      string
	WatermarkColor Color
}

// Render returns the bytes of the PDF.
func (d Document) Render() ([]byte, error) {
	canvas := &gopdf.GoPdf{}
	canvas.Start(gopdf.Config{PageSize: gopdf.Rect{W: d.PageSize.Width, H: d.PageSize.Height}})
	canvas.SetInfo(gopdf.PdfInfo{Title: d.Title, Author: d.Author, Creator: "Sunwright"})
	if err := addFonts(canvas); err != nil {
		return nil, fmt.Errorf("add fonts: %w", err)
	}
	r := &renderer{canvas: canvas}
	width, footerTop := d.PageSize.Width-2*sideMargin, d.PageSize.Height-footerHeight
	pages := paginate(d.Body.layOut(r, width), mergeFragments(d.Header.layOut(r, width)), footerTop)
	for index, page := range pages {
		canvas.AddPage()
		page.draw(sideMargin, 0)
		mergeFragments(d.BuildFooter(index+1, len(pages)).layOut(r, width)).draw(sideMargin, footerTop)
		if d.Watermark != "" {
			d.drawWatermark(r)
		}
	}
	if r.err != nil {
		return nil, fmt.Errorf("draw PDF: %w", r.err)
	}
	return canvas.GetBytesPdfReturnErr()
}

func (d Document) drawWatermark(r *renderer) {
	const maxSize, angle, opacity = 150, 40, 0.1
	r.setStyle(r.shrinkStyle(Style{Size: maxSize, Color: d.WatermarkColor, IsBold: true}, d.Watermark, d.PageSize.Width))
	r.canvas.Rotate(angle, d.PageSize.Width/2, d.PageSize.Height/2)
	r.canvas.SetXY(0, 0)
	r.recordError(r.canvas.CellWithOption(&gopdf.Rect{W: d.PageSize.Width, H: d.PageSize.Height}, d.Watermark, gopdf.CellOption{
		Align:        gopdf.Center | gopdf.Middle,
		Transparency: &gopdf.Transparency{Alpha: opacity, BlendModeType: gopdf.NormalBlendMode},
	}))
	r.canvas.RotateReset()
}

// renderer is the canvas with the first error of any call to it.
type renderer struct {
	canvas *gopdf.GoPdf
	err    error
}

func (r *renderer) recordError(err error) {
	if r.err == nil {
		r.err = err
	}
}

func (r *renderer) newFill(color Color, width, height float64) element {
	return element{draw: func(x, y float64) {
		r.canvas.SetFillColor(color.getChannels())
		r.canvas.RectFromUpperLeftWithStyle(x, y, width, height, "F")
	}}
}
