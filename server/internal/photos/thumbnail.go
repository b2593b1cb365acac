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
	maxPixelCount = 25_000_000
	// maxSideLength bounds the resampler's memory, which grows with the longer side.
	maxSideLength = 20_000
	// maxScanCount bounds the time to decode a progressive JPEG. Encoders write about 10 scans.
	maxScanCount        = 100
	thumbnailSideLength = 480
	thumbnailQuality    = 80
)

var (
	errInvalidImage  = apperror.New(api.ErrorCodeInvalidImage, "file is not a valid JPEG or PNG image").WithField("file")
	errImageTooLarge = apperror.New(api.ErrorCodePayloadTooLarge, "file exceeds 10 MB, 25 megapixels or 20,000 pixels a side").WithField("file")
)

// scanHeaderPrefix is a JPEG's start-of-scan marker with the high byte of its length.
var scanHeaderPrefix = []byte{0xff, 0xda, 0x00}

// createThumbnail also validates content. It reads the dimensions from the header before it decodes any pixel.
func (s *Service) createThumbnail(ctx context.Context, content []byte) ([]byte, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 || (format != "jpeg" && format != "png") {
		return nil, errInvalidImage
	}
	if len(content) > MaxImageSize || pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSideLength {
		return nil, errImageTooLarge
	}
	if format == "jpeg" && bytes.Count(content, scanHeaderPrefix) > maxScanCount {
		return nil, errInvalidImage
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
