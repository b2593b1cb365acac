package model

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
)

// StringTest is the electrical test of one string of modules.
type StringTest struct {
	Base
	ProjectID              string           `json:"project_id"`
	Label                  string           `json:"label"`
	Topology               api.Topology     `json:"topology"`
	ModuleCount            int              `json:"module_count"`
	ModuleVoc              *decimal.Decimal `json:"module_voc"`
	ModuleIsc              *decimal.Decimal `json:"module_isc"`
	TemperatureCoefficient *decimal.Decimal `json:"temperature_coefficient"`
	CellTemperature        *decimal.Decimal `json:"cell_temperature"`
	Irradiance             *decimal.Decimal `json:"irradiance"`
	MeasuredVoc            *decimal.Decimal `json:"measured_voc"`
	MeasuredIsc            *decimal.Decimal `json:"measured_isc"`
	InsulationMegohms      *decimal.Decimal `json:"insulation_megohms"`
	PolarityCorrect        bool             `json:"polarity_correct"`
	UserID                 string           `json:"user_id"`
}

// TableName implements Row.
func (*StringTest) TableName() string { return "string_tests" }

// PartitionID implements PartitionedRow.
func (s *StringTest) PartitionID() string { return s.ProjectID }
