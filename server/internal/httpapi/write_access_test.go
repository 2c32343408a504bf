package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

// takeRecord returns the stored record, or nil. It then deletes it if its entity allows that,
// so that the next record may have the same unique values.
func (f *fixture) takeRecord(entity, id string) object {
	record := readFromRefusedPush(f.Admin, entity, id)
	if record != nil {
		f.Admin.Delete(entity, record)
	}
	return record
}

func newDeletion(item object) object {
	return item.With(object{"id": uuid.NewString(), "op": "delete", "payload": object{"id": item["payload"].(object).ID()}, "baseVersion": nil})
}

func TestOnlyCreatorsCreateARecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, row := range entityTable {
		payload := row.newPayload(f)
		// Everyone reads the photos of a hazard, so that no caller is refused only because of a key.
		if keys := listMediaKeys(payload); keys != nil {
			f.clients[row.creators[0]].MustSave("deviation", f.NewDeviation("hazard").With(object{"photoKeys": keys}))
		}

		assert.Equal(t, row.creators, f.listCallers(func(client *apitest.Client) bool {
			created := object{"id": uuid.NewString()}.With(payload)
			status := client.Save(row.entity, created).Status
			return f.takeRecord(row.entity, created.ID()) != nil && status == http.StatusOK
		}), row.String())
	}
}

func (f *fixture) listEditors(row entityRow) []caller {
	change := row.change
	if change == nil {
		change = getSample(row.entity).Change
	}
	return f.listCallers(func(client *apitest.Client) bool {
		record := row.saveRecord(f)
		client.Save(row.entity, record.With(change))
		stored := f.takeRecord(row.entity, record.ID())
		return assert.ObjectsAreEqual(stored.With(change), stored)
	})
}

func TestOnlyEditorsChangeARecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, row := range entityTable {
		assert.Equal(t, row.editors, f.listEditors(row), row.String())
	}
}

func TestOnlyDeletersDeleteARecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, row := range entityTable {
		assert.Equal(t, row.deleters, f.listCallers(func(client *apitest.Client) bool {
			record := row.saveRecord(f)
			client.Delete(row.entity, record)
			return f.takeRecord(row.entity, record.ID()) == nil
		}), row.String())
	}
}

func TestStatusesAndSharedFieldsHaveTheirOwnEditors(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	rows := []entityRow{
		{entity: "machine", creators: supervisors, change: object{"responsibleUserId": f.Worker.UserID}, editors: everyone},
		{entity: "user", creators: admins, change: object{"role": "admin"}, editors: admins},
		{entity: "deviation", creators: ownerOnly, getFields: getAssigneeField,
			change: object{"status": "inProgress"}, editors: []caller{colleague, supervisor, admin}},
		{entity: "deviation", creators: ownerOnly, getFields: getAssigneeField,
			change: object{"status": "closed", "correctiveAction": "Fastened"}, editors: supervisors},
		{entity: "deviation", creators: ownerOnly, getFields: getAssigneeField, change: object{"dueOn": "2026-07-01"}, editors: supervisors},
		{entity: "deviation", variant: "in progress", creators: ownerOnly,
			getFields: useFields(object{"status": "inProgress", "assigneeId": f.Worker.UserID})},
		{entity: "safetyForm", creators: ownerOnly, change: object{"kind": "safetyRound"}},
		{entity: "safetyForm", variant: "final", creators: ownerOnly, getFields: useFields(object{"status": "final", "participantIds": nil})},
	}
	for _, entity := range []string{"timeEntry", "trip"} {
		submitted := useFields(object{"status": "submitted"})
		rows = append(rows, []entityRow{
			{entity: entity, creators: ownerOnly, getFields: submitted, change: object{"status": "approved"}, editors: supervisors},
			{entity: entity, variant: "of the supervisor", creators: supervisors, getFields: submitted, change: object{"status": "approved"}, editors: admins},
			{entity: entity, variant: "submitted", creators: ownerOnly, getFields: submitted, editors: admins},
			{entity: entity, variant: "approved", creators: admins, editors: admins,
				getFields: useFields(object{"status": "approved", "userId": f.Worker.UserID})},
		}...)
	}
	for _, row := range rows {
		assert.Equal(t, row.editors, f.listEditors(row), "%s %v", row, row.change)
	}
}

func TestNobodyChangesTheOwnerOfARecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, entity := range []string{"timeEntry", "trip", "checkIn", "certificate", "deviation", "checklistRun", "maintenance", "safetyForm"} {
		row := entityRow{entity: entity, creators: ownerOnly, change: object{"userId": f.clients[colleague].UserID}}

		assert.Empty(t, f.listEditors(row), entity)
	}
}

func TestAuthorOfARecordIsItsCreator(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for _, entity := range []string{"deviation", "deviationEvent", "checklistRun", "maintenance", "safetyForm", "rollCall", "payrollExport"} {
		record := company.Admin.MustSave(entity, getSample(entity).NewPayload(company).With(object{"userId": company.Worker.UserID}))

		assert.Equal(t, company.Admin.UserID, record["userId"], entity)
	}
}

func TestIDFromAnotherCompanyIsTreatedLikeAnUnknownOne(t *testing.T) {
	t.Parallel()
	foreign := newFixture(t)
	f, foreignIDs := addFixture(foreign.Server), map[string]string{}
	for _, row := range entityTable {
		foreignIDs[row.entity+"Id"] = row.saveRecord(foreign).ID()
	}
	for field := range strings.FieldsSeq("userId assigneeId responsibleUserId participantIds.0") {
		foreignIDs[field] = foreign.Worker.UserID
	}
	for field := range strings.FieldsSeq("templateId dailyTemplateId weeklyTemplateId monthlyTemplateId") {
		foreignIDs[field] = foreignIDs["checklistTemplateId"]
	}
	for _, row := range entityTable {
		payload := row.newPayload(f)
		getErrorCode := func(field schemaField, id string) string {
			item := f.Admin.NewItem(row.entity, payload.With(field.wrapValue(id)))
			return f.Admin.Push(item, newDeletion(item))[0].Error.Code
		}
		for _, field := range listWritableFields(row.entity) {
			if foreignID, isReference := foreignIDs[field.path]; isReference {
				assert.Equal(t, getErrorCode(field, uuid.NewString()), getErrorCode(field, foreignID), "%s: %s", row, field.path)
			}
		}
	}
}
