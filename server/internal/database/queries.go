package database

import (
	"database/sql/driver"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Company time zones must load on hosts without a zone database.

	"gorm.io/gorm"

	"sunwright/server/internal/model"
)

const companyTableFormat = "(SELECT * FROM %s WHERE company_id = %s) AS %[1]s"

// FormatCompanyTable returns the FROM item of the company's rows of table, for QueueQuery.
func FormatCompanyTable(table string) string {
	return fmt.Sprintf(companyTableFormat, table, "@company_id")
}

// Query starts a read of the company's rows of table. The company filter is a FROM subquery, so no OR can
// escape it. A table added with Joins is not filtered: use another Query as a subquery instead.
func (tx *Tx) Query(table string) *gorm.DB {
	query := tx.db.Table(fmt.Sprintf(companyTableFormat, table, "?"), tx.Actor.CompanyID)
	_ = query.AddError(tx.Flush()) // The query returns this error when it runs.
	return query
}

// Exists reports whether a row of table matches condition.
func (tx *Tx) Exists(table string, condition any, arguments ...any) (bool, error) {
	var matches []int
	err := tx.Query(table).Select("1").Where(condition, arguments...).Limit(1).Scan(&matches).Error
	return len(matches) > 0, err
}

// List returns the rows of type T that match condition, oldest first.
func List[T model.Row](tx *Tx, condition any, arguments ...any) ([]T, error) {
	var rows []T
	err := tx.Query(model.GetTableName[T]()).Where(condition, arguments...).Order("created_at, id").Find(&rows).Error
	return rows, err
}

// Find returns one row of type T that matches condition, or nil if there is none.
func Find[T model.Row](tx *Tx, condition any, arguments ...any) (T, error) {
	row := model.NewRow[T]()
	result := tx.Query(row.TableName()).Where(condition, arguments...).Limit(1).Find(row)
	if result.Error != nil || result.RowsAffected == 0 {
		var none T
		return none, result.Error
	}
	return row, nil
}

// GetCompany returns the transaction's company.
func (tx *Tx) GetCompany() (*model.Company, error) {
	return Get[*model.Company](tx, tx.Actor.CompanyID)
}

// GetLocalDate returns the calendar day of instant in the company's time zone.
func (tx *Tx) GetLocalDate(instant time.Time) (model.Date, error) {
	company, err := tx.GetCompany()
	if err != nil {
		return "", err
	}
	location, err := loadLocation(company.TimeZone)
	if err != nil {
		return "", err
	}
	return model.NewDate(instant.In(location)), nil
}

var locationsByName sync.Map

// loadLocation caches time.LoadLocation, which reads and parses a file at every call.
func loadLocation(name string) (*time.Location, error) {
	if location, isCached := locationsByName.Load(name); isCached {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err == nil {
		locationsByName.Store(name, location)
	}
	return location, err
}

// Array passes a slice as one PostgreSQL array parameter. GORM would expand a plain slice into a list.
type Array[T any] []T

// Value implements driver.Valuer. pgx encodes the slice.
func (a Array[T]) Value() (driver.Value, error) { return []T(a), nil }

// IsReferenced reports whether a row of any of tables holds id in column.
func (tx *Tx) IsReferenced(column, id string, tables ...string) (bool, error) {
	for _, table := range tables {
		// With a LIMIT, a column of few distinct values is scanned sequentially, in the hope of an early match.
		var rowCount int64
		if err := tx.Query(table).Where(column+" = ?", id).Count(&rowCount).Error; rowCount > 0 || err != nil {
			return rowCount > 0, err
		}
	}
	return false, nil
}
