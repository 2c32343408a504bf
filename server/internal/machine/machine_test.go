package machine_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

func TestWorkerChangesOnlyTheResponsibleEmployee(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	machine := company.AddMachine()

	saved := company.Worker.MustSave("machine", machine.With(object{
		"responsibleUserId": company.Worker.UserID, "name": "Mine", "hoursMeter": 1, "status": "archived",
	}))

	assert.Equal(t, machine.With(object{"responsibleUserId": company.Worker.UserID, "version": saved["version"]}), saved)
}

func TestWorkerCannotCreateDeleteOrRestoreAMachine(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	deletedMachine := company.AddMachine()
	company.Supervisor.Delete("machine", deletedMachine)

	assert.Equal(t, http.StatusForbidden, company.Worker.Save("machine", object{"name": "Dumper"}).Status)
	assert.Equal(t, http.StatusForbidden, company.Worker.Delete("machine", company.AddMachine()).Status)
	assert.Equal(t, http.StatusForbidden, company.Worker.Save("machine", deletedMachine).Status)
}

func TestResponsibleEmployeeOfAnotherCompanyIsRefused(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	result := company.Worker.Save("machine", company.AddMachine().With(object{"responsibleUserId": company.AddCompany().Worker.UserID}))

	assert.Equal(t, "unknown_reference", result.Error.Code)
}

func TestEditKeepsTheTimeOfAnUnchangedReading(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	machine := company.AddMachine()
	company.AdvanceClock(time.Minute)

	saved := company.Supervisor.MustSave("machine", machine.With(object{"name": "Renamed"}))

	assert.Equal(t, "2026-06-15T10:00:00Z", saved["hoursMeterAt"])
}

func TestChangedReadingIsDatedAtTheWrite(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	machine := company.AddMachine()
	company.AdvanceClock(time.Minute)

	saved := company.Supervisor.MustSave("machine", machine.With(object{"hoursMeter": 12}))

	assert.Equal(t, "2026-06-15T10:01:00Z", saved["hoursMeterAt"])
}

func TestReadingIsNeverDatedInTheFuture(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	saved := company.Supervisor.MustSave("machine", object{"name": "Dumper", "hoursMeter": 12, "hoursMeterAt": "2030-01-01T00:00:00Z"})

	assert.Equal(t, "2026-06-15T10:00:00Z", saved["hoursMeterAt"])
}

func TestTemplateMustHaveTheKindOfItsCheck(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	template := company.Supervisor.MustSave("checklistTemplate", apitest.NewChecklistTemplate().With(object{"kind": "machineWeekly"}))

	weeklyResult := company.Supervisor.Save("machine", object{"name": "Dumper", "weeklyTemplateId": template.ID()})
	dailyResult := company.Supervisor.Save("machine", object{"name": "Dumper", "dailyTemplateId": template.ID()})

	assert.Equal(t, http.StatusOK, weeklyResult.Status)
	assert.Equal(t, "dailyTemplateId", dailyResult.Error.Field)
}
