package documents

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/commissioning"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
)

func (s *handoverSource) buildChecklistRow(c *composer, item *model.ChecklistItem) pdf.Block {
	const valueWidth = 76
	value, detail := s.buildAnswer(c, item)
	return pdf.Group{divider, cellSpace, pdf.Row{Gap: columnGap, Cells: []pdf.Cell{
		{Content: pdf.Stack{bodyStyle.NewText(item.Label), detail}},
		{Width: valueWidth, Content: value},
	}}, cellSpace}
}

// buildAnswer returns the blocks beside and under the item's label. Either may be nil.
func (s *handoverSource) buildAnswer(c *composer, item *model.ChecklistItem) (value, detail pdf.Block) {
	detailStyle := bodyStyle.WithColor(secondaryTextColor)
	switch {
	case item.Answer == nil && item.SkipReason != nil:
		reason := c.formatMessage("checklist.skip_reason", parameters{"Reason": *item.SkipReason})
		return buildBadge(c.getMessage("checklist.skipped"), warningTone), detailStyle.NewText(reason)
	case item.Answer == nil:
		return buildBadge(c.getMessage("checklist.unanswered"), neutralTone), nil
	case item.Kind == api.ChecklistKindCheck:
		return buildBadge(c.getMessage("checklist.done"), successTone), nil
	case item.Kind == api.ChecklistKindPassFail:
		return c.buildResultBadge(commissioning.Result(*item.Answer)), nil
	case item.Kind == api.ChecklistKindPhoto:
		return buildBadge(c.getMessage("checklist.no_photo"), neutralTone), nil
	case item.Kind == api.ChecklistKindNumber:
		return c.buildNumberAnswer(item)
	case item.Kind == api.ChecklistKindSignature:
		return buildBadge(c.getMessage("checklist.signed"), successTone),
			pdf.Stack{cellSpace, buildSignature(*item.Answer, s.describeSignature(c, item))}
	default:
		return nil, detailStyle.NewText(*item.Answer)
	}
}

// buildNumberAnswer flags a number outside the item's range.
func (c *composer) buildNumberAnswer(item *model.ChecklistItem) (value, detail pdf.Block) {
	number, err := decimal.NewFromString(*item.Answer)
	if err != nil {
		return nil, bodyStyle.NewText(*item.Answer)
	}
	unit := getValue(item.Unit)
	text := c.formatMeasurement(&number, unit)
	isTooLow := item.MinValue != nil && number.LessThan(*item.MinValue)
	isTooHigh := item.MaxValue != nil && number.GreaterThan(*item.MaxValue)
	if !isTooLow && !isTooHigh {
		return numberStyle.NewText(text), nil
	}
	warning := joinTexts(listSeparator, c.getMessage("checklist.out_of_range"),
		c.formatLimit("label.minimum", item.MinValue, unit), c.formatLimit("label.maximum", item.MaxValue, unit))
	return numberStyle.WithColor(warningTone.color).NewText(text), noteStyle.WithColor(warningTone.color).NewText(warning)
}

func (s *handoverSource) describeSignature(c *composer, item *model.ChecklistItem) string {
	signedAt, isEdited := item.EditTimes.GetFieldTime("answer")
	if !isEdited {
		signedAt = item.UpdatedAt
	}
	return c.formatMessage("checklist.signature", parameters{"Name": s.getUser(item.AnsweredBy).Name, "Date": c.formatLocalDate(signedAt)})
}
