package notifications

import (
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
	users, err := database.List[*model.User](tx, "id IN ? AND active", userIDs)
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
	users, err := database.List[*model.User](tx, condition+" AND "+isActiveUser, arguments...)
	if err == nil && len(users) == 0 {
		users, err = database.List[*model.User](tx, "role = ? AND "+isActiveUser, api.RoleAdmin)
	}
	if err != nil {
		return err
	}
	return deliverEvent(tx, users, event)
}

// deliverEvent notifies each of users but the actor.
func deliverEvent(tx *database.Tx, users []*model.User, event event) error {
	for _, user := range users {
		if user.ID == tx.Actor.UserID {
			continue
		}
		if err := insertNotification(tx, user, event); err != nil {
			return err
		}
	}
	return nil
}

// insertNotification does nothing if user cannot read the event's record, or already has the idempotent event.
func insertNotification(tx *database.Tx, user *model.User, event event) error {
	if isReadable, err := canReadEvent(tx, user, event); err != nil || !isReadable {
		return err
	}
	notification := &model.Notification{
		UserID: user.ID, Kind: event.kind, Parameters: event.parameters,
		RowTable: api.TableName(event.record.TableName()), RowID: event.record.GetBase().ID,
	}
	if event.idempotencyKey != "" {
		notification.ID = syncengine.BuildNaturalID(user.ID, string(event.kind), notification.RowID, event.idempotencyKey)
		if isDelivered, err := tx.Exists("notifications", "id = ?", notification.ID); err != nil || isDelivered {
			return err
		}
	}
	return tx.Insert(notification)
}

func canReadEvent(tx *database.Tx, user *model.User, event event) (bool, error) {
	table := event.record.TableName()
	grant := policy.GetGrant(user.Role, table)
	recipient := model.Actor{CompanyID: tx.Actor.CompanyID, UserID: user.ID}
	return tx.Exists(table, "id = ? AND ?", event.record.GetBase().ID, grant.Read.Bind(recipient))
}
