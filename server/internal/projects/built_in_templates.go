package projects

import (
	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/translation"
)

// notInTemplate is the day offset of a built-in task that a template lacks.
const notInTemplate = -1

// builtInTasks hold the message key, the stage and the due day in each template.
var builtInTasks = []struct {
	key                           string
	stage                         api.Stage
	residentialDay, commercialDay int
}{
	{"bookSurvey", api.StageSurvey, 1, 2},
	{"siteSurvey", api.StageSurvey, 5, 10},
	{"structuralStudy", api.StageSurvey, notInTemplate, 21},
	{"layout", api.StageDesign, 8, 28},
	{"singleLineDiagram", api.StageDesign, 10, 35},
	{"gridStudy", api.StageDesign, notInTemplate, 42},
	{"designApproval", api.StageDesign, 12, 45},
	{"submitPermit", api.StagePermit, 14, 49},
	{"submitGridApplication", api.StagePermit, 14, 49},
	{"approvalsReceived", api.StagePermit, 28, 91},
	{"orderShortages", api.StageProcurement, 29, 92},
	{"pickKit", api.StageProcurement, 37, 119},
	{"safetyCheck", api.StageInstallation, 38, 120},
	{"mounting", api.StageInstallation, 38, 127},
	{"dcWiring", api.StageInstallation, 39, 134},
	{"acWiring", api.StageInstallation, 39, 140},
	{"qualityReview", api.StageInspection, 40, 143},
	{"authorityInspection", api.StageInspection, 42, 150},
	{"electricalTests", api.StageCommissioning, 39, 141},
	{"permissionToOperate", api.StageCommissioning, 54, 175},
	{"handover", api.StageCommissioning, 56, 182},
}

// builtInChecklists are keyed by task. Each Label is a message key.
var builtInChecklists = map[string][]model.TemplateChecklistItem{
	"siteSurvey": {
		{Label: "streetNumber", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "roofBefore", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "mainPanel", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "mainBreaker", Kind: api.ChecklistKindNumber, Unit: new("A")},
		{Label: "shading", Kind: api.ChecklistKindText},
	},
	"approvalsReceived": {{Label: "permitNumber", Kind: api.ChecklistKindText}},
	"safetyCheck": {
		{Label: "fallProtection", Kind: api.ChecklistKindCheck, Required: true},
		{Label: "hazardBriefing", Kind: api.ChecklistKindCheck, Required: true},
	},
	"mounting": {
		{Label: "flashing", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "rails", Kind: api.ChecklistKindPhoto, Required: true},
	},
	"dcWiring": {
		{
			Label: "clampTorque", Kind: api.ChecklistKindNumber, Required: true,
			Unit: new("Nm"), MinValue: new(decimal.NewFromInt(14)), MaxValue: new(decimal.NewFromInt(18)),
		},
		{Label: "panelLabel", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "cables", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "junctionBox", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "finishedArray", Kind: api.ChecklistKindPhoto, Required: true},
	},
	"acWiring": {
		{Label: "inverterLabel", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "allEquipment", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "interconnection", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "warningLabels", Kind: api.ChecklistKindCheck, Required: true},
	},
	"qualityReview": {
		{Label: "matchesDesign", Kind: api.ChecklistKindCheck, Required: true},
		{Label: "serialsRecorded", Kind: api.ChecklistKindCheck, Required: true},
	},
	"authorityInspection": {
		{Label: "inspectionResult", Kind: api.ChecklistKindPassFail, Required: true},
		{Label: "inspectionReport", Kind: api.ChecklistKindPhoto},
	},
	"electricalTests": {
		{Label: "stringTests", Kind: api.ChecklistKindCheck, Required: true},
		{Label: "shutdownTest", Kind: api.ChecklistKindCheck, Required: true},
	},
	"handover": {
		{Label: "monitoring", Kind: api.ChecklistKindPhoto, Required: true},
		{Label: "shutdownExplained", Kind: api.ChecklistKindCheck, Required: true},
		{Label: "signOff", Kind: api.ChecklistKindSignature, Required: true},
	},
}

// insertBuiltInTemplates gives a new company its templates, in the language of its first admin.
// Company setup is the only write in which a user inserts their own row.
func insertBuiltInTemplates(tx *database.Tx, previous, user *model.User) error {
	if previous != nil || user.ID != tx.Actor.UserID {
		return nil
	}
	localizer := translation.NewLocalizer(translation.GetLanguageTag(user.Language))
	residential := &model.ProjectTemplate{Name: localizer.Translate("templates.residential")}
	commercial := &model.ProjectTemplate{Name: localizer.Translate("templates.commercial")}
	for _, builtIn := range builtInTasks {
		task := model.TemplateTask{
			Title: localizer.Translate("templates.tasks." + builtIn.key), Stage: builtIn.stage,
			Checklist: translateChecklist(localizer, builtInChecklists[builtIn.key]),
		}
		appendTask(residential, task, builtIn.residentialDay)
		appendTask(commercial, task, builtIn.commercialDay)
	}
	if err := tx.Insert(residential); err != nil {
		return err
	}
	return tx.Insert(commercial)
}

func appendTask(template *model.ProjectTemplate, task model.TemplateTask, dueOffsetDays int) {
	if dueOffsetDays != notInTemplate {
		task.DueOffsetDays = dueOffsetDays
		template.Tasks = append(template.Tasks, task)
	}
}

func translateChecklist(localizer *translation.Localizer, items []model.TemplateChecklistItem) []model.TemplateChecklistItem {
	translatedItems := make([]model.TemplateChecklistItem, len(items))
	for index, item := range items {
		item.Label = localizer.Translate("templates.checklist." + item.Label)
		translatedItems[index] = item
	}
	return translatedItems
}
