package pdf

import (
	"math"
	"strings"
)

const (
	lineHeightRatio = 1.4
	baselineRatio   = 1.06
)

// Alignment is the share of a line's unused width that lies to its left.
type Alignment float64

// The alignments of text.
const (
	AlignLeft   Alignment = 0
	AlignCenter Alignment = 0.5
	AlignRight  Alignment = 1
)

// Style is the appearance of text.
type Style struct {
	Size      float64
	Color     Color
	IsBold    bool
	Alignment Alignment
	// IsSingleLine reduces Size until the text fits on one line, so that a figure never wraps.
	IsSingleLine bool
}

// WithColor returns the style in color.
func (s Style) WithColor(color Color) Style {
	s.Color = color
	return s
}

// WithAlignment returns the style with alignment.
func (s Style) WithAlignment(alignment Alignment) Style {
	s.Alignment = alignment
	return s
}

// LineHeight returns the height of one line of text.
func (s Style) LineHeight() float64 { return math.Round(s.Size * lineHeightRatio) }

// NewText returns a block of content that wraps at spaces and keeps its line breaks. Empty content has no height.
func (s Style) NewText(content string) Block { return text{content: content, style: s} }

type text struct {
	content string
	style   Style
}

func (t text) layOut(r *renderer, width float64) (fragments []fragment) {
	r.setStyle(t.style)
	content := r.normalizeText(t.content)
	if t.style.IsSingleLine && content != "" {
		return []fragment{t.layOutLine(r, strings.ReplaceAll(content, "\n", " "), width)}
	}
	for paragraph := range strings.Lines(content) {
		for _, line := range r.wrapText(strings.TrimSpace(paragraph), width) {
			fragments = append(fragments, t.layOutLine(r, line, width))
		}
	}
	return fragments
}

func (t text) layOutLine(r *renderer, line string, width float64) fragment {
	drawLine := func(x, y float64) {
		r.setStyle(r.shrinkStyle(t.style, line, width))
		r.canvas.SetXY(x+(width-r.measureText(line))*float64(t.style.Alignment), y)
		r.recordError(r.canvas.Text(line))
	}
	return fragment{
		height:   t.style.LineHeight(),
		elements: []element{{y: t.style.Size * baselineRatio, draw: drawLine}},
	}
}

func (r *renderer) wrapText(paragraph string, width float64) []string {
	if r.measureText(paragraph) <= width { // This includes the empty string, which gopdf fails to split.
		return []string{paragraph}
	}
	lines, err := r.canvas.SplitTextWithWordWrap(paragraph, width)
	r.recordError(err)
	return lines
}

func (r *renderer) measureText(line string) float64 {
	width, err := r.canvas.MeasureTextWidth(line)
	r.recordError(err)
	return width
}

// shrinkStyle returns style at the largest size, up to its own, at which line fits width.
func (r *renderer) shrinkStyle(style Style, line string, width float64) Style {
	r.setStyle(style)
	if lineWidth := r.measureText(line); lineWidth > width {
		style.Size *= width / lineWidth
	}
	return style
}
