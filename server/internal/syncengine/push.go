package syncengine

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"slices"
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// MaxPushChangeCount is the most changes that one push may hold.
const MaxPushChangeCount = 500

// bulkChangeCount is the size from which a push is taken for part of an import, which outgrows cached plans.
const bulkChangeCount = 100

var errRejectedWithoutSavepoint = errors.New("a change was rejected in a transaction without savepoints")

// push is one attempt at applying a request's changes.
type push struct {
	tables         map[string]Table
	changes        []change
	sentAt         *time.Time
	usesSavepoints bool
	results        []api.ChangeResult
}

// Push applies request's changes in order, in one transaction, and returns a result for each.
// An error means that nothing was applied.
func (e *Engine) Push(ctx context.Context, actor model.Actor, request api.PushRequest) ([]api.ChangeResult, error) {
	if len(request.Changes) > MaxPushChangeCount {
		return nil, apperror.New(api.ErrorCodePayloadTooLarge,
			fmt.Sprintf("changes holds %d items; the limit is %d", len(request.Changes), MaxPushChangeCount))
	}
	attempt := push{tables: e.tables, sentAt: request.SentAt}
	for _, source := range request.Changes {
		attempt.changes = append(attempt.changes, decodeChange(source))
	}
	// Savepoints double the round trips, so they are used only once a change is known to be rejected.
	err := e.store.Write(ctx, actor, attempt.applyChanges)
	if errors.Is(err, errRejectedWithoutSavepoint) {
		attempt.usesSavepoints = true
		err = e.store.Write(ctx, actor, attempt.applyChanges)
	}
	if err != nil {
		return nil, err
	}
	return attempt.results, nil
}

func (p *push) applyChanges(tx *database.Tx) error {
	if len(p.changes) >= bulkChangeCount {
		tx.DiscardPlans()
	}
	resultsByID, err := loadResults(tx, p.changes)
	if err != nil {
		return err
	}
	p.results = make([]api.ChangeResult, len(p.changes))
	var newResults []api.ChangeResult
	for index, change := range p.changes {
		result, isReplay := resultsByID[change.ID]
		if !isReplay {
			if result, err = p.resolveChange(tx, change); err != nil {
				return err
			}
		}
		if !isReplay && change.hasValidID() {
			resultsByID[change.ID] = result
			newResults = append(newResults, result)
		}
		p.results[index] = result
	}
	if tx.Flush() != nil {
		return errRejectedWithoutSavepoint
	}
	return storeResults(tx, newResults)
}

// resolveChange applies one change and returns its result. An error ends the transaction.
func (p *push) resolveChange(tx *database.Tx, change change) (api.ChangeResult, error) {
	table, isKnownTable := p.tables[string(change.Table)]
	if change.decodeErr != nil {
		return buildRejection(change, change.decodeErr), nil //nolint:nilerr // The result carries decodeErr.
	}
	if !isKnownTable {
		return buildRejection(change, apperror.NewValidation("table", "is not a synced table")), nil
	}
	change.result = &api.ChangeResult{ID: change.ID, Status: api.ChangeStatusAccepted}
	tx.Change = database.Change{
		Time:             change.calculateTime(tx.Now, p.sentAt),
		DeviceTimeFields: slices.Clone(change.DeviceTimeFields),
	}
	apply := func() error { return applyWithRecovery(tx, table, change) }
	if !p.usesSavepoints {
		if apply() != nil {
			return api.ChangeResult{}, errRejectedWithoutSavepoint
		}
		return *change.result, nil
	}
	changeErr, err := tx.RunInSavepoint(apply)
	if err == nil && changeErr != nil {
		return buildRejection(change, changeErr), nil
	}
	return *change.result, err
}

// applyWithRecovery turns a rule's panic into an error, so that one change cannot block a device's queue.
func applyWithRecovery(tx *database.Tx, table Table, change change) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
		}
	}()
	return table.applyChange(tx, change)
}
