// Package deviation holds deviations and their timelines.
package deviation

import (
	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/recordsync"
)

type (
	deviationWrite = recordsync.Write[Deviation]
	eventWrite     = recordsync.Write[Event]
)

// NewEntities returns the package's entities in pull order.
func NewEntities() []recordsync.Entity {
	return []recordsync.Entity{
		recordsync.NewEntity(recordsync.Definition[Deviation]{
			Read:            deviationReadAccess,
			Redact:          redactDeviation,
			WriteRole:       access.Worker,
			Authorize:       authorizeDeviation,
			ResolveConflict: resolveDeviationConflict,
			Apply:           applyDeviation,
			AfterSave:       updateTimelines,
		}),
		recordsync.NewEntity(recordsync.Definition[Event]{
			Read:        eventReadAccess,
			WriteRole:   access.Worker,
			IsImmutable: true,
			Apply:       applyComment,
		}),
	}
}
