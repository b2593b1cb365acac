package projects

import (
	"cmp"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// updateLabourCost keeps a project's labour_cost equal to the sum over its time entries.
func updateLabourCost(tx *database.Tx, previous, current *model.TimeEntry) error {
	projectID := cmp.Or(current, previous).ProjectID
	cost, err := sumProjectRows(tx, "time_entries", "labour_cost", projectID)
	if err != nil {
		return err
	}
	return modifyProject(tx, projectID, func(project *model.Project) { project.LabourCost = cost })
}

// updateMaterialCost keeps a project's material_cost equal to the value that its movements took out of stock.
func updateMaterialCost(tx *database.Tx, previous, current *model.StockMovement) error {
	projectID := cmp.Or(current, previous).ProjectID
	if projectID == nil {
		return nil
	}
	cost, err := sumProjectRows(tx, "stock_movements", "-value_delta", *projectID)
	if err != nil {
		return err
	}
	return modifyProject(tx, *projectID, func(project *model.Project) { project.MaterialCost = cost })
}

func sumProjectRows(tx *database.Tx, table, expression, projectID string) (model.Money, error) {
	var result struct{ Total model.Money }
	err := tx.Query(table).Select("coalesce(sum("+expression+"), 0) AS total").Where("project_id = ?", projectID).Scan(&result).Error
	return result.Total, err
}
