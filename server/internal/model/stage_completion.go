package model

import (
	"sunwright/server/api"
)

// IsFinished reports whether the count has a done task and no open one.
func (c StageCount) IsFinished() bool { return c.Done > 0 && c.Done == c.Total }

// ListNewlyFinishedStages returns the stages that are finished in project and were not in previous.
func ListNewlyFinishedStages(previous, project *Project) (stages []api.Stage) {
	for _, stage := range Stages {
		if project.StageCounts[stage].IsFinished() && !previous.StageCounts[stage].IsFinished() {
			stages = append(stages, stage)
		}
	}
	return stages
}
