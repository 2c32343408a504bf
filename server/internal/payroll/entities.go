// Package payroll builds the payroll export.
//
// Approved records are converted to items, which files and totals are sums of. Items can be read
// as of any data version, and a recorded export holds the version that its file was built from.
// What remains to be paid for a date is therefore its items now, less its items as of the
// latest export that covers it. An export also holds a snapshot of its records, which is read
// if a database restore loses its version.
package payroll

import "feltvern.no/server/internal/recordsync"

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newWageTypeEntity(), newExportEntity()}
}
