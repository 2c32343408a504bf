package datasheet_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"codeberg.org/go-pdf/fpdf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/datasheet"
)

// printPDF sets text in Courier. Like many data sheets, the PDF is encrypted even if userPassword is empty.
func printPDF(t *testing.T, text, userPassword string) []byte {
	t.Helper()
	document := fpdf.New("P", "pt", "A4", "")
	document.SetProtection(fpdf.CnProtectPrint, userPassword, "owner")
	document.SetFont("Courier", "", 10)
	encodeText := document.UnicodeTranslatorFromDescriptor("")
	for pageText := range strings.SplitSeq(text, "\n---\n") {
		document.AddPage()
		for index, row := range strings.Split(pageText, "\n") {
			document.Text(20, float64(40+12*index), encodeText(row))
		}
	}
	var content bytes.Buffer
	require.NoError(t, document.Output(&content))
	return content.Bytes()
}

func readDataSheet(t *testing.T, client *apitest.Client, content []byte) apitest.Response {
	t.Helper()
	key := apitest.NewMediaKey("pdf")
	require.Equal(t, http.StatusOK, client.PutMedia(key, content).Code)
	return client.Get("/data-sheets/" + key)
}

func TestAdministratorReadsTheLabelOfAnUploadedSheet(t *testing.T) {
	t.Parallel()
	content := printPDF(t, datasheet.ReadFixture(t, "trailing_codes"), "")

	response := readDataSheet(t, apitest.NewCompany(t).Admin, content)

	assert.JSONEq(t, `{
		"product": "Fjøsvask Sterk", "supplier": "Gårdshygiene AS", "revisedOn": "2025-05-03",
		"signalWord": "danger", "pictograms": ["GHS05"],
		"hStatements": ["H290 Tærer på metall.", "H314 Etser hud og øyne.", "EUH031 Avgir giftig gass sammen med syre."],
		"pStatements": [
			"P280 Ta på hansker og visir.",
			"P305+P351+P338 SPRUT I ØYNENE: Hold øyet åpent under rennende vann i lang tid. Ta ut linser underveis."
		]
	}`, response.Body.String())
}

func TestUnreadableFileIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	sheet := datasheet.ReadFixture(t, "unclassified")
	cases := map[string]struct {
		content      []byte
		expectedCode string
	}{
		"password":               {printPDF(t, sheet, "secret"), "data_sheet_encrypted"},
		"truncated":              {printPDF(t, sheet, "")[:200], "data_sheet_unreadable"},
		"no text within 8 pages": {printPDF(t, strings.Repeat("\n---\n", 8)+sheet, ""), "data_sheet_scanned"},
		"section 2 past page 8":  {printPDF(t, strings.Repeat("\n---\n", 7)+datasheet.ReadFixture(t, "trailing_codes"), ""), "data_sheet_too_complex"},
		"too many characters":    {printPDF(t, strings.Repeat(strings.Repeat("word ", 100)+"\n", 50), ""), "data_sheet_too_complex"},
	}
	for name, testCase := range cases {
		response := readDataSheet(t, company.Admin, testCase.content)

		assert.Equal(t, http.StatusUnprocessableEntity, response.Code, name)
		assert.Equal(t, testCase.expectedCode, response.GetErrorCode(), name)
	}
}

func TestSheetOfAnotherCompanyIsNotFound(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	key := company.Admin.MustUploadMedia("pdf")

	assert.Equal(t, http.StatusNotFound, company.AddCompany().Admin.Get("/data-sheets/"+key).Code)
}
