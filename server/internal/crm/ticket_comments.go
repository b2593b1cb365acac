package crm

import (
	"sunwright/server/internal/database"
	"sunwright/server/internal/model"
	"sunwright/server/internal/syncengine"
)

var commentRules = syncengine.Rules[*model.TicketComment]{
	Insert: insertComment,
	Update: syncengine.UpdateRow[*model.TicketComment],
	Delete: syncengine.DeleteRow[*model.TicketComment],
}

func insertComment(tx *database.Tx, comment *model.TicketComment) error {
	comment.AuthorID = tx.Actor.UserID
	return tx.Insert(comment)
}
