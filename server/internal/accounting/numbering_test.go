package accounting_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestConcurrentIssuesGetConsecutiveNumbers(t *testing.T) {
	f := newFixture(t)
	var expected, actual []any
	var issues []testkit.Change
	for index := range 10 {
		issues = append(issues, buildStatusChange(f.addDraft("1000"), "issued"))
		expected = append(expected, fmt.Sprintf("INV-%04d", index+1))
	}

	var group sync.WaitGroup
	for _, issue := range issues {
		group.Go(func() { f.Push(issue) })
	}
	group.Wait()

	for _, invoice := range f.ListRows("invoices") {
		actual = append(actual, invoice["number"])
	}
	require.ElementsMatch(t, expected, actual)
}

func TestEachCompanyHasItsOwnSequence(t *testing.T) {
	newFixture(t).addIssuedInvoice("1000")
	f := newFixture(t)
	f.requireInvoice(f.addIssuedInvoice("1000"), row{"number": "INV-0001"})
}

func TestNumbersFollowIssueOrder(t *testing.T) {
	f := newFixture(t)
	firstID, secondID, thirdID := f.addDraft("1"), f.addDraft("2"), f.addDraft("3")
	f.Delete("invoices", firstID)
	f.PushAll(buildStatusChange(thirdID, "issued"), buildStatusChange(secondID, "issued"))
	f.requireInvoice(thirdID, row{"number": "INV-0001"})
	f.requireInvoice(secondID, row{"number": "INV-0002"})
}

func TestRaisedNumberGrowsPastFourDigits(t *testing.T) {
	f := newFixture(t)
	f.updateCompany(row{"next_invoice_number": 9999})
	f.requireInvoice(f.addIssuedInvoice("1"), row{"number": "INV-9999"})
	f.requireInvoice(f.addIssuedInvoice("1"), row{"number": "INV-10000"})
}

func TestReplayedIssueUsesOneNumber(t *testing.T) {
	f := newFixture(t)
	issue := buildStatusChange(f.addDraft("1000"), "issued").WithBase(row{"status": "draft", "total": "1100.00"})
	testkit.RequireAccepted(t, f.Push(issue), f.Push(issue))
	f.requireInvoice(f.addIssuedInvoice("1"), row{"number": "INV-0002"})
}

func TestRejectedIssueLeavesNoGap(t *testing.T) {
	f := newFixture(t)
	f.requireRejected(api.ErrorCodeValidationFailed, f.buildInvoice("999999999999", row{"status": "issued"}))
	f.requireInvoice(f.addIssuedInvoice("1"), row{"number": "INV-0001"})
}

func TestOpeningInvoiceKeepsItsNumberOutsideTheSequence(t *testing.T) {
	f := newFixture(t)
	f.requireInvoice(f.addIssuedInvoice("1", row{"opening_number": "2024/117"}), row{"number": "2024/117"})
	f.requireInvoice(f.addIssuedInvoice("1"), row{"number": "INV-0001"})
}

func TestSequenceSkipsOpeningNumbers(t *testing.T) {
	f := newFixture(t)
	f.addIssuedInvoice("1", row{"opening_number": "INV-0001"})
	f.requireInvoice(f.addIssuedInvoice("1"), row{"number": "INV-0002"})
}

func TestDuplicateOpeningNumberIsRejected(t *testing.T) {
	f := newFixture(t)
	f.addIssuedInvoice("1")
	f.requireRejected(api.ErrorCodeDuplicateInvoiceNumber, f.buildInvoice("1", row{"opening_number": "INV-0001", "status": "issued"}))
}

func TestVoidedOpeningInvoiceReleasesItsNumber(t *testing.T) {
	f := newFixture(t)
	opening := row{"opening_number": "2024/117"}
	f.applyChange(buildStatusChange(f.addIssuedInvoice("9000", opening), "void"))
	f.requireInvoice(f.addIssuedInvoice("900", opening), row{"number": "2024/117"})
}
