package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
	"feltvern.no/server/internal/config"
	"feltvern.no/server/internal/httpapi"
	"feltvern.no/server/internal/mail/mailtest"
)

// statuses holds the expected status without a token, for a worker, a supervisor,
// an administrator and the administrator of another company.
type statuses [5]int

type routeRow struct {
	path string
	// body is sent as JSON unless it is a string.
	body     any
	expected statuses
}

// buildRouteTable returns a request to each route. Ids and keys in it are those of company.
func buildRouteTable(company *apitest.Company) map[string]routeRow {
	const period = "?from=2026-05-01&to=2026-05-31"
	const projectsFile = "Nr;Navn\n7;Fjøs\n"
	workerID, email, photoKey := company.Worker.UserID, company.Worker.Email, company.Worker.MustUploadMedia("jpg")
	company.Worker.MustSave("certificate", apitest.NewCertificate().With(object{"photoKey": photoKey}))
	newPassword := object{"currentPassword": apitest.Password, "password": apitest.Password}
	emptyPush := object{"deviceId": "phone", "sentAt": company.Now(), "items": []object{}}
	newUser := object{"name": "Kari", "email": apitest.NewEmail(), "role": "worker"}
	return map[string]routeRow{
		"GET /healthz":             {"/healthz", nil, statuses{200, 200, 200, 200, 200}},
		"POST /auth/login":         {"/auth/login", object{"email": email, "password": apitest.Password}, statuses{200, 200, 200, 200, 200}},
		"POST /auth/refresh":       {"/auth/refresh", object{"refreshToken": company.AddUser("worker").RefreshToken}, statuses{200, 200, 200, 200, 200}},
		"POST /auth/logout":        {"/auth/logout", object{"refreshToken": "unknown"}, statuses{204, 204, 204, 204, 204}},
		"POST /auth/password-code": {"/auth/password-code", object{"email": apitest.NewEmail()}, statuses{204, 204, 204, 204, 204}},
		// No token replaces the mailed code.
		"POST /auth/password-reset": {"/auth/password-reset", newPassword.With(object{"email": email, "code": ""}), statuses{422, 422, 422, 422, 422}},
		// The request is not an upgrade. Package realtime tests the token that a socket sends.
		"GET /live": {"/live", nil, statuses{400, 400, 400, 400, 400}},

		"PUT /auth/password":                 {"/auth/password", newPassword, statuses{401, 204, 204, 204, 204}},
		"GET /personal-data":                 {"/personal-data", nil, statuses{401, 200, 200, 200, 200}},
		"GET /sync":                          {"/sync", nil, statuses{401, 200, 200, 200, 200}},
		"POST /sync/push":                    {"/sync/push", emptyPush, statuses{401, 200, 200, 200, 200}},
		"GET /records/:entity":               {"/records/timeEntry" + period, nil, statuses{401, 200, 200, 200, 200}},
		"GET /records/:entity/:id/revisions": {"/records/user/" + workerID + "/revisions", nil, statuses{401, 200, 200, 200, 404}},
		"GET /media/:key":                    {"/media/" + photoKey, nil, statuses{401, 200, 200, 200, 404}},
		// Each company has its own keys, and the worker has taken this one.
		"PUT /media/:key": {"/media/" + company.Worker.MustUploadMedia("pdf"), "%PDF-1.4\n", statuses{401, 200, 409, 409, 200}},

		"POST /imports/:entity/preview": {"/imports/project/preview", projectsFile, statuses{401, 403, 200, 200, 200}},
		"POST /imports/:entity":         {"/imports/project", projectsFile, statuses{401, 403, 200, 200, 200}},
		"POST /users":                   {"/users", newUser, statuses{401, 403, 403, 201, 409}},
		"PATCH /users/:id":              {"/users/" + workerID, object{"phone": "40000000"}, statuses{401, 403, 403, 200, 404}},
		"GET /invitations":              {"/invitations", nil, statuses{401, 403, 403, 200, 200}},
		"POST /invitations":             {"/invitations", object{"userIds": []string{workerID}}, statuses{401, 403, 403, 200, 404}},
		"GET /payroll/export":           {"/payroll/export" + period, nil, statuses{401, 403, 403, 200, 200}},
		"GET /payroll/summary":          {"/payroll/summary" + period, nil, statuses{401, 403, 403, 200, 200}},
		// The key is unused, since only the tests of package datasheet can start its worker process.
		"GET /data-sheets/:key": {"/data-sheets/" + apitest.NewMediaKey("pdf"), nil, statuses{401, 403, 403, 404, 404}},
	}
}

func sendRouteRequest(client *apitest.Client, route string, row routeRow) apitest.Response {
	method, _, _ := strings.Cut(route, " ")
	if content, isFile := row.body.(string); isFile {
		return client.SendRequest(method, row.path, "application/octet-stream", strings.NewReader(content))
	}
	return client.SendJSON(method, row.path, row.body)
}

func TestEveryRouteHasARow(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	router, err := httpapi.NewRouter(company.Settings, company.Services)
	require.NoError(t, err)
	var routes []string
	for _, route := range router.Routes() {
		routes = append(routes, route.Method+" "+route.Path)
	}

	assert.ElementsMatch(t, routes, slices.Collect(maps.Keys(buildRouteTable(company))))
}

func TestEveryRouteReturnsTheExpectedStatusToEachCaller(t *testing.T) {
	t.Parallel()
	company := apitest.NewServer(t, func(settings *config.Server) { settings.SMTP = mailtest.NewInbox(t).Settings }).AddCompany()
	clients := []*apitest.Client{company.NewAnonymousClient(), company.Worker, company.Supervisor, company.Admin, company.AddCompany().Admin}
	for route, row := range buildRouteTable(company) {
		var actual statuses
		for index, client := range clients {
			actual[index] = sendRouteRequest(client, route, row).Code
		}
		assert.Equal(t, row.expected, actual, route)
	}
}

func TestEveryAuthenticatedRouteRefusesADisabledAccount(t *testing.T) {
	t.Parallel()
	company := apitest.NewCompany(t)
	disabledAdmin := company.AddUser("admin")
	company.Admin.SendJSON(http.MethodPatch, "/users/"+disabledAdmin.UserID, object{"active": false})
	for route, row := range buildRouteTable(company) {
		if row.expected[0] == http.StatusUnauthorized {
			assert.Equal(t, "account_disabled", sendRouteRequest(disabledAdmin, route, row).GetErrorCode(), route)
		}
	}
}

func TestRecordsOfOneCompanyChangeNoResponseToAnother(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	routeTable := buildRouteTable(f.Company)
	readBodies := func() map[string]string {
		bodiesByRoute := map[string]string{}
		for route, row := range routeTable {
			if strings.HasPrefix(route, http.MethodGet) {
				bodiesByRoute[route] = f.clients[foreignAdmin].Get(row.path).Body.String()
			}
		}
		return bodiesByRoute
	}
	expected := readBodies()

	f.Admin.MustSave("timeEntry", f.NewTimeEntry("2026-05-05 07:00", 8*time.Hour).With(object{"status": "approved"}))
	for _, row := range entityTable {
		row.saveRecord(f)
	}

	assert.Equal(t, expected, readBodies())
}
