package inventory

import (
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// ledger appends movements to one item's history. Every movement is written through it.
type ledger struct {
	tx      *database.Tx
	item    *model.Item
	balance balance
	// latest is the item's last movement, or the zero value if it has none.
	latest model.StockMovement
}

func openLedger(tx *database.Tx, itemID string) (*ledger, error) {
	item, err := getStockedItem(tx, itemID)
	if err != nil {
		return nil, err
	}
	result := &ledger{tx: tx, item: item, balance: balance{qty: item.OnHand, unitCost: item.UnitCost}}
	return result, tx.Query("stock_movements").Where("item_id = ?", itemID).
		Order("sequence_number DESC").Limit(1).Find(&result.latest).Error
}

// postMovements values and inserts movements of one item, in order. The item is written once,
// so its observers see only the net change.
func postMovements(tx *database.Tx, itemID string, movements ...*model.StockMovement) error {
	itemLedger, err := openLedger(tx, itemID)
	if err != nil {
		return err
	}
	for _, movement := range movements {
		if err := itemLedger.valueMovement(movement); err != nil {
			return err
		}
		if err := itemLedger.appendMovement(movement); err != nil {
			return err
		}
	}
	return itemLedger.storeBalance()
}

// valueMovement applies movement to the balance, and sets its UnitCost and ValueDelta.
func (l *ledger) valueMovement(movement *model.StockMovement) error {
	if usesAverageCost(movement) {
		movement.UnitCost = l.balance.unitCost
	}
	if movement.Type == api.MovementTypeReturn {
		issued, err := l.loadProjectBalances([]string{*movement.ProjectID}, l.latest.SequenceNumber)
		if err != nil {
			return err
		}
		movement.UnitCost = issued[*movement.ProjectID].getUnitCost()
	}
	next := l.balance.applyMovement(movement)
	if next.qty.IsNegative() {
		return errInsufficientStock
	}
	movement.ValueDelta, l.balance = next.getValue().Minus(l.balance.getValue()), next
	return nil
}

// loadProjectBalances returns what each of the projects held after the movement with lastSequenceNumber.
func (l *ledger) loadProjectBalances(projectIDs database.Array[string], lastSequenceNumber int) (map[string]projectBalance, error) {
	balances := map[string]projectBalance{}
	if len(projectIDs) == 0 {
		return balances, nil
	}
	// The cast keeps the planner off the item's index, which would read the item's whole history.
	movements, err := database.List[*model.StockMovement](l.tx, "project_id = ANY(?) AND item_id::text = ? AND sequence_number <= ?",
		projectIDs, l.item.ID, lastSequenceNumber)
	for _, movement := range movements {
		balances[*movement.ProjectID] = balances[*movement.ProjectID].applyMovement(movement)
	}
	return balances, err
}

// appendMovement inserts a valued movement after the latest one. Without At, it takes the change's time.
func (l *ledger) appendMovement(movement *model.StockMovement) (err error) {
	if movement.At.IsZero() {
		movement.At = l.tx.Change.Time
	}
	if movement.PostedOn, err = l.calculatePostingDate(movement.At); err != nil {
		return err
	}
	movement.ItemID, movement.UserID = l.item.ID, l.tx.Actor.UserID
	movement.SequenceNumber = l.latest.SequenceNumber + 1
	l.latest = *movement
	return l.tx.Insert(movement)
}

// calculatePostingDate keeps posting dates in the order of valuation, and out of locked months.
func (l *ledger) calculatePostingDate(at time.Time) (model.Date, error) {
	if at.After(l.tx.Now) {
		at = l.tx.Now
	}
	date, err := l.tx.GetLocalDate(at)
	if err != nil {
		return "", err
	}
	company, err := l.tx.GetCompany()
	if err != nil {
		return "", err
	}
	if company.BooksLockedThrough != nil {
		date = max(date, company.BooksLockedThrough.AddDays(1))
	}
	return max(date, l.latest.PostedOn), nil
}

func (l *ledger) storeBalance() error {
	return l.tx.Modify(l.item, func() { l.item.OnHand, l.item.UnitCost = l.balance.qty, l.balance.unitCost })
}
