package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

func sendLogin(company *apitest.Company, email, password string) int {
	return company.NewAnonymousClient().SendJSON(http.MethodPost, "/auth/login", object{"email": email, "password": password}).Code
}

func disableWorker(company *apitest.Company) {
	company.Admin.SendJSON(http.MethodPatch, "/users/"+company.Worker.UserID, object{"active": false})
}

func TestLoginIgnoresLetterCaseAndSpacesInTheAddress(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	assert.Equal(t, http.StatusOK, sendLogin(company, " "+strings.ToUpper(company.Worker.Email)+" ", apitest.Password))
}

func TestLoginRefusesWrongCredentials(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	assert.Equal(t, http.StatusUnauthorized, sendLogin(company, company.Worker.Email, "incorrect"))
	assert.Equal(t, http.StatusUnauthorized, sendLogin(company, apitest.NewEmail(), apitest.Password))
}

func TestLoginRefusesADisabledAccount(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	disableWorker(company)

	assert.Equal(t, http.StatusForbidden, sendLogin(company, company.Worker.Email, apitest.Password))
}

func TestTenFailedLogins(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for range 10 {
		sendLogin(company, company.Worker.Email, "incorrect")
	}

	t.Run("throttle the account", func(t *testing.T) {
		assert.Equal(t, http.StatusTooManyRequests, sendLogin(company, company.Worker.Email, apitest.Password))
	})
	t.Run("do not throttle another account", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, sendLogin(company, company.Admin.Email, apitest.Password))
	})
	t.Run("expire after 15 minutes", func(t *testing.T) {
		company.AdvanceClock(15 * time.Minute)
		assert.Equal(t, http.StatusOK, sendLogin(company, company.Worker.Email, apitest.Password))
	})
}
