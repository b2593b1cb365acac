package model

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"sync"
	"time"

	"gorm.io/gorm/schema"
)

var schemaCache sync.Map

// NewRow allocates a zero row of type T.
func NewRow[T Row]() T {
	return reflect.New(reflect.TypeFor[T]().Elem()).Interface().(T)
}

// NewRowOfTable allocates a zero row of the synced table with that name.
func NewRowOfTable(table string) Row {
	index := slices.IndexFunc(Prototypes, func(prototype Row) bool { return prototype.TableName() == table })
	return reflect.New(reflect.TypeOf(Prototypes[index]).Elem()).Interface().(Row)
}

// GetTableName returns the table of row type T.
func GetTableName[T Row]() string {
	var row T
	return row.TableName()
}

// GetSchema returns GORM's description of row's columns.
func GetSchema(row Row) *schema.Schema {
	rowSchema, err := schema.Parse(row, &schemaCache, schema.NamingStrategy{})
	if err != nil {
		panic(fmt.Errorf("parse model of %s: %w", row.TableName(), err))
	}
	return rowSchema
}

// IsEncrypted reports whether field is stored as ciphertext.
func IsEncrypted(field *schema.Field) bool { return field.TagSettings["SERIALIZER"] == "encrypted" }

// Clone copies row with its slices and maps. Pointer fields are shared: replace them, do not write through them.
func Clone[T Row](row T) T {
	source := reflect.ValueOf(row).Elem()
	target := reflect.New(source.Type())
	target.Elem().Set(source)
	for index := range source.NumField() {
		cloneCollection(target.Elem().Field(index))
	}
	clone := target.Interface().(T)
	editTimes := &clone.GetBase().EditTimes
	*editTimes = EditTimes{ByField: maps.Clone(editTimes.ByField), ByUser: maps.Clone(editTimes.ByUser)}
	return clone
}

// cloneCollection replaces a slice or map by a copy. A nil one becomes empty, so it is stored as [] or {}.
func cloneCollection(field reflect.Value) {
	switch field.Kind() {
	case reflect.Slice:
		field.Set(reflect.AppendSlice(reflect.MakeSlice(field.Type(), 0, field.Len()), field))
	case reflect.Map:
		clone := reflect.MakeMap(field.Type())
		for key, value := range field.Seq2() {
			clone.SetMapIndex(key, value)
		}
		field.Set(clone)
	default:
	}
}

// HasEqualField reports whether two rows of one table hold the same value in column.
func HasEqualField(first, second Row, column string) bool {
	return isEqualValue(getField(first, column).Interface(), getField(second, column).Interface())
}

// CopyField sets target's column to source's value.
func CopyField(target, source Row, column string) {
	getField(target, column).Set(getField(source, column))
}

// ListChangedColumns returns the columns whose values differ between two rows of one table.
func ListChangedColumns(previous, current Row) []string {
	var columns []string
	for _, column := range GetSchema(current).DBNames {
		if !HasEqualField(previous, current, column) {
			columns = append(columns, column)
		}
	}
	return columns
}

func getField(row Row, column string) reflect.Value {
	return reflect.ValueOf(row).Elem().FieldByIndex(GetSchema(row).FieldsByDBName[column].StructField.Index)
}

// isEqualValue falls back to JSON because equal decimals, such as 1.50 and 1.5, differ in memory.
func isEqualValue(first, second any) bool {
	if instant, isTime := first.(time.Time); isTime {
		return instant.Equal(second.(time.Time))
	}
	if reflect.DeepEqual(first, second) {
		return true
	}
	firstJSON, firstErr := json.Marshal(first)
	secondJSON, secondErr := json.Marshal(second)
	return firstErr == nil && secondErr == nil && bytes.Equal(firstJSON, secondJSON)
}

// IsNil reports whether row is a nil pointer. Generic code cannot compare a Row type parameter with nil.
func IsNil(row Row) bool { return reflect.ValueOf(row).IsNil() }
