// Package worker runs outbox entries and periodic jobs through asynq.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"sunwright/server/internal/database"
	"sunwright/server/internal/outbox"
)

const (
	outboxTaskType     = "outbox"
	concurrency        = 4
	maxRetryCount      = 3
	dispatchRetryDelay = 2 * time.Second
)

// PeriodicJob runs on a cron Schedule in UTC. Every instance schedules it, so Run must be safe to repeat.
type PeriodicJob struct {
	Name     string
	Schedule string
	Run      func(ctx context.Context, store *database.Store) error
}

// Options configure a Worker.
type Options struct {
	RedisURL     string
	Store        *database.Store
	Outbox       *outbox.Processor
	PeriodicJobs []PeriodicJob
	// PollInterval is how often the outbox and an empty queue are checked.
	PollInterval time.Duration
}

// Worker is one instance's asynq server and scheduler.
type Worker struct {
	options   Options
	client    *asynq.Client
	server    *asynq.Server
	scheduler *asynq.Scheduler
}

// Start begins processing tasks. Redis need not be reachable yet.
func Start(options Options) (*Worker, error) {
	connection, err := asynq.ParseRedisURI(options.RedisURL)
	if err != nil {
		return nil, err
	}
	scheduler := asynq.NewScheduler(connection, &asynq.SchedulerOpts{Logger: logAdapter{}, LogLevel: asynq.WarnLevel})
	mux := asynq.NewServeMux()
	mux.HandleFunc(outboxTaskType, func(ctx context.Context, task *asynq.Task) error {
		return options.Outbox.Process(ctx, string(task.Payload()))
	})
	for _, job := range options.PeriodicJobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx, options.Store) })
		if _, err := scheduler.Register(job.Schedule, newTask(job.Name, nil)); err != nil {
			return nil, fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	server := asynq.NewServer(connection, buildServerConfig(options.PollInterval))
	if err := server.Start(mux); err != nil {
		return nil, err
	}
	return &Worker{options: options, client: asynq.NewClient(connection), server: server, scheduler: scheduler}, scheduler.Start()
}

func buildServerConfig(pollInterval time.Duration) asynq.Config {
	return asynq.Config{
		Concurrency:              concurrency,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: pollInterval,
		RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return 2 * time.Second << retryCount },
		Logger:                   logAdapter{},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			slog.Error("task failed", "type", task.Type(), "error", err)
		}),
	}
}

func newTask(taskType string, payload []byte) *asynq.Task {
	return asynq.NewTask(taskType, payload, asynq.MaxRetry(maxRetryCount))
}

// DispatchOutbox turns due outbox entries into tasks until ctx ends. A task's payload is only the entry's ID.
func (w *Worker) DispatchOutbox(ctx context.Context) {
	for {
		delay := w.options.PollInterval
		if err := w.options.Outbox.DispatchDue(ctx, w.enqueueOutboxTask); err != nil && ctx.Err() == nil {
			slog.Warn("outbox dispatch failed", "error", err)
			delay = dispatchRetryDelay
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
	}
}

func (w *Worker) enqueueOutboxTask(ctx context.Context, id string) error {
	_, err := w.client.EnqueueContext(ctx, newTask(outboxTaskType, []byte(id)))
	return err
}

// Close waits for the running tasks and disconnects from Redis.
func (w *Worker) Close() error {
	w.scheduler.Shutdown()
	w.server.Shutdown()
	return w.client.Close()
}
