package machine_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

func newRelease(company *apitest.Company) object {
	return company.NewMaintenance().With(object{"kind": "release", "releasedRunIds": []string{uuid.NewString()}})
}

func TestMaintenanceDefaultsToAServiceByTheCaller(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	saved := company.Worker.MustSave("maintenance", company.NewMaintenance().With(object{"userId": company.Admin.UserID, "cost": nil}))

	assert.Subset(t, saved, object{"kind": "service", "userId": company.Worker.UserID})
}

func TestOnlyTheAuthorChangesMaintenance(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	saved := company.Worker.MustSave("maintenance", company.NewMaintenance())

	assert.Equal(t, http.StatusForbidden, company.Supervisor.Save("maintenance", saved).Status)
	assert.Equal(t, http.StatusForbidden, company.Supervisor.Delete("maintenance", saved).Status)
}

func TestInvalidMaintenanceIsRefusedWithTheField(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for expectedField, change := range map[string]object{
		"description":      {"description": " "},
		"hoursAt":          {"hoursAt": -1},
		"cost":             {"cost": -1},
		"nextServiceHours": {"hoursAt": 4000, "nextServiceHours": 500},
		"nextServiceOn":    {"date": "2026-06-01", "nextServiceOn": "2026-06-01"},
		"releasedRunIds":   {"kind": "release"},
	} {
		result := company.Supervisor.Save("maintenance", company.NewMaintenance().With(change))

		assert.Equal(t, http.StatusUnprocessableEntity, result.Status)
		assert.Equal(t, expectedField, result.Error.Field)
	}
}

func TestWorkerCannotReleaseAMachine(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	assert.Equal(t, http.StatusForbidden, company.Worker.Save("maintenance", newRelease(company)).Status)
}

func TestRepairReleasesNoRun(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	saved := company.Worker.MustSave("maintenance", newRelease(company).With(object{"kind": "repair"}))

	assert.NotContains(t, saved, "releasedRunIds")
}

func TestReleaseIsImmutable(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	release := company.Supervisor.MustSave("maintenance", newRelease(company))

	assert.Equal(t, http.StatusConflict, company.Supervisor.Save("maintenance", release).Status)
	assert.Equal(t, http.StatusConflict, company.Supervisor.Delete("maintenance", release).Status)
}
