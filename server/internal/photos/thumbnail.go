package photos

import (
	"bytes"
	"context"
	"image"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/images"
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
	original, err := images.Decode(content)
	if err != nil {
		return nil, errInvalidImage
	}
	return images.EncodeJPEG(images.Reduce(original, thumbnailSideLength), thumbnailQuality)
}
