package inputs_test

import (
	"bytes"
	"image"
	"slices"
	"testing"

	"github.com/google/uuid"

	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

// The placeholders stand for values that differ in every run.
const (
	companyIDPlaceholder = "COMPANY_ID"
	emailPlaceholder     = "ADMIN_EMAIL"
	uniquePlaceholder    = "UNIQUE_NAME"
)

var accountRequests = []struct{ path, body string }{
	{"/companies", `{"company":{"name":"Sol","currency":"EUR","tax_rate":"21","time_zone":"Europe/Madrid"},` +
		`"user":{"name":"Ana","email":"UNIQUE_NAME@example.com","password":"long password","language":"es"}}`},
	{"/auth/sign-in", `{"email":"ADMIN_EMAIL","password":"` + apitest.Password + `"}`},
	{"/auth/refresh", `{"refresh_token":"ABCDEFGH"}`},
	{"/auth/sign-out", `{"refresh_token":"ABCDEFGH"}`},
	{"/auth/reset-request", `{"email":"ADMIN_EMAIL"}`},
	{"/auth/reset-confirm", `{"email":"ADMIN_EMAIL","code":"ABCD-2345","password":"long password"}`},
	{"/users/invite", `{"name":"Theo","email":"UNIQUE_NAME@example.com","role":"technician"}`},
}

// exifSegment is a JPEG APP1 segment with the orientation "rotate 90 degrees".
const exifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

func replaceText(body []byte, text, replacement string) []byte {
	return bytes.ReplaceAll(body, []byte(text), []byte(replacement))
}

func FuzzPushBody(f *testing.F) {
	for _, change := range testkit.BuildSampleJob(companyIDPlaceholder).Changes {
		update := testkit.NewUpdate(string(change.Table), change.RowID(), change.Row).WithBase(change.Row)
		changes := []testkit.Change{update, testkit.NewDelete(string(change.Table), change.RowID()), change}
		f.Add(encodeJSON(f, testkit.Row{"sent_at": change.QueuedAt, "changes": changes}))
	}
	client := newHandlerClient(f)
	var company *testkit.Company
	f.Fuzz(func(t *testing.T, body []byte) {
		// Every input starts from the same rows, so that a failure can be reproduced.
		if company == nil {
			company = newSampleCompany(t)
			client = client.signInAs(t, company.Admin)
		}
		executeSQL(t, "DELETE FROM change_results")
		if client.pushAndPull(t, replaceText(body, companyIDPlaceholder, company.ID)) > 0 {
			company = nil
		}
	})
}

func FuzzAccountBody(f *testing.F) {
	for routeIndex, request := range accountRequests {
		f.Add(uint8(routeIndex), []byte(request.body))
		f.Add(uint8(routeIndex), replaceText([]byte(request.body), `":"`, `":"\u0000\ud800`))
	}
	admin := testkit.NewCompany(f).Admin
	client, email := newHandlerClient(f).signInAs(f, admin), apitest.SetPassword(f, admin)
	f.Fuzz(func(t *testing.T, routeIndex uint8, body []byte) {
		body = replaceText(replaceText(body, emailPlaceholder, email), uniquePlaceholder, uuid.NewString())
		client.postJSON(t, accountRequests[int(routeIndex)%len(accountRequests)].path, body)
		executeSQL(t, "DELETE FROM rate_limits")
	})
}

func FuzzPhotoContent(f *testing.F) {
	jpegImage := apitest.EncodeJPEG(f, 16, 8)
	f.Add(slices.Concat(jpegImage[:2], []byte(exifSegment), jpegImage[2:]))
	f.Add(encodePNG(f, image.NewGray(image.Rect(0, 0, 600, 2))))
	company := testkit.NewCompany(f)
	client, projectID := newHandlerClient(f).signInAs(f, company.Admin), company.AddProject()
	f.Fuzz(func(t *testing.T, content []byte) { client.uploadPhoto(t, projectID, content) })
}
