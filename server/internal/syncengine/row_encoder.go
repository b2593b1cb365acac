package syncengine

import (
	"encoding/json"
	"fmt"
	"reflect"
	"strings"
	"sync"
	"time"

	"github.com/go-faster/jx"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"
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
	// pageQuery selects the visible rows of a pull page.
	pageQuery string
}

// roleView holds the encoders of the tables that a role reads.
type roleView struct {
	tableNames []string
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
		encoder.pageQuery = encoder.buildQuery(isInPageCondition)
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
	encoder := getRoleView(tx.Actor.Role).encoders[table]
	err := tx.QueueQuery(encoder.buildQuery("id = @id"), pgx.NamedArgs{"id": id}, func(rows pgx.Rows) error {
		return encoder.encodeEach(rows, tx.Cipher(), &output, func(string) {})
	})
	if err == nil {
		err = tx.Flush()
	}
	if err == nil && len(output.Bytes()) == 0 {
		return nil, apperror.NewNotFound(table)
	}
	return output.Bytes(), err
}

// encodeRows writes the rows of buildQuery as an object field named after the table, or nothing
// if there are none. It returns their IDs.
func (e rowEncoder) encodeRows(rows pgx.Rows, cipher *encryption.Cipher, output *jx.Encoder) ([]string, error) {
	var ids []string
	err := e.encodeEach(rows, cipher, output, func(id string) {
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

// encodeEach calls beforeRow and then writes an object, for each row of buildQuery.
func (e rowEncoder) encodeEach(rows pgx.Rows, cipher *encryption.Cipher, output *jx.Encoder, beforeRow func(id string)) error {
	for rows.Next() {
		values, err := rows.Values()
		if err != nil {
			return err
		}
		beforeRow(values[0].(string)) // model.Base puts the ID first.
		output.ObjStart()
		for index, column := range e.columns {
			output.FieldStart(column.DBName)
			if err := encodeValue(output, cipher, column, values[index]); err != nil {
				return fmt.Errorf("encode %s.%s: %w", e.table, column.DBName, err)
			}
		}
		output.ObjEnd()
	}
	return rows.Err()
}

// buildQuery selects the visible columns of the visible rows that match condition.
func (e rowEncoder) buildQuery(condition string) string {
	expressions := make([]string, len(e.columns))
	for index, column := range e.columns {
		expressions[index] = buildColumnExpression(column)
		if predicate, isMasked := e.grant.MaskedFields[column.DBName]; isMasked {
			expressions[index] = fmt.Sprintf("CASE WHEN %s THEN %s END", predicate.FormatSQL(), expressions[index])
		}
	}
	// OFFSET makes the plan start from condition, and not from everything that the user reads.
	return fmt.Sprintf("SELECT %s FROM (SELECT * FROM %s WHERE %s OFFSET 0) AS matches WHERE %s",
		strings.Join(expressions, ", "), database.FormatCompanyTable(e.table), condition, e.grant.Read.FormatSQL())
}

// buildColumnExpression casts UUIDs, numerics and jsonb to text, which pgx would otherwise parse.
func buildColumnExpression(column *schema.Field) string {
	name := `"` + column.DBName + `"`
	switch fieldType := column.IndirectFieldType; {
	case fieldType == reflect.TypeFor[decimal.Decimal]():
		return "trim_scale(" + name + ")::text"
	case model.IsEncrypted(column), fieldType == reflect.TypeFor[model.Date](), fieldType == reflect.TypeFor[time.Time](),
		fieldType.Kind() == reflect.Int, fieldType.Kind() == reflect.Bool:
		return name
	default:
		return name + "::text"
	}
}

func encodeValue(output *jx.Encoder, cipher *encryption.Cipher, column *schema.Field, value any) error {
	switch typedValue := value.(type) {
	case nil:
		output.Null()
	case string:
		if column.Serializer != nil {
			output.RawStr(typedValue) // A jsonb column.
		} else {
			output.Str(typedValue)
		}
	case int32:
		output.Int32(typedValue)
	case bool:
		output.Bool(typedValue)
	case time.Time:
		var buffer [len(time.RFC3339Nano)]byte
		output.ByteStr(appendTime(buffer[:0], column, typedValue))
	case []byte:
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
