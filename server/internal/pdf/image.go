package pdf

import (
	"fmt"
	"image"

	"github.com/signintech/gopdf"

	"sunwright/server/internal/images"
)

const (
	maxSideLength = 1024
	jpegQuality   = 70
)

// Image is a JPEG that is ready to embed.
type Image struct {
	content []byte
	size    image.Point
}

// NewImage converts a JPEG or PNG to an upright JPEG, at a resolution at which it has at most maxByteCount bytes.
func NewImage(content []byte, maxByteCount int) (*Image, error) {
	source, err := images.Decode(content)
	if err != nil {
		return nil, fmt.Errorf("decode image: %w", err)
	}
	for sideLength := maxSideLength; sideLength > 0; sideLength = sideLength * 4 / 5 {
		source = images.Reduce(source, sideLength)
		encoded, err := images.EncodeJPEG(source, jpegQuality)
		if err != nil {
			return nil, fmt.Errorf("encode image: %w", err)
		}
		if len(encoded) <= maxByteCount {
			return &Image{content: encoded, size: source.Bounds().Size()}, nil
		}
	}
	return nil, fmt.Errorf("no JPEG fits maxByteCount %d", maxByteCount)
}

// Picture shows all of Image, centred in a frame of Height.
type Picture struct {
	Image  *Image
	Height float64
}

func (p Picture) layOut(r *renderer, width float64) []fragment {
	pixelWidth, pixelHeight := float64(p.Image.size.X), float64(p.Image.size.Y)
	scale := min(width/pixelWidth, p.Height/pixelHeight)
	size := gopdf.Rect{W: pixelWidth * scale, H: pixelHeight * scale}
	drawImage := func(x, y float64) {
		holder, err := gopdf.ImageHolderByBytes(p.Image.content)
		if err == nil {
			err = r.canvas.ImageByHolder(holder, x, y, &size)
		}
		r.recordError(err)
	}
	return []fragment{{
		height:   p.Height,
		elements: []element{{x: (width - size.W) / 2, y: (p.Height - size.H) / 2, draw: drawImage}},
	}}
}
