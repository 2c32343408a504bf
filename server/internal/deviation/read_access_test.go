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
	crew := newCrew(t)
	deviations := []object{crew.reportDeviation("hazard", nil), crew.reportDeviation("nearMiss", nil)}

	assert.Equal(t, deviations, crew.Colleague.PullRecords("deviation"))
}

func TestReporterAssigneeAndSupervisorReadAnIncident(t *testing.T) {
	crew := newCrew(t)
	incident := crew.reportDeviation("incident", injury)
	comment := crew.Supervisor.MustSave("deviationEvent", newComment(incident))

	for _, reader := range []*apitest.Client{crew.Worker, crew.Assignee, crew.Supervisor} {
		assert.Subset(t, reader.PullRecord("deviation", incident.ID()), injury)
		assert.Equal(t, comment, reader.PullRecord("deviationEvent", comment.ID()))
	}
}

func TestColleaguePullsNothingOfAnIncident(t *testing.T) {
	crew := newCrew(t)
	cursor := crew.Colleague.Pull("").Cursor

	crew.Worker.MustSave("deviationEvent", newComment(crew.reportDeviation("incident", injury)))

	assert.Empty(t, crew.Colleague.Pull(cursor).Changes)
	assert.Empty(t, crew.Colleague.PullRecords("deviation"))
	assert.Empty(t, crew.Colleague.PullRecords("deviationEvent"))
}

func TestColleagueCannotReadTheRevisionsOfAnIncident(t *testing.T) {
	crew := newCrew(t)
	incident := crew.reportDeviation("incident", injury)
	comment := crew.Worker.MustSave("deviationEvent", newComment(incident))

	assert.Equal(t, http.StatusNotFound, getRevisions(crew.Colleague, "deviation", incident).Code)
	assert.Equal(t, http.StatusNotFound, getRevisions(crew.Colleague, "deviationEvent", comment).Code)
}

func TestColleagueCannotReadAnIncidentByPushingIt(t *testing.T) {
	crew := newCrew(t)

	result := crew.Colleague.Save("deviation", crew.reportDeviation("incident", injury).With(object{"assigneeId": crew.Colleague.UserID}))

	assert.Equal(t, http.StatusForbidden, result.Status)
	assert.Nil(t, result.Record)
}

func TestColleagueCannotCommentOnAnIncident(t *testing.T) {
	crew := newCrew(t)

	assert.Equal(t, http.StatusForbidden, crew.Colleague.Save("deviationEvent", newComment(crew.reportDeviation("incident", nil))).Status)
}

func TestLiveUpdateOfAnIncidentReachesOnlyItsReaders(t *testing.T) {
	crew := newCrew(t)
	incident := crew.reportDeviation("incident", nil)

	userIDs, err := crew.Sync.ListAffectedUserIDs(t.Context(), crew.ID, int64(incident["version"].(float64))-1)

	require.NoError(t, err)
	assert.ElementsMatch(t, []string{crew.Admin.UserID, crew.Supervisor.UserID, crew.Worker.UserID, crew.Assignee.UserID}, userIDs)
}

func TestChangeToIncidentRevokesTheDeviationAndItsEvents(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.reportDeviation("hazard", nil)
	crew.Colleague.MustSave("deviationEvent", newComment(deviation))
	firstPage := crew.Colleague.Pull("")

	crew.Supervisor.MustSave("deviation", deviation.With(typeIncident))

	changes := crew.Colleague.Pull(firstPage.Cursor).Changes
	assert.Equal(t, apitest.Changes{Records: []object{}, DeletedIDs: []string{deviation.ID()}}, changes["deviation"])
	assert.ElementsMatch(t, listIDs(firstPage.Changes["deviationEvent"].Records), changes["deviationEvent"].DeletedIDs)
}

