// Package calendar provides dates in Europe/Oslo, whatever the server's time zone.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone database.
)

// Oslo is the time zone of days, weeks and payroll periods.
var Oslo = mustLoadLocation("Europe/Oslo")

// Date is a YYYY-MM-DD date. Dates order as strings, and the empty date is stored as NULL.
type Date string

// GetDate returns the date of instant in Oslo.
func GetDate(instant time.Time) Date {
	return Date(instant.In(Oslo).Format(time.DateOnly))
}

// ToTime returns the start of the date in Oslo, or the zero time for an invalid date.
func (d Date) ToTime() time.Time {
	midnight, _ := time.ParseInLocation(time.DateOnly, string(d), Oslo)
	return midnight
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return GetDate(d.ToTime().AddDate(0, 0, dayCount))
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	switch value := source.(type) {
	case nil:
		*d = ""
	case time.Time:
		*d = Date(value.Format(time.DateOnly))
	default:
		return fmt.Errorf("scan Date: source has type %T, expected time.Time", source)
	}
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	if d == "" {
		return nil, nil
	}
	return string(d), nil
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}
