package documents_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/documents"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/pdftest"
)

func (f *fixture) addUnit(itemID, serialNumber, installedOn string) string {
	return f.Admin.Insert("equipment", testkit.Row{
		"project_id": f.projectID, "item_id": itemID, "serial_number": serialNumber, "installed_on": installedOn,
	})
}

func (f *fixture) addStringTest(overrides testkit.Row) {
	f.Admin.Insert("string_tests", testkit.Row{
		"project_id": f.projectID, "label": "String 1", "module_count": 8, "module_voc": "39.5", "module_isc": "14",
		"temperature_coefficient": "-0.25", "cell_temperature": "45", "irradiance": "800",
		"measured_voc": "301", "measured_isc": "11", "insulation_megohms": "200",
	}, overrides)
}

func (f *fixture) addChecklistItem(taskID string, item model.ChecklistItem) string {
	item.TaskID, item.ProjectID, item.AnsweredBy = taskID, f.projectID, &f.Admin.ID
	return insertRow(f, &item)
}

func (f *fixture) addPhoto(mutations ...func(photo *model.Photo)) {
	insertRow(f, &model.Photo{
		OwnerType: api.PhotoOwnerTypeProject, OwnerID: f.projectID, ProjectID: &f.projectID, UserID: f.Admin.ID,
		TakenAt: time.Date(2026, 7, 1, 12, 0, 0, 0, time.UTC), ObjectKey: new(uuid.NewString()), Uploaded: true,
	}, mutations...)
}

func (f *fixture) addChecklistPhoto(taskID, label string) {
	photoID := uuid.NewString()
	itemID := f.addChecklistItem(taskID, model.ChecklistItem{Label: label, Kind: api.ChecklistKindPhoto, Answer: &photoID})
	f.addPhoto(func(photo *model.Photo) {
		photo.ID, photo.OwnerType, photo.OwnerID, photo.ChecklistItemID = photoID, api.PhotoOwnerTypeTask, taskID, &itemID
	})
}

func (f *fixture) renderHandoverText() string { return f.renderText(f.RenderHandover, f.projectID) }

func TestHandoverSummarizesTheSystemWithoutPrices(t *testing.T) {
	f := newFixture(t)
	modifyRow(f, f.projectID, func(project *model.Project) {
		project.PanelCount, project.InverterModel = new(16), new("Helios 6K")
		project.Budget, project.ContractValue = new(parseMoney("987")), new(parseMoney("987"))
	})

	actual := f.renderHandoverText()

	require.Contains(t, actual, "System size 7.04 kWp Panels 16 Inverter Helios 6K")
	require.NotRegexp(t, `\$|987`, actual)
}

func TestHandoverKeepsAReplacedUnitsHistory(t *testing.T) {
	f := newFixture(t)
	itemID := f.addItem("Helios 6K")
	unitID := f.addUnit(itemID, "OLD-1", "2020-06-01")
	f.Admin.Update("equipment", unitID, testkit.Row{"replaced_by_id": f.addUnit(itemID, "NEW-2", "2026-03-05")})

	require.Contains(t, f.renderHandoverText(), "1 unit in service Serial number Installed Warranty ends "+
		"OLD-1 Replaced by NEW-2 Jun 1, 2020 Jun 1, 2030 NEW-2 Replaces OLD-1 Mar 5, 2026 Jun 1, 2030")
}

func TestHandoverShowsStringTestResults(t *testing.T) {
	f := newFixture(t)
	f.addStringTest(testkit.Row{"measured_voc": "262"})

	require.Contains(t, f.renderHandoverText(),
		"Voc is more than 5% off 262 V expected 300.2 V 11 A expected 11.2 A 200 MΩ min. 1 MΩ Correct Warning")
}

