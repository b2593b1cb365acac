package quotes_test

import (
	"encoding/json"
	"testing"

	"github.com/shopspring/decimal"

	"sunwright/server/internal/model"
	"sunwright/server/internal/quotes"
	"sunwright/server/internal/testkit"
)

type estimateVector struct {
	Name       string
	Quote      *model.Quote
	MonthlyKwh *decimal.Decimal `json:"monthly_kwh"`
	Expected   json.RawMessage
}

func TestEstimateMatchesVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]estimateVector](t, "quote_estimates") {
		t.Run(vector.Name, func(t *testing.T) {
			testkit.RequireJSON(t, vector.Expected, quotes.CalculateEstimate(vector.Quote, vector.MonthlyKwh))
		})
	}
}
