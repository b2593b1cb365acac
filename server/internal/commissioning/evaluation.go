package commissioning

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/model"
)

// Result is the outcome of a string test.
type Result string

// The results, from best to worst.
const (
	ResultPass Result = "pass"
	ResultWarn Result = "warn"
	ResultFail Result = "fail"
)

// Finding is a reason why a string test does not pass.
type Finding string

// The first two findings fail a test, and the deviations warn.
const (
	FindingWrongPolarity Finding = "wrong_polarity"
	FindingLowInsulation Finding = "low_insulation"
	FindingVocDeviation  Finding = "voc_deviation"
	FindingIscDeviation  Finding = "isc_deviation"
)

var (
	standardCellTemperature = decimal.NewFromInt(25)
	vocTolerance            = decimal.RequireFromString("0.05")
	iscTolerance            = decimal.RequireFromString("0.1")
	systemVoltageFactor     = decimal.RequireFromString("1.25")
	lowVoltageLimit         = decimal.NewFromInt(120)
	lowVoltageMinMegohms    = decimal.RequireFromString("0.5")
	defaultMinMegohms       = decimal.NewFromInt(1)
)

// Evaluation compares a string test's readings with the module's data sheet.
// An expected value is nil if one of its inputs is missing or the topology is not a plain string.
type Evaluation struct {
	Result               Result           `json:"result"`
	Findings             []Finding        `json:"findings"`
	ExpectedVoc          *decimal.Decimal `json:"expected_voc"`
	ExpectedIsc          *decimal.Decimal `json:"expected_isc"`
	MinInsulationMegohms decimal.Decimal  `json:"min_insulation_megohms"`
}

// EvaluateStringTest returns the expected values and the result of test. A missing reading is not compared.
func EvaluateStringTest(test *model.StringTest) Evaluation {
	evaluation := Evaluation{Result: ResultPass, Findings: []Finding{}, MinInsulationMegohms: getMinInsulation(test)}
	if test.Topology == api.TopologyString {
		evaluation.ExpectedVoc, evaluation.ExpectedIsc = calculateExpectedVoc(test), calculateExpectedIsc(test)
	}
	if !test.PolarityCorrect {
		evaluation.addFinding(FindingWrongPolarity, ResultFail)
	}
	if test.InsulationMegohms != nil && test.InsulationMegohms.LessThan(evaluation.MinInsulationMegohms) {
		evaluation.addFinding(FindingLowInsulation, ResultFail)
	}
	if exceedsTolerance(test.MeasuredVoc, evaluation.ExpectedVoc, vocTolerance) {
		evaluation.addFinding(FindingVocDeviation, ResultWarn)
	}
	if exceedsTolerance(test.MeasuredIsc, evaluation.ExpectedIsc, iscTolerance) {
		evaluation.addFinding(FindingIscDeviation, ResultWarn)
	}
	return evaluation
}

func (e *Evaluation) addFinding(finding Finding, result Result) {
	e.Findings = append(e.Findings, finding)
	if e.Result != ResultFail {
		e.Result = result
	}
}

func calculateExpectedVoc(test *model.StringTest) *decimal.Decimal {
	if test.ModuleVoc == nil || test.TemperatureCoefficient == nil || test.CellTemperature == nil {
		return nil
	}
	ratedVoc := calculateRatedVoc(test)
	changePercent := test.TemperatureCoefficient.Mul(test.CellTemperature.Sub(standardCellTemperature))
	return new(ratedVoc.Add(ratedVoc.Mul(changePercent).Shift(-2)))
}

// calculateExpectedIsc scales module_isc, which is rated at 1,000 W/m², to the measured irradiance.
func calculateExpectedIsc(test *model.StringTest) *decimal.Decimal {
	if test.ModuleIsc == nil || test.Irradiance == nil {
		return nil
	}
	return new(test.ModuleIsc.Mul(*test.Irradiance).Shift(-3))
}

func getMinInsulation(test *model.StringTest) decimal.Decimal {
	if test.ModuleVoc != nil && calculateRatedVoc(test).Mul(systemVoltageFactor).LessThan(lowVoltageLimit) {
		return lowVoltageMinMegohms
	}
	return defaultMinMegohms
}

// calculateRatedVoc returns the string's voltage at 25 °C. test.ModuleVoc must be set.
func calculateRatedVoc(test *model.StringTest) decimal.Decimal {
	return test.ModuleVoc.Mul(decimal.NewFromInt(int64(test.ModuleCount)))
}

func exceedsTolerance(measured, expected *decimal.Decimal, tolerance decimal.Decimal) bool {
	return measured != nil && expected != nil && measured.Sub(*expected).Abs().GreaterThan(expected.Mul(tolerance))
}
