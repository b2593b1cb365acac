package documents

import (
	"cmp"

	"github.com/shopspring/decimal"

	"sunwright/server/internal/commissioning"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
)

var (
	stringTestColumns = []column{
		{titleKey: "string_test.string"},
		{titleKey: "string_test.voc", width: 76, alignment: pdf.AlignRight},
		{titleKey: "string_test.isc", width: 70, alignment: pdf.AlignRight},
		{titleKey: "string_test.insulation", width: 54, alignment: pdf.AlignRight},
		{titleKey: "string_test.polarity", width: 46, alignment: pdf.AlignRight},
		{titleKey: "string_test.result", width: 54, alignment: pdf.AlignCenter},
	}
	resultTones = map[commissioning.Result]tone{
		commissioning.ResultPass: successTone, commissioning.ResultWarn: warningTone, commissioning.ResultFail: dangerTone,
	}
)

func (s *handoverSource) buildStringTests(c *composer) pdf.Block {
	if len(s.stringTests) == 0 {
		return nil
	}
	var rows []tableRow
	for _, test := range s.stringTests {
		evaluation := commissioning.EvaluateStringTest(test)
		polarityKey := "string_test.polarity_wrong"
		if test.PolarityCorrect {
			polarityKey = "string_test.polarity_correct"
		}
		rows = append(rows, tableRow{
			s.buildStringDescription(c, test, evaluation.Findings),
			c.buildReading(test.MeasuredVoc, "V", "string_test.expected", evaluation.ExpectedVoc),
			c.buildReading(test.MeasuredIsc, "A", "string_test.expected", evaluation.ExpectedIsc),
			c.buildReading(test.InsulationMegohms, "MΩ", "label.minimum", &evaluation.MinInsulationMegohms),
			numberStyle.NewText(c.getMessage(polarityKey)),
			c.buildResultBadge(evaluation.Result),
		})
	}
	return c.buildSection("string_test.title",
		pdf.Heading{noteStyle.NewText(c.getMessage("string_test.explanation")), blockSpace}, c.buildTable(stringTestColumns, rows))
}

func (s *handoverSource) buildStringDescription(c *composer, test *model.StringTest, findings []commissioning.Finding) pdf.Block {
	description := pdf.Stack{buildNotedText(strongStyle, test.Label, joinTexts("\n",
		joinTexts(listSeparator,
			c.formatMessage("string_test.module_count", parameters{"Count": test.ModuleCount}),
			c.getMessage("string_test.topology."+string(test.Topology))),
		joinTexts(listSeparator, c.formatMeasurement(test.CellTemperature, "°C"), c.formatMeasurement(test.Irradiance, "W/m²")),
		joinTexts(listSeparator, s.getUser(&test.UserID).Name, c.formatLocalDate(test.CreatedAt)),
	))}
	for _, finding := range findings {
		description = append(description, labelStyle.WithColor(textColor).NewText(c.getMessage("string_test.finding."+string(finding))))
	}
	return description
}

// buildReading puts an optional reference value under a measured one.
func (c *composer) buildReading(measured *decimal.Decimal, unit, referenceKey string, reference *decimal.Decimal) pdf.Block {
	note := formatOptional(reference, func(value decimal.Decimal) string {
		return c.formatLimit(referenceKey, new(value.Round(2)), unit)
	})
	return buildNotedText(numberStyle, cmp.Or(c.formatMeasurement(measured, unit), missingValue), note)
}

func (c *composer) buildResultBadge(result commissioning.Result) pdf.Block {
	return buildBadge(c.getMessage("result."+string(result)), resultTones[result])
}
