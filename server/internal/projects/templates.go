package projects

import (
	"fmt"

	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var templateRules = syncengine.Rules[*model.ProjectTemplate]{
	Insert: insertTemplate,
	Update: updateTemplate,
	Delete: syncengine.DeleteRow[*model.ProjectTemplate],
}

func insertTemplate(tx *database.Tx, template *model.ProjectTemplate) error {
	if err := validateTemplate(template); err != nil {
		return err
	}
	return tx.Insert(template)
}

func updateTemplate(tx *database.Tx, previous, template *model.ProjectTemplate) error {
	if err := validateTemplate(template); err != nil {
		return err
	}
	return tx.Update(previous, template)
}

func validateTemplate(template *model.ProjectTemplate) error {
	for taskIndex, task := range template.Tasks {
		for itemIndex, item := range task.Checklist {
			if model.IsRangeInverted(item.MinValue, item.MaxValue) {
				field := fmt.Sprintf("tasks.%d.checklist.%d.max_value", taskIndex, itemIndex)
				return apperror.NewValidation(field, "must not be less than min_value")
			}
		}
	}
	return nil
}
