package application

import (
	"slices"

	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/project"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/timesheet"
)

// ListEntities returns every synced entity in pull order, referenced entities first.
func ListEntities() []recordsync.Entity {
	return slices.Concat(
		[]recordsync.Entity{company.NewCompanyEntity(), company.NewUserEntity(timesheet.RecalculateUsers)},
		project.NewEntities(),
		timesheet.NewEntities(),
	)
}
