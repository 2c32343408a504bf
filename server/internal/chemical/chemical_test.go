package chemical_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

var acetone = object{"product": "Acetone"}

func TestListsLoseBlankAndRepeatedElements(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	stored := company.Admin.MustSave("chemical", acetone.With(object{
		"hStatements": []string{" H225 ", "", "H225", "H319"}, "pStatements": nil,
	}))

	assert.Equal(t, []any{"H225", "H319"}, stored["hStatements"])
	assert.Equal(t, []any{}, stored["pStatements"])
}

func TestSignalWordIsAcceptedInNorwegianAndEnglish(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	for _, signalWord := range []string{"", "danger", "Warning", "FARE", "Advarsel"} {
		stored := company.Admin.MustSave("chemical", acetone.With(object{"signalWord": signalWord}))

		assert.Equal(t, signalWord, stored["signalWord"])
	}
}

func TestInvalidFieldIsRefusedByName(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	invalidFields := object{
		"product": " ", "signalWord": "Caution", "pictograms": []string{"GHS10"}, "sdsKey": company.Admin.MustUploadMedia("jpg"),
	}
	for field, value := range invalidFields {
		result := company.Admin.Save("chemical", acetone.With(object{field: value}))

		assert.Equal(t, http.StatusUnprocessableEntity, result.Status, field)
		assert.Contains(t, result.Error.Field, field)
	}
}
