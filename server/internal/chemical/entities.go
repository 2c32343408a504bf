// Package chemical holds the chemical register.
package chemical

import "feltvern.no/server/internal/recordsync"

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newChemicalEntity()}
}
