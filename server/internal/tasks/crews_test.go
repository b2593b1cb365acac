package tasks_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/testkit"
)

func (f *fixture) addStockedItem() string {
	itemID := f.AddItem()
	f.ReceiveStock(itemID, "20", "100")
	return itemID
}

func TestCompleteBeatsLaterPause(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newStartedFixture(t)
		timer := f.buildTimerStart(f.taskID, "08:00")
		f.pushAccepted(f.crewMember, timer)
		pause := []testkit.Change{f.buildTimerEnd(timer, "16:06"), f.buildTransition("in_progress", "paused", "16:06")}

		syncBoth(
			func() { f.pushAccepted(f.assignee, f.buildTransition("in_progress", "done", "16:00")) },
			func() { f.pushAccepted(f.crewMember, pause...) })

		require.Equal(t, "done", f.getTask()["status"])
		require.Equal(t, formatTime("16:06"), f.getEntry(timer)["ended_at"])
	})
}

func TestCrewMemberTimerEndsAtComplete(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newStartedFixture(t)
		timer := f.buildTimerStart(f.taskID, "09:00")

		syncBoth(
			func() { f.pushAccepted(f.assignee, f.buildTransition("in_progress", "done", "16:00")) },
			func() { f.pushAccepted(f.crewMember, f.buildTransition("todo", "in_progress", "09:00"), timer) })

		require.Subset(t, f.getEntry(timer), row{"ended_at": formatTime("16:00"), "labour_cost": "280.00"})
	})
}

func TestPauseDoesNotEndTimerOfAnotherMember(t *testing.T) {
	f := newStartedFixture(t)
	timer := f.buildTimerStart(f.taskID, "08:00")
	f.pushAccepted(f.assignee, timer)

	f.pushAccepted(f.crewMember, f.buildTransition("in_progress", "paused", "09:00"))

	require.Nil(t, f.getEntry(timer)["ended_at"])
}

func TestOfflineHoursSurvivePauseByAnotherMember(t *testing.T) {
	f := newStartedFixture(t)
	f.pushAccepted(f.crewMember, f.buildTransition("in_progress", "paused", "09:00"))
	timer := f.buildTimerStart(f.taskID, "08:00")

	f.pushAccepted(f.assignee, timer, f.buildTimerEnd(timer, "16:00"))

	require.Subset(t, f.getEntry(timer), row{"started_at": formatTime("08:00"), "ended_at": formatTime("16:00")})
}

func TestTimerEndsWhenUserIsTakenOffTask(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newFixture(t)
		timer, remainingTimer := f.buildTimerStart(f.taskID, "08:00"), f.buildTimerStart(f.taskID, "08:00")
		f.pushAccepted(f.crewMember, remainingTimer)

		syncBoth(func() { f.pushAccepted(f.assignee, timer) }, func() { f.removeAssignee("09:00") })

		require.Equal(t, formatTime("09:00"), f.getEntry(timer)["ended_at"])
		require.Nil(t, f.getEntry(remainingTimer)["ended_at"])
	})
}

func (f *fixture) removeAssignee(timeOfDay string) {
	f.pushAccepted(f.manager, f.buildTaskUpdate(row{"assignee_id": nil}, timeOfDay).WithBase(row{"assignee_id": f.assignee.ID}))
}

func TestOfflineWorkOfFormerMemberIsAccepted(t *testing.T) {
	f := newFixture(t)
	itemID, checklistItemID := f.addStockedItem(), f.addChecklistItem(row{"required": true})
	f.removeAssignee("09:00")
	timer := f.buildTimerStart(f.taskID, "08:00")

	f.pushAccepted(f.assignee,
		testkit.NewInsert("check_ins", row{"task_id": f.taskID}),
		f.buildTransition("todo", "in_progress", "08:00"),
		timer,
		testkit.NewInsert("task_notes", row{"task_id": f.taskID, "body": "Loose tile"}),
		testkit.NewInsert("photos", row{"owner_type": "task", "owner_id": f.taskID}),
		testkit.NewInsert("material_usages", row{"task_id": f.taskID, "item_id": itemID, "qty": "16"}),
		testkit.NewUpdate("checklist_items", checklistItemID, row{"answer": "true"}),
		f.buildTimerEnd(timer, "16:00"),
		f.buildTransition("in_progress", "done", "16:00"))

	require.Equal(t, "done", f.getTask()["status"])
	require.Equal(t, formatTime("16:00"), f.getEntry(timer)["ended_at"])
}

func TestCompleteBeatsCancel(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newFixture(t)
		completion := []testkit.Change{f.buildTransition("todo", "in_progress", "16:00"), f.buildTransition("in_progress", "done", "16:00")}

		syncBoth(
			func() { f.pushAccepted(f.manager, f.buildTransition("todo", "cancelled", "17:00")) },
			func() { f.pushAccepted(f.assignee, completion...) })

		require.Subset(t, f.getTask(), row{"status": "done", "started_at": formatTime("16:00")})
	})
}

func TestTimerEndsWhenProjectIsCancelled(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newFixture(t)
		timer := f.buildTimerStart(f.taskID, "08:00")
		cancellation := testkit.NewUpdate("projects", f.projectID, row{"status": "cancelled"}).
			WithBase(row{"status": "planned"}).WithTime(f.parseTime("10:00"))

		syncBoth(func() { f.pushAccepted(f.assignee, timer) }, func() { f.pushAccepted(f.manager, cancellation) })

		require.Equal(t, formatTime("10:00"), f.getEntry(timer)["ended_at"])
	})
}

func TestOfflineProjectDeleteIsRejectedAfterFieldWorkSyncs(t *testing.T) {
	f := newFixture(t)
	f.pushAccepted(f.assignee, f.buildTimerStart(f.taskID, "09:00"))

	result := f.manager.Push(testkit.NewDelete("projects", f.projectID).WithTime(f.parseTime("08:00")))

	testkit.RequireRejected(t, api.ErrorCodeProjectInUse, result)
}

func TestFormerMemberCanWriteFor60Days(t *testing.T) {
	for dayCount, expected := range map[int]api.ChangeStatus{59: api.ChangeStatusAccepted, 61: api.ChangeStatusRejected} {
		f := newFixture(t)
		f.removeAssignee("09:00")
		_, err := testkit.Store.Execute(t.Context(),
			"UPDATE task_members SET changed_at = ? WHERE task_id = ?", time.Now().AddDate(0, 0, -dayCount), f.taskID)
		require.NoError(t, err)

		actual := f.assignee.Push(testkit.NewInsert("task_notes", row{"task_id": f.taskID, "body": "Loose tile"}))

		require.Equal(t, expected, actual.Status)
	}
}
