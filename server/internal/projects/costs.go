package projects

import (
	"cmp"

	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// updateLabourCost keeps a project's labour_cost equal to the sum over its time entries.
func updateLabourCost(tx *database.Tx, previous, current *model.TimeEntry) error {
	projectID := cmp.Or(current, previous).ProjectID
	var sum struct{ Cost model.Money }
	err := tx.Query("time_entries").Select("coalesce(sum(labour_cost), 0) AS cost").Where("project_id = ?", projectID).Scan(&sum).Error
	if err != nil {
		return err
	}
	return modifyProject(tx, projectID, func(project *model.Project) { project.LabourCost = sum.Cost })
}

// updateMaterialCost keeps a project's material_cost equal to the value that its movements took out of stock.
// Movements are append-only, so every write is an insert.
func updateMaterialCost(tx *database.Tx, _, movement *model.StockMovement) error {
	if movement.ProjectID == nil {
		return nil
	}
	return modifyProject(tx, *movement.ProjectID, func(project *model.Project) {
		project.MaterialCost = project.MaterialCost.Minus(movement.ValueDelta)
	})
}
