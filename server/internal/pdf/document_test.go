package pdf_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/pdf"
	"sunwright/server/internal/testkit/pdftest"
)

var style = pdf.Style{Size: 10}

func renderBlocks(t *testing.T, blocks ...pdf.Block) []byte {
	content, err := pdf.Document{
		PageSize: pdf.A4, Body: pdf.Stack(blocks), Header: pdf.Space(40),
		BuildFooter: func(pageNumber, pageCount int) pdf.Block {
			return style.NewText(fmt.Sprintf("%d/%d", pageNumber, pageCount))
		},
	}.Render()
	require.NoError(t, err)
	return content
}

func renderPages(t *testing.T, blocks ...pdf.Block) []string {
	return pdftest.ReadPages(t, renderBlocks(t, blocks...))
}

func limitWidth(width float64, block pdf.Block) pdf.Block {
	return pdf.Row{Cells: []pdf.Cell{{Width: width, Content: block}}}
}

func TestTextIsNormalized(t *testing.T) {
	for input, expected := range map[string]string{
		"Łódź Αθήνα Київ ₹ ₺ MΩ": "Łódź Αθήνα Київ ₹ ₺ MΩ",
		"Cafe\u0301":          "Café",
		"sun ☀️ 👍🏽 屋":         "sun \ufffd",
		"−0.25 ≥ −1":          "-0.25 >= -1",
		"a\r\n\r\nb\tc\u202e": "a b c",
		`(a) \ Tj {{.Name}}`:  `(a) \ Tj {{.Name}}`,
	} {
		require.Equal(t, []string{expected + " 1/1"}, renderPages(t, style.NewText(input)))
	}
}

func TestWordWiderThanItsColumnIsSplit(t *testing.T) {
	actual := renderPages(t, limitWidth(30, style.NewText("000000000000")))

	require.Equal(t, []string{"00000 00000 00 1/1"}, actual)
}

func TestSingleLineTextIsNotSplit(t *testing.T) {
	actual := renderPages(t, limitWidth(30, pdf.Style{Size: 10, IsSingleLine: true}.NewText("000000000000")))

	require.Equal(t, []string{"000000000000 1/1"}, actual)
}

func TestGroupMovesWholeToTheNextPage(t *testing.T) {
	actual := renderPages(t, pdf.Space(765), pdf.Group{style.NewText("first\nsecond")})

	require.Equal(t, []string{"1/2", "first second 2/2"}, actual)
}

func TestHeadingMovesWithItsContent(t *testing.T) {
	actual := renderPages(t, pdf.Space(765), pdf.Heading{style.NewText("title")}, pdf.Space(2), style.NewText("body"))

	require.Equal(t, []string{"1/2", "title body 2/2"}, actual)
}

func TestTableHeaderRepeatsOnEveryPage(t *testing.T) {
	table := pdf.Table{Header: style.NewText("header"), Rows: slices.Repeat([]pdf.Block{style.NewText("row")}, 2)}

	actual := renderPages(t, pdf.Space(750), table)

	require.Equal(t, []string{"header row 1/2", "header row 2/2"}, actual)
}

func TestLastRowMovesWithTheContentAfterItsTable(t *testing.T) {
	table := pdf.Table{Header: style.NewText("header"), Rows: []pdf.Block{style.NewText("first\nlast")}, KeepsWithNext: true}

	actual := renderPages(t, pdf.Space(740), table, style.NewText("total"))

	require.Equal(t, []string{"header first 1/2", "header last total 2/2"}, actual)
}

func TestRowHigherThanAPageLosesNoText(t *testing.T) {
	row := pdf.Row{Cells: []pdf.Cell{{Content: style.NewText(strings.Repeat("word ", 2000))}, {Content: style.NewText("amount")}}}

	pages := renderPages(t, row)

	require.Greater(t, len(pages), 2)
	require.Contains(t, pages[0], "amount")
	require.Equal(t, 2000, strings.Count(strings.Join(pages, " "), "word"))
}

func TestDegenerateSignaturesRender(t *testing.T) {
	for _, path := range []string{"", "M", "M1", "M5 5", "M5,5 L5,9", "M-.L--", "M" + strings.Repeat("9", 400) + " 1 L0 0"} {
		actual := renderPages(t, pdf.Signature{Path: path, Height: 50}, style.NewText("signer"))

		require.Equal(t, []string{"signer 1/1"}, actual, path)
	}
}

func TestImageIsReducedToItsByteLimit(t *testing.T) {
	const maxByteCount = 30_000
	original, err := pdftest.GenerateNoiseJPEG(1600, 1200)
	require.NoError(t, err)
	image, err := pdf.NewImage(original, maxByteCount)
	require.NoError(t, err)

	actual := len(renderBlocks(t, pdf.Picture{Image: image, Height: 100})) - len(renderBlocks(t))

	require.Less(t, actual, maxByteCount)
	require.Greater(t, actual, maxByteCount/4)
}

func TestInvalidImageIsAnError(t *testing.T) {
	_, err := pdf.NewImage([]byte("not an image"), 30_000)

	require.ErrorContains(t, err, "decode image")
}
