package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/internal/testkit"
)

func (f fixture) addExpense(amount string) string {
	return f.Admin.Insert("expenses", Row{"project_id": f.projectID, "category": "Permits", "amount": amount, "date": "2024-03-12"})
}

func (f fixture) issueMaterials(cost string) {
	itemID := f.AddItem()
	f.ReceiveStock(itemID, "5", cost)
	f.IssueStock(itemID, f.projectID, "1")
}

func TestFinishedStageWithOtherWorkOpenNotifiesOnlyOfTheStage(t *testing.T) {
	f := newFixture(t)
	f.AddTask(f.projectID, Row{"stage": "commissioning"})

	f.completeTask()

	requireKinds(t, f.manager, "stage_finished")
}

func TestStageWithAnOpenTaskNotifiesNobody(t *testing.T) {
	f := newFixture(t)
	f.AddTask(f.projectID)

	f.completeTask()

	require.Empty(t, f.manager.ListRows("notifications"))
}

func TestFinishingTheLastTaskTwiceNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	f.completeTask()
	f.manager.Update("tasks", f.taskID, Row{"status": "todo"})

	f.completeTask()

	requireKinds(t, f.manager, "stage_finished", "all_tasks_done")
}

func TestCancellingAProjectFinishesNoStage(t *testing.T) {
	f := newFixture(t)
	f.AddTask(f.projectID)
	f.completeTask()

	f.Admin.Update("projects", f.projectID, Row{"status": "cancelled"})

	require.Empty(t, f.manager.ListRows("notifications"))
}

func TestCostEqualToTheBudgetNotifiesNobody(t *testing.T) {
	f := newFixture(t)

	f.addExpense("400")
	f.issueMaterials("600")

	require.Empty(t, f.manager.ListRows("notifications"))
}

func TestMaterialsThatPassTheBudgetNotifyTheManager(t *testing.T) {
	f := newFixture(t)
	f.addExpense("400")

	f.issueMaterials("600.01")

	requireKinds(t, f.manager, "budget_exceeded")
}

func TestEditedExpenseThatPassesTheBudgetNotifiesWithoutAmounts(t *testing.T) {
	f := newFixture(t)
	f.issueMaterials("600")

	f.Admin.Update("expenses", f.addExpense("400"), Row{"amount": "400.01"})

	expected := []any{Row{"project": "Whitfield residence"}}
	require.Equal(t, expected, testkit.CollectField(f.manager.ListRows("notifications"), "parameters"))
}

func TestFurtherCostsOverTheBudgetDoNotNotifyAgain(t *testing.T) {
	f := newFixture(t)
	f.addExpense("1200")

	f.addExpense("50")
	f.issueMaterials("50")

	requireKinds(t, f.manager, "budget_exceeded")
}

func TestRoleThatCannotReadCostsIsNotNotifiedOfAnOverrun(t *testing.T) {
	f := newFixture(t)
	f.Admin.Update("users", f.manager.ID, Row{"role": "sales"})

	f.addExpense("1200")

	require.Empty(t, f.manager.ListRows("notifications"))
}

func TestOnlyAFailedStringTestNotifiesTheManager(t *testing.T) {
	for isPolarityCorrect, expected := range map[bool][]any{true: nil, false: {"string_test_failed"}} {
		f := newFixture(t)

		f.technician.Insert("string_tests", Row{
			"project_id": f.projectID, "label": "String 1", "topology": "string", "module_count": 8, "polarity_correct": isPolarityCorrect,
		})

		requireKinds(t, f.manager, expected...)
	}
}

func TestOnlyAFailedInspectionNotifiesTheManager(t *testing.T) {
	for answer, expected := range map[string][]any{"pass": nil, "fail": {"inspection_failed"}} {
		f := newFixture(t)
		itemID := f.manager.Insert("checklist_items", Row{"task_id": f.taskID, "label": "Inspection result", "kind": "pass_fail"})

		f.technician.Update("checklist_items", itemID, Row{"answer": answer})

		requireKinds(t, f.manager, expected...)
	}
}
