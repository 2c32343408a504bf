package importer_test

import (
	"archive/zip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"feltvern.no/server/internal/apitest"
)

// buildWorkbook returns an XLSX file whose second worksheet has a title, a header and one employee.
// The employee's third cell holds value in numberFormat.
func buildWorkbook(t *testing.T, heading string, value any, numberFormat string) string {
	t.Helper()
	workbook := excelize.NewFile()
	_, err := workbook.NewSheet("Ansatte")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Ansatte", "A1", &[]any{"Ansatte 2026"}))
	require.NoError(t, workbook.SetSheetRow("Ansatte", "A3", &[]any{"Navn", "E-post", heading}))
	require.NoError(t, workbook.SetSheetRow("Ansatte", "A5", &[]any{"Åse Bø", "ase@example.com", value}))
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Ansatte", "C5", "C5", styleID))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func previewValues(t *testing.T, admin *apitest.Client, content string) map[string]any {
	t.Helper()
	rows := getReport(admin, "user/preview", content).Rows
	require.Len(t, rows, 1)
	require.Empty(t, rows[0].Errors)
	return rows[0].Values
}

func TestFilesAsPeopleSaveThemGiveTheSameValues(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Navn\tE-post\tTimer\r\nÅse Bø\tase@example.com\t7,5")
	require.NoError(t, err)
	for name, content := range map[string]string{
		"Windows-1252":           "Navn;E-post;Timer per dag\r\n\xc5se B\xf8;ase@example.com;7,5\r\n",
		"byte order mark":        "\ufeff\"Navn\";E-post;Timer per dag\nÅse Bø;ase@example.com;7,5",
		"UTF-16":                 utf16Content,
		"UTF-8 after much ASCII": strings.Repeat("Title ", 500) + "\nNavn;E-post;Timer\nÅse Bø;ase@example.com;7,5",
		"English with commas":    "NAME, E-Mail, Hours per day\nÅse Bø, ase@example.com, \"7,5\"",
		"title and empty rows":   "sep=;\nAnsatte, 2026;;\n;;\n\n;navn;EPOST*;Arbeidstid (t)\n;;;\n;Åse Bø;ase@example.com;7.5;;\n\n",
		"carriage returns":       "Navn;E-post;Timer\rÅse Bø;ase@example.com;7:30\r",
		"first and last name":    "Etternavn;Fornavn;E-post;Timer;Mobil\nBø;Åse;ase@example.com;7,5 t;-",
		"pasted text":            "Navn;E-post;Timer\n A\u030ase\u00a0 Bø\u200b;Åse <ASE@example.com>;7,50",
		"repeated header":        "Navn;E-post;Timer\nÅse Bø;ase@example.com;7,5\nNavn;E-post;Timer",
		"workbook":               buildWorkbook(t, "Timer", 7.5, "General"),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, map[string]any{"name": "Åse Bø", "email": "ase@example.com", "contractHoursPerDay": 7.5}, previewValues(t, admin, content))
		})
	}
}

func TestUTF8IsRecognizedByItsLastCharacter(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Per Bø", previewValues(t, apitest.NewCompany(t).Admin, "Email,Name\nper@example.com,Per Bø")["name"])
}

func TestNumberFormatsOfAWorkbookDoNotChangeValues(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	for _, testCase := range []struct {
		field, numberFormat string
		stored, expected    any
	}{
		{"contractHoursPerDay", "0", 7.5, 7.5},
		{"contractHoursPerDay", "h:mm", 0.3125, 7.5},
		{"birthDate", "m/d/yy", 32905, "1990-02-01"},
		{"birthDate", "000000", 10290, "1990-02-01"},
		{"employeeNumber", "0000", 12, "0012"},
		{"employeeNumber", "#,##0", 1200, "1200"},
		{"hmsCardNumber", "0.00E+00", 4120310, "4120310"},
	} {
		values := previewValues(t, admin, buildWorkbook(t, testCase.field, testCase.stored, testCase.numberFormat))
		assert.Equal(t, testCase.expected, values[testCase.field], testCase.numberFormat)
	}
}

