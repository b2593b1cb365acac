package syncengine

import (
	"encoding/json"
	"errors"
	"strings"
	"time"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/validation"
)

const maxChangeIDLength = 64

// earliestChangeTime bounds the time of a change from a device with an absurd clock.
var earliestChangeTime = time.Unix(0, 0).UTC()

// change is a decoded PendingChange.
type change struct {
	api.PendingChange
	rowID string
	// decodeErr rejects this change alone.
	decodeErr error
	// result receives the conflict notices of an update.
	result *api.ChangeResult
}

func decodeChange(source json.RawMessage) change {
	var decoded change
	err := json.Unmarshal(source, &decoded.PendingChange)
	typeErr, isTypeErr := errors.AsType[*json.UnmarshalTypeError](err)
	switch {
	case isTypeErr:
		decoded.decodeErr = apperror.NewValidation(typeErr.Field, "has the wrong JSON type")
	case err != nil:
		// A malformed timestamp stops the decoder, possibly before the ID that the result needs.
		_ = json.Unmarshal(source, &struct{ ID *string }{&decoded.ID})
		decoded.decodeErr = apperror.NewValidation("queued_at", "or base_cursor is not an RFC 3339 timestamp")
	case !decoded.hasValidID():
		decoded.decodeErr = apperror.NewValidation("id", "of the change must be 1 to 64 characters")
	case !decoded.Op.Valid():
		decoded.decodeErr = apperror.NewValidation("op", "must be insert, update or delete")
	case decoded.QueuedAt.IsZero():
		decoded.decodeErr = apperror.NewValidation("queued_at", "is required")
	default:
		decoded.rowID, decoded.decodeErr = parseRowID(decoded.Row["id"])
	}
	return decoded
}

func parseRowID(value any) (string, error) { return validation.NormalizeString("Id", value, "id") }

func (c change) hasValidID() bool {
	return c.ID != "" && len(c.ID) <= maxChangeIDLength && !strings.ContainsRune(c.ID, 0)
}

// calculateTime returns when the edit was made by the server's clock. The device's clock error cancels
// out, because queued_at and sentAt share it.
func (c change) calculateTime(now time.Time, sentAt *time.Time) time.Time {
	changeTime := c.QueuedAt
	if sentAt != nil {
		changeTime = now.Add(c.QueuedAt.Sub(*sentAt))
	}
	lowerBound := earliestChangeTime
	if c.BaseCursor != nil && c.BaseCursor.After(lowerBound) {
		lowerBound = *c.BaseCursor
	}
	if changeTime.Before(lowerBound) {
		changeTime = lowerBound
	}
	if changeTime.After(now) {
		return now
	}
	return changeTime.UTC().Truncate(time.Microsecond)
}
