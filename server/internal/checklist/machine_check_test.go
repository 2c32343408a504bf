package checklist_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func TestCheckCannotNameAnotherCompanysMachine(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	machine := company.AddCompany().AddMachine()

	result := company.Worker.Save("checklistRun", newSignedRun(company, saveTemplate(company)).With(object{"machineId": machine.ID()}))

	assert.Equal(t, "unknown_reference", result.Error.Code)
}

func TestFirstPullOmitsOnlyOldPassedChecksWithALaterReading(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	run, machineID := newSignedRun(company, saveTemplate(company)), company.AddMachine().ID()
	saveRun := func(ageYears int, fields object) object {
		return company.Worker.MustSave("checklistRun", run.With(fields).With(object{"submittedAt": company.Now().AddDate(-ageYears, 0, 0)}))
	}
	failedAnswers := []object{railsAnswer.With(object{"value": "notOk", "comment": "Loose"})}
	projectRun := saveRun(4, object{"projectId": company.ProjectID})
	failedCheck := saveRun(4, object{"machineId": machineID, "hoursMeter": 100, "answers": failedAnswers})
	saveRun(3, object{"machineId": machineID, "hoursMeter": 200})
	latestCheck := saveRun(2, object{"machineId": machineID, "hoursMeter": 300})

	assert.ElementsMatch(t, []object{projectRun, failedCheck, latestCheck}, company.Worker.PullRecords("checklistRun"))
}
