package validation_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/validation"
)

const itemID = "0b0f6e0c-6a43-4c0e-9d53-0d2d6b1f7a11"

func normalizeLine(validator *validation.Validator, line map[string]any) (any, error) {
	return validator.Normalize(api.GetRowSchema("invoices").Properties["lines"], []any{line}, "lines")
}

func TestNestedTextIsTrimmedAndBlankOptionalTextIsNull(t *testing.T) {
	actual, err := normalizeLine(new(validation.Validator), map[string]any{"desc": " Rail ", "qty": "1", "price": "2", "item_id": " "})

	require.NoError(t, err)
	require.Equal(t, []any{map[string]any{"desc": "Rail", "qty": "1", "price": "2", "item_id": nil}}, actual)
}

func TestNestedReferenceIsCollectedInLowerCase(t *testing.T) {
	var validator validation.Validator

	_, err := normalizeLine(&validator, map[string]any{"desc": "Rail", "qty": "1", "price": "2", "item_id": strings.ToUpper(itemID)})

	require.NoError(t, err)
	require.Equal(t, []validation.Reference{{Table: "items", ID: itemID, Field: "lines.0.item_id"}}, validator.References)
}

func TestErrorNamesTheNestedFieldWithoutItsValue(t *testing.T) {
	_, err := normalizeLine(new(validation.Validator), map[string]any{"desc": "Rail", "qty": "1", "price": "confidential"})

	var rejection *apperror.Error
	require.ErrorAs(t, err, &rejection)
	require.Equal(t, "lines.0.price", rejection.Field)
	require.NotContains(t, rejection.Error(), "confidential")
}

func TestTimestampIsConvertedToUTCMicroseconds(t *testing.T) {
	property := api.GetRowSchema("check_ins").Properties["at"]

	actual, err := new(validation.Validator).Normalize(property, "2027-03-10T08:00:00.123456789-07:00", "at")

	require.NoError(t, err)
	require.Equal(t, "2027-03-10T15:00:00.123456Z", actual)
}

func TestNestedNullTakesTheDefault(t *testing.T) {
	line := map[string]any{"item_id": itemID, "qty": "1", "unit_cost": "2", "received_qty": nil}

	_, err := new(validation.Validator).Normalize(api.GetRowSchema("purchase_orders").Properties["lines"], []any{line}, "lines")

	require.NoError(t, err)
	require.Equal(t, "0", line["received_qty"])
}

func TestNullForAnOptionalRequestFieldIsOmitted(t *testing.T) {
	body := map[string]any{"name": "Ana", "email": "ana@example.com", "role": "hr", "employee_id": nil}

	require.NoError(t, validation.NormalizeBody(api.GetSchema("InviteRequest"), body))
	require.NotContains(t, body, "employee_id")
}
