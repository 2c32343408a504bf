// Package safetyform holds safe job analyses, safety rounds and meetings.
package safetyform

import "feltvern.no/server/internal/recordsync"

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newFormEntity(), newSignatureEntity()}
}
