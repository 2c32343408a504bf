package payroll_test

import (
	"encoding/csv"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStandardFileHasOnlyApprovedWork(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2026-03-02 07:00", 9*time.Hour, object{"breakMin": 30})
	company.addEntry("2026-03-03 07:00", time.Hour, object{"status": "submitted"})
	company.addEntry("2026-03-04 07:00", time.Hour, object{"status": "draft"})
	company.addEntry("2026-03-05 07:00", time.Hour, object{"kind": "vacation"})
	company.Admin.Delete("timeEntry", company.addEntry("2026-03-06 07:00", time.Hour))
	company.addTrip("2026-03-09")

	assert.Equal(t, "employeeId,date,projectNumber,hours,overtimeHours\n3,2026-03-02,100,8.50,1.00\n", company.exportFile(march))
}

func TestEmptyFormatIsTheStandardOne(t *testing.T) {
	company := newFixture(t)

	assert.Equal(t, company.exportFile(march), company.exportFile(march.With(object{"format": ""})))
}

func TestMinutesAreSummedBeforeRounding(t *testing.T) {
	company := newFixture(t)
	for _, start := range []string{"2026-03-02 07:00", "2026-03-02 08:00", "2026-03-02 09:00", "2026-03-03 07:00", "2026-03-03 08:00"} {
		company.addEntry(start, 20*time.Minute)
	}

	assert.Equal(t, []string{"3,2026-03-02,100,1.00,0.00", "3,2026-03-03,100,0.67,0.00"}, company.exportRows(march))
}

func TestRowsAreSortedByEmployeeDateAndProject(t *testing.T) {
	company := newFixture(t)
	company.Admin.SendJSON(http.MethodPatch, "/users/"+company.Supervisor.UserID, object{"employeeNumber": "10"})
	company.addEntry("2026-03-01 07:00", time.Hour, object{"userId": company.Supervisor.UserID})
	company.addEntry("2026-03-03 07:00", time.Hour)
	company.addEntry("2026-03-02 07:00", 5*time.Hour, object{"projectId": company.addProject("200").ID()})
	company.addEntry("2026-03-02 12:00", 5*time.Hour)

	assert.Equal(t, []string{
		"3,2026-03-02,100,5.00,2.50", "3,2026-03-02,200,5.00,0.00", "3,2026-03-03,100,1.00,0.00", "10,2026-03-01,100,1.00,0.00",
	}, company.exportRows(march))
}

func TestEntryBelongsToThePeriodOfItsStartInOslo(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2027-02-28 23:50", 20*time.Minute)
	company.addEntry("2027-03-01 00:30", time.Hour)

	assert.Equal(t, []string{"3,2027-02-28,100,0.33,0.00"}, company.exportRows(object{"from": "2027-02-01", "to": "2027-02-28"}))
	assert.Equal(t, []string{"3,2027-03-01,100,1.00,0.00"}, company.exportRows(object{"from": "2027-03-01", "to": "2027-03-31"}))
}

func TestExcelFileHasByteOrderMarkSemicolonsAndDecimalCommas(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2026-03-02 07:00", 450*time.Minute, object{"projectId": company.addProject("Ø-12").ID()})

	assert.Equal(t, "\xEF\xBB\xBFemployeeId;date;projectNumber;hours;overtimeHours\r\n3;2026-03-02;Ø-12;7,50;0,00\r\n",
		company.exportFile(march.With(object{"format": "excel"})))
}

func TestProjectNumberStaysOneTextFieldInEveryFormat(t *testing.T) {
	company := newFixture(t)
	company.addWageTypes().addEntry("2026-03-02 07:00", time.Hour)
	project := company.Admin.PullRecord("project", company.ProjectID)
	for number, expectedField := range map[string]string{
		"=1+1": "'=1+1", "+47": "'+47", "-1": "'-1", "@SUM(A1;A2)": "'@SUM(A1;A2)", "A\"1,2;3\n4": "A\"1,2;3\n4",
	} {
		company.Admin.MustSave("project", project.With(object{"number": number}))
		for format, separator := range map[string]rune{"standard": ',', "excel": ';', "tripletex": ';', "poweroffice": ';', "visma": ';'} {
			reader := csv.NewReader(strings.NewReader(company.exportFile(march.With(object{"format": format}))))
			reader.Comma, reader.FieldsPerRecord = separator, -1

			rows, err := reader.ReadAll()

			require.NoError(t, err, format)
			assert.Contains(t, rows[len(rows)-1], expectedField, format)
		}
	}
}

func TestHoursOfADisabledUserOnADeletedProjectAreExported(t *testing.T) {
	company := newFixture(t)
	company.addEntry("2026-03-02 07:00", time.Hour)
	company.Admin.SendJSON(http.MethodPatch, "/users/"+company.Worker.UserID, object{"active": false})
	company.Admin.Delete("project", company.Admin.PullRecord("project", company.ProjectID))

	assert.Equal(t, []string{"3,2026-03-02,100,1.00,0.00"}, company.exportRows(march))
}
