package tasks

import (
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
	"sunwright/server/internal/syncengine"
)

var timeEntryRules = syncengine.Rules[*model.TimeEntry]{
	Insert: insertTimeEntry,
	Update: updateTimeEntry,
	Delete: syncengine.DeleteRow[*model.TimeEntry],
}

var errTimeOverlap = apperror.New(api.ErrorCodeTimeOverlap, "The time entry overlaps another entry of the same user")

// calculateLabourCost returns the cost of the time from startedAt to endedAt at hourlyRate.
func calculateLabourCost(startedAt, endedAt time.Time, hourlyRate decimal.Decimal) model.Money {
	milliseconds := decimal.NewFromInt(endedAt.Sub(startedAt).Milliseconds())
	return model.NewMoney(hourlyRate.Mul(milliseconds).Div(decimal.NewFromInt(time.Hour.Milliseconds())))
}

func insertTimeEntry(tx *database.Tx, entry *model.TimeEntry) error {
	company, err := tx.GetCompany()
	if err != nil {
		return err
	}
	entry.LabourRate = company.LabourRate
	if !slices.Contains(tx.Change.Fields, "user_id") {
		entry.UserID = tx.Actor.UserID
	}
	// The engine checks this only after the insert, when an overlap error could already have revealed the other user's hours.
	if entry.UserID != tx.Actor.UserID && policy.GetGrant(tx.Actor.Role, entry.TableName()).Insert != policy.AllRows {
		return apperror.NewForbidden()
	}
	if entry.ProjectID, err = getProjectID(tx, entry.TaskID); err != nil {
		return err
	}
	if err := constrainTimes(tx, entry); err != nil {
		return err
	}
	return tx.Insert(entry)
}

func updateTimeEntry(tx *database.Tx, previous, entry *model.TimeEntry) error {
	if slices.Contains(tx.Change.Fields, "ended_at") {
		entry.IsEndAutomatic = false
	}
	if err := constrainTimes(tx, entry); err != nil {
		return err
	}
	return tx.Update(previous, entry)
}

// constrainTimes keeps a user's entries from overlapping, and sets entry's labour_cost.
// A typed time that would overlap is rejected; a time read from the device's clock is clamped.
func constrainTimes(tx *database.Tx, entry *model.TimeEntry) error {
	if slices.Contains(tx.Change.Fields, "started_at") || slices.Contains(tx.Change.DeviceTimeFields, "started_at") {
		if err := endPrecedingEntry(tx, entry); err != nil {
			return err
		}
	}
	nextStart, err := findNextStart(tx, entry)
	if err != nil {
		return err
	}
	if entry.EndedAt == nil {
		return constrainOpenEntry(tx, entry, nextStart)
	}
	hasTypedTime := isTypedField(tx, "started_at") || isTypedField(tx, "ended_at")
	endedAt := *findEarliest(entry.EndedAt, nextStart)
	if hasTypedTime && entry.EndedAt.Before(entry.StartedAt) {
		return apperror.NewValidation("ended_at", "is before started_at")
	}
	if hasTypedTime && endedAt.Before(*entry.EndedAt) {
		return errTimeOverlap.WithField("ended_at")
	}
	setEnd(entry, endedAt)
	return nil
}

// endPrecedingEntry ends the user's entry that is still running at entry's start, if there is one.
func endPrecedingEntry(tx *database.Tx, entry *model.TimeEntry) error {
	preceding, err := database.Find[*model.TimeEntry](tx,
		"user_id = ? AND id <> ? AND started_at <= ? AND coalesce(ended_at, 'infinity') > ?",
		entry.UserID, entry.ID, entry.StartedAt, entry.StartedAt)
	if err != nil || preceding == nil {
		return err
	}
	if isTypedField(tx, "started_at") && preceding.EndedAt != nil {
		return errTimeOverlap.WithField("started_at")
	}
	return tx.Modify(preceding, func() { setAutomaticEnd(preceding, entry.StartedAt) })
}

// findNextStart returns the start of the user's entry that follows entry, or nil if entry is their last.
func findNextStart(tx *database.Tx, entry *model.TimeEntry) (*time.Time, error) {
	var startTimes []time.Time
	err := tx.Query("time_entries").
		Where("user_id = ? AND id <> ? AND started_at >= ? AND coalesce(ended_at, 'infinity') > ?",
			entry.UserID, entry.ID, entry.StartedAt, entry.StartedAt).
		Order("started_at").Limit(1).Pluck("started_at", &startTimes).Error
	if err != nil || len(startTimes) == 0 {
		return nil, err
	}
	return &startTimes[0], nil
}

func isTypedField(tx *database.Tx, field string) bool {
	return slices.Contains(tx.Change.Fields, field) && !slices.Contains(tx.Change.DeviceTimeFields, field)
}

// setEnd ends entry at endedAt, or at its start if that is later.
func setEnd(entry *model.TimeEntry, endedAt time.Time) {
	if endedAt.Before(entry.StartedAt) {
		endedAt = entry.StartedAt
	}
	entry.EndedAt = &endedAt
	entry.LabourCost = calculateLabourCost(entry.StartedAt, endedAt, entry.LabourRate)
}

// findEarliest returns the earliest of the times that are not nil, or nil if all are.
func findEarliest(times ...*time.Time) (earliest *time.Time) {
	for _, candidate := range times {
		if candidate != nil && (earliest == nil || candidate.Before(*earliest)) {
			earliest = candidate
		}
	}
	return earliest
}
