package notifications

import (
	"slices"

	"github.com/google/uuid"

	"sunwright/server/api"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
	"sunwright/server/internal/syncengine"
)

// Only the server inserts and deletes notifications. A user updates read_at.
var notificationRules = syncengine.Rules[*model.Notification]{Update: syncengine.UpdateRow[*model.Notification]}

// parameters are the values that a notification's text names. They never hold money.
type parameters = map[string]string

type event struct {
	kind api.NotificationKind
	// record is the row that the notification opens.
	record     model.Row
	parameters parameters
	// idempotencyKey, if set, limits each user to one notification with this kind, record and key.
	idempotencyKey string
}

const isActiveUser = "active AND NOT invite_pending"

func notifyUsers(tx *database.Tx, userIDs []string, event event) error {
	users, err := listRecipients(tx, "id IN ? AND active", userIDs)
	if err != nil {
		return err
	}
	return deliverEvent(tx, users, event)
}

// notifyRole notifies the active users of role, or the admins if there are none.
func notifyRole(tx *database.Tx, role api.Role, event event) error {
	return notifyMatchesOrAdmins(tx, event, "role = ?", role)
}

// notifyManager notifies the user with managerID, or the admins if it is nil or that user is no longer
// an active admin or project manager.
func notifyManager(tx *database.Tx, managerID *string, event event) error {
	return notifyMatchesOrAdmins(tx, event, "id = ? AND role IN ?", managerID, model.ProjectManagerRoles)
}

func notifyMatchesOrAdmins(tx *database.Tx, event event, condition string, arguments ...any) error {
	users, err := listRecipients(tx, condition+" AND "+isActiveUser, arguments...)
	if err == nil && len(users) == 0 {
		users, err = listRecipients(tx, "role = ? AND "+isActiveUser, api.RoleAdmin)
	}
	if err != nil {
		return err
	}
	return deliverEvent(tx, users, event)
}

// listRecipients returns the ID and role of each user who matches condition.
func listRecipients(tx *database.Tx, condition string, arguments ...any) (users []*model.User, err error) {
	err = tx.Query("users").Select("id, role").Where(condition, arguments...).Find(&users).Error
	return users, err
}

// deliverEvent notifies users, except the actor, those who cannot read the event's record, and those who
// already have the idempotent event.
func deliverEvent(tx *database.Tx, users []*model.User, event event) error {
	readers, err := listReaders(tx, users, event.record)
	if err != nil || len(readers) == 0 {
		return err
	}
	rowID := event.record.GetBase().ID
	var deliveredIDs []string
	if event.idempotencyKey != "" {
		err := tx.Query("notifications").Where("row_id = ? AND kind = ? AND idempotency_id IS NOT NULL", rowID, event.kind).
			Pluck("idempotency_id", &deliveredIDs).Error
		if err != nil {
			return err
		}
	}
	eventID := uuid.New()
	for _, user := range readers {
		notification := &model.Notification{
			Base: model.Base{ID: generateAdjacentID(eventID)}, UserID: user.ID, Kind: event.kind, Parameters: event.parameters,
			RowTable: api.TableName(event.record.TableName()), RowID: rowID,
		}
		if event.idempotencyKey != "" {
			notification.IdempotencyID = new(syncengine.BuildNaturalID(user.ID, string(event.kind), rowID, event.idempotencyKey))
			if slices.Contains(deliveredIDs, *notification.IdempotencyID) {
				continue
			}
		}
		if err := tx.Insert(notification); err != nil {
			return err
		}
	}
	return nil
}

// generateAdjacentID returns a random UUID with the first half of eventID. The notifications of one event then share
// a page of each index on their IDs, where unrelated IDs would make a large company read and log a page for each.
func generateAdjacentID(eventID uuid.UUID) string {
	id := uuid.New()
	copy(id[:len(id)/2], eventID[:])
	return id.String()
}

// listReaders returns those of users, other than the actor, who read record. A deleted record has none.
func listReaders(tx *database.Tx, users []*model.User, record model.Row) (readers []*model.User, err error) {
	table, rowID := record.TableName(), record.GetBase().ID
	for _, user := range users {
		if user.ID == tx.Actor.UserID {
			continue
		}
		predicate := policy.GetGrant(user.Role, table).Read
		// The first reader's query has shown that the record exists.
		isReadable := predicate == policy.AllRows && len(readers) > 0
		if !isReadable {
			recipient := model.Actor{CompanyID: tx.Actor.CompanyID, UserID: user.ID}
			if isReadable, err = tx.Exists(table, "id = ? AND ?", rowID, predicate.Bind(recipient)); err != nil {
				return nil, err
			}
		}
		if isReadable {
			readers = append(readers, user)
		}
	}
	return readers, nil
}
