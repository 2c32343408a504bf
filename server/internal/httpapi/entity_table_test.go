package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/application"
)

var (
	everyone            = []caller{worker, colleague, supervisor, admin}
	ownerAndSupervisors = []caller{worker, supervisor, admin}
	ownerAndAdmins      = []caller{worker, admin}
	ownerOnly           = []caller{worker}
	supervisors         = []caller{supervisor, admin}
	admins              = []caller{admin}
)

// entityRow says who may do what with one kind of record. The first of creators saves the record.
type entityRow struct {
	entity, variant string
	// getFields returns the fields in which the record differs from the entity's sample.
	getFields func(f *fixture) object
	// change is the edit that each caller attempts. It defaults to that of the sample.
	change                               object
	readers, creators, editors, deleters []caller
}

// entityTable is the table of docs/access.md.
var entityTable = []entityRow{
	{entity: "company", readers: everyone, creators: admins, editors: admins},
	{entity: "user", readers: everyone, creators: admins, editors: admins},
	{entity: "rateTable", change: object{"perKm": 5.0}, readers: everyone, creators: admins, editors: admins, deleters: admins},
	{entity: "chemical", readers: everyone, creators: admins, editors: admins, deleters: admins,
		getFields: func(f *fixture) object { return object{"sdsKey": f.Admin.MustUploadMedia("pdf")} }},

	{entity: "project", readers: everyone, creators: supervisors, editors: supervisors, deleters: supervisors},
	{entity: "job", readers: everyone, creators: supervisors, editors: supervisors, deleters: supervisors},
	{entity: "checklistTemplate", readers: everyone, creators: supervisors, editors: supervisors, deleters: supervisors},
	{entity: "site", readers: everyone, creators: supervisors, editors: supervisors, deleters: supervisors},
	{entity: "machine", readers: everyone, creators: supervisors, editors: supervisors, deleters: supervisors,
		getFields: func(f *fixture) object { return object{"photoKey": f.Supervisor.MustUploadMedia("jpg")} }},

	{entity: "timeEntry", getFields: getOwnerField,
		readers: ownerAndSupervisors, creators: ownerAndAdmins, editors: ownerAndAdmins, deleters: ownerAndAdmins},
	{entity: "trip", readers: ownerAndSupervisors, creators: ownerAndAdmins, editors: ownerAndAdmins, deleters: ownerAndAdmins,
		getFields: func(f *fixture) object { return object{"userId": f.Worker.UserID, "endTime": "19:00"} }},
	{entity: "checkIn", getFields: getOwnerField, change: object{"outAt": "2026-06-15T10:00:00Z"},
		readers: ownerAndSupervisors, creators: ownerAndSupervisors, editors: ownerAndSupervisors, deleters: supervisors},
	{entity: "certificate", variant: "of a person",
		readers: ownerAndSupervisors, creators: ownerAndSupervisors, editors: ownerAndSupervisors, deleters: ownerAndSupervisors,
		getFields: func(f *fixture) object {
			return object{"userId": f.Worker.UserID, "photoKey": f.Worker.MustUploadMedia("jpg")}
		}},
	{entity: "certificate", variant: "of a machine", readers: everyone, creators: supervisors, editors: supervisors, deleters: supervisors,
		getFields: func(f *fixture) object { return object{"machineId": f.AddMachine().ID()} }},

	{entity: "timeBank", change: object{"balanceMin": 6000.0}, readers: ownerAndSupervisors,
		getFields: func(f *fixture) object { return object{"id": f.Worker.UserID} }},
	{entity: "timeBankAdjustment", change: object{"reason": "Edited"}, readers: ownerAndSupervisors, creators: admins},

	{entity: "deviation", variant: "hazard", getFields: getPhotoField, readers: everyone, creators: everyone, editors: ownerOnly},
	{entity: "deviation", variant: "incident", readers: ownerAndSupervisors, creators: everyone, editors: ownerOnly,
		getFields: func(f *fixture) object { return getPhotoField(f).With(object{"type": "incident"}) }},
	{entity: "deviation", variant: "incident assigned to the colleague", readers: everyone, creators: everyone, editors: ownerOnly,
		getFields: func(f *fixture) object { return getAssigneeField(f).With(object{"type": "incident"}) }},
	{entity: "deviationEvent", variant: "of a hazard", change: object{"text": "Edited"}, getFields: getPhotoField,
		readers: everyone, creators: everyone},
	{entity: "deviationEvent", variant: "of an incident", change: object{"text": "Edited"},
		readers: ownerAndSupervisors, creators: ownerAndSupervisors,
		getFields: func(f *fixture) object {
			return getPhotoField(f).With(object{"deviationId": f.Worker.MustSave("deviation", f.NewDeviation("incident")).ID()})
		}},

	{entity: "checklistRun", readers: everyone, creators: everyone, editors: ownerOnly, deleters: ownerOnly,
		getFields: func(f *fixture) object {
			return object{"answers": []object{getPhotoField(f).With(object{"itemId": "rails"})}}
		}},
	{entity: "maintenance", readers: everyone, creators: everyone, editors: ownerOnly, deleters: ownerOnly},

	{entity: "safetyForm", variant: "sja", readers: everyone, creators: everyone, editors: ownerAndSupervisors, deleters: ownerAndSupervisors},
	{entity: "safetyForm", variant: "startup meeting with the colleague", readers: everyone, creators: everyone, editors: everyone, deleters: everyone,
		getFields: func(f *fixture) object {
			return object{"kind": "startupMeeting", "participantIds": []string{f.clients[colleague].UserID}}
		}},
	{entity: "safetyForm", variant: "safety round", getFields: useFields(object{"kind": "safetyRound"}),
		readers: everyone, creators: supervisors, editors: ownerAndSupervisors, deleters: ownerAndSupervisors},
	{entity: "safetyForm", variant: "HSE meeting", getFields: useFields(object{"kind": "hseMeeting", "participantIds": nil}),
		readers: everyone, creators: supervisors, editors: supervisors, deleters: supervisors},
	{entity: "safetyFormSignature", change: object{"signedAt": "2026-06-01T10:00:00Z"}, readers: everyone, creators: ownerAndSupervisors,
		getFields: func(f *fixture) object {
			return f.Worker.NewSignature(f.Worker.MustSave("safetyForm", f.NewSafetyForm(f.Worker)))
		}},

	{entity: "guest", readers: supervisors, creators: supervisors, editors: supervisors, deleters: supervisors},
	{entity: "checkIn", variant: "of a guest", change: object{"outAt": "2026-06-15T10:00:00Z"},
		readers: supervisors, creators: supervisors, editors: supervisors, deleters: supervisors,
		getFields: func(f *fixture) object {
			return object{"guestId": f.Supervisor.MustSave("guest", object{"name": "Per Holm"}).ID()}
		}},
	{entity: "rollCall", change: object{"note": "Edited"}, readers: supervisors, creators: supervisors},

	{entity: "wageType", readers: admins, creators: admins, editors: admins, deleters: admins},
	{entity: "payrollExport", change: object{"to": "2026-04-30"}, readers: admins, creators: admins, deleters: admins},
}

