package deviation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"feltvern.no/server/internal/apitest"
)

var (
	injury       = object{"injury": "serious", "injuryDetails": "Jan broke his leg"}
	typeHazard   = object{"type": "hazard"}
	typeIncident = object{"type": "incident"}
)

func getRevisions(client *apitest.Client, entity string, record object) apitest.Response {
	return client.Get("/records/" + entity + "/" + record.ID() + "/revisions")
}

func listIDs(records []object) []string {
	var ids []string
	for _, record := range records {
		ids = append(ids, record.ID())
	}
	return ids
}

func TestEveryoneReadsHazardsAndNearMisses(t *testing.T) {
	company := newFixture(t)
	deviations := []object{company.reportDeviation("hazard", nil), company.reportDeviation("nearMiss", nil)}

	assert.Equal(t, deviations, company.Colleague.PullRecords("deviation"))
}

func TestReporterAssigneeAndSupervisorReadAnIncident(t *testing.T) {
	company := newFixture(t)
	incident := company.reportDeviation("incident", injury)
	comment := company.Supervisor.MustSave("deviationEvent", newComment(incident))

	for _, reader := range []*apitest.Client{company.Worker, company.Assignee, company.Supervisor} {
		assert.Subset(t, reader.PullRecord("deviation", incident.ID()), injury)
		assert.Equal(t, comment, reader.PullRecord("deviationEvent", comment.ID()))
	}
}

func TestColleaguePullsNothingOfAnIncident(t *testing.T) {
	company := newFixture(t)
	cursor := company.Colleague.Pull("").Cursor

	company.Worker.MustSave("deviationEvent", newComment(company.reportDeviation("incident", injury)))

	assert.Empty(t, company.Colleague.Pull(cursor).Changes)
	assert.Empty(t, company.Colleague.PullRecords("deviation"))
	assert.Empty(t, company.Colleague.PullRecords("deviationEvent"))
}

func TestColleagueCannotReadTheRevisionsOfAnIncident(t *testing.T) {
	company := newFixture(t)
	incident := company.reportDeviation("incident", injury)
	comment := company.Worker.MustSave("deviationEvent", newComment(incident))

	assert.Equal(t, http.StatusNotFound, getRevisions(company.Colleague, "deviation", incident).Code)
	assert.Equal(t, http.StatusNotFound, getRevisions(company.Colleague, "deviationEvent", comment).Code)
}

func TestColleagueCannotReadAnIncidentByPushingIt(t *testing.T) {
	company := newFixture(t)

	result := company.Colleague.Save("deviation", company.reportDeviation("incident", injury).With(object{"assigneeId": company.Colleague.UserID}))

	assert.Equal(t, http.StatusForbidden, result.Status)
	assert.Nil(t, result.Record)
}

func TestColleagueCannotCommentOnAnIncident(t *testing.T) {
	company := newFixture(t)

	assert.Equal(t, http.StatusForbidden, company.Colleague.Save("deviationEvent", newComment(company.reportDeviation("incident", nil))).Status)
}

func TestLiveUpdateOfAnIncidentReachesOnlyItsReaders(t *testing.T) {
	company := newFixture(t)
	incident := company.reportDeviation("incident", nil)

	userIDs, err := company.Sync.ListAffectedUserIDs(t.Context(), company.ID, int64(incident["version"].(float64))-1)

	require.NoError(t, err)
	assert.ElementsMatch(t, []string{company.Admin.UserID, company.Supervisor.UserID, company.Worker.UserID, company.Assignee.UserID}, userIDs)
}

func TestChangeToIncidentRevokesTheDeviationAndItsEvents(t *testing.T) {
	company := newFixture(t)
	deviation := company.reportDeviation("hazard", nil)
	company.Colleague.MustSave("deviationEvent", newComment(deviation))
	firstPage := company.Colleague.Pull("")

	company.Supervisor.MustSave("deviation", deviation.With(typeIncident))

	changes := company.Colleague.Pull(firstPage.Cursor).Changes
	assert.Equal(t, apitest.Changes{Records: []object{}, DeletedIDs: []string{deviation.ID()}}, changes["deviation"])
	assert.ElementsMatch(t, listIDs(firstPage.Changes["deviationEvent"].Records), changes["deviationEvent"].DeletedIDs)
}

