// Package company defines the company and its users.
package company

import (
	"cmp"
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/apperror"
	"feltvern.no/server/internal/recordsync"
)

// Company is the tenant. Its ID equals its CompanyID.
type Company struct {
	recordsync.Metadata
	Name              string `json:"name"`
	OrgNumber         string `json:"orgNumber"`
	WorkingTimeLimits string `json:"workingTimeLimits"`
	IsSetupDismissed  bool   `json:"isSetupDismissed"`
}

// GetEntityName implements recordsync.Record.
func (*Company) GetEntityName() string { return "company" }

// NewCompanyEntity returns the sync definition of Company.
func NewCompanyEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Company]{
		Read:      recordsync.ReadAccess{Role: access.Worker},
		WriteRole: access.Admin,
		Authorize: authorizeCompany,
		Apply:     applyCompany,
	})
}

func authorizeCompany(tx *recordsync.Tx, write *recordsync.Write[Company]) error {
	if write.IsDelete() || write.Next.ID != tx.Actor.CompanyID {
		return apperror.NewForbidden("only an update of company %s is allowed", tx.Actor.CompanyID)
	}
	return nil
}

func applyCompany(_ *recordsync.Tx, write *recordsync.Write[Company]) error {
	next, payload := write.Next, write.Payload
	next.Name = strings.TrimSpace(payload.Name)
	next.WorkingTimeLimits = cmp.Or(payload.WorkingTimeLimits, next.WorkingTimeLimits, "statutory")
	next.IsSetupDismissed = next.IsSetupDismissed || payload.IsSetupDismissed
	var err error
	next.OrgNumber, err = ParseOrgNumber(payload.OrgNumber)
	return err
}
