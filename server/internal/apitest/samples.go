package apitest

import (
	"slices"
	"time"

	"feltvern.no/server/internal/calendar"
)

// Sample describes a valid record of one entity, for the suites that run over all entities.
type Sample struct {
	Entity string
	// NewPayload returns a record that the company's administrator may push.
	// It is nil for an entity that only the server writes.
	NewPayload func(company *Company) Object
	// Change is a valid edit of one text field. It is nil if the record cannot be edited.
	Change Object
	// IsPermanent is set if the record cannot be deleted.
	IsPermanent bool
}

// ListSamples returns one sample for each entity.
func ListSamples() []Sample {
	return slices.Concat(
		coreSamples, payrollSamples, tripSamples, chemicalSamples, machineSamples, certificateSamples,
		checklistSamples, safetyFormSamples, deviationSamples, siteSamples,
	)
}

var coreSamples = []Sample{
	{Entity: "company", Change: Object{"name": "Renamed AS"}, IsPermanent: true, NewPayload: func(company *Company) Object {
		return Object{"id": company.ID, "name": "Sample AS", "orgNumber": "981566378"}
	}},
	{Entity: "user", Change: Object{"name": "Kari Berg"}, IsPermanent: true, NewPayload: func(*Company) Object {
		return Object{"name": "Kari", "email": NewEmail(), "role": "worker", "active": true}
	}},
	{Entity: "project", Change: Object{"name": "School, wing B"}, NewPayload: func(*Company) Object {
		return Object{"number": "P-102", "name": "School", "status": "active"}
	}},
	{Entity: "job", Change: Object{"title": "Paving"}, NewPayload: func(company *Company) Object {
		return Object{"projectId": company.ProjectID, "title": "Drainage", "status": "open"}
	}},
	{Entity: "timeEntry", Change: Object{"note": "Edited"}, NewPayload: func(company *Company) Object {
		return company.NewTimeEntry("2026-05-04 07:00", 8*time.Hour)
	}},
	{Entity: "timeBank"},
	{Entity: "timeBankAdjustment", IsPermanent: true, NewPayload: func(company *Company) Object {
		return Object{"userId": company.Worker.UserID, "kind": "openingBalance", "date": "2026-01-01", "amountMin": 600, "reason": "Carried over"}
	}},
}

// NewTimeEntry returns the payload of a draft work entry. start is Oslo time, such as "2026-05-04 07:00".
func (c *Company) NewTimeEntry(start string, duration time.Duration) Object {
	startTime, err := time.ParseInLocation("2006-01-02 15:04", start, calendar.Oslo)
	if err != nil {
		c.t.Fatalf("parse start: %v", err)
	}
	return Object{"projectId": c.ProjectID, "start": startTime, "end": startTime.Add(duration), "status": "draft"}
}