func useFields(fields object) func(*fixture) object {
	return func(*fixture) object { return fields }
}

func getOwnerField(f *fixture) object    { return object{"userId": f.Worker.UserID} }
func getAssigneeField(f *fixture) object { return object{"assigneeId": f.clients[colleague].UserID} }

func getPhotoField(f *fixture) object {
	return object{"photoKeys": []string{f.Worker.MustUploadMedia("jpg")}}
}

func (r entityRow) String() string {
	return r.entity + " " + r.variant
}

func (r entityRow) newPayload(f *fixture) (payload object) {
	if newSamplePayload := getSample(r.entity).NewPayload; newSamplePayload != nil {
		payload = newSamplePayload(f.Company)
	}
	if r.getFields != nil {
		payload = payload.With(r.getFields(f))
	}
	return payload
}

func (r entityRow) saveRecord(f *fixture) object {
	if len(r.creators) == 0 {
		return f.Admin.PullRecord(r.entity, r.newPayload(f).ID())
	}
	return f.clients[r.creators[0]].MustSave(r.entity, r.newPayload(f))
}

func TestEveryEntityHasARow(t *testing.T) {
	t.Parallel()
	var listedEntities []string
	for _, row := range entityTable {
		listedEntities = append(listedEntities, row.entity)
	}
	for _, entity := range application.ListEntities() {
		assert.Contains(t, listedEntities, entity.Name())
	}
}
