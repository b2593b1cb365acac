package tasks

import (
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
	"sunwright/server/internal/validation"
)

var checklistItemRules = syncengine.Rules[*model.ChecklistItem]{
	Insert: insertChecklistItem,
	Update: updateChecklistItem,
	Delete: syncengine.DeleteRow[*model.ChecklistItem],
}

var errChecklistIncomplete = apperror.New(api.ErrorCodeChecklistIncomplete,
	"A done task cannot have a failed checklist item, or a required one with no answer or skip_reason")

// blocksCompletion reports whether item keeps its task from being completed.
func blocksCompletion(item *model.ChecklistItem) bool {
	return item.IsFailed() || lacksRequiredAnswer(item)
}

func lacksRequiredAnswer(item *model.ChecklistItem) bool {
	return item.Required && item.Answer == nil && item.SkipReason == nil
}

func requireCompleteChecklist(tx *database.Tx, taskID string) error {
	items, err := database.List[*model.ChecklistItem](tx, "task_id = ?", taskID)
	if err == nil && slices.ContainsFunc(items, blocksCompletion) {
		return errChecklistIncomplete
	}
	return err
}

func insertChecklistItem(tx *database.Tx, item *model.ChecklistItem) error {
	if err := prepareChecklistItem(tx, &model.ChecklistItem{}, item); err != nil {
		return err
	}
	return tx.Insert(item)
}

func updateChecklistItem(tx *database.Tx, previous, item *model.ChecklistItem) error {
	if item.Kind != previous.Kind && previous.Answer != nil {
		return apperror.New(api.ErrorCodeNotEditable, "The kind of an answered checklist item cannot change").WithField("kind")
	}
	if err := prepareChecklistItem(tx, previous, item); err != nil {
		return err
	}
	return tx.Update(previous, item)
}

// prepareChecklistItem validates item and sets its server-owned fields.
func prepareChecklistItem(tx *database.Tx, previous, item *model.ChecklistItem) error {
	if model.IsRangeInverted(item.MinValue, item.MaxValue) {
		return apperror.NewValidation("max_value", "is less than min_value")
	}
	if item.Answer != nil {
		if err := validation.Check(getAnswerSchema(item.Kind), *item.Answer, "answer"); err != nil {
			return err
		}
		item.SkipReason = nil // One crew member's answer supersedes another's skip, in either sync order.
	}
	task, err := database.Get[*model.Task](tx, item.TaskID)
	if err != nil {
		return err
	}
	// A failed result is accepted on a done task, so that the manager learns of it.
	if task.Status == api.TaskStatusDone && lacksRequiredAnswer(item) && !lacksRequiredAnswer(previous) {
		return errChecklistIncomplete
	}
	item.ProjectID = task.ProjectID
	switch {
	case item.Answer == nil && item.SkipReason == nil:
		item.AnsweredBy = nil
	case !model.HasEqualField(previous, item, "answer") || !model.HasEqualField(previous, item, "skip_reason"):
		item.AnsweredBy = new(tx.Actor.UserID)
	}
	return nil
}

func getAnswerSchema(kind api.ChecklistKind) *openapi3.Schema {
	switch kind {
	case api.ChecklistKindCheck:
		return openapi3.NewStringSchema().WithEnum(model.AnswerChecked)
	case api.ChecklistKindPassFail:
		return openapi3.NewStringSchema().WithEnum(model.AnswerPass, model.AnswerFail)
	case api.ChecklistKindPhoto:
		return api.GetSchema("Id")
	case api.ChecklistKindNumber:
		return api.GetSchema("Measurement")
	case api.ChecklistKindSignature:
		return api.GetSchema("Signature")
	default:
		return api.GetSchema("Text")
	}
}
