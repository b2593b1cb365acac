package crm

import (
	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var commentRules = syncengine.Rules[*model.TicketComment]{
	Insert: insertComment,
	Update: updateComment,
	Delete: deleteComment,
}

func insertComment(tx *database.Tx, comment *model.TicketComment) error {
	comment.AuthorID = tx.Actor.UserID
	return tx.Insert(comment)
}

func updateComment(tx *database.Tx, previous, comment *model.TicketComment) error {
	if !canModifyComment(tx.Actor, comment) {
		return apperror.NewForbidden()
	}
	return tx.Update(previous, comment)
}

func deleteComment(tx *database.Tx, comment *model.TicketComment) error {
	if !canModifyComment(tx.Actor, comment) {
		return apperror.NewForbidden()
	}
	return tx.Delete(comment)
}

func canModifyComment(actor model.Actor, comment *model.TicketComment) bool {
	return actor.UserID == comment.AuthorID || actor.Role == api.RoleAdmin
}
