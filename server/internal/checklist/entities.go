// Package checklist holds checklist templates and their runs.
package checklist

import "feltvern.no/server/internal/recordsync"

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{newTemplateEntity(), newRunEntity()}
}