func TestReassignmentRevokesAnIncidentFromTheFormerAssignee(t *testing.T) {
	crew := newCrew(t)
	incident := crew.reportDeviation("incident", nil)
	comment := crew.Worker.MustSave("deviationEvent", newComment(incident))
	cursor := crew.Assignee.Pull("").Cursor

	incident = crew.Supervisor.MustSave("deviation", incident.With(object{"assigneeId": crew.Colleague.UserID}))
	crew.Supervisor.MustSave("deviation", incident.With(object{"assigneeId": nil}))

	changes := crew.Assignee.Pull(cursor).Changes
	assert.Equal(t, []string{incident.ID()}, changes["deviation"].DeletedIDs)
	assert.Contains(t, changes["deviationEvent"].DeletedIDs, comment.ID())
	assert.Empty(t, changes["deviationEvent"].Records)
}

func TestNewAssigneeOfAnIncidentPullsItsEarlierEvents(t *testing.T) {
	crew := newCrew(t)
	incident := crew.reportDeviation("incident", nil)
	comment := crew.Worker.MustSave("deviationEvent", newComment(incident))
	cursor := crew.Colleague.Pull("").Cursor

	crew.Supervisor.MustSave("deviation", incident.With(object{"assigneeId": crew.Colleague.UserID}))

	assert.Contains(t, listIDs(crew.Colleague.Pull(cursor).Changes["deviationEvent"].Records), comment.ID())
}

func TestChangeFromIncidentRemovesTheInjury(t *testing.T) {
	crew := newCrew(t)

	deviation := crew.Supervisor.MustSave("deviation", crew.reportDeviation("incident", injury).With(typeHazard))

	assert.Equal(t, deviation, crew.Colleague.PullRecord("deviation", deviation.ID()))
	assert.NotContains(t, deviation, "injury")
	assert.NotContains(t, deviation, "injuryDetails")
}

func TestRevisionsOfAFormerIncidentAreRedactedForColleagues(t *testing.T) {
	crew := newCrew(t)
	incident := crew.reportDeviation("incident", injury.With(object{"description": "Jan fell"}))

	crew.Worker.MustSave("deviation", incident.With(typeHazard).With(object{"description": ""}))

	colleagueHistory := getRevisions(crew.Colleague, "deviation", incident)
	assert.Equal(t, http.StatusOK, colleagueHistory.Code)
	assert.NotRegexp(t, "Jan|serious", colleagueHistory.Body.String())
	assert.Contains(t, getRevisions(crew.Supervisor, "deviation", incident).Body.String(), "Jan broke his leg")
}

func TestTextsOfAFormerIncidentsTimelineStayConfidential(t *testing.T) {
	crew := newCrew(t)
	incident := crew.Supervisor.MustSave("deviation", crew.reportDeviation("incident", nil).With(object{"correctiveAction": "Light duties for Jan"}))
	crew.Worker.MustSave("deviationEvent", newComment(incident))
	cursor := crew.Colleague.Pull("").Cursor

	crew.Supervisor.MustSave("deviation", incident.With(typeHazard).With(object{"correctiveAction": "Replace the rail"}))

	events := crew.Colleague.Pull(cursor).Changes["deviationEvent"].Records
	require.Len(t, events, 2)
	assert.Equal(t, "assignee", events[0]["kind"])
	assert.Equal(t, "Replace the rail", events[1]["text"])
}

func TestOfflineCommentOnAFormerIncidentStaysConfidential(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.Supervisor.MustSave("deviation", crew.reportDeviation("incident", nil).With(typeHazard))

	comment := crew.Worker.MustSave("deviationEvent", newComment(deviation).With(object{"isConfidential": true}))

	assert.Nil(t, crew.Colleague.PullRecord("deviationEvent", comment.ID()))
}

func TestStaleCopyCannotPublishAnIncident(t *testing.T) {
	crew := newCrew(t)
	staleCopy := crew.reportDeviation("hazard", nil)
	crew.Worker.MustSave("deviation", staleCopy.With(typeIncident).With(injury))

	result := crew.Supervisor.Save("deviation", staleCopy.With(object{"dueOn": "2026-07-01"}))

	assert.Equal(t, "concurrent_change", result.Error.Code)
	assert.Subset(t, result.Record, injury)
}
