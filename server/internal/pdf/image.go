package pdf

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"

	"github.com/kovidgoyal/imaging"
	"github.com/signintech/gopdf"
)

const (
	maxImageSide = 1024
	jpegQuality  = 70
)

// Image is a JPEG that is ready to embed.
type Image struct {
	content []byte
	size    image.Point
}

// NewImage converts a JPEG or PNG to an upright JPEG, at a resolution at which it has at most maxByteCount bytes.
func NewImage(content []byte, maxByteCount int) (*Image, error) {
	source, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, fmt.Errorf("decode image: %w", err)
	}
	for side := maxImageSide; side > 0; side = side * 4 / 5 {
		source = imaging.Fit(source, side, side, imaging.Linear)
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, flattenImage(source), &jpeg.Options{Quality: jpegQuality}); err != nil {
			return nil, fmt.Errorf("encode image: %w", err)
		}
		if encoded.Len() <= maxByteCount {
			return &Image{content: encoded.Bytes(), size: source.Bounds().Size()}, nil
		}
	}
	return nil, fmt.Errorf("no JPEG fits maxByteCount %d", maxByteCount)
}

// flattenImage draws source on white, because JPEG has no alpha channel.
func flattenImage(source image.Image) image.Image {
	bounds := source.Bounds()
	flattened := image.NewRGBA(bounds)
	draw.Draw(flattened, bounds, image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(flattened, bounds, source, bounds.Min, draw.Over)
	return flattened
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
