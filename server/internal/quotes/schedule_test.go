package quotes_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/model"
	"sunwright/server/internal/quotes"
	"sunwright/server/internal/testkit"
)

type scheduleVector struct {
	Name          string
	Subtotal      model.Money
	Schedule      []model.Instalment
	Expected      json.RawMessage
	ExpectedError api.ErrorCode `json:"expected_error"`
}

func TestSplitSubtotalMatchesVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]scheduleVector](t, "payment_schedules") {
		t.Run(vector.Name, func(t *testing.T) {
			actual, err := quotes.SplitSubtotal(vector.Subtotal, vector.Schedule)

			testkit.RequireJSON(t, vector.Expected, actual)
			if vector.ExpectedError != "" {
				var rejection *apperror.Error
				require.ErrorAs(t, err, &rejection)
				require.Equal(t, vector.ExpectedError, rejection.Code)
			}
		})
	}
}
