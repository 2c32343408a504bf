package deviation_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newComment(deviation object) object {
	return object{"deviationId": deviation.ID(), "text": "Jan is at the hospital"}
}

func TestEachHandlingChangeAppendsAnEvent(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.Assignee.MustSave("deviation", crew.reportDeviation("hazard", nil).With(inProgress))
	crew.Supervisor.MustSave("deviation", deviation.With(closed))

	events := crew.Colleague.PullRecords("deviationEvent")

	require.Len(t, events, 4)
	assert.Subset(t, events[0], object{"kind": "assignee", "assigneeId": crew.Assignee.UserID, "userId": crew.Worker.UserID})
	assert.Subset(t, events[1], object{"kind": "status", "status": "inProgress", "userId": crew.Assignee.UserID})
	assert.Subset(t, events[2], object{"kind": "correctiveAction", "text": "Rail replaced", "userId": crew.Supervisor.UserID})
	assert.Subset(t, events[3], object{"kind": "status", "status": "closed", "userId": crew.Supervisor.UserID})
}

func TestEditOfTheReportAppendsNoEvent(t *testing.T) {
	crew := newCrew(t)

	crew.Worker.MustSave("deviation", crew.reportDeviation("hazard", object{"assigneeId": nil}).With(object{"title": "Edited"}))

	assert.Empty(t, crew.Worker.PullRecords("deviationEvent"))
}

func TestSupersededWriteAppendsNoEvent(t *testing.T) {
	crew := newCrew(t)
	deviation := crew.reportDeviation("hazard", object{"assigneeId": nil})
	crew.Admin.MustSave("deviation", deviation.With(object{"dueOn": "2026-07-01"}))

	crew.Supervisor.Push(crew.Supervisor.NewItem("deviation", deviation.With(closed)).With(object{"modifiedAt": crew.Now().Add(-time.Hour)}))

	assert.Empty(t, crew.Worker.PullRecords("deviationEvent"))
}

func TestAnyReaderComments(t *testing.T) {
	crew := newCrew(t)

	comment := crew.Colleague.MustSave("deviationEvent", newComment(crew.reportDeviation("hazard", nil)).With(object{"userId": crew.Worker.UserID}))

	assert.Subset(t, comment, object{"kind": "comment", "userId": crew.Colleague.UserID})
}

func TestCommentNeedsTextOrAPhoto(t *testing.T) {
	crew := newCrew(t)
	blankComment := newComment(crew.reportDeviation("hazard", nil)).With(object{"text": " "})
	photo := object{"photoKeys": []string{crew.Worker.MustUploadMedia("jpg")}}

	assert.Equal(t, "empty_comment", crew.Worker.Save("deviationEvent", blankComment).Error.Code)
	assert.Equal(t, http.StatusOK, crew.Worker.Save("deviationEvent", blankComment.With(photo)).Status)
}

func TestCommentOnAnUnknownDeviationIsAnUnknownReference(t *testing.T) {
	crew := newCrew(t)

	assert.Equal(t, "unknown_reference", crew.Worker.Save("deviationEvent", newComment(object{"id": uuid.NewString()})).Error.Code)
}

func TestClientCannotWriteAStatusEvent(t *testing.T) {
	crew := newCrew(t)
	payload := newComment(crew.reportDeviation("hazard", nil)).With(object{"kind": "status"})

	assert.Equal(t, http.StatusForbidden, crew.Admin.Save("deviationEvent", payload).Status)
}

func TestEventIsImmutable(t *testing.T) {
	crew := newCrew(t)
	comment := crew.Worker.MustSave("deviationEvent", newComment(crew.reportDeviation("hazard", nil)))

	assert.Equal(t, "record_locked", crew.Worker.Save("deviationEvent", comment.With(object{"text": "Edited"})).Error.Code)
	assert.Equal(t, "record_locked", crew.Admin.Delete("deviationEvent", comment).Error.Code)
}
