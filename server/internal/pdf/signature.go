package pdf

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/signintech/gopdf"
)

const strokeWidth = 1.1

// coordinatePattern limits the integer digits, so that every match parses to a finite number.
var coordinatePattern = regexp.MustCompile(`-?(\d{1,9}(\.\d*)?|\.\d+)`)

// Signature draws SVG path data of M and L commands, scaled down to fit Height.
type Signature struct {
	Path   string
	Color  Color
	Height float64
}

func (s Signature) layOut(r *renderer, width float64) []fragment {
	strokes := parseStrokes(s.Path)
	origin, size := measureBounds(slices.Concat(strokes...))
	scale := min(1, width/size.W, s.Height/size.H)
	drawStrokes := func(x, y float64) {
		r.canvas.SetStrokeColor(s.Color.getChannels())
		r.canvas.SetLineWidth(strokeWidth)
		left, top := x-origin.X*scale, y+(s.Height-size.H*scale)/2-origin.Y*scale
		for _, stroke := range strokes {
			// The first segment starts beside its point, so that a stroke of one point shows as a dot.
			start := gopdf.Point{X: stroke[0].X - strokeWidth/scale, Y: stroke[0].Y}
			for _, end := range stroke {
				r.canvas.Line(left+start.X*scale, top+start.Y*scale, left+end.X*scale, top+end.Y*scale)
				start = end
			}
		}
	}
	return []fragment{{height: s.Height, elements: []element{{draw: drawStrokes}}}}
}

// parseStrokes returns the points of each subpath that has any. It ignores an unpaired coordinate.
func parseStrokes(path string) (strokes [][]gopdf.Point) {
	for subpath := range strings.SplitSeq(path, "M") {
		var points []gopdf.Point
		coordinates := coordinatePattern.FindAllString(subpath, -1)
		for index := 0; index+1 < len(coordinates); index += 2 {
			x, _ := strconv.ParseFloat(coordinates[index], 64)
			y, _ := strconv.ParseFloat(coordinates[index+1], 64)
			points = append(points, gopdf.Point{X: x, Y: y})
		}
		if len(points) > 0 {
			strokes = append(strokes, points)
		}
	}
	return strokes
}

func measureBounds(points []gopdf.Point) (origin gopdf.Point, size gopdf.Rect) {
	left, top, right, bottom := math.Inf(1), math.Inf(1), math.Inf(-1), math.Inf(-1)
	for _, point := range points {
		left, top, right, bottom = min(left, point.X), min(top, point.Y), max(right, point.X), max(bottom, point.Y)
	}
	return gopdf.Point{X: left, Y: top}, gopdf.Rect{W: right - left, H: bottom - top}
}
