package inventory

import (
	"github.com/jackc/pgx/v5"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

// history is the part of an item's movements that a correction values again, with the state before it.
type history struct {
	// startSequenceNumber is that of the movement before the first, or 0 if there is none.
	startSequenceNumber int
	openingBalance      balance
	// openingProjectBalances cover the projects that return stock in movements. No other's affects a value.
	openingProjectBalances map[string]projectBalance
	// movements hold only the fields that valuation reads.
	movements []*model.StockMovement
}

var movementsQuery = `
	SELECT id::text, type, direction, project_id::text, is_automatic, qty::text, unit_cost::text, value_delta::text
	FROM ` + database.FormatCompanyTable("stock_movements") + `
	WHERE item_id = @item_id AND sequence_number >= @start ORDER BY sequence_number`

// loadHistory returns the history that a correction of receipt can affect.
func loadHistory(itemLedger *ledger, receipt *model.StockMovement) (result history, err error) {
	if result.startSequenceNumber, err = findReplayStart(itemLedger.tx, receipt); err != nil {
		return result, err
	}
	if result.movements, err = loadMovements(itemLedger.tx, receipt.ItemID, result.startSequenceNumber); err != nil {
		return result, err
	}
	if result.startSequenceNumber > 0 {
		result.openingBalance.unitCost, result.movements = result.movements[0].UnitCost, result.movements[1:]
	}
	result.openingBalance.qty = itemLedger.balance.qty
	var returningProjectIDs []string
	for _, movement := range result.movements {
		result.openingBalance.qty = result.openingBalance.qty.Sub(getSignedQty(movement))
		if movement.Type == api.MovementTypeReturn {
			returningProjectIDs = append(returningProjectIDs, *movement.ProjectID)
		}
	}
	result.openingProjectBalances, err = itemLedger.loadProjectBalances(returningProjectIDs, result.startSequenceNumber)
	return result, err
}

// loadMovements scans without GORM, because an old receipt can precede tens of thousands of movements.
func loadMovements(tx *database.Tx, itemID string, firstSequenceNumber int) (movements []*model.StockMovement, err error) {
	err = tx.QueueQuery(movementsQuery, pgx.NamedArgs{"item_id": itemID, "start": firstSequenceNumber}, func(rows pgx.Rows) (err error) {
		movements, err = pgx.CollectRows(rows, scanMovement)
		return err
	})
	if err == nil {
		err = tx.Flush()
	}
	return movements, err
}

func scanMovement(row pgx.CollectableRow) (*model.StockMovement, error) {
	var movement model.StockMovement
	return &movement, row.Scan(&movement.ID, &movement.Type, &movement.Direction, &movement.ProjectID,
		&movement.IsAutomatic, &movement.Qty, &movement.UnitCost, &movement.ValueDelta)
}

func (h history) listReceiptIDs() (ids database.Array[string]) {
	for _, movement := range h.movements {
		if movement.Type == api.MovementTypeReceive {
			ids = append(ids, movement.ID)
		}
	}
	return ids
}
