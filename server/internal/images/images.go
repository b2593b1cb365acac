// Package images decodes and reduces JPEG and PNG images.
package images

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"

	"github.com/kovidgoyal/imaging"
)

// Decode returns the upright image of a JPEG, or the first frame of a PNG.
func Decode(content []byte) (image.Image, error) {
	_, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	if format == "png" {
		// imaging would decode every frame of an animated PNG, which a limit on its dimensions does not bound.
		return png.Decode(bytes.NewReader(content))
	}
	// imaging applies the EXIF orientation. Its default backends include an ImageMagick subprocess.
	return imaging.Decode(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE))
}

// Reduce scales source down until neither side exceeds maxSideLength pixels.
func Reduce(source image.Image, maxSideLength int) image.Image {
	return imaging.Fit(source, maxSideLength, maxSideLength, imaging.Linear)
}

// EncodeJPEG encodes source on white, because JPEG has no alpha channel.
func EncodeJPEG(source image.Image, quality int) ([]byte, error) {
	bounds := source.Bounds()
	flattened := image.NewRGBA(bounds)
	draw.Draw(flattened, bounds, image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(flattened, bounds, source, bounds.Min, draw.Over)
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, flattened, &jpeg.Options{Quality: quality})
	return encoded.Bytes(), err
}
