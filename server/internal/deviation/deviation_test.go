package deviation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"feltvern.no/server/internal/apitest"
)

type object = apitest.Object

var (
	reopened   = object{"status": "open"}
	inProgress = object{"status": "inProgress"}
	closed     = object{"status": "closed", "correctiveAction": "Rail replaced"}
)

// fixture is a company in which Worker reports, and two more workers have other relations to the report.
type fixture struct {
	*apitest.Company
	Assignee, Colleague *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	company := apitest.NewCompany(t)
	return fixture{Company: company, Assignee: company.AddUser("worker"), Colleague: company.AddUser("worker")}
}

// reportDeviation saves Worker's report, assigned to Assignee unless fields says otherwise.
func (f fixture) reportDeviation(deviationType string, fields object) object {
	payload := f.NewDeviation(deviationType).With(object{"assigneeId": f.Assignee.UserID})
	return f.Worker.MustSave("deviation", payload.With(fields))
}

func TestTypeAndTitleAreEnough(t *testing.T) {
	company := newFixture(t)

	deviation := company.Worker.MustSave("deviation", object{"type": "hazard", "title": " Ice ", "photoKeys": nil, "closedAt": nil})

	assert.Subset(t, deviation, object{
		"title": "Ice", "status": "open", "userId": company.Worker.UserID, "photoKeys": []any{},
		"createdAt": "2026-06-15T10:00:00Z", "occurredAt": "2026-06-15T10:00:00Z",
	})
}

func TestBlankTitleIsInvalid(t *testing.T) {
	company := newFixture(t)

	assert.Equal(t, "title", company.Worker.Save("deviation", object{"type": "hazard", "title": " \n"}).Error.Field)
}

func TestNumbersRunPerCompany(t *testing.T) {
	company := newFixture(t)
	otherCompany := company.AddCompany()

	first, second := company.reportDeviation("hazard", nil), company.reportDeviation("incident", object{"number": 90})
	other := otherCompany.Worker.MustSave("deviation", otherCompany.NewDeviation("hazard"))

	assert.Equal(t, []any{1.0, 2.0, 1.0}, []any{first["number"], second["number"], other["number"]})
}

func TestTimeOfAnOfflineReportIsKept(t *testing.T) {
	deviation := newFixture(t).reportDeviation("hazard", object{"createdAt": "2026-06-12T08:00:00Z"})

	assert.Subset(t, deviation, object{"createdAt": "2026-06-12T08:00:00Z", "occurredAt": "2026-06-12T08:00:00Z"})
}

func TestFutureTimesAreLimitedToThePresent(t *testing.T) {
	deviation := newFixture(t).reportDeviation("hazard", object{"createdAt": "2030-01-01T00:00:00Z", "occurredAt": "2030-01-01T00:00:00Z"})

	assert.Subset(t, deviation, object{"createdAt": "2026-06-15T10:00:00Z", "occurredAt": "2026-06-15T10:00:00Z"})
}

func TestAssigneeOfAnotherCompanyIsAnUnknownReference(t *testing.T) {
	company := newFixture(t)
	payload := company.NewDeviation("hazard").With(object{"assigneeId": company.AddCompany().Worker.UserID})

	assert.Equal(t, "unknown_reference", company.Worker.Save("deviation", payload).Error.Code)
}

func TestReferenceToAnUnknownRecordIsRefused(t *testing.T) {
	company := newFixture(t)
	for _, field := range []string{"projectId", "machineId", "checklistRunId", "safetyFormId"} {
		payload := company.NewDeviation("hazard").With(object{field: uuid.NewString()})

		assert.Equal(t, "unknown_reference", company.Worker.Save("deviation", payload).Error.Code, field)
	}
}

func TestSourceNeverChanges(t *testing.T) {
	company := newFixture(t)
	deviation := company.reportDeviation("hazard", object{"sourceItemId": "item-1"})

	deviation = company.Worker.MustSave("deviation", deviation.With(object{"sourceItemId": nil}))

	assert.Equal(t, "item-1", deviation["sourceItemId"])
}

func TestClosingRequiresACorrectiveAction(t *testing.T) {
	company := newFixture(t)

	result := company.Supervisor.Save("deviation", company.reportDeviation("hazard", nil).With(object{"status": "closed", "correctiveAction": " "}))

	assert.Equal(t, http.StatusUnprocessableEntity, result.Status)
	assert.Equal(t, "correctiveAction", result.Error.Field)
}

func TestClosingSetsClosedAtOnce(t *testing.T) {
	company := newFixture(t)
	deviation := company.Supervisor.MustSave("deviation", company.reportDeviation("hazard", nil).With(closed))
	company.AdvanceClock(time.Minute)

	deviation = company.Supervisor.MustSave("deviation", deviation.With(object{"closedAt": company.Now()}))

	assert.Equal(t, "2026-06-15T10:00:00Z", deviation["closedAt"])
}

func TestReopeningClearsClosedAt(t *testing.T) {
	company := newFixture(t)
	deviation := company.Supervisor.MustSave("deviation", company.reportDeviation("hazard", nil).With(closed))

	assert.NotContains(t, company.Supervisor.MustSave("deviation", deviation.With(reopened)), "closedAt")
}
