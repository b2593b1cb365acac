package documents

import (
	"slices"

	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
)

// buildColumns places blocks side by side, at equal widths. A nil block leaves its column empty.
func buildColumns(gap float64, blocks ...pdf.Block) pdf.Block {
	row := pdf.Row{Gap: gap}
	for _, block := range blocks {
		row.Cells = append(row.Cells, pdf.Cell{Content: block})
	}
	return row
}

// buildGrid places the blocks that are not nil in rows of three.
func buildGrid(blocks ...pdf.Block) (rows pdf.Stack) {
	const columnCount = 3
	blocks = slices.DeleteFunc(blocks, func(block pdf.Block) bool { return block == nil })
	for chunk := range slices.Chunk(blocks, columnCount) {
		cells := make([]pdf.Block, columnCount)
		copy(cells, chunk)
		if len(rows) > 0 {
			rows = append(rows, pdf.Space(cellGap))
		}
		rows = append(rows, buildColumns(cellGap, cells...))
	}
	return rows
}

func buildPanel(fill pdf.Color, blocks ...pdf.Block) pdf.Block {
	return pdf.Box{Fill: fill, PaddingX: cellGap, PaddingY: float64(blockSpace), Content: pdf.Stack(blocks)}
}

func buildBadge(label string, colors tone) pdf.Block {
	style := labelStyle.WithColor(colors.color).WithAlignment(pdf.AlignCenter)
	return pdf.Box{Fill: colors.tint, PaddingX: float64(cellSpace), PaddingY: 1, Content: style.NewText(label)}
}

// buildSection puts a heading above blocks. It returns nil if there are none.
func (c *composer) buildSection(titleKey string, blocks ...pdf.Block) pdf.Block {
	const accentWidth, accentThickness = 24, 2
	if len(blocks) == 0 {
		return nil
	}
	accent := pdf.Row{Cells: []pdf.Cell{{Width: accentWidth, Content: pdf.Rule{Color: amberColor, Thickness: accentThickness}}}}
	heading := pdf.Heading{headingStyle.NewText(c.getMessage(titleKey)), labelSpace, accent, blockSpace}
	return pdf.Stack{sectionSpace, heading, pdf.Stack(blocks)}
}

// buildField puts a label above a bold value and its details. It returns nil if they are all empty.
func (c *composer) buildField(labelKey, value string, details ...string) pdf.Block {
	detail := joinTexts("\n", details...)
	if value == "" && detail == "" {
		return nil
	}
	return pdf.Stack{labelStyle.NewText(c.getMessage(labelKey)), labelSpace, strongStyle.NewText(value), bodyStyle.NewText(detail)}
}

// buildFigure shows a headline value on a tinted panel. It returns nil if value is empty.
func (c *composer) buildFigure(labelKey, value string) pdf.Block {
	if value == "" {
		return nil
	}
	return buildPanel(primaryTintColor, labelStyle.WithColor(navyColor).NewText(c.getMessage(labelKey)), figureStyle.NewText(value))
}

// buildFact shows a label and its value on one line. It returns nil if value is empty.
func (c *composer) buildFact(labelKey, value string) pdf.Block {
	if value == "" {
		return nil
	}
	return pdf.Stack{buildColumns(0,
		bodyStyle.WithColor(secondaryTextColor).NewText(c.getMessage(labelKey)),
		strongStyle.WithAlignment(pdf.AlignRight).NewText(value),
	), cellSpace}
}

// buildOverview is the top of a priced document: its recipient, its site, and a column of dates and the amount.
func buildOverview(recipient, site pdf.Block, facts ...pdf.Block) pdf.Block {
	const factsWidth = 172
	return pdf.Row{Gap: columnGap, Cells: []pdf.Cell{{Content: recipient}, {Content: site}, {Width: factsWidth, Content: pdf.Stack(facts)}}}
}

func (c *composer) buildProjectField(project *model.Project) pdf.Block {
	if project == nil {
		return nil
	}
	return c.buildField("label.project", project.Name, getValue(project.SiteAddress))
}

// buildSignature draws path above a line and its caption. An empty path leaves room to sign on paper.
func buildSignature(path, caption string) pdf.Block {
	const height = 52
	return buildColumns(columnGap, pdf.Stack{
		pdf.Signature{Path: path, Color: navyColor, Height: height}, labelSpace,
		pdf.Rule{Color: outlineColor, Thickness: ruleThickness}, labelSpace, noteStyle.NewText(caption),
	}, nil)
}

func buildSubheading(title, note string) pdf.Block {
	return pdf.Heading{buildNotedText(subheadingStyle, title, note), cellSpace}
}

// appendSubsection adds subsection to a section's blocks, with a gap after the previous one.
func appendSubsection(blocks pdf.Stack, subsection ...pdf.Block) pdf.Stack {
	if len(blocks) > 0 {
		blocks = append(blocks, subsectionSpace)
	}
	return append(blocks, subsection...)
}
