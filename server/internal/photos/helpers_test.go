package photos_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/app"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

// taskFixture is a company with one task, assigned to a technician.
type taskFixture struct {
	company    *testkit.Company
	technician *testkit.User
	projectID  string
	taskID     string
}

func newTaskFixture(t *testing.T) taskFixture {
	company := testkit.NewCompany(t)
	technician, projectID := company.AddUser(api.RoleTechnician), company.AddProject()
	taskID := company.AddTask(projectID, testkit.Row{"assignee_id": technician.ID})
	return taskFixture{company: company, technician: technician, projectID: projectID, taskID: taskID}
}

func (f taskFixture) insertRow(row model.Row) string {
	f.company.Write(func(tx *database.Tx) error { return tx.Insert(row) })
	return row.GetBase().ID
}

func (f taskFixture) insertTicket() string {
	return f.insertRow(&model.Ticket{
		CustomerID: f.company.AddCustomer(), ProjectID: &f.projectID, Subject: "Inverter fault",
		Priority: api.TicketPriorityNormal, Status: api.TicketStatusOpen,
	})
}

func (f taskFixture) insertChecklistItem(taskID string) string {
	return f.insertRow(&model.ChecklistItem{TaskID: taskID, ProjectID: f.projectID, Label: "Array", Kind: api.ChecklistKindPhoto})
}

func (f taskFixture) unassignTechnician() {
	f.company.Admin.Update("tasks", f.taskID, testkit.Row{"assignee_id": nil})
}

func buildOwner(ownerType, ownerID string) testkit.Row {
	return testkit.Row{"owner_type": ownerType, "owner_id": ownerID}
}

// uploadFixture adds a server, and the technician's photo row with the form that uploads its image.
type uploadFixture struct {
	taskFixture
	t      *testing.T
	server *apitest.Server
	client *apitest.Client
	form   map[string]string
	image  []byte
}

func newUploadFixture(t *testing.T, overrides ...func(options *app.Options)) uploadFixture {
	f := uploadFixture{taskFixture: newTaskFixture(t), t: t, server: apitest.StartServer(t, overrides...), image: apitest.EncodeJPEG(t, 64, 48)}
	f.client = f.server.SignInAs(f.technician)
	f.form = map[string]string{"id": f.technician.Insert("photos", buildOwner("task", f.taskID)), "owner_type": "task", "owner_id": f.taskID}
	return f
}

func (f uploadFixture) uploadImage(content []byte) (objectKey string) {
	return apitest.DecodeBody[api.PhotoUploadResponse](f.client.UploadPhoto(f.form, content), http.StatusCreated).ObjectKey
}

func (f uploadFixture) listObjectPaths() []string {
	paths, err := filepath.Glob(filepath.Join(f.server.PhotoDirectory, "*", "*"))
	require.NoError(f.t, err)
	return paths
}

func encodePNG(t *testing.T, width, height int) []byte {
	var output bytes.Buffer
	require.NoError(t, png.Encode(&output, image.NewGray(image.Rect(0, 0, width, height))))
	return output.Bytes()
}
