package application

import (
	"slices"

	"feltvern.no/server/internal/certificate"
	"feltvern.no/server/internal/checklist"
	"feltvern.no/server/internal/chemical"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/deviation"
	"feltvern.no/server/internal/machine"
	"feltvern.no/server/internal/payroll"
	"feltvern.no/server/internal/project"
	"feltvern.no/server/internal/recordsync"
	"feltvern.no/server/internal/safetyform"
	"feltvern.no/server/internal/site"
	"feltvern.no/server/internal/timesheet"
	"feltvern.no/server/internal/trip"
)

// ListEntities returns every synced entity in pull order, referenced entities first.
func ListEntities() []recordsync.Entity {
	return slices.Concat(
		[]recordsync.Entity{company.NewCompanyEntity(), company.NewUserEntity(timesheet.RecalculateUsers)},
		project.NewEntities(),
		timesheet.NewEntities(),
		payroll.NewEntities(),
		trip.NewEntities(),
		chemical.NewEntities(),
		machine.NewEntities(),
		certificate.NewEntities(),
		checklist.NewEntities(),
		safetyform.NewEntities(),
		deviation.NewEntities(),
		site.NewEntities(),
	)
}
