package model

import "sunwright/server/api"

// Stages lists a project's stages from first to last.
var Stages = []api.Stage{
	api.StageSurvey, api.StageDesign, api.StagePermit, api.StageProcurement,
	api.StageInstallation, api.StageInspection, api.StageCommissioning,
}
