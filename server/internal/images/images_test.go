package images_test

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/images"
)

func TestTransparentPNGBecomesAWhiteJPEG(t *testing.T) {
	var transparent bytes.Buffer
	require.NoError(t, png.Encode(&transparent, image.NewNRGBA(image.Rect(0, 0, 8, 8))))
	source, err := images.Decode(transparent.Bytes())
	require.NoError(t, err)
	encoded, err := images.EncodeJPEG(source, 100)
	require.NoError(t, err)

	actual, err := images.Decode(encoded)

	require.NoError(t, err)
	require.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(actual.At(0, 0)))
}

func TestReduceNeverEnlargesOrEmptiesAnImage(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{
		image.Pt(400, 300): image.Pt(100, 75), image.Pt(40, 30): image.Pt(40, 30), image.Pt(4000, 1): image.Pt(100, 1),
	} {
		actual := images.Reduce(image.NewGray(image.Rectangle{Max: size}), 100).Bounds().Size()

		require.Equal(t, expected, actual)
	}
}
