package documents

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"sunwright/server/internal/pdf"
)

var (
	// letterCurrencies belong to the countries that print on US Letter paper instead of A4.
	letterCurrencies = []string{"USD", "CAD", "MXN"}
	wordPattern      = regexp.MustCompile(`[\pL\pN]+`)
)

// content is the part of a document that differs between its kinds.
type content struct {
	title, subtitle string
	// subject, if set, replaces subtitle in the file name and the header of later pages.
	subject string
	status  *status
	body    pdf.Stack
}

// status is a state that is announced under the letterhead.
type status struct {
	key          string
	tone         tone
	hasWatermark bool
}

var (
	draftStatus     = &status{key: "draft", tone: warningTone, hasWatermark: true}
	voidStatus      = &status{key: "void", tone: dangerTone, hasWatermark: true}
	cancelledStatus = &status{key: "cancelled", tone: dangerTone, hasWatermark: true}
	lostStatus      = &status{key: "lost", tone: neutralTone}
	paidStatus      = &status{key: "paid", tone: successTone}
)

func (c *composer) renderFile(page content) (File, error) {
	name := joinTexts(listSeparator, page.title, cmp.Or(page.subject, page.subtitle))
	document := pdf.Document{
		Title: name, Author: c.company.Name, PageSize: pdf.A4,
		Body:        pdf.Stack{c.buildLetterhead(page), sectionSpace, c.buildStatusNotice(page.status), page.body},
		Header:      c.buildHeader(name),
		BuildFooter: c.buildFooter,
	}
	if slices.Contains(letterCurrencies, c.company.Currency) {
		document.PageSize = pdf.Letter
	}
	if page.status != nil && page.status.hasWatermark {
		document.Watermark, document.WatermarkColor = c.getStatusLabel(page.status), page.status.tone.color
	}
	encoded, err := document.Render()
	return File{Name: buildFileName(name), Content: encoded}, err
}

// buildFileName keeps the letters and digits of name, within the 255 bytes that file systems allow.
func buildFileName(name string) string {
	const maxRuneCount = 60
	return fmt.Sprintf("%.*s.pdf", maxRuneCount, strings.Join(wordPattern.FindAllString(name, -1), "-"))
}

func (c *composer) buildLetterhead(page content) pdf.Block {
	const titleWidth, padding = 220, 28
	company := pdf.Stack{
		cellSpace, nameStyle.NewText(c.company.Name), labelSpace,
		bodyStyle.WithColor(onNavyMutedColor).NewText(joinTexts("\n", getValue(c.company.Address), c.formatTaxID())),
	}
	title := pdf.Stack{
		titleStyle.NewText(page.title),
		headingStyle.WithColor(amberColor).WithAlignment(pdf.AlignRight).NewText(page.subtitle),
	}
	return buildBanner(padding, pdf.Row{Gap: columnGap, Cells: []pdf.Cell{{Content: company}, {Width: titleWidth, Content: title}}})
}

func (c *composer) buildHeader(name string) pdf.Block {
	const padding = 16
	style := strongStyle.WithColor(onNavyColor)
	row := buildColumns(columnGap, style.NewText(c.company.Name), style.WithAlignment(pdf.AlignRight).NewText(name))
	return pdf.Stack{buildBanner(padding, row), sectionSpace}
}

func buildBanner(padding float64, row pdf.Block) pdf.Block {
	const stripeHeight pdf.Space = 3
	return pdf.Stack{
		pdf.Box{Fill: navyColor, IsFullBleed: true, PaddingY: padding, Content: row},
		pdf.Box{Fill: amberColor, IsFullBleed: true, Content: stripeHeight},
	}
}

func (c *composer) buildFooter(pageNumber, pageCount int) pdf.Block {
	const pageNumberWidth = 90
	pageLabel := c.formatMessage("page", parameters{"Number": pageNumber, "Total": pageCount})
	return pdf.Stack{blockSpace, divider, cellSpace, pdf.Row{Gap: columnGap, Cells: []pdf.Cell{
		{Content: noteStyle.NewText(joinTexts(listSeparator, c.company.Name, c.formatTaxID()))},
		{Width: pageNumberWidth, Content: noteStyle.WithAlignment(pdf.AlignRight).NewText(pageLabel)},
	}}}
}

func (c *composer) buildStatusNotice(state *status) pdf.Block {
	if state == nil {
		return nil
	}
	return pdf.Stack{buildPanel(state.tone.tint,
		strongStyle.WithColor(state.tone.color).NewText(c.getStatusLabel(state)),
		bodyStyle.WithColor(state.tone.color).NewText(c.getMessage("status."+state.key+".notice")),
	), sectionSpace}
}

func (c *composer) getStatusLabel(state *status) string {
	return strings.ToUpper(c.getMessage("status." + state.key + ".label"))
}

func (c *composer) formatTaxID() string {
	return formatOptional(c.company.TaxID, func(taxID string) string {
		return c.formatMessage("tax_id", parameters{"TaxID": taxID})
	})
}
