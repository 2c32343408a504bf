package site

import (
	"cmp"
	"strings"

	"feltvern.no/server/internal/access"
	"feltvern.no/server/internal/calendar"
	"feltvern.no/server/internal/company"
	"feltvern.no/server/internal/recordsync"
)

// Guest is a subcontractor or visitor without an account, whom a supervisor checks in.
type Guest struct {
	recordsync.Metadata
	Kind          string        `json:"kind"`
	Name          string        `json:"name"`
	Phone         string        `json:"phone"`
	Employer      string        `json:"employer"`
	OrgNumber     string        `json:"orgNumber"`
	BirthDate     calendar.Date `json:"birthDate,omitempty"`
	HMSCardNumber string        `json:"hmsCardNumber"`
}

// GetEntityName implements recordsync.Record.
func (*Guest) GetEntityName() string { return "guest" }

func newGuestEntity() recordsync.Entity {
	return recordsync.NewEntity(recordsync.Definition[Guest]{
		Read:      recordsync.ReadAccess{Role: access.Supervisor},
		WriteRole: access.Supervisor,
		Authorize: authorizeGuest,
		Apply:     applyGuest,
	})
}

func authorizeGuest(tx *recordsync.Tx, write *recordsync.Write[Guest]) error {
	if write.IsDelete() {
		return requireNoCheckIns(tx, &CheckIn{GuestID: &write.Current.ID})
	}
	return nil
}

func applyGuest(_ *recordsync.Tx, write *recordsync.Write[Guest]) (err error) {
	next, payload := write.Next, write.Payload
	next.Kind = cmp.Or(payload.Kind, next.Kind, "subcontractor")
	next.Name, next.Phone = strings.TrimSpace(payload.Name), strings.TrimSpace(payload.Phone)
	next.Employer, next.OrgNumber = strings.TrimSpace(payload.Employer), strings.TrimSpace(payload.OrgNumber)
	next.BirthDate, next.HMSCardNumber = payload.BirthDate, strings.TrimSpace(payload.HMSCardNumber)
	if next.OrgNumber != "" {
		next.OrgNumber, err = company.ParseOrgNumber(next.OrgNumber)
	}
	return err
}
