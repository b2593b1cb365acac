//go:build resilience

package resilience_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

const (
	receiptsPerPush = 10
	deviceCount     = 3
	crashCount      = 5
)

// stockWriter pushes receipts of one unit, so that its item's on_hand counts the applied changes.
type stockWriter struct {
	*deployment
	itemID            string
	acknowledgedCount atomic.Int64
}

func newStockWriter(d *deployment) *stockWriter {
	insert := testkit.NewInsert("items", testkit.Row{"sku": "CLAMP", "name": "Mid clamp"})
	d.admin.Push(insert)
	return &stockWriter{deployment: d, itemID: insert.RowID()}
}

func (w *stockWriter) buildPush() (changes []testkit.Change) {
	for range receiptsPerPush {
		changes = append(changes, testkit.NewInsert("stock_movements", testkit.Row{"item_id": w.itemID, "type": "receive", "qty": "1", "unit_cost": "2"}))
	}
	return changes
}

// sendPush reports whether the server answered 200, after which a device does not send changes again.
func (w *stockWriter) sendPush(changes []testkit.Change) (isAcknowledged bool) {
	body, err := json.Marshal(testkit.Row{"changes": changes})
	require.NoError(w.t, err)
	request, err := http.NewRequestWithContext(w.t.Context(), http.MethodPost, "http://"+w.server.address+"/sync", bytes.NewReader(body))
	require.NoError(w.t, err)
	request.Header.Set("Authorization", "Bearer "+w.admin.Session.AccessToken)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return false
	}
	defer response.Body.Close()
	return response.StatusCode == http.StatusOK
}

// runDevice repeats each push until it is acknowledged, as the app does.
func (w *stockWriter) runDevice(isStopping *atomic.Bool) {
	for changes := w.buildPush(); w.t.Context().Err() == nil; {
		if !w.sendPush(changes) {
			time.Sleep(pollInterval)
			continue
		}
		w.acknowledgedCount.Add(receiptsPerPush)
		if isStopping.Load() {
			return
		}
		changes = w.buildPush()
	}
}

// pushDuringCrashes calls crashAndRestart crashCount times while deviceCount devices push continuously.
func (w *stockWriter) pushDuringCrashes(crashAndRestart func()) {
	var isStopping atomic.Bool
	var devices sync.WaitGroup
	for range deviceCount {
		devices.Go(func() { w.runDevice(&isStopping) })
	}
	for range crashCount {
		w.waitForProgress()
		crashAndRestart()
	}
	w.waitForProgress()
	isStopping.Store(true)
	devices.Wait()
}

func (w *stockWriter) waitForProgress() {
	previousCount := w.acknowledgedCount.Load()
	waitUntil(w.t, func() bool { return w.acknowledgedCount.Load() > previousCount+deviceCount*receiptsPerPush })
}

// killServerMidPush kills the server when changes are written but not committed, and starts it again.
func (w *stockWriter) killServerMidPush(changes []testkit.Change) {
	connection := w.postgres.openConnection()
	// A push stores its results after its rows, and this lock blocks only that insert.
	testkit.ExecuteSQL(w.t, connection, "BEGIN; LOCK TABLE change_results IN SHARE MODE")
	isAcknowledged := make(chan bool, 1)
	go func() { isAcknowledged <- w.sendPush(changes) }()
	w.waitForQuery("SELECT EXISTS (SELECT FROM pg_locks WHERE relation = 'change_results'::regclass AND NOT granted)")
	w.server.kill()
	require.False(w.t, <-isAcknowledged)
	testkit.ExecuteSQL(w.t, connection, "ROLLBACK")
	w.server.start()
}

func (w *stockWriter) countAppliedChanges() int64 {
	onHand, err := strconv.ParseFloat(w.admin.DownloadSnapshot().Rows["items"][w.itemID]["on_hand"].(string), 64)
	require.NoError(w.t, err)
	return int64(onHand)
}

func TestServerKilledMidPushAppliesNoneOfIt(t *testing.T) {
	writer := newStockWriter(startDeployment(t))
	expected := writer.admin.DownloadSnapshot()

	writer.killServerMidPush(writer.buildPush())

	require.Equal(t, expected, writer.admin.DownloadSnapshot())
}

func TestPushRepeatedAfterAKillIsAppliedOnce(t *testing.T) {
	writer := newStockWriter(startDeployment(t))
	changes := writer.buildPush()
	writer.killServerMidPush(changes)

	writer.admin.Push(changes...)

	require.EqualValues(t, len(changes), writer.countAppliedChanges())
}

func TestAcknowledgedChangesAreAppliedOnceAcrossServerKills(t *testing.T) {
	writer := newStockWriter(startDeployment(t))

	writer.pushDuringCrashes(func() {
		writer.server.kill()
		writer.server.start()
	})

	require.Equal(t, writer.acknowledgedCount.Load(), writer.countAppliedChanges())
}

func TestAcknowledgedChangesAreAppliedOnceAcrossPostgreSQLCrashes(t *testing.T) {
	writer := newStockWriter(startDeployment(t))

	writer.pushDuringCrashes(func() {
		writer.postgres.crash()
		writer.postgres.start()
	})

	require.Equal(t, writer.acknowledgedCount.Load(), writer.countAppliedChanges())
}

// A 4xx would make a device sign out or give up on its request.
func TestRequestsAreUnavailableWhilePostgreSQLIsDown(t *testing.T) {
	d := startDeployment(t)

	d.postgres.crash()

	d.admin.Get("/sync").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	d.admin.Get("/healthz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	d.admin.Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: d.admin.Session.RefreshToken}).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}
