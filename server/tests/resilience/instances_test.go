//go:build resilience

package resilience_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"sunwright/server/internal/testkit"
)

// findMorningTimeZone returns a time zone in which the hour is now 9.
func findMorningTimeZone() string {
	hoursBehindUTC := (time.Now().UTC().Hour()+3)%24 - 12
	return fmt.Sprintf("Etc/GMT%+d", hoursBehindUTC)
}

// waitForDigestJobs waits until schedulerCount schedulers have each enqueued the job after since, and no job is left.
func (d *deployment) waitForDigestJobs(schedulerCount int, since time.Time) {
	inspector := asynq.NewInspector(asynq.RedisClientOpt{Addr: buildAddress(d.redis.port)})
	defer inspector.Close()
	waitUntil(d.t, func() bool {
		entries, err := inspector.SchedulerEntries()
		require.NoError(d.t, err)
		enqueuedCount := 0
		for _, entry := range entries {
			if entry.Task.Type() == "send_digests" && entry.Prev.After(since) {
				enqueuedCount++
			}
		}
		return enqueuedCount == schedulerCount
	})
	waitUntil(d.t, func() bool {
		queue, err := inspector.GetQueueInfo("default")
		require.NoError(d.t, err)
		return queue.Size == 0
	})
}

func TestWriteOnOneInstanceReachesASocketOnAnother(t *testing.T) {
	d := startDeployment(t)
	secondInstance := d.startInstance()

	requireLiveUpdate(t, d.admin, secondInstance.WithSession(d.admin.Session))
}

func TestTwoSchedulersSendTheMorningEmailOnce(t *testing.T) {
	d := startDeployment(t)
	d.startInstance()
	d.admin.Push(testkit.NewUpdate("items", d.job.ItemID, testkit.Row{"reorder_level": "10"}))
	// A company gets its first morning email on the day after its setup.
	testkit.ExecuteSQL(t, d.postgres.openConnection(),
		"UPDATE companies SET created_at = now() - interval '1 day', time_zone = $1", findMorningTimeZone())

	d.waitForDigestJobs(2, time.Now())

	messages := d.waitForMail()
	require.Len(t, messages, 1)
	require.Contains(t, messages[0].Text, "440 W mono panel")
}
