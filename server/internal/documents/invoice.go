package documents

import (
	"cmp"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/pdf"
	"sunwright/server/internal/syncengine"
)

type invoiceSource struct {
	invoice  *model.Invoice
	project  *model.Project
	activity invoiceActivity
}

func (s *invoiceSource) load(tx *database.Tx, id string) (err error) {
	if s.invoice, err = syncengine.GetReadable[*model.Invoice](tx, id); err != nil {
		return err
	}
	if s.invoice.Status == api.InvoiceStatusDraft {
		customer, err := database.Get[*model.Customer](tx, s.invoice.CustomerID)
		if err != nil {
			return err
		}
		s.invoice.BillToName, s.invoice.BillingAddress = &customer.Name, customer.BillingAddress
	}
	if s.project, err = findReference[*model.Project](tx, s.invoice.ProjectID); err != nil {
		return err
	}
	return s.activity.load(tx, s.invoice.ID)
}

func (s *invoiceSource) compose(c *composer) content {
	invoice := s.invoice
	balanceKey, balance := describeBalance(invoice)
	return content{
		title: c.getMessage("invoice.title"), subtitle: getInvoiceNumber(invoice), status: getInvoiceStatus(invoice),
		body: pdf.Stack{
			buildOverview(
				c.buildField("invoice.bill_to", getValue(invoice.BillToName), getValue(invoice.BillingAddress)),
				c.buildProjectField(s.project),
				c.buildFact("invoice.issue_date", formatOptional(invoice.IssueDate, c.FormatDate)),
				c.buildFact("invoice.due_date", formatOptional(invoice.DueDate, c.FormatDate)),
				c.buildFigure(balanceKey, c.formatAmount(balance)),
			),
			sectionSpace,
			c.buildLineTable(invoice.Lines),
			buildTotals(c.listInvoiceTotalLines(invoice), c.buildPaymentInstructions(invoice)),
			s.activity.buildSection(c),
		},
	}
}

// getInvoiceNumber returns the number that the customer knows. It is empty for a new draft.
func getInvoiceNumber(invoice *model.Invoice) string {
	return getValue(cmp.Or(invoice.OpeningNumber, invoice.Number))
}

func getInvoiceStatus(invoice *model.Invoice) *status {
	switch {
	case invoice.Status == api.InvoiceStatusDraft:
		return draftStatus
	case invoice.Status == api.InvoiceStatusVoid:
		return voidStatus
	case invoice.Status == api.InvoiceStatusPaid && invoice.Paid.GreaterThan(invoice.Refunded.Decimal):
		return paidStatus
	default:
		return nil
	}
}

// describeBalance returns the invoice's headline amount with the key of its label.
func describeBalance(invoice *model.Invoice) (labelKey string, amount model.Money) {
	switch balance := invoice.Balance(); {
	case invoice.Status == api.InvoiceStatusDraft || invoice.Status == api.InvoiceStatusVoid:
		return "label.total", invoice.Total
	case balance.IsNegative():
		return "invoice.refund_due", model.NewMoney(balance.Neg())
	default:
		return "invoice.balance_due", balance
	}
}

func (c *composer) listInvoiceTotalLines(invoice *model.Invoice) []totalLine {
	lines := c.listTotalLines(invoice.TaxRate, invoice.Subtotal, invoice.Tax, invoice.Total)
	if invoice.Credited.IsZero() && invoice.Paid.IsZero() {
		return lines
	}
	if !invoice.Credited.IsZero() {
		lines = append(lines, totalLine{c.getMessage("invoice.credited"), c.formatDeduction(invoice.Credited)})
	}
	if !invoice.Paid.IsZero() {
		lines = append(lines, totalLine{c.getMessage("invoice.paid"), c.formatDeduction(invoice.Paid)})
	}
	if !invoice.Refunded.IsZero() {
		lines = append(lines, totalLine{c.getMessage("invoice.refunded"), c.formatAmount(invoice.Refunded)})
	}
	balanceKey, balance := describeBalance(invoice)
	return append(lines, totalLine{c.getMessage(balanceKey), c.formatAmount(balance)})
}

// buildPaymentInstructions returns nil if nothing is left to pay.
func (c *composer) buildPaymentInstructions(invoice *model.Invoice) pdf.Block {
	if invoice.Status == api.InvoiceStatusVoid || !invoice.Balance().IsPositive() {
		return nil
	}
	var reference string
	if number := getInvoiceNumber(invoice); number != "" {
		reference = c.formatMessage("invoice.payment_reference", parameters{"Number": number})
	}
	return c.buildField("invoice.payment_instructions", "", getValue(c.company.PaymentInstructions), reference)
}
