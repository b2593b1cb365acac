package notifications

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// notifyProjectOverrun handles a change of the project's budget, material cost or labour cost.
func notifyProjectOverrun(tx *database.Tx, previous, project *model.Project) error {
	if previous == nil || project == nil || project.Budget == nil {
		return nil
	}
	if previous.Budget != nil && !getExpenseAllowance(project).LessThan(getExpenseAllowance(previous)) {
		return nil
	}
	expenseTotal, err := sumExpenses(tx, project.ID)
	if err != nil || exceedsBudget(previous, expenseTotal) {
		return err
	}
	return notifyIfOverBudget(tx, project, expenseTotal)
}

func notifyExpenseOverrun(tx *database.Tx, previous, expense *model.Expense) error {
	if expense == nil || expense.ProjectID == nil {
		return nil
	}
	project, err := database.Get[*model.Project](tx, *expense.ProjectID)
	if err != nil || project.Budget == nil {
		return err
	}
	increase := expense.Amount
	if previous != nil && model.HasEqualField(previous, expense, "project_id") {
		increase = increase.Minus(previous.Amount)
	}
	expenseTotal, err := sumExpenses(tx, project.ID)
	if err != nil || exceedsBudget(project, expenseTotal.Sub(increase.Decimal)) {
		return err
	}
	return notifyIfOverBudget(tx, project, expenseTotal)
}

// notifyIfOverBudget notifies once for each budget that the project is given.
func notifyIfOverBudget(tx *database.Tx, project *model.Project, expenseTotal decimal.Decimal) error {
	if !exceedsBudget(project, expenseTotal) {
		return nil
	}
	return notifyManager(tx, project.ManagerID, event{
		kind: api.NotificationKindBudgetExceeded, record: project, parameters: parameters{"project": project.Name},
		idempotencyKey: project.Budget.String(),
	})
}

func exceedsBudget(project *model.Project, expenseTotal decimal.Decimal) bool {
	return project.Budget != nil && expenseTotal.GreaterThan(getExpenseAllowance(project))
}

// getExpenseAllowance returns the budget less materials and labour. project.Budget must be set.
func getExpenseAllowance(project *model.Project) decimal.Decimal {
	return project.Budget.Minus(project.MaterialCost).Minus(project.LabourCost).Decimal
}

func sumExpenses(tx *database.Tx, projectID string) (decimal.Decimal, error) {
	var row struct{ Total decimal.Decimal }
	err := tx.Query("expenses").Select("coalesce(sum(amount), 0) AS total").Where("project_id = ?", projectID).Scan(&row).Error
	return row.Total, err
}
