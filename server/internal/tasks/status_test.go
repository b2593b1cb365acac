package tasks_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/tasks"
	"sunwright/server/internal/testkit"
)

type transitionVectors struct {
	Kinds  map[api.TaskStatus]map[api.TaskStatus]tasks.TransitionKind
	Merges []struct{ Base, Stored, Proposed, Expected api.TaskStatus }
}

func TestTransitionKindVectors(t *testing.T) {
	for base, kinds := range testkit.LoadVectors[transitionVectors](t, "task_transitions").Kinds {
		for proposed, expected := range kinds {
			require.Equal(t, expected, tasks.ClassifyTransition(base, proposed), "%s to %s", base, proposed)
		}
	}
}

func TestStatusMergeVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[transitionVectors](t, "task_transitions").Merges {
		require.Equal(t, vector.Expected, tasks.MergeStatus(vector.Base, vector.Stored, vector.Proposed), "%+v", vector)
	}
}

// newStartedFixture returns a fixture whose task was started at 08:00.
func newStartedFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.pushAccepted(f.assignee, f.buildTransition("todo", "in_progress", "08:00"))
	return f
}

func TestTodoTaskCannotBecomeDone(t *testing.T) {
	f := newFixture(t)

	result := f.assignee.Push(testkit.NewUpdate("tasks", f.taskID, row{"status": "done"}))

	testkit.RequireRejected(t, api.ErrorCodeInvalidTransition, result)
}

func TestTimestampsAreThoseOfFirstStartAndComplete(t *testing.T) {
	f := newStartedFixture(t)

	f.pushAccepted(f.assignee,
		f.buildTransition("in_progress", "paused", "12:00"),
		f.buildTransition("paused", "in_progress", "13:00"),
		f.buildTransition("in_progress", "done", "16:00"))

	require.Subset(t, f.getTask(), row{"status": "done", "started_at": formatTime("08:00"), "completed_at": formatTime("16:00")})
}

func TestTechnicianCannotCancel(t *testing.T) {
	f := newFixture(t)

	testkit.RequireRejected(t, api.ErrorCodeForbidden, f.assignee.Push(f.buildTransition("todo", "cancelled", "09:00")))
}

func TestTechnicianCannotReopen(t *testing.T) {
	f := newStartedFixture(t)
	f.pushAccepted(f.assignee, f.buildTransition("in_progress", "done", "16:00"))

	testkit.RequireRejected(t, api.ErrorCodeForbidden, f.assignee.Push(f.buildTransition("done", "paused", "17:00")))
}

func TestReopenClearsCompletedAt(t *testing.T) {
	f := newStartedFixture(t)
	f.pushAccepted(f.assignee, f.buildTransition("in_progress", "done", "16:00"))

	f.pushAccepted(f.manager, f.buildTransition("done", "paused", "17:00"))

	require.Subset(t, f.getTask(), row{"status": "paused", "completed_at": nil})
}

func TestLosingTransitionIsAcceptedWithConflict(t *testing.T) {
	f := newStartedFixture(t)
	f.pushAccepted(f.manager, f.buildTransition("in_progress", "cancelled", "09:00"))

	result := f.assignee.Push(f.buildTransition("in_progress", "paused", "10:00"))

	testkit.RequireAccepted(t, result)
	require.Equal(t, &api.Conflict{Winner: api.ConflictWinnerServer, Fields: []string{"status"}}, result.Conflict)
}

func TestLaterStartBeatsEarlierPause(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newStartedFixture(t)

		syncBoth(
			func() { f.pushAccepted(f.assignee, f.buildTransition("in_progress", "paused", "09:00")) },
			func() { f.pushAccepted(f.crewMember, f.buildTransition("todo", "in_progress", "10:00")) })

		require.Equal(t, "in_progress", f.getTask()["status"])
	})
}

func TestCompleteOlderThanReopenLoses(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newStartedFixture(t)
		f.pushAccepted(f.assignee, f.buildTransition("in_progress", "done", "15:00"))

		syncBoth(
			func() { f.pushAccepted(f.crewMember, f.buildTransition("in_progress", "done", "16:00")) },
			func() { f.pushAccepted(f.manager, f.buildTransition("done", "paused", "17:00")) })

		require.Equal(t, "paused", f.getTask()["status"])
	})
}

func TestReopenOlderThanLatestCompleteLoses(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newStartedFixture(t)
		f.pushAccepted(f.assignee, f.buildTransition("in_progress", "done", "15:00"))

		syncBoth(
			func() { f.pushAccepted(f.manager, f.buildTransition("done", "paused", "16:00")) },
			func() { f.pushAccepted(f.crewMember, f.buildTransition("in_progress", "done", "17:00")) })

		require.Equal(t, "done", f.getTask()["status"])
	})
}
