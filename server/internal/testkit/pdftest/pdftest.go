// Package pdftest reads rendered PDFs and generates their test images.
package pdftest

import (
	"bytes"
	"image"
	"image/jpeg"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/ledongthuc/pdf"
	"github.com/stretchr/testify/require"
)

// ReadPages returns the text of each page in drawing order, with every run of whitespace as one space.
func ReadPages(t testing.TB, content []byte) (pages []string) {
	t.Helper()
	reader, err := pdf.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	for pageNumber := 1; pageNumber <= reader.NumPage(); pageNumber++ {
		text, err := reader.Page(pageNumber).GetPlainText(nil)
		require.NoError(t, err)
		pages = append(pages, strings.Join(strings.Fields(text), " "))
	}
	return pages
}

// ReadText returns the text of all pages.
func ReadText(t testing.TB, content []byte) string {
	t.Helper()
	return strings.Join(ReadPages(t, content), " ")
}

// CountImages returns the number of distinct images in a PDF.
func CountImages(content []byte) int { return bytes.Count(content, []byte("/Subtype /Image")) }

// GenerateNoiseJPEG returns a new image of random pixels, which compresses worse than a photograph.
func GenerateNoiseJPEG(width, height int) ([]byte, error) {
	noise := image.NewGray(image.Rect(0, 0, width, height))
	for index := range noise.Pix {
		noise.Pix[index] = uint8(rand.Uint32())
	}
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, noise, nil)
	return encoded.Bytes(), err
}
