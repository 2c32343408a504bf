package certificate_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

func TestWorkerPullsOnlyOwnAndMachineCertificates(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	company.AddUser("worker").MustSave("certificate", apitest.NewCertificate())
	expectedRecords := []object{
		company.Worker.MustSave("certificate", apitest.NewCertificate()),
		company.Supervisor.MustSave("certificate", apitest.NewCertificate().With(object{"userId": company.Worker.UserID})),
		company.Supervisor.MustSave("certificate", apitest.NewCertificate().With(object{"machineId": company.AddMachine().ID()})),
	}

	assert.ElementsMatch(t, expectedRecords, company.Worker.PullRecords("certificate"))
}

func TestCardPhotoIsHiddenFromOtherWorkers(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	photoKey := company.Worker.MustUploadMedia("jpg")

	company.Worker.MustSave("certificate", apitest.NewCertificate().With(object{"photoKey": photoKey}))

	assert.Equal(t, http.StatusOK, company.Supervisor.Get("/media/"+photoKey).Code)
	assert.Equal(t, http.StatusNotFound, company.AddUser("worker").Get("/media/"+photoKey).Code)
}

func TestWorkerCannotWriteTheCertificateOfAnotherHolder(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for _, holder := range []object{{"userId": company.Admin.UserID}, {"machineId": company.AddMachine().ID()}} {
		payload := apitest.NewCertificate().With(holder)
		stored := company.Supervisor.MustSave("certificate", payload)
		claimed := stored.With(object{"userId": company.Worker.UserID, "machineId": nil})

		assert.Equal(t, http.StatusForbidden, company.Worker.Save("certificate", payload).Status)
		assert.Equal(t, http.StatusForbidden, company.Worker.Save("certificate", claimed).Status)
		assert.Equal(t, http.StatusForbidden, company.Worker.Delete("certificate", stored).Status)
	}
}

func TestCertificateKeepsItsHolder(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	stored := company.Worker.MustSave("certificate", apitest.NewCertificate())

	saved := company.Supervisor.MustSave("certificate", stored.With(object{"userId": company.Supervisor.UserID}))

	assert.Equal(t, company.Worker.UserID, saved["userId"])
}

func TestInvalidCertificateIsRefusedWithTheField(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	machineID := company.AddMachine().ID()
	for _, testCase := range []struct {
		change        object
		expectedField string
	}{
		{object{"name": " "}, "name"},
		{object{"issuedOn": "2026-02-01", "expiresOn": "2026-01-31"}, "expiresOn"},
		{object{"machineId": machineID, "isInspection": true, "expiresOn": nil}, "expiresOn"},
		{object{"machineId": machineID, "userId": company.Worker.UserID}, "userId"},
		{object{"operatorClasses": []string{"M9"}}, "operatorClasses.0"},
	} {
		result := company.Supervisor.Save("certificate", apitest.NewCertificate().With(testCase.change))

		assert.Equal(t, http.StatusUnprocessableEntity, result.Status)
		assert.Equal(t, testCase.expectedField, result.Error.Field)
	}
}
