package notifications

import (
	"sunwright/server/api"
	"sunwright/server/internal/commissioning"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

func notifyProgress(tx *database.Tx, previous, project *model.Project) error {
	if previous == nil || project == nil || project.Status == api.ProjectStatusCancelled {
		return nil
	}
	for _, stage := range model.ListNewlyFinishedStages(previous, project) {
		err := notifyManager(tx, project.ManagerID, event{
			kind: api.NotificationKindStageFinished, record: project, idempotencyKey: string(stage),
			parameters: parameters{"project": project.Name, "stage": string(stage)},
		})
		if err != nil {
			return err
		}
	}
	if areAllTasksDone(previous) || !areAllTasksDone(project) {
		return nil
	}
	return notifyManager(tx, project.ManagerID, event{
		kind: api.NotificationKindAllTasksDone, record: project, idempotencyKey: project.ID,
		parameters: parameters{"project": project.Name},
	})
}

func areAllTasksDone(project *model.Project) bool {
	var sum model.StageCount
	for _, count := range project.StageCounts {
		sum.Done += count.Done
		sum.Total += count.Total
	}
	return sum.IsFinished()
}

func notifyFailedStringTest(tx *database.Tx, previous, test *model.StringTest) error {
	if isFailedStringTest(previous) || !isFailedStringTest(test) {
		return nil
	}
	project, err := database.Get[*model.Project](tx, test.ProjectID)
	if err != nil {
		return err
	}
	return notifyManager(tx, project.ManagerID, event{
		kind: api.NotificationKindStringTestFailed, record: project,
		parameters: parameters{"project": project.Name, "label": test.Label},
	})
}

func isFailedStringTest(test *model.StringTest) bool {
	return test != nil && commissioning.EvaluateStringTest(test).Result == commissioning.ResultFail
}

func notifyFailedInspection(tx *database.Tx, previous, item *model.ChecklistItem) error {
	if previous.IsFailed() || !item.IsFailed() {
		return nil
	}
	project, err := database.Get[*model.Project](tx, item.ProjectID)
	if err != nil {
		return err
	}
	return notifyManager(tx, project.ManagerID, event{
		kind: api.NotificationKindInspectionFailed, record: &model.Task{Base: model.Base{ID: item.TaskID}},
		parameters: parameters{"project": project.Name, "label": item.Label},
	})
}
