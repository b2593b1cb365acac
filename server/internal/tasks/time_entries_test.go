package tasks_test

import (
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/tasks"
	"sunwright/server/internal/testkit"
)

func TestLabourCostVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]struct {
		Name, Expected string
		StartedAt      time.Time       `json:"started_at"`
		EndedAt        time.Time       `json:"ended_at"`
		LabourRate     decimal.Decimal `json:"labour_rate"`
	}](t, "labour_costs") {
		actual := tasks.CalculateLabourCost(vector.StartedAt, vector.EndedAt, vector.LabourRate)

		require.Equal(t, vector.Expected, actual.String(), vector.Name)
	}
}

func TestTimerBelongsToItsAuthor(t *testing.T) {
	f := newFixture(t)
	timer := f.buildTimerStart(f.taskID, "08:00")

	f.pushAccepted(f.crewMember, timer)

	require.Subset(t, f.getEntry(timer), row{"user_id": f.crewMember.ID, "project_id": f.projectID, "labour_cost": "0.00"})
}

func TestManagerAddsEntryForTechnician(t *testing.T) {
	f := newFixture(t)
	entry := f.buildTypedEntry("08:00", "10:30")

	f.pushAccepted(f.manager, entry)

	require.Subset(t, f.getEntry(entry), row{"user_id": f.assignee.ID, "labour_cost": "100.00"})
}

func TestTechnicianCannotAddEntryForAnotherUser(t *testing.T) {
	f := newFixture(t)

	testkit.RequireRejected(t, api.ErrorCodeForbidden, f.crewMember.Push(f.buildTypedEntry("08:00", "10:00")))
}

func TestEntryForAnotherUserDoesNotRevealTheirHours(t *testing.T) {
	f := newFixture(t)
	f.pushAccepted(f.assignee, f.buildTypedEntry("08:00", "10:00"))

	testkit.RequireRejected(t, api.ErrorCodeForbidden, f.crewMember.Push(f.buildTypedEntry("09:00", "11:00")))
}

func TestCorrectionKeepsOriginalLabourRate(t *testing.T) {
	f := newFixture(t)
	entry := f.buildTypedEntry("08:00", "10:00")
	f.pushAccepted(f.assignee, entry)
	f.Admin.Update("companies", f.ID, row{"labour_rate": "90"})

	f.manager.Update("time_entries", entry.RowID(), row{"ended_at": formatTime("11:00")})

	require.Equal(t, "120.00", f.getEntry(entry)["labour_cost"])
}

func TestTimerEndsAtStartOfNextTimer(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newFixture(t)
		timer, nextTimer := f.buildTimerStart(f.taskID, "08:00"), f.buildTimerStart(f.addCrewTask(), "10:00")

		syncBoth(func() { f.pushAccepted(f.assignee, timer) }, func() { f.pushAccepted(f.assignee, nextTimer) })

		require.Equal(t, formatTime("10:00"), f.getEntry(timer)["ended_at"])
		require.Nil(t, f.getEntry(nextTimer)["ended_at"])
	})
}

func TestOwnEndReplacesAutomaticEndWithoutConflict(t *testing.T) {
	f := newStartedFixture(t)
	timer := f.buildTimerStart(f.taskID, "08:00")
	f.pushAccepted(f.crewMember, timer)
	f.pushAccepted(f.assignee, f.buildTransition("in_progress", "done", "16:00"))

	result := f.crewMember.Push(f.buildTimerEnd(timer, "12:00"))

	require.Nil(t, result.Conflict)
	require.Subset(t, f.getEntry(timer), row{"ended_at": formatTime("12:00"), "labour_cost": "160.00"})
}

func TestDeviceEndIsClampedToNextStart(t *testing.T) {
	f := newFixture(t)
	timer := f.buildTimerStart(f.taskID, "08:00")
	f.pushAccepted(f.manager, f.buildTypedEntry("13:00", "15:00"))

	f.pushAccepted(f.assignee, timer, f.buildTimerEnd(timer, "14:00"))

	require.Equal(t, formatTime("13:00"), f.getEntry(timer)["ended_at"])
}

func TestDeviceEndIsClampedToOwnStart(t *testing.T) {
	f := newFixture(t)
	timer := f.buildTimerStart(f.taskID, "08:00")

	f.pushAccepted(f.assignee, timer, f.buildTimerEnd(timer, "07:00"))

	require.Equal(t, formatTime("08:00"), f.getEntry(timer)["ended_at"])
}

func TestTypedEndBeforeStartIsRejected(t *testing.T) {
	f := newFixture(t)

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, f.assignee.Push(f.buildTypedEntry("10:00", "09:00")))
}

func TestOverlappingTypedTimesAreRejected(t *testing.T) {
	f := newFixture(t)
	f.pushAccepted(f.assignee, f.buildTypedEntry("10:00", "12:00"))

	for _, times := range [][2]string{{"09:00", "11:00"}, {"11:00", "13:00"}, {"10:30", "11:30"}, {"09:00", "13:00"}, {"10:00", "12:00"}} {
		testkit.RequireRejected(t, api.ErrorCodeTimeOverlap, f.assignee.Push(f.buildTypedEntry(times[0], times[1])))
	}
}

func TestAdjacentTypedTimesAreAccepted(t *testing.T) {
	f := newFixture(t)

	f.pushAccepted(f.assignee, f.buildTypedEntry("10:00", "12:00"), f.buildTypedEntry("08:00", "10:00"), f.buildTypedEntry("12:00", "13:00"))

	require.Len(t, f.assignee.ListRows("time_entries"), 3)
}

func TestTypedTimesIgnoreDeviceClockError(t *testing.T) {
	f := newFixture(t)
	deviceTime := time.Now().Add(3 * time.Hour)
	entry := f.buildTypedEntry("08:00", "16:00").WithTime(deviceTime)

	testkit.RequireAccepted(t, f.assignee.PushWithClock(&deviceTime, entry)...)

	require.Subset(t, f.getEntry(entry), row{"started_at": formatTime("08:00"), "ended_at": formatTime("16:00")})
}
