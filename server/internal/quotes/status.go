package quotes

import (
	"fmt"
	"slices"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
)

const numberPrefix = "QUO"

var nextStatuses = map[api.QuoteStatus][]api.QuoteStatus{
	api.QuoteStatusDraft: {api.QuoteStatusSent, api.QuoteStatusWon, api.QuoteStatusLost},
	api.QuoteStatusSent:  {api.QuoteStatusDraft, api.QuoteStatusWon, api.QuoteStatusLost},
	api.QuoteStatusLost:  {api.QuoteStatusDraft, api.QuoteStatusWon},
}

// decisionFields may be set by the change that moves a quote to each status.
var decisionFields = map[api.QuoteStatus][]string{
	api.QuoteStatusWon:  {"signer_name", "signature"},
	api.QuoteStatusLost: {"lost_reason"},
}

// resolveStatus lets won beat any concurrent status, so that an offline signature is kept. Otherwise the later
// change wins. A change away from won passes too, for applyTransition to reject.
func resolveStatus(tx *database.Tx, base, stored, proposed *model.Quote) (bool, error) {
	if proposed.IsWon() || stored.IsWon() || base.Status == stored.Status {
		return true, nil
	}
	storedTime, _ := stored.EditTimes.GetFieldTime("status")
	return tx.Change.Time.After(storedTime), nil
}

func requireEditable(changedFields []string, previousStatus, status api.QuoteStatus) error {
	if previousStatus == api.QuoteStatusDraft || status == api.QuoteStatusDraft {
		return nil
	}
	editableFields := []string{"status", "follow_up_date"}
	if status != previousStatus {
		editableFields = append(editableFields, decisionFields[status]...)
	}
	for _, field := range changedFields {
		if !slices.Contains(editableFields, field) {
			return apperror.New(api.ErrorCodeNotEditable, "Only a draft quote can be edited").WithField(field)
		}
	}
	return nil
}

// applyTransition checks the move from previousStatus to the quote's status, and sets the fields that follow from it.
func applyTransition(tx *database.Tx, previousStatus api.QuoteStatus, quote *model.Quote) error {
	isTransition := quote.Status != previousStatus
	if isTransition && !slices.Contains(nextStatuses[previousStatus], quote.Status) {
		message := fmt.Sprintf("A %s quote cannot become %s", previousStatus, quote.Status)
		return apperror.New(api.ErrorCodeInvalidTransition, message).WithField("status")
	}
	if quote.Signature != nil && !quote.IsWon() {
		return apperror.NewValidation("signature", "requires the status won")
	}
	if !isTransition {
		return nil
	}
	quote.DecidedAt = nil
	if quote.IsWon() || quote.Status == api.QuoteStatusLost {
		quote.DecidedAt = new(tx.Change.Time)
	}
	if quote.Status != api.QuoteStatusLost {
		quote.LostReason = nil
	}
	if quote.Number != nil {
		return nil
	}
	number, err := tx.AllocateDocumentNumber(numberPrefix)
	quote.Number = &number
	return err
}
