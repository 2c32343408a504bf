package payroll_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

// March 2026 ends on a Tuesday, so it shares a week with April.
var (
	march      = object{"from": "2026-03-01", "to": "2026-03-31"}
	april      = object{"from": "2026-04-01", "to": "2026-04-30"}
	wageFormat = object{"format": "poweroffice"}
	unexported = object{"scope": "unexported"}
	marchWages = march.With(wageFormat)
	aprilWages = april.With(wageFormat)
)

// fixture is a company whose worker has employee number 3, and whose project has number 100.
type fixture struct {
	*apitest.Company
	t testing.TB
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	return fixture{apitest.NewCompany(t), t}
}

// addWageTypes gives each kind its own name as number, which keeps the expected rows readable.
func (f fixture) addWageTypes() fixture {
	var items []object
	for kind := range strings.FieldsSeq(`ordinaryHours overtimeSupplement timeOff bankPayout vacation sickLeave
		mileage passenger trailer forestRoad dayTrip6to12h dayTripOver12h hotel withoutCooking withCooking`) {
		items = append(items, f.Admin.NewItem("wageType", object{"kind": kind, "number": kind}))
	}
	f.Admin.Push(items...)
	return f
}

// saveApproved stores an approved record of the worker, with changes applied last.
func (f fixture) saveApproved(entity string, record object, changes ...object) object {
	record = record.With(object{"userId": f.Worker.UserID, "status": "approved"})
	for _, change := range changes {
		record = record.With(change)
	}
	return f.Admin.MustSave(entity, record)
}

func (f fixture) addEntry(start string, duration time.Duration, changes ...object) object {
	return f.saveApproved("timeEntry", f.NewTimeEntry(start, duration), changes...)
}

func (f fixture) addTrip(date string, changes ...object) object {
	return f.saveApproved("trip", apitest.NewTrip(date), changes...)
}

func (f fixture) addAdjustment(kind, date string, amountMin int) {
	f.Admin.MustSave("timeBankAdjustment", object{"userId": f.Worker.UserID, "kind": kind, "date": date, "amountMin": amountMin, "reason": "Agreed"})
}

func (f fixture) addProject(number string) object {
	return f.Admin.MustSave("project", object{"number": number, "name": "School", "status": "active"})
}

func encodeQuery(request object) string {
	query := url.Values{}
	for name, value := range request {
		query.Set(name, fmt.Sprint(value))
	}
	return "?" + query.Encode()
}

func (f fixture) exportFile(request object) string {
	response := f.Admin.Get("/payroll/export" + encodeQuery(request))
	require.Equal(f.t, http.StatusOK, response.Code, response.Body.String())
	return response.Body.String()
}

// exportRows returns the rows of a standard or poweroffice file, without the header.
func (f fixture) exportRows(request object) []string {
	rows := strings.Fields(f.exportFile(request))
	if request["format"] == "poweroffice" {
		return rows[2:]
	}
	return rows[1:]
}

type summary struct {
	DataVersion, RowCount                     int
	Totals, SkippedPeriod                     object
	Employees, Unapproved, OverlappingExports []object
	MissingWageKinds                          []string
	ChangedPeriods                            []struct {
		Period  object
		Changes []struct {
			RecordID   string
			Difference object
		}
	}
}

func (f fixture) getSummary(request object) (result summary) {
	response := f.Admin.Get("/payroll/summary" + encodeQuery(request))
	require.Equal(f.t, http.StatusOK, response.Code, response.Body.String())
	response.DecodeJSON(&result)
	return result
}

func (f fixture) recordExport(request object) object {
	return f.Admin.MustSave("payrollExport", request)
}
