package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

var changedPassword = "changed " + apitest.Password

func changePassword(client *apitest.Client, currentPassword string) apitest.Response {
	return client.SendJSON(http.MethodPut, "/auth/password", apitest.Object{"currentPassword": currentPassword, "password": changedPassword})
}

func TestChangePasswordStoresTheNewOne(t *testing.T) {
	t.Parallel()
	worker := apitest.NewCompany(t).Worker

	changePassword(worker, apitest.Password)

	response := worker.SendJSON(http.MethodPost, "/auth/login", apitest.Object{"email": worker.Email, "password": changedPassword})
	assert.Equal(t, http.StatusOK, response.Code)
}

func TestChangePasswordEndsOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	otherPhone := company.LogIn(company.Worker.Email)

	changePassword(company.Worker, apitest.Password)

	assert.Equal(t, http.StatusOK, company.Worker.Get("/sync").Code)
	assert.Equal(t, http.StatusUnauthorized, otherPhone.Get("/sync").Code)
}

func TestChangePasswordLimitsGuessesOfTheCurrentOne(t *testing.T) {
	t.Parallel()
	worker := apitest.NewCompany(t).Worker

	for range 10 {
		assert.Equal(t, "incorrect_password", changePassword(worker, "incorrect").GetErrorCode())
	}

	assert.Equal(t, "too_many_attempts", changePassword(worker, apitest.Password).GetErrorCode())
}
