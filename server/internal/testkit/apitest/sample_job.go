package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

// Snapshot is everything that one user can download.
type Snapshot struct {
	// Rows maps table names to rows by ID.
	Rows map[string]map[string]testkit.Row `json:"rows"`
	// Images maps the request paths of photos and thumbnails to their content.
	Images map[string][]byte `json:"images"`
}

// EncodeJPEG returns a black image.
func EncodeJPEG(t testkit.T, width, height int) []byte {
	var output bytes.Buffer
	require.NoError(t, jpeg.Encode(&output, image.NewRGBA(image.Rect(0, 0, width, height)), nil))
	return output.Bytes()
}

// SetUpCompany creates a company, and returns a client of its admin, who has email and Password.
func (c *Client) SetUpCompany(email string) *Client {
	c.t.Helper()
	return c.WithSession(DecodeBody[api.Session](c.Post("/companies", testkit.Row{
		"company": testkit.Row{"name": "Ridgeline Solar", "currency": "USD", "tax_rate": "10"},
		"user":    testkit.Row{"name": "Maya Okafor", "email": email, "password": Password},
	}), http.StatusCreated))
}

// SignIn returns a client with a new session of the user who has email and Password.
func (c *Client) SignIn(email string) *Client {
	c.t.Helper()
	return c.WithSession(DecodeBody[api.Session](c.Post("/auth/sign-in", api.SignInRequest{Email: email, Password: Password}), http.StatusOK))
}

// AddSampleJob pushes a SampleJob and uploads a photo to its task. The client must be an admin's.
func (c *Client) AddSampleJob() *testkit.SampleJob {
	c.t.Helper()
	job := testkit.BuildSampleJob(c.PullAll().Rows["companies"][0]["id"].(string))
	c.Push(job.Changes...)
	c.UploadPhoto(job.BuildPhotoForm(), EncodeJPEG(c.t, 64, 48)).RequireStatus(http.StatusCreated)
	return job
}

// PullAll pulls from the start. The user's rows must fit one page.
func (c *Client) PullAll() api.PullResponse {
	c.t.Helper()
	page := DecodeBody[api.PullResponse](c.Get("/sync"), http.StatusOK)
	require.False(c.t, page.HasMore)
	return page
}

// DownloadSnapshot pulls the user's rows and downloads their photos.
func (c *Client) DownloadSnapshot() Snapshot {
	c.t.Helper()
	snapshot := Snapshot{Rows: map[string]map[string]testkit.Row{}, Images: map[string][]byte{}}
	for table, rows := range c.PullAll().Rows {
		snapshot.Rows[table] = map[string]testkit.Row{}
		for _, row := range rows {
			snapshot.Rows[table][row["id"].(string)] = row
		}
	}
	for _, photo := range snapshot.Rows["photos"] {
		objectKey, isUploaded := photo["object_key"].(string)
		if !isUploaded {
			continue
		}
		for _, path := range []string{"/photos/" + objectKey, "/photos/" + objectKey + "?size=thumbnail"} {
			response := c.Get(path)
			response.RequireStatus(http.StatusOK)
			snapshot.Images[path] = response.Body
		}
	}
	return snapshot
}
