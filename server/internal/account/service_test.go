package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

func createUser(client *apitest.Client, fields object) apitest.Response {
	return client.SendJSON(http.MethodPost, "/users", object{"name": "Kari", "email": apitest.NewEmail(), "role": "worker"}.With(fields))
}

func TestCreateUserAppliesDefaults(t *testing.T) {
	t.Parallel()
	user := createUser(apitest.NewCompany(t).Admin, nil).GetObject()

	assert.Subset(t, user, object{"active": true, "contractHoursPerDay": 7.5, "employeeNumber": "4"})
}

func TestCreateUserTreatsNullAsAbsent(t *testing.T) {
	t.Parallel()
	fields := object{"password": nil, "phone": nil, "employeeNumber": nil, "contractHoursPerDay": nil}

	assert.Subset(t, createUser(apitest.NewCompany(t).Admin, fields).GetObject(), object{"contractHoursPerDay": 7.5, "employeeNumber": "4"})
}

func TestCreateUserNamesTheCauseOfARefusal(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for expectedCode, fields := range map[string]object{
		"email_taken":           {"email": strings.ToUpper(company.AddCompany().Worker.Email)},
		"employee_number_taken": {"employeeNumber": "1"},
		"invalid_email":         {"email": "kari at example.com"},
		"invalid_value":         {"role": "owner"},
		"invalid_birth_date":    {"birthDate": "2030-01-01"},
		"password_too_short":    {"password": "1234567"},
		"password_too_long":     {"password": strings.Repeat("ø", 37)},
	} {
		assert.Equal(t, expectedCode, createUser(company.Admin, fields).GetErrorCode())
	}
}

func TestUpdateUserKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	user := createUser(company.Admin, object{"phone": "40000000", "contractHoursPerDay": 6}).GetObject()

	updated := company.Admin.SendJSON(http.MethodPatch, "/users/"+user.ID(), object{"name": "Kari Berg"}).GetObject()

	assert.Equal(t, user.With(object{"name": "Kari Berg", "version": updated["version"]}), updated)
}

func TestLastAdministratorCannotBeDisabledOrDemoted(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	for _, fields := range []object{{"active": false}, {"role": "worker"}} {
		assert.Equal(t, "last_admin", admin.SendJSON(http.MethodPatch, "/users/"+admin.UserID, fields).GetErrorCode())
	}
}
