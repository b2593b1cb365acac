package model

import (
	"fmt"
	"time"
)

// Date is a calendar day as YYYY-MM-DD, so the string operators compare dates.
type Date string

// NewDate returns the calendar day of instant in its own location.
func NewDate(instant time.Time) Date { return Date(instant.Format(time.DateOnly)) }

// Time returns midnight UTC of the day, for calendar arithmetic and formatting.
func (d Date) Time() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d)) // A Date is validated when it is decoded.
	return midnight
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return NewDate(d.Time().AddDate(0, 0, dayCount)) }

// Scan implements sql.Scanner for a date column.
func (d *Date) Scan(source any) error {
	midnight, isTime := source.(time.Time)
	if !isTime {
		return fmt.Errorf("scan %T into Date", source)
	}
	*d = NewDate(midnight)
	return nil
}