func TestWorkbookRowsKeepTheirNumbers(t *testing.T) {
	t.Parallel()
	report := getReport(apitest.NewCompany(t).Admin, "user/preview", buildWorkbook(t, "Timer", 7.5, "General"))

	assert.Equal(t, []string{"5 created"}, listOutcomes(report))
}

func TestUnknownColumnsAreReported(t *testing.T) {
	t.Parallel()
	report := getReport(apitest.NewCompany(t).Admin, "project/preview", "Nr;Navn;Kunde\n1;Fjøs;Nordli")

	assert.Equal(t, []string{"Kunde"}, report.IgnoredColumns)
}

func TestBirthDateSpellings(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	for _, text := range []string{"01.02.1965", "1.2.65", "010265", "01021965", "19650201", "1965-02-01", "1965-02-01 00:00:00"} {
		assert.Equal(t, "1965-02-01", previewValues(t, admin, "Navn;E-post;Født\nÅse;ase@example.com;"+text)["birthDate"], text)
	}
}

func TestSlashDateIsAcceptedInItsOnlyPossibleOrder(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	for _, text := range []string{"31/01/1965", "1/31/1965"} {
		assert.Equal(t, "1965-01-31", previewValues(t, admin, "Navn;E-post;Født\nÅse;ase@example.com;"+text)["birthDate"], text)
	}
}

func TestEmployeeNumberLosesItsNumberFormat(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	for _, text := range []string{"1\u00a0012", "1,012", "1.012", "1012.0", "1 012,00", "'1012"} {
		assert.Equal(t, "1012", previewValues(t, admin, "Navn;E-post;Ansattnr\nÅse;ase@example.com;"+text)["employeeNumber"], text)
	}
}

func TestProjectNumberKeepsItsPoint(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	for text, expected := range map[string]string{"100.001": "100.001", "100.0": "100.0", "1 001": "1001", "007": "007"} {
		assert.Equal(t, expected, getReport(admin, "project/preview", "Nr;Navn\n"+text+";Fjøs").Rows[0].Values["number"])
	}
}

func TestAmbiguousOrDamagedValuesAreRefused(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	for cells, expectedError := range map[string]string{
		"01/02/1965":  "birthDate:invalid_birth_date",
		"31.02.1965":  "birthDate:invalid_birth_date",
		"01.02.2065":  "birthDate:invalid_birth_date",
		";4,7468E+11": "phone:rounded_number",
		";;0,3125":    "contractHoursPerDay:invalid_hours_per_day",
	} {
		report := getReport(admin, "user/preview", "Navn;E-post;Født;Mobil;Timer\nÅse;ase@example.com;"+cells)
		assert.Equal(t, []string{"2 invalid " + expectedError}, listOutcomes(report))
	}
}

func buildArchive(t *testing.T, unpackedBytes int) string {
	t.Helper()
	var content strings.Builder
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: uint64(unpackedBytes)})
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.String()
}

func TestUnusableFileIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	for _, testCase := range []struct{ expectedCode, content string }{
		{"import_missing_column", ""},
		{"import_missing_column", "Navn;Mobil\nÅse;40000000"},
		{"import_no_rows", "Navn;E-post\n;\n"},
		{"import_too_many_rows", "Navn;E-post\n" + strings.Repeat("Åse;ase@example.com\n", 10_001)},
		{"import_too_many_rows", "Navn;E-post\n" + strings.Repeat("x;", 201)},
		{"import_unreadable", "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00"},
		{"import_unreadable", buildWorkbook(t, "Timer", 7.5, "General")[:500]},
		{"import_too_large", buildArchive(t, 50<<20+1)},
		{"too_large", strings.Repeat("x", 5<<20+1)},
	} {
		assert.Equal(t, testCase.expectedCode, uploadFile(admin, "user", testCase.content).GetErrorCode())
	}
}

func TestHoursFormattedAsAFractionKeepTheirValue(t *testing.T) {
	t.Parallel()
	values := previewValues(t, apitest.NewCompany(t).Admin, buildWorkbook(t, "Timer", 7.5, "# ?/?"))

	assert.Equal(t, 7.5, values["contractHoursPerDay"])
}