func TestHandoverShowsEachKindOfAnswer(t *testing.T) {
	for expected, item := range map[string]model.ChecklistItem{
		"Step Done":                    {Kind: api.ChecklistKindCheck, Answer: new("true")},
		"Step Fail":                    {Kind: api.ChecklistKindPassFail, Answer: new("fail")},
		"Step Two tiles replaced":      {Kind: api.ChecklistKindText, Answer: new("Two tiles replaced")},
		"Step 12.5 Nm":                 {Kind: api.ChecklistKindNumber, Answer: new("12.5"), Unit: new("Nm"), MinValue: parseDecimal("12.5")},
		"Step Outside .* max. 10 11":   {Kind: api.ChecklistKindNumber, Answer: new("11"), MaxValue: parseDecimal("10")},
		"Step Signed on .* Test admin": {Kind: api.ChecklistKindSignature, Answer: new("M10 10 L90 40")},
		"Step Reason: Locked Skipped":  {Kind: api.ChecklistKindPhoto, SkipReason: new("Locked")},
		"Step No photo":                {Kind: api.ChecklistKindPhoto, Answer: new(uuid.NewString())},
		"Step No answer":               {Kind: api.ChecklistKindCheck},
	} {
		t.Run(expected, func(t *testing.T) {
			f := newFixture(t)
			item.Label = "Step"
			f.addChecklistItem(f.AddTask(f.projectID), item)

			require.Regexp(t, expected, f.renderHandoverText())
		})
	}
}

func TestHandoverOrdersChecklistsByStage(t *testing.T) {
	f := newFixture(t)
	for _, stage := range []string{"commissioning", "survey", "installation"} {
		f.addChecklistItem(f.AddTask(f.projectID, testkit.Row{"stage": stage}), model.ChecklistItem{Label: "Step", Kind: api.ChecklistKindCheck})
	}

	require.Regexp(t, "Survey · .* Installation · .* Commissioning · ", f.renderHandoverText())
}

func TestChecklistPhotoAppearsOnlyUnderItsLabel(t *testing.T) {
	f := newFixture(t)
	f.addChecklistPhoto(f.AddTask(f.projectID), "Inverter label")

	actual := f.renderHandoverText()

	require.Contains(t, actual, "Inverter label Jul 1, 2026 · Test admin")
	require.NotContains(t, actual, "Site photos")
}

func TestCancelledTaskKeepsOnlyItsPhotos(t *testing.T) {
	f := newFixture(t)
	taskID := f.AddTask(f.projectID)
	f.addChecklistPhoto(taskID, "Inverter label")
	f.Admin.Update("tasks", taskID, testkit.Row{"status": "cancelled"})

	actual := f.renderHandoverText()

	require.Contains(t, actual, "Site photos Mount panels Jul 1, 2026")
	require.NotContains(t, actual, "Checklists")
}

func TestPendingUploadShowsANotice(t *testing.T) {
	f := newFixture(t)
	f.addPhoto(func(photo *model.Photo) { photo.Uploaded, photo.ObjectKey = false, nil })

	require.Contains(t, f.renderHandoverText(), "Photo not uploaded yet")
}

func TestUnreadablePhotoFailsThePack(t *testing.T) {
	f := newFixture(t)
	f.addPhoto()
	expected := errors.New("object store unavailable")
	f.ReadPhoto = func(context.Context, *model.Photo) ([]byte, error) { return nil, expected }

	_, actual := f.RenderHandover(t.Context(), documents.Request{Actor: f.Admin.GetActor(), ID: f.projectID})

	require.ErrorIs(t, actual, expected)
}

func TestPackOfSixtyPhotosIsUnderTenMegabytes(t *testing.T) {
	f := newFixture(t)
	f.ReadPhoto = func(context.Context, *model.Photo) ([]byte, error) {
		return pdftest.GenerateNoiseJPEG(720, 540) // About 220 KB, so 60 unreduced copies would exceed the limit.
	}
	for range 60 {
		f.addPhoto()
	}

	actual := f.renderFile(f.RenderHandover, f.projectID).Content

	require.Equal(t, 60, pdftest.CountImages(actual))
	require.Less(t, len(actual), 10_000_000)
}
