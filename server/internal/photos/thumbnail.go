package photos

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"

	"github.com/kovidgoyal/imaging"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
)

// MaxImageSize is the size of the largest accepted image, in bytes.
const MaxImageSize = 10 << 20

const (
	maxPixelCount       = 25_000_000
	thumbnailSideLength = 480
	thumbnailQuality    = 80
)

var (
	errInvalidImage  = apperror.New(api.ErrorCodeInvalidImage, "file is not a valid JPEG or PNG image").WithField("file")
	errImageTooLarge = apperror.New(api.ErrorCodePayloadTooLarge, "file exceeds 10 MB or 25 megapixels").WithField("file")
)

// createThumbnail also validates content. It reads the dimensions from the header before it decodes any pixel.
func (s *Service) createThumbnail(ctx context.Context, content []byte) ([]byte, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 || (format != "jpeg" && format != "png") {
		return nil, errInvalidImage
	}
	if len(content) > MaxImageSize || pixelCount > maxPixelCount {
		return nil, errImageTooLarge
	}
	if err := s.decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer s.decodedPixels.Release(pixelCount)
	original, err := decodeImage(content, format)
	if err != nil {
		return nil, errInvalidImage
	}
	thumbnail := imaging.Fit(original, thumbnailSideLength, thumbnailSideLength, imaging.Linear)
	var output bytes.Buffer
	err = jpeg.Encode(&output, imaging.PasteOntoBackground(thumbnail, color.White), &jpeg.Options{Quality: thumbnailQuality})
	return output.Bytes(), err
}

func decodeImage(content []byte, format string) (image.Image, error) {
	if format == "png" {
		// imaging would decode every frame of an animated PNG, which maxPixelCount does not bound.
		return png.Decode(bytes.NewReader(content))
	}
	// imaging applies the EXIF orientation. Its default backends include an ImageMagick subprocess.
	return imaging.Decode(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE))
}
