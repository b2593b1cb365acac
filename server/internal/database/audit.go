package database

import (
	"encoding/json"
	"time"

	"sunwright/server/api"
)

type auditRecord struct {
	Entity   string          `json:"entity"`
	EntityID string          `json:"entity_id"`
	Action   api.AuditAction `json:"action"`
	At       time.Time       `json:"at"`
	Fields   []string        `json:"fields"`
}

// Audit records the actor's action on a row, with field names and no values.
// The sync engine audits every accepted change; rules add actions such as override.
func (tx *Tx) Audit(table, rowID string, action api.AuditAction, fields ...string) {
	tx.auditRecords = append(tx.auditRecords, auditRecord{
		Entity: table, EntityID: rowID, Action: action, At: tx.Now, Fields: fields,
	})
}

func (tx *Tx) deferAuditRecords() error {
	if len(tx.auditRecords) == 0 {
		return nil
	}
	records, err := json.Marshal(tx.auditRecords)
	if err != nil {
		return err
	}
	tx.ExecuteAtCommit(`
		INSERT INTO audit_logs (company_id, user_id, entity, entity_id, action, at, fields)
		SELECT $1, $2, entity, entity_id, action, at, coalesce(fields, '[]')
		FROM json_to_recordset($3::json) AS record (entity text, entity_id uuid, action text, at timestamptz, fields jsonb)`,
		tx.Actor.CompanyID, tx.Actor.UserID, string(records))
	return nil
}
