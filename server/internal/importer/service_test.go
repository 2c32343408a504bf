package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/importer"
)

const employeesFile = "Navn;E-post;Ansattnr;Timer per dag\nÅse Bråten;ase@example.com;Ø-12;7,5\nPer Holm;per@example.com;;6\n"

func uploadFile(client *apitest.Client, path, content string) apitest.Response {
	return client.SendRequest(http.MethodPost, "/imports/"+path, "application/octet-stream", strings.NewReader(content))
}

func getReport(client *apitest.Client, path, content string) (report importer.Report) {
	uploadFile(client, path, content).DecodeJSON(&report)
	return report
}

// listOutcomes returns "<row number> <outcome>" for each row, followed by "<field>:<code>" for each error.
func listOutcomes(report importer.Report) (outcomes []string) {
	for _, row := range report.Rows {
		outcome := fmt.Sprintf("%d %s", row.RowNumber, row.Outcome)
		for _, refusal := range row.Errors {
			outcome += fmt.Sprintf(" %s:%s", refusal.Field, refusal.Code)
		}
		outcomes = append(outcomes, outcome)
	}
	return outcomes
}

func findUser(company *apitest.Company, email string) apitest.Object {
	for _, user := range company.Admin.PullRecords("user") {
		if user["email"] == email {
			return user
		}
	}
	return nil
}

func TestTradeIsImportedAsTheWorkerRole(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	uploadFile(company.Admin, "user", "Navn;E-post;Rolle\nJan;jan@example.com;Maskinfører")

	assert.Equal(t, "worker", findUser(company, "jan@example.com")["role"])
}

func TestPreviewChangesNothing(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	cursor := admin.Pull("").Cursor

	report := getReport(admin, "user/preview", employeesFile)

	assert.Equal(t, []string{"2 created", "3 created"}, listOutcomes(report))
	assert.Empty(t, admin.Pull(cursor).Changes)
}

func TestImportCreatesUsersWithDefaults(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	uploadFile(company.Admin, "user", employeesFile)

	user := findUser(company, "per@example.com")
	assert.Subset(t, user, apitest.Object{"name": "Per Holm", "role": "worker", "active": true, "employeeNumber": "4", "contractHoursPerDay": 6.0})
}

func TestImportedUserHasATimeBank(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	uploadFile(company.Admin, "user", employeesFile)

	assert.NotNil(t, company.Admin.PullRecord("timeBank", findUser(company, "per@example.com").ID()))
}

func TestImportingTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin
	uploadFile(admin, "user", employeesFile)
	cursor := admin.Pull("").Cursor

	report := getReport(admin, "user", employeesFile)

	assert.Equal(t, []string{"2 unchanged", "3 unchanged"}, listOutcomes(report))
	assert.Empty(t, admin.Pull(cursor).Changes)
}

func TestImportUpdatesOnlyTheFilledCellsOfAKnownUser(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	report := getReport(company.Admin, "user", "Navn;E-post;Rolle\nOla Haugen;"+strings.ToUpper(company.Supervisor.Email)+";\n")

	assert.Equal(t, map[string]any{"name": "supervisor"}, report.Rows[0].PreviousValues)
	assert.Subset(t, findUser(company, company.Supervisor.Email), apitest.Object{"name": "Ola Haugen", "role": "supervisor"})
}

func TestImportMatchesAProjectNumberInAnyLetterCase(t *testing.T) {
	t.Parallel()
	supervisor := apitest.NewCompany(t).Supervisor
	uploadFile(supervisor, "project", "Prosjektnr;Prosjektnavn\nP-7;Fjøs\n")

	report := getReport(supervisor, "project", "Number,Name,Status\np-7,Fjøs,Ferdig\n")

	assert.Equal(t, []string{"2 updated"}, listOutcomes(report))
	assert.Len(t, supervisor.PullRecords("project"), 2)
}

func TestImportNamesEachInvalidRowAndStoresTheOthers(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	report := getReport(company.Admin, "user", strings.Join([]string{
		"Navn;E-post;Rolle;Ansattnr;Timer per dag",
		"Valid;valid@example.com",
		";nameless@example.com",
		"Two errors;no address;Sjef",
		"Again;VALID@example.com",
		"Weekly;weekly@example.com;;;37,5",
		"Taken number;number@example.com;;2",
		"Other company;" + company.AddCompany().Worker.Email,
		"Last administrator;" + company.Admin.Email + ";Arbeider",
		"Shifted;shifted@example.com;;;7;5",
		`Stray "quote;quote@example.com`,
	}, "\n"))

	assert.Equal(t, []string{
		"2 created",
		"3 invalid name:empty_cell",
		"4 invalid email:invalid_email role:unknown_role",
		"5 invalid email:duplicate_row",
		"6 invalid contractHoursPerDay:invalid_hours_per_day",
		"7 invalid employeeNumber:employee_number_taken",
		"8 invalid email:email_taken",
		"9 invalid role:last_admin",
		"10 invalid :extra_cells",
		"11 invalid :misplaced_quote",
	}, listOutcomes(report))
	assert.Len(t, company.Admin.PullRecords("user"), 4)
}

func TestImportReportsEveryRowAfterAnUnclosedQuote(t *testing.T) {
	t.Parallel()
	report := getReport(apitest.NewCompany(t).Admin, "project/preview", "Nr;Navn\n1;\"Fjøs\n2;Kai\n")

	assert.Equal(t, []string{"2 invalid :misplaced_quote", "3 invalid :misplaced_quote"}, listOutcomes(report))
}

func TestImportAssignsNoEmployeeNumberThatALaterRowHolds(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	uploadFile(company.Admin, "user", "Navn;E-post;Ansattnr\nA;a@example.com;\nB;b@example.com;4\n")

	assert.Equal(t, "5", findUser(company, "a@example.com")["employeeNumber"])
	assert.Equal(t, "4", findUser(company, "b@example.com")["employeeNumber"])
}

func TestImportReusesAnEmployeeNumberThatALaterRowFrees(t *testing.T) {
	t.Parallel()
	admin := apitest.NewCompany(t).Admin

	report := getReport(admin, "user", "Navn;E-post;Ansattnr\nFounder;founder@example.com;1\nadmin;"+admin.Email+";9\n")

	assert.Equal(t, []string{"2 created", "3 updated"}, listOutcomes(report))
}

func TestImportRequiresTheRoleThatWritesTheEntity(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)

	assert.Equal(t, http.StatusForbidden, uploadFile(company.Supervisor, "user/preview", employeesFile).Code)
	assert.Equal(t, http.StatusForbidden, uploadFile(company.Worker, "project", "Nr;Navn\n1;Fjøs\n").Code)
}
