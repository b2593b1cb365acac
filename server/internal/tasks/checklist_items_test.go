package tasks_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunwright/server/api"
	"sunwright/server/internal/model"
	"sunwright/server/internal/tasks"
	"sunwright/server/internal/testkit"
)

func (f *fixture) addChecklistItem(values row) string {
	return f.manager.Insert("checklist_items", row{"task_id": f.taskID, "label": "Rail bonding"}, values)
}

func (f *fixture) addItemPhoto(itemID string) string {
	return f.assignee.Insert("photos", row{"owner_type": "task", "owner_id": f.taskID, "checklist_item_id": itemID})
}

func TestChecklistCompletionVectors(t *testing.T) {
	for _, vector := range testkit.LoadVectors[[]struct {
		Name     string
		Item     model.ChecklistItem
		Expected bool `json:"blocks_completion"`
	}](t, "checklist_completion") {
		require.Equal(t, vector.Expected, tasks.BlocksCompletion(&vector.Item), vector.Name)
	}
}

func TestUnansweredRequiredItemRejectsComplete(t *testing.T) {
	f := newStartedFixture(t)
	f.addChecklistItem(row{"required": true})

	result := f.assignee.Push(f.buildTransition("in_progress", "done", "16:00"))

	testkit.RequireRejected(t, api.ErrorCodeChecklistIncomplete, result)
}

func TestSkippedRequiredItemAllowsComplete(t *testing.T) {
	f := newFixture(t)
	f.assignee.Update("checklist_items", f.addChecklistItem(row{"required": true}), row{"skip_reason": "Attic locked"})

	f.assignee.CompleteTask(f.taskID)

	require.Equal(t, "done", f.getTask()["status"])
}

func TestAnswerMustMatchKind(t *testing.T) {
	f := newFixture(t)
	for kind, answers := range map[string]struct{ valid, invalid string }{
		"check":     {"true", "false"},
		"pass_fail": {"fail", "true"},
		"photo":     {"3f0c2a52-7d0e-4c3b-9a55-0d6c1f6f2b11", "roof.jpg"},
		"number":    {"-16.5", "1e3"},
		"signature": {"M1 2L3 4", "Nora"},
	} {
		itemID := f.addChecklistItem(row{"kind": kind})

		results := f.assignee.PushAll(
			testkit.NewUpdate("checklist_items", itemID, row{"answer": answers.invalid}),
			testkit.NewUpdate("checklist_items", itemID, row{"answer": answers.valid}))

		testkit.RequireRejected(t, api.ErrorCodeValidationFailed, results[0])
		testkit.RequireAccepted(t, results[1])
	}
}

func TestNumberOutsideRangeIsSaved(t *testing.T) {
	f := newFixture(t)
	itemID := f.addChecklistItem(row{"kind": "number", "min_value": "14", "max_value": "18"})

	f.crewMember.Update("checklist_items", itemID, row{"answer": "21"})

	require.Subset(t, f.manager.GetRow("checklist_items", itemID), row{"answer": "21", "answered_by": f.crewMember.ID})
}

func TestInvertedRangeIsRejected(t *testing.T) {
	f := newFixture(t)
	itemID := f.addChecklistItem(row{"kind": "number", "min_value": "14"})

	result := f.manager.Push(testkit.NewUpdate("checklist_items", itemID, row{"max_value": "9"}))

	testkit.RequireRejected(t, api.ErrorCodeValidationFailed, result)
}

func TestAnswerSupersedesSkip(t *testing.T) {
	runInBothOrders(t, func(t *testing.T, syncBoth func(first, second func())) {
		f := newFixture(t)
		itemID := f.addChecklistItem(row{"required": true})

		syncBoth(
			func() { f.crewMember.Update("checklist_items", itemID, row{"skip_reason": "Attic locked"}) },
			func() { f.assignee.Update("checklist_items", itemID, row{"answer": "true"}) })

		expected := row{"answer": "true", "skip_reason": nil, "answered_by": f.assignee.ID}
		require.Subset(t, f.manager.GetRow("checklist_items", itemID), expected)
	})
}

func TestRelabellingKeepsAnsweredBy(t *testing.T) {
	f := newFixture(t)
	itemID := f.addChecklistItem(row{})
	f.assignee.Update("checklist_items", itemID, row{"answer": "true"})

	f.manager.Update("checklist_items", itemID, row{"label": "Rails bonded"})

	require.Equal(t, f.assignee.ID, f.manager.GetRow("checklist_items", itemID)["answered_by"])
}

func TestKindOfAnsweredItemCannotChange(t *testing.T) {
	f := newFixture(t)
	itemID := f.addChecklistItem(row{"answer": "true"})

	result := f.manager.Push(testkit.NewUpdate("checklist_items", itemID, row{"kind": "text"}))

	testkit.RequireRejected(t, api.ErrorCodeNotEditable, result)
}

func TestRequiredAnswerOfDoneTaskCannotBeCleared(t *testing.T) {
	f := newFixture(t)
	itemID := f.addChecklistItem(row{"required": true, "answer": "true"})
	f.assignee.CompleteTask(f.taskID)

	result := f.assignee.Push(testkit.NewUpdate("checklist_items", itemID, row{"answer": nil}))

	testkit.RequireRejected(t, api.ErrorCodeChecklistIncomplete, result)
}

func TestPhotoAnswersItsItemBeforeUpload(t *testing.T) {
	f := newFixture(t)
	itemID := f.addChecklistItem(row{"kind": "photo"})

	photoID := f.addItemPhoto(itemID)

	require.Subset(t, f.manager.GetRow("checklist_items", itemID), row{"answer": photoID, "answered_by": f.assignee.ID})
}

func TestDeletedPhotoAnswerFallsBackToRemainingPhoto(t *testing.T) {
	f := newFixture(t)
	itemID := f.addChecklistItem(row{"kind": "photo"})
	firstPhotoID, secondPhotoID := f.addItemPhoto(itemID), f.addItemPhoto(itemID)

	f.manager.Delete("photos", firstPhotoID)

	require.Equal(t, secondPhotoID, f.manager.GetRow("checklist_items", itemID)["answer"])
}

func TestDeletingOnlyPhotoClearsAnswer(t *testing.T) {
	f := newFixture(t)
	itemID := f.addChecklistItem(row{"kind": "photo"})

	f.manager.Delete("photos", f.addItemPhoto(itemID))

	require.Subset(t, f.manager.GetRow("checklist_items", itemID), row{"answer": nil, "answered_by": nil})
}