func TestReassignmentRevokesAnIncidentFromTheFormerAssignee(t *testing.T) {
	company := newFixture(t)
	incident := company.reportDeviation("incident", nil)
	comment := company.Worker.MustSave("deviationEvent", newComment(incident))
	cursor := company.Assignee.Pull("").Cursor

	incident = company.Supervisor.MustSave("deviation", incident.With(object{"assigneeId": company.Colleague.UserID}))
	company.Supervisor.MustSave("deviation", incident.With(object{"assigneeId": nil}))

	changes := company.Assignee.Pull(cursor).Changes
	assert.Equal(t, []string{incident.ID()}, changes["deviation"].DeletedIDs)
	assert.Contains(t, changes["deviationEvent"].DeletedIDs, comment.ID())
	assert.Empty(t, changes["deviationEvent"].Records)
}

func TestNewAssigneeOfAnIncidentPullsItsEarlierEvents(t *testing.T) {
	company := newFixture(t)
	incident := company.reportDeviation("incident", nil)
	comment := company.Worker.MustSave("deviationEvent", newComment(incident))
	cursor := company.Colleague.Pull("").Cursor

	company.Supervisor.MustSave("deviation", incident.With(object{"assigneeId": company.Colleague.UserID}))

	assert.Contains(t, listIDs(company.Colleague.Pull(cursor).Changes["deviationEvent"].Records), comment.ID())
}

func TestChangeFromIncidentRemovesTheInjury(t *testing.T) {
	company := newFixture(t)

	deviation := company.Supervisor.MustSave("deviation", company.reportDeviation("incident", injury).With(typeHazard))

	assert.Equal(t, deviation, company.Colleague.PullRecord("deviation", deviation.ID()))
	assert.NotContains(t, deviation, "injury")
	assert.NotContains(t, deviation, "injuryDetails")
}

func TestRevisionsOfAFormerIncidentAreRedactedForColleagues(t *testing.T) {
	company := newFixture(t)
	incident := company.reportDeviation("incident", injury.With(object{"description": "Jan fell"}))

	company.Worker.MustSave("deviation", incident.With(typeHazard).With(object{"description": ""}))

	colleagueHistory := getRevisions(company.Colleague, "deviation", incident)
	assert.Equal(t, http.StatusOK, colleagueHistory.Code)
	assert.NotRegexp(t, "Jan|serious", colleagueHistory.Body.String())
	assert.Contains(t, getRevisions(company.Supervisor, "deviation", incident).Body.String(), "Jan broke his leg")
}

func TestTextsOfAFormerIncidentsTimelineStayConfidential(t *testing.T) {
	company := newFixture(t)
	incident := company.Supervisor.MustSave("deviation", company.reportDeviation("incident", nil).With(object{"correctiveAction": "Light duties for Jan"}))
	company.Worker.MustSave("deviationEvent", newComment(incident))
	cursor := company.Colleague.Pull("").Cursor

	company.Supervisor.MustSave("deviation", incident.With(typeHazard).With(object{"correctiveAction": "Replace the rail"}))

	events := company.Colleague.Pull(cursor).Changes["deviationEvent"].Records
	require.Len(t, events, 2)
	assert.Equal(t, "assignee", events[0]["kind"])
	assert.Equal(t, "Replace the rail", events[1]["text"])
}

func TestOfflineCommentOnAFormerIncidentStaysConfidential(t *testing.T) {
	company := newFixture(t)
	deviation := company.Supervisor.MustSave("deviation", company.reportDeviation("incident", nil).With(typeHazard))

	comment := company.Worker.MustSave("deviationEvent", newComment(deviation).With(object{"isConfidential": true}))

	assert.Nil(t, company.Colleague.PullRecord("deviationEvent", comment.ID()))
}

func TestStaleCopyCannotPublishAnIncident(t *testing.T) {
	company := newFixture(t)
	staleCopy := company.reportDeviation("hazard", nil)
	company.Worker.MustSave("deviation", staleCopy.With(typeIncident).With(injury))

	result := company.Supervisor.Save("deviation", staleCopy.With(object{"dueOn": "2026-07-01"}))

	assert.Equal(t, "concurrent_change", result.Error.Code)
	assert.Subset(t, result.Record, injury)
}
