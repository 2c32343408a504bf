package importer_test

import (
	"archive/zip"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

const worksheetHeader = `<row r="1"><c t="str"><v>Navn</v></c><c t="str"><v>E-post</v></c><c t="str"><v>Født</v></c><c t="str"><v>Timer</v></c></row>`

// buildWorkbookWithRows returns a workbook whose sheet has the XML elements in rows. Its style 1 is numberFormat.
func buildWorkbookWithRows(t *testing.T, rows, numberFormat string) string {
	t.Helper()
	const worksheetPath = "xl/worksheets/sheet1.xml"
	template := buildWorkbook(t, "Timer", 7.5, numberFormat)
	source, err := zip.NewReader(strings.NewReader(template), int64(len(template)))
	require.NoError(t, err)
	var content strings.Builder
	archive := zip.NewWriter(&content)
	for _, file := range source.File {
		if file.Name != worksheetPath {
			require.NoError(t, archive.Copy(file))
		}
	}
	worksheet, err := archive.Create(worksheetPath)
	require.NoError(t, err)
	_, err = io.WriteString(worksheet, "<worksheet><sheetData>"+rows+"</sheetData></worksheet>")
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.String()
}

func assertPreviewEqualsImport(t *testing.T, company *apitest.Company, entity, content string) {
	t.Helper()
	admin := company.Admin.ForServer(company.ForTest(t))
	preview := uploadFile(admin, entity+"/preview", content)
	require.Less(t, preview.Code, http.StatusInternalServerError)
	assert.JSONEq(t, preview.Body.String(), uploadFile(admin, entity, content).Body.String())
}

func FuzzImportCSV(f *testing.F) {
	for _, content := range []string{
		employeesFile,
		"Navn,E-post,Ansattnr\nA,a@example.com,70\nB,b@example.com,70\nC,c@example.com,1\nD,d@example.com,\"=\"\"\"\"\"\n",
		"Navn;E-post;Rolle;Aktiv\nA;founder@example.com;Arbeider\nB;taken@example.com\n",
		"Navn;E-post;Ansattnr;Født\nA;\"\"\"a b\"\"@example.com\"\nB;long@example.com;" + strings.Repeat("9", 51) + ";010190\n",
		"Nr|Navn|Status\n1|Fjøs|Ferdig\n1.0|\"Kai\n",
		"\xff\xfeN\x00r\x00\t\x00N\x00a\x00v\x00n\x00\n\x001\x00\t\x00\x00\xd8",
		"PK\x03\x04",
	} {
		f.Add(content)
	}
	company := apitest.NewCompany(f)
	for email, admin := range map[string]*apitest.Client{"founder@example.com": company.Admin, "taken@example.com": company.AddCompany().Admin} {
		admin.SendJSON(http.MethodPatch, "/users/"+admin.UserID, apitest.Object{"email": email})
	}
	f.Fuzz(func(t *testing.T, content string) {
		assertPreviewEqualsImport(t, company, "user", content)
		assertPreviewEqualsImport(t, company, "project", content)
	})
}

func FuzzImportWorkbook(f *testing.F) {
	const employee = `<row r="2"><c t="str"><v>Åse_x0000_</v></c><c t="inlineStr"><is><t>ase@example.com</t></is></c>`
	f.Add(employee+`<c s="1"><v>32904</v></c><c><v>7.5</v></c></row>`, "dd.mm.yyyy")
	f.Add(employee+`<c s="1"><v>1e308</v></c><c s="1"><v>NaN</v></c></row>`, "[h]:mm")
	f.Add(employee+`<c s="1"><v>-Inf</v></c><c s="1"><v>0.3</v></c></row>`, `# ?/?;0.0E+00;"x"@`)
	f.Add(employee+`<c s="1"><v>Inf</v></c><c s="1"><v>NaN</v></c></row>`, "# ?/?")
	f.Add(`<row r="2"><c t="s"><v>-1</v></c><c t="s"><v>99</v></c><c s="-1"><v>1</v></c><c s="99"><v>1</v></c></row>`, "0")
	f.Add(`<row r="-1"><c r="A0"/></row><row r="1048577"><c r="XFE3"><v>1</v></c></row>`, "0")
	company := apitest.NewCompany(f)
	f.Fuzz(func(t *testing.T, rows, numberFormat string) {
		if numberFormat == "" {
			t.Skip("a workbook cannot hold an empty numberFormat")
		}
		assertPreviewEqualsImport(t, company, "user", buildWorkbookWithRows(t, worksheetHeader+rows, numberFormat))
	})
}
