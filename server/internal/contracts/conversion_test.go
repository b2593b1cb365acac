package contracts_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func TestProjectTakesTheQuoteSubtotalAsItsContract(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, "10000.00", f.Admin.GetRow("projects", f.convertQuote())["contract_value"])
}

func TestMilestonesAddUpToTheContractExactly(t *testing.T) {
	f := newFixture(t, Row{"lines": testkit.BuildQuoteLines("10000.01")})

	f.convertQuote()

	require.Equal(t, []any{"3000.00", "6000.01", "1000.00"}, testkit.CollectField(f.listMilestones(), "amount"))
}

func TestEmptyScheduleIsOneMilestoneAtCommissioning(t *testing.T) {
	f := newFixture(t, Row{"payment_schedule": []Row{}})

	f.convertQuote()

	require.Len(t, f.listMilestones(), 1)
	require.Subset(t, f.listMilestones()[0], Row{"label": "Full payment", "amount": "10000.00", "stage": "commissioning"})
}

func TestProjectWithoutAQuoteGetsNoMilestones(t *testing.T) {
	f := newFixture(t)

	f.AddProject(Row{"customer_id": f.customerID})

	require.Empty(t, f.listMilestones())
}

func TestOnlyStockedLinesAreAllocatedAndSummedPerItem(t *testing.T) {
	f := newFixture(t, Row{"status": "draft"})
	panelID := f.AddItem()
	f.Admin.Update("quotes", f.quoteID, Row{"status": "won", "lines": []Row{
		{"desc": "East roof", "qty": "10", "price": "400", "item_id": panelID},
		{"desc": "West roof", "qty": "6", "price": "400", "item_id": panelID},
		{"desc": "Labour", "qty": "20", "price": "60", "item_id": f.AddItem(Row{"is_stocked": false})},
		{"desc": "Permit fee", "qty": "1", "price": "250"},
	}})

	f.convertQuote()

	actual := f.Admin.ListRows("project_materials")
	require.Len(t, actual, 1)
	require.Subset(t, actual[0], Row{"item_id": panelID, "allocated_qty": "16"})
}

func TestQuoteThatIsNotWonCreatesNoProject(t *testing.T) {
	f := newFixture(t, Row{"status": "sent"})

	testkit.RequireRejected(t, api.ErrorCodeQuoteNotWon, f.manager.Push(f.buildConversion()))
}

func TestQuoteCreatesNoProjectForAnotherCustomer(t *testing.T) {
	f := newFixture(t)
	f.customerID = f.AddCustomer()

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.manager.Push(f.buildConversion()))
}

func TestVariationCreatesNoProject(t *testing.T) {
	f := newFixture(t)
	f.quoteID = f.AddQuote(Row{"customer_id": f.customerID, "project_id": f.convertQuote(), "status": "won"})

	testkit.RequireRejected(t, api.ErrorCodeQuoteAlreadyConverted, f.manager.Push(f.buildConversion()))
}

func TestTwoManagersConvertingOfflineCreateNothingTwice(t *testing.T) {
	f := newFixture(t)
	var pushes sync.WaitGroup

	for _, manager := range []*testkit.User{f.manager, f.AddUser(api.RoleProjectManager)} {
		conversion := f.buildConversion()
		task := testkit.NewInsert("tasks", Row{"project_id": conversion.RowID(), "title": "Book survey", "stage": "survey"})
		pushes.Go(func() { manager.PushAll(conversion, task) })
	}
	pushes.Wait()

	actual := f.Admin.PullReplica().Rows
	for table, expected := range map[string]int{"projects": 1, "tasks": 1, "milestones": 3, "invoices": 1} {
		require.Len(t, actual[table], expected, table)
	}
}

func TestReplayedConversionCreatesNothingTwice(t *testing.T) {
	f := newFixture(t)
	conversion := f.buildConversion()
	f.manager.Push(conversion)
	expected := f.Admin.PullReplica().Rows

	testkit.RequireAccepted(t, f.manager.Push(conversion))

	require.Equal(t, expected, f.Admin.PullReplica().Rows)
}

func TestWonVariationExtendsItsProject(t *testing.T) {
	f := newFixture(t)
	projectID := f.convertQuote()

	f.AddQuote(Row{"customer_id": f.customerID, "project_id": projectID, "status": "won", "lines": []Row{
		{"desc": "Garage roof", "qty": "2", "price": "400", "item_id": f.AddItem()},
	}})

	require.Equal(t, "10800.00", f.Admin.GetRow("projects", projectID)["contract_value"])
	require.Equal(t, []any{"3000.00", "6000.00", "1000.00", "800.00"}, testkit.CollectField(f.listMilestones(), "amount"))
	require.Equal(t, []any{"2"}, testkit.CollectField(f.Admin.ListRows("project_materials"), "allocated_qty"))
}

func TestVariationThatIsNotWonLeavesTheContract(t *testing.T) {
	f := newFixture(t)
	projectID := f.convertQuote()

	f.AddQuote(Row{"customer_id": f.customerID, "project_id": projectID, "status": "sent"})

	require.Equal(t, "10000.00", f.Admin.GetRow("projects", projectID)["contract_value"])
}

func TestEditingAWonVariationDoesNotApplyItAgain(t *testing.T) {
	f := newFixture(t)
	projectID := f.convertQuote()
	variationID := f.AddQuote(Row{"customer_id": f.customerID, "project_id": projectID, "status": "won"})

	f.Admin.Update("quotes", variationID, Row{"status": "won", "follow_up_date": "2027-03-16"})

	require.Equal(t, "20000.00", f.Admin.GetRow("projects", projectID)["contract_value"])
}
