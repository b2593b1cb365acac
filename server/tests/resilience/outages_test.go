//go:build resilience

package resilience_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
	"sunwright/server/internal/testkit/apitest"
)

func newCustomerInsert(name string) testkit.Change {
	return testkit.NewInsert("customers", testkit.Row{"name": name, "phone": "303-555-0100"})
}

func listCustomerNames(client *apitest.Client) []any {
	return testkit.CollectField(client.PullAll().Rows["customers"], "name")
}

// requireLiveUpdate fails the test unless a write through writer reaches a socket of reader.
func requireLiveUpdate(t *testing.T, writer, reader *apitest.Client) {
	socket := reader.OpenSocket()
	insert := newCustomerInsert("Ana Ruiz")
	writer.Push(insert)
	require.Equal(t, insert.RowID(), socket.ReadMessage().ID)
}

// queueRefusedMail leaves a message in the outbox whose job waits in Redis for its retry.
func (d *deployment) queueRefusedMail() {
	d.smtp.isRefusing.Store(true)
	d.requestResetMail()
	waitUntil(d.t, func() bool { return d.smtp.refusalCount.Load() > 0 })
}

func TestWriteSucceedsWhileRedisIsDown(t *testing.T) {
	d := startDeployment(t)
	d.redis.kill()

	d.admin.Push(newCustomerInsert("Ana Ruiz"))

	require.Contains(t, listCustomerNames(d.admin), "Ana Ruiz")
}

func TestSocketsCloseDuringARedisOutageAndWorkAfterIt(t *testing.T) {
	d := startDeployment(t)
	socket := d.admin.OpenSocket()

	d.redis.kill()
	require.Equal(t, api.ErrorCodeUnavailable, socket.ReadCloseReason())
	d.redis.start()

	requireLiveUpdate(t, d.admin, d.admin)
}

func TestServerStartedWithoutRedisSendsItsMailOnceRedisIsUp(t *testing.T) {
	d := startDeployment(t)
	d.server.shutDown()
	d.redis.kill()
	d.server.start()
	d.requestResetMail()

	d.redis.start()

	require.Len(t, d.waitForMail(), 1)
}

func TestMailWhoseJobRedisLostIsSentOnce(t *testing.T) {
	d := startDeployment(t)
	d.queueRefusedMail()

	d.redis.kill()
	d.redis.start()
	d.smtp.isRefusing.Store(false)

	require.Len(t, d.waitForMail(), 1)
}

func TestRefusedMailIsSentOnceWhenSMTPRecovers(t *testing.T) {
	d := startDeployment(t)
	d.queueRefusedMail()

	d.smtp.isRefusing.Store(false)

	require.Len(t, d.waitForMail(), 1)
}

func TestUploadIsUnavailableUntilThePhotoStoreRecovers(t *testing.T) {
	d := startDeployment(t)
	expected := apitest.EncodeJPEG(t, 32, 32)

	d.s3.isFailing.Store(true)
	d.admin.UploadPhoto(d.job.BuildPhotoForm(), expected).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	d.s3.isFailing.Store(false)

	upload := apitest.DecodeBody[api.PhotoUploadResponse](d.admin.UploadPhoto(d.job.BuildPhotoForm(), expected), http.StatusCreated)
	require.Equal(t, expected, d.admin.Get("/photos/"+upload.ObjectKey).Body)
}

func TestPhotoDeletedDuringAStoreOutageLosesItsObjectsAfterIt(t *testing.T) {
	d := startDeployment(t)
	d.s3.isFailing.Store(true)
	for _, photo := range d.admin.PullAll().Rows["photos"] {
		d.admin.Push(testkit.NewDelete("photos", photo["id"].(string)))
	}
	waitUntil(t, func() bool { return d.server.process.hasPrinted("task failed") })

	d.s3.isFailing.Store(false)

	d.waitForQuery("SELECT NOT EXISTS (SELECT FROM outbox)")
	require.Empty(t, d.s3.readObjects())
}
