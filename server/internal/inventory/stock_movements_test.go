package inventory_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestConcurrentIssuesCannotOverdraw(t *testing.T) {
	f := newFixture(t)
	f.addMovement("receive", "5")

	actual := make([]*string, 2)
	var group sync.WaitGroup
	for index := range actual {
		group.Go(func() { actual[index] = f.store.Push(f.buildMovement("issue", "3")).Reason })
	}
	group.Wait()

	require.ElementsMatch(t, []*string{nil, new("Not enough stock")}, actual)
	require.Equal(t, "2", f.getItem()["on_hand"])
}

func TestReplayedIssueIsAppliedOnce(t *testing.T) {
	f := newFixture(t)
	f.addMovement("receive", "10")
	issue := f.buildMovement("issue", "3")

	testkit.RequireAccepted(t, f.store.Push(issue), f.store.Push(issue))

	require.Equal(t, "7", f.getItem()["on_hand"])
}

func TestReturnEntersAtProjectCost(t *testing.T) {
	f := newFixture(t)
	f.addMovement("receive", "10")
	f.addMovement("issue", "4")
	f.ReceiveStock(f.itemID, "6", "130")

	f.addMovement("return", "4")

	require.Equal(t, valueTotals{"1780.00", "0.00", "0.00"}, f.sumAllValues())
	require.Equal(t, "16", f.getItem()["on_hand"])
}

func TestIssueIgnoresSentUnitCost(t *testing.T) {
	f := newFixture(t)
	f.addMovement("receive", "10")

	issueID := f.addMovement("issue", "2", row{"unit_cost": "1"})

	require.Subset(t, f.store.GetRow("stock_movements", issueID), row{"unit_cost": "100", "value_delta": "-200.00"})
}

func TestInvalidMovementNamesItsField(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct {
		change        testkit.Change
		expectedField string
	}{
		"zero quantity":            {f.buildMovement("receive", "0"), "qty"},
		"server-only type":         {f.buildMovement("revalue", "1"), "type"},
		"issue without project":    {f.buildMovement("issue", "1", row{"project_id": nil}), "project_id"},
		"receive with project":     {f.buildMovement("receive", "1", row{"project_id": f.projectID}), "project_id"},
		"adjust without direction": {f.buildMovement("adjust", "1"), "direction"},
		"issue against order":      {f.buildMovement("issue", "1", row{"purchase_order_id": f.addOrder()}), "purchase_order_id"},
	} {
		result := f.store.Push(testCase.change)

		testkit.RequireRejected(t, api.ErrorCodeValidationFailed, result)
		require.Equal(t, &testCase.expectedField, result.Field, name)
	}
}

func TestMovementsAreAppendOnly(t *testing.T) {
	f := newFixture(t)
	receiptID := f.addMovement("receive", "10")

	results := f.Admin.PushAll(
		testkit.NewUpdate("stock_movements", receiptID, row{"qty": "1"}),
		testkit.NewDelete("stock_movements", receiptID),
	)

	for _, result := range results {
		testkit.RequireRejected(t, api.ErrorCodeForbidden, result)
	}
}

func TestBackdatedIssueIsPostedAfterEarlierArrivals(t *testing.T) {
	f := newFixture(t)
	f.ReceiveStock(f.itemID, "1", "900", row{"at": "2025-03-05T12:00:00Z"})
	f.ReceiveStock(f.itemID, "1", "1200", row{"at": "2025-04-05T12:00:00Z"})

	f.addMovement("issue", "1", row{"at": "2025-03-20T12:00:00Z"})

	require.Equal(t, valueTotals{"900.00", "0.00", "0.00"}, f.sumValues("2025-03-31"))
}

func TestPostingDate(t *testing.T) {
	for name, testCase := range map[string]struct {
		company      row
		at, expected string
	}{
		"follows the company's time zone": {row{"time_zone": "America/Denver"}, "2025-04-01T02:00:00Z", "2025-03-31"},
		"is the first unlocked day":       {row{"books_locked_through": "2025-03-31"}, "2025-03-20T12:00:00Z", "2025-04-01"},
		"is capped at today":              {row{}, "2099-01-01T12:00:00Z", time.Now().UTC().Format(time.DateOnly)},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.Admin.Update("companies", f.ID, testCase.company)

			receiptID := f.addMovement("receive", "1", row{"at": testCase.at})

			require.Equal(t, testCase.expected, f.store.GetRow("stock_movements", receiptID)["posted_on"])
		})
	}
}
