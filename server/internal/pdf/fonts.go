package pdf

import (
	_ "embed" // The fonts are part of the binary.
	"errors"
	"strings"
	"unicode"

	"github.com/signintech/gopdf"
	"golang.org/x/text/unicode/norm"
)

const (
	regularFamily = "NotoSans-Regular"
	boldFamily    = "NotoSans-Bold"
)

var (
	//go:embed fonts/NotoSans-Regular.ttf
	regularFont []byte
	//go:embed fonts/NotoSans-Bold.ttf
	boldFont []byte
)

// symbolReplacer spells out the characters of technical text that the fonts lack.
var symbolReplacer = strings.NewReplacer("\t", " ", "−", "-", "≥", ">=", "≤", "<=", "≈", "~", "→", "->", "⌀", "Ø")

func addFonts(canvas *gopdf.GoPdf) error {
	return errors.Join(canvas.AddTTFFontData(regularFamily, regularFont), canvas.AddTTFFontData(boldFamily, boldFont))
}

func (r *renderer) setStyle(style Style) {
	family := regularFamily
	if style.IsBold {
		family = boldFamily
	}
	r.recordError(r.canvas.SetFont(family, "", style.Size))
	r.canvas.SetTextColor(style.Color.getChannels())
}

// normalizeText returns content in NFC, without invisible characters or emoji,
// and with U+FFFD for any other character that the current font lacks.
func (r *renderer) normalizeText(content string) string {
	return strings.Map(func(character rune) rune {
		if character == '\n' {
			return character
		}
		if unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector) {
			return -1
		}
		hasGlyph, err := r.canvas.IsCurrFontContainGlyph(character)
		r.recordError(err)
		switch {
		case hasGlyph:
			return character
		case unicode.In(character, unicode.So, unicode.Sk): // Emoji and their skin tone modifiers.
			return -1
		default:
			return unicode.ReplacementChar
		}
	}, symbolReplacer.Replace(norm.NFC.String(content)))
}
