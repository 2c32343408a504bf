package personaldata_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func TestAdministratorExportsNothingOfAnEmployee(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	owner := object{"userId": company.Worker.UserID}
	company.Admin.MustSave("timeEntry", company.NewTimeEntry("2026-05-04 07:00", time.Hour).With(owner).With(object{"status": "submitted"}))
	company.Admin.MustSave("certificate", apitest.NewCertificate().With(owner).With(object{"photoKey": company.Admin.MustUploadMedia("jpg")}))
	company.Admin.MustSave("checkIn", owner.With(object{"siteId": company.AddSite().ID(), "inAt": company.Now(), "method": "manual"}))

	exported := downloadExport(t, company.Admin)

	assert.NotContains(t, exported.text, company.Worker.UserID)
	assert.Empty(t, exported.mediaPaths)
}

func TestFormIsExportedWithoutOtherParticipants(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	colleague := company.AddUser("worker")
	form := company.Supervisor.MustSave("safetyForm", company.NewSafetyForm(company.Worker, colleague).With(object{
		"externalParticipants": []object{{"id": uuid.NewString(), "name": "Per Holm", "employer": "Holm AS"}},
	}))
	colleague.MustSave("safetyFormSignature", colleague.NewSignature(form))
	signature := company.Worker.MustSave("safetyFormSignature", company.Worker.NewSignature(form))

	exported := downloadExport(t, company.Worker)

	assert.Equal(t, form.ID(), exported.getOnlyRecord(t, "safetyForm").Record.ID())
	assert.NotContains(t, exported.text, colleague.UserID)
	assert.NotContains(t, exported.text, "Per Holm")
	assert.Equal(t, []string{"media/" + signature["key"].(string)}, exported.mediaPaths)
}

func TestRollCallIsExportedWithOnlyTheUsersLine(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	ownLine := map[string]any{"id": company.Worker.UserID, "name": "worker"}
	company.Supervisor.MustSave("rollCall", company.NewRollCall().With(object{
		"note": "Per Holm saw a doctor", "people": []object{ownLine, {"id": uuid.NewString(), "name": "Per Holm"}},
	}))

	exported := downloadExport(t, company.Worker)

	assert.Equal(t, []any{ownLine}, exported.getOnlyRecord(t, "rollCall").Record["people"])
	assert.NotContains(t, exported.text, "Per Holm")
}

func addIncident(company *apitest.Company) object {
	return company.Worker.MustSave("deviation", company.NewDeviation("incident").With(object{
		"title": "Fall from a ladder", "injury": "minor", "injuryDetails": "Sprained wrist", "assigneeId": company.Supervisor.UserID,
	}))
}

func TestReportedIncidentIsExportedWithoutTheInjury(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	addIncident(company)

	exported := downloadExport(t, company.Worker)

	assert.Equal(t, "Fall from a ladder", exported.getOnlyRecord(t, "deviation").Record["title"])
	assert.NotContains(t, exported.text, "Sprained wrist")
}

func TestAssignedDeviationIsExportedWithoutTheReport(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	incident := addIncident(company)

	exported := downloadExport(t, company.Supervisor)

	assert.Equal(t, incident.ID(), exported.getOnlyRecord(t, "assignedDeviation").Record.ID())
	assert.NotRegexp(t, "ladder|wrist", exported.text)
}

func TestCommentOnAnIncidentIsExportedOnlyForItsReporter(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	comment := object{"deviationId": addIncident(company).ID(), "kind": "comment", "text": "Back on Monday"}
	company.Worker.MustSave("deviationEvent", comment)
	company.Supervisor.MustSave("deviationEvent", comment)

	assert.Contains(t, downloadExport(t, company.Worker).text, "Back on Monday")
	assert.NotContains(t, downloadExport(t, company.Supervisor).text, "Back on Monday")
}
