package syncengine

import (
	"encoding/json"
	"fmt"
	"reflect"
	"strings"
	"sync"
	"time"

	"github.com/go-faster/jx"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/schema"

	"sunwright/server/api"
	"sunwright/server/internal/apperror"
	"sunwright/server/internal/database"
	"sunwright/server/internal/encryption"
	"sunwright/server/internal/model"
	"sunwright/server/internal/policy"
)

// timestampLayout has a fixed width, so that clients can order timestamps as strings.
const timestampLayout = "2006-01-02T15:04:05.000000Z07:00"

// rowEncoder writes one table's rows as JSON, with the rows and fields that one role reads.
// Every row that leaves the server passes through it.
type rowEncoder struct {
	table   string
	grant   policy.Grant
	columns []*schema.Field
}

// roleView holds the encoders of the tables that a role reads.
type roleView struct {
	tableNames database.Array[string]
	encoders   map[string]rowEncoder
}

var roleViews sync.Map

func getRoleView(role api.Role) roleView {
	if view, isCached := roleViews.Load(role); isCached {
		return view.(roleView)
	}
	view := roleView{encoders: map[string]rowEncoder{}}
	for _, row := range model.Prototypes {
		encoder := rowEncoder{table: row.TableName(), grant: policy.GetGrant(role, row.TableName())}
		for _, field := range model.GetSchema(row).Fields {
			if field.Tag.Get("json") != "-" && !encoder.grant.IsHidden(field.DBName) {
				encoder.columns = append(encoder.columns, field)
			}
		}
		view.encoders[encoder.table] = encoder
		if encoder.grant.Read != "" {
			view.tableNames = append(view.tableNames, encoder.table)
		}
	}
	roleViews.Store(role, view)
	return view
}

// EncodeRow returns the row of table with id as the actor would pull it.
func EncodeRow(tx *database.Tx, table, id string) (json.RawMessage, error) {
	var output jx.Encoder
	err := getRoleView(tx.Actor.Role).encoders[table].encodeEach(tx, tx.Query(table).Where("id = ?", id), &output, func(string) {})
	if err == nil && len(output.Bytes()) == 0 {
		return nil, apperror.NewNotFound(table)
	}
	return output.Bytes(), err
}

// encodeRows writes query's visible rows as an object field named after the table, or nothing
// if there are none. It returns their IDs.
func (e rowEncoder) encodeRows(tx *database.Tx, query *gorm.DB, output *jx.Encoder) ([]string, error) {
	var ids []string
	err := e.encodeEach(tx, query, output, func(id string) {
		if len(ids) == 0 {
			output.FieldStart(e.table)
			output.ArrStart()
		}
		ids = append(ids, id)
	})
	if len(ids) > 0 {
		output.ArrEnd()
	}
	return ids, err
}

// encodeEach calls beforeRow and then writes an object, for each of query's visible rows.
func (e rowEncoder) encodeEach(tx *database.Tx, query *gorm.DB, output *jx.Encoder, beforeRow func(id string)) error {
	rows, err := query.Where(e.grant.Read.Bind(tx.Actor)).Clauses(e.buildSelect(tx.Actor)).Rows()
	if err != nil {
		return fmt.Errorf("read %s: %w", e.table, err)
	}
	defer rows.Close()
	values := make([]any, len(e.columns))
	targets := make([]any, len(e.columns))
	for index := range values {
		targets[index] = &values[index]
	}
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		beforeRow(values[0].(string)) // model.Base puts the ID first.
		output.ObjStart()
		for index, column := range e.columns {
			output.FieldStart(column.DBName)
			if err := encodeValue(output, tx.Cipher(), column, values[index]); err != nil {
				return fmt.Errorf("encode %s.%s: %w", e.table, column.DBName, err)
			}
		}
		output.ObjEnd()
	}
	return rows.Err()
}

func (e rowEncoder) buildSelect(actor model.Actor) clause.Select {
	expressions := make([]string, len(e.columns))
	var maskConditions []any
	for index, column := range e.columns {
		expression := `"` + column.DBName + `"`
		if column.IndirectFieldType == reflect.TypeFor[decimal.Decimal]() {
			expression = "trim_scale(" + expression + ")"
		}
		if predicate, isMasked := e.grant.MaskedFields[column.DBName]; isMasked {
			expression = "CASE WHEN ? THEN " + expression + " END"
			maskConditions = append(maskConditions, predicate.Bind(actor))
		}
		expressions[index] = expression
	}
	return clause.Select{Expression: clause.Expr{SQL: strings.Join(expressions, ", "), Vars: maskConditions}}
}

func encodeValue(output *jx.Encoder, cipher *encryption.Cipher, column *schema.Field, value any) error {
	switch typedValue := value.(type) {
	case nil:
		output.Null()
	case string:
		output.Str(typedValue)
	case int64:
		output.Int64(typedValue)
	case bool:
		output.Bool(typedValue)
	case time.Time:
		var buffer [len(time.RFC3339Nano)]byte
		output.ByteStr(appendTime(buffer[:0], column, typedValue))
	case []byte:
		if !model.IsEncrypted(column) {
			output.Raw(typedValue) // A jsonb column.
			return nil
		}
		plaintext, err := cipher.Decrypt(typedValue)
		output.ByteStr(plaintext)
		return err
	default:
		return fmt.Errorf("unsupported driver type %T", value)
	}
	return nil
}

// appendTime formats instant, which is in UTC and has whole microseconds, as a date or in timestampLayout.
func appendTime(buffer []byte, column *schema.Field, instant time.Time) []byte {
	if column.IndirectFieldType == reflect.TypeFor[model.Date]() {
		return instant.AppendFormat(buffer, time.DateOnly)
	}
	// RFC3339Nano is several times faster than a custom layout. The added nanosecond keeps its trailing zeros.
	buffer = instant.Add(time.Nanosecond).AppendFormat(buffer, time.RFC3339Nano)
	return append(buffer[:len(buffer)-len("001Z")], 'Z')
}
