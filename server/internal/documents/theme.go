package documents

import "sunwright/server/internal/pdf"

// The colours of the app's light theme.
const (
	navyColor          pdf.Color = 0x10305f
	onNavyColor        pdf.Color = 0xffffff
	onNavyMutedColor   pdf.Color = 0xb9cbe8
	amberColor         pdf.Color = 0xf7b32b
	textColor          pdf.Color = 0x151b26
	secondaryTextColor pdf.Color = 0x5b6472
	borderColor        pdf.Color = 0xe4e7ec
	outlineColor       pdf.Color = 0x8690a0
	panelColor         pdf.Color = 0xf6f7f9
	primaryTintColor   pdf.Color = 0xe6eefa
)

// tone is a status colour with its background.
type tone struct{ color, tint pdf.Color }

var (
	neutralTone = tone{color: 0x4b5563, tint: 0xeceef2}
	successTone = tone{color: 0x12703f, tint: 0xdcf5e6}
	warningTone = tone{color: 0x8a4b06, tint: 0xfdf0cf}
	dangerTone  = tone{color: 0xb4231c, tint: 0xfde7e5}
)

var (
	titleStyle      = pdf.Style{Size: 24, Color: onNavyColor, IsBold: true, Alignment: pdf.AlignRight, IsSingleLine: true}
	nameStyle       = pdf.Style{Size: 16, Color: onNavyColor, IsBold: true}
	figureStyle     = pdf.Style{Size: 17, Color: navyColor, IsBold: true, IsSingleLine: true}
	headingStyle    = pdf.Style{Size: 12, Color: navyColor, IsBold: true}
	subheadingStyle = pdf.Style{Size: 10.5, Color: textColor, IsBold: true}
	strongStyle     = pdf.Style{Size: 9.5, Color: textColor, IsBold: true}
	bodyStyle       = pdf.Style{Size: 9.5, Color: textColor}
	numberStyle     = pdf.Style{Size: 9.5, Color: textColor, Alignment: pdf.AlignRight, IsSingleLine: true}
	labelStyle      = pdf.Style{Size: 8, Color: secondaryTextColor, IsBold: true}
	noteStyle       = pdf.Style{Size: 8, Color: secondaryTextColor}
)

const (
	sectionSpace    pdf.Space = 20
	subsectionSpace pdf.Space = 14
	blockSpace      pdf.Space = 8
	cellSpace       pdf.Space = 5
	labelSpace      pdf.Space = 2

	columnGap     = 20.0
	cellGap       = 10.0
	ruleThickness = 0.6

	// listSeparator joins short facts on one line.
	listSeparator = " · "
	// missingValue fills a table cell that has no value.
	missingValue = "–"
)

var divider = pdf.Rule{Color: borderColor, Thickness: ruleThickness}
