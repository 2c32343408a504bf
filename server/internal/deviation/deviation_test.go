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

// crew is a company in which Worker reports, and two more workers have other relations to the report.
type crew struct {
	*apitest.Company
	Assignee, Colleague *apitest.Client
}

func newCrew(t *testing.T) crew {
	t.Parallel()
	company := apitest.NewCompany(t)
	return crew{Company: company, Assignee: company.AddUser("worker"), Colleague: company.AddUser("worker")}
}

// reportDeviation saves Worker's report, assigned to Assignee unless fields says otherwise.
func (c crew) reportDeviation(deviationType string, fields object) object {
	payload := c.NewDeviation(deviationType).With(object{"assigneeId": c.Assignee.UserID})
	return c.Worker.MustSave("deviation", payload.With(fields))
}

func TestTypeAndTitleAreEnough(t *testing.T) {
	crew := newCrew(t)

	deviation := crew.Worker.MustSave("deviation", object{"type": "hazard", "title": " Ice ", "photoKeys": nil, "closedAt": nil})

	assert.Subset(t, deviation, object{
		"title": "Ice", "status": "open", "userId": crew.Worker.UserID, "photoKeys": []any{},
		"createdAt": "2026-06-15T10:00:00Z", "occurredAt": "2026-06-15T10:00:00Z",
	})
}

func TestBlankTitleIsInvalid(t *testing.T) {
	crew := newCrew(t)

	assert.Equal(t, "title", crew.Worker.Save("deviation", object{"type": "hazard", "title": " \n"}).Error.Field)
}

func TestNumbersRunPerCompany(t *testing.T) {
	crew := newCrew(t)
	otherCompany := crew.AddCompany()

	first, second := crew.reportDeviation("hazard", nil), crew.reportDeviation("incident", object{"number": 90})
	other := otherCompany.Worker.MustSave("deviation", otherCompany.NewDeviation("hazard"))

	assert.Equal(t, []any{1.0, 2.0, 1.0}, []any{first["number"], second["number"], other["number"]})
}

func TestTimeOfAnOfflineReportIsKept(t *testing.T) {
	deviation := newCrew(t).reportDeviation("hazard", object{"createdAt": "2026-06-12T08:00:00Z"})

	assert.Subset(t, deviation, object{"createdAt": "2026-06-12T08:00:00Z", "occurredAt": "2026-06-12T08:00:00Z"})
}

func TestFutureTimesAreLimitedToThePresent(t *testing.T) {
	deviation := newCrew(t).reportDeviation("hazard", object{"createdAt": "2030-01-01T00:00:00Z", "occurredAt": "2030-01-01T00:00:00Z"})

	assert.Subset(t, deviation, object{"createdAt": "2026-06-15T10:00:00Z", "occurredAt": "2026-06-15T10:00:00Z"})
}

func TestAssigneeOfAnotherCompanyIsAnUnknownReference(t *testing.T) {
	crew := newCrew(t)
	payload := crew.NewDeviation("hazard").With(object{"assigneeId": crew.AddCompany().Worker.UserID})

	assert.Equal(t, "unknown_reference", crew.Worker.Save("deviation", payload).Error.Code)
}

func TestReferenceToAnUnknownRecordIsRefused(t *testing.T) {
	crew := newCrew(t)
	for _, field := range []string{"projectId", "machineId", "checklistRunId", "safetyFormId"} {
		payload := crew.NewDeviation("hazard").With(object{field: uuid.NewString()})

		assert.Equal(t, "unknown_reference", crew.Worker.Save("deviation", payload).Error.Code, field)
	}
}

func TestSourceNeverChanges(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.reportDeviation("hazard", object{"sourceItemId": "item-1"})

	deviation = crew.Worker.MustSave("deviation", deviation.With(object{"sourceItemId": nil}))

	assert.Equal(t, "item-1", deviation["sourceItemId"])
}

func TestClosingRequiresACorrectiveAction(t *testing.T) {
	crew := newCrew(t)

	result := crew.Supervisor.Save("deviation", crew.reportDeviation("hazard", nil).With(object{"status": "closed", "correctiveAction": " "}))

	assert.Equal(t, http.StatusUnprocessableEntity, result.Status)
	assert.Equal(t, "correctiveAction", result.Error.Field)
}

func TestClosingSetsClosedAtOnce(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.Supervisor.MustSave("deviation", crew.reportDeviation("hazard", nil).With(closed))
	crew.AdvanceClock(time.Minute)

	deviation = crew.Supervisor.MustSave("deviation", deviation.With(object{"closedAt": crew.Now()}))

	assert.Equal(t, "2026-06-15T10:00:00Z", deviation["closedAt"])
}

func TestReopeningClearsClosedAt(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.Supervisor.MustSave("deviation", crew.reportDeviation("hazard", nil).With(closed))

	assert.NotContains(t, crew.Supervisor.MustSave("deviation", deviation.With(reopened)), "closedAt")
}
