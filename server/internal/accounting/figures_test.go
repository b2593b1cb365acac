package accounting_test

import (
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"sunwright/server/internal/testkit"
)

const (
	julyDate   = "2024-07-10"
	julyEnd    = "2024-07-31"
	augustDate = "2024-08-01"
	augustEnd  = "2024-08-31"
)

// figures are cumulative totals, as decimals without trailing zeros.
type figures struct{ revenue, costs, tax, receivables string }

// figuresQuery sums the dated source rows, so it does not depend on the balances that the rules derive.
const figuresQuery = `
	SELECT coalesce(sum(revenue), 0), coalesce(sum(costs), 0), coalesce(sum(tax), 0), coalesce(sum(receivables), 0)
	FROM (
		SELECT company_id, issue_date, subtotal, 0, tax, total FROM invoices
			WHERE status NOT IN ('draft', 'void') AND opening_number IS NULL
		UNION ALL SELECT company_id, issue_date, 0, 0, 0, total FROM invoices
			WHERE status NOT IN ('draft', 'void') AND opening_number IS NOT NULL
		UNION ALL SELECT company_id, date, -subtotal, 0, -tax, -total FROM credit_notes
		UNION ALL SELECT company_id, date, 0, 0, 0, -amount FROM payments
		UNION ALL SELECT company_id, date, 0, 0, 0, amount FROM refunds
		UNION ALL SELECT company_id, date, 0, amount, -tax_amount, 0 FROM expenses
		UNION ALL SELECT company_id, posted_on, 0, -value_delta, 0, 0 FROM stock_movements
			WHERE project_id IS NOT NULL OR type IN ('adjust', 'revalue')
		UNION ALL SELECT movement.company_id, posted_on, 0, 0, -value_delta * tax_rate / 100, 0
			FROM stock_movements movement JOIN purchase_orders ON purchase_orders.id = purchase_order_id
	) AS entries (company_id, date, revenue, costs, tax, receivables)
	WHERE company_id = ? AND date <= ?`

func (f fixture) calculateFigures(endDate string) figures {
	f.t.Helper()
	var revenue, costs, tax, receivables decimal.Decimal
	result := testkit.Store.QueryAllCompanies(f.t.Context()).Raw(figuresQuery, f.Company.ID, endDate).Row()
	require.NoError(f.t, result.Scan(&revenue, &costs, &tax, &receivables))
	return figures{revenue.String(), costs.String(), tax.String(), receivables.String()}
}
