package safetyform_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

func TestFormPushedWithItsSignaturesCreatesSignatureRecords(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	inline := object{"userId": company.Worker.UserID, "key": company.Worker.MustUploadMedia("png")}

	form := company.Worker.MustSave(formEntity,
		company.NewSafetyForm(company.Worker).With(object{"signatures": []object{inline}, "status": "final"}))

	signatures := company.Worker.PullRecords(signatureEntity)
	require.Len(t, signatures, 1)
	assert.Subset(t, signatures[0], inline.With(object{"safetyFormId": form.ID(), "contentRevisionId": form["contentRevisionId"]}))
}

func TestInlineSignatureCannotReferenceAnUnreadableFile(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	inline := object{"userId": company.Worker.UserID, "key": company.Admin.MustUploadMedia("png")}

	result := company.Worker.Save(formEntity, company.NewSafetyForm(company.Worker).With(object{"signatures": []object{inline}}))

	assert.Equal(t, "unknown_media", result.Error.Code)
}

func TestOmittingAnInlineSignatureKeepsIt(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	form := company.Worker.MustSave(formEntity, createSignedForm(company).With(object{"signatures": []object{}}))

	assert.Len(t, form["signatures"], 1)
}

func TestInlineSignatureOfASupersededWriteIsKept(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	form := company.Worker.MustSave(formEntity, company.NewSafetyForm(company.Worker))
	company.Supervisor.MustSave(formEntity, form)
	inline := object{"userId": company.Worker.UserID, "key": company.Worker.MustUploadMedia("png")}
	item := company.Worker.NewItem(formEntity, form.With(object{"signatures": []object{inline}}))

	result := company.Worker.Push(item.With(object{"modifiedAt": company.Now().Add(-time.Hour)}))[0]

	assert.True(t, result.Superseded)
	assert.Len(t, result.Record["signatures"], 1)
}
