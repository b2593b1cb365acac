package worker_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"

	"sunwright/server/internal/database"
	"sunwright/server/internal/worker"
)

func TestPeriodicJobRunsOnItsSchedule(t *testing.T) {
	var hasRun atomic.Bool
	job := worker.PeriodicJob{Name: "test", Schedule: "@every 1s", Run: func(context.Context, *database.Store) error {
		hasRun.Store(true)
		return nil
	}}
	instance, err := worker.Start(worker.Options{
		RedisURL: "redis://" + miniredis.RunT(t).Addr(), PeriodicJobs: []worker.PeriodicJob{job}, PollInterval: 20 * time.Millisecond,
	})
	require.NoError(t, err)
	defer instance.Close()
	require.Eventually(t, hasRun.Load, 30*time.Second, 20*time.Millisecond)
}
