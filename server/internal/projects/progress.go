package projects

import (
	"cmp"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// projectProgress holds the fields of a project that follow from its tasks.
type projectProgress struct {
	StageCounts map[api.Stage]model.StageCount `json:"stage_counts"`
	Percent     int                            `json:"progress_pct"`
	Stage       api.Stage                      `json:"stage"`
}

// calculateProgress derives a project's progress from its tasks. Cancelled and service tasks are not counted.
func calculateProgress(tasks []*model.Task) projectProgress {
	counts := map[api.Stage]model.StageCount{}
	var overall model.StageCount
	for _, task := range tasks {
		if task.Status != api.TaskStatusCancelled && task.TicketID == nil {
			counts[task.Stage], overall = countTask(counts[task.Stage], task), countTask(overall, task)
		}
	}
	return projectProgress{StageCounts: counts, Percent: calculatePercent(overall), Stage: getCurrentStage(counts)}
}

func countTask(count model.StageCount, task *model.Task) model.StageCount {
	count.Total++
	if task.Status == api.TaskStatusDone {
		count.Done++
	}
	return count
}

// calculatePercent returns the share of done tasks, rounded half up, or 0 without tasks.
func calculatePercent(count model.StageCount) int {
	if count.Total == 0 {
		return 0
	}
	return (200*count.Done + count.Total) / (2 * count.Total)
}

// getCurrentStage returns the earliest stage with an open task, else the latest with a done task, else survey.
func getCurrentStage(counts map[api.Stage]model.StageCount) api.Stage {
	latestDoneStage := api.StageSurvey
	for _, stage := range model.Stages {
		if counts[stage].Done < counts[stage].Total {
			return stage
		}
		if counts[stage].Done > 0 {
			latestDoneStage = stage
		}
	}
	return latestDoneStage
}

// updateProgress recounts the project of a written task, and activates a planned project whose task has started.
func updateProgress(tx *database.Tx, previous, current *model.Task) error {
	task := cmp.Or(current, previous)
	isUnchanged := previous != nil && current != nil && previous.Status == current.Status && previous.Stage == current.Stage
	if isUnchanged || task.TicketID != nil {
		return nil
	}
	var tasks []*model.Task
	if err := tx.Query("tasks").Select("stage, status, ticket_id").Where("project_id = ?", task.ProjectID).Find(&tasks).Error; err != nil {
		return err
	}
	progress := calculateProgress(tasks)
	isStarted := current != nil && current.Status != api.TaskStatusTodo && current.Status != api.TaskStatusCancelled
	return modifyProject(tx, task.ProjectID, func(project *model.Project) {
		project.StageCounts, project.ProgressPct, project.Stage = progress.StageCounts, progress.Percent, progress.Stage
		if isStarted && project.Status == api.ProjectStatusPlanned {
			project.Status = api.ProjectStatusActive
		}
	})
}

// modifyProject makes a derived write. It skips a deleted project, whose rows are being removed after it.
func modifyProject(tx *database.Tx, projectID string, mutate func(project *model.Project)) error {
	project, err := database.FindByID[*model.Project](tx, projectID)
	if err != nil || project == nil {
		return err
	}
	return tx.Modify(project, func() { mutate(project) })
}
